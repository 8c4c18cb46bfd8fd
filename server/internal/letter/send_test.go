package letter_test

import (
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"tideleaf/server/internal/httpapi/openapi"
	"tideleaf/server/internal/testutil"
)

func TestLetterIsListedOnBothSides(t *testing.T) {
	alice, bob := testutil.StartServer(t).SignInFriends()

	sent := testutil.Decode[openapi.Letter](alice.SendLetter(bob, "<b>Hello</b> 🌊"))

	assert.Equal(t, []openapi.Letter{sent}, alice.ListLetters())
	assert.Equal(t, []openapi.Letter{{
		ID: sent.ID, Direction: "received", FromUserID: alice.ID, ToUserID: bob.ID, Body: "<b>Hello</b> 🌊", SentAt: sent.SentAt,
		Correspondent: openapi.Correspondent{DisplayName: "alice", ThemeID: "lagoon"},
	}}, bob.ListLetters())
}

func TestLetterReachesASocketOnAnotherInstance(t *testing.T) {
	server := testutil.StartServer(t)
	alice, bob := server.SignInFriends()
	socket := server.StartInstance(nil).NewClient(bob.Token).OpenSocket("phone")

	sent := testutil.Decode[openapi.Letter](alice.SendLetter(bob, "text"))

	assert.Contains(t, socket.ReadUntil("letterArrived"), testutil.Event{Type: "letterArrived", LetterID: sent.ID.String()})
}

func TestLengthCountsCodePoints(t *testing.T) {
	alice, bob := testutil.StartServer(t).SignInFriends()

	alice.SendLetter(bob, strings.Repeat("🌊", 2000)).RequireSuccess()
	alice.SendLetter(bob, strings.Repeat("a", 2001)).RequireError(http.StatusBadRequest, "letter_too_long")
}

func TestBlankLetterWithoutAPostcardIsRefused(t *testing.T) {
	alice, bob := testutil.StartServer(t).SignInFriends()

	alice.SendLetter(bob, " \n\x00").RequireError(http.StatusBadRequest, "letter_empty")
}

func TestDuplicateSendsDeliverOnce(t *testing.T) {
	alice, bob := testutil.StartServer(t).SignInFriends()
	request := testutil.JSON{"id": uuid.New(), "toUserId": bob.ID, "body": "text"}

	var sends sync.WaitGroup
	for range 4 {
		sends.Go(func() { assert.Equal(t, http.StatusOK, alice.Post("/letters", request).Status) })
	}
	sends.Wait()

	assert.Len(t, bob.ListLetters(), 1)
}

func TestRetrySucceedsAfterTheFriendshipHasEnded(t *testing.T) {
	alice, bob := testutil.StartServer(t).SignInFriends()
	request := testutil.JSON{"id": uuid.New(), "toUserId": bob.ID, "body": "text"}
	alice.Post("/letters", request).RequireSuccess()
	bob.RemoveFriend(alice)

	alice.Post("/letters", request).RequireSuccess()
}

func TestLetterIDInUseIsRefused(t *testing.T) {
	server := testutil.StartServer(t)
	alice, bob := server.SignInFriends()
	carol := server.SignInPro("carol")
	carol.AddFriend(bob).RequireSuccess()
	id := testutil.Decode[openapi.Letter](alice.SendLetter(bob, "original")).ID

	bob.Post("/letters", testutil.JSON{"id": id, "toUserId": alice.ID, "body": "text"}).RequireError(http.StatusBadRequest, "invalid_request")
	carol.Post("/letters", testutil.JSON{"id": id, "toUserId": bob.ID, "body": "text"}).RequireError(http.StatusBadRequest, "invalid_request")
}

func TestLetterToAnyoneButAnActiveFriendIsRefused(t *testing.T) {
	server := testutil.StartServer(t)
	alice := server.SignInPro("alice")
	for name, endFriendship := range map[string]func(*testutil.User){
		"removed":  alice.RemoveFriend,
		"blocked":  alice.Block,
		"departed": func(other *testutil.User) { other.RemoveFriend(alice) },
		"deleted":  (*testutil.User).DeleteAccount,
	} {
		other := server.SignInPro(name)
		alice.AddFriend(other).RequireSuccess()

		endFriendship(other)

		alice.SendLetter(other, name).RequireError(http.StatusForbidden, "not_friends")
	}
	alice.SendLetter(alice, "text").RequireError(http.StatusForbidden, "not_friends")
}

func TestLapsedUserCanReceiveAndReadButNotSend(t *testing.T) {
	alice, bob := testutil.StartServer(t).SignInFriends()
	bob.LapsePro()

	alice.SendLetter(bob, "text").RequireSuccess()

	assert.Len(t, bob.ListLetters(), 1)
	bob.SendLetter(alice, "text").RequireError(http.StatusForbidden, "pro_required")
}

func TestBlockedSendersLetterIsDroppedBehindASuccess(t *testing.T) {
	alice, bob := testutil.StartServer(t).SignInFriends()
	bob.Block(alice)

	sent := testutil.Decode[openapi.Letter](alice.SendPostcard(bob, "card", testutil.EncodePNG(t, 1)))
	bob.Post("/friends/unblock", testutil.JSON{"userId": alice.ID}).RequireSuccess()

	assert.Equal(t, []openapi.Letter{sent}, alice.ListLetters())
	assert.Empty(t, bob.ListLetters())
	bob.Get("/postcards/card").RequireError(http.StatusNotFound, "not_found")
}

func TestDroppedLetterSendsNoEventToTheBlocker(t *testing.T) {
	alice, bob := testutil.StartServer(t).SignInFriends()
	bob.Block(alice)
	senderSocket, blockerSocket := alice.OpenSocket("phone"), bob.OpenSocket("phone")

	alice.SendLetter(bob, "text").RequireSuccess()
	senderSocket.ReadUntil("lettersChanged")
	bob.NewDevice().Sync(testutil.BuildEntry("sentinel", 1, "text"))

	for _, event := range blockerSocket.ReadUntil("recordsChanged") {
		assert.NotEqual(t, "letterArrived", event.Type)
	}
}

func TestSenderAndRecipientCanFetchThePostcard(t *testing.T) {
	alice, bob := testutil.StartServer(t).SignInFriends()
	postcard := testutil.EncodePNG(t, 1)

	alice.SendPostcard(bob, "card", postcard).RequireSuccess()

	assert.Equal(t, postcard, alice.Get("/postcards/card").Body)
	assert.Equal(t, postcard, bob.Get("/postcards/card").Body)
}

func TestReusedPostcardIDDoesNotReplaceTheFirst(t *testing.T) {
	alice, bob := testutil.StartServer(t).SignInFriends()
	alice.SendPostcard(bob, "card", testutil.EncodePNG(t, 1)).RequireSuccess()

	bob.SendPostcard(alice, "card", testutil.EncodePNG(t, 2)).RequireSuccess()

	assert.Equal(t, testutil.EncodePNG(t, 1), alice.Get("/postcards/card").Body)
}

func TestSendingIsRateLimited(t *testing.T) {
	alice, bob := testutil.StartServer(t).SignInFriends()
	for range 120 {
		alice.SendLetter(bob, "text").RequireSuccess()
	}

	alice.SendLetter(bob, "text").RequireError(http.StatusTooManyRequests, "rate_limited")
}
