// Package entitlement decides who has Pro, from subscriptions that their stores have confirmed.
package entitlement

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tideleaf/server/internal/apperror"
	"tideleaf/server/internal/job"
	"tideleaf/server/internal/purchase"
	"tideleaf/server/internal/ratelimit"
	"tideleaf/server/internal/realtime"
)

var receiptLimit = ratelimit.Rule{Name: "receipts per account", Limit: 120, Window: time.Hour}

// Verifier asks a store for a subscription's current status.
type Verifier interface {
	Verify(ctx context.Context, receipt string) (purchase.Subscription, error)
	Recheck(ctx context.Context, id string, sandbox bool) (purchase.Subscription, error)
}

// AppStore is the App Store's Verifier.
type AppStore interface {
	Verifier
	VerifyNotification(signedPayload string) (purchase.Reference, error)
}

// PlayStore is Google Play's Verifier.
type PlayStore interface {
	Verifier
	Acknowledge(ctx context.Context, id, productID string) error
}

// Service verifies purchases and keeps their status current. A store that is not configured is nil.
type Service struct {
	DB        *gorm.DB
	AppStore  AppStore
	PlayStore PlayStore
	Limiter   *ratelimit.Limiter
	Jobs      *job.Queue
	Hub       *realtime.Hub
	Now       func() time.Time
}

// Entitlement is a user's current access. ExpiresAt and ProductID are set only if IsPro.
type Entitlement struct {
	IsPro     bool
	ExpiresAt time.Time
	ProductID string
}

// GetEntitlement returns the access that the user's longest-running subscription grants.
func (s *Service) GetEntitlement(ctx context.Context, userID uuid.UUID) (Entitlement, error) {
	var longest Subscription
	lookup := s.DB.WithContext(ctx).Order("expires_at DESC").Limit(1).
		Find(&longest, "user_id = ? AND is_active AND NOT is_replaced AND expires_at > ?", userID, s.Now())
	if lookup.Error != nil {
		return Entitlement{}, fmt.Errorf("get subscription of user %s: %w", userID, lookup.Error)
	}
	return Entitlement{IsPro: lookup.RowsAffected == 1, ExpiresAt: longest.ExpiresAt, ProductID: longest.ProductID}, nil
}

// RequirePro returns a ProRequired error unless the user has Pro.
func (s *Service) RequirePro(ctx context.Context, userID uuid.UUID) error {
	current, err := s.GetEntitlement(ctx, userID)
	if err == nil && !current.IsPro {
		return apperror.New(apperror.ProRequired, "the account has no active Pro subscription")
	}
	return err
}

// SubmitReceipt verifies receipt with store and binds its subscription to the user.
func (s *Service) SubmitReceipt(ctx context.Context, userID uuid.UUID, store purchase.Store, receipt string) (Entitlement, error) {
	if err := s.Limiter.CountRequest(ctx, receiptLimit, userID.String()); err != nil {
		return Entitlement{}, err
	}
	verifier, err := s.getVerifier(store)
	if err != nil {
		return Entitlement{}, err
	}
	checkedAt := s.Now()
	status, err := verifier.Verify(ctx, receipt)
	if err != nil {
		return Entitlement{}, convertStoreError(err)
	}

	var subscription Subscription
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if subscription, err = claimSubscription(tx, userID, status); err != nil {
			return err
		}
		return saveStatus(tx, subscription, status, checkedAt)
	})
	if err != nil {
		return Entitlement{}, err
	}
	if status.NeedsAcknowledgement {
		s.Jobs.EnqueueOrLog(ctx, job.RecheckSubscription, subscription.ID.String())
	}
	s.notifyIfChanged(subscription, status)
	return s.GetEntitlement(ctx, userID)
}

func (s *Service) notifyIfChanged(previous Subscription, status purchase.Subscription) {
	if previous.IsActive != status.Active || previous.ExpiresAt.UnixMilli() != status.ExpiresAt.UnixMilli() {
		s.Hub.NotifyUsers(realtime.AccountChanged, previous.UserID)
	}
}

func (s *Service) getVerifier(store purchase.Store) (Verifier, error) {
	switch {
	case store == purchase.AppStore && s.AppStore != nil:
		return s.AppStore, nil
	case store == purchase.PlayStore && s.PlayStore != nil:
		return s.PlayStore, nil
	}
	return nil, apperror.New(apperror.StoreUnavailable, "store %s is not configured", store)
}

func convertStoreError(err error) error {
	if errors.Is(err, purchase.ErrInvalidReceipt) {
		return apperror.Wrap(err, apperror.ReceiptInvalid, "the store did not confirm the receipt")
	}
	return apperror.Wrap(err, apperror.StoreUnavailable, "the store is unreachable")
}
