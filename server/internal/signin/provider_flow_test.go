package signin_test

import (
	"context"
	"net/http"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/oauth2"

	"tideleaf/server/internal/httpapi/openapi"
	"tideleaf/server/internal/providerauth"
	"tideleaf/server/internal/signin"
	"tideleaf/server/internal/testutil"
)

const (
	redirectURI  = "com.tideleaf.auth:/callback"
	codeVerifier = "a-code-verifier-of-at-least-forty-three-characters"
	gmailAddress = "alice@gmail.com"
)

// stubProvider vouches for a fixed identity.
type stubProvider struct {
	signin.Provider
	identity providerauth.Identity
}

func (p stubProvider) Exchange(context.Context, string, string) (providerauth.Identity, error) {
	return p.identity, nil
}

func stubGoogleIdentity(server *testutil.Server, identity providerauth.Identity) {
	providers := server.App.SignIn.Providers
	providers[providerauth.Google] = stubProvider{providers[providerauth.Google], identity}
}

func startAuthorization(server *testutil.Server, provider, uri, address string) *testutil.Response {
	return server.Guest.Get("/auth/" + provider + "/authorize?" + url.Values{
		"redirect_uri": {uri}, "state": {"app-state"}, "login_hint": {address},
		"code_challenge": {oauth2.S256ChallengeFromVerifier(codeVerifier)}, "code_challenge_method": {"S256"},
	}.Encode())
}

// signInAtProvider returns the parameters that the provider sends to the callback.
func signInAtProvider(t *testing.T, server *testutil.Server, provider, address string) url.Values {
	t.Helper()
	authURL := startAuthorization(server, provider, redirectURI, address).RequireSuccess().Header.Get("Location")
	parameters, err := server.IdentityProvider.Authorize(authURL)
	require.NoError(t, err)
	return parameters
}

func sendCallback(server *testutil.Server, provider string, parameters url.Values) *testutil.Response {
	if provider == "apple" {
		return server.Guest.Post("/auth/apple/callback", parameters)
	}
	return server.Guest.Get("/auth/google/callback?" + parameters.Encode())
}

func getAppParameters(t *testing.T, callback *testutil.Response) url.Values {
	t.Helper()
	query, isAppRedirect := strings.CutPrefix(callback.RequireSuccess().Header.Get("Location"), redirectURI+"?")
	require.True(t, isAppRedirect, query)
	parameters, err := url.ParseQuery(query)
	require.NoError(t, err)
	return parameters
}

func obtainAuthorizationCode(t *testing.T, server *testutil.Server, provider, address string) string {
	t.Helper()
	return getAppParameters(t, sendCallback(server, provider, signInAtProvider(t, server, provider, address))).Get("code")
}

func exchangeCode(server *testutil.Server, code, verifier string) *testutil.Response {
	return server.Guest.Post("/auth/token", testutil.JSON{"authorizationCode": code, "codeVerifier": verifier})
}

func signInWithProvider(t *testing.T, server *testutil.Server, provider, address string) openapi.ProviderSignInResult {
	t.Helper()
	return testutil.Decode[openapi.ProviderSignInResult](exchangeCode(server, obtainAuthorizationCode(t, server, provider, address), codeVerifier))
}

func TestNewIdentityCreatesAnAccountAndReturnsToIt(t *testing.T) {
	server := testutil.StartServer(t)
	for _, provider := range []string{"apple", "google"} {
		first := signInWithProvider(t, server, provider, provider+"@gmail.com")
		second := signInWithProvider(t, server, provider, provider+"@gmail.com")

		assert.Equal(t, provider+"@gmail.com", first.Session.Account.Email)
		assert.Equal(t, first.Session.Account.ID, second.Session.Account.ID)
	}
}

func TestUnlistedRedirectURIIsRefused(t *testing.T) {
	startAuthorization(testutil.StartServer(t), "google", "other.app:/callback", gmailAddress).RequireError(http.StatusBadRequest, "invalid_request")
}

func TestUnconfiguredProviderIsReported(t *testing.T) {
	server := testutil.StartServer(t)
	delete(server.App.SignIn.Providers, providerauth.Apple)

	startAuthorization(server, "apple", redirectURI, gmailAddress).RequireError(http.StatusNotFound, "provider_unavailable")
}

func TestCancellationReturnsToTheApp(t *testing.T) {
	server := testutil.StartServer(t)
	state := signInAtProvider(t, server, "apple", gmailAddress)["state"]

	callback := sendCallback(server, "apple", url.Values{"state": state, "error": {"user_cancelled_authorize"}})

	assert.Equal(t, url.Values{"state": {"app-state"}, "error": {"access_denied"}}, getAppParameters(t, callback))
}

func TestProviderCodeFromAnotherFlowFailsTheNonceCheck(t *testing.T) {
	server := testutil.StartServer(t)
	own, other := signInAtProvider(t, server, "google", gmailAddress), signInAtProvider(t, server, "google", "bob@gmail.com")

	callback := sendCallback(server, "google", url.Values{"state": own["state"], "code": other["code"]})

	assert.Equal(t, url.Values{"state": {"app-state"}, "error": {"server_error"}}, getAppParameters(t, callback))
}

func TestStateWorksOnce(t *testing.T) {
	server := testutil.StartServer(t)
	parameters := signInAtProvider(t, server, "google", gmailAddress)
	sendCallback(server, "google", parameters).RequireSuccess()

	sendCallback(server, "google", parameters).RequireError(http.StatusBadRequest, "authorization_invalid")
}

func TestStateIsNotAnAuthorizationCode(t *testing.T) {
	server := testutil.StartServer(t)
	state := signInAtProvider(t, server, "google", gmailAddress).Get("state")

	exchangeCode(server, state, codeVerifier).RequireError(http.StatusBadRequest, "authorization_invalid")
}

func TestAuthorizationCodeWorksOnce(t *testing.T) {
	server := testutil.StartServer(t)
	code := obtainAuthorizationCode(t, server, "google", gmailAddress)
	exchangeCode(server, code, codeVerifier).RequireSuccess()

	exchangeCode(server, code, codeVerifier).RequireError(http.StatusBadRequest, "authorization_invalid")
}

func TestAuthorizationCodeExpires(t *testing.T) {
	server := testutil.StartServer(t)
	code := obtainAuthorizationCode(t, server, "google", gmailAddress)

	server.AdvanceClock(5 * time.Minute)

	exchangeCode(server, code, codeVerifier).RequireError(http.StatusBadRequest, "authorization_invalid")
}

func TestAuthorizationCodeNeedsItsVerifier(t *testing.T) {
	server := testutil.StartServer(t)
	code := obtainAuthorizationCode(t, server, "google", gmailAddress)

	exchangeCode(server, code, codeVerifier+"-altered").RequireError(http.StatusBadRequest, "authorization_invalid")
}
