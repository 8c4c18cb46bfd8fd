package database

import (
	"time"

	"gorm.io/gorm"
)

// createInitialSchema declares its own structs, so that a later change to a
// feature's model cannot alter what this migration does.
func createInitialSchema(tx *gorm.DB) error {
	type User struct {
		ID                string    `gorm:"type:uuid;primaryKey"`
		Email             string    `gorm:"not null;uniqueIndex"`
		DisplayName       string    `gorm:"not null"`
		ThemeID           string    `gorm:"not null"`
		IslandCode        string    `gorm:"not null;uniqueIndex"`
		SyncEpoch         string    `gorm:"type:uuid;not null"`
		LastRecordVersion int64     `gorm:"not null"`
		LastLetterVersion int64     `gorm:"not null"`
		RecordBytes       int64     `gorm:"not null"`
		CreatedAt         time.Time `gorm:"not null"`
	}
	type Session struct {
		ID        string    `gorm:"type:uuid;primaryKey"`
		UserID    string    `gorm:"type:uuid;not null;index"`
		User      User      `gorm:"constraint:OnDelete:CASCADE"`
		ExpiresAt time.Time `gorm:"not null;index"`
	}
	type SignInCode struct {
		Email               string  `gorm:"primaryKey"`
		RequestID           *string `gorm:"type:uuid;uniqueIndex"`
		CodeDigest          []byte
		ExpiresAt           time.Time `gorm:"not null;index"`
		FailureCount        int       `gorm:"not null"`
		DailyFailureCount   int       `gorm:"not null"`
		DailyFailuresExpiry time.Time `gorm:"not null"`
	}
	type Authorization struct {
		TokenDigest           []byte `gorm:"primaryKey"`
		Provider              string `gorm:"not null"`
		RedirectURI           string `gorm:"not null"`
		AppState              string `gorm:"not null"`
		CodeChallenge         string `gorm:"not null"`
		Nonce                 string `gorm:"not null"`
		Subject               string `gorm:"not null"`
		Email                 string `gorm:"not null"`
		IsEmailVerified       bool   `gorm:"not null"`
		EncryptedRefreshToken []byte
		ExpiresAt             time.Time `gorm:"not null;index"`
	}
	type Identity struct {
		Provider              string `gorm:"primaryKey"`
		Subject               string `gorm:"primaryKey"`
		UserID                string `gorm:"type:uuid;not null;index"`
		User                  User   `gorm:"constraint:OnDelete:CASCADE"`
		EncryptedRefreshToken []byte
	}
	type TokenRevocation struct {
		ID                    string `gorm:"type:uuid;primaryKey"`
		Provider              string `gorm:"not null"`
		EncryptedRefreshToken []byte `gorm:"not null"`
	}
	type RateLimit struct {
		KeyDigest    []byte    `gorm:"primaryKey"`
		RequestCount int       `gorm:"not null"`
		ExpiresAt    time.Time `gorm:"not null;index"`
	}
	type Subscription struct {
		ID          string     `gorm:"type:uuid;primaryKey"`
		Store       string     `gorm:"not null;uniqueIndex:idx_subscriptions_purchase"`
		PurchaseID  string     `gorm:"not null;uniqueIndex:idx_subscriptions_purchase"`
		UserID      string     `gorm:"type:uuid;not null;index"`
		User        User       `gorm:"constraint:OnDelete:CASCADE"`
		ProductID   string     `gorm:"not null"`
		IsActive    bool       `gorm:"not null"`
		IsReplaced  bool       `gorm:"not null"`
		IsSandbox   bool       `gorm:"not null"`
		ExpiresAt   time.Time  `gorm:"not null"`
		CheckedAt   time.Time  `gorm:"not null"`
		NextCheckAt *time.Time `gorm:"index"`
	}
	type Record struct {
		UserID          string `gorm:"type:uuid;primaryKey;uniqueIndex:idx_records_version"`
		User            User   `gorm:"constraint:OnDelete:CASCADE"`
		Type            string `gorm:"type:text COLLATE \"C\";primaryKey"`
		ID              string `gorm:"type:text COLLATE \"C\";primaryKey"`
		Version         int64  `gorm:"not null;uniqueIndex:idx_records_version"`
		ClientUpdatedAt int64  `gorm:"not null"`
		ClientDeletedAt *int64
		DeviceID        string     `gorm:"not null"`
		History         []byte     `gorm:"not null"`
		PhotoIDs        *string    `gorm:"column:photo_ids;type:text[];index:,type:gin,where:photo_ids IS NOT NULL"`
		PurgeAt         *time.Time `gorm:"index:,where:purge_at IS NOT NULL"`
		Payload         *string    `gorm:"type:text COMPRESSION lz4"`
	}
	type Image struct {
		UserID         string    `gorm:"type:uuid;primaryKey"`
		User           User      `gorm:"constraint:OnDelete:CASCADE"`
		Kind           string    `gorm:"primaryKey"`
		ID             string    `gorm:"primaryKey"`
		ObjectKey      string    `gorm:"not null"`
		ContentType    string    `gorm:"not null"`
		SizeBytes      int64     `gorm:"not null"`
		IsUnreferenced bool      `gorm:"not null"`
		NextCheckAt    time.Time `gorm:"not null;index"`
	}
	type ObjectDeletion struct {
		ObjectKey string    `gorm:"primaryKey"`
		DueAt     time.Time `gorm:"not null;index"`
	}
	type Friendship struct {
		UserID   string `gorm:"type:uuid;primaryKey"`
		User     User   `gorm:"constraint:OnDelete:CASCADE"`
		FriendID string `gorm:"type:uuid;primaryKey;index"`
		Friend   User   `gorm:"constraint:OnDelete:CASCADE"`
	}
	type Block struct {
		UserID    string `gorm:"type:uuid;primaryKey"`
		User      User   `gorm:"constraint:OnDelete:CASCADE"`
		BlockedID string `gorm:"type:uuid;primaryKey;index"`
		Blocked   User   `gorm:"constraint:OnDelete:CASCADE"`
	}
	type Letter struct {
		UserID          string    `gorm:"type:uuid;primaryKey;uniqueIndex:idx_letters_version;index:idx_letters_postcard,where:postcard_id IS NOT NULL"`
		User            User      `gorm:"constraint:OnDelete:CASCADE"`
		ID              string    `gorm:"type:uuid;primaryKey;index"`
		Version         int64     `gorm:"not null;uniqueIndex:idx_letters_version"`
		CorrespondentID string    `gorm:"type:uuid;not null;index"`
		Correspondent   User      `gorm:"constraint:OnDelete:CASCADE"`
		IsReceived      bool      `gorm:"not null"`
		Body            string    `gorm:"not null"`
		PostcardID      *string   `gorm:"index:idx_letters_postcard"`
		SentAt          time.Time `gorm:"not null"`
		ReadAt          *time.Time
	}

	return tx.Migrator().CreateTable(
		&User{}, &Session{}, &SignInCode{}, &Authorization{}, &Identity{}, &TokenRevocation{}, &RateLimit{},
		&Subscription{}, &Record{}, &Image{}, &ObjectDeletion{}, &Friendship{}, &Block{}, &Letter{},
	)
}
