package recordsync_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tideleaf/server/internal/recordsync"
	"tideleaf/server/internal/testutil"
)

// startWithSyncedEntry returns two devices that both have entry "e" at version 1 and updatedAt 100.
func startWithSyncedEntry(t *testing.T) (user *testutil.User, first, second *testutil.Device) {
	t.Helper()
	user = testutil.StartServer(t).SignInPro("alice")
	first, second = user.NewDevice(), user.NewDevice()
	first.Sync(testutil.BuildEntry("e", 100, "original"))
	second.Sync()
	return user, first, second
}

func buildEdit(updatedAt int64, body string) testutil.JSON {
	return testutil.WithBaseVersion(1, testutil.BuildEntry("e", updatedAt, body))
}

func buildDeletion(updatedAt int64) testutil.JSON {
	return testutil.WithBaseVersion(1, testutil.BuildDeletedEntry("e", updatedAt, "original"))
}

func buildErasure(recordType, id string, updatedAt int64) testutil.JSON {
	return testutil.JSON{"type": recordType, "id": id, "updatedAt": updatedAt, "deletedAt": updatedAt, "baseVersion": 1, "payload": nil}
}

// runInBothOrders pushes two concurrent writes of entry "e" in each arrival order.
func runInBothOrders(t *testing.T, earlier, later testutil.JSON, check func(*testing.T, *testutil.User)) {
	t.Helper()
	for name, writes := range map[string][2]testutil.JSON{"earlier first": {earlier, later}, "later first": {later, earlier}} {
		t.Run(name, func(t *testing.T) {
			user, first, second := startWithSyncedEntry(t)
			first.Sync(writes[0])
			second.Sync(writes[1])
			check(t, user)
		})
	}
}

func TestSequentialEditMakesNoConflict(t *testing.T) {
	user, _, second := startWithSyncedEntry(t)

	second.Sync(buildEdit(101, "edited"))

	assert.Equal(t, []string{"edited"}, user.ListBodies("entry"))
	assert.Empty(t, user.ListRecords("entryConflict"))
}

func TestConcurrentEditsKeepTheLoserAsAConflict(t *testing.T) {
	runInBothOrders(t, buildEdit(200, "loser"), buildEdit(300, "winner"), func(t *testing.T, user *testutil.User) {
		assert.Equal(t, []string{"winner"}, user.ListBodies("entry"))
		assert.JSONEq(t, `{"entryId":"e","title":"","body":"loser","templateId":null,"photos":[],"updatedAt":200}`,
			string(user.ListRecords("entryConflict")[0].Payload))
	})
}

func TestConcurrentEditsWithEqualTextMakeNoConflict(t *testing.T) {
	withPhoto := testutil.WithBaseVersion(1, testutil.BuildEntry("e", 300, "same", "photo"))

	runInBothOrders(t, buildEdit(200, "same"), withPhoto, func(t *testing.T, user *testutil.User) {
		assert.Empty(t, user.ListRecords("entryConflict"))
	})
}

func TestPhotoThatOnlyTheLoserListsIsKeptAsAConflict(t *testing.T) {
	withPhoto := testutil.WithBaseVersion(1, testutil.BuildEntry("e", 200, "same", "photo"))

	runInBothOrders(t, withPhoto, buildEdit(300, "same"), func(t *testing.T, user *testutil.User) {
		assert.Contains(t, string(user.ListRecords("entryConflict")[0].Payload), `"photos":[{"id":"photo","width":4,"height":3}]`)
	})
}

func TestStoredRowWinsATieAndIsReturned(t *testing.T) {
	user, first, second := startWithSyncedEntry(t)
	first.Sync(buildEdit(200, "stored"))

	result := second.Sync(buildEdit(200, "tied")).Results[0]

	assert.Equal(t, recordsync.Superseded, result.Status)
	assert.Equal(t, "stored", testutil.GetBody(*result.Record))
	assert.Equal(t, []string{"tied"}, user.ListBodies("entryConflict"))
}

func TestPushingDeviceDownloadsTheConflictItCaused(t *testing.T) {
	_, first, second := startWithSyncedEntry(t)
	first.Sync(buildEdit(200, "loser"))

	changes := second.Sync(buildEdit(300, "winner")).Changes

	require.Len(t, changes, 1)
	assert.Equal(t, "entryConflict", changes[0].Type)
}

