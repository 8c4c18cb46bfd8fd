package fake

import (
	"context"
	"encoding/json"
	"fmt"
	"strings"
	"time"

	"tideleaf/server/internal/purchase"
)

// Receipt is the unsigned JSON receipt that the app's fake billing adapter produces.
type Receipt struct {
	PurchaseID   string    `json:"purchaseId"`
	ProductID    string    `json:"productId"`
	ExpiresAt    time.Time `json:"expiresAt"`
	AccountToken string    `json:"accountToken,omitempty"`
}

// String returns the receipt as the app sends it. It panics if ExpiresAt is outside years 0 to 9999.
func (r Receipt) String() string {
	encoded, err := json.Marshal(r)
	if err != nil {
		panic(err)
	}
	return string(encoded)
}

// Verifier stands in for the appstore and playstore clients.
type Verifier struct {
	purchases *Purchases
	store     purchase.Store
}

// NewVerifier returns a verifier that reports purchases as made in store.
func (p *Purchases) NewVerifier(store purchase.Store) *Verifier {
	return &Verifier{purchases: p, store: store}
}

// Verify registers the receipt's purchase and returns its current status.
func (v *Verifier) Verify(ctx context.Context, encodedReceipt string) (purchase.Subscription, error) {
	receipt, err := parseReceipt(encodedReceipt)
	if err != nil {
		return purchase.Subscription{}, err
	}
	if err := v.purchases.registerReceipt(receipt); err != nil {
		return purchase.Subscription{}, err
	}
	return v.Recheck(ctx, receipt.PurchaseID, true)
}

// Recheck returns the current status of a registered purchase.
func (v *Verifier) Recheck(_ context.Context, id string, _ bool) (purchase.Subscription, error) {
	if err := v.purchases.checkAvailability(); err != nil {
		return purchase.Subscription{}, err
	}
	record, err := v.purchases.getRecord(id)
	if err != nil {
		return purchase.Subscription{}, err
	}
	isActive := record.ExpiresAt.After(time.Now())
	return purchase.Subscription{
		Store:                v.store,
		ID:                   id,
		ProductID:            record.Receipt.ProductID,
		Active:               isActive,
		ExpiresAt:            record.ExpiresAt,
		AccountToken:         strings.ToLower(record.Receipt.AccountToken),
		Sandbox:              true,
		NeedsAcknowledgement: isActive && v.store == purchase.PlayStore && !record.Acknowledged,
	}, nil
}

// Acknowledge marks a registered purchase as acknowledged.
func (v *Verifier) Acknowledge(_ context.Context, id, _ string) error {
	if err := v.purchases.checkAvailability(); err != nil {
		return err
	}
	return v.purchases.updateRecord(id, func(record *purchaseRecord) { record.Acknowledged = true })
}

// VerifyNotification accepts a receipt as the notification's payload.
func (v *Verifier) VerifyNotification(signedPayload string) (purchase.Reference, error) {
	receipt, err := parseReceipt(signedPayload)
	if err != nil {
		return purchase.Reference{}, err
	}
	return purchase.Reference{ID: receipt.PurchaseID, Sandbox: true}, nil
}

func parseReceipt(encodedReceipt string) (Receipt, error) {
	var receipt Receipt
	if err := json.Unmarshal([]byte(encodedReceipt), &receipt); err != nil {
		return Receipt{}, fmt.Errorf("%w: %w", purchase.ErrInvalidReceipt, err)
	}
	if receipt.PurchaseID == "" || receipt.ExpiresAt.IsZero() || !purchase.IsProProduct(receipt.ProductID) {
		return Receipt{}, fmt.Errorf("%w: purchaseId, expiresAt and a Pro productId are required", purchase.ErrInvalidReceipt)
	}
	return receipt, nil
}
