// Package friend manages friendships and blocks.
package friend

import (
	"context"
	"database/sql"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tideleaf/server/internal/account"
	"tideleaf/server/internal/apperror"
	"tideleaf/server/internal/ratelimit"
	"tideleaf/server/internal/realtime"
)

var (
	lookupLimit     = ratelimit.Rule{Name: "island code lookups", Limit: 20, Window: time.Hour}
	errCodeNotFound = apperror.New(apperror.IslandCodeNotFound, "no island has this code")
)

// Friend is all that one user sees of another.
type Friend struct {
	UserID      uuid.UUID
	DisplayName string
	ThemeID     string
	IsBlocked   bool
}

// Service manages friendships and blocks.
type Service struct {
	DB      *gorm.DB
	Limiter *ratelimit.Limiter
	Hub     *realtime.Hub
}

// ListFriends returns the user's friends and everyone the user has blocked.
func (s *Service) ListFriends(ctx context.Context, userID uuid.UUID) ([]Friend, error) {
	var friends []Friend
	err := s.DB.WithContext(ctx).Raw(`
		SELECT users.id AS user_id, display_name, theme_id, bool_or(related.is_blocked) AS is_blocked
		FROM (
			SELECT friend_id AS id, false AS is_blocked FROM friendships WHERE user_id = @user
			UNION ALL SELECT blocked_id, true FROM blocks WHERE user_id = @user
		) AS related JOIN users USING (id)
		GROUP BY users.id ORDER BY lower(display_name), users.id`, sql.Named("user", userID)).Find(&friends).Error
	if err != nil {
		return nil, fmt.Errorf("list friends of user %s: %w", userID, err)
	}
	return friends, nil
}

// AddFriend makes the user and the owner of the island code friends.
func (s *Service) AddFriend(ctx context.Context, userID uuid.UUID, codeInput string) (Friend, error) {
	code, err := account.NormalizeIslandCode(codeInput)
	if err != nil {
		return Friend{}, err
	}
	if err := s.Limiter.CountRequest(ctx, lookupLimit, userID.String()); err != nil {
		return Friend{}, err
	}
	var owner account.User
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		lookup := tx.Find(&owner, "island_code = ?", code)
		switch {
		case lookup.Error != nil:
			return fmt.Errorf("find island code for user %s: %w", userID, lookup.Error)
		case lookup.RowsAffected == 0:
			return errCodeNotFound
		case owner.ID == userID:
			return apperror.New(apperror.OwnIslandCode, "islandCode is the caller's own")
		}
		return createFriendship(tx, userID, owner.ID)
	})
	if err != nil {
		return Friend{}, err
	}
	s.Hub.NotifyUsers(realtime.FriendsChanged, userID, owner.ID)
	return Friend{UserID: owner.ID, DisplayName: owner.DisplayName, ThemeID: owner.ThemeID}, nil
}

func createFriendship(tx *gorm.DB, userID, friendID uuid.UUID) error {
	if err := account.LockUsers(tx, userID, friendID); err != nil {
		return err
	}
	relation, err := GetRelation(tx, userID, friendID)
	switch {
	case err != nil:
		return err
	case relation.HasBlocked:
		return apperror.New(apperror.FriendBlocked, "the caller has blocked the code's owner")
	case relation.IsFriend:
		return apperror.New(apperror.AlreadyFriends, "the code's owner is already a friend")
	case relation.IsBlocked:
		return errCodeNotFound // Indistinguishable from a replaced code.
	}
	if err := tx.Create([]friendship{{userID, friendID}, {friendID, userID}}).Error; err != nil {
		return fmt.Errorf("create friendship of users %s and %s: %w", userID, friendID, err)
	}
	return nil
}

// RemoveFriend ends the friendship on both sides.
func (s *Service) RemoveFriend(ctx context.Context, userID, friendID uuid.UUID) error {
	deletion := s.DB.WithContext(ctx).
		Delete(&friendship{}, "(user_id, friend_id) IN ?", [][]any{{userID, friendID}, {friendID, userID}})
	if deletion.Error != nil {
		return fmt.Errorf("delete friendship of users %s and %s: %w", userID, friendID, deletion.Error)
	}
	if deletion.RowsAffected > 0 {
		s.Hub.NotifyUsers(realtime.FriendsChanged, userID, friendID)
	}
	return nil
}

// Block blocks a friend or a former correspondent. Blocking a stranger is
// refused, because the Blocked list would reveal their profile.
func (s *Service) Block(ctx context.Context, userID, blockedID uuid.UUID) error {
	db := s.DB.WithContext(ctx)
	relation, err := GetRelation(db, userID, blockedID)
	if err != nil || relation.HasBlocked {
		return err
	}
	var letterCount int64
	if err := db.Table("letters").Where("user_id = ? AND correspondent_id = ?", userID, blockedID).Count(&letterCount).Error; err != nil {
		return fmt.Errorf("count letters between users %s and %s: %w", userID, blockedID, err)
	}
	if !relation.IsFriend && letterCount == 0 {
		return apperror.New(apperror.NotFound, "user %s is neither a friend nor a correspondent", blockedID)
	}
	if err := db.Clauses(clause.OnConflict{DoNothing: true}).Create(&block{userID, blockedID}).Error; err != nil {
		return fmt.Errorf("block user %s for %s: %w", blockedID, userID, err)
	}
	s.Hub.NotifyUsers(realtime.FriendsChanged, userID)
	return nil
}

// Unblock removes the user's block of blockedID.
func (s *Service) Unblock(ctx context.Context, userID, blockedID uuid.UUID) error {
	if err := s.DB.WithContext(ctx).Delete(&block{}, "user_id = ? AND blocked_id = ?", userID, blockedID).Error; err != nil {
		return fmt.Errorf("unblock user %s for %s: %w", blockedID, userID, err)
	}
	s.Hub.NotifyUsers(realtime.FriendsChanged, userID)
	return nil
}
