package account

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"tideleaf/server/internal/apperror"
	"tideleaf/server/internal/realtime"
)

const sessionLifetime = 365 * 24 * time.Hour

// Session is a row of the sessions table. A token works only while its row
// exists, which makes revocation immediate on every instance.
type Session struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	ExpiresAt time.Time
}

// Credentials is the result of a sign-in.
type Credentials struct {
	UserID uuid.UUID
	Token  string
}

// CreateSession stores a session for userID in tx and signs its token.
func (s *Service) CreateSession(tx *gorm.DB, userID uuid.UUID) (Credentials, error) {
	session := Session{ID: uuid.New(), UserID: userID, ExpiresAt: s.Now().Add(sessionLifetime)}
	if err := tx.Create(&session).Error; err != nil {
		return Credentials{}, fmt.Errorf("create session for user %s: %w", userID, err)
	}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		ID:        session.ID.String(),
		Subject:   userID.String(),
		ExpiresAt: jwt.NewNumericDate(session.ExpiresAt),
	}).SignedString(s.Keys.SessionKey)
	if err != nil {
		return Credentials{}, fmt.Errorf("sign token for user %s: %w", userID, err)
	}
	return Credentials{UserID: userID, Token: token}, nil
}

// Authenticate returns the session of token, or an Unauthorized error.
func (s *Service) Authenticate(ctx context.Context, token string) (Session, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.Keys.SessionKey, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}), jwt.WithExpirationRequired(), jwt.WithTimeFunc(s.Now))
	if err != nil {
		return Session{}, apperror.New(apperror.Unauthorized, "the bearer token is missing, invalid or expired")
	}
	var session Session
	err = s.DB.WithContext(ctx).Take(&session, "id = ?", claims.ID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Session{}, apperror.New(apperror.Unauthorized, "the session is revoked")
	}
	if err != nil {
		return Session{}, fmt.Errorf("get session of user %s: %w", claims.Subject, err)
	}
	return session, nil
}

// RevokeSession deletes session and closes its sockets.
func (s *Service) RevokeSession(ctx context.Context, session Session) error {
	if err := s.DB.WithContext(ctx).Delete(&session).Error; err != nil {
		return fmt.Errorf("delete session of user %s: %w", session.UserID, err)
	}
	s.Hub.NotifyUsers(realtime.SessionRevoked, session.UserID)
	return nil
}

// DeleteExpiredSessions removes the sessions whose tokens have expired.
func (s *Service) DeleteExpiredSessions(ctx context.Context, now time.Time) error {
	if err := s.DB.WithContext(ctx).Delete(&Session{}, "expires_at <= ?", now).Error; err != nil {
		return fmt.Errorf("delete expired sessions: %w", err)
	}
	return nil
}
