// Package purchase defines the result that every store's receipt verifier returns.
package purchase

import (
	"errors"
	"time"
)

// Store identifies an app store.
type Store string

// The stores that sell Pro.
const (
	AppStore  Store = "app_store"
	PlayStore Store = "play_store"
)

// The product IDs of Pro, identical in both stores.
const (
	ProductMonthly = "pro_monthly"
	ProductAnnual  = "pro_annual"
)

var (
	// ErrInvalidReceipt is permanent: the receipt is forged, belongs to another
	// app or product, or is unknown to the store.
	ErrInvalidReceipt = errors.New("invalid receipt")

	// ErrStoreUnavailable says nothing about the receipt: the store gave no usable
	// response or refused the server's credentials. Keep the stored state and retry.
	ErrStoreUnavailable = errors.New("store unavailable")
)

// Subscription is the store's current status of a purchase. An expired or
// refunded purchase is an inactive Subscription, not an error.
type Subscription struct {
	Store Store
	// ID is stable across renewals: the App Store's original transaction ID or Play's purchase token.
	ID        string
	ProductID string
	// Active reports whether the purchase grants Pro now, until ExpiresAt.
	Active bool
	// ExpiresAt includes the billing grace period. It can be zero if Active is false.
	ExpiresAt time.Time
	// AccountToken is the lower-case user ID that the app attached to the purchase, or empty.
	AccountToken string
	// Sandbox marks a test purchase, which store review also uses.
	Sandbox bool
	// NeedsAcknowledgement is set on an active Play purchase that Play refunds
	// unless it is acknowledged within three days.
	NeedsAcknowledgement bool
	// ReplacedID is set on an active Play purchase to the ID of the purchase that it supersedes.
	ReplacedID string
}

// Reference identifies the subscription that a store notification concerns.
// ID is empty if the notification concerns no single purchase.
type Reference struct {
	ID      string
	Sandbox bool
}

// IsProProduct reports whether productID is one of the Pro plans.
func IsProProduct(productID string) bool {
	return productID == ProductMonthly || productID == ProductAnnual
}
