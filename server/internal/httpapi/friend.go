package httpapi

import (
	"context"

	"tideleaf/server/internal/friend"
	"tideleaf/server/internal/httpapi/openapi"
)

func (a *API) ListFriends(
	ctx context.Context, _ openapi.ListFriendsRequestObject,
) (openapi.ListFriendsResponseObject, error) {
	ctx, session := unwrapContext(ctx)
	friends, err := a.Friends.ListFriends(ctx, session.UserID)
	return openapi.ListFriends200JSONResponse{Friends: convertAll(friends, convertFriend)}, err
}

func (a *API) AddFriend(
	ctx context.Context, request openapi.AddFriendRequestObject,
) (openapi.AddFriendResponseObject, error) {
	ctx, session := unwrapContext(ctx)
	added, err := a.Friends.AddFriend(ctx, session.UserID, request.Body.IslandCode)
	return openapi.AddFriend200JSONResponse(convertFriend(added)), err
}

func (a *API) RemoveFriend(
	ctx context.Context, request openapi.RemoveFriendRequestObject,
) (openapi.RemoveFriendResponseObject, error) {
	ctx, session := unwrapContext(ctx)
	return openapi.RemoveFriend204Response{}, a.Friends.RemoveFriend(ctx, session.UserID, request.UserID)
}

func (a *API) BlockFriend(
	ctx context.Context, request openapi.BlockFriendRequestObject,
) (openapi.BlockFriendResponseObject, error) {
	ctx, session := unwrapContext(ctx)
	return openapi.BlockFriend204Response{}, a.Friends.Block(ctx, session.UserID, request.Body.UserID)
}

func (a *API) UnblockFriend(
	ctx context.Context, request openapi.UnblockFriendRequestObject,
) (openapi.UnblockFriendResponseObject, error) {
	ctx, session := unwrapContext(ctx)
	return openapi.UnblockFriend204Response{}, a.Friends.Unblock(ctx, session.UserID, request.Body.UserID)
}

func convertFriend(source friend.Friend) openapi.Friend {
	status := openapi.FriendStatusActive
	if source.IsBlocked {
		status = openapi.FriendStatusBlocked
	}
	return openapi.Friend{UserID: source.UserID, DisplayName: source.DisplayName, ThemeID: source.ThemeID, Status: status}
}

// convertAll never returns nil, which would be encoded as null.
func convertAll[Source, Target any](sources []Source, convert func(Source) Target) []Target {
	targets := make([]Target, len(sources))
	for index, source := range sources {
		targets[index] = convert(source)
	}
	return targets
}
