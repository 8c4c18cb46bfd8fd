package httpapi

import (
	"context"

	"github.com/google/uuid"

	"tideleaf/server/internal/account"
	"tideleaf/server/internal/httpapi/openapi"
)

func (a *API) GetAccount(
	ctx context.Context, _ openapi.GetAccountRequestObject,
) (openapi.GetAccountResponseObject, error) {
	ctx, session := unwrapContext(ctx)
	body, err := a.buildAccount(ctx, session.UserID)
	return openapi.GetAccount200JSONResponse{AccountJSONResponse: openapi.AccountJSONResponse(body)}, err
}

func (a *API) UpdateAccount(
	ctx context.Context, request openapi.UpdateAccountRequestObject,
) (openapi.UpdateAccountResponseObject, error) {
	ctx, session := unwrapContext(ctx)
	if err := a.Accounts.UpdateProfile(ctx, session.UserID, account.ProfileUpdate(*request.Body)); err != nil {
		return nil, err
	}
	body, err := a.buildAccount(ctx, session.UserID)
	return openapi.UpdateAccount200JSONResponse{AccountJSONResponse: openapi.AccountJSONResponse(body)}, err
}

func (a *API) ReplaceIslandCode(
	ctx context.Context, _ openapi.ReplaceIslandCodeRequestObject,
) (openapi.ReplaceIslandCodeResponseObject, error) {
	ctx, session := unwrapContext(ctx)
	if err := a.Accounts.ReplaceIslandCode(ctx, session.UserID); err != nil {
		return nil, err
	}
	body, err := a.buildAccount(ctx, session.UserID)
	return openapi.ReplaceIslandCode200JSONResponse{AccountJSONResponse: openapi.AccountJSONResponse(body)}, err
}

func (a *API) DeleteAccount(
	ctx context.Context, _ openapi.DeleteAccountRequestObject,
) (openapi.DeleteAccountResponseObject, error) {
	ctx, session := unwrapContext(ctx)
	return openapi.DeleteAccount204Response{}, a.Erasure.DeleteAccount(ctx, session.UserID)
}

// BuildSession returns the response body of a sign-in.
func (s Services) BuildSession(ctx context.Context, credentials account.Credentials) (openapi.Session, error) {
	body, err := s.buildAccount(ctx, credentials.UserID)
	return openapi.Session{Token: credentials.Token, Account: body}, err
}

func (s Services) buildAccount(ctx context.Context, userID uuid.UUID) (openapi.Account, error) {
	user, err := s.Accounts.GetUser(ctx, userID)
	if err != nil {
		return openapi.Account{}, err
	}
	current, err := s.Entitlements.GetEntitlement(ctx, userID)
	if err != nil {
		return openapi.Account{}, err
	}
	usedBytes, err := s.Media.GetUsedBytes(ctx, userID)
	return openapi.Account{
		ID:          user.ID,
		Email:       user.Email,
		DisplayName: user.DisplayName,
		ThemeID:     user.ThemeID,
		IslandCode:  user.IslandCode,
		Entitlement: openapi.Entitlement(ConvertEntitlement(current)),
		Storage:     openapi.Storage{UsedBytes: usedBytes, QuotaBytes: s.Media.QuotaBytes},
	}, err
}
