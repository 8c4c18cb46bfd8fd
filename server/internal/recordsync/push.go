package recordsync

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tideleaf/server/internal/account"
)

// pushItem follows one pushed record from validation to its result.
type pushItem struct {
	resolution
	key           recordKey
	baseVersion   int64
	incoming      *record
	stored        *record
	rejectionCode RejectionCode
}

// pushBatch applies the records of one request with a constant number of statements.
type pushBatch struct {
	items []pushItem
	keys  map[recordKey]bool
	now   time.Time

	// apply sets the remaining fields.
	lastVersion int64
	hasWritten  bool
	// pushed holds the versions that the results already report to the device.
	pushed versionRange
}

// newPushBatch validates the records, which needs no lock.
func newPushBatch(request Request, now time.Time) *pushBatch {
	b := &pushBatch{items: make([]pushItem, len(request.Records)), keys: map[recordKey]bool{}, now: now}
	for index, pushed := range request.Records {
		item := pushItem{key: recordKey{pushed.Type, pushed.ID}, baseVersion: pushed.BaseVersion}
		item.incoming, item.rejectionCode = validateRecord(pushed, request.DeviceID, now)
		switch {
		case item.incoming == nil:
			item.status = Rejected
		case b.keys[item.key]:
			item.status = Deferred // One statement cannot write a row twice.
		default:
			b.keys[item.key] = true
		}
		b.items[index] = item
	}
	return b
}

// apply holds the user's row lock throughout, so that versions commit in order.
func (b *pushBatch) apply(tx *gorm.DB, userID uuid.UUID, quotaBytes int64) error {
	user, err := account.LockUser(tx, userID)
	if err != nil {
		return err
	}
	if err := b.resolveFromMetadata(tx, userID); err != nil {
		return err
	}
	if err := b.resolveFromPayloads(tx, userID); err != nil {
		return err
	}
	if err := b.discardStoredConflicts(tx, userID); err != nil {
		return err
	}

	var conflicts, rows []*record
	for index := range b.items {
		item := &b.items[index]
		if item.row == nil {
			continue
		}
		addedBytes := item.row.getQuotaBytes() - item.stored.getQuotaBytes() + item.conflict.getQuotaBytes()
		if addedBytes > 0 && user.RecordBytes+addedBytes > quotaBytes {
			item.status, item.rejectionCode = Rejected, QuotaExceeded
			continue
		}
		user.RecordBytes += addedBytes
		if item.conflict != nil {
			conflicts = append(conflicts, item.conflict)
		}
		if item.row != item.stored {
			rows = append(rows, item.row)
		}
	}

	// Conflicts take the lower versions, which leaves the device's own writes in one range.
	if err := writeRecords(tx, &user, append(conflicts, rows...)); err != nil {
		return err
	}
	b.lastVersion, b.hasWritten = user.LastRecordVersion, len(conflicts)+len(rows) > 0
	if len(rows) > 0 {
		b.pushed = versionRange{rows[0].Version, b.lastVersion}
	}
	return nil
}

func (b *pushBatch) resolveFromMetadata(tx *gorm.DB, userID uuid.UUID) error {
	items := b.listUnresolvedItems()
	stored, err := findRecords(tx, userID, listKeys(items), withoutPayload)
	if err != nil {
		return err
	}
	var payloadBytes int64
	for _, item := range items {
		item.stored = stored[item.key]
		var isResolved bool
		if item.resolution, isResolved = resolveWithoutPayload(item.stored, item.incoming, item.baseVersion, b.now); isResolved {
			continue
		}
		if payloadBytes += item.stored.PayloadBytes; payloadBytes > maxPageBytes {
			item.status = Deferred
		}
	}
	return nil
}

func (b *pushBatch) resolveFromPayloads(tx *gorm.DB, userID uuid.UUID) error {
	items := b.listUnresolvedItems()
	stored, err := findRecords(tx, userID, listKeys(items), withPayload)
	if err != nil {
		return err
	}
	for _, item := range items {
		item.stored = stored[item.key]
		if item.resolution, err = resolveWithPayload(item.stored, item.incoming, b.now); err != nil {
			return err
		}
	}
	return nil
}

// discardStoredConflicts keeps a retry from restoring a conflict that the user has dismissed.
func (b *pushBatch) discardStoredConflicts(tx *gorm.DB, userID uuid.UUID) error {
	var keys []recordKey
	for _, item := range b.items {
		if item.conflict != nil {
			keys = append(keys, item.conflict.recordKey)
		}
	}
	stored, err := findRecords(tx, userID, keys, withoutPayload)
	if err != nil {
		return err
	}
	for index, item := range b.items {
		if item.conflict != nil && (stored[item.conflict.recordKey] != nil || b.keys[item.conflict.recordKey]) {
			b.items[index].conflict = nil
		}
	}
	return nil
}

func (b *pushBatch) listUnresolvedItems() []*pushItem {
	var items []*pushItem
	for index := range b.items {
		if b.items[index].status == "" {
			items = append(items, &b.items[index])
		}
	}
	return items
}

func listKeys(items []*pushItem) []recordKey {
	keys := make([]recordKey, len(items))
	for index, item := range items {
		keys[index] = item.key
	}
	return keys
}

func (b *pushBatch) listResults() []PushResult {
	results := make([]PushResult, len(b.items))
	for index, item := range b.items {
		result := PushResult{Type: item.key.Type, ID: item.key.ID, Status: item.status, Code: item.rejectionCode}
		if item.status == Accepted {
			result.Version = item.row.Version
		}
		if item.status == Superseded {
			result.Record = new(item.row.toStoredRecord())
		}
		results[index] = result
	}
	return results
}
