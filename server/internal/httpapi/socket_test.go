package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tideleaf/server/internal/realtime"
	"tideleaf/server/internal/testutil"
)

// listEventsBeforeSentinel returns the socket's events up to an unrelated one that user causes.
// Events of one instance arrive in order, so an event that is absent from the result was not sent.
func listEventsBeforeSentinel(t *testing.T, server *testutil.Server, user *testutil.User, socket *testutil.Socket) []testutil.Event {
	t.Helper()
	server.Hub.NotifyUsers(realtime.LettersChanged, user.ID)
	return socket.ReadUntil("lettersChanged")
}

func TestPushNotifiesADeviceOnAnotherInstance(t *testing.T) {
	server := testutil.StartServer(t)
	user := server.SignInPro("alice")
	socket := server.StartInstance(nil).NewClient(user.Token).OpenSocket("tablet")

	user.NewDevice().Sync(testutil.BuildEntry("e", 1, "text"))

	socket.ReadUntil("recordsChanged")
}

func TestPushNotifiesNeitherItsDeviceNorAnotherUser(t *testing.T) {
	server := testutil.StartServer(t)
	alice, bob := server.SignInFriends()
	device := alice.NewDevice()
	sockets := map[*testutil.User]*testutil.Socket{alice: alice.OpenSocket(device.ID), bob: bob.OpenSocket("phone")}

	device.Sync(testutil.BuildEntry("e", 1, "text"))

	for user, socket := range sockets {
		assert.NotContains(t, listEventsBeforeSentinel(t, server, user, socket), testutil.Event{Type: "recordsChanged"})
	}
}

func TestIdleSyncNotifiesNobody(t *testing.T) {
	server := testutil.StartServer(t)
	user := server.SignInPro("alice")
	socket := user.OpenSocket("tablet")

	user.NewDevice().Sync()

	assert.NotContains(t, listEventsBeforeSentinel(t, server, user, socket), testutil.Event{Type: "recordsChanged"})
}

func TestLapseIsAnnounced(t *testing.T) {
	server := testutil.StartServer(t)
	user := server.SignInPro("alice")
	socket := user.OpenSocket("phone")
	listEventsBeforeSentinel(t, server, user, socket)

	user.LapsePro()

	socket.ReadUntil("accountChanged")
}

func TestInvalidTokenClosesTheSocket(t *testing.T) {
	assert.Equal(t, 4401, testutil.StartServer(t).NewClient("invalid").DialSocket("phone").ReadCloseCode())
}

func TestSignOutClosesOnlyThatSessionsSocket(t *testing.T) {
	server := testutil.StartServer(t)
	phone, tablet := server.SignIn("alice"), server.SignIn("alice")
	phoneSocket, tabletSocket := phone.OpenSocket("phone"), tablet.OpenSocket("tablet")

	phone.Post("/auth/sign-out", nil).RequireSuccess()

	assert.Equal(t, 4401, phoneSocket.ReadCloseCode())
	assert.NotEmpty(t, listEventsBeforeSentinel(t, server, tablet, tabletSocket))
}

func TestShutdownAsksSocketsToReconnect(t *testing.T) {
	server := testutil.StartServer(t)
	socket := server.SignIn("alice").OpenSocket("phone")

	require.NoError(t, server.Close())

	assert.Equal(t, websocket.CloseTryAgainLater, socket.ReadCloseCode())
}

func TestRequestWithoutUpgradeHasACodedError(t *testing.T) {
	testutil.StartServer(t).Guest.Get("/events").RequireError(http.StatusBadRequest, "invalid_request")
}
