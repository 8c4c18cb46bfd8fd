package recordsync

import (
	"slices"
	"strings"
	"time"
	"unicode"
	"unicode/utf8"
)

const (
	maxIDLength     = 128
	maxPayloadBytes = 1 << 20
	maxClockLead    = 5 * time.Minute
)

func isValidID(id string) bool {
	return id != "" && utf8.RuneCountInString(id) <= maxIDLength && !strings.ContainsFunc(id, unicode.IsControl)
}

// validateRecord returns the row that pushed would become, or the reason to reject it.
func validateRecord(pushed PushedRecord, deviceID string, now time.Time) (*record, RejectionCode) {
	row := &record{
		recordKey: recordKey{pushed.Type, pushed.ID},
		UpdatedAt: pushed.UpdatedAt,
		DeletedAt: pushed.DeletedAt,
		DeviceID:  deviceID,
	}
	if pushed.Payload.Kind() != 'n' {
		row.setPayload(pushed.Payload)
	}
	timestamps := []int64{row.UpdatedAt}
	if row.isDeleted() {
		timestamps = append(timestamps, *row.DeletedAt)
	}
	hasValidPayload := row.Payload.Kind() == '{' && utf8.Valid(row.Payload) || row.isErased() && row.isDeleted()

	switch {
	case row.PayloadBytes > maxPayloadBytes:
		return nil, RecordTooLarge
	case !slices.Contains(recordTypes, row.Type), !isValidID(row.ID), !hasValidPayload, slices.Min(timestamps) < 0:
		return nil, InvalidRecord
	case slices.Max(timestamps) > now.Add(maxClockLead).UnixMilli():
		return nil, ClockAhead
	}

	if !row.isErased() && (row.Type == typeEntry || row.Type == typeEntryConflict) {
		content, err := parseEntryContent(row.Payload)
		if err != nil {
			return nil, InvalidRecord
		}
		row.PhotoIDs = content.listPhotoIDs()
	}
	if !row.isErased() && (row.isDeleted() || row.Type == typeEntryConflict) {
		// The period starts on arrival, so a slow clock or a long time offline cannot shorten it.
		row.PurgeAt = new(now.Add(retentionPeriod))
	}
	row.resetHistory()
	return row, ""
}
