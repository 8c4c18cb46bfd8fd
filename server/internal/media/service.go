// Package media keeps photos and postcards in object storage, with one row for each.
package media

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	stdimage "image"
	_ "image/jpeg" // Registers an accepted format.
	_ "image/png"  // Registers an accepted format.
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tideleaf/server/internal/account"
	"tideleaf/server/internal/apperror"
	"tideleaf/server/internal/objectstore"
	"tideleaf/server/internal/realtime"
)

// Kind separates the ID spaces of photos and postcards.
type Kind string

// The kinds of image.
const (
	Photo    Kind = "photo"
	Postcard Kind = "postcard"
)

const (
	// maxPixelCount protects the phone that decodes a friend's postcard.
	maxPixelCount = 100_000_000
	// abandonedUploadDelay exceeds the longest request.
	abandonedUploadDelay = time.Hour
)

// ObjectStore is S3-compatible storage.
type ObjectStore interface {
	Put(ctx context.Context, key, contentType string, data []byte) error
	Get(ctx context.Context, key string) (objectstore.Object, error)
	Delete(ctx context.Context, key string) error
}

// Reference identifies an image by its owner and the ID that the owner chose.
type Reference struct {
	UserID uuid.UUID
	Kind   Kind
	ID     string
}

// image is a row of the images table.
type image struct {
	Reference
	ObjectKey   string
	ContentType string
	SizeBytes   int64
	// IsUnreferenced and NextCheckAt belong to DeleteUnreferenced.
	IsUnreferenced bool
	NextCheckAt    time.Time
}

// Service stores and serves images.
type Service struct {
	DB         *gorm.DB
	Objects    ObjectStore
	Hub        *realtime.Hub
	QuotaBytes int64
	Now        func() time.Time
}

// Upload stores data. If the image already exists, it is kept as it is.
func (s *Service) Upload(ctx context.Context, reference Reference, data []byte) error {
	contentType, err := detectContentType(data)
	if err != nil {
		return err
	}
	row := image{
		Reference:      reference,
		ObjectKey:      fmt.Sprintf("%s/%s/%s", reference.UserID, reference.Kind, uuid.New()),
		ContentType:    contentType,
		SizeBytes:      int64(len(data)),
		IsUnreferenced: true,
		NextCheckAt:    s.Now().Add(unreferencedRetention),
	}
	db := s.DB.WithContext(ctx)
	if isNew, err := s.admitImage(db, row); err != nil || !isNew {
		return err
	}

	// The object is queued for deletion until its row commits, so no failure can orphan it.
	deletion := objectDeletion{ObjectKey: row.ObjectKey, DueAt: s.Now().Add(abandonedUploadDelay)}
	if err := db.Create(&deletion).Error; err != nil {
		return fmt.Errorf("register upload of %s: %w", row.ObjectKey, err)
	}
	if err := s.Objects.Put(ctx, row.ObjectKey, contentType, data); err != nil {
		return wrapStorageError(err)
	}
	err = db.Transaction(func(tx *gorm.DB) error {
		if _, err := account.LockUser(tx, reference.UserID); err != nil {
			return err
		}
		// A concurrent upload may have taken the ID or the remaining quota.
		if isNew, err := s.admitImage(tx, row); err != nil || !isNew {
			return err
		}
		return errors.Join(tx.Create(&row).Error, tx.Delete(&deletion).Error)
	})
	if err != nil {
		return fmt.Errorf("commit upload of %s: %w", row.ObjectKey, err)
	}
	if reference.Kind == Photo {
		s.Hub.NotifyUsers(realtime.RecordsChanged, reference.UserID)
	}
	return nil
}

// admitImage reports whether row is new, and returns a QuotaExceeded error if a new row does not fit.
func (s *Service) admitImage(db *gorm.DB, row image) (isNew bool, err error) {
	if exists, err := HasImage(db, row.Reference); err != nil || exists {
		return false, err
	}
	usedBytes, err := sumImageBytes(db, row.UserID)
	if err == nil && usedBytes+row.SizeBytes > s.QuotaBytes {
		err = apperror.New(apperror.QuotaExceeded, "the image has %d bytes, and %d of the quota's %d are in use",
			row.SizeBytes, usedBytes, s.QuotaBytes)
	}
	return true, err
}

// Download opens an image. The caller must close its Body.
func (s *Service) Download(ctx context.Context, reference Reference) (objectstore.Object, error) {
	errNotFound := apperror.New(apperror.NotFound, "%s %s does not exist", reference.Kind, reference.ID)
	var row image
	lookup := selectImage(s.DB.WithContext(ctx), reference).Find(&row)
	if lookup.Error != nil {
		return objectstore.Object{}, fmt.Errorf("get %s of user %s: %w", reference.Kind, reference.UserID, lookup.Error)
	}
	if lookup.RowsAffected == 0 {
		return objectstore.Object{}, errNotFound
	}
	object, err := s.Objects.Get(ctx, row.ObjectKey)
	if errors.Is(err, objectstore.ErrNotFound) {
		return objectstore.Object{}, errNotFound
	}
	if err != nil {
		return objectstore.Object{}, wrapStorageError(err)
	}
	object.ContentType = row.ContentType
	return object, nil
}

// GetUsedBytes returns the user's use of the image quota.
func (s *Service) GetUsedBytes(ctx context.Context, userID uuid.UUID) (int64, error) {
	return sumImageBytes(s.DB.WithContext(ctx), userID)
}

// HasImage reports whether the image is stored.
func HasImage(db *gorm.DB, reference Reference) (bool, error) {
	var rowCount int64
	if err := selectImage(db, reference).Count(&rowCount).Error; err != nil {
		return false, fmt.Errorf("find %s of user %s: %w", reference.Kind, reference.UserID, err)
	}
	return rowCount > 0, nil
}

func selectImage(db *gorm.DB, reference Reference) *gorm.DB {
	return db.Model(&image{}).Where("user_id = ? AND kind = ? AND id = ?", reference.UserID, reference.Kind, reference.ID)
}

func sumImageBytes(db *gorm.DB, userID uuid.UUID) (int64, error) {
	var usedBytes int64
	err := db.Model(&image{}).Where("user_id = ?", userID).Select("coalesce(sum(size_bytes), 0)").Find(&usedBytes).Error
	if err != nil {
		return 0, fmt.Errorf("sum image sizes of user %s: %w", userID, err)
	}
	return usedBytes, nil
}

// detectContentType reads only the header, so its cost does not depend on the image's dimensions.
func detectContentType(data []byte) (string, error) {
	header, format, err := stdimage.DecodeConfig(bytes.NewReader(data))
	if err != nil || format != "jpeg" && format != "png" || header.Width*header.Height > maxPixelCount {
		return "", apperror.New(apperror.UnsupportedImage, "the body is not a JPEG or PNG of at most %d pixels", maxPixelCount)
	}
	return "image/" + format, nil
}

func wrapStorageError(err error) error {
	return apperror.Wrap(err, apperror.Unavailable, "object storage is unreachable")
}
