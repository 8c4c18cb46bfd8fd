package appstore

import (
	"crypto/x509"
	"encoding/json"
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"

	"tideleaf/server/dev/fake"
)

// testStore is a local App Store Server API that knows original transaction 1000.
type testStore struct {
	signer signer
	config Config
	client *Client

	environment  string
	statusCode   int
	responseBody string
}

func startStore(tb testing.TB) *testStore {
	tb.Helper()
	apiKey, apiKeyPEM, err := fake.GenerateAppleKey()
	require.NoError(tb, err)
	store := &testStore{signer: newSigner(tb), environment: "production", statusCode: http.StatusOK}
	store.setStatus(tb, statusActive, nil, nil)

	mux := http.NewServeMux()
	mux.HandleFunc("GET /{environment}/inApps/v1/subscriptions/1000", func(writer http.ResponseWriter, request *http.Request) {
		switch {
		case !isAuthorized(request, apiKey.Public()):
			writer.WriteHeader(http.StatusUnauthorized)
		case request.PathValue("environment") != store.environment:
			http.Error(writer, `{"errorCode":4040010}`, http.StatusNotFound)
		default:
			writer.WriteHeader(store.statusCode)
			_, _ = io.WriteString(writer, store.responseBody)
		}
	})
	server := httptest.NewServer(mux)
	tb.Cleanup(server.Close)

	store.config = Config{
		BundleID: "test.tideleaf", AppAppleID: 42, IssuerID: "issuer", KeyID: "key", PrivateKeyPEM: apiKeyPEM,
		Roots: x509.NewCertPool(), ProductionURL: server.URL + "/production", SandboxURL: server.URL + "/sandbox",
	}
	store.config.Roots.AddCert(store.signer[2].certificate)
	store.client, err = New(store.config)
	require.NoError(tb, err)
	return store
}

func isAuthorized(request *http.Request, publicKey any) bool {
	claims := jwt.MapClaims{}
	token, err := jwt.ParseWithClaims(
		strings.TrimPrefix(request.Header.Get("Authorization"), "Bearer "),
		claims,
		func(*jwt.Token) (any, error) { return publicKey, nil },
		jwt.WithIssuer("issuer"), jwt.WithAudience("appstoreconnect-v1"), jwt.WithExpirationRequired(),
	)
	return err == nil && token.Header["kid"] == "key" && claims["bid"] == "test.tideleaf"
}

// setStatus also lists an unrelated, expired subscription first, which the client must skip.
func (s *testStore) setStatus(tb testing.TB, status int, transactionOverrides, renewal jwt.MapClaims) {
	tb.Helper()
	body, err := json.Marshal(map[string]any{"data": []any{map[string]any{"lastTransactions": []map[string]any{
		{"originalTransactionId": "999", "status": 2},
		{
			"originalTransactionId": "1000",
			"status":                status,
			"signedTransactionInfo": s.signer.signTransaction(tb, transactionOverrides),
			"signedRenewalInfo":     s.signer.signPayload(tb, renewal),
		},
	}}}})
	require.NoError(tb, err)
	s.responseBody = string(body)
}
