package recordsync_test

import (
	"io"
	"maps"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"tideleaf/server/internal/recordsync"
	"tideleaf/server/internal/testutil"
)

func TestInvalidRecordIsRejectedWithoutBlockingOthers(t *testing.T) {
	server := testutil.StartServer(t)
	device := server.SignInPro("alice").NewDevice()
	future := server.Now().Add(6 * time.Minute).UnixMilli()
	cases := map[string]struct {
		overrides testutil.JSON
		expected  recordsync.RejectionCode
	}{
		"unknown type":           {testutil.JSON{"type": "pinHash"}, recordsync.InvalidRecord},
		"empty ID":               {testutil.JSON{"id": ""}, recordsync.InvalidRecord},
		"long ID":                {testutil.JSON{"id": strings.Repeat("a", 129)}, recordsync.InvalidRecord},
		"NUL in ID":              {testutil.JSON{"id": "a\x00"}, recordsync.InvalidRecord},
		"fractional updatedAt":   {testutil.JSON{"updatedAt": 1.5}, recordsync.InvalidRecord},
		"textual deletedAt":      {testutil.JSON{"deletedAt": "yesterday"}, recordsync.InvalidRecord},
		"array payload":          {testutil.JSON{"payload": []int{1}}, recordsync.InvalidRecord},
		"null payload when live": {testutil.JSON{"payload": nil}, recordsync.InvalidRecord},
		"numeric entry body":     {testutil.JSON{"payload": testutil.JSON{"body": 1}}, recordsync.InvalidRecord},
		"oversized payload":      {testutil.JSON{"payload": testutil.JSON{"body": strings.Repeat("a", 1<<20)}}, recordsync.RecordTooLarge},
		"future updatedAt":       {testutil.JSON{"updatedAt": future}, recordsync.ClockAhead},
		"future deletedAt":       {testutil.JSON{"deletedAt": future}, recordsync.ClockAhead},
	}
	for name, testCase := range cases {
		invalid := testutil.BuildEntry("invalid", 1, "text")
		maps.Copy(invalid, testCase.overrides)

		results := device.Sync(invalid, testutil.BuildEntry(name, 1, "text")).Results

		assert.Equal(t, recordsync.Rejected, results[0].Status, name)
		assert.Equal(t, testCase.expected, results[0].Code, name)
		assert.Equal(t, recordsync.Accepted, results[1].Status, name)
	}
}

func TestPayloadWithInvalidUTF8IsRejected(t *testing.T) {
	user := testutil.StartServer(t).SignInPro("alice")

	response := user.Post("/sync", testutil.RawJSON("{\"deviceId\":\"a\",\"records\":"+
		"[{\"type\":\"tag\",\"id\":\"t\",\"updatedAt\":1,\"payload\":{\"name\":\"\xff\"}}]}"))

	assert.Equal(t, recordsync.InvalidRecord, testutil.Decode[recordsync.Response](response).Results[0].Code)
}

func TestClockSlightlyAheadIsAccepted(t *testing.T) {
	server := testutil.StartServer(t)

	response := server.SignInPro("alice").NewDevice().Sync(testutil.BuildEntry("e", server.Now().Add(4*time.Minute).UnixMilli(), "text"))

	assert.Equal(t, recordsync.Accepted, response.Results[0].Status)
}

func TestResponseCarriesTheServerTime(t *testing.T) {
	server := testutil.StartServer(t)
	device := server.SignInPro("alice").NewDevice()
	server.AdvanceClock(testutil.Day)
	earliest := server.Now().UnixMilli()

	serverTime := device.Sync().ServerTime

	assert.GreaterOrEqual(t, serverTime, earliest)
	assert.LessOrEqual(t, serverTime, server.Now().UnixMilli())
}

func TestRepeatedIDInOneRequestIsDeferred(t *testing.T) {
	device := testutil.StartServer(t).SignInPro("alice").NewDevice()

	results := device.Sync(testutil.BuildEntry("e", 1, "one"), testutil.BuildEntry("e", 2, "two")).Results

	assert.Equal(t, recordsync.Accepted, results[0].Status)
	assert.Equal(t, recordsync.Deferred, results[1].Status)
}

func TestRequestIsLimitedTo500Records(t *testing.T) {
	device := testutil.StartServer(t).SignInPro("alice").NewDevice()

	device.SendSync(buildEntries("e", 500)...).RequireSuccess()
	device.SendSync(buildEntries("e", 501)...).RequireError(http.StatusRequestEntityTooLarge, "too_many_records")
}

func TestRequestIsLimitedTo8MiB(t *testing.T) {
	user := testutil.StartServer(t).SignInPro("alice")
	request := `{"deviceId":"a","records":[]` + strings.Repeat(" ", 8<<20) + "}"

	// A MultiReader has no Content-Length, so the limit must apply while reading.
	user.Post("/sync", io.MultiReader(strings.NewReader(request))).RequireError(http.StatusRequestEntityTooLarge, "payload_too_large")
}

func TestMalformedRequestIsRefused(t *testing.T) {
	user := testutil.StartServer(t).SignInPro("alice")

	for _, body := range []testutil.RawJSON{``, `{"deviceId":"a","records":[`, `[]`, `{"records":[]}`, `{"deviceId":"a","records":7}`} {
		user.Post("/sync", body).RequireError(http.StatusBadRequest, "invalid_request")
	}
}

func TestQuotaRejectsGrowthButNotDeletion(t *testing.T) {
	device := testutil.NewBackend(t).StartInstance(testutil.Environment{"RECORD_QUOTA_BYTES": "2000"}).SignInPro("alice").NewDevice()
	body := strings.Repeat("a", 1500)

	results := device.Sync(testutil.BuildEntry("fits", 1, body), testutil.BuildEntry("exceeds", 1, body)).Results
	deletion := device.Sync(testutil.BuildDeletedEntry("fits", 2, body)).Results[0]

	assert.Equal(t, recordsync.Accepted, results[0].Status)
	assert.Equal(t, recordsync.QuotaExceeded, results[1].Code)
	assert.Equal(t, recordsync.Accepted, deletion.Status)
}
