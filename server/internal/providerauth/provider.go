// Package providerauth runs the OAuth 2.0 authorization code flow with Apple and
// Google. It is stateless: the caller generates and stores each state and nonce.
package providerauth

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"slices"
	"strings"
	"time"

	"golang.org/x/oauth2"

	"tideleaf/server/internal/idtoken"
)

const requestTimeout = 15 * time.Second

// Name identifies an identity provider.
type Name string

// The supported identity providers.
const (
	Apple  Name = "apple"
	Google Name = "google"
)

var (
	// ErrRejected means that the authorization code or the ID token is invalid.
	ErrRejected = errors.New("sign-in rejected")

	// ErrUnavailable means that the provider gave no usable response or refused the server's credentials.
	ErrUnavailable = errors.New("identity provider unavailable")
)

// Endpoints locates a provider. The zero value selects the real one.
type Endpoints struct {
	Issuer    string
	AuthURL   string
	TokenURL  string
	RevokeURL string
	KeysURL   string
}

// Identity is a verified user. Provider and Subject form its key; Email can change.
type Identity struct {
	Provider Name
	Subject  string
	// Email is trimmed and lower case. It can be empty.
	Email string
	// EmailVerified reports whether the provider is authoritative for Email.
	EmailVerified bool
	// Name is set by Google only.
	Name string
	// RefreshToken is set by Apple only. It is stored for Revoke.
	RefreshToken string
}

// Provider is safe for concurrent use.
type Provider struct {
	name            Name
	endpoints       Endpoints
	clientID        string
	redirectURL     string
	scopes          []string
	authOptions     []oauth2.AuthCodeOption
	getClientSecret func() (string, error)
	isEmailVerified func(idtoken.Claims) bool
	verifier        *idtoken.Verifier
}

var httpClient = &http.Client{Timeout: requestTimeout}

func newVerifier(endpoints Endpoints, clientID string) *idtoken.Verifier {
	return idtoken.New(idtoken.Config{Issuer: endpoints.Issuer, KeysURL: endpoints.KeysURL, Audiences: []string{clientID}})
}

// BuildAuthURL returns the provider's sign-in page. loginHint can be empty.
func (p *Provider) BuildAuthURL(state, nonce, loginHint string) string {
	options := append(slices.Clone(p.authOptions), oauth2.SetAuthURLParam("nonce", nonce))
	if loginHint != "" {
		options = append(options, oauth2.SetAuthURLParam("login_hint", loginHint))
	}
	return p.buildOAuthConfig("").AuthCodeURL(state, options...)
}

// Exchange redeems the callback's code and verifies the ID token against the
// nonce that was passed to BuildAuthURL.
func (p *Provider) Exchange(ctx context.Context, code, nonce string) (Identity, error) {
	token, err := p.redeemCode(ctx, code)
	if err != nil {
		return Identity{}, err
	}
	rawIDToken, _ := token.Extra("id_token").(string)
	claims, err := p.verifier.Verify(ctx, rawIDToken, nonce)
	if errors.Is(err, idtoken.ErrInvalidToken) {
		return Identity{}, fmt.Errorf("%w: %s: %w", ErrRejected, p.name, err)
	}
	if err != nil {
		return Identity{}, fmt.Errorf("%w: %s: %w", ErrUnavailable, p.name, err)
	}
	claims.Email = strings.ToLower(strings.TrimSpace(claims.Email))
	return Identity{
		Provider:      p.name,
		Subject:       claims.Subject,
		Email:         claims.Email,
		EmailVerified: claims.Email != "" && p.isEmailVerified(claims),
		Name:          claims.Name,
		RefreshToken:  token.RefreshToken,
	}, nil
}

func (p *Provider) redeemCode(ctx context.Context, code string) (*oauth2.Token, error) {
	if code == "" {
		return nil, fmt.Errorf("%w: empty %s authorization code", ErrRejected, p.name)
	}
	clientSecret, err := p.getClientSecret()
	if err != nil {
		return nil, err
	}
	token, err := p.buildOAuthConfig(clientSecret).Exchange(context.WithValue(ctx, oauth2.HTTPClient, httpClient), code)
	// The text of a RetrieveError can quote the response body, so only its codes are kept.
	if failure, ok := errors.AsType[*oauth2.RetrieveError](err); ok {
		category := ErrUnavailable
		if failure.ErrorCode == "invalid_grant" {
			category = ErrRejected
		}
		return nil, fmt.Errorf("%w: %s token endpoint returned HTTP %d, error %q",
			category, p.name, failure.Response.StatusCode, failure.ErrorCode)
	}
	if err != nil {
		return nil, fmt.Errorf("%w: redeem %s authorization code: %w", ErrUnavailable, p.name, err)
	}
	return token, nil
}

func (p *Provider) buildOAuthConfig(clientSecret string) *oauth2.Config {
	return &oauth2.Config{
		ClientID:     p.clientID,
		ClientSecret: clientSecret,
		RedirectURL:  p.redirectURL,
		Scopes:       p.scopes,
		Endpoint: oauth2.Endpoint{
			AuthURL:  p.endpoints.AuthURL,
			TokenURL: p.endpoints.TokenURL,
			// Auto-detection would send the single-use code twice.
			AuthStyle: oauth2.AuthStyleInParams,
		},
	}
}
