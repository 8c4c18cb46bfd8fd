package signin

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tideleaf/server/internal/account"
	"tideleaf/server/internal/apperror"
	"tideleaf/server/internal/providerauth"
)

// identity joins a provider's subject to a user. The address is not part of
// the key, because it can change or pass to another person.
type identity struct {
	Provider              providerauth.Name `gorm:"primaryKey"`
	Subject               string            `gorm:"primaryKey"`
	UserID                uuid.UUID
	EncryptedRefreshToken []byte
}

// tokenRevocation is a deleted account's refresh token that its provider has yet to revoke.
type tokenRevocation struct {
	ID                    uuid.UUID
	Provider              providerauth.Name
	EncryptedRefreshToken []byte
}

// resolveUser returns the owner of a known identity, or a new user for a
// verified address that has no account. Any other identity needs a mailed code.
func resolveUser(tx *gorm.DB, pending *authorization) (userID uuid.UUID, isResolved bool, err error) {
	var known identity
	lookup := tx.Find(&known, "provider = ? AND subject = ?", pending.Provider, pending.Subject)
	if lookup.Error != nil {
		return uuid.Nil, false, fmt.Errorf("get %s identity: %w", pending.Provider, lookup.Error)
	}
	if lookup.RowsAffected == 1 {
		return known.UserID, true, nil
	}
	if pending.Email, err = account.NormalizeEmail(pending.Email); err != nil {
		return uuid.Nil, false, apperror.New(apperror.AuthorizationInvalid, "%s supplied no email address", pending.Provider)
	}
	if !pending.IsEmailVerified {
		return uuid.Nil, false, nil
	}
	user, isCreated, err := account.FindOrCreateUser(tx, pending.Email)
	return user.ID, isCreated, err
}

func (s *Service) completeLink(tx *gorm.DB, linkToken string, user account.User) error {
	pending, err := s.takeAuthorization(tx, linkToken, awaitingEmailCode)
	if err != nil {
		return err
	}
	if pending.Email != user.Email {
		return apperror.New(apperror.AuthorizationInvalid, "linkToken belongs to another address")
	}
	return saveIdentity(tx, pending, user.ID)
}

func saveIdentity(tx *gorm.DB, pending authorization, userID uuid.UUID) error {
	err := tx.Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "provider"}, {Name: "subject"}},
		DoUpdates: clause.AssignmentColumns([]string{"encrypted_refresh_token"}),
		DoNothing: pending.EncryptedRefreshToken == nil,
	}).Create(&identity{pending.Provider, pending.Subject, userID, pending.EncryptedRefreshToken}).Error
	if err != nil {
		return fmt.Errorf("save %s identity of user %s: %w", pending.Provider, userID, err)
	}
	return nil
}

// ReleaseUser prepares the deletion of user in tx: it queues the refresh tokens
// for RevokeQueuedTokens and deletes the rows that are keyed by address.
func ReleaseUser(tx *gorm.DB, user account.User) error {
	err := errors.Join(
		tx.Exec(`
			INSERT INTO token_revocations (id, provider, encrypted_refresh_token)
			SELECT gen_random_uuid(), provider, encrypted_refresh_token FROM identities
			WHERE user_id = ? AND length(encrypted_refresh_token) > 0`, user.ID).Error,
		tx.Delete(&signInCode{}, "email = ?", user.Email).Error,
		tx.Delete(&authorization{}, "email = ?", user.Email).Error,
	)
	if err != nil {
		return fmt.Errorf("release sign-in state of user %s: %w", user.ID, err)
	}
	return nil
}

// RevokeQueuedTokens revokes the tokens of deleted accounts. One that fails stays queued.
func (s *Service) RevokeQueuedTokens(ctx context.Context) error {
	var revocations []tokenRevocation
	if err := s.DB.WithContext(ctx).Find(&revocations).Error; err != nil {
		return fmt.Errorf("list token revocations: %w", err)
	}
	var errs []error
	for _, revocation := range revocations {
		if err := s.revokeToken(ctx, revocation); err != nil {
			errs = append(errs, fmt.Errorf("revoke %s token %s: %w", revocation.Provider, revocation.ID, err))
		}
	}
	return errors.Join(errs...)
}

func (s *Service) revokeToken(ctx context.Context, revocation tokenRevocation) error {
	provider, err := s.getProvider(revocation.Provider)
	if err != nil {
		return err
	}
	refreshToken, err := s.Keys.Decrypt(revocation.EncryptedRefreshToken)
	if err != nil {
		// SERVER_SECRET has changed, so no retry can succeed.
		s.Logger.WarnContext(ctx, "refresh token not revoked", "provider", revocation.Provider, "error", err)
	} else if err := provider.Revoke(ctx, refreshToken); err != nil {
		return err
	}
	return s.DB.WithContext(ctx).Delete(&revocation).Error
}
