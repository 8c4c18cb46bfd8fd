package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tideleaf/server/internal/httpapi/openapi"
	"tideleaf/server/internal/testutil"
)

func TestLogHoldsNoTextAddressCodeOrToken(t *testing.T) {
	server := testutil.StartServer(t)
	alice, bob := server.SignInFriends()
	code := server.RequestCode("carol@example.com")
	session := testutil.Decode[openapi.Session](server.Guest.Post("/auth/verify", testutil.JSON{"email": "carol@example.com", "code": code}))
	server.Guest.Get("/auth/google/callback?state=confidential&code=confidential")
	alice.OpenSocket("phone")
	alice.NewDevice().Sync(testutil.BuildEntry("e", 1, "confidential"))
	alice.SendLetter(bob, "confidential").RequireSuccess()
	alice.Post("/sync", testutil.RawJSON(`{"records":"confidential`))
	alice.Post("/letters", testutil.JSON{"body": []string{"confidential"}})
	alice.Post("/entitlement/receipts", testutil.JSON{"store": "appStore", "receipt": "confidential"})

	// PostgreSQL quotes the failing row in the detail of a constraint violation.
	require.NoError(t, server.Database.ORM.Exec(`
		ALTER TABLE records ADD CHECK (false) NOT VALID; ALTER TABLE letters ADD CHECK (false) NOT VALID`).Error)
	alice.NewDevice().SendSync(testutil.BuildEntry("f", 1, "confidential")).RequireError(http.StatusInternalServerError, "internal")
	alice.SendLetter(bob, "confidential").RequireError(http.StatusInternalServerError, "internal")
	require.NoError(t, server.Close())

	log := server.GetLog()
	assert.Contains(t, log, "violates check constraint")
	assert.NotRegexp(t, `[^\w.-]`+code+`\b`, log)
	for _, secret := range []string{"confidential", "@example.com", alice.Token, session.Token} {
		assert.NotContains(t, log, secret)
	}
}

func TestInternalErrorTextIsNotSent(t *testing.T) {
	server := testutil.StartServer(t)
	user := server.SignIn("alice")
	require.NoError(t, server.Database.ORM.Exec("DROP TABLE blocks").Error)

	failure := user.Get("/friends").RequireError(http.StatusInternalServerError, "internal")

	assert.Equal(t, "internal server error", failure.Message)
}

func TestPanicBecomesACodedError(t *testing.T) {
	server := testutil.StartServer(t)
	user := server.SignInPro("alice")
	server.Media.Objects = nil

	user.Upload("/photos/p", testutil.EncodePNG(t, 1)).RequireError(http.StatusInternalServerError, "internal")
}
