package httpapi

import (
	"context"

	"tideleaf/server/internal/httpapi/openapi"
	"tideleaf/server/internal/providerauth"
	"tideleaf/server/internal/signin"
)

func (a *API) RequestSignInCode(
	ctx context.Context, request openapi.RequestSignInCodeRequestObject,
) (openapi.RequestSignInCodeResponseObject, error) {
	ctx, _ = unwrapContext(ctx)
	return openapi.RequestSignInCode204Response{}, a.SignIn.RequestCode(ctx, request.Body.Email)
}

func (a *API) VerifySignInCode(
	ctx context.Context, request openapi.VerifySignInCodeRequestObject,
) (openapi.VerifySignInCodeResponseObject, error) {
	ctx, _ = unwrapContext(ctx)
	credentials, err := a.SignIn.VerifyCode(ctx, request.Body.Email, request.Body.Code, getOrEmpty(request.Body.LinkToken))
	if err != nil {
		return nil, err
	}
	session, err := a.BuildSession(ctx, credentials)
	return openapi.VerifySignInCode200JSONResponse(session), err
}

func (a *API) StartProviderSignIn(
	ctx context.Context, request openapi.StartProviderSignInRequestObject,
) (openapi.StartProviderSignInResponseObject, error) {
	ctx, _ = unwrapContext(ctx)
	location, err := a.SignIn.StartAuthorization(ctx, signin.AuthorizationRequest{
		Provider:      providerauth.Name(request.Provider),
		RedirectURI:   request.Params.RedirectURI,
		State:         request.Params.State,
		CodeChallenge: request.Params.CodeChallenge,
		LoginHint:     getOrEmpty(request.Params.LoginHint),
	})
	return newRedirect(location), err
}

func (a *API) ReceiveProviderRedirect(
	ctx context.Context, request openapi.ReceiveProviderRedirectRequestObject,
) (openapi.ReceiveProviderRedirectResponseObject, error) {
	return a.receiveProviderResponse(ctx, request.Provider, request.Params.State, request.Params.Code, request.Params.Error)
}

func (a *API) ReceiveProviderForm(
	ctx context.Context, request openapi.ReceiveProviderFormRequestObject,
) (openapi.ReceiveProviderFormResponseObject, error) {
	return a.receiveProviderResponse(ctx, request.Provider, request.Body.State, request.Body.Code, request.Body.Error)
}

func (a *API) receiveProviderResponse(
	ctx context.Context, provider openapi.Provider, state string, code, errorCode *string,
) (openapi.RedirectResponse, error) {
	ctx, _ = unwrapContext(ctx)
	location, err := a.SignIn.ReceiveProviderResponse(ctx, signin.ProviderResponse{
		Provider: providerauth.Name(provider), State: state, Code: getOrEmpty(code), Error: getOrEmpty(errorCode),
	})
	return newRedirect(location), err
}

func (a *API) ExchangeAuthorizationCode(
	ctx context.Context, request openapi.ExchangeAuthorizationCodeRequestObject,
) (openapi.ExchangeAuthorizationCodeResponseObject, error) {
	ctx, _ = unwrapContext(ctx)
	result, err := a.SignIn.ExchangeAuthorizationCode(ctx, request.Body.AuthorizationCode, request.Body.CodeVerifier)
	if err != nil {
		return nil, err
	}
	if result.LinkToken != "" {
		link := openapi.PendingLink{Email: result.Email, LinkToken: result.LinkToken}
		return openapi.ExchangeAuthorizationCode200JSONResponse{Link: &link}, nil
	}
	session, err := a.BuildSession(ctx, result.Credentials)
	return openapi.ExchangeAuthorizationCode200JSONResponse{Session: &session}, err
}

func (a *API) SignOut(
	ctx context.Context, _ openapi.SignOutRequestObject,
) (openapi.SignOutResponseObject, error) {
	ctx, session := unwrapContext(ctx)
	return openapi.SignOut204Response{}, a.Accounts.RevokeSession(ctx, session)
}

func (a *API) GetAssetLinks(context.Context, openapi.GetAssetLinksRequestObject) (openapi.GetAssetLinksResponseObject, error) {
	if len(a.Config.AndroidCertFingerprints) == 0 {
		return openapi.GetAssetLinks200JSONResponse{}, nil
	}
	return openapi.GetAssetLinks200JSONResponse{{
		"relation": []string{"delegate_permission/common.handle_all_urls"},
		"target": map[string]any{
			"namespace":                "android_app",
			"package_name":             a.Config.AndroidPackageName,
			"sha256_cert_fingerprints": a.Config.AndroidCertFingerprints,
		},
	}}, nil
}

func newRedirect(location string) openapi.RedirectResponse {
	return openapi.RedirectResponse{Headers: openapi.RedirectResponseHeaders{Location: location}}
}

func getOrEmpty(value *string) string {
	if value == nil {
		return ""
	}
	return *value
}
