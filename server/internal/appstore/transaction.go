package appstore

import (
	"errors"
	"fmt"
)

const (
	environmentProduction = "Production"
	environmentSandbox    = "Sandbox"
)

// appIdentity names the app and environment that a payload was signed for.
type appIdentity struct {
	BundleID    string `json:"bundleId"`
	Environment string `json:"environment"`
}

func (a appIdentity) isSandbox() bool {
	return a.Environment == environmentSandbox
}

type transactionInfo struct {
	signedFields
	appIdentity
	OriginalTransactionID string `json:"originalTransactionId"`
	ProductID             string `json:"productId"`
	AppAccountToken       string `json:"appAccountToken"`
	ExpiresDateMs         int64  `json:"expiresDate"`
	RevocationDateMs      int64  `json:"revocationDate"`
}

type renewalInfo struct {
	signedFields
	GracePeriodExpiresDateMs int64 `json:"gracePeriodExpiresDate"`
}

func (c *Client) parseTransaction(signedTransaction string) (transactionInfo, error) {
	var transaction transactionInfo
	if err := c.parseSignedData(signedTransaction, &transaction); err != nil {
		return transactionInfo{}, err
	}
	if err := c.checkAppIdentity(transaction.appIdentity); err != nil {
		return transactionInfo{}, err
	}
	if transaction.OriginalTransactionID == "" {
		return transactionInfo{}, errors.New("missing originalTransactionId")
	}
	return transaction, nil
}

// checkAppIdentity accepts Sandbox because App Review buys there against the production server.
func (c *Client) checkAppIdentity(identity appIdentity) error {
	if identity.BundleID != c.config.BundleID {
		return fmt.Errorf("bundleId is %q, expected %q", identity.BundleID, c.config.BundleID)
	}
	if identity.Environment != environmentProduction && !identity.isSandbox() {
		return fmt.Errorf("unsupported environment %q", identity.Environment)
	}
	return nil
}
