package erasure_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tideleaf/server/internal/testutil"
)

func TestDeletionRemovesEveryRowAndObject(t *testing.T) {
	server := testutil.StartServer(t)
	alice, bob := server.SignInFriends()
	alice.NewDevice().Sync(testutil.BuildEntry("e", 1, "journal text", "p"))
	alice.Upload("/photos/p", testutil.EncodePNG(t, 1)).RequireSuccess()
	alice.SendPostcard(bob, "card", testutil.EncodePNG(t, 1)).RequireSuccess()
	bob.SendLetter(alice, "letter text").RequireSuccess()
	bob.Block(alice)
	server.RequestCode(alice.Email)
	require.Equal(t, 2, server.CountObjects())

	alice.DeleteAccount()

	server.WaitUntil("no row names the user", func() bool { return !strings.Contains(server.DumpDatabase(), alice.ID.String()) })
	assert.NotRegexp(t, "alice|journal text|letter text", server.DumpDatabase())
	assert.Zero(t, server.CountObjects())
}

func TestDeletionRevokesEverySession(t *testing.T) {
	server := testutil.StartServer(t)
	phone, tablet := server.SignIn("alice"), server.SignIn("alice")
	socket := tablet.OpenSocket("tablet")

	phone.DeleteAccount()

	tablet.Get("/account").RequireError(http.StatusUnauthorized, "unauthorized")
	assert.Equal(t, 4401, socket.ReadCloseCode())
}

func TestFriendsAreToldToRefetch(t *testing.T) {
	alice, bob := testutil.StartServer(t).SignInFriends()
	socket := bob.OpenSocket("phone")

	alice.DeleteAccount()

	socket.ReadUntil("friendsChanged")
	assert.Empty(t, bob.ListFriends())
}

func TestSameAddressStartsAnEmptyAccount(t *testing.T) {
	server := testutil.StartServer(t)
	original := server.SignInPro("alice")
	original.NewDevice().Sync(testutil.BuildEntry("e", 1, "text"))
	original.DeleteAccount()

	recreated := server.SignInPro("alice")

	assert.NotEqual(t, original.ID, recreated.ID)
	assert.Empty(t, recreated.ListRecords("entry"))
}
