package testutil

import (
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"
)

// Socket is an open WebSocket whose events are validated against the OpenAPI document.
type Socket struct {
	t          *testing.T
	connection *websocket.Conn
}

// Event is a received SocketEvent.
type Event struct{ Type, LetterID string }

// DialSocket connects and sends the authentication message.
func (c *Client) DialSocket(deviceID string) *Socket {
	c.t.Helper()
	socketURL := strings.Replace(c.server.URL, "http", "ws", 1) + "/events"
	connection, response, err := websocket.DefaultDialer.DialContext(c.t.Context(), socketURL, c.Header)
	require.NoError(c.t, err)
	defer response.Body.Close()
	c.t.Cleanup(func() { _ = connection.Close() })
	require.NoError(c.t, connection.WriteJSON(JSON{"type": "authenticate", "token": c.Token, "deviceId": deviceID}))
	return &Socket{t: c.t, connection: connection}
}

// OpenSocket is DialSocket followed by waiting for the ready event.
func (c *Client) OpenSocket(deviceID string) *Socket {
	c.t.Helper()
	socket := c.DialSocket(deviceID)
	socket.ReadUntil("ready")
	return socket
}

// ReadUntil returns the events up to and including the first of eventType.
func (s *Socket) ReadUntil(eventType string) []Event {
	s.t.Helper()
	document, err := loadDocument()
	require.NoError(s.t, err)
	require.NoError(s.t, s.connection.SetReadDeadline(time.Now().Add(waitTimeout)))
	var events []Event
	for len(events) == 0 || events[len(events)-1].Type != eventType {
		var message JSON
		require.NoError(s.t, s.connection.ReadJSON(&message), "expected a %s event after %v", eventType, events)
		require.NoError(s.t, document.Components.Schemas["SocketEvent"].Value.VisitJSON(message))
		letterID, _ := message["letterId"].(string)
		events = append(events, Event{Type: message["type"].(string), LetterID: letterID})
	}
	return events
}

// ReadCloseCode discards events until the server closes the socket.
func (s *Socket) ReadCloseCode() int {
	s.t.Helper()
	err := s.connection.SetReadDeadline(time.Now().Add(waitTimeout))
	for err == nil {
		_, _, err = s.connection.ReadMessage()
	}
	var closeError *websocket.CloseError
	require.ErrorAs(s.t, err, &closeError)
	return closeError.Code
}
