package recordsync_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"tideleaf/server/internal/recordsync"
	"tideleaf/server/internal/testutil"
)

func TestDeletionKeepsItsContentFor30Days(t *testing.T) {
	server := testutil.StartServer(t)
	user := server.SignInPro("alice")
	user.NewDevice().Sync(testutil.BuildDeletedEntry("e", 100, "text"))

	server.PurgeAfter(29 * testutil.Day)

	assert.Equal(t, []string{"text"}, user.ListBodies("entry"))
}

func TestPurgeErasesContentButKeepsTheID(t *testing.T) {
	server := testutil.StartServer(t)
	device := server.SignInPro("alice").NewDevice()
	device.Sync(testutil.BuildDeletedEntry("e", 100, "text"))

	server.PurgeAfter(30 * testutil.Day)

	assert.Equal(t, []recordsync.StoredRecord{
		{Type: "entry", ID: "e", Version: 2, UpdatedAt: 100, DeletedAt: new(int64(100)), Payload: []byte("null")},
	}, device.Sync().Changes)
}

func TestUnchangedCopyDoesNotRestoreAPurgedEntry(t *testing.T) {
	server := testutil.StartServer(t)
	user := server.SignInPro("alice")
	device := user.NewDevice()
	device.Sync(testutil.BuildEntry("e", 100, "text"))
	device.Sync(testutil.BuildDeletedEntry("e", 200, "text"))
	server.PurgeAfter(40 * testutil.Day)

	result := user.NewDevice().Sync(testutil.BuildEntry("e", 100, "text")).Results[0]

	assert.NotNil(t, result.Record.DeletedAt)
	assert.NotContains(t, server.DumpDatabase(), "text")
}

func TestEditThatLosesToADeletionIsKeptFor30DaysFromItsSync(t *testing.T) {
	server := testutil.StartServer(t)
	user := server.SignInPro("alice")
	user.NewDevice().Sync(testutil.BuildDeletedEntry("e", 200, "original"))
	server.PurgeAfter(40 * testutil.Day)
	user.NewDevice().Sync(testutil.BuildEntry("e", 150, "unsynced edit"))

	server.PurgeAfter(29 * testutil.Day)
	assert.Equal(t, []string{"unsynced edit"}, user.ListBodies("entry"))
	server.PurgeAfter(testutil.Day)
	assert.Equal(t, []string{""}, user.ListBodies("entry"))
}

func TestRestoredEntryIsNotPurged(t *testing.T) {
	server := testutil.StartServer(t)
	user := server.SignInPro("alice")
	device := user.NewDevice()
	device.Sync(testutil.BuildDeletedEntry("e", 100, "text"))
	device.Sync(testutil.BuildEntry("e", 200, "text"))

	server.PurgeAfter(31 * testutil.Day)

	assert.Equal(t, []string{"text"}, user.ListBodies("entry"))
}

func TestConflictBecomesATombstoneAfter30Days(t *testing.T) {
	server := testutil.StartServer(t)
	user := server.SignInPro("alice")
	user.NewDevice().Sync(testutil.BuildEntry("e", 200, "winner"))
	user.NewDevice().Sync(testutil.BuildEntry("e", 100, "loser"))

	server.PurgeAfter(30 * testutil.Day)

	assert.NotNil(t, user.ListRecords("entryConflict")[0].DeletedAt)
	assert.NotContains(t, server.DumpDatabase(), "loser")
}

func TestPurgeHandlesMoreThanOneBatch(t *testing.T) {
	server := testutil.StartServer(t)
	device := server.SignInPro("alice").NewDevice()
	for batch := range 2 {
		var deletions []testutil.JSON
		for index := range 300 {
			deletions = append(deletions, testutil.BuildDeletedEntry(fmt.Sprint(batch, "-", index), 1, "expired"))
		}
		device.Sync(deletions...)
	}

	server.PurgeAfter(30 * testutil.Day)

	assert.NotContains(t, server.DumpDatabase(), "expired")
}

func TestPurgeReleasesQuota(t *testing.T) {
	server := testutil.NewBackend(t).StartInstance(testutil.Environment{"RECORD_QUOTA_BYTES": "2200"})
	device := server.SignInPro("alice").NewDevice()
	body := strings.Repeat("a", 1500)
	device.Sync(testutil.BuildDeletedEntry("old", 1, body))

	server.PurgeAfter(30 * testutil.Day)

	assert.Equal(t, recordsync.Accepted, device.Sync(testutil.BuildEntry("new", 1, body)).Results[0].Status)
}
