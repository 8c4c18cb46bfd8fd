package providerauth_test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tideleaf/server/internal/providerauth"
)

func newRefusingProvider(t *testing.T, responseBody string) *providerauth.Provider {
	t.Helper()
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, _ *http.Request) {
		writer.WriteHeader(http.StatusBadRequest)
		_, _ = io.WriteString(writer, responseBody)
	}))
	t.Cleanup(server.Close)
	config := startIdentityProvider(t).AppleConfig(redirectURL)
	config.Endpoints.RevokeURL = server.URL
	return newApple(t, config)
}

func TestRevokeSendsAuthenticatedRequest(t *testing.T) {
	identityProvider := startIdentityProvider(t)

	require.NoError(t, newApple(t, identityProvider.AppleConfig(redirectURL)).Revoke(t.Context(), "refresh-1"))

	assert.Equal(t, 1, identityProvider.CountRevokedTokens())
}

func TestRevokeIgnoresEmptyToken(t *testing.T) {
	assert.NoError(t, newRefusingProvider(t, `{"error":"invalid_request"}`).Revoke(t.Context(), ""))
}

func TestRevokeAcceptsAlreadyRevokedToken(t *testing.T) {
	assert.NoError(t, newRefusingProvider(t, `{"error":"invalid_token"}`).Revoke(t.Context(), "refresh-1"))
}

func TestRevokeReportsRefusedClientAsUnavailable(t *testing.T) {
	err := newRefusingProvider(t, `{"error":"invalid_client"}`).Revoke(t.Context(), "refresh-1")

	assert.ErrorIs(t, err, providerauth.ErrUnavailable)
}
