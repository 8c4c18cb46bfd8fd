package providerauth_test

import (
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tideleaf/server/dev/fake"
	"tideleaf/server/internal/providerauth"
)

const redirectURL = "https://api.example.test/callback"

func startIdentityProvider(t *testing.T) *fake.IdentityProvider {
	t.Helper()
	server := httptest.NewUnstartedServer(nil)
	identityProvider, err := fake.NewIdentityProvider("http://" + server.Listener.Addr().String() + "/idp")
	require.NoError(t, err)
	server.Config.Handler = identityProvider
	server.Start()
	t.Cleanup(server.Close)
	return identityProvider
}

func newApple(t *testing.T, config providerauth.AppleConfig) *providerauth.Provider {
	t.Helper()
	provider, err := providerauth.NewApple(config)
	require.NoError(t, err)
	return provider
}

func newGoogle(t *testing.T, config providerauth.GoogleConfig) *providerauth.Provider {
	t.Helper()
	provider, err := providerauth.NewGoogle(config)
	require.NoError(t, err)
	return provider
}

func obtainCode(t *testing.T, identityProvider *fake.IdentityProvider, provider *providerauth.Provider) string {
	t.Helper()
	callback, err := identityProvider.Authorize(provider.BuildAuthURL("state-1", "nonce-1", "Coral@Tideleaf.test"))
	require.NoError(t, err)
	return callback.Get("code")
}

func TestAppleAuthURLRequestsEmailByFormPost(t *testing.T) {
	_, keyPEM, err := fake.GenerateAppleKey()
	require.NoError(t, err)
	apple := newApple(t, providerauth.AppleConfig{ClientID: "app", TeamID: "team", KeyID: "key", PrivateKeyPEM: keyPEM, RedirectURL: redirectURL})

	assert.Equal(t,
		"https://appleid.apple.com/auth/authorize?client_id=app&nonce=n&redirect_uri=https%3A%2F%2Fapi.example.test%2Fcallback"+
			"&response_mode=form_post&response_type=code&scope=email&state=s",
		apple.BuildAuthURL("s", "n", ""))
}

func TestGoogleAuthURLRequestsAccountSelection(t *testing.T) {
	google := newGoogle(t, providerauth.GoogleConfig{ClientID: "app", ClientSecret: "secret", RedirectURL: redirectURL})

	assert.Equal(t,
		"https://accounts.google.com/o/oauth2/v2/auth?client_id=app&nonce=n&prompt=select_account"+
			"&redirect_uri=https%3A%2F%2Fapi.example.test%2Fcallback&response_type=code&scope=openid+email+profile&state=s",
		google.BuildAuthURL("s", "n", ""))
}

func TestAppleExchangeReturnsIdentityWithRefreshToken(t *testing.T) {
	identityProvider := startIdentityProvider(t)
	apple := newApple(t, identityProvider.AppleConfig(redirectURL))

	identity, err := apple.Exchange(t.Context(), obtainCode(t, identityProvider, apple), "nonce-1")

	require.NoError(t, err)
	assert.Equal(t, providerauth.Apple, identity.Provider)
	assert.Equal(t, "coral@tideleaf.test", identity.Email)
	assert.True(t, identity.EmailVerified)
	assert.NotEmpty(t, identity.Subject)
	assert.NotEmpty(t, identity.RefreshToken)
}

func TestGoogleExchangeReturnsIdentityWithName(t *testing.T) {
	identityProvider := startIdentityProvider(t)
	google := newGoogle(t, identityProvider.GoogleConfig(redirectURL))

	identity, err := google.Exchange(t.Context(), obtainCode(t, identityProvider, google), "nonce-1")

	require.NoError(t, err)
	assert.Equal(t, providerauth.Google, identity.Provider)
	assert.Equal(t, "coral@tideleaf.test", identity.Email)
	assert.True(t, identity.EmailVerified)
	assert.Equal(t, "Coral Bay", identity.Name)
}

func TestExchangeRejectsReusedCode(t *testing.T) {
	identityProvider := startIdentityProvider(t)
	google := newGoogle(t, identityProvider.GoogleConfig(redirectURL))
	code := obtainCode(t, identityProvider, google)
	_, err := google.Exchange(t.Context(), code, "nonce-1")
	require.NoError(t, err)

	_, err = google.Exchange(t.Context(), code, "nonce-1")

	assert.ErrorIs(t, err, providerauth.ErrRejected)
}

func TestExchangeRejectsCodeFromAnotherSignIn(t *testing.T) {
	identityProvider := startIdentityProvider(t)
	apple := newApple(t, identityProvider.AppleConfig(redirectURL))

	_, err := apple.Exchange(t.Context(), obtainCode(t, identityProvider, apple), "nonce-2")

	assert.ErrorIs(t, err, providerauth.ErrRejected)
}

func TestExchangeReportsServerSideFailureAsUnavailable(t *testing.T) {
	identityProvider := startIdentityProvider(t)

	for name, misconfigure := range map[string]func(*providerauth.AppleConfig){
		"client secret refused": func(config *providerauth.AppleConfig) { config.TeamID = "other" },
		"token endpoint fails":  func(config *providerauth.AppleConfig) { config.Endpoints.TokenURL += "/missing" },
		"keys endpoint fails":   func(config *providerauth.AppleConfig) { config.Endpoints.KeysURL += "/missing" },
	} {
		config := identityProvider.AppleConfig(redirectURL)
		misconfigure(&config)
		apple := newApple(t, config)

		_, err := apple.Exchange(t.Context(), obtainCode(t, identityProvider, apple), "nonce-1")

		assert.ErrorIs(t, err, providerauth.ErrUnavailable, name)
	}
}

func TestNewAppleRejectsMalformedKey(t *testing.T) {
	_, err := providerauth.NewApple(providerauth.AppleConfig{
		ClientID: "app", TeamID: "team", KeyID: "key", PrivateKeyPEM: "text", RedirectURL: redirectURL,
	})

	assert.ErrorContains(t, err, "private key")
}
