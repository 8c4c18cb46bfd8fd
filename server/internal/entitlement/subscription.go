package entitlement

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tideleaf/server/internal/account"
	"tideleaf/server/internal/apperror"
	"tideleaf/server/internal/purchase"
)

const (
	minCheckInterval = 5 * time.Minute
	maxCheckInterval = 24 * time.Hour
	// renewalLeadTime finds an early renewal before the stored expiry interrupts Pro.
	renewalLeadTime = time.Hour
	// lapsedCheckPeriod covers the stores' billing retries; Play tokens stop working after it.
	lapsedCheckPeriod = 60 * 24 * time.Hour
)

// Subscription is a row of the subscriptions table: one purchase with one owner.
type Subscription struct {
	ID         uuid.UUID
	Store      purchase.Store
	PurchaseID string
	UserID     uuid.UUID
	ProductID  string
	IsActive   bool
	// IsReplaced marks a Play purchase that a later one superseded, whatever its own status.
	IsReplaced bool
	IsSandbox  bool
	ExpiresAt  time.Time
	CheckedAt  time.Time
	// NextCheckAt is nil once the subscription can no longer resume.
	NextCheckAt *time.Time
}

var purchaseColumns = []clause.Column{{Name: "store"}, {Name: "purchase_id"}}

// claimSubscription returns the row of status, owned by userID. The account
// that the store names as the buyer has priority, then the first to claim it.
func claimSubscription(tx *gorm.DB, userID uuid.UUID, status purchase.Subscription) (Subscription, error) {
	errOwned := apperror.New(apperror.PurchaseOwned, "the purchase belongs to another account")
	buyerID, _ := uuid.Parse(status.AccountToken) // Without a token, uuid.Nil matches no user.
	if buyerID != userID {
		var buyerCount int64
		if err := tx.Model(&account.User{}).Where("id = ?", buyerID).Count(&buyerCount).Error; err != nil {
			return Subscription{}, fmt.Errorf("find buyer %s: %w", buyerID, err)
		}
		if buyerCount > 0 {
			return Subscription{}, errOwned
		}
	}

	// A conflict always updates, so that the stored row is locked and returned.
	assignedColumn := "store"
	if buyerID == userID {
		assignedColumn = "user_id"
	}
	subscription := Subscription{ID: uuid.New(), Store: status.Store, PurchaseID: status.ID, UserID: userID}
	err := tx.Clauses(
		clause.OnConflict{Columns: purchaseColumns, DoUpdates: clause.AssignmentColumns([]string{assignedColumn})},
		clause.Returning{},
	).Create(&subscription).Error
	if err != nil {
		return Subscription{}, fmt.Errorf("claim %s purchase for user %s: %w", status.Store, userID, err)
	}
	if subscription.UserID != userID {
		return Subscription{}, errOwned
	}
	return subscription, nil
}

// saveStatus stores what the store reported at checkedAt, unless a later report is already stored.
func saveStatus(tx *gorm.DB, subscription Subscription, status purchase.Subscription, checkedAt time.Time) error {
	err := tx.Model(&subscription).Where("checked_at <= ?", checkedAt).Updates(map[string]any{
		"product_id":    status.ProductID,
		"is_active":     status.Active,
		"is_sandbox":    status.Sandbox,
		"expires_at":    status.ExpiresAt,
		"checked_at":    checkedAt,
		"next_check_at": getNextCheckTime(status, checkedAt),
	}).Error
	if err == nil && status.ReplacedID != "" {
		// The row is created if absent, so that nobody can claim the replaced purchase later.
		err = tx.Clauses(
			clause.OnConflict{Columns: purchaseColumns, DoUpdates: clause.AssignmentColumns([]string{"is_replaced", "next_check_at"})},
		).Create(&Subscription{
			ID: uuid.New(), Store: status.Store, PurchaseID: status.ReplacedID, UserID: subscription.UserID, IsReplaced: true,
		}).Error
	}
	if err != nil {
		return fmt.Errorf("save status of subscription %s: %w", subscription.ID, err)
	}
	return nil
}

// getNextCheckTime checks daily, shortly before expiry and at expiry. After a
// lapse the interval doubles, since a late renewal is likeliest at first.
func getNextCheckTime(status purchase.Subscription, now time.Time) *time.Time {
	untilExpiry := status.ExpiresAt.Sub(now)
	var interval time.Duration
	switch {
	case status.NeedsAcknowledgement:
		interval = minCheckInterval
	case status.ExpiresAt.IsZero():
		interval = maxCheckInterval
	case untilExpiry > renewalLeadTime:
		interval = untilExpiry - renewalLeadTime
	case untilExpiry > 0:
		interval = untilExpiry
	case untilExpiry > -lapsedCheckPeriod:
		interval = max(-untilExpiry, minCheckInterval)
	default:
		return nil
	}
	return new(now.Add(min(interval, maxCheckInterval)))
}
