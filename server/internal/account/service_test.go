package account_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"tideleaf/server/internal/httpapi/openapi"
	"tideleaf/server/internal/testutil"
)

func TestUpdateChangesOnlyTheGivenField(t *testing.T) {
	user := testutil.StartServer(t).SignIn("alice")

	user.Send(http.MethodPatch, "/account", testutil.JSON{"themeId": "aurora"}).RequireSuccess()
	user.Send(http.MethodPatch, "/account", testutil.JSON{}).RequireSuccess()

	updated := user.GetAccount()
	assert.Equal(t, "aurora", updated.ThemeID)
	assert.Equal(t, "alice", updated.DisplayName)
}

func TestBlankDisplayNameIsRefused(t *testing.T) {
	user := testutil.StartServer(t).SignIn("alice")

	user.Send(http.MethodPatch, "/account", testutil.JSON{"displayName": " "}).RequireError(http.StatusBadRequest, "invalid_display_name")
}

func TestOnlyTheReplacementIslandCodeWorks(t *testing.T) {
	server := testutil.StartServer(t)
	alice, bob := server.SignInPro("alice"), server.SignInPro("bob")

	replaced := testutil.Decode[openapi.Account](alice.Post("/account/island-code", nil))

	bob.AddFriend(alice).RequireError(http.StatusNotFound, "island_code_not_found")
	bob.Post("/friends", testutil.JSON{"islandCode": replaced.IslandCode}).RequireSuccess()
}
