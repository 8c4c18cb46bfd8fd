package purchase_test

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tideleaf/server/internal/purchase"
)

func TestSendRequestReportsDroppedConnectionWithoutURL(t *testing.T) {
	server := httptest.NewServer(http.HandlerFunc(func(http.ResponseWriter, *http.Request) { panic(http.ErrAbortHandler) }))
	t.Cleanup(server.Close)
	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, server.URL+"/tokens/token-1", nil)
	require.NoError(t, err)

	_, _, err = purchase.SendRequest(server.Client(), request)

	require.ErrorIs(t, err, purchase.ErrStoreUnavailable)
	assert.NotContains(t, err.Error(), "token-1")
}
