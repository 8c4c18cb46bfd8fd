package letter

import (
	"context"
	"fmt"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tideleaf/server/internal/account"
	"tideleaf/server/internal/apperror"
	"tideleaf/server/internal/friend"
	"tideleaf/server/internal/job"
	"tideleaf/server/internal/media"
	"tideleaf/server/internal/ratelimit"
	"tideleaf/server/internal/realtime"
)

// maxBodyLength counts code points, as the app does.
const maxBodyLength = 2000

var sendLimit = ratelimit.Rule{Name: "letters per account", Limit: 120, Window: time.Hour}

// Draft is a letter to send. The client chooses ID, which makes a retry recognizable.
type Draft struct {
	ID          uuid.UUID
	SenderID    uuid.UUID
	RecipientID uuid.UUID
	Body        string
	PostcardID  *string
}

// Send commits the letter, enqueues its delivery and returns the sender's copy.
func (s *Service) Send(ctx context.Context, draft Draft) (Letter, error) {
	draft.Body = strings.ReplaceAll(draft.Body, "\x00", "") // PostgreSQL text cannot hold NUL.
	if length := utf8.RuneCountInString(draft.Body); length > maxBodyLength {
		return Letter{}, apperror.New(apperror.LetterTooLong, "body has %d characters, expected at most %d", length, maxBodyLength)
	}
	if strings.TrimSpace(draft.Body) == "" && draft.PostcardID == nil {
		return Letter{}, apperror.New(apperror.LetterEmpty, "body is blank and postcardId is null")
	}
	if err := s.Limiter.CountRequest(ctx, sendLimit, draft.SenderID.String()); err != nil {
		return Letter{}, err
	}

	var sent Letter
	var isRetry bool
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := account.LockUsers(tx, draft.SenderID, draft.RecipientID); err != nil {
			return err
		}
		existing, exists, err := findLetter(tx, draft.SenderID, draft.ID)
		if err != nil || exists && !existing.IsReceived {
			sent, isRetry = existing, true
			return err
		}
		if err := storeCopies(tx, draft, s.Now()); err != nil {
			return err
		}
		sent, _, err = findLetter(tx, draft.SenderID, draft.ID)
		return err
	})
	if err != nil {
		return Letter{}, fmt.Errorf("send letter %s from user %s: %w", draft.ID, draft.SenderID, err)
	}
	if !isRetry {
		s.Jobs.EnqueueOrLog(ctx, job.DeliverLetter, draft.ID.String())
	}
	return sent, nil
}

func storeCopies(tx *gorm.DB, draft Draft, now time.Time) error {
	relation, err := friend.GetRelation(tx, draft.SenderID, draft.RecipientID)
	if err != nil {
		return err
	}
	if !relation.IsFriend || relation.HasBlocked {
		return apperror.New(apperror.NotFriends, "user %s is not an active friend", draft.RecipientID)
	}
	if err := validateIDs(tx, draft); err != nil {
		return err
	}

	copies := []Letter{{UserID: draft.SenderID, CorrespondentID: draft.RecipientID}}
	if !relation.IsBlocked {
		copies = append(copies, Letter{UserID: draft.RecipientID, CorrespondentID: draft.SenderID, IsReceived: true})
	}
	for index := range copies {
		row := &copies[index]
		row.ID, row.Body, row.PostcardID, row.SentAt = draft.ID, draft.Body, draft.PostcardID, now
		if row.Version, err = incrementVersion(tx, row.UserID); err != nil {
			return err
		}
	}
	return tx.Create(&copies).Error
}

// validateIDs requires an unused letter ID, and a postcard ID that the sender has uploaded.
func validateIDs(tx *gorm.DB, draft Draft) error {
	var copyCount int64
	if err := tx.Model(&Letter{}).Where("id = ?", draft.ID).Count(&copyCount).Error; err != nil {
		return err
	}
	if copyCount > 0 {
		return apperror.New(apperror.InvalidRequest, "id %s belongs to another letter", draft.ID)
	}
	if draft.PostcardID == nil {
		return nil
	}
	exists, err := media.HasImage(tx, media.Reference{UserID: draft.SenderID, Kind: media.Postcard, ID: *draft.PostcardID})
	if err == nil && !exists {
		return apperror.New(apperror.PostcardNotFound, "postcard %s is not uploaded", *draft.PostcardID)
	}
	return err
}

// Deliver is the handler of job.DeliverLetter. It tells the open apps of each copy's owner to fetch it.
func (s *Service) Deliver(ctx context.Context, letterID string) error {
	var copies []Letter
	err := s.DB.WithContext(ctx).Select("user_id", "is_received").Order("is_received DESC").Find(&copies, "id = ?", letterID).Error
	if err != nil {
		return fmt.Errorf("get copies of letter %s: %w", letterID, err)
	}
	for _, row := range copies {
		event := realtime.Event{UserID: row.UserID, Type: realtime.LettersChanged}
		if row.IsReceived {
			event.Type, event.LetterID = realtime.LetterArrived, letterID
		}
		if err := s.Hub.Publish(ctx, event); err != nil {
			return err
		}
	}
	return nil
}
