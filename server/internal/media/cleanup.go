package media

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"tideleaf/server/internal/database"
)

const (
	// unreferencedRetention lets an offline device's entry or queued letter still refer to the image.
	unreferencedRetention   = 30 * 24 * time.Hour
	referencedCheckInterval = 7 * 24 * time.Hour
	deletionBatchSize       = 200
	deletionConcurrency     = 8
)

// isReferencedSQL holds for an images row that one of its owner's records or letters uses.
const isReferencedSQL = `CASE images.kind
	WHEN 'photo' THEN EXISTS (SELECT FROM records WHERE user_id = images.user_id AND photo_ids @> ARRAY[images.id])
	ELSE EXISTS (SELECT FROM letters WHERE user_id = images.user_id AND postcard_id = images.id AND NOT is_received)
END`

// objectDeletion is an object to delete. Queuing it in the transaction that
// deletes its row means that a storage outage only delays the deletion.
type objectDeletion struct {
	ObjectKey string `gorm:"primaryKey"`
	DueAt     time.Time
}

// ExpirePhotos makes the next DeleteUnreferenced delete the photos, unless another record uses them.
func ExpirePhotos(tx *gorm.DB, userID uuid.UUID, photoIDs []string, now time.Time) error {
	err := tx.Model(&image{}).Where("user_id = ? AND kind = ? AND id = ANY (?)", userID, Photo, database.NewArray(photoIDs)).
		Updates(map[string]any{"is_unreferenced": true, "next_check_at": now}).Error
	if err != nil {
		return fmt.Errorf("expire %d photos of user %s: %w", len(photoIDs), userID, err)
	}
	return nil
}

// ReleaseUser prepares the deletion of a user in tx by queuing all their objects for deletion.
func ReleaseUser(tx *gorm.DB, userID uuid.UUID, now time.Time) error {
	if err := deleteImages(tx, now, "user_id = ?", userID); err != nil {
		return fmt.Errorf("delete images of user %s: %w", userID, err)
	}
	return nil
}

// DeleteUnreferenced deletes the due images that were also unreferenced at
// their previous check, and schedules the next check of the others.
func (s *Service) DeleteUnreferenced(ctx context.Context, now time.Time) error {
	db := s.DB.WithContext(ctx)
	if err := deleteImages(db, s.Now(), "next_check_at <= ? AND is_unreferenced AND NOT "+isReferencedSQL, now); err != nil {
		return fmt.Errorf("delete unreferenced images: %w", err)
	}
	err := db.Exec(`
		UPDATE images SET (is_unreferenced, next_check_at) = (
			SELECT NOT is_referenced, CASE WHEN is_referenced THEN ?::timestamptz ELSE ?::timestamptz END
			FROM (SELECT `+isReferencedSQL+` AS is_referenced) AS usage
		) WHERE next_check_at <= ?`, now.Add(referencedCheckInterval), now.Add(unreferencedRetention), now).Error
	if err != nil {
		return fmt.Errorf("schedule image checks: %w", err)
	}
	return nil
}

func deleteImages(db *gorm.DB, dueAt time.Time, condition string, argument any) error {
	return db.Exec(`
		WITH deleted AS (DELETE FROM images WHERE `+condition+` RETURNING object_key)
		INSERT INTO object_deletions (object_key, due_at) SELECT object_key, ? FROM deleted`, argument, dueAt).Error
}

// DeleteQueuedObjects deletes the due objects from storage. One that fails stays queued.
func (s *Service) DeleteQueuedObjects(ctx context.Context) error {
	db := s.DB.WithContext(ctx)
	for {
		var deletions []objectDeletion
		if err := db.Limit(deletionBatchSize).Find(&deletions, "due_at <= ?", s.Now()).Error; err != nil {
			return fmt.Errorf("list object deletions: %w", err)
		}
		if len(deletions) == 0 {
			return nil
		}
		var group errgroup.Group
		group.SetLimit(deletionConcurrency)
		for _, deletion := range deletions {
			group.Go(func() error { return s.Objects.Delete(ctx, deletion.ObjectKey) })
		}
		if err := group.Wait(); err != nil {
			return err
		}
		if err := db.Delete(&deletions).Error; err != nil {
			return fmt.Errorf("complete %d object deletions: %w", len(deletions), err)
		}
	}
}
