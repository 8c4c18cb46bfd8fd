package playstore

import (
	"crypto/rand"
	"crypto/rsa"
	"crypto/x509"
	"encoding/json"
	"encoding/pem"
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tideleaf/server/internal/purchase"
)

const purchasesPath = "/androidpublisher/v3/applications/test.tideleaf/purchases/"

// testStore is a local OAuth token endpoint and Play Developer API.
type testStore struct {
	client *Client

	statusCode   int
	responseBody []byte
	// requests holds the method and the path after purchasesPath of each authorized request.
	requests []string
}

func startStore(t *testing.T) *testStore {
	t.Helper()
	key, err := rsa.GenerateKey(rand.Reader, 2048)
	require.NoError(t, err)
	store := &testStore{statusCode: http.StatusOK, responseBody: encodeResource(t, nil)}

	mux := http.NewServeMux()
	mux.HandleFunc("POST /token", func(writer http.ResponseWriter, request *http.Request) {
		claims := jwt.MapClaims{}
		_, err := jwt.ParseWithClaims(request.PostFormValue("assertion"), claims, func(*jwt.Token) (any, error) { return key.Public(), nil })
		assert.NoError(t, err)
		assert.Equal(t, "https://www.googleapis.com/auth/androidpublisher", claims["scope"])
		_, _ = io.WriteString(writer, `{"access_token":"access-1","token_type":"Bearer","expires_in":3600}`)
	})
	mux.HandleFunc(purchasesPath, func(writer http.ResponseWriter, request *http.Request) {
		assert.Equal(t, "Bearer access-1", request.Header.Get("Authorization"))
		store.requests = append(store.requests, request.Method+" "+strings.TrimPrefix(request.RequestURI, purchasesPath))
		writer.WriteHeader(store.statusCode)
		_, _ = writer.Write(store.responseBody)
	})
	server := httptest.NewServer(mux)
	t.Cleanup(server.Close)

	serviceAccount, err := json.Marshal(fields{
		"type": "service_account", "client_email": "server@example.test", "token_uri": server.URL + "/token",
		"private_key": string(pem.EncodeToMemory(&pem.Block{Type: "RSA PRIVATE KEY", Bytes: x509.MarshalPKCS1PrivateKey(key)})),
	})
	require.NoError(t, err)
	store.client, err = New(Config{PackageName: "test.tideleaf", ServiceAccountJSON: string(serviceAccount), BaseURL: server.URL})
	require.NoError(t, err)
	return store
}

func TestVerifyReturnsActiveSubscription(t *testing.T) {
	subscription, err := startStore(t).client.Verify(t.Context(), "token-1")

	require.NoError(t, err)
	assert.Equal(t, purchase.Subscription{
		Store: purchase.PlayStore, ID: "token-1", ProductID: "pro_annual", Active: true, ExpiresAt: futureDate,
		AccountToken: "user-1", NeedsAcknowledgement: true, ReplacedID: "previous-token",
	}, subscription)
}

func TestVerifySendsTokenAsOnePathSegment(t *testing.T) {
	store := startStore(t)

	_, err := store.client.Verify(t.Context(), "a/b?c#d")

	require.NoError(t, err)
	assert.Equal(t, []string{"GET subscriptionsv2/tokens/a%2Fb%3Fc%23d"}, store.requests)
}

func TestVerifyRejectsMalformedTokenWithoutRequest(t *testing.T) {
	store := startStore(t)

	for _, token := range []string{"", "..", strings.Repeat("a", 2049)} {
		_, err := store.client.Verify(t.Context(), token)
		require.ErrorIs(t, err, purchase.ErrInvalidReceipt)
	}

	assert.Empty(t, store.requests)
}

func TestRecheckClassifiesFailures(t *testing.T) {
	for name, testCase := range map[string]struct {
		statusCode int
		body       string
		expected   error
	}{
		"malformed token":     {http.StatusBadRequest, `{"error":{"errors":[{"reason":"invalid"}]}}`, purchase.ErrInvalidReceipt},
		"unknown token":       {http.StatusNotFound, `{"error":{"errors":[{"reason":"purchaseTokenNotFound"}]}}`, purchase.ErrInvalidReceipt},
		"expired for 60 days": {http.StatusGone, ``, purchase.ErrInvalidReceipt},
		"unknown package":     {http.StatusNotFound, `{"error":{"errors":[{"reason":"applicationNotFound"}]}}`, purchase.ErrStoreUnavailable},
		"permission denied":   {http.StatusUnauthorized, ``, purchase.ErrStoreUnavailable},
		"quota exceeded":      {http.StatusForbidden, ``, purchase.ErrStoreUnavailable},
		"server error":        {http.StatusServiceUnavailable, `<html>`, purchase.ErrStoreUnavailable},
		"malformed response":  {http.StatusOK, `<html>`, purchase.ErrStoreUnavailable},
	} {
		t.Run(name, func(t *testing.T) {
			store := startStore(t)
			store.statusCode, store.responseBody = testCase.statusCode, []byte(testCase.body)

			_, err := store.client.Recheck(t.Context(), "token-1", false)

			assert.ErrorIs(t, err, testCase.expected)
		})
	}
}

func TestAcknowledgePostsPendingPurchase(t *testing.T) {
	store := startStore(t)

	require.NoError(t, store.client.Acknowledge(t.Context(), "token-1", "pro_annual"))

	assert.Equal(t, []string{"GET subscriptionsv2/tokens/token-1", "POST subscriptions/pro_annual/tokens/token-1:acknowledge"}, store.requests)
}

func TestAcknowledgeSkipsAcknowledgedPurchase(t *testing.T) {
	store := startStore(t)
	store.responseBody = encodeResource(t, fields{"acknowledgementState": "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"})

	require.NoError(t, store.client.Acknowledge(t.Context(), "token-1", "pro_annual"))

	assert.Equal(t, []string{"GET subscriptionsv2/tokens/token-1"}, store.requests)
}

func TestNewRejectsServiceAccountWithoutKey(t *testing.T) {
	_, err := New(Config{PackageName: "test.tideleaf", ServiceAccountJSON: `{"type":"service_account"}`})

	assert.ErrorContains(t, err, "private key")
}
