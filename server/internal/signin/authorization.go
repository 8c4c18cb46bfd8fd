package signin

import (
	"crypto/rand"
	"fmt"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tideleaf/server/internal/apperror"
	"tideleaf/server/internal/providerauth"
)

// stage is a step of provider sign-in. Each stage has its own single-use token.
type stage struct {
	name     string
	lifetime time.Duration
}

var (
	// The token is the state parameter sent to the provider.
	awaitingProvider = stage{"state", 15 * time.Minute}
	// The token is the authorization code sent to the app.
	awaitingApp = stage{"authorization code", 5 * time.Minute}
	// The token is the link token, which the app returns with a mailed code.
	awaitingEmailCode = stage{"link token", 20 * time.Minute}
)

// authorization is a provider sign-in in progress.
type authorization struct {
	TokenDigest   []byte `gorm:"primaryKey"`
	Provider      providerauth.Name
	RedirectURI   string
	AppState      string
	CodeChallenge string
	Nonce         string
	// The identity is known after the awaitingProvider stage.
	Subject               string
	Email                 string
	IsEmailVerified       bool
	EncryptedRefreshToken []byte
	ExpiresAt             time.Time
}

// storeAuthorization returns the token that takes pending out of next again.
func (s *Service) storeAuthorization(db *gorm.DB, pending authorization, next stage) (string, error) {
	token := rand.Text()
	pending.TokenDigest = s.Keys.ComputeDigest(next.name, token)
	pending.ExpiresAt = s.Now().Add(next.lifetime)
	if err := db.Create(&pending).Error; err != nil {
		return "", fmt.Errorf("store %s %s: %w", pending.Provider, next.name, err)
	}
	return token, nil
}

// takeAuthorization deletes and returns the authorization that token identifies at current.
func (s *Service) takeAuthorization(db *gorm.DB, token string, current stage) (authorization, error) {
	var pending authorization
	deletion := db.Clauses(clause.Returning{}).
		Where("token_digest = ? AND expires_at > ?", s.Keys.ComputeDigest(current.name, token), s.Now()).Delete(&pending)
	if deletion.Error != nil {
		return authorization{}, fmt.Errorf("take %s: %w", current.name, deletion.Error)
	}
	if deletion.RowsAffected == 0 {
		return authorization{}, apperror.New(apperror.AuthorizationInvalid, "the %s is unknown, used or expired", current.name)
	}
	return pending, nil
}
