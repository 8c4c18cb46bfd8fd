package friend

import (
	"database/sql"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// friendship is one direction of a mutual friendship; its two rows are created and deleted together.
type friendship struct {
	UserID   uuid.UUID
	FriendID uuid.UUID
}

// block is separate from the friendship, which the blocked user still sees.
type block struct {
	UserID    uuid.UUID
	BlockedID uuid.UUID
}

// Relation describes another user from one user's side.
type Relation struct {
	IsFriend bool
	// HasBlocked means that this user blocked the other.
	HasBlocked bool
	// IsBlocked means that the other blocked this user, who must not be able to tell.
	IsBlocked bool
}

// GetRelation returns how otherID relates to userID.
func GetRelation(db *gorm.DB, userID, otherID uuid.UUID) (Relation, error) {
	var relation Relation
	err := db.Raw(`SELECT
		EXISTS (SELECT FROM friendships WHERE user_id = @user AND friend_id = @other) AS is_friend,
		EXISTS (SELECT FROM blocks WHERE user_id = @user AND blocked_id = @other) AS has_blocked,
		EXISTS (SELECT FROM blocks WHERE user_id = @other AND blocked_id = @user) AS is_blocked`,
		sql.Named("user", userID), sql.Named("other", otherID)).Find(&relation).Error
	if err != nil {
		return Relation{}, fmt.Errorf("get relation of user %s to %s: %w", userID, otherID, err)
	}
	return relation, nil
}

// ListFriendIDs returns the users who have userID as a friend.
func ListFriendIDs(db *gorm.DB, userID uuid.UUID) ([]uuid.UUID, error) {
	var friendIDs []uuid.UUID
	if err := db.Model(&friendship{}).Where("user_id = ?", userID).Pluck("friend_id", &friendIDs).Error; err != nil {
		return nil, fmt.Errorf("list friend IDs of user %s: %w", userID, err)
	}
	return friendIDs, nil
}
