package stack_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tideleaf/server/dev/fake"
	"tideleaf/server/dev/stack"
	"tideleaf/server/internal/httpapi/openapi"
	"tideleaf/server/internal/testutil"
)

func TestMailboxFiltersByAddress(t *testing.T) {
	server := testutil.StartServer(t)
	code := server.RequestCode("alice@example.com")
	server.RequestCode("bob@example.com")

	mailbox := testutil.Decode[struct{ Messages []fake.Message }](server.Guest.Get("/dev/mailbox?to=Alice@example.com"))

	require.Len(t, mailbox.Messages, 1)
	assert.Equal(t, code, mailbox.Messages[0].Code)
}

func TestListedLoginsSignIn(t *testing.T) {
	server := testutil.StartServer(t)
	logins := testutil.Decode[struct{ Logins []stack.Login }](server.Guest.Get("/dev/logins")).Logins
	require.NotEmpty(t, logins)

	for _, login := range logins {
		session := testutil.Decode[openapi.Session](server.Guest.Post("/dev/login", login))

		assert.Equal(t, *login.IsPro, session.Account.Entitlement.IsPro)
	}
}

func TestProCanBeLapsedAndRenewed(t *testing.T) {
	server := testutil.StartServer(t)
	user := server.SignInPro("alice")

	for _, isPro := range []bool{false, true} {
		server.Guest.Post("/dev/pro", testutil.JSON{"email": user.Email, "isPro": isPro}).RequireSuccess()

		assert.Equal(t, isPro, user.GetAccount().Entitlement.IsPro)
	}
}

func TestPurgeActsAsIfDaysHadPassed(t *testing.T) {
	server := testutil.StartServer(t)
	user := server.SignInPro("alice")
	user.NewDevice().Sync(testutil.BuildDeletedEntry("e", 1, "text"))

	server.Guest.Post("/dev/purge", testutil.JSON{"advanceDays": 31}).RequireSuccess()

	assert.Equal(t, []string{""}, user.ListBodies("entry"))
}

func TestOnlyLoopbackOriginsAreAllowed(t *testing.T) {
	client := testutil.StartServer(t).SignIn("alice")

	client.Header.Set("Origin", "http://localhost:5173")
	assert.Equal(t, "http://localhost:5173", client.Get("/account").Header.Get("Access-Control-Allow-Origin"))
	client.OpenSocket("preview")

	client.Header.Set("Origin", "https://site.test")
	assert.Equal(t, http.StatusForbidden, client.Get("/dev/mailbox").Status)
}
