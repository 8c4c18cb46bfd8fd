package httpapi_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tideleaf/server/api"
	"tideleaf/server/dev/fake"
	"tideleaf/server/internal/httpapi/openapi"
	"tideleaf/server/internal/testutil"
)

// isolationScenario has two friends with data of every kind, and an unrelated Pro user.
type isolationScenario struct {
	owner, friend, blocked, stranger *testutil.User
	letterID                         uuid.UUID
	receipt                          string
}

func newIsolationScenario(t *testing.T, server *testutil.Server, prefix string) isolationScenario {
	t.Helper()
	s := isolationScenario{
		owner: server.SignIn(prefix + "owner"), friend: server.SignInPro(prefix + "friend"),
		blocked: server.SignInPro(prefix + "blocked"), stranger: server.SignInPro(prefix + "stranger"),
		receipt: fake.Receipt{PurchaseID: prefix, ProductID: "pro_monthly", ExpiresAt: time.Now().Add(testutil.Day)}.String(),
	}
	s.owner.Post("/entitlement/receipts", testutil.JSON{"store": "appStore", "receipt": s.receipt}).RequireSuccess()
	s.owner.AddFriend(s.friend).RequireSuccess()
	s.owner.AddFriend(s.blocked).RequireSuccess()
	s.owner.Block(s.blocked)
	s.owner.NewDevice().Sync(testutil.BuildEntry("entry", 1, "private text", "photo"))
	s.owner.Upload("/photos/photo", testutil.EncodePNG(t, 1)).RequireSuccess()
	s.owner.SendPostcard(s.friend, "postcard", testutil.EncodePNG(t, 1)).RequireSuccess()
	s.letterID = testutil.Decode[openapi.Letter](s.friend.SendLetter(s.owner, "private text")).ID
	return s
}

// captureOwnerState returns everything that the owner can read.
func (s isolationScenario) captureOwnerState() []any {
	return []any{
		s.owner.GetAccount(), s.owner.ListFriends(), s.owner.ListLetters(), s.owner.ListRecords("entry"),
		s.owner.Get("/photos/photo").Body, s.owner.Get("/postcards/postcard").Body,
	}
}

// attempt is a stranger's request that names the owner's data wherever the operation allows.
type attempt struct {
	method, path   string
	body           any
	expectedStatus int
}

func (s isolationScenario) listAttempts(t *testing.T) map[string]attempt {
	t.Helper()
	ownerID := s.owner.ID
	return map[string]attempt{
		"signOut":           {"POST", "/auth/sign-out", nil, 204},
		"getAccount":        {"GET", "/account", nil, 200},
		"updateAccount":     {"PATCH", "/account", testutil.JSON{"id": ownerID, "displayName": "changed"}, 200},
		"deleteAccount":     {"DELETE", "/account", nil, 204},
		"replaceIslandCode": {"POST", "/account/island-code", nil, 200},
		"getEntitlement":    {"GET", "/entitlement", nil, 200},
		"submitReceipt":     {"POST", "/entitlement/receipts", testutil.JSON{"store": "appStore", "receipt": s.receipt}, 409},
		"syncRecords":       {"POST", "/sync", testutil.JSON{"deviceId": "d", "records": []testutil.JSON{testutil.BuildDeletedEntry("entry", 2, "changed")}}, 200},
		"uploadPhoto":       {"PUT", "/photos/photo", testutil.EncodePNG(t, 2), 200},
		"downloadPhoto":     {"GET", "/photos/photo", nil, 404},
		"uploadPostcard":    {"PUT", "/postcards/postcard", testutil.EncodePNG(t, 2), 200},
		"downloadPostcard":  {"GET", "/postcards/postcard", nil, 404},
		"listFriends":       {"GET", "/friends", nil, 200},
		"addFriend":         {"POST", "/friends", testutil.JSON{"islandCode": ownerID}, 400},
		"removeFriend":      {"DELETE", "/friends/" + ownerID.String(), nil, 204},
		"blockFriend":       {"POST", "/friends/block", testutil.JSON{"userId": ownerID}, 404},
		"unblockFriend":     {"POST", "/friends/unblock", testutil.JSON{"userId": s.blocked.ID}, 204},
		"sendLetter":        {"POST", "/letters", testutil.JSON{"id": s.letterID, "toUserId": ownerID, "body": "changed"}, 403},
		"listLetters":       {"GET", "/letters", nil, 200},
		"markLetterRead":    {"POST", "/letters/" + s.letterID.String() + "/read", nil, 404},
	}
}

// listProtectedOperations reads the document, so that a new route fails these tests until it has an attempt.
func listProtectedOperations(t *testing.T) []string {
	t.Helper()
	document, err := api.LoadDocument()
	require.NoError(t, err)
	var operationIDs []string
	for _, pathItem := range document.Paths.Map() {
		for _, operation := range pathItem.Operations() {
			if operation.Security == nil {
				operationIDs = append(operationIDs, operation.OperationID)
			}
		}
	}
	return operationIDs
}

func TestNoOperationReadsOrChangesAnotherUsersData(t *testing.T) {
	server := testutil.StartServer(t)
	for index, operationID := range listProtectedOperations(t) {
		scenario := newIsolationScenario(t, server, fmt.Sprint("user", index))
		request, exists := scenario.listAttempts(t)[operationID]
		require.True(t, exists, "operation %s has no isolation attempt", operationID)
		expectedState := scenario.captureOwnerState()

		response := scenario.stranger.Send(request.method, request.path, request.body)

		assert.Equal(t, request.expectedStatus, response.Status, operationID)
		assert.NotRegexp(t, `private text|\d(owner|friend|blocked)|`+scenario.owner.IslandCode, string(response.Body), operationID)
		assert.Equal(t, expectedState, scenario.captureOwnerState(), operationID)
	}
}

func TestEveryProtectedOperationNeedsAToken(t *testing.T) {
	server := testutil.StartServer(t)
	attempts := newIsolationScenario(t, server, "user").listAttempts(t)

	for _, request := range attempts {
		server.Guest.Send(request.method, request.path, request.body).RequireError(http.StatusUnauthorized, "unauthorized")
	}
}

func TestFriendCannotReadPhotosOrRecords(t *testing.T) {
	scenario := newIsolationScenario(t, testutil.StartServer(t), "user")

	scenario.friend.Get("/photos/photo").RequireError(http.StatusNotFound, "not_found")
	scenario.friend.Get("/postcards/photo").RequireError(http.StatusNotFound, "not_found")
	assert.Empty(t, scenario.friend.ListRecords("entry"))
}

func TestLetterCannotAttachAnotherUsersPostcard(t *testing.T) {
	scenario := newIsolationScenario(t, testutil.StartServer(t), "user")
	scenario.stranger.AddFriend(scenario.friend).RequireSuccess()

	scenario.stranger.Post("/letters", testutil.JSON{"id": uuid.New(), "toUserId": scenario.friend.ID, "body": "text", "postcardId": "postcard"}).
		RequireError(http.StatusBadRequest, "postcard_not_found")
}
