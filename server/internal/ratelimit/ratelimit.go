// Package ratelimit counts requests in fixed windows. The counters are in
// PostgreSQL, so they hold across instances and while Redis is unreachable.
package ratelimit

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"tideleaf/server/internal/apperror"
	"tideleaf/server/internal/keyring"
)

// Rule allows Limit requests per subject in each Window.
type Rule struct {
	Name   string
	Limit  int
	Window time.Duration
}

// Limiter enforces rules.
type Limiter struct {
	DB   *gorm.DB
	Keys *keyring.Keyring
	Now  func() time.Time
}

// CountRequest returns a RateLimited error once subject has exceeded rule.
// Only a digest of subject is stored, since it may be an email or IP address.
func (l *Limiter) CountRequest(ctx context.Context, rule Rule, subject string) error {
	now := l.Now()
	var counter struct {
		RequestCount int
		ExpiresAt    time.Time
	}
	err := l.DB.WithContext(ctx).Raw(`
		INSERT INTO rate_limits AS stored (request_count, key_digest, expires_at) VALUES (1, ?, ?)
		ON CONFLICT (key_digest) DO UPDATE SET
			request_count = CASE WHEN stored.expires_at <= ? THEN 1 ELSE stored.request_count + 1 END,
			expires_at = CASE WHEN stored.expires_at <= ? THEN excluded.expires_at ELSE stored.expires_at END
		RETURNING request_count, expires_at`,
		l.Keys.ComputeDigest("rate limit", rule.Name, subject), now.Add(rule.Window), now, now,
	).Find(&counter).Error
	if err != nil {
		return fmt.Errorf("count request for rate limit %q: %w", rule.Name, err)
	}
	if counter.RequestCount > rule.Limit {
		return apperror.NewRateLimited(rule.Name, counter.ExpiresAt.Sub(now))
	}
	return nil
}

// DeleteExpired removes the counters whose window has ended.
func (l *Limiter) DeleteExpired(ctx context.Context, now time.Time) error {
	if err := l.DB.WithContext(ctx).Exec(`DELETE FROM rate_limits WHERE expires_at <= ?`, now).Error; err != nil {
		return fmt.Errorf("delete expired rate limits: %w", err)
	}
	return nil
}
