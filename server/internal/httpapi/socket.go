package httpapi

import (
	"context"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/gorilla/websocket"

	"tideleaf/server/internal/account"
	"tideleaf/server/internal/apperror"
	"tideleaf/server/internal/realtime"
)

const (
	authenticationTimeout = 10 * time.Second
	socketWriteTimeout    = 10 * time.Second
	pongTimeout           = 60 * time.Second
	pingInterval          = 50 * time.Second
	maxClientMessageBytes = 4096
	closeUnauthorized     = 4401
)

// socketAuthentication is the client's only message. Browsers cannot set a WebSocket's headers.
type socketAuthentication struct {
	Token    string `json:"token"`
	DeviceID string `json:"deviceId"`
}

type socketEvent struct {
	Type     realtime.EventType `json:"type"`
	LetterID string             `json:"letterId,omitempty"`
}

func (a *API) openEventSocket(c *gin.Context) {
	upgrader := websocket.Upgrader{
		CheckOrigin: a.CheckOrigin,
		Error: func(_ http.ResponseWriter, _ *http.Request, _ int, reason error) {
			writeError(c, apperror.New(apperror.InvalidRequest, "%v", reason))
		},
	}
	c.Status(http.StatusSwitchingProtocols) // For the request log; Upgrade writes the response.
	connection, err := upgrader.Upgrade(c.Writer, c.Request, nil)
	if err != nil {
		return
	}
	defer connection.Close()
	connection.SetReadLimit(maxClientMessageBytes)

	closeCode := websocket.CloseTryAgainLater
	if err := a.serveSocket(context.WithoutCancel(c.Request.Context()), connection); apperror.HasCode(err, apperror.Unauthorized) {
		closeCode = closeUnauthorized
	}
	// The peer may already be gone, in which case there is nobody to report the failure to.
	_ = connection.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(closeCode, ""), time.Now().Add(time.Second))
}

// serveSocket is the connection's only writer. It returns when the connection, the session or the hub ends.
func (a *API) serveSocket(ctx context.Context, connection *websocket.Conn) error {
	var authentication socketAuthentication
	if err := connection.SetReadDeadline(time.Now().Add(authenticationTimeout)); err != nil {
		return err
	}
	if err := connection.ReadJSON(&authentication); err != nil {
		return err
	}
	session, err := a.authenticateSocket(ctx, authentication.Token)
	if err != nil {
		return err
	}
	events, unsubscribe := a.Hub.Subscribe(session.UserID)
	defer unsubscribe()
	readResult := make(chan error, 1)
	go func() { readResult <- readPongs(connection) }()
	pingTicker := time.NewTicker(pingInterval)
	defer pingTicker.Stop()

	err = writeEvent(connection, realtime.Event{Type: realtime.Ready})
	for err == nil {
		select {
		case err = <-readResult:
		case <-pingTicker.C:
			// The session is checked again in case its revocation event was lost.
			if _, err = a.authenticateSocket(ctx, authentication.Token); err == nil {
				err = connection.WriteControl(websocket.PingMessage, nil, time.Now().Add(socketWriteTimeout))
			}
		case event, isOpen := <-events:
			switch {
			case !isOpen:
				return nil
			case event.Type == realtime.SessionRevoked:
				_, err = a.authenticateSocket(ctx, authentication.Token)
			case event.SourceDeviceID == "" || event.SourceDeviceID != authentication.DeviceID:
				err = writeEvent(connection, event)
			}
		}
	}
	return err
}

func (a *API) authenticateSocket(ctx context.Context, token string) (account.Session, error) {
	ctx, cancel := context.WithTimeout(ctx, authenticationTimeout)
	defer cancel()
	return a.Accounts.Authenticate(ctx, token)
}

// readPongs discards messages until the connection fails; gorilla handles pongs only during a read.
func readPongs(connection *websocket.Conn) error {
	extendDeadline := func(string) error { return connection.SetReadDeadline(time.Now().Add(pongTimeout)) }
	connection.SetPongHandler(extendDeadline)
	err := extendDeadline("")
	for err == nil {
		_, _, err = connection.NextReader()
	}
	return err
}

func writeEvent(connection *websocket.Conn, event realtime.Event) error {
	if err := connection.SetWriteDeadline(time.Now().Add(socketWriteTimeout)); err != nil {
		return err
	}
	return connection.WriteJSON(socketEvent{Type: event.Type, LetterID: event.LetterID})
}
