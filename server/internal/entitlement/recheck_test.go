package entitlement_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tideleaf/server/internal/testutil"
)

func startWithSubscription(t *testing.T, store string, lifetime time.Duration) (*testutil.Server, *testutil.User) {
	t.Helper()
	server := testutil.StartServer(t)
	user := server.SignIn("alice")
	submitReceipt(user, store, buildReceipt(lifetime)).RequireSuccess()
	return server, user
}

func TestRecheckAtExpiryFindsARenewal(t *testing.T) {
	server, user := startWithSubscription(t, "appStore", 30*time.Minute)
	require.NoError(t, server.StandIns.Purchases.Renew("purchase", time.Now().Add(30*testutil.Day)))
	server.AdvanceClock(30 * time.Minute)

	require.NoError(t, server.Entitlements.EnqueueDueRechecks(t.Context()))

	server.WaitUntil("Pro is renewed", func() bool { return isPro(user) })
}

func TestDailyRecheckFindsARefund(t *testing.T) {
	server, user := startWithSubscription(t, "appStore", 30*testutil.Day)
	require.NoError(t, server.StandIns.Purchases.Lapse("purchase"))
	server.AdvanceClock(testutil.Day)

	require.NoError(t, server.Entitlements.EnqueueDueRechecks(t.Context()))

	server.WaitUntil("Pro has lapsed", func() bool { return !isPro(user) })
}

func TestRecheckDuringAStoreOutageKeepsPro(t *testing.T) {
	server, user := startWithSubscription(t, "appStore", 30*testutil.Day)
	server.StandIns.Purchases.SetUnavailable(true)
	server.AdvanceClock(testutil.Day)

	require.NoError(t, server.Entitlements.EnqueueDueRechecks(t.Context()))

	server.WaitUntil("the recheck has failed", func() bool { return strings.Contains(server.GetLog(), "job failed") })
	assert.True(t, isPro(user))
}

func TestPlayPurchaseIsAcknowledged(t *testing.T) {
	server, _ := startWithSubscription(t, "playStore", testutil.Day)

	server.WaitUntil("the purchase is acknowledged", func() bool {
		status, err := server.Entitlements.PlayStore.Recheck(t.Context(), "purchase", true)
		return err == nil && !status.NeedsAcknowledgement
	})
}

func TestAppStoreNotificationTriggersARecheck(t *testing.T) {
	server, user := startWithSubscription(t, "appStore", testutil.Day)
	require.NoError(t, server.StandIns.Purchases.Lapse("purchase"))

	server.Guest.Post("/store-notifications/app-store", testutil.JSON{"signedPayload": buildReceipt(testutil.Day).String()}).RequireSuccess()

	server.WaitUntil("Pro has lapsed", func() bool { return !isPro(user) })
}

func TestUnverifiedAppStoreNotificationIsRefused(t *testing.T) {
	testutil.StartServer(t).Guest.Post("/store-notifications/app-store", testutil.JSON{"signedPayload": "forged"}).
		RequireError(http.StatusBadRequest, "receipt_invalid")
}

func sendPlayNotification(server *testutil.Server, data string) *testutil.Response {
	return server.Guest.Post("/store-notifications/play-store", testutil.JSON{"message": testutil.JSON{"data": []byte(data)}})
}

func TestPlayNotificationTriggersARecheck(t *testing.T) {
	server, user := startWithSubscription(t, "playStore", -testutil.Day)
	require.NoError(t, server.StandIns.Purchases.Renew("purchase", time.Now().Add(testutil.Day)))

	sendPlayNotification(server, `{"subscriptionNotification":{"purchaseToken":"purchase"}}`).RequireSuccess()

	server.WaitUntil("Pro is renewed", func() bool { return isPro(user) })
}

func TestIrrelevantPlayNotificationIsAccepted(t *testing.T) {
	server := testutil.StartServer(t)

	for _, data := range []string{`{"testNotification":{}}`, `{"subscriptionNotification":{"purchaseToken":"unknown"}}`, `not JSON`} {
		sendPlayNotification(server, data).RequireSuccess()
	}
}
