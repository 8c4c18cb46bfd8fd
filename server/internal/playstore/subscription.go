package playstore

import (
	"cmp"
	"encoding/json"
	"fmt"
	"slices"
	"strings"
	"time"

	"tideleaf/server/internal/purchase"
)

// grantingStates includes CANCELED, which only turns renewal off: the paid period still runs.
var grantingStates = []string{
	"SUBSCRIPTION_STATE_ACTIVE",
	"SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
	"SUBSCRIPTION_STATE_CANCELED",
}

// subscriptionPurchase is the part of the API's SubscriptionPurchaseV2 resource that Tideleaf reads.
type subscriptionPurchase struct {
	SubscriptionState          string             `json:"subscriptionState"`
	AcknowledgementState       string             `json:"acknowledgementState"`
	LinkedPurchaseToken        string             `json:"linkedPurchaseToken"`
	LineItems                  []lineItem         `json:"lineItems"`
	TestPurchase               *struct{}          `json:"testPurchase"`
	ExternalAccountIdentifiers accountIdentifiers `json:"externalAccountIdentifiers"`
	// OutOfAppPurchaseContext identifies a user who resubscribed in the Play Store app, until acknowledgement.
	OutOfAppPurchaseContext struct {
		ExpiredExternalAccountIdentifiers accountIdentifiers `json:"expiredExternalAccountIdentifiers"`
	} `json:"outOfAppPurchaseContext"`
}

type lineItem struct {
	ProductID  string    `json:"productId"`
	ExpiryTime time.Time `json:"expiryTime"`
}

type accountIdentifiers struct {
	ObfuscatedExternalAccountID string `json:"obfuscatedExternalAccountId"`
}

func parseSubscription(token string, body []byte) (purchase.Subscription, error) {
	var resource subscriptionPurchase
	if err := json.Unmarshal(body, &resource); err != nil {
		return purchase.Subscription{}, fmt.Errorf("%w: decode subscription: %w", purchase.ErrStoreUnavailable, err)
	}
	proItems := slices.DeleteFunc(resource.LineItems, func(item lineItem) bool { return !purchase.IsProProduct(item.ProductID) })
	if len(proItems) == 0 {
		return purchase.Subscription{}, fmt.Errorf("%w: subscription has no Pro line item", purchase.ErrInvalidReceipt)
	}
	// A deferred plan change lists both plans; the one that has not started has no expiryTime.
	currentItem := slices.MaxFunc(proItems, func(a, b lineItem) int { return a.ExpiryTime.Compare(b.ExpiryTime) })

	subscription := purchase.Subscription{
		Store:     purchase.PlayStore,
		ID:        token,
		ProductID: currentItem.ProductID,
		Active:    slices.Contains(grantingStates, resource.SubscriptionState) && currentItem.ExpiryTime.After(time.Now()),
		ExpiresAt: currentItem.ExpiryTime,
		AccountToken: strings.ToLower(cmp.Or(
			resource.ExternalAccountIdentifiers.ObfuscatedExternalAccountID,
			resource.OutOfAppPurchaseContext.ExpiredExternalAccountIdentifiers.ObfuscatedExternalAccountID,
		)),
		Sandbox: resource.TestPurchase != nil,
	}
	// A pending or cancelled upgrade must leave the linked purchase valid.
	if subscription.Active {
		subscription.NeedsAcknowledgement = resource.AcknowledgementState == "ACKNOWLEDGEMENT_STATE_PENDING"
		subscription.ReplacedID = resource.LinkedPurchaseToken
	}
	return subscription, nil
}
