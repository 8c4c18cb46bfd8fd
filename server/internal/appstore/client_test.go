package appstore

import (
	"crypto/sha256"
	"crypto/x509"
	"encoding/pem"
	"fmt"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tideleaf/server/internal/purchase"
)

func TestDefaultRootIsAppleRootCAG3Only(t *testing.T) {
	config := startStore(t).config
	config.Roots = nil
	client, err := New(config)
	require.NoError(t, err)
	block, _ := pem.Decode(appleRootPEM)
	root, err := x509.ParseCertificate(block.Bytes)
	require.NoError(t, err)
	expectedRoots := x509.NewCertPool()
	expectedRoots.AddCert(root)

	assert.Equal(t, "63343ABFB89A6A03EBB57E9B3F5FA7BE7C4F5C756F3017B3A8C488C3653E9179", fmt.Sprintf("%X", sha256.Sum256(root.Raw)))
	assert.True(t, client.config.Roots.Equal(expectedRoots))
}

func TestVerifyReturnsActiveSubscription(t *testing.T) {
	store := startStore(t)

	subscription, err := store.client.Verify(t.Context(), store.signer.signTransaction(t, nil))

	require.NoError(t, err)
	assert.Equal(t, purchase.Subscription{
		Store: purchase.AppStore, ID: "1000", ProductID: "pro_monthly", Active: true,
		ExpiresAt: futureDate, AccountToken: "7e3fb20b-4cdb-47cc-936d-99d65f608138",
	}, subscription)
}

func TestVerifyQueriesSandboxForSandboxReceipt(t *testing.T) {
	store := startStore(t)
	sandbox := jwt.MapClaims{"environment": "Sandbox"}
	store.environment = "sandbox"
	store.setStatus(t, statusActive, sandbox, nil)

	subscription, err := store.client.Verify(t.Context(), store.signer.signTransaction(t, sandbox))

	require.NoError(t, err)
	assert.True(t, subscription.Active)
	assert.True(t, subscription.Sandbox)
}

func TestVerifyGrantsExpiredReceiptThatWasRenewed(t *testing.T) {
	store := startStore(t)

	subscription, err := store.client.Verify(t.Context(), store.signer.signTransaction(t, jwt.MapClaims{"expiresDate": signedDate.UnixMilli()}))

	require.NoError(t, err)
	assert.True(t, subscription.Active)
}

func TestVerifyDeniesUnexpiredReceiptThatWasRefunded(t *testing.T) {
	store := startStore(t)
	store.setStatus(t, 5, jwt.MapClaims{"revocationDate": signedDate.UnixMilli()}, nil)

	subscription, err := store.client.Verify(t.Context(), store.signer.signTransaction(t, nil))

	require.NoError(t, err)
	assert.False(t, subscription.Active)
}

func TestVerifyRejectsTransactionWithWrongFields(t *testing.T) {
	store := startStore(t)

	for _, overrides := range []jwt.MapClaims{
		{"bundleId": "test.other"},
		{"productId": "coins"},
		{"environment": "Xcode"},
		{"environment": "LocalTesting"},
		{"originalTransactionId": ""},
	} {
		_, err := store.client.Verify(t.Context(), store.signer.signTransaction(t, overrides))
		assert.ErrorIs(t, err, purchase.ErrInvalidReceipt, "%v", overrides)
	}
}
