package recordsync

import (
	"database/sql"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tideleaf/server/internal/account"
	"tideleaf/server/internal/database"
)

// payloadColumn is the SQL expression that findRecords selects as the payload.
type payloadColumn string

const (
	withPayload    payloadColumn = "payload"
	withoutPayload payloadColumn = "NULL::text"
)

// findRecords returns those of keys that exist. LATERAL with LIMIT forces one
// index lookup per key, even while the table's statistics are stale during a first sync.
func findRecords(tx *gorm.DB, userID uuid.UUID, keys []recordKey, payload payloadColumn) (map[recordKey]*record, error) {
	records := make(map[recordKey]*record, len(keys))
	if len(keys) == 0 {
		return records, nil
	}
	types, ids := make([]string, len(keys)), make([]string, len(keys))
	for index, key := range keys {
		types[index], ids[index] = key.Type, key.ID
	}
	query := tx.Raw(`
		SELECT stored.* FROM unnest(?::text[], ?::text[]) AS requested (type, id), LATERAL (
			SELECT type, id, version, client_updated_at, client_deleted_at, device_id, history,
				coalesce(array_to_string(photo_ids, ' '), ''), coalesce(octet_length(payload), 0), `+string(payload)+`
			FROM records WHERE user_id = ? AND type = requested.type AND id = requested.id LIMIT 1
		) AS stored`, database.NewArray(types), database.NewArray(ids), userID)
	err := scanRows(query, func(rows *sql.Rows) (bool, error) {
		var row record
		var photoIDs string
		err := rows.Scan(&row.Type, &row.ID, &row.Version, &row.UpdatedAt, &row.DeletedAt, &row.DeviceID, &row.History,
			&photoIDs, &row.PayloadBytes, (*[]byte)(&row.Payload))
		row.PhotoIDs = strings.Fields(photoIDs)
		records[row.recordKey] = &row
		return true, err
	})
	if err != nil {
		return nil, fmt.Errorf("find %d records: %w", len(keys), err)
	}
	return records, nil
}

// writeRecords gives rows the user's next versions and upserts them in one
// statement. It also saves the counters of user, which tx must have locked.
func writeRecords(tx *gorm.DB, user *account.User, rows []*record) error {
	count := len(rows)
	if count == 0 {
		return nil
	}
	types, ids, deviceIDs, photoIDs := make([]string, count), make([]string, count), make([]string, count), make([]string, count)
	versions, updatedAts, deletedAts := make([]int64, count), make([]int64, count), make([]*int64, count)
	histories, payloads, purgeAts := make([][]byte, count), make([][]byte, count), make([]*time.Time, count)
	for index, row := range rows {
		user.LastRecordVersion++
		row.Version = user.LastRecordVersion
		types[index], ids[index], deviceIDs[index], photoIDs[index] = row.Type, row.ID, row.DeviceID, strings.Join(row.PhotoIDs, " ")
		versions[index], updatedAts[index], deletedAts[index] = row.Version, row.UpdatedAt, row.DeletedAt
		histories[index], payloads[index], purgeAts[index] = row.History, row.Payload, row.PurgeAt
	}
	err := tx.Exec(`
		INSERT INTO records (user_id, type, id, device_id, photo_ids, version, client_updated_at, client_deleted_at,
			history, payload, purge_at)
		SELECT ?, type, id, device_id, string_to_array(nullif(photo_ids, ''), ' '), version, updated_at, deleted_at,
			history, payload, purge_at
		FROM unnest(?::text[], ?::text[], ?::text[], ?::text[], ?::bigint[], ?::bigint[], ?::bigint[],
			?::bytea[], ?::text[], ?::timestamptz[])
			AS batch (type, id, device_id, photo_ids, version, updated_at, deleted_at, history, payload, purge_at)
		ON CONFLICT (user_id, type, id) DO UPDATE SET
			device_id = excluded.device_id, photo_ids = excluded.photo_ids, version = excluded.version,
			client_updated_at = excluded.client_updated_at, client_deleted_at = excluded.client_deleted_at,
			history = excluded.history, payload = excluded.payload, purge_at = excluded.purge_at`,
		user.ID, database.NewArray(types), database.NewArray(ids), database.NewArray(deviceIDs), database.NewArray(photoIDs),
		database.NewArray(versions), database.NewArray(updatedAts), database.NewArray(deletedAts),
		database.NewArray(histories), database.NewArray(payloads), database.NewArray(purgeAts),
	).Error
	if err == nil {
		err = tx.Model(user).Select("last_record_version", "record_bytes").Updates(user).Error
	}
	if err != nil {
		return fmt.Errorf("write %d records: %w", count, err)
	}
	return nil
}

func selectChanges(db *gorm.DB, userID uuid.UUID, position cursor, lastVersion int64) *gorm.DB {
	return db.Table("records").Where("user_id = ? AND version > ? AND version <= ? AND version NOT BETWEEN ? AND ?",
		userID, position.version, lastVersion, position.pushed.first, position.pushed.last)
}

// readPage returns the first changes, up to MaxRecordCount or maxPageBytes.
func readPage(changes *gorm.DB) (page []StoredRecord, isFull bool, err error) {
	query := changes.Select("type, id, version, client_updated_at, client_deleted_at, payload").
		Order("version").Limit(MaxRecordCount)
	payloadBytes := 0
	err = scanRows(query, func(rows *sql.Rows) (bool, error) {
		var change StoredRecord
		err := rows.Scan(&change.Type, &change.ID, &change.Version, &change.UpdatedAt, &change.DeletedAt, (*[]byte)(&change.Payload))
		page = append(page, change)
		payloadBytes += len(change.Payload)
		isFull = len(page) == MaxRecordCount || payloadBytes >= maxPageBytes
		return !isFull, err
	})
	return page, isFull, err
}

// scanRows calls scan for each row of query until it returns false or an error.
func scanRows(query *gorm.DB, scan func(*sql.Rows) (shouldContinue bool, err error)) error {
	rows, err := query.Rows()
	if err != nil {
		return err
	}
	defer rows.Close()
	for rows.Next() {
		if shouldContinue, err := scan(rows); err != nil || !shouldContinue {
			return err
		}
	}
	return rows.Err()
}
