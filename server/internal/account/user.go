// Package account stores users, their profiles and their sessions.
package account

import (
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tideleaf/server/internal/apperror"
)

const (
	defaultDisplayName = "Islander"
	defaultThemeID     = "lagoon"
)

// User is a row of the users table.
type User struct {
	ID          uuid.UUID
	Email       string
	DisplayName string
	ThemeID     string
	IslandCode  string
	// SyncEpoch is part of every cursor; changing it invalidates them all.
	SyncEpoch uuid.UUID
	// The version counters are incremented under LockUsers, so versions commit in order.
	LastRecordVersion int64
	LastLetterVersion int64
	// RecordBytes is the account's use of the record quota.
	RecordBytes int64
	CreatedAt   time.Time
}

// GetUser returns the caller's row, or an Unauthorized error if the account was just deleted.
func GetUser(db *gorm.DB, userID uuid.UUID) (User, error) {
	var user User
	err := db.Take(&user, "id = ?", userID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return User{}, apperror.New(apperror.Unauthorized, "the account is deleted")
	}
	if err != nil {
		return User{}, fmt.Errorf("get user %s: %w", userID, err)
	}
	return user, nil
}

// rowLock excludes other writers but, unlike FOR UPDATE, not inserts that reference the row.
var rowLock = clause.Locking{Strength: "NO KEY UPDATE"}

// LockUser is GetUser with a row lock that lasts until tx ends.
func LockUser(tx *gorm.DB, userID uuid.UUID) (User, error) {
	return GetUser(tx.Clauses(rowLock), userID)
}

// LockUsers locks those of userIDs that exist, in ID order to prevent deadlocks.
func LockUsers(tx *gorm.DB, userIDs ...uuid.UUID) error {
	if err := tx.Clauses(rowLock).Select("id").Order("id").Find(&[]User{}, "id IN ?", userIDs).Error; err != nil {
		return fmt.Errorf("lock %d users: %w", len(userIDs), err)
	}
	return nil
}

// FindOrCreateUser returns the user with the normalized address email, and whether this call created it.
func FindOrCreateUser(tx *gorm.DB, email string) (user User, isCreated bool, err error) {
	insertion := tx.Clauses(clause.OnConflict{Columns: []clause.Column{{Name: "email"}}, DoNothing: true}).Create(&User{
		ID:          uuid.New(),
		Email:       email,
		DisplayName: defaultDisplayName,
		ThemeID:     defaultThemeID,
		IslandCode:  generateIslandCode(),
		SyncEpoch:   uuid.New(),
	})
	if insertion.Error != nil {
		return User{}, false, fmt.Errorf("create user: %w", insertion.Error)
	}
	if err := tx.Take(&user, "email = ?", email).Error; err != nil {
		return User{}, false, fmt.Errorf("get user by email: %w", err)
	}
	return user, insertion.RowsAffected == 1, nil
}
