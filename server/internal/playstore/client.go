// Package playstore reads and acknowledges subscriptions through the Google Play Developer API.
package playstore

import (
	"cmp"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"strings"

	"github.com/golang-jwt/jwt/v5"
	"golang.org/x/oauth2"
	"golang.org/x/oauth2/google"

	"tideleaf/server/internal/purchase"
)

const (
	defaultBaseURL = "https://androidpublisher.googleapis.com"
	publisherScope = "https://www.googleapis.com/auth/androidpublisher"
	maxTokenBytes  = 2048
)

// Config identifies the app and holds the service account that Play Console has authorized.
type Config struct {
	PackageName string
	// ServiceAccountJSON is the content of the service account's key file.
	ServiceAccountJSON string
	// BaseURL replaces Google's base URL if not empty.
	BaseURL string
}

// Client is safe for concurrent use.
type Client struct {
	purchasesURL string
	httpClient   *http.Client
}

// New validates config without contacting Google.
func New(config Config) (*Client, error) {
	if config.PackageName == "" {
		return nil, errors.New("package name is required for Google Play")
	}
	jwtConfig, err := google.JWTConfigFromJSON([]byte(config.ServiceAccountJSON), publisherScope)
	if err != nil {
		return nil, fmt.Errorf("parse Play service account: %w", err)
	}
	if _, err := jwt.ParseRSAPrivateKeyFromPEM(jwtConfig.PrivateKey); err != nil {
		return nil, fmt.Errorf("parse private key of Play service account %q: %w", jwtConfig.Email, err)
	}
	// Access token requests ignore the caller's context, so they need a client with a timeout.
	tokenContext := context.WithValue(context.Background(), oauth2.HTTPClient, &http.Client{Timeout: purchase.RequestTimeout})
	baseURL := cmp.Or(config.BaseURL, defaultBaseURL)
	return &Client{
		purchasesURL: baseURL + "/androidpublisher/v3/applications/" + url.PathEscape(config.PackageName) + "/purchases/",
		httpClient: &http.Client{
			Transport: &oauth2.Transport{Source: jwtConfig.TokenSource(tokenContext)},
			Timeout:   purchase.RequestTimeout,
		},
	}, nil
}

// Verify returns the current status of the subscription whose purchase token is receipt.
func (c *Client) Verify(ctx context.Context, receipt string) (purchase.Subscription, error) {
	// A token of only dots would be a relative path segment, which escaping does not neutralize.
	if strings.Trim(receipt, ".") == "" || len(receipt) > maxTokenBytes {
		return purchase.Subscription{}, fmt.Errorf("%w: malformed purchase token of %d bytes", purchase.ErrInvalidReceipt, len(receipt))
	}
	body, err := c.callAPI(ctx, http.MethodGet, "subscriptionsv2/tokens/"+url.PathEscape(receipt), "")
	if err != nil {
		return purchase.Subscription{}, err
	}
	return parseSubscription(receipt, body)
}

// Recheck equals Verify: a Play purchase's ID is its token, and test purchases use the same API.
func (c *Client) Recheck(ctx context.Context, id string, _ bool) (purchase.Subscription, error) {
	return c.Verify(ctx, id)
}

// Acknowledge tells Play that the purchase was granted. It reads the status
// first, so that a retried job does nothing once the purchase is acknowledged or inactive.
func (c *Client) Acknowledge(ctx context.Context, id, productID string) error {
	subscription, err := c.Verify(ctx, id)
	if err != nil {
		return err
	}
	if !subscription.NeedsAcknowledgement {
		return nil
	}
	path := "subscriptions/" + url.PathEscape(productID) + "/tokens/" + url.PathEscape(id) + ":acknowledge"
	_, err = c.callAPI(ctx, http.MethodPost, path, "{}")
	return err
}

func (c *Client) callAPI(ctx context.Context, method, path, requestBody string) ([]byte, error) {
	request, err := http.NewRequestWithContext(ctx, method, c.purchasesURL+path, strings.NewReader(requestBody))
	if err != nil {
		// The cause is omitted because it quotes the URL, which holds the purchase token.
		return nil, fmt.Errorf("build %s request for base URL %q", method, c.purchasesURL)
	}
	request.Header.Set("Content-Type", "application/json")
	statusCode, responseBody, err := purchase.SendRequest(c.httpClient, request)
	if err != nil {
		return nil, err
	}
	if statusCode != http.StatusOK && statusCode != http.StatusNoContent {
		return nil, classifyFailure(statusCode, responseBody)
	}
	return responseBody, nil
}

func classifyFailure(statusCode int, body []byte) error {
	var failure struct {
		Error struct {
			Errors []struct {
				Reason string `json:"reason"`
			} `json:"errors"`
		} `json:"error"`
	}
	reason := ""
	if json.Unmarshal(body, &failure) == nil && len(failure.Error.Errors) > 0 {
		reason = failure.Error.Errors[0].Reason
	}

	category := purchase.ErrStoreUnavailable
	switch statusCode {
	case http.StatusBadRequest, http.StatusNotFound, http.StatusGone:
		// A wrong package name also gives 404 and must not invalidate every purchase.
		if reason != "applicationNotFound" {
			category = purchase.ErrInvalidReceipt
		}
	}
	return fmt.Errorf("%w: Play returned HTTP %d, reason %q", category, statusCode, reason)
}
