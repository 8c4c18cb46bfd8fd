package recordsync

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tideleaf/server/internal/account"
	"tideleaf/server/internal/apperror"
	"tideleaf/server/internal/realtime"
)

const (
	// MaxRecordCount limits both a push and a page of changes.
	MaxRecordCount = 500
	// maxPageBytes limits the payloads of a page, and separately those of superseded results.
	maxPageBytes = 8 << 20
)

// Service synchronizes records.
type Service struct {
	DB         *gorm.DB
	Hub        *realtime.Hub
	QuotaBytes int64
	Now        func() time.Time
}

// Sync applies the request's records in one transaction, then reads one page of changes.
func (s *Service) Sync(ctx context.Context, userID uuid.UUID, request Request) (Response, error) {
	if !isValidID(request.DeviceID) {
		return Response{}, apperror.New(apperror.InvalidRequest, "deviceId must have 1 to %d characters", maxIDLength)
	}
	if len(request.Records) > MaxRecordCount {
		return Response{}, apperror.New(apperror.TooManyRecords,
			"records has %d items, expected at most %d", len(request.Records), MaxRecordCount)
	}
	db := s.DB.WithContext(ctx)
	user, err := account.GetUser(db, userID)
	if err != nil {
		return Response{}, err
	}
	position, err := validateCursor(db, user, request.Cursor)
	if err != nil {
		return Response{}, err
	}

	var response Response
	lastVersion := user.LastRecordVersion
	if len(request.Records) > 0 {
		batch := newPushBatch(request, s.Now())
		if err := db.Transaction(func(tx *gorm.DB) error { return batch.apply(tx, userID, s.QuotaBytes) }); err != nil {
			return Response{}, fmt.Errorf("push %d records for user %s: %w", len(request.Records), userID, err)
		}
		if batch.pushed.last > 0 {
			position.skip(batch.pushed)
		}
		if batch.hasWritten {
			s.Hub.Notify(realtime.Event{UserID: userID, Type: realtime.RecordsChanged, SourceDeviceID: request.DeviceID})
		}
		response.Results, lastVersion = batch.listResults(), batch.lastVersion
	}

	if response.Changes, err = pullChanges(db, userID, &position, lastVersion); err != nil {
		return Response{}, fmt.Errorf("pull changes after version %d for user %s: %w", position.version, userID, err)
	}
	response.Cursor = position.String()
	response.HasMore = position.version < lastVersion
	response.RemainingCount = position.remainingCount
	response.ServerTime = s.Now().UnixMilli()
	return response, nil
}

func validateCursor(db *gorm.DB, user account.User, text string) (cursor, error) {
	if text == "" {
		return cursor{epoch: user.SyncEpoch.String()}, nil
	}
	position, err := parseCursor(text)
	if err != nil || position.epoch != user.SyncEpoch.String() {
		return cursor{}, apperror.New(apperror.ResyncRequired, "cursor is not from this account's current epoch")
	}
	if max(position.version, position.pushed.last) > user.LastRecordVersion {
		// The database was restored from a backup, so the other devices' cursors are invalid too.
		if err := db.Model(&user).Update("sync_epoch", uuid.New()).Error; err != nil {
			return cursor{}, fmt.Errorf("replace sync epoch of user %s: %w", user.ID, err)
		}
		return cursor{}, apperror.New(apperror.ResyncRequired, "cursor is ahead of version %d", user.LastRecordVersion)
	}
	return position, nil
}

// pullChanges reads the page after position and advances position past it.
// Every version up to lastVersion is committed, so none can appear behind the cursor later.
func pullChanges(db *gorm.DB, userID uuid.UUID, position *cursor, lastVersion int64) ([]StoredRecord, error) {
	var changes []StoredRecord
	var isPageFull bool
	var err error
	if position.version < lastVersion {
		if changes, isPageFull, err = readPage(selectChanges(db, userID, *position, lastVersion)); err != nil {
			return nil, err
		}
	}
	if isPageFull {
		position.advance(changes[len(changes)-1].Version)
	} else {
		position.advance(lastVersion)
	}

	position.remainingCount -= int64(len(changes))
	if position.version == lastVersion {
		position.remainingCount = 0
	} else if position.remainingCount <= 0 {
		err = selectChanges(db, userID, *position, lastVersion).Count(&position.remainingCount).Error
	}
	return changes, err
}
