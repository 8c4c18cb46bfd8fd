package appstore

import (
	"fmt"

	"tideleaf/server/internal/purchase"
)

type notificationPayload struct {
	signedFields
	// Data is absent from notifications about no single purchase, such as renewal extension summaries.
	Data *notificationData `json:"data"`
}

type notificationData struct {
	appIdentity
	AppAppleID            int64  `json:"appAppleId"`
	SignedTransactionInfo string `json:"signedTransactionInfo"`
}

// VerifyNotification checks a notification's signedPayload and returns the
// subscription to pass to Recheck. It deliberately returns no status, so that
// duplicated or reordered notifications have no effect.
func (c *Client) VerifyNotification(signedPayload string) (purchase.Reference, error) {
	reference, err := c.parseNotification(signedPayload)
	if err != nil {
		return purchase.Reference{}, fmt.Errorf("%w: notification: %w", purchase.ErrInvalidReceipt, err)
	}
	return reference, nil
}

func (c *Client) parseNotification(signedPayload string) (purchase.Reference, error) {
	var notification notificationPayload
	if err := c.parseSignedData(signedPayload, &notification); err != nil {
		return purchase.Reference{}, err
	}
	data := notification.Data
	if data == nil {
		return purchase.Reference{}, nil
	}
	if err := c.checkAppIdentity(data.appIdentity); err != nil {
		return purchase.Reference{}, err
	}
	// Sandbox notifications omit appAppleId.
	if !data.isSandbox() && data.AppAppleID != c.config.AppAppleID {
		return purchase.Reference{}, fmt.Errorf("appAppleId is %d, expected %d", data.AppAppleID, c.config.AppAppleID)
	}
	if data.SignedTransactionInfo == "" {
		return purchase.Reference{}, nil
	}
	transaction, err := c.parseTransaction(data.SignedTransactionInfo)
	if err != nil {
		return purchase.Reference{}, err
	}
	return purchase.Reference{ID: transaction.OriginalTransactionID, Sandbox: transaction.isSandbox()}, nil
}
