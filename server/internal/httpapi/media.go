package httpapi

import (
	"context"
	"io"

	"tideleaf/server/internal/httpapi/openapi"
	"tideleaf/server/internal/media"
)

func (a *API) UploadPhoto(
	ctx context.Context, request openapi.UploadPhotoRequestObject,
) (openapi.UploadPhotoResponseObject, error) {
	body, err := a.uploadImage(ctx, media.Photo, request.ID, request.Body)
	return openapi.UploadPhoto200JSONResponse{UploadJSONResponse: body}, err
}

func (a *API) UploadPostcard(
	ctx context.Context, request openapi.UploadPostcardRequestObject,
) (openapi.UploadPostcardResponseObject, error) {
	body, err := a.uploadImage(ctx, media.Postcard, request.ID, request.Body)
	return openapi.UploadPostcard200JSONResponse{UploadJSONResponse: body}, err
}

func (a *API) DownloadPhoto(
	ctx context.Context, request openapi.DownloadPhotoRequestObject,
) (openapi.DownloadPhotoResponseObject, error) {
	ctx, session := unwrapContext(ctx)
	body, err := a.downloadImage(ctx, media.Reference{UserID: session.UserID, Kind: media.Photo, ID: request.ID})
	return openapi.DownloadPhoto200ImageResponse{ImageImageResponse: body}, err
}

func (a *API) DownloadPostcard(
	ctx context.Context, request openapi.DownloadPostcardRequestObject,
) (openapi.DownloadPostcardResponseObject, error) {
	ctx, session := unwrapContext(ctx)
	ownerID, err := a.Letters.GetPostcardOwner(ctx, session.UserID, request.ID)
	if err != nil {
		return nil, err
	}
	body, err := a.downloadImage(ctx, media.Reference{UserID: ownerID, Kind: media.Postcard, ID: request.ID})
	return openapi.DownloadPostcard200ImageResponse{ImageImageResponse: body}, err
}

func (a *API) uploadImage(ctx context.Context, kind media.Kind, id string, body io.Reader) (openapi.UploadJSONResponse, error) {
	ctx, session := unwrapContext(ctx)
	data, err := io.ReadAll(body)
	if err != nil {
		return openapi.UploadJSONResponse{}, convertRequestError(err)
	}
	err = a.Media.Upload(ctx, media.Reference{UserID: session.UserID, Kind: kind, ID: id}, data)
	return openapi.UploadJSONResponse{RemoteID: id}, err
}

// downloadImage leaves closing the object to the generated response writer.
func (a *API) downloadImage(ctx context.Context, reference media.Reference) (openapi.ImageImageResponse, error) {
	object, err := a.Media.Download(ctx, reference)
	return openapi.ImageImageResponse{Body: object.Body, ContentType: object.ContentType, ContentLength: object.Size}, err
}