func TestOtherTypesKeepOnlyTheLatestWrite(t *testing.T) {
	user := testutil.StartServer(t).SignInPro("alice")
	for _, updatedAt := range []int{2, 3, 1} {
		user.NewDevice().Sync(testutil.JSON{"type": "tag", "id": "t", "updatedAt": updatedAt, "payload": testutil.JSON{"body": fmt.Sprint(updatedAt)}})
	}

	assert.Equal(t, []string{"3"}, user.ListBodies("tag"))
	assert.Empty(t, user.ListRecords("entryConflict"))
}

func TestRetryAfterDroppedResponseIsAcceptedAtTheSameVersion(t *testing.T) {
	_, first, _ := startWithSyncedEntry(t)
	first.SendSync(buildEdit(200, "edited"))

	results := first.Sync(buildEdit(200, "edited")).Results

	assert.Equal(t, []recordsync.PushResult{{Type: "entry", ID: "e", Status: recordsync.Accepted, Version: 2}}, results)
}

func TestEditAfterDroppedResponseMakesNoConflict(t *testing.T) {
	user, first, _ := startWithSyncedEntry(t)
	first.SendSync(buildEdit(200, "one"))

	first.Sync(buildEdit(201, "one two"))

	assert.Empty(t, user.ListRecords("entryConflict"))
}

func TestRetryOfAWriteThatWasSinceEditedMakesNoConflict(t *testing.T) {
	user, first, second := startWithSyncedEntry(t)
	first.SendSync(buildEdit(200, "one"))
	second.Sync(testutil.WithBaseVersion(2, testutil.BuildEntry("e", 300, "one two")))

	first.Sync(buildEdit(200, "one"))

	assert.Empty(t, user.ListRecords("entryConflict"))
}

func TestRetryDoesNotRestoreADismissedConflict(t *testing.T) {
	user, first, second := startWithSyncedEntry(t)
	first.Sync(buildEdit(300, "winner"))
	second.SendSync(buildEdit(200, "loser"))
	conflict := user.ListRecords("entryConflict")[0]
	first.Sync(buildErasure("entryConflict", conflict.ID, conflict.UpdatedAt+1))

	second.Sync(buildEdit(200, "loser"))

	assert.Equal(t, []string{""}, user.ListBodies("entryConflict"))
}

func TestEditThatLosesToADeletionGoesToRecentlyDeleted(t *testing.T) {
	for name, deletion := range map[string]testutil.JSON{"soft deletion": buildDeletion(300), "erasure": buildErasure("entry", "e", 300)} {
		t.Run(name, func(t *testing.T) {
			startTime := time.Now().UnixMilli()
			runInBothOrders(t, buildEdit(200, "unsynced edit"), deletion, func(t *testing.T, user *testutil.User) {
				tombstone := user.ListRecords("entry")[0]
				assert.Equal(t, "unsynced edit", testutil.GetBody(tombstone))
				require.NotNil(t, tombstone.DeletedAt)
				assert.GreaterOrEqual(t, *tombstone.DeletedAt, startTime)
			})
		})
	}
}

func TestRetryOfAnEditThatLostToADeletionChangesNothing(t *testing.T) {
	_, first, second := startWithSyncedEntry(t)
	first.Sync(buildDeletion(300))
	dropped := testutil.Decode[recordsync.Response](second.SendSync(buildEdit(200, "unsynced edit")))

	retried := second.Sync(buildEdit(200, "unsynced edit"))

	assert.Equal(t, dropped.Results, retried.Results)
}

func TestEditAfterADeletionRestoresTheEntry(t *testing.T) {
	runInBothOrders(t, buildDeletion(200), buildEdit(300, "later edit"), func(t *testing.T, user *testutil.User) {
		entry := user.ListRecords("entry")[0]
		assert.Equal(t, "later edit", testutil.GetBody(entry))
		assert.Nil(t, entry.DeletedAt)
	})
}

func TestConcurrentDeletionsMakeNoConflict(t *testing.T) {
	runInBothOrders(t, buildDeletion(200), buildDeletion(300), func(t *testing.T, user *testutil.User) {
		assert.Empty(t, user.ListRecords("entryConflict"))
	})
}
