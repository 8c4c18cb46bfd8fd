package recordsync_test

import (
	"fmt"
	"maps"
	"math/rand/v2"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"tideleaf/server/internal/recordsync"
	"tideleaf/server/internal/testutil"
)

// localEntry is a device's copy of an entry. Each edit appends a unique word to body.
type localEntry struct {
	body        string
	updatedAt   int64
	deletedAt   *int64
	baseVersion int64
	isPending   bool
}

// modelDevice follows the client's side of the protocol.
type modelDevice struct {
	*testutil.Device
	entries map[string]*localEntry
}

func (d *modelDevice) edit(id, word string, clockTime int64, isDeletion bool) {
	if d.entries[id] == nil {
		d.entries[id] = &localEntry{}
	}
	entry := d.entries[id]
	entry.body += word
	entry.updatedAt, entry.deletedAt, entry.isPending = max(clockTime, entry.updatedAt+1), nil, true
	if isDeletion {
		entry.deletedAt = new(entry.updatedAt)
	}
}

func (d *modelDevice) listPendingRecords() []testutil.JSON {
	var records []testutil.JSON
	for _, id := range slices.Sorted(maps.Keys(d.entries)) {
		if entry := d.entries[id]; entry.isPending {
			record := testutil.WithBaseVersion(entry.baseVersion, testutil.BuildEntry(id, entry.updatedAt, entry.body))
			record["deletedAt"] = entry.deletedAt
			records = append(records, record)
		}
	}
	return records
}

func (d *modelDevice) syncEntries() {
	response := d.Sync(d.listPendingRecords()...)
	for _, result := range response.Results {
		if result.Status == recordsync.Accepted {
			d.entries[result.ID].baseVersion, d.entries[result.ID].isPending = result.Version, false
		} else {
			d.adopt(*result.Record)
		}
	}
	for _, change := range response.Changes {
		if change.Type == "entry" {
			d.adopt(change)
		}
	}
}

func (d *modelDevice) adopt(record recordsync.StoredRecord) {
	d.entries[record.ID] = &localEntry{
		body: testutil.GetBody(record), updatedAt: record.UpdatedAt, deletedAt: record.DeletedAt, baseVersion: record.Version,
	}
}

func TestRandomHistoriesConvergeAndLoseNoText(t *testing.T) {
	server := testutil.StartServer(t)
	for seed := range uint64(8) {
		source := rand.New(rand.NewPCG(seed, 0))
		user := server.SignInPro(fmt.Sprint("seed", seed))
		devices := make([]*modelDevice, 3)
		for index := range devices {
			devices[index] = &modelDevice{Device: user.NewDevice(), entries: map[string]*localEntry{}}
		}

		var words []string
		for step := range int64(80) {
			device := devices[source.IntN(len(devices))]
			switch action := source.IntN(10); {
			case action < 6:
				words = append(words, fmt.Sprintf("[%d]", step))
				skewedTime := step - source.Int64N(30)
				device.edit(fmt.Sprint(source.IntN(3)), words[len(words)-1], skewedTime, action < 2)
			case action < 8:
				device.syncEntries()
			default:
				device.SendSync(device.listPendingRecords()...).RequireSuccess()
			}
		}
		for _, device := range slices.Concat(devices, devices) {
			device.syncEntries()
		}

		assert.Equal(t, devices[0].entries, devices[1].entries, "seed %d", seed)
		assert.Equal(t, devices[0].entries, devices[2].entries, "seed %d", seed)
		storedText := strings.Join(slices.Concat(user.ListBodies("entry"), user.ListBodies("entryConflict")), "")
		for _, word := range words {
			assert.Contains(t, storedText, word, "seed %d", seed)
		}
	}
}
