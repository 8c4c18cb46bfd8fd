package signin

import (
	"context"
	"crypto/hmac"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"golang.org/x/text/unicode/norm"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tideleaf/server/internal/account"
	"tideleaf/server/internal/apperror"
	"tideleaf/server/internal/job"
	"tideleaf/server/internal/mailer"
	"tideleaf/server/internal/random"
	"tideleaf/server/internal/ratelimit"
)

const (
	codeLength           = 6
	codeLifetime         = 10 * time.Minute
	maxFailureCount      = 5
	maxDailyFailureCount = 20
	dailyFailuresWindow  = 24 * time.Hour
)

var codeRequestLimit = ratelimit.Rule{Name: "sign-in codes per address", Limit: 5, Window: 15 * time.Minute}

// signInCode is the state of one address. It outlives each code, to count failures across codes.
type signInCode struct {
	Email string `gorm:"primaryKey"`
	// RequestID identifies the latest request to its job. It is nil once the code is used.
	RequestID *uuid.UUID
	// CodeDigest is nil until the job has generated the code, and once the code is used.
	CodeDigest          []byte
	ExpiresAt           time.Time
	FailureCount        int
	DailyFailureCount   int
	DailyFailuresExpiry time.Time
}

// RequestCode invalidates the address's previous code and enqueues a new one.
// It does not read the users table, so it cannot reveal who has an account.
func (s *Service) RequestCode(ctx context.Context, emailInput string) error {
	email, err := account.NormalizeEmail(emailInput)
	if err != nil {
		return err
	}
	if err := s.Limiter.CountRequest(ctx, codeRequestLimit, email); err != nil {
		return err
	}
	requestID := uuid.New()
	err = s.DB.WithContext(ctx).Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "email"}},
		DoUpdates: clause.AssignmentColumns([]string{"request_id", "code_digest", "expires_at", "failure_count"}),
	}).Create(&signInCode{Email: email, RequestID: &requestID, ExpiresAt: s.Now().Add(codeLifetime)}).Error
	if err != nil {
		return fmt.Errorf("store code request %s: %w", requestID, err)
	}
	if err := s.Jobs.Enqueue(ctx, job.SendSignInCode, requestID.String()); err != nil {
		return apperror.Wrap(err, apperror.Unavailable, "the job queue is unreachable")
	}
	return nil
}

// SendCode is the handler of job.SendSignInCode. It generates the code itself,
// so the code exists only in the mail. A replaced, used or expired request is ignored.
func (s *Service) SendCode(ctx context.Context, requestID string) error {
	code := random.NewString("0123456789", codeLength)
	var request signInCode
	update := s.DB.WithContext(ctx).Model(&request).Clauses(clause.Returning{}).
		Where("request_id = ? AND expires_at > ?", requestID, s.Now()).
		Updates(map[string]any{"code_digest": s.computeCodeDigest(requestID, code), "expires_at": s.Now().Add(codeLifetime)})
	if update.Error != nil {
		return fmt.Errorf("store code for request %s: %w", requestID, update.Error)
	}
	if update.RowsAffected == 0 {
		return nil
	}
	err := s.Mailer.SendSignInCode(ctx, request.Email, code, codeLifetime)
	if errors.Is(err, mailer.ErrInvalidRecipient) {
		s.Logger.WarnContext(ctx, "sign-in code not sent: the mail server refused the recipient", "requestId", requestID)
		return nil
	}
	return err
}

// VerifyCode signs the address in, creating its account if necessary. A
// non-empty linkToken also joins that pending provider identity to the account.
func (s *Service) VerifyCode(ctx context.Context, emailInput, codeInput, linkToken string) (account.Credentials, error) {
	email, err := account.NormalizeEmail(emailInput)
	if err != nil {
		return account.Credentials{}, err
	}
	code := strings.Join(strings.Fields(norm.NFKC.String(codeInput)), "")

	var credentials account.Credentials
	var isCorrect bool
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// An incorrect code returns nil here, so that its failure count commits.
		if isCorrect, err = s.attemptCode(tx, email, code); err != nil || !isCorrect {
			return err
		}
		user, _, err := account.FindOrCreateUser(tx, email)
		if err != nil {
			return err
		}
		if linkToken != "" {
			if err := s.completeLink(tx, linkToken, user); err != nil {
				return err
			}
		}
		credentials, err = s.Accounts.CreateSession(tx, user.ID)
		return err
	})
	if err == nil && !isCorrect {
		err = apperror.New(apperror.CodeIncorrect, "code is incorrect")
	}
	return credentials, err
}

// attemptCode consumes a correct code and counts an incorrect one. The row
// lock prevents concurrent attempts from exceeding the limits.
func (s *Service) attemptCode(tx *gorm.DB, email, code string) (isCorrect bool, err error) {
	var state signInCode
	if err := tx.Clauses(clause.Locking{Strength: "UPDATE"}).Find(&state, "email = ?", email).Error; err != nil {
		return false, fmt.Errorf("lock sign-in code: %w", err)
	}
	now := s.Now()
	if !now.Before(state.DailyFailuresExpiry) {
		state.DailyFailureCount = 0
	}
	if state.DailyFailureCount >= maxDailyFailureCount {
		return false, apperror.NewRateLimited("incorrect codes per address", state.DailyFailuresExpiry.Sub(now))
	}
	if state.RequestID == nil || !now.Before(state.ExpiresAt) || state.FailureCount >= maxFailureCount {
		return false, apperror.New(apperror.CodeExpired, "the address has no valid code; request a new one")
	}

	isCorrect = hmac.Equal(state.CodeDigest, s.computeCodeDigest(state.RequestID.String(), code))
	if isCorrect {
		state.RequestID, state.CodeDigest = nil, nil
	} else {
		if state.DailyFailureCount == 0 {
			state.DailyFailuresExpiry = now.Add(dailyFailuresWindow)
		}
		state.FailureCount++
		state.DailyFailureCount++
	}
	if err := tx.Save(&state).Error; err != nil {
		return false, fmt.Errorf("update sign-in code: %w", err)
	}
	return isCorrect, nil
}

func (s *Service) computeCodeDigest(requestID, code string) []byte {
	return s.Keys.ComputeDigest("sign-in code", requestID, code)
}
