package app_test

import (
	"context"
	"log/slog"
	"net"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tideleaf/server/internal/app"
	"tideleaf/server/internal/recordsync"
	"tideleaf/server/internal/testutil"
)

func TestShutdownLetsARequestFinish(t *testing.T) {
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	ctx, beginShutdown := context.WithCancel(t.Context())
	handler := http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		beginShutdown()
		// The listener closes once the shutdown has begun.
		for {
			connection, err := new(net.Dialer).DialContext(request.Context(), "tcp", listener.Addr().String())
			if err != nil {
				break
			}
			_ = connection.Close()
		}
		writer.WriteHeader(http.StatusNoContent)
	})
	serveResult := make(chan error, 1)
	go func() { serveResult <- app.Serve(ctx, listener, handler, slog.New(slog.DiscardHandler)) }()

	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, "http://"+listener.Addr().String(), nil)
	require.NoError(t, err)
	response, err := http.DefaultClient.Do(request)

	require.NoError(t, err)
	defer response.Body.Close()
	assert.Equal(t, http.StatusNoContent, response.StatusCode)
	assert.NoError(t, <-serveResult)
}

func TestTokensAndCursorsSurviveARestart(t *testing.T) {
	server := testutil.StartServer(t)
	user := server.SignInPro("alice")
	cursor := user.NewDevice().Sync(testutil.BuildEntry("e", 1, "text")).Cursor
	require.NoError(t, server.Close())

	response := server.StartInstance(nil).NewClient(user.Token).Post("/sync", testutil.JSON{"deviceId": "phone", "cursor": cursor, "records": []testutil.JSON{}})

	assert.Equal(t, cursor, testutil.Decode[recordsync.Response](response).Cursor)
}
