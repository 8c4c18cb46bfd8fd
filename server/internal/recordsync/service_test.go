package recordsync_test

import (
	"fmt"
	"net/http"
	"slices"
	"strings"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tideleaf/server/api"
	"tideleaf/server/internal/recordsync"
	"tideleaf/server/internal/testutil"
)

func buildEntries(prefix string, count int) []testutil.JSON {
	entries := make([]testutil.JSON, count)
	for index := range entries {
		entries[index] = testutil.BuildEntry(fmt.Sprint(prefix, index), 1, "text")
	}
	return entries
}

func TestPushedRecordReachesAnotherDeviceUnchanged(t *testing.T) {
	user := testutil.StartServer(t).SignInPro("alice")
	payload := `{"z":"<b>'; DROP--</b> 海 \u0000 \ud83d","a":[1.50,{"id":null}]}`

	user.Post("/sync", testutil.RawJSON(`{"deviceId":"a","records":[{"type":"setting","id":"theme","updatedAt":7,"payload":`+payload+`}]}`))

	assert.Equal(t, []recordsync.StoredRecord{
		{Type: "setting", ID: "theme", Version: 1, UpdatedAt: 7, Payload: []byte(payload)},
	}, user.NewDevice().Sync().Changes)
}

func TestEveryDocumentedRecordTypeIsAccepted(t *testing.T) {
	device := testutil.StartServer(t).SignInPro("alice").NewDevice()
	document, err := api.LoadDocument()
	require.NoError(t, err)

	for _, recordType := range document.Components.Schemas["RecordType"].Value.Enum {
		response := device.Sync(testutil.JSON{"type": recordType, "id": "shared-id", "updatedAt": 1, "payload": testutil.JSON{}})

		assert.Equal(t, recordsync.Accepted, response.Results[0].Status, recordType)
	}
}

func TestDeviceDoesNotDownloadItsOwnPush(t *testing.T) {
	device := testutil.StartServer(t).SignInPro("alice").NewDevice()

	assert.Empty(t, device.Sync(testutil.BuildEntry("e", 1, "text")).Changes)
	assert.Empty(t, device.Sync().Changes)
}

func TestDeviceWithBacklogDoesNotDownloadItsOwnPushes(t *testing.T) {
	user := testutil.StartServer(t).SignInPro("alice")
	remote, local := user.NewDevice(), user.NewDevice()
	for _, prefix := range []string{"a", "b", "c"} {
		remote.Sync(buildEntries(prefix, 400)...)
	}

	first := local.Sync(testutil.BuildEntry("own-1", 1, "text"))
	second := local.Sync(testutil.BuildEntry("own-2", 1, "text"))
	third := local.Sync()

	assert.Len(t, slices.Concat(first.Changes, second.Changes, third.Changes), 1200)
	assert.False(t, third.HasMore)
}

func TestDeviceRestoredFromBackupDownloadsItsOwnLaterWrites(t *testing.T) {
	device := testutil.StartServer(t).SignInPro("alice").NewDevice()
	backupCursor := device.Sync().Cursor
	device.Sync(testutil.BuildEntry("e", 1, "written after the backup"))

	device.Cursor = backupCursor

	assert.Len(t, device.Sync().Changes, 1)
}

func TestPagesReportTheRemainingCount(t *testing.T) {
	user := testutil.StartServer(t).SignInPro("alice")
	for _, prefix := range []string{"a", "b", "c"} {
		user.NewDevice().Sync(buildEntries(prefix, 400)...)
	}
	device := user.NewDevice()

	var progress []string
	for range 3 {
		response := device.Sync()
		progress = append(progress, fmt.Sprint(len(response.Changes), response.RemainingCount, response.HasMore))
	}

	assert.Equal(t, []string{"500 700 true", "500 200 true", "200 0 false"}, progress)
}

