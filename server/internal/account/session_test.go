package account_test

import (
	"net/http"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"

	"tideleaf/server/internal/testutil"
)

func TestSignOutRevokesOnlyThatSessionOnEveryInstance(t *testing.T) {
	server := testutil.StartServer(t)
	peer := server.StartInstance(nil)
	phone, tablet := server.SignIn("alice"), server.SignIn("alice")

	phone.Post("/auth/sign-out", nil).RequireSuccess()

	peer.NewClient(phone.Token).Get("/account").RequireError(http.StatusUnauthorized, "unauthorized")
	peer.NewClient(tablet.Token).Get("/account").RequireSuccess()
}

func TestTokenExpiresAfterAYear(t *testing.T) {
	server := testutil.StartServer(t)
	user := server.SignIn("alice")

	server.PurgeAfter(364 * testutil.Day)
	user.Get("/account").RequireSuccess()
	server.AdvanceClock(testutil.Day)
	user.Get("/account").RequireError(http.StatusUnauthorized, "unauthorized")
}

func TestTokenWithoutTheServersSignatureIsRefused(t *testing.T) {
	server := testutil.StartServer(t)
	claims := jwt.MapClaims{}
	_, _, err := jwt.NewParser().ParseUnverified(server.SignIn("alice").Token, claims)
	require.NoError(t, err)

	for method, key := range map[jwt.SigningMethod]any{
		jwt.SigningMethodHS256: []byte("another key"), jwt.SigningMethodNone: jwt.UnsafeAllowNoneSignatureType,
	} {
		token, err := jwt.NewWithClaims(method, claims).SignedString(key)
		require.NoError(t, err)

		server.NewClient(token).Get("/account").RequireError(http.StatusUnauthorized, "unauthorized")
	}
}
