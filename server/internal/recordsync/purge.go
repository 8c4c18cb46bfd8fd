package recordsync

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tideleaf/server/internal/account"
	"tideleaf/server/internal/apperror"
	"tideleaf/server/internal/media"
	"tideleaf/server/internal/realtime"
)

// PurgeExpired erases the content of deletions and conflicts whose retention
// has ended. Their IDs and timestamps stay, so an old copy cannot restore them.
func (s *Service) PurgeExpired(ctx context.Context, now time.Time) error {
	db := s.DB.WithContext(ctx)
	for {
		var userIDs []uuid.UUID
		err := db.Table("records").Where("purge_at <= ?", now).Distinct().Limit(MaxRecordCount).Pluck("user_id", &userIDs).Error
		if err != nil {
			return fmt.Errorf("list users with expired records: %w", err)
		}
		if len(userIDs) == 0 {
			return nil
		}
		for _, userID := range userIDs {
			err := db.Transaction(func(tx *gorm.DB) error { return purgeBatch(tx, userID, now) })
			// Unauthorized means that the account was deleted after the listing.
			if err != nil && !apperror.HasCode(err, apperror.Unauthorized) {
				return fmt.Errorf("purge records of user %s: %w", userID, err)
			}
			s.Hub.NotifyUsers(realtime.RecordsChanged, userID)
		}
	}
}

func purgeBatch(tx *gorm.DB, userID uuid.UUID, now time.Time) error {
	user, err := account.LockUser(tx, userID)
	if err != nil {
		return err
	}
	var keys []recordKey
	err = tx.Table("records").Select("type, id").Where("user_id = ? AND purge_at <= ?", userID, now).
		Limit(MaxRecordCount).Find(&keys).Error
	if err != nil {
		return err
	}
	expired, err := findRecords(tx, userID, keys, withoutPayload)
	if err != nil {
		return err
	}

	var tombstones []*record
	var photoIDs []string
	for _, row := range expired {
		tombstone := &record{recordKey: row.recordKey, UpdatedAt: row.UpdatedAt, DeletedAt: row.DeletedAt}
		if !row.isDeleted() {
			tombstone.DeletedAt = new(now.UnixMilli())
		}
		tombstone.resetHistory()
		tombstone.inheritHistory(row)
		tombstones = append(tombstones, tombstone)
		photoIDs = append(photoIDs, row.PhotoIDs...)
		user.RecordBytes -= row.PayloadBytes
	}
	if err := writeRecords(tx, &user, tombstones); err != nil {
		return err
	}
	return media.ExpirePhotos(tx, userID, photoIDs, now)
}
