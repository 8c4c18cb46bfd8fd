package recordsync

import (
	"bytes"
	"fmt"
	"time"

	"github.com/go-json-experiment/json"
	"github.com/go-json-experiment/json/jsontext"
	"github.com/google/uuid"
)

// resolution is the outcome of one valid write.
type resolution struct {
	status Status
	// row is the record's state afterwards. It is the stored record itself if nothing changes.
	row *record
	// conflict preserves entry text or photos that row does not hold.
	conflict *record
}

// resolveWithoutPayload handles the common cases, which need only the stored
// row's metadata: a new record, a retry, and a write that loses no entry text.
func resolveWithoutPayload(stored, incoming *record, baseVersion int64, now time.Time) (result resolution, isResolved bool) {
	if stored == nil {
		return resolution{status: Accepted, row: incoming}, true
	}
	if stored.findInHistory(incoming) == 0 {
		return resolution{status: Accepted, row: stored}, true
	}
	// A device whose response was dropped has an old baseVersion, but has seen its own write.
	hasSeenStored := baseVersion == stored.Version || incoming.DeviceID == stored.DeviceID
	if incoming.UpdatedAt > stored.UpdatedAt && (hasSeenStored || incoming.Type != typeEntry) {
		return resolution{status: Accepted, row: replaceRecord(stored, incoming, now)}, true
	}
	return resolution{}, false
}

// resolveWithPayload handles a stale write, or an entry that two devices wrote concurrently.
// The outcome for a pair of writes does not depend on which arrives first, except in a tie.
func resolveWithPayload(stored, incoming *record, now time.Time) (resolution, error) {
	result := resolution{status: Superseded, row: stored}
	if incoming.Type != typeEntry || stored.findInHistory(incoming) > 0 {
		return result, nil
	}
	winner, loser := stored, incoming
	if incoming.UpdatedAt > stored.UpdatedAt {
		winner, loser = incoming, stored
		result = resolution{status: Accepted, row: replaceRecord(stored, incoming, now)}
	}
	if loser.isErased() || hasEqualJSON(winner.Payload, loser.Payload) {
		return result, nil
	}

	displaced := loser
	if winner.isErased() || winner.isDeleted() && !loser.isDeleted() {
		// The deleting device never saw this writing, so it goes to Recently deleted.
		tombstone := buildTombstone(loser, winner.UpdatedAt+1, now)
		tombstone.inheritHistory(incoming)
		tombstone.inheritHistory(stored)
		result, displaced = resolution{status: Superseded, row: tombstone}, winner
	}
	var err error
	if !displaced.isErased() {
		result.conflict, err = buildConflict(displaced, result.row, now)
	}
	return result, err
}

// replaceRecord returns incoming as the successor of stored.
func replaceRecord(stored, incoming *record, now time.Time) *record {
	row := *incoming
	row.inheritHistory(stored)
	if row.isErased() && len(stored.PhotoIDs) > 0 {
		// The next purge deletes the erased content's photos.
		row.PhotoIDs, row.PurgeAt = stored.PhotoIDs, &now
	}
	return &row
}

// buildTombstone returns content as an entry deleted at now.
func buildTombstone(content *record, updatedAt int64, now time.Time) *record {
	tombstone := &record{
		recordKey: content.recordKey,
		UpdatedAt: updatedAt,
		DeletedAt: new(now.UnixMilli()),
		PhotoIDs:  content.PhotoIDs,
		PurgeAt:   new(now.Add(retentionPeriod)),
	}
	tombstone.setPayload(content.Payload)
	tombstone.resetHistory()
	return tombstone
}

// buildConflict returns an entryConflict that holds the content of displaced, or nil if kept has all of it.
func buildConflict(displaced, kept *record, now time.Time) (*record, error) {
	displacedContent, err := parseEntryContent(displaced.Payload)
	if err != nil {
		return nil, fmt.Errorf("parse displaced version of entry %s: %w", displaced.ID, err)
	}
	keptContent, err := parseEntryContent(kept.Payload)
	if err != nil {
		return nil, fmt.Errorf("parse kept version of entry %s: %w", kept.ID, err)
	}
	if keptContent.contains(displacedContent) {
		return nil, nil //nolint:nilnil // No conflict is a regular outcome.
	}

	payload, err := json.Marshal(struct {
		entryContent
		EntryID   string `json:"entryId"`
		UpdatedAt int64  `json:"updatedAt"`
	}{displacedContent, displaced.ID, displaced.UpdatedAt})
	if err != nil {
		return nil, fmt.Errorf("encode conflict of entry %s: %w", displaced.ID, err)
	}
	conflict := &record{
		// The ID derives from the content, so a retried request adds no second conflict.
		recordKey: recordKey{typeEntryConflict, uuid.NewSHA1(uuid.NameSpaceOID, payload).String()},
		UpdatedAt: now.UnixMilli(),
		PhotoIDs:  displaced.PhotoIDs,
		PurgeAt:   new(now.Add(retentionPeriod)),
	}
	conflict.setPayload(payload)
	conflict.resetHistory()
	return conflict, nil
}

// hasEqualJSON ignores member order, whitespace and escaping.
func hasEqualJSON(first, second jsontext.Value) bool {
	first, second = first.Clone(), second.Clone()
	return first.Canonicalize() == nil && second.Canonicalize() == nil && bytes.Equal(first, second)
}
