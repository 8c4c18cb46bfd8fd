// Package letter carries letters between friends. The sender and the recipient
// each have their own row, so a dropped letter differs in nothing the sender sees.
package letter

import (
	"context"
	"fmt"
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tideleaf/server/internal/account"
	"tideleaf/server/internal/apperror"
	"tideleaf/server/internal/job"
	"tideleaf/server/internal/ratelimit"
	"tideleaf/server/internal/realtime"
)

const pageSize = 50

// Letter is one user's copy of a letter.
type Letter struct {
	UserID uuid.UUID `gorm:"primaryKey"`
	ID     uuid.UUID `gorm:"primaryKey"`
	// Version orders the changes of the user's letters.
	Version         int64
	CorrespondentID uuid.UUID
	IsReceived      bool
	Body            string
	PostcardID      *string
	SentAt          time.Time
	ReadAt          *time.Time

	CorrespondentDisplayName string `gorm:"->"`
	CorrespondentThemeID     string `gorm:"->"`
}

// Page is a part of a user's letters, by ascending Version.
type Page struct {
	Letters []Letter
	Cursor  string
	HasMore bool
}

// Service sends and lists letters.
type Service struct {
	DB      *gorm.DB
	Limiter *ratelimit.Limiter
	Jobs    *job.Queue
	Hub     *realtime.Hub
	Now     func() time.Time
}

// ListLetters returns the page after cursor. An invalid cursor starts from the
// beginning, which is harmless because clients store letters by ID.
func (s *Service) ListLetters(ctx context.Context, userID uuid.UUID, cursor string) (Page, error) {
	db := s.DB.WithContext(ctx)
	user, err := account.GetUser(db, userID)
	if err != nil {
		return Page{}, err
	}
	cursorPrefix := user.SyncEpoch.String() + "."
	version, err := strconv.ParseInt(strings.TrimPrefix(cursor, cursorPrefix), 10, 64)
	if err != nil || version > user.LastLetterVersion {
		version = 0
	}

	var letters []Letter
	if err := selectLetters(db, userID).Where("version > ?", version).Order("version").Limit(pageSize + 1).Find(&letters).Error; err != nil {
		return Page{}, fmt.Errorf("list letters after version %d for user %s: %w", version, userID, err)
	}
	page := Page{Letters: letters[:min(len(letters), pageSize)], HasMore: len(letters) > pageSize}
	if len(page.Letters) > 0 {
		version = page.Letters[len(page.Letters)-1].Version
	}
	page.Cursor = cursorPrefix + strconv.FormatInt(version, 10)
	return page, nil
}

// MarkRead sets the read time of a received letter, once.
func (s *Service) MarkRead(ctx context.Context, userID, letterID uuid.UUID) error {
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := account.LockUsers(tx, userID); err != nil {
			return err
		}
		stored, exists, err := findLetter(tx, userID, letterID)
		switch {
		case err != nil:
			return err
		case !exists || !stored.IsReceived:
			return apperror.New(apperror.NotFound, "letter %s is not in the inbox", letterID)
		case stored.ReadAt != nil:
			return nil
		}
		version, err := incrementVersion(tx, userID)
		if err != nil {
			return err
		}
		return tx.Model(&stored).Updates(map[string]any{"read_at": s.Now(), "version": version}).Error
	})
	if err != nil {
		return fmt.Errorf("mark letter %s read for user %s: %w", letterID, userID, err)
	}
	s.Hub.NotifyUsers(realtime.LettersChanged, userID)
	return nil
}

// GetPostcardOwner returns the sender if the user has received postcardID, and otherwise the user.
func (s *Service) GetPostcardOwner(ctx context.Context, userID uuid.UUID, postcardID string) (uuid.UUID, error) {
	// The first letter decides, so nobody can replace a postcard by reusing its ID.
	var first Letter
	err := s.DB.WithContext(ctx).Order("sent_at").Limit(1).Find(&first, "user_id = ? AND postcard_id = ?", userID, postcardID).Error
	if err != nil {
		return uuid.Nil, fmt.Errorf("find letter with postcard for user %s: %w", userID, err)
	}
	if first.IsReceived {
		return first.CorrespondentID, nil
	}
	return userID, nil
}

func selectLetters(db *gorm.DB, userID uuid.UUID) *gorm.DB {
	return db.Model(&Letter{}).
		Select("letters.*, users.display_name AS correspondent_display_name, users.theme_id AS correspondent_theme_id").
		Joins("JOIN users ON users.id = letters.correspondent_id").
		Where("letters.user_id = ?", userID)
}

func findLetter(db *gorm.DB, userID, letterID uuid.UUID) (stored Letter, exists bool, err error) {
	lookup := selectLetters(db, userID).Find(&stored, "letters.id = ?", letterID)
	return stored, lookup.RowsAffected == 1, lookup.Error
}

// incrementVersion locks the user's row until tx ends, so that versions commit in order.
func incrementVersion(tx *gorm.DB, userID uuid.UUID) (int64, error) {
	var version int64
	err := tx.Raw(`UPDATE users SET last_letter_version = last_letter_version + 1 WHERE id = ? RETURNING last_letter_version`,
		userID).Find(&version).Error
	return version, err
}
