package fake_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tideleaf/server/dev/fake"
	"tideleaf/server/internal/purchase"
)

const appReceipt = `{"purchaseId":"p1","productId":"pro_monthly","expiresAt":"2100-01-01T00:00:00.000Z","accountToken":"User-1"}`

func openStore(t *testing.T, directory string) (*fake.Purchases, *fake.Verifier) {
	t.Helper()
	purchases, err := fake.NewPurchases(directory)
	require.NoError(t, err)
	return purchases, purchases.NewVerifier(purchase.PlayStore)
}

func verifyReceipt(t *testing.T, verifier *fake.Verifier, receipt string) purchase.Subscription {
	t.Helper()
	subscription, err := verifier.Verify(t.Context(), receipt)
	require.NoError(t, err)
	return subscription
}

func TestVerifyAcceptsAppReceipt(t *testing.T) {
	_, verifier := openStore(t, t.TempDir())

	assert.Equal(t, purchase.Subscription{
		Store: purchase.PlayStore, ID: "p1", ProductID: "pro_monthly", Active: true,
		ExpiresAt:    time.Date(2100, 1, 1, 0, 0, 0, 0, time.UTC),
		AccountToken: "user-1", Sandbox: true, NeedsAcknowledgement: true,
	}, verifyReceipt(t, verifier, appReceipt))
}

func TestVerifyRejectsMalformedReceipt(t *testing.T) {
	_, verifier := openStore(t, t.TempDir())
	otherProduct := fake.Receipt{PurchaseID: "p1", ProductID: "coins", ExpiresAt: time.Now()}

	for _, receipt := range []string{"", "{}", otherProduct.String()} {
		_, err := verifier.Verify(t.Context(), receipt)
		assert.ErrorIs(t, err, purchase.ErrInvalidReceipt, "receipt %q", receipt)
	}
}

func TestLapseSurvivesRestartAndReplayedReceipt(t *testing.T) {
	directory := t.TempDir()
	purchases, verifier := openStore(t, directory)
	verifyReceipt(t, verifier, appReceipt)
	require.NoError(t, purchases.Lapse("p1"))

	_, restartedVerifier := openStore(t, directory)

	assert.False(t, verifyReceipt(t, restartedVerifier, appReceipt).Active)
}

func TestNewerReceiptRenewsLapsedPurchase(t *testing.T) {
	purchases, verifier := openStore(t, t.TempDir())
	expiresAt := verifyReceipt(t, verifier, appReceipt).ExpiresAt
	require.NoError(t, purchases.Lapse("p1"))

	newerReceipt := fake.Receipt{PurchaseID: "p1", ProductID: "pro_annual", ExpiresAt: expiresAt.Add(time.Hour)}

	assert.True(t, verifyReceipt(t, verifier, newerReceipt.String()).Active)
}

func TestAcknowledgeClearsNeedsAcknowledgement(t *testing.T) {
	_, verifier := openStore(t, t.TempDir())
	verifyReceipt(t, verifier, appReceipt)

	require.NoError(t, verifier.Acknowledge(t.Context(), "p1", "pro_monthly"))

	assert.False(t, verifyReceipt(t, verifier, appReceipt).NeedsAcknowledgement)
}

func TestVerifyFailsWhileStoreIsUnavailable(t *testing.T) {
	purchases, verifier := openStore(t, t.TempDir())
	purchases.SetUnavailable(true)

	_, err := verifier.Verify(t.Context(), appReceipt)

	assert.ErrorIs(t, err, purchase.ErrStoreUnavailable)
}
