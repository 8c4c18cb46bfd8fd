package idtoken_test

import (
	"crypto/rand"
	"crypto/rsa"
	"maps"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/coreos/go-oidc/v3/oidc/oidctest"
	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tideleaf/server/internal/idtoken"
)

type issuer struct {
	key      *rsa.PrivateKey
	server   *httptest.Server
	verifier *idtoken.Verifier
}

func startIssuer(t *testing.T) issuer {
	t.Helper()
	key, err := rsa.GenerateKey(rand.Reader, 2048)
	require.NoError(t, err)
	server := httptest.NewServer(&oidctest.Server{
		PublicKeys: []oidctest.PublicKey{{PublicKey: key.Public(), KeyID: "key", Algorithm: "RS256"}},
	})
	t.Cleanup(server.Close)
	return issuer{key: key, server: server, verifier: newVerifier(server.URL + "/keys")}
}

func newVerifier(keysURL string) *idtoken.Verifier {
	return idtoken.New(idtoken.Config{Issuer: "https://issuer.test", KeysURL: keysURL, Audiences: []string{"ios", "web"}})
}

func (i issuer) signToken(t *testing.T, overrides jwt.MapClaims) string {
	t.Helper()
	claims := jwt.MapClaims{
		"iss": "https://issuer.test", "aud": "web", "sub": "user-1", "nonce": "nonce-1",
		"exp": time.Now().Add(time.Hour).Unix(),
	}
	maps.Copy(claims, overrides)
	token, err := jwt.NewWithClaims(jwt.SigningMethodRS256, claims).SignedString(i.key)
	require.NoError(t, err)
	return token
}

func TestVerifyReturnsClaims(t *testing.T) {
	issuer := startIssuer(t)
	token := issuer.signToken(t, jwt.MapClaims{"email": "a@example.test", "email_verified": true, "name": "A", "hd": "example.test"})

	claims, err := issuer.verifier.Verify(t.Context(), token, "nonce-1")

	require.NoError(t, err)
	assert.Equal(t, idtoken.Claims{Subject: "user-1", Email: "a@example.test", EmailVerified: true, Name: "A", HostedDomain: "example.test"}, claims)
}

func TestVerifyDecodesEmailVerifiedAsStringOrBoolean(t *testing.T) {
	issuer := startIssuer(t)

	for value, expected := range map[any]bool{true: true, "true": true, false: false, "false": false, nil: false} {
		claims, err := issuer.verifier.Verify(t.Context(), issuer.signToken(t, jwt.MapClaims{"email_verified": value}), "nonce-1")
		require.NoError(t, err)
		assert.Equal(t, expected, bool(claims.EmailVerified), "email_verified %#v", value)
	}
}

func TestVerifyRejectsInvalidToken(t *testing.T) {
	issuer := startIssuer(t)

	for name, token := range map[string]string{
		"other issuer":        issuer.signToken(t, jwt.MapClaims{"iss": "https://other.test"}),
		"other audience":      issuer.signToken(t, jwt.MapClaims{"aud": "other"}),
		"additional audience": issuer.signToken(t, jwt.MapClaims{"aud": []string{"web", "other"}}),
		"no audience":         issuer.signToken(t, jwt.MapClaims{"aud": []string{}}),
		"other nonce":         issuer.signToken(t, jwt.MapClaims{"nonce": "nonce-2"}),
		"no subject":          issuer.signToken(t, jwt.MapClaims{"sub": ""}),
		"expired":             issuer.signToken(t, jwt.MapClaims{"exp": time.Now().Add(-time.Minute).Unix()}),
		"other signing key":   startIssuer(t).signToken(t, nil),
		"empty":               "",
	} {
		_, err := issuer.verifier.Verify(t.Context(), token, "nonce-1")
		assert.ErrorIs(t, err, idtoken.ErrInvalidToken, name)
	}
}

func TestVerifyRejectsEmptyExpectedNonce(t *testing.T) {
	issuer := startIssuer(t)

	_, err := issuer.verifier.Verify(t.Context(), issuer.signToken(t, jwt.MapClaims{"nonce": ""}), "")

	assert.ErrorIs(t, err, idtoken.ErrInvalidToken)
}

func TestVerifyDistinguishesUnavailableKeysFromInvalidToken(t *testing.T) {
	issuer := startIssuer(t)

	_, err := newVerifier(issuer.server.URL+"/missing").Verify(t.Context(), issuer.signToken(t, nil), "nonce-1")

	require.ErrorIs(t, err, idtoken.ErrKeysUnavailable)
	assert.NotErrorIs(t, err, idtoken.ErrInvalidToken)
}