// pushLargeEntries stores twelve entries of 1,000,000 bytes.
func pushLargeEntries(device *testutil.Device) (ids []string) {
	for index := range 12 {
		ids = append(ids, fmt.Sprint(index))
		device.Sync(testutil.BuildEntry(ids[index], 10, strings.Repeat("a", 1_000_000)))
	}
	return ids
}

func TestPageIsLimitedInBytes(t *testing.T) {
	user := testutil.StartServer(t).SignInPro("alice")
	pushLargeEntries(user.NewDevice())
	device := user.NewDevice()

	assert.Len(t, device.Sync().Changes, 9)
	assert.Len(t, device.Sync().Changes, 3)
}

func TestStaleRecordsBeyondTheResponseLimitAreDeferred(t *testing.T) {
	device := testutil.StartServer(t).SignInPro("alice").NewDevice()
	var staleEntries []testutil.JSON
	for _, id := range pushLargeEntries(device) {
		staleEntries = append(staleEntries, testutil.BuildEntry(id, 1, "stale"))
	}

	results := device.Sync(staleEntries...).Results

	assert.Equal(t, recordsync.Superseded, results[7].Status)
	assert.Equal(t, recordsync.Deferred, results[8].Status)
}

func TestLateArrivalWithOldTimestampIsDownloaded(t *testing.T) {
	user := testutil.StartServer(t).SignInPro("alice")
	online := user.NewDevice()
	online.Sync(testutil.BuildEntry("recent", 9000, "text"))

	user.NewDevice().Sync(testutil.BuildEntry("written-offline", 1, "text"))

	assert.Equal(t, "written-offline", online.Sync().Changes[0].ID)
}

func TestReaderMissesNothingDuringConcurrentPushes(t *testing.T) {
	user := testutil.StartServer(t).SignInPro("alice")
	const writerCount, writeCount = 3, 25
	var writers sync.WaitGroup
	var finishedCount atomic.Int32
	for writer := range writerCount {
		writers.Go(func() {
			defer finishedCount.Add(1)
			device := user.NewDevice()
			for _, entry := range buildEntries(fmt.Sprint(writer, "-"), writeCount) {
				device.Sync(entry)
			}
		})
	}

	reader, changeCount := user.NewDevice(), 0
	for finishedCount.Load() < writerCount {
		changeCount += len(reader.Sync().Changes)
	}
	writers.Wait()

	assert.Equal(t, writerCount*writeCount, changeCount+len(reader.Sync().Changes))
}

func TestCursorOfAnotherAccountRequiresResync(t *testing.T) {
	server := testutil.StartServer(t)
	device := server.SignInPro("alice").NewDevice()

	for _, cursor := range []string{server.SignInPro("bob").NewDevice().Sync().Cursor, "not a cursor"} {
		device.Cursor = cursor
		device.SendSync().RequireError(http.StatusConflict, "resync_required")
	}
}

func TestDatabaseRestoreMakesEveryDeviceResync(t *testing.T) {
	server := testutil.StartServer(t)
	user := server.SignInPro("alice")
	behind, ahead := user.NewDevice(), user.NewDevice()
	behind.Sync()
	ahead.Sync(testutil.BuildEntry("e", 1, "text"))

	require.NoError(t, server.Database.ORM.Exec("DELETE FROM records; UPDATE users SET last_record_version = 0").Error)

	ahead.SendSync().RequireError(http.StatusConflict, "resync_required")
	behind.SendSync().RequireError(http.StatusConflict, "resync_required")
}

func TestLapsedProStopsSync(t *testing.T) {
	user := testutil.StartServer(t).SignInPro("alice")

	user.LapsePro()

	user.NewDevice().SendSync().RequireError(http.StatusForbidden, "pro_required")
}

func TestRecordsSurviveALapse(t *testing.T) {
	server := testutil.StartServer(t)
	user := server.SignInPro("alice")
	user.NewDevice().Sync(testutil.BuildEntry("e", 1, "text"))
	user.LapsePro()
	server.PurgeAfter(90 * testutil.Day)

	assert.Equal(t, []string{"text"}, server.SignInPro("alice").ListBodies("entry"))
}
