// Package idtoken verifies OpenID Connect ID tokens.
package idtoken

import (
	"context"
	"crypto/subtle"
	"errors"
	"fmt"
	"net/http"
	"slices"
	"time"

	"github.com/coreos/go-oidc/v3/oidc"
)

const keysRequestTimeout = 10 * time.Second

var (
	// ErrInvalidToken means that the signature, issuer, audience, expiry or nonce is wrong.
	ErrInvalidToken = errors.New("invalid ID token")

	// ErrKeysUnavailable means that the issuer's signing keys could not be fetched.
	ErrKeysUnavailable = errors.New("signing keys unavailable")
)

// Config describes one issuer.
type Config struct {
	Issuer string
	// KeysURL is the issuer's JSON Web Key Set.
	KeysURL string
	// Audiences lists the client IDs whose tokens are accepted.
	Audiences []string
}

// Claims are the verified claims of an ID token.
type Claims struct {
	Subject       string      `json:"sub"`
	Email         string      `json:"email"`
	EmailVerified LenientBool `json:"email_verified"`
	Name          string      `json:"name"`
	// HostedDomain is set for Google Workspace accounts.
	HostedDomain string `json:"hd"`
}

// LenientBool decodes both true and "true", because Apple sends either.
type LenientBool bool

// UnmarshalJSON implements json.Unmarshaler. Every other value is false.
func (b *LenientBool) UnmarshalJSON(data []byte) error {
	*b = string(data) == `true` || string(data) == `"true"`
	return nil
}

// Verifier caches the issuer's keys and is safe for concurrent use.
type Verifier struct {
	keySet       oidc.KeySet
	oidcVerifier *oidc.IDTokenVerifier
	audiences    []string
}

// New returns a verifier that fetches the keys on first use.
func New(config Config) *Verifier {
	httpClient := &http.Client{Transport: keysTransport{}, Timeout: keysRequestTimeout}
	keySet := oidc.NewRemoteKeySet(oidc.ClientContext(context.Background(), httpClient), config.KeysURL)
	return &Verifier{
		keySet: keySet,
		// go-oidc accepts only one client ID, so Verify checks the audience itself.
		oidcVerifier: oidc.NewVerifier(config.Issuer, keySet, &oidc.Config{SkipClientIDCheck: true}),
		audiences:    config.Audiences,
	}
}

// Verify returns the claims of rawToken, which must carry expectedNonce.
// The caller ensures that a nonce is used only once.
func (v *Verifier) Verify(ctx context.Context, rawToken, expectedNonce string) (Claims, error) {
	// oidcVerifier does not wrap the key set's errors, so an outage is detected beforehand.
	if _, err := v.keySet.VerifySignature(ctx, rawToken); errors.Is(err, ErrKeysUnavailable) {
		return Claims{}, fmt.Errorf("verify ID token: %w", err)
	}
	token, err := v.oidcVerifier.Verify(ctx, rawToken)
	if err != nil {
		return Claims{}, fmt.Errorf("%w: %w", ErrInvalidToken, err)
	}
	if !v.areAudiencesAllowed(token.Audience) {
		return Claims{}, fmt.Errorf("%w: audience %q is not allowed", ErrInvalidToken, token.Audience)
	}
	if expectedNonce == "" || subtle.ConstantTimeCompare([]byte(token.Nonce), []byte(expectedNonce)) != 1 {
		return Claims{}, fmt.Errorf("%w: nonce mismatch", ErrInvalidToken)
	}
	var claims Claims
	if err := token.Claims(&claims); err != nil {
		return Claims{}, fmt.Errorf("%w: decode claims: %w", ErrInvalidToken, err)
	}
	if claims.Subject == "" {
		return Claims{}, fmt.Errorf("%w: missing sub", ErrInvalidToken)
	}
	return claims, nil
}

// areAudiencesAllowed rejects a token that is also addressed to an unknown client, as OpenID Connect requires.
func (v *Verifier) areAudiencesAllowed(audiences []string) bool {
	isUnknown := func(audience string) bool { return !slices.Contains(v.audiences, audience) }
	return len(audiences) > 0 && !slices.ContainsFunc(audiences, isUnknown)
}

// keysTransport marks failed key requests, which go-oidc reports like invalid signatures.
type keysTransport struct{}

func (keysTransport) RoundTrip(request *http.Request) (*http.Response, error) {
	response, err := http.DefaultTransport.RoundTrip(request)
	if err != nil {
		return nil, fmt.Errorf("%w: %w", ErrKeysUnavailable, err)
	}
	if response.StatusCode >= http.StatusBadRequest {
		_ = response.Body.Close()
		return nil, fmt.Errorf("%w: HTTP %d", ErrKeysUnavailable, response.StatusCode)
	}
	return response, nil
}
