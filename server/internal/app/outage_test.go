package app_test

import (
	"context"
	"errors"
	"net/http"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tideleaf/server/internal/httpapi/openapi"
	"tideleaf/server/internal/signin"
	"tideleaf/server/internal/testutil"
)

// startBehindProxy starts an instance that reaches the service in variable through a proxy.
func startBehindProxy(t *testing.T, variable string) (*testutil.Server, *testutil.Proxy) {
	t.Helper()
	t.Parallel()
	backend := testutil.NewBackend(t)
	proxy := backend.StartProxy(variable)
	return backend.StartInstance(testutil.Environment{variable: proxy.URL}), proxy
}

func getHealthStatus(server *testutil.Server) openapi.HealthStatus {
	return testutil.Decode[openapi.Health](server.Guest.Get("/health")).Status
}

func TestPostgreSQLOutageIsTemporaryAndKeepsSessions(t *testing.T) {
	server, proxy := startBehindProxy(t, "DATABASE_URL")
	user := server.SignInPro("alice")
	device := user.NewDevice()

	proxy.Cut()
	device.SendSync(testutil.BuildEntry("e", 1, "text")).RequireError(http.StatusServiceUnavailable, "unavailable")
	server.Guest.Get("/health").RequireError(http.StatusServiceUnavailable, "unavailable")
	assert.Equal(t, websocket.CloseTryAgainLater, user.DialSocket("phone").ReadCloseCode())

	proxy.Restore()
	server.WaitUntil("sync succeeds", func() bool { return device.SendSync(testutil.BuildEntry("e", 1, "text")).Status == http.StatusOK })
	assert.Equal(t, []string{"text"}, user.ListBodies("entry"))
}

func TestSyncWorksDuringARedisOutage(t *testing.T) {
	server, proxy := startBehindProxy(t, "REDIS_URL")
	user := server.SignInPro("alice")
	require.Equal(t, openapi.HealthStatusOk, getHealthStatus(server))

	proxy.Cut()
	defer proxy.Restore()
	user.NewDevice().Sync(testutil.BuildEntry("e", 1, "text"))

	assert.Equal(t, []string{"text"}, user.ListBodies("entry"))
	assert.Equal(t, openapi.HealthStatusDegraded, getHealthStatus(server))
}

func TestSignInCodesResumeAfterARedisOutage(t *testing.T) {
	server, proxy := startBehindProxy(t, "REDIS_URL")

	proxy.Cut()
	server.Guest.Post("/auth/code", testutil.JSON{"email": "alice@example.com"}).RequireError(http.StatusServiceUnavailable, "unavailable")

	proxy.Restore()
	server.WaitUntil("Redis is reachable", func() bool { return getHealthStatus(server) == openapi.HealthStatusOk })
	server.Guest.Post("/auth/verify", testutil.JSON{"email": "alice@example.com", "code": server.RequestCode("alice@example.com")}).RequireSuccess()
}

func TestLetterSentDuringARedisOutageIsCaughtUp(t *testing.T) {
	server, proxy := startBehindProxy(t, "REDIS_URL")
	alice, bob := server.SignInFriends()
	socket := bob.OpenSocket("phone")

	proxy.Cut()
	alice.SendLetter(bob, "text").RequireSuccess()
	proxy.Restore()

	socket.ReadUntil("ready")
	assert.Len(t, bob.ListLetters(), 1)
}

func TestUploadFailsTemporarilyDuringAnS3Outage(t *testing.T) {
	server, proxy := startBehindProxy(t, "S3_ENDPOINT")
	user := server.SignInPro("alice")

	proxy.Cut()
	user.Upload("/photos/p", testutil.EncodePNG(t, 1)).RequireError(http.StatusServiceUnavailable, "unavailable")
	assert.Zero(t, user.GetAccount().Storage.UsedBytes)

	proxy.Restore()
	user.Upload("/photos/p", testutil.EncodePNG(t, 1)).RequireSuccess()
}

func TestDownloadDuringAnS3OutageIsNotReportedAsMissing(t *testing.T) {
	server, proxy := startBehindProxy(t, "S3_ENDPOINT")
	user := server.SignInPro("alice")
	user.Upload("/photos/p", testutil.EncodePNG(t, 1)).RequireSuccess()

	proxy.Cut()
	user.Get("/photos/p").RequireError(http.StatusServiceUnavailable, "unavailable")

	proxy.Restore()
	user.Get("/photos/p").RequireSuccess()
}

func TestObjectsOfAnAccountDeletedDuringAnS3OutageAreDeletedAfterwards(t *testing.T) {
	server, proxy := startBehindProxy(t, "S3_ENDPOINT")
	user := server.SignInPro("alice")
	user.Upload("/photos/p", testutil.EncodePNG(t, 1)).RequireSuccess()

	proxy.Cut()
	user.DeleteAccount()
	server.WaitUntil("the deletion job has failed", func() bool { return strings.Contains(server.GetLog(), "job failed") })
	proxy.Restore()

	server.WaitUntil("the object is deleted", func() bool { return server.CountObjects() == 0 })
}

// flakyMailer fails its first call.
type flakyMailer struct {
	signin.Mailer
	hasFailed atomic.Bool
}

func (m *flakyMailer) SendSignInCode(ctx context.Context, recipient, code string, lifetime time.Duration) error {
	if !m.hasFailed.Swap(true) {
		return errors.New("SMTP connection refused")
	}
	return m.Mailer.SendSignInCode(ctx, recipient, code, lifetime)
}

func TestSignInCodeIsRetriedAfterAnSMTPFailure(t *testing.T) {
	t.Parallel()
	server := testutil.StartServer(t)
	server.App.SignIn.Mailer = &flakyMailer{Mailer: server.App.SignIn.Mailer}

	code := server.RequestCode("alice@example.com")

	server.Guest.Post("/auth/verify", testutil.JSON{"email": "alice@example.com", "code": code}).RequireSuccess()
}
