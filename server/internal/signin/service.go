// Package signin turns a mailed code or an Apple or Google authorization into a session.
package signin

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"gorm.io/gorm"

	"tideleaf/server/internal/account"
	"tideleaf/server/internal/job"
	"tideleaf/server/internal/keyring"
	"tideleaf/server/internal/providerauth"
	"tideleaf/server/internal/ratelimit"
)

// Mailer sends sign-in codes.
type Mailer interface {
	SendSignInCode(ctx context.Context, recipient, code string, lifetime time.Duration) error
}

// Provider is an OpenID Connect identity provider.
type Provider interface {
	BuildAuthURL(state, nonce, loginHint string) string
	Exchange(ctx context.Context, code, nonce string) (providerauth.Identity, error)
	Revoke(ctx context.Context, refreshToken string) error
}

// Service runs both sign-in flows.
type Service struct {
	DB        *gorm.DB
	Accounts  *account.Service
	Keys      *keyring.Keyring
	Limiter   *ratelimit.Limiter
	Jobs      *job.Queue
	Mailer    Mailer
	Providers map[providerauth.Name]Provider
	// IsRedirectAllowed reports whether an authorization code may be sent to uri.
	IsRedirectAllowed func(uri string) bool
	Logger            *slog.Logger
	Now               func() time.Time
}

// DeleteExpired removes the codes and authorizations that no longer have any effect.
func (s *Service) DeleteExpired(ctx context.Context, now time.Time) error {
	db := s.DB.WithContext(ctx)
	err := errors.Join(
		db.Delete(&signInCode{}, "expires_at <= ? AND daily_failures_expiry <= ?", now, now).Error,
		db.Delete(&authorization{}, "expires_at <= ?", now).Error,
	)
	if err != nil {
		return fmt.Errorf("delete expired sign-in state: %w", err)
	}
	return nil
}
