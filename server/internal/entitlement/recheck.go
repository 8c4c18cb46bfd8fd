package entitlement

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"strings"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tideleaf/server/internal/job"
	"tideleaf/server/internal/purchase"
)

// EnqueueDueRechecks enqueues a recheck of each due subscription. It also
// postpones them, so that one whose job is lost or fails becomes due again.
func (s *Service) EnqueueDueRechecks(ctx context.Context) error {
	return s.enqueueRechecks(ctx, s.DB.Where("next_check_at <= ?", s.Now()))
}

// ReceiveAppStoreNotification rechecks the subscription that signedPayload names.
// Fetching the status makes duplicate and reordered notifications harmless.
func (s *Service) ReceiveAppStoreNotification(ctx context.Context, signedPayload string) error {
	if _, err := s.getVerifier(purchase.AppStore); err != nil {
		return err
	}
	reference, err := s.AppStore.VerifyNotification(signedPayload)
	if err != nil {
		return convertStoreError(err)
	}
	return s.enqueueRechecks(ctx, s.DB.Where("store = ? AND purchase_id = ?", purchase.AppStore, reference.ID))
}

// ReceivePlayStoreNotification rechecks the subscription that a DeveloperNotification names.
// It ignores anything else, because Pub/Sub redelivers a message that gets an error.
func (s *Service) ReceivePlayStoreNotification(ctx context.Context, data []byte) error {
	var notification struct {
		SubscriptionNotification, VoidedPurchaseNotification struct{ PurchaseToken string }
	}
	_ = json.Unmarshal(data, &notification) // Malformed data leaves the tokens empty.
	token := notification.SubscriptionNotification.PurchaseToken + notification.VoidedPurchaseNotification.PurchaseToken
	if token == "" || strings.ContainsRune(token, 0) {
		return nil
	}
	return s.enqueueRechecks(ctx, s.DB.Where("store = ? AND purchase_id = ?", purchase.PlayStore, token))
}

func (s *Service) enqueueRechecks(ctx context.Context, condition *gorm.DB) error {
	var subscriptions []Subscription
	err := s.DB.WithContext(ctx).Model(&subscriptions).Clauses(clause.Returning{Columns: []clause.Column{{Name: "id"}}}).
		Where(condition).Update("next_check_at", s.Now().Add(minCheckInterval)).Error
	if err != nil {
		return fmt.Errorf("select subscriptions to recheck: %w", err)
	}
	for _, subscription := range subscriptions {
		s.Jobs.EnqueueOrLog(ctx, job.RecheckSubscription, subscription.ID.String())
	}
	return nil
}

// RecheckSubscription is the handler of job.RecheckSubscription. It also acknowledges a new Play purchase.
func (s *Service) RecheckSubscription(ctx context.Context, subscriptionID string) error {
	db := s.DB.WithContext(ctx)
	var subscription Subscription
	lookup := db.Find(&subscription, "id = ?", subscriptionID)
	if lookup.Error != nil || lookup.RowsAffected == 0 {
		return lookup.Error
	}
	verifier, err := s.getVerifier(subscription.Store)
	if err != nil {
		return err
	}

	checkedAt := s.Now()
	status, err := verifier.Recheck(ctx, subscription.PurchaseID, subscription.IsSandbox)
	if errors.Is(err, purchase.ErrInvalidReceipt) {
		status = purchase.Subscription{
			ProductID: subscription.ProductID, ExpiresAt: subscription.ExpiresAt, Sandbox: subscription.IsSandbox,
		}
	} else if err != nil {
		return fmt.Errorf("recheck subscription %s: %w", subscriptionID, err)
	}
	if err := db.Transaction(func(tx *gorm.DB) error { return saveStatus(tx, subscription, status, checkedAt) }); err != nil {
		return err
	}
	s.notifyIfChanged(subscription, status)

	if status.NeedsAcknowledgement {
		if err := s.PlayStore.Acknowledge(ctx, status.ID, status.ProductID); err != nil {
			return fmt.Errorf("acknowledge subscription %s: %w", subscriptionID, err)
		}
	}
	return nil
}
