package httpapi

import (
	"context"

	"tideleaf/server/internal/entitlement"
	"tideleaf/server/internal/httpapi/openapi"
	"tideleaf/server/internal/purchase"
)

var stores = map[openapi.Store]purchase.Store{
	openapi.StoreAppStore:  purchase.AppStore,
	openapi.StorePlayStore: purchase.PlayStore,
}

func (a *API) GetEntitlement(
	ctx context.Context, _ openapi.GetEntitlementRequestObject,
) (openapi.GetEntitlementResponseObject, error) {
	ctx, session := unwrapContext(ctx)
	current, err := a.Entitlements.GetEntitlement(ctx, session.UserID)
	return openapi.GetEntitlement200JSONResponse{EntitlementJSONResponse: ConvertEntitlement(current)}, err
}

func (a *API) SubmitReceipt(
	ctx context.Context, request openapi.SubmitReceiptRequestObject,
) (openapi.SubmitReceiptResponseObject, error) {
	ctx, session := unwrapContext(ctx)
	current, err := a.Entitlements.SubmitReceipt(ctx, session.UserID, stores[request.Body.Store], request.Body.Receipt)
	return openapi.SubmitReceipt200JSONResponse{EntitlementJSONResponse: ConvertEntitlement(current)}, err
}

func (a *API) ReceiveAppStoreNotification(
	ctx context.Context, request openapi.ReceiveAppStoreNotificationRequestObject,
) (openapi.ReceiveAppStoreNotificationResponseObject, error) {
	ctx, _ = unwrapContext(ctx)
	err := a.Entitlements.ReceiveAppStoreNotification(ctx, request.Body.SignedPayload)
	return openapi.ReceiveAppStoreNotification204Response{}, err
}

func (a *API) ReceivePlayStoreNotification(
	ctx context.Context, request openapi.ReceivePlayStoreNotificationRequestObject,
) (openapi.ReceivePlayStoreNotificationResponseObject, error) {
	ctx, _ = unwrapContext(ctx)
	err := a.Entitlements.ReceivePlayStoreNotification(ctx, request.Body.Message.Data)
	return openapi.ReceivePlayStoreNotification204Response{}, err
}

// ConvertEntitlement returns the response body for current.
func ConvertEntitlement(current entitlement.Entitlement) openapi.EntitlementJSONResponse {
	if !current.IsPro {
		return openapi.EntitlementJSONResponse{}
	}
	return openapi.EntitlementJSONResponse{IsPro: true, ExpiresAt: new(current.ExpiresAt.UnixMilli()), ProductID: &current.ProductID}
}
