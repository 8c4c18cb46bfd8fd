package appstore

import (
	"maps"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tideleaf/server/internal/purchase"
)

func (s signer) signNotification(t *testing.T, dataOverrides jwt.MapClaims) string {
	t.Helper()
	data := jwt.MapClaims{
		"bundleId": "test.tideleaf", "environment": "Production", "appAppleId": 42,
		"signedTransactionInfo": s.signTransaction(t, nil),
	}
	maps.Copy(data, dataOverrides)
	return s.signPayload(t, jwt.MapClaims{"notificationType": "DID_RENEW", "version": "2.0", "data": data})
}

func TestVerifyNotificationReturnsReference(t *testing.T) {
	store := startStore(t)

	reference, err := store.client.VerifyNotification(store.signer.signNotification(t, nil))

	require.NoError(t, err)
	assert.Equal(t, purchase.Reference{ID: "1000"}, reference)
}

func TestVerifyNotificationAcceptsSandboxWithoutAppAppleID(t *testing.T) {
	store := startStore(t)
	notification := store.signer.signNotification(t, jwt.MapClaims{
		"environment": "Sandbox", "appAppleId": nil,
		"signedTransactionInfo": store.signer.signTransaction(t, jwt.MapClaims{"environment": "Sandbox"}),
	})

	reference, err := store.client.VerifyNotification(notification)

	require.NoError(t, err)
	assert.Equal(t, purchase.Reference{ID: "1000", Sandbox: true}, reference)
}

func TestVerifyNotificationReturnsEmptyReferenceWithoutTransaction(t *testing.T) {
	store := startStore(t)

	for name, notification := range map[string]string{
		"test notification": store.signer.signNotification(t, jwt.MapClaims{"signedTransactionInfo": nil}),
		"summary":           store.signer.signPayload(t, jwt.MapClaims{"notificationType": "RENEWAL_EXTENSION"}),
	} {
		reference, err := store.client.VerifyNotification(notification)
		require.NoError(t, err, name)
		assert.Zero(t, reference, name)
	}
}

func TestVerifyNotificationRejectsInvalidPayload(t *testing.T) {
	store := startStore(t)
	untrusted := newSigner(t)

	for name, notification := range map[string]string{
		"untrusted notification": untrusted.signNotification(t, jwt.MapClaims{"signedTransactionInfo": store.signer.signTransaction(t, nil)}),
		"untrusted transaction":  store.signer.signNotification(t, jwt.MapClaims{"signedTransactionInfo": untrusted.signTransaction(t, nil)}),
		"other bundleId":         store.signer.signNotification(t, jwt.MapClaims{"bundleId": "test.other"}),
		"other appAppleId":       store.signer.signNotification(t, jwt.MapClaims{"appAppleId": 43}),
	} {
		_, err := store.client.VerifyNotification(notification)
		assert.ErrorIs(t, err, purchase.ErrInvalidReceipt, name)
	}
}
