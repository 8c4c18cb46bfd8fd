package friend_test

import (
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"tideleaf/server/internal/httpapi/openapi"
	"tideleaf/server/internal/testutil"
)

func buildFriend(user *testutil.User, status openapi.FriendStatus) []openapi.Friend {
	return []openapi.Friend{{UserID: user.ID, DisplayName: user.DisplayName, ThemeID: "lagoon", Status: status}}
}

func TestFriendshipIsMutual(t *testing.T) {
	alice, bob := testutil.StartServer(t).SignInFriends()

	assert.Equal(t, buildFriend(bob, "active"), alice.ListFriends())
	assert.Equal(t, buildFriend(alice, "active"), bob.ListFriends())
}

func TestCodeIsAcceptedAsTyped(t *testing.T) {
	server := testutil.StartServer(t)
	code := strings.ToLower(server.SignInPro("bob").IslandCode)

	server.SignInPro("alice").Post("/friends", testutil.JSON{"islandCode": " " + code[:4] + "-" + code[4:]}).RequireSuccess()
}

func TestUnusableCodesHaveDistinctErrors(t *testing.T) {
	alice, bob := testutil.StartServer(t).SignInFriends()

	alice.AddFriend(alice).RequireError(http.StatusBadRequest, "own_island_code")
	alice.AddFriend(bob).RequireError(http.StatusConflict, "already_friends")
	alice.Post("/friends", testutil.JSON{"islandCode": "22222222"}).RequireError(http.StatusNotFound, "island_code_not_found")
	alice.Post("/friends", testutil.JSON{"islandCode": "https://example.com"}).RequireError(http.StatusBadRequest, "invalid_island_code")
}

func TestSimultaneousAddsMakeOneFriendship(t *testing.T) {
	server := testutil.StartServer(t)
	alice, bob := server.SignInPro("alice"), server.SignInPro("bob")

	statuses := make([]int, 2)
	var requests sync.WaitGroup
	requests.Go(func() { statuses[0] = alice.AddFriend(bob).Status })
	requests.Go(func() { statuses[1] = bob.AddFriend(alice).Status })
	requests.Wait()

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict}, statuses)
}

func TestLookupsAreRateLimited(t *testing.T) {
	server := testutil.StartServer(t)
	alice := server.SignInPro("alice")
	for range 20 {
		alice.Post("/friends", testutil.JSON{"islandCode": "22222222"}).RequireError(http.StatusNotFound, "island_code_not_found")
	}

	alice.AddFriend(server.SignInPro("bob")).RequireError(http.StatusTooManyRequests, "rate_limited")
}

func TestAddingNeedsPro(t *testing.T) {
	server := testutil.StartServer(t)

	server.SignIn("alice").AddFriend(server.SignInPro("bob")).RequireError(http.StatusForbidden, "pro_required")
}

func TestRemovalEndsBothSides(t *testing.T) {
	alice, bob := testutil.StartServer(t).SignInFriends()

	bob.RemoveFriend(alice)

	assert.Empty(t, alice.ListFriends())
	assert.Empty(t, bob.ListFriends())
}

func TestBlockShowsOnlyToTheBlocker(t *testing.T) {
	alice, bob := testutil.StartServer(t).SignInFriends()

	bob.Block(alice)

	assert.Equal(t, buildFriend(alice, "blocked"), bob.ListFriends())
	assert.Equal(t, buildFriend(bob, "active"), alice.ListFriends())
}

func TestBlockedUserSeesTheBlockersCodeAsUnknown(t *testing.T) {
	alice, bob := testutil.StartServer(t).SignInFriends()
	bob.Block(alice)
	alice.RemoveFriend(bob)

	unknown := alice.Post("/friends", testutil.JSON{"islandCode": "22222222"}).RequireError(http.StatusNotFound, "island_code_not_found")

	assert.Equal(t, unknown, alice.AddFriend(bob).RequireError(http.StatusNotFound, "island_code_not_found"))
}

func TestBlockerMustUnblockBeforeAdding(t *testing.T) {
	alice, bob := testutil.StartServer(t).SignInFriends()
	bob.Block(alice)

	bob.AddFriend(alice).RequireError(http.StatusConflict, "friend_blocked")
}

func TestUnblockResumesTheFriendship(t *testing.T) {
	alice, bob := testutil.StartServer(t).SignInFriends()
	bob.Block(alice)

	bob.Post("/friends/unblock", testutil.JSON{"userId": alice.ID}).RequireSuccess()

	assert.Equal(t, buildFriend(alice, "active"), bob.ListFriends())
}

func TestLapsedUserCanBlockASenderWhoRemovedThem(t *testing.T) {
	alice, bob := testutil.StartServer(t).SignInFriends()
	alice.SendLetter(bob, "text").RequireSuccess()
	alice.RemoveFriend(bob)
	bob.LapsePro()

	bob.Block(alice)

	assert.Equal(t, buildFriend(alice, "blocked"), bob.ListFriends())
}
