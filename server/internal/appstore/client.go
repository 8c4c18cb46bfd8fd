// Package appstore verifies StoreKit 2 transactions and App Store Server
// Notifications V2, and reads subscription status from the App Store Server API.
package appstore

import (
	"cmp"
	"context"
	"crypto/ecdsa"
	"crypto/x509"
	_ "embed"
	"errors"
	"fmt"
	"net/http"

	"github.com/golang-jwt/jwt/v5"

	"tideleaf/server/internal/purchase"
)

const (
	defaultProductionURL = "https://api.storekit.apple.com"
	defaultSandboxURL    = "https://api.storekit-sandbox.apple.com"
)

//go:embed apple_root_ca_g3.pem
var appleRootPEM []byte

// Config identifies the app and holds its In-App Purchase key from App Store Connect.
type Config struct {
	BundleID string
	// AppAppleID is the app's numeric Apple ID.
	AppAppleID int64
	IssuerID   string
	KeyID      string
	// PrivateKeyPEM is the content of the key's .p8 file.
	PrivateKeyPEM string

	// Roots replaces the embedded Apple Root CA G3 if not nil.
	Roots *x509.CertPool
	// ProductionURL and SandboxURL replace Apple's base URLs if not empty.
	ProductionURL string
	SandboxURL    string
}

// Client is safe for concurrent use.
type Client struct {
	config     Config
	privateKey *ecdsa.PrivateKey
	httpClient *http.Client
}

// New validates config without contacting Apple.
func New(config Config) (*Client, error) {
	if config.BundleID == "" || config.AppAppleID == 0 || config.IssuerID == "" || config.KeyID == "" {
		return nil, errors.New("bundle ID, app Apple ID, issuer ID and key ID are required for the App Store")
	}
	privateKey, err := jwt.ParseECPrivateKeyFromPEM([]byte(config.PrivateKeyPEM))
	if err != nil {
		return nil, fmt.Errorf("parse App Store private key %s: %w", config.KeyID, err)
	}
	if config.Roots == nil {
		config.Roots = x509.NewCertPool()
		config.Roots.AppendCertsFromPEM(appleRootPEM)
	}
	config.ProductionURL = cmp.Or(config.ProductionURL, defaultProductionURL)
	config.SandboxURL = cmp.Or(config.SandboxURL, defaultSandboxURL)
	return &Client{
		config:     config,
		privateKey: privateKey,
		httpClient: &http.Client{Timeout: purchase.RequestTimeout},
	}, nil
}

// Verify checks receipt, a signed transaction, and returns its subscription's
// current status. The receipt only identifies the subscription: it cannot show
// a later renewal or refund.
func (c *Client) Verify(ctx context.Context, receipt string) (purchase.Subscription, error) {
	transaction, err := c.parseTransaction(receipt)
	if err != nil {
		return purchase.Subscription{}, fmt.Errorf("%w: %w", purchase.ErrInvalidReceipt, err)
	}
	if !purchase.IsProProduct(transaction.ProductID) {
		return purchase.Subscription{}, fmt.Errorf("%w: unknown productId %q", purchase.ErrInvalidReceipt, transaction.ProductID)
	}
	return c.Recheck(ctx, transaction.OriginalTransactionID, transaction.isSandbox())
}
