// Package erasure deletes an account and everything that the other packages hold for it.
package erasure

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tideleaf/server/internal/account"
	"tideleaf/server/internal/friend"
	"tideleaf/server/internal/job"
	"tideleaf/server/internal/media"
	"tideleaf/server/internal/realtime"
	"tideleaf/server/internal/signin"
)

// Service deletes accounts.
type Service struct {
	DB     *gorm.DB
	Media  *media.Service
	SignIn *signin.Service
	Jobs   *job.Queue
	Hub    *realtime.Hub
	Now    func() time.Time
}

// DeleteAccount deletes the user's rows in one transaction, mostly by cascade,
// and queues their objects and provider tokens for DeleteExternalData.
func (s *Service) DeleteAccount(ctx context.Context, userID uuid.UUID) error {
	var friendIDs []uuid.UUID
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user, err := account.LockUser(tx, userID)
		if err != nil {
			return err
		}
		if friendIDs, err = friend.ListFriendIDs(tx, userID); err != nil {
			return err
		}
		if err := media.ReleaseUser(tx, userID, s.Now()); err != nil {
			return err
		}
		if err := signin.ReleaseUser(tx, user); err != nil {
			return err
		}
		return tx.Delete(&user).Error
	})
	if err != nil {
		return fmt.Errorf("delete user %s: %w", userID, err)
	}
	s.Hub.NotifyUsers(realtime.SessionRevoked, userID)
	s.Hub.NotifyUsers(realtime.FriendsChanged, friendIDs...)
	s.Jobs.EnqueueOrLog(ctx, job.DeleteExternalData, "")
	return nil
}

// DeleteExternalData deletes the queued objects and revokes the queued provider tokens.
func (s *Service) DeleteExternalData(ctx context.Context) error {
	return errors.Join(s.Media.DeleteQueuedObjects(ctx), s.SignIn.RevokeQueuedTokens(ctx))
}
