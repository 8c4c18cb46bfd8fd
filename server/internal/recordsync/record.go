package recordsync

import (
	"bytes"
	"crypto/sha256"
	"encoding/binary"
	"slices"
	"time"

	"github.com/go-json-experiment/json/jsontext"
)

const (
	typeEntry         = "entry"
	typeEntryConflict = "entryConflict"

	// retentionPeriod is how long a deletion's content and a conflict are kept.
	retentionPeriod = 30 * 24 * time.Hour
	// rowOverheadBytes is charged to the quota for each record, since rows are never removed.
	rowOverheadBytes = 256

	fingerprintBytes = 8
	maxHistoryBytes  = 16 * fingerprintBytes
)

var recordTypes = []string{
	typeEntry, "tag", "favorite", "collection", "collectionItem", "plant", "setting", "focusSession", typeEntryConflict,
}

type recordKey struct{ Type, ID string }

// record is a row of the records table, without its user ID.
type record struct {
	recordKey
	Version   int64
	UpdatedAt int64
	DeletedAt *int64
	// DeviceID is the writer, or empty if the server wrote the row.
	DeviceID string
	// History concatenates the fingerprints of the latest writes, newest first.
	// It tells a repeated write, which is already accounted for, from a new one.
	History  []byte
	PhotoIDs []string
	PurgeAt  *time.Time
	// Payload is nil if the content is erased or was not loaded; PayloadBytes is always set.
	Payload      jsontext.Value
	PayloadBytes int64
}

func (r *record) isDeleted() bool { return r.DeletedAt != nil }
func (r *record) isErased() bool  { return r.PayloadBytes == 0 }

func (r *record) setPayload(payload jsontext.Value) {
	r.Payload, r.PayloadBytes = payload, int64(len(payload))
}

// resetHistory makes the record's current state its only known write.
func (r *record) resetHistory() {
	hash := sha256.New()
	hash.Write(binary.AppendVarint(nil, r.UpdatedAt))
	if r.isDeleted() {
		hash.Write(binary.AppendVarint(nil, *r.DeletedAt))
	}
	hash.Write(r.Payload)
	r.History = hash.Sum(nil)[:fingerprintBytes]
}

// inheritHistory appends the history of a record that r replaces.
func (r *record) inheritHistory(replaced *record) {
	history := slices.Concat(r.History, replaced.History)
	r.History = history[:min(len(history), maxHistoryBytes)]
}

// findInHistory returns 0 if write is r's current state, a positive index if r
// has replaced it, and -1 if it is unknown.
func (r *record) findInHistory(write *record) int {
	for offset := 0; offset < len(r.History); offset += fingerprintBytes {
		if bytes.HasPrefix(r.History[offset:], write.History[:fingerprintBytes]) {
			return offset / fingerprintBytes
		}
	}
	return -1
}

// getQuotaBytes returns what r costs; a nil record costs nothing.
func (r *record) getQuotaBytes() int64 {
	if r == nil {
		return 0
	}
	return rowOverheadBytes + r.PayloadBytes
}

func (r *record) toStoredRecord() StoredRecord {
	return StoredRecord{
		Type: r.Type, ID: r.ID, Version: r.Version, UpdatedAt: r.UpdatedAt, DeletedAt: r.DeletedAt, Payload: r.Payload,
	}
}
