package fake_test

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tideleaf/server/dev/fake"
	"tideleaf/server/internal/providerauth"
)

const callbackURL = "http://127.0.0.1/callback"

// requestAuthorization serves the provider's authorization URL with extraQuery prepended to its parameters.
func requestAuthorization(t *testing.T, name providerauth.Name, extraQuery string) *httptest.ResponseRecorder {
	t.Helper()
	identityProvider, err := fake.NewIdentityProvider("http://127.0.0.1/idp")
	require.NoError(t, err)
	var provider *providerauth.Provider
	if name == providerauth.Apple {
		provider, err = providerauth.NewApple(identityProvider.AppleConfig(callbackURL))
	} else {
		provider, err = providerauth.NewGoogle(identityProvider.GoogleConfig(callbackURL))
	}
	require.NoError(t, err)

	request := httptest.NewRequestWithContext(t.Context(), http.MethodGet, provider.BuildAuthURL("state-1", "nonce-1", ""), nil)
	request.URL.RawQuery = extraQuery + "&" + request.URL.RawQuery
	recorder := httptest.NewRecorder()
	identityProvider.ServeHTTP(recorder, request)
	return recorder
}

func TestAuthorizeListsTestLoginsWithoutLoginHint(t *testing.T) {
	page := requestAuthorization(t, providerauth.Google, "").Body.String()

	assert.Contains(t, page, `name="login_hint" value="coral@tideleaf.test"`)
	assert.Contains(t, page, `name="state" value="state-1"`)
}

func TestAuthorizeRedirectsForGoogle(t *testing.T) {
	response := requestAuthorization(t, providerauth.Google, "login_hint=a@example.test")

	assert.Regexp(t, `^http://127\.0\.0\.1/callback\?code=\w+&state=state-1$`, response.Header().Get("Location"))
}

func TestAuthorizePostsFormForApple(t *testing.T) {
	page := requestAuthorization(t, providerauth.Apple, "login_hint=a@example.test").Body.String()

	assert.Contains(t, page, `<form method="post" action="http://127.0.0.1/callback">`)
	assert.Regexp(t, `name="code" value="\w+"`, page)
}

func TestAuthorizeReportsCancellation(t *testing.T) {
	response := requestAuthorization(t, providerauth.Google, "cancel=true")

	assert.Equal(t, callbackURL+"?error=access_denied&state=state-1", response.Header().Get("Location"))
}

func TestAuthorizeRejectsUnregisteredRedirectURI(t *testing.T) {
	response := requestAuthorization(t, providerauth.Google, "redirect_uri=http://127.0.0.1/other")

	assert.Equal(t, http.StatusBadRequest, response.Code)
}
