package signin

import (
	"context"
	"crypto/rand"
	"fmt"
	"net/url"

	"golang.org/x/oauth2"
	"gorm.io/gorm"

	"tideleaf/server/internal/account"
	"tideleaf/server/internal/apperror"
	"tideleaf/server/internal/providerauth"
)

// AuthorizationRequest is the app's OAuth request, with an S256 PKCE challenge.
type AuthorizationRequest struct {
	Provider      providerauth.Name
	RedirectURI   string
	State         string
	CodeChallenge string
	LoginHint     string
}

// ProviderResponse is what the provider sends to the callback route.
type ProviderResponse struct {
	Provider providerauth.Name
	State    string
	Code     string
	Error    string
}

// ProviderResult holds either Credentials or the LinkToken to send with a code mailed to Email.
type ProviderResult struct {
	Credentials account.Credentials
	Email       string
	LinkToken   string
}

// StartAuthorization returns the URL of the provider's sign-in page.
func (s *Service) StartAuthorization(ctx context.Context, request AuthorizationRequest) (string, error) {
	provider, err := s.getProvider(request.Provider)
	if err != nil {
		return "", err
	}
	if !s.IsRedirectAllowed(request.RedirectURI) {
		return "", apperror.New(apperror.InvalidRequest, "redirect_uri is not in APP_REDIRECT_URIS")
	}
	nonce := rand.Text()
	state, err := s.storeAuthorization(s.DB.WithContext(ctx), authorization{
		Provider:      request.Provider,
		RedirectURI:   request.RedirectURI,
		AppState:      request.State,
		CodeChallenge: request.CodeChallenge,
		Nonce:         nonce,
	}, awaitingProvider)
	if err != nil {
		return "", err
	}
	return provider.BuildAuthURL(state, nonce, request.LoginHint), nil
}

// ReceiveProviderResponse returns the app's redirect URI with an authorization code or an OAuth error.
func (s *Service) ReceiveProviderResponse(ctx context.Context, response ProviderResponse) (string, error) {
	pending, err := s.takeAuthorization(s.DB.WithContext(ctx), response.State, awaitingProvider)
	if err != nil {
		return "", err
	}
	if pending.Provider != response.Provider {
		return "", apperror.New(apperror.AuthorizationInvalid, "the state belongs to provider %s", pending.Provider)
	}
	redirectURL, err := url.Parse(pending.RedirectURI)
	if err != nil {
		return "", fmt.Errorf("parse redirect URI: %w", err)
	}

	query := redirectURL.Query()
	query.Set("state", pending.AppState)
	if response.Error != "" {
		query.Set("error", "access_denied")
	} else if code, err := s.issueAuthorizationCode(ctx, pending, response.Code); err != nil {
		s.Logger.WarnContext(ctx, "provider sign-in failed", "provider", pending.Provider, "error", err)
		query.Set("error", "server_error")
	} else {
		query.Set("code", code)
	}
	redirectURL.RawQuery = query.Encode()
	return redirectURL.String(), nil
}

func (s *Service) issueAuthorizationCode(ctx context.Context, pending authorization, providerCode string) (string, error) {
	provider, err := s.getProvider(pending.Provider)
	if err != nil {
		return "", err
	}
	verified, err := provider.Exchange(ctx, providerCode, pending.Nonce)
	if err != nil {
		return "", err
	}
	pending.Subject = verified.Subject
	pending.Email = verified.Email
	pending.IsEmailVerified = verified.EmailVerified
	pending.EncryptedRefreshToken = s.Keys.Encrypt(verified.RefreshToken)
	return s.storeAuthorization(s.DB.WithContext(ctx), pending, awaitingApp)
}

// ExchangeAuthorizationCode finishes the flow. An incorrect codeVerifier also consumes the code.
func (s *Service) ExchangeAuthorizationCode(ctx context.Context, code, codeVerifier string) (ProviderResult, error) {
	pending, err := s.takeAuthorization(s.DB.WithContext(ctx), code, awaitingApp)
	if err != nil {
		return ProviderResult{}, err
	}
	if oauth2.S256ChallengeFromVerifier(codeVerifier) != pending.CodeChallenge {
		return ProviderResult{}, apperror.New(apperror.AuthorizationInvalid, "codeVerifier does not match code_challenge")
	}

	var result ProviderResult
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		userID, isResolved, err := resolveUser(tx, &pending)
		if err != nil {
			return err
		}
		if !isResolved {
			result.Email = pending.Email
			result.LinkToken, err = s.storeAuthorization(tx, pending, awaitingEmailCode)
			return err
		}
		if err := saveIdentity(tx, pending, userID); err != nil {
			return err
		}
		result.Credentials, err = s.Accounts.CreateSession(tx, userID)
		return err
	})
	return result, err
}

func (s *Service) getProvider(name providerauth.Name) (Provider, error) {
	provider, isConfigured := s.Providers[name]
	if !isConfigured {
		return nil, apperror.New(apperror.ProviderUnavailable, "provider %s is not configured", name)
	}
	return provider, nil
}
