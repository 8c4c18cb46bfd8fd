package playstore

import (
	"encoding/json"
	"maps"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tideleaf/server/internal/purchase"
)

type fields = map[string]any

var futureDate = time.Date(2100, 1, 1, 0, 0, 0, 0, time.UTC)

func encodeResource(t *testing.T, overrides fields) []byte {
	t.Helper()
	resource := fields{
		"subscriptionState":          "SUBSCRIPTION_STATE_ACTIVE",
		"acknowledgementState":       "ACKNOWLEDGEMENT_STATE_PENDING",
		"linkedPurchaseToken":        "previous-token",
		"externalAccountIdentifiers": fields{"obfuscatedExternalAccountId": "user-1"},
		"lineItems":                  []fields{{"productId": "pro_annual", "expiryTime": "2100-01-01T00:00:00.000Z"}},
	}
	maps.Copy(resource, overrides)
	body, err := json.Marshal(resource)
	require.NoError(t, err)
	return body
}

func parseResource(t *testing.T, overrides fields) purchase.Subscription {
	t.Helper()
	subscription, err := parseSubscription("token", encodeResource(t, overrides))
	require.NoError(t, err)
	return subscription
}

func TestOnlyPaidStatesGrantAccess(t *testing.T) {
	for state, expected := range map[string]bool{
		"ACTIVE": true, "IN_GRACE_PERIOD": true, "CANCELED": true,
		"PENDING": false, "PAUSED": false, "ON_HOLD": false, "EXPIRED": false,
		"PENDING_PURCHASE_CANCELED": false, "UNSPECIFIED": false,
	} {
		assert.Equal(t, expected, parseResource(t, fields{"subscriptionState": "SUBSCRIPTION_STATE_" + state}).Active, state)
	}
}

func TestExpiryOfAnotherProductGrantsNoAccess(t *testing.T) {
	subscription := parseResource(t, fields{"lineItems": []fields{
		{"productId": "coins", "expiryTime": futureDate},
		{"productId": "pro_monthly", "expiryTime": "2020-01-01T00:00:00Z"},
	}})

	assert.False(t, subscription.Active)
}

func TestPendingUpgradeNeitherReplacesNorNeedsAcknowledgement(t *testing.T) {
	subscription := parseResource(t, fields{"subscriptionState": "SUBSCRIPTION_STATE_PENDING"})

	assert.Empty(t, subscription.ReplacedID)
	assert.False(t, subscription.NeedsAcknowledgement)
}

func TestDeferredPlanChangeReportsCurrentPlan(t *testing.T) {
	subscription := parseResource(t, fields{"lineItems": []fields{
		{"productId": "pro_annual"},
		{"productId": "pro_monthly", "expiryTime": futureDate},
	}})

	assert.Equal(t, "pro_monthly", subscription.ProductID)
}

func TestResubscriptionInPlayStoreIdentifiesPreviousAccount(t *testing.T) {
	subscription := parseResource(t, fields{
		"externalAccountIdentifiers": nil,
		"outOfAppPurchaseContext":    fields{"expiredExternalAccountIdentifiers": fields{"obfuscatedExternalAccountId": "user-2"}},
	})

	assert.Equal(t, "user-2", subscription.AccountToken)
}

func TestTestPurchaseIsMarkedAsSandbox(t *testing.T) {
	assert.True(t, parseResource(t, fields{"testPurchase": fields{}}).Sandbox)
}

func TestSubscriptionWithoutProLineItemIsInvalid(t *testing.T) {
	_, err := parseSubscription("token", encodeResource(t, fields{"lineItems": []fields{{"productId": "coins"}}}))

	assert.ErrorIs(t, err, purchase.ErrInvalidReceipt)
}
