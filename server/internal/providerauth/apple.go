package providerauth

import (
	"cmp"
	"crypto/ecdsa"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"golang.org/x/oauth2"

	"tideleaf/server/internal/idtoken"
)

// appleClientSecretLifetime is short because a secret is signed for every request.
const appleClientSecretLifetime = 5 * time.Minute

var appleEndpoints = Endpoints{ //nolint:gosec // G101 takes TokenURL for a credential.
	Issuer:    "https://appleid.apple.com",
	AuthURL:   "https://appleid.apple.com/auth/authorize",
	TokenURL:  "https://appleid.apple.com/auth/token",
	RevokeURL: "https://appleid.apple.com/auth/revoke",
	KeysURL:   "https://appleid.apple.com/auth/keys",
}

// AppleConfig holds the Sign in with Apple registration.
type AppleConfig struct {
	// ClientID is the Services ID, not the app's bundle ID.
	ClientID string
	TeamID   string
	KeyID    string
	// PrivateKeyPEM is the content of the key's .p8 file.
	PrivateKeyPEM string
	// RedirectURL is the server's callback, which receives a form POST.
	RedirectURL string
	Endpoints   Endpoints
}

// NewApple validates config without contacting Apple.
func NewApple(config AppleConfig) (*Provider, error) {
	if config.ClientID == "" || config.TeamID == "" || config.KeyID == "" || config.RedirectURL == "" {
		return nil, errors.New("client ID, team ID, key ID and redirect URL are required for Apple sign-in")
	}
	privateKey, err := jwt.ParseECPrivateKeyFromPEM([]byte(config.PrivateKeyPEM))
	if err != nil {
		return nil, fmt.Errorf("parse Apple sign-in private key %s: %w", config.KeyID, err)
	}
	config.Endpoints = cmp.Or(config.Endpoints, appleEndpoints)
	return &Provider{
		name:        Apple,
		endpoints:   config.Endpoints,
		clientID:    config.ClientID,
		redirectURL: config.RedirectURL,
		scopes:      []string{"email"},
		// Apple refuses a request for any scope unless the response mode is form_post.
		authOptions:     []oauth2.AuthCodeOption{oauth2.SetAuthURLParam("response_mode", "form_post")},
		getClientSecret: func() (string, error) { return signAppleClientSecret(config, privateKey) },
		isEmailVerified: func(claims idtoken.Claims) bool { return bool(claims.EmailVerified) },
		verifier:        newVerifier(config.Endpoints, config.ClientID),
	}, nil
}

func signAppleClientSecret(config AppleConfig, privateKey *ecdsa.PrivateKey) (string, error) {
	issuedAt := time.Now()
	token := jwt.NewWithClaims(jwt.SigningMethodES256, jwt.MapClaims{
		"iss": config.TeamID,
		"sub": config.ClientID,
		"aud": config.Endpoints.Issuer,
		"iat": issuedAt.Unix(),
		"exp": issuedAt.Add(appleClientSecretLifetime).Unix(),
	})
	token.Header["kid"] = config.KeyID
	clientSecret, err := token.SignedString(privateKey)
	if err != nil {
		return "", fmt.Errorf("sign Apple client secret with key %s: %w", config.KeyID, err)
	}
	return clientSecret, nil
}
