package media_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"tideleaf/server/internal/testutil"
)

// startWithPhoto uploads photo "p" and pushes records.
func startWithPhoto(t *testing.T, records ...testutil.JSON) (*testutil.Server, *testutil.User, *testutil.Device) {
	t.Helper()
	server := testutil.StartServer(t)
	user := server.SignInPro("alice")
	user.Upload("/photos/p", testutil.EncodePNG(t, 1)).RequireSuccess()
	device := user.NewDevice()
	device.Sync(records...)
	return server, user, device
}

func TestPhotoOfALiveEntryIsKept(t *testing.T) {
	server, user, _ := startWithPhoto(t, testutil.BuildEntry("e", 1, "text", "p"))

	server.PurgeAfter(40 * testutil.Day)
	server.PurgeAfter(40 * testutil.Day)

	user.Get("/photos/p").RequireSuccess()
}

func TestPhotoIsPurgedWithItsEntry(t *testing.T) {
	server, user, device := startWithPhoto(t, testutil.BuildEntry("e", 1, "text", "p"))
	server.PurgeAfter(40 * testutil.Day)
	device.Sync(testutil.BuildDeletedEntry("e", 2, "text", "p"))

	server.PurgeAfter(29 * testutil.Day)
	user.Get("/photos/p").RequireSuccess()
	server.PurgeAfter(testutil.Day)
	user.Get("/photos/p").RequireError(http.StatusNotFound, "not_found")
	assert.Zero(t, server.CountObjects())
}

func TestPhotoOfAnErasedEntryIsDeletedByTheNextPurge(t *testing.T) {
	server, _, device := startWithPhoto(t, testutil.BuildEntry("e", 1, "text", "p"))

	device.Sync(testutil.JSON{"type": "entry", "id": "e", "updatedAt": 2, "deletedAt": 2, "payload": nil})
	server.PurgeAfter(time.Hour)

	assert.Zero(t, server.CountObjects())
}

func TestPhotoSharedWithALiveEntrySurvivesAPurge(t *testing.T) {
	server, user, _ := startWithPhoto(t, testutil.BuildEntry("live", 1, "text", "p"), testutil.BuildDeletedEntry("deleted", 1, "text", "p"))

	server.PurgeAfter(31 * testutil.Day)

	user.Get("/photos/p").RequireSuccess()
}

func TestPhotoRemovedFromItsEntryIsKeptFor30DaysMore(t *testing.T) {
	server, _, device := startWithPhoto(t, testutil.BuildEntry("e", 1, "text", "p"))
	server.PurgeAfter(40 * testutil.Day)
	device.Sync(testutil.BuildEntry("e", 2, "text"))
	server.PurgeAfter(7 * testutil.Day)

	server.PurgeAfter(29 * testutil.Day)
	assert.Equal(t, 1, server.CountObjects())
	server.PurgeAfter(testutil.Day)
	assert.Zero(t, server.CountObjects())
}

func TestOnlyAnUnsentPostcardIsDeleted(t *testing.T) {
	server := testutil.StartServer(t)
	alice, bob := server.SignInFriends()
	alice.SendPostcard(bob, "sent", testutil.EncodePNG(t, 1)).RequireSuccess()
	alice.Upload("/postcards/unsent", testutil.EncodePNG(t, 1)).RequireSuccess()

	server.PurgeAfter(31 * testutil.Day)

	bob.Get("/postcards/sent").RequireSuccess()
	alice.Get("/postcards/unsent").RequireError(http.StatusNotFound, "not_found")
}
