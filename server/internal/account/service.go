package account

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tideleaf/server/internal/keyring"
	"tideleaf/server/internal/ratelimit"
	"tideleaf/server/internal/realtime"
)

var islandCodeReplacementLimit = ratelimit.Rule{Name: "island code replacements", Limit: 20, Window: time.Hour}

// Service manages profiles and sessions.
type Service struct {
	DB      *gorm.DB
	Keys    *keyring.Keyring
	Limiter *ratelimit.Limiter
	Hub     *realtime.Hub
	Now     func() time.Time
}

// ProfileUpdate holds the profile fields to change; nil leaves a field as it is.
type ProfileUpdate struct {
	DisplayName *string
	ThemeID     *string
}

// GetUser returns the caller's row.
func (s *Service) GetUser(ctx context.Context, userID uuid.UUID) (User, error) {
	return GetUser(s.DB.WithContext(ctx), userID)
}

// UpdateProfile changes what the user's friends see.
func (s *Service) UpdateProfile(ctx context.Context, userID uuid.UUID, update ProfileUpdate) error {
	columns := map[string]any{}
	if update.DisplayName != nil {
		displayName, err := normalizeDisplayName(*update.DisplayName)
		if err != nil {
			return err
		}
		columns["display_name"] = displayName
	}
	if update.ThemeID != nil {
		columns["theme_id"] = *update.ThemeID
	}
	return s.updateUser(ctx, userID, columns)
}

// ReplaceIslandCode gives the user a new random code.
func (s *Service) ReplaceIslandCode(ctx context.Context, userID uuid.UUID) error {
	if err := s.Limiter.CountRequest(ctx, islandCodeReplacementLimit, userID.String()); err != nil {
		return err
	}
	return s.updateUser(ctx, userID, map[string]any{"island_code": generateIslandCode()})
}

func (s *Service) updateUser(ctx context.Context, userID uuid.UUID, columns map[string]any) error {
	if err := s.DB.WithContext(ctx).Model(&User{}).Where("id = ?", userID).Updates(columns).Error; err != nil {
		return fmt.Errorf("update user %s: %w", userID, err)
	}
	s.Hub.NotifyUsers(realtime.AccountChanged, userID)
	return nil
}
