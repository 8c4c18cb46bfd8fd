package appstore

import (
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"net/url"
	"strings"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"tideleaf/server/internal/purchase"
)

const bearerTokenLifetime = 5 * time.Minute

// The statuses that grant Pro. The others are expired (2), billing retry (3) and revoked (5).
const (
	statusActive      = 1
	statusGracePeriod = 4
)

// The API error codes that concern the transaction itself. Others, including
// some with HTTP status 404, are retryable or concern the server's configuration.
const (
	errorInvalidTransactionID          = 4000006
	errorInvalidOriginalTransactionID  = 4000008
	errorAccountNotFound               = 4040001
	errorOriginalTransactionIDNotFound = 4040005
	errorTransactionIDNotFound         = 4040010
)

type statusResponse struct {
	Groups []struct {
		LastTransactions []statusItem `json:"lastTransactions"`
	} `json:"data"`
}

type statusItem struct {
	OriginalTransactionID string `json:"originalTransactionId"`
	Status                int    `json:"status"`
	SignedTransactionInfo string `json:"signedTransactionInfo"`
	SignedRenewalInfo     string `json:"signedRenewalInfo"`
}

// Recheck returns the current status of the subscription whose original transaction ID is id.
func (c *Client) Recheck(ctx context.Context, id string, sandbox bool) (purchase.Subscription, error) {
	response, err := c.fetchStatuses(ctx, id, sandbox)
	if err != nil {
		return purchase.Subscription{}, err
	}
	// The response covers all of the customer's subscriptions in this app.
	for _, group := range response.Groups {
		for _, item := range group.LastTransactions {
			if item.OriginalTransactionID != id {
				continue
			}
			subscription, err := c.buildSubscription(item)
			if err != nil {
				// An unverifiable response from Apple is no evidence against the purchase.
				return purchase.Subscription{}, fmt.Errorf("%w: status response: %w", purchase.ErrStoreUnavailable, err)
			}
			return subscription, nil
		}
	}
	return purchase.Subscription{}, fmt.Errorf("%w: status response lacks the original transaction", purchase.ErrInvalidReceipt)
}

func (c *Client) buildSubscription(item statusItem) (purchase.Subscription, error) {
	transaction, err := c.parseTransaction(item.SignedTransactionInfo)
	if err != nil {
		return purchase.Subscription{}, err
	}
	expiresAt := time.UnixMilli(transaction.ExpiresDateMs).UTC()
	if item.Status == statusGracePeriod {
		var renewal renewalInfo
		if err := c.parseSignedData(item.SignedRenewalInfo, &renewal); err != nil {
			return purchase.Subscription{}, err
		}
		expiresAt = time.UnixMilli(renewal.GracePeriodExpiresDateMs).UTC()
	}
	isActive := (item.Status == statusActive || item.Status == statusGracePeriod) &&
		transaction.RevocationDateMs == 0 &&
		purchase.IsProProduct(transaction.ProductID) &&
		expiresAt.After(time.Now())

	return purchase.Subscription{
		Store:        purchase.AppStore,
		ID:           transaction.OriginalTransactionID,
		ProductID:    transaction.ProductID,
		Active:       isActive,
		ExpiresAt:    expiresAt,
		AccountToken: strings.ToLower(transaction.AppAccountToken),
		Sandbox:      transaction.isSandbox(),
	}, nil
}

func (c *Client) fetchStatuses(ctx context.Context, id string, sandbox bool) (statusResponse, error) {
	baseURL := c.config.ProductionURL
	if sandbox {
		baseURL = c.config.SandboxURL
	}
	bearerToken, err := c.signBearerToken()
	if err != nil {
		return statusResponse{}, fmt.Errorf("sign App Store bearer token: %w", err)
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, baseURL+"/inApps/v1/subscriptions/"+url.PathEscape(id), nil)
	if err != nil {
		return statusResponse{}, fmt.Errorf("build App Store status request: %w", err)
	}
	request.Header.Set("Authorization", "Bearer "+bearerToken)

	statusCode, body, err := purchase.SendRequest(c.httpClient, request)
	if err != nil {
		return statusResponse{}, err
	}
	if statusCode != http.StatusOK {
		return statusResponse{}, classifyFailure(statusCode, body)
	}
	var response statusResponse
	if err := json.Unmarshal(body, &response); err != nil {
		return statusResponse{}, fmt.Errorf("%w: decode status response: %w", purchase.ErrStoreUnavailable, err)
	}
	return response, nil
}

func (c *Client) signBearerToken() (string, error) {
	now := time.Now()
	token := jwt.NewWithClaims(jwt.SigningMethodES256, jwt.MapClaims{
		"iss": c.config.IssuerID,
		"bid": c.config.BundleID,
		"aud": "appstoreconnect-v1",
		"iat": now.Unix(),
		"exp": now.Add(bearerTokenLifetime).Unix(),
	})
	token.Header["kid"] = c.config.KeyID
	return token.SignedString(c.privateKey)
}

func classifyFailure(statusCode int, body []byte) error {
	var failure struct {
		ErrorCode int `json:"errorCode"`
	}
	// A body that is not JSON leaves ErrorCode at 0.
	_ = json.Unmarshal(body, &failure)

	category := purchase.ErrStoreUnavailable
	switch failure.ErrorCode {
	case errorInvalidTransactionID, errorInvalidOriginalTransactionID, errorAccountNotFound,
		errorOriginalTransactionIDNotFound, errorTransactionIDNotFound:
		category = purchase.ErrInvalidReceipt
	}
	return fmt.Errorf("%w: App Store returned HTTP %d, errorCode %d", category, statusCode, failure.ErrorCode)
}
