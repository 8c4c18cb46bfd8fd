package providerauth

import (
	"context"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"strings"
)

const maxErrorBodyBytes = 4 << 10

// Revoke withdraws the user's authorization, which Apple requires on account
// deletion. An empty or already revoked refreshToken is not an error.
func (p *Provider) Revoke(ctx context.Context, refreshToken string) error {
	if refreshToken == "" {
		return nil
	}
	clientSecret, err := p.getClientSecret()
	if err != nil {
		return err
	}
	form := url.Values{
		"client_id":       {p.clientID},
		"client_secret":   {clientSecret},
		"token":           {refreshToken},
		"token_type_hint": {"refresh_token"},
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, p.endpoints.RevokeURL, strings.NewReader(form.Encode()))
	if err != nil {
		return fmt.Errorf("build %s revocation request: %w", p.name, err)
	}
	request.Header.Set("Content-Type", "application/x-www-form-urlencoded")
	response, err := httpClient.Do(request)
	if err != nil {
		return fmt.Errorf("%w: revoke %s token: %w", ErrUnavailable, p.name, err)
	}
	defer func() { _ = response.Body.Close() }()
	if response.StatusCode == http.StatusOK {
		return nil
	}

	var failure struct {
		Code string `json:"error"`
	}
	// A body that is not JSON leaves Code empty.
	_ = json.NewDecoder(io.LimitReader(response.Body, maxErrorBodyBytes)).Decode(&failure)
	if failure.Code == "invalid_token" || failure.Code == "invalid_grant" {
		return nil
	}
	return fmt.Errorf("%w: %s revocation endpoint returned HTTP %d, error %q", ErrUnavailable, p.name, response.StatusCode, failure.Code)
}
