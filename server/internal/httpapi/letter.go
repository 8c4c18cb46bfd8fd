package httpapi

import (
	"context"

	"tideleaf/server/internal/httpapi/openapi"
	"tideleaf/server/internal/letter"
)

func (a *API) SendLetter(
	ctx context.Context, request openapi.SendLetterRequestObject,
) (openapi.SendLetterResponseObject, error) {
	ctx, session := unwrapContext(ctx)
	sent, err := a.Letters.Send(ctx, letter.Draft{
		ID:          request.Body.ID,
		SenderID:    session.UserID,
		RecipientID: request.Body.ToUserID,
		Body:        request.Body.Body,
		PostcardID:  request.Body.PostcardID,
	})
	return openapi.SendLetter200JSONResponse(convertLetter(sent)), err
}

func (a *API) ListLetters(
	ctx context.Context, request openapi.ListLettersRequestObject,
) (openapi.ListLettersResponseObject, error) {
	ctx, session := unwrapContext(ctx)
	page, err := a.Letters.ListLetters(ctx, session.UserID, getOrEmpty(request.Params.Since))
	return openapi.ListLetters200JSONResponse{
		Letters: convertAll(page.Letters, convertLetter), Cursor: page.Cursor, HasMore: page.HasMore,
	}, err
}

func (a *API) MarkLetterRead(
	ctx context.Context, request openapi.MarkLetterReadRequestObject,
) (openapi.MarkLetterReadResponseObject, error) {
	ctx, session := unwrapContext(ctx)
	return openapi.MarkLetterRead204Response{}, a.Letters.MarkRead(ctx, session.UserID, request.ID)
}

func convertLetter(source letter.Letter) openapi.Letter {
	target := openapi.Letter{
		ID:            source.ID,
		Direction:     openapi.LetterDirectionSent,
		FromUserID:    source.UserID,
		ToUserID:      source.CorrespondentID,
		Correspondent: openapi.Correspondent{DisplayName: source.CorrespondentDisplayName, ThemeID: source.CorrespondentThemeID},
		Body:          source.Body,
		PostcardID:    source.PostcardID,
		SentAt:        source.SentAt.UnixMilli(),
	}
	if source.IsReceived {
		target.Direction, target.FromUserID, target.ToUserID = openapi.LetterDirectionReceived, source.CorrespondentID, source.UserID
	}
	if source.ReadAt != nil {
		target.ReadAt = new(source.ReadAt.UnixMilli())
	}
	return target
}
