package signin_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"tideleaf/server/internal/httpapi/openapi"
	"tideleaf/server/internal/providerauth"
	"tideleaf/server/internal/testutil"
)

func submitLink(server *testutil.Server, address string, link *openapi.PendingLink) *testutil.Response {
	return server.Guest.Post("/auth/verify", testutil.JSON{"email": address, "code": server.RequestCode(address), "linkToken": link.LinkToken})
}

func TestIdentityDoesNotJoinAnExistingAccountWithoutItsCode(t *testing.T) {
	server := testutil.StartServer(t)
	server.SignIn("alice")

	result := signInWithProvider(t, server, "apple", email)

	assert.Nil(t, result.Session)
	assert.Equal(t, email, result.Link.Email)
}

func TestMailedCodeJoinsTheIdentity(t *testing.T) {
	server := testutil.StartServer(t)
	existing := server.SignIn("alice")

	submitLink(server, email, signInWithProvider(t, server, "apple", email).Link).RequireSuccess()

	assert.Equal(t, existing.ID, signInWithProvider(t, server, "apple", email).Session.Account.ID)
}

func TestLinkTokenIsBoundToItsAddress(t *testing.T) {
	server := testutil.StartServer(t)
	server.SignIn("alice")
	link := signInWithProvider(t, server, "apple", email).Link

	submitLink(server, "bob@example.com", link).RequireError(http.StatusBadRequest, "authorization_invalid")
}

func TestUnverifiedAddressNeedsACodeEvenWithoutAnAccount(t *testing.T) {
	server := testutil.StartServer(t)
	stubGoogleIdentity(server, providerauth.Identity{Subject: "1", Email: email})

	assert.Nil(t, signInWithProvider(t, server, "google", gmailAddress).Session)
}

func TestIdentityKeepsItsAccountWhenItsAddressChanges(t *testing.T) {
	server := testutil.StartServer(t)
	stubGoogleIdentity(server, providerauth.Identity{Subject: "1", Email: "old@gmail.com", EmailVerified: true})
	original := signInWithProvider(t, server, "google", gmailAddress)

	stubGoogleIdentity(server, providerauth.Identity{Subject: "1", Email: "new@gmail.com", EmailVerified: true})

	assert.Equal(t, original.Session.Account.ID, signInWithProvider(t, server, "google", gmailAddress).Session.Account.ID)
}

func TestRefreshTokenIsStoredEncrypted(t *testing.T) {
	server := testutil.StartServer(t)
	stubGoogleIdentity(server, providerauth.Identity{Subject: "1", Email: email, EmailVerified: true, RefreshToken: "refresh-secret"})

	signInWithProvider(t, server, "google", gmailAddress)

	assert.NotRegexp(t, fmt.Sprintf("refresh-secret|%x", "refresh-secret"), server.DumpDatabase())
}

func TestAccountDeletionRevokesTheAppleToken(t *testing.T) {
	server := testutil.StartServer(t)
	session := signInWithProvider(t, server, "apple", email).Session

	server.NewClient(session.Token).Send(http.MethodDelete, "/account", nil).RequireSuccess()

	server.WaitUntil("the token is revoked", func() bool { return server.IdentityProvider.CountRevokedTokens() == 1 })
}
