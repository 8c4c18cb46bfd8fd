package entitlement_test

import (
	"context"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"tideleaf/server/dev/fake"
	"tideleaf/server/internal/entitlement"
	"tideleaf/server/internal/httpapi/openapi"
	"tideleaf/server/internal/purchase"
	"tideleaf/server/internal/testutil"
)

func buildReceipt(lifetime time.Duration) fake.Receipt {
	return fake.Receipt{PurchaseID: "purchase", ProductID: "pro_monthly", ExpiresAt: time.Now().Add(lifetime)}
}

func buildReceiptOf(buyer *testutil.User, lifetime time.Duration) fake.Receipt {
	receipt := buildReceipt(lifetime)
	receipt.AccountToken = buyer.ID.String()
	return receipt
}

func submitReceipt(user *testutil.User, store string, receipt fake.Receipt) *testutil.Response {
	return user.Post("/entitlement/receipts", testutil.JSON{"store": store, "receipt": receipt.String()})
}

func isPro(user *testutil.User) bool {
	return testutil.Decode[openapi.Entitlement](user.Get("/entitlement")).IsPro
}

func TestNewAccountIsNotPro(t *testing.T) {
	assert.False(t, isPro(testutil.StartServer(t).SignIn("alice")))
}

func TestVerifiedReceiptTurnsSyncOn(t *testing.T) {
	user, receipt := testutil.StartServer(t).SignIn("alice"), buildReceipt(30*testutil.Day)

	granted := testutil.Decode[openapi.Entitlement](submitReceipt(user, "appStore", receipt))

	assert.Equal(t, openapi.Entitlement{IsPro: true, ExpiresAt: new(receipt.ExpiresAt.UnixMilli()), ProductID: new("pro_monthly")}, granted)
	user.NewDevice().SendSync().RequireSuccess()
}

func TestRestoreOnAnotherDeviceSucceeds(t *testing.T) {
	server, receipt := testutil.StartServer(t), buildReceipt(testutil.Day)
	submitReceipt(server.SignIn("alice"), "appStore", receipt).RequireSuccess()

	assert.True(t, testutil.Decode[openapi.Entitlement](submitReceipt(server.SignIn("alice"), "appStore", receipt)).IsPro)
}

func TestExpiredReceiptGrantsNothing(t *testing.T) {
	user := testutil.StartServer(t).SignIn("alice")

	assert.False(t, testutil.Decode[openapi.Entitlement](submitReceipt(user, "appStore", buildReceipt(-testutil.Day))).IsPro)
}

func TestInvalidReceiptIsRefused(t *testing.T) {
	user := testutil.StartServer(t).SignIn("alice")

	user.Post("/entitlement/receipts", testutil.JSON{"store": "appStore", "receipt": "forged"}).RequireError(http.StatusBadRequest, "receipt_invalid")
}

func TestUnreachableStoreIsReportedAsTemporary(t *testing.T) {
	server := testutil.StartServer(t)
	server.StandIns.Purchases.SetUnavailable(true)

	submitReceipt(server.SignIn("alice"), "playStore", buildReceipt(testutil.Day)).RequireError(http.StatusServiceUnavailable, "store_unavailable")
}

func TestProEndsAtExpiryWithoutARecheck(t *testing.T) {
	server := testutil.StartServer(t)
	user := server.SignIn("alice")
	submitReceipt(user, "appStore", buildReceipt(testutil.Day)).RequireSuccess()

	server.AdvanceClock(testutil.Day)

	assert.False(t, isPro(user))
}

func TestPurchaseHasOneOwner(t *testing.T) {
	server, receipt := testutil.StartServer(t), buildReceipt(testutil.Day)
	alice, bob := server.SignIn("alice"), server.SignIn("bob")
	submitReceipt(alice, "appStore", receipt).RequireSuccess()

	submitReceipt(bob, "appStore", receipt).RequireError(http.StatusConflict, "purchase_owned_by_another_account")

	assert.True(t, isPro(alice))
	assert.False(t, isPro(bob))
}

func TestPurchaseTaggedWithAnotherAccountCannotBeClaimedFirst(t *testing.T) {
	server := testutil.StartServer(t)
	receipt := buildReceiptOf(server.SignIn("alice"), testutil.Day)

	submitReceipt(server.SignIn("bob"), "appStore", receipt).RequireError(http.StatusConflict, "purchase_owned_by_another_account")
}

func TestPurchaseIsClaimableAfterItsAccountIsDeleted(t *testing.T) {
	server := testutil.StartServer(t)
	alice := server.SignIn("alice")
	receipt := buildReceiptOf(alice, testutil.Day)
	submitReceipt(alice, "appStore", receipt).RequireSuccess()

	alice.DeleteAccount()

	assert.True(t, testutil.Decode[openapi.Entitlement](submitReceipt(server.SignIn("bob"), "appStore", receipt)).IsPro)
}

func TestResubscribingFromAnotherAccountMovesThePurchase(t *testing.T) {
	server := testutil.StartServer(t)
	alice, bob := server.SignIn("alice"), server.SignIn("bob")
	submitReceipt(alice, "appStore", buildReceiptOf(alice, -testutil.Day)).RequireSuccess()

	submitReceipt(bob, "appStore", buildReceiptOf(bob, testutil.Day)).RequireSuccess()

	assert.True(t, isPro(bob))
	assert.False(t, isPro(alice))
}

// upgradingStore reports purchase "upgrade" as the replacement of "purchase".
type upgradingStore struct{ entitlement.PlayStore }

func (s upgradingStore) Verify(ctx context.Context, receipt string) (purchase.Subscription, error) {
	status, err := s.PlayStore.Verify(ctx, receipt)
	if status.ID == "upgrade" {
		status.ReplacedID = "purchase"
	}
	return status, err
}

func TestReplacedPlayPurchaseGrantsNothing(t *testing.T) {
	server := testutil.StartServer(t)
	server.Entitlements.PlayStore = upgradingStore{server.Entitlements.PlayStore}
	user, upgrade := server.SignIn("alice"), buildReceipt(testutil.Day)
	upgrade.PurchaseID = "upgrade"
	submitReceipt(user, "playStore", upgrade).RequireSuccess()

	granted := testutil.Decode[openapi.Entitlement](submitReceipt(user, "playStore", buildReceipt(30*testutil.Day)))

	assert.Equal(t, upgrade.ExpiresAt.UnixMilli(), *granted.ExpiresAt)
}
