package letter_test

import (
	"fmt"
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"

	"tideleaf/server/internal/httpapi/openapi"
	"tideleaf/server/internal/testutil"
)

func getPage(user *testutil.User, cursor string) openapi.ListLetters200JSONResponse {
	return testutil.Decode[openapi.ListLetters200JSONResponse](user.Get("/letters?since=" + url.QueryEscape(cursor)))
}

func markRead(user *testutil.User, sent openapi.Letter) *testutil.Response {
	return user.Post("/letters/"+sent.ID.String()+"/read", nil)
}

func TestLettersArePagedInOrder(t *testing.T) {
	alice, bob := testutil.StartServer(t).SignInFriends()
	for index := range 51 {
		alice.SendLetter(bob, fmt.Sprint(index)).RequireSuccess()
	}

	first := getPage(bob, "")
	second := getPage(bob, first.Cursor)

	assert.Len(t, first.Letters, 50)
	assert.True(t, first.HasMore)
	assert.Equal(t, "50", second.Letters[0].Body)
	assert.False(t, second.HasMore)
	assert.Empty(t, getPage(bob, second.Cursor).Letters)
}

func TestInvalidCursorRestartsFromTheBeginning(t *testing.T) {
	alice, bob := testutil.StartServer(t).SignInFriends()
	alice.SendLetter(bob, "text").RequireSuccess()

	for _, cursor := range []string{getPage(alice, "").Cursor, getPage(bob, "").Cursor + "0", "not a cursor"} {
		assert.Len(t, getPage(bob, cursor).Letters, 1, cursor)
	}
}

func TestReadMarkReachesTheRecipientsOtherDevices(t *testing.T) {
	alice, bob := testutil.StartServer(t).SignInFriends()
	sent := testutil.Decode[openapi.Letter](alice.SendLetter(bob, "text"))
	cursor := getPage(bob, "").Cursor

	markRead(bob, sent).RequireSuccess()

	assert.NotNil(t, getPage(bob, cursor).Letters[0].ReadAt)
}

func TestRepeatedReadMarkChangesNothing(t *testing.T) {
	alice, bob := testutil.StartServer(t).SignInFriends()
	sent := testutil.Decode[openapi.Letter](alice.SendLetter(bob, "text"))
	markRead(bob, sent).RequireSuccess()
	expected := getPage(bob, "")

	markRead(bob, sent).RequireSuccess()

	assert.Equal(t, expected, getPage(bob, ""))
}

func TestSenderIsNotToldOfReading(t *testing.T) {
	alice, bob := testutil.StartServer(t).SignInFriends()
	sent := testutil.Decode[openapi.Letter](alice.SendLetter(bob, "text"))
	expected := getPage(alice, "")

	markRead(bob, sent).RequireSuccess()

	assert.Equal(t, expected, getPage(alice, ""))
}

func TestSenderCannotMarkALetterRead(t *testing.T) {
	alice, bob := testutil.StartServer(t).SignInFriends()

	markRead(alice, testutil.Decode[openapi.Letter](alice.SendLetter(bob, "text"))).RequireError(http.StatusNotFound, "not_found")
}
