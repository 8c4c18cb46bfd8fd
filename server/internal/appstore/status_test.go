package appstore

import (
	"net/http"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tideleaf/server/internal/purchase"
)

func TestRecheckDeniesSubscriptionThatGrantsNoAccess(t *testing.T) {
	pastMs := signedDate.UnixMilli()

	for name, testCase := range map[string]struct {
		status               int
		transaction, renewal jwt.MapClaims
	}{
		"expired":                 {status: 2},
		"billing retry":           {status: 3},
		"revoked":                 {status: 5},
		"active with past expiry": {status: 1, transaction: jwt.MapClaims{"expiresDate": pastMs}},
		"active with revocation":  {status: 1, transaction: jwt.MapClaims{"revocationDate": pastMs}},
		"other product":           {status: 1, transaction: jwt.MapClaims{"productId": "coins"}},
		"grace period ended":      {status: 4, renewal: jwt.MapClaims{"gracePeriodExpiresDate": pastMs}},
	} {
		t.Run(name, func(t *testing.T) {
			store := startStore(t)
			store.setStatus(t, testCase.status, testCase.transaction, testCase.renewal)

			subscription, err := store.client.Recheck(t.Context(), "1000", false)

			require.NoError(t, err)
			assert.False(t, subscription.Active)
		})
	}
}

func TestRecheckGrantsUntilGracePeriodEnds(t *testing.T) {
	store := startStore(t)
	store.setStatus(t, 4, jwt.MapClaims{"expiresDate": signedDate.UnixMilli()}, jwt.MapClaims{"gracePeriodExpiresDate": futureDate.UnixMilli()})

	subscription, err := store.client.Recheck(t.Context(), "1000", false)

	require.NoError(t, err)
	assert.True(t, subscription.Active)
	assert.Equal(t, futureDate, subscription.ExpiresAt)
}

func TestRecheckClassifiesFailures(t *testing.T) {
	for name, testCase := range map[string]struct {
		statusCode int
		body       string
		expected   error
	}{
		"transaction not found":  {http.StatusNotFound, `{"errorCode":4040010}`, purchase.ErrInvalidReceipt},
		"invalid transaction ID": {http.StatusBadRequest, `{"errorCode":4000006}`, purchase.ErrInvalidReceipt},
		"no subscriptions":       {http.StatusOK, `{"data":[]}`, purchase.ErrInvalidReceipt},
		"retryable not found":    {http.StatusNotFound, `{"errorCode":4040006}`, purchase.ErrStoreUnavailable},
		"app not found":          {http.StatusNotFound, `{"errorCode":4040003}`, purchase.ErrStoreUnavailable},
		"credentials refused":    {http.StatusUnauthorized, ``, purchase.ErrStoreUnavailable},
		"rate limited":           {http.StatusTooManyRequests, `{"errorCode":4290000}`, purchase.ErrStoreUnavailable},
		"server error":           {http.StatusBadGateway, `<html>`, purchase.ErrStoreUnavailable},
		"malformed response":     {http.StatusOK, `<html>`, purchase.ErrStoreUnavailable},
	} {
		t.Run(name, func(t *testing.T) {
			store := startStore(t)
			store.statusCode, store.responseBody = testCase.statusCode, testCase.body

			_, err := store.client.Recheck(t.Context(), "1000", false)

			assert.ErrorIs(t, err, testCase.expected)
		})
	}
}

func TestRecheckReportsUntrustedResponseAsUnavailable(t *testing.T) {
	store := startStore(t)
	store.signer = newSigner(t)
	store.setStatus(t, statusActive, nil, nil)

	_, err := store.client.Recheck(t.Context(), "1000", false)

	require.ErrorIs(t, err, purchase.ErrStoreUnavailable)
	assert.NotErrorIs(t, err, purchase.ErrInvalidReceipt)
}
