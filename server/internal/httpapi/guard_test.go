package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"tideleaf/server/internal/testutil"
)

func requestCodeFrom(server *testutil.Server, forwardedFor string) *testutil.Response {
	client := server.NewClient("")
	client.Header.Set("X-Forwarded-For", forwardedFor)
	return client.Post("/auth/code", testutil.JSON{"email": uuid.NewString() + "@example.com"})
}

func TestIPLimitIgnoresAnUntrustedForwardingHeader(t *testing.T) {
	server := testutil.NewBackend(t).StartInstance(testutil.Environment{"SIGN_IN_REQUESTS_PER_IP_PER_HOUR": "1"})
	requestCodeFrom(server, "192.0.2.1").RequireSuccess()

	response := requestCodeFrom(server, "192.0.2.2")

	response.RequireError(http.StatusTooManyRequests, "rate_limited")
	assert.NotEmpty(t, response.Header.Get("Retry-After"))
}

func TestIPLimitCountsEachNetworkBehindATrustedProxy(t *testing.T) {
	server := testutil.NewBackend(t).StartInstance(testutil.Environment{"SIGN_IN_REQUESTS_PER_IP_PER_HOUR": "1", "TRUSTED_PROXIES": "127.0.0.1"})
	requestCodeFrom(server, "2001:db8:0:1::1").RequireSuccess()

	requestCodeFrom(server, "2001:db8:0:2::1").RequireSuccess()
	requestCodeFrom(server, "2001:db8:0:1::2").RequireError(http.StatusTooManyRequests, "rate_limited")
}

func TestMalformedBodyIsRefused(t *testing.T) {
	server := testutil.StartServer(t)

	for _, body := range []any{nil, testutil.RawJSON(`{"email":`), testutil.JSON{}, testutil.JSON{"email": 7}, []byte("text")} {
		server.Guest.Post("/auth/code", body).RequireError(http.StatusBadRequest, "invalid_request")
	}
}

func TestMalformedIDIsRefused(t *testing.T) {
	user := testutil.StartServer(t).SignIn("alice")

	user.Post("/letters/not-a-uuid/read", nil).RequireError(http.StatusBadRequest, "invalid_request")
	user.Post("/friends/block", testutil.JSON{"userId": "not-a-uuid"}).RequireError(http.StatusBadRequest, "invalid_request")
}

func TestOversizedBodyIsRefused(t *testing.T) {
	server := testutil.StartServer(t)

	server.Guest.Post("/auth/code", testutil.JSON{"email": strings.Repeat("a", 128<<10)}).
		RequireError(http.StatusRequestEntityTooLarge, "payload_too_large")
}

func TestKeyInAnotherCaseDoesNotEscapeValidation(t *testing.T) {
	user := testutil.StartServer(t).SignIn("alice")

	user.Send(http.MethodPatch, "/account", testutil.JSON{"THEMEID": "<not a theme>"})

	assert.Equal(t, "lagoon", user.GetAccount().ThemeID)
}

func TestUnknownRouteHasACodedError(t *testing.T) {
	testutil.StartServer(t).Guest.Get("/unknown").RequireError(http.StatusNotFound, "not_found")
}

func TestAssetLinksNameTheAndroidApp(t *testing.T) {
	server := testutil.NewBackend(t).StartInstance(testutil.Environment{"ANDROID_PACKAGE_NAME": "com.tideleaf", "ANDROID_CERT_FINGERPRINTS": "AA:BB"})

	assert.JSONEq(t, `[{
		"relation": ["delegate_permission/common.handle_all_urls"],
		"target": {"namespace": "android_app", "package_name": "com.tideleaf", "sha256_cert_fingerprints": ["AA:BB"]}
	}]`, string(server.Guest.Get("/.well-known/assetlinks.json").Body))
}
