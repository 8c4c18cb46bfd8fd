package signin_test

import (
	"fmt"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"tideleaf/server/internal/httpapi/openapi"
	"tideleaf/server/internal/testutil"
)

const (
	email = "alice@example.com"
	// incorrectCode has five digits, so it never equals a generated code.
	incorrectCode = "00000"
)

func verifyCode(server *testutil.Server, address, code string) *testutil.Response {
	return server.Guest.Post("/auth/verify", testutil.JSON{"email": address, "code": code})
}

func submitIncorrectCodes(server *testutil.Server, count int) {
	for range count {
		verifyCode(server, email, incorrectCode).RequireError(http.StatusBadRequest, "code_incorrect")
	}
}

func TestMailedCodeOpensASession(t *testing.T) {
	server := testutil.StartServer(t)
	code := server.RequestCode(email)

	session := testutil.Decode[openapi.Session](verifyCode(server, email, code))

	assert.Regexp(t, `^\d{6}$`, code)
	assert.Equal(t, email, testutil.Decode[openapi.Account](server.NewClient(session.Token).Get("/account")).Email)
}

func TestAddressAndCodeIgnoreCaseAndSpaces(t *testing.T) {
	server := testutil.StartServer(t)
	existing := server.SignIn("alice")
	code := server.RequestCode(email)

	session := testutil.Decode[openapi.Session](verifyCode(server, "  Alice@Example.COM ", code[:3]+" "+code[3:]))

	assert.Equal(t, existing.ID, session.Account.ID)
}

func TestInvalidAddressIsRefused(t *testing.T) {
	server := testutil.StartServer(t)

	server.Guest.Post("/auth/code", testutil.JSON{"email": "alice"}).RequireError(http.StatusBadRequest, "invalid_email")
}

func TestCodeIsNotStored(t *testing.T) {
	server := testutil.StartServer(t)
	code := server.RequestCode(email)

	// The boundaries exclude the same digits inside a timestamp, UUID or digest.
	assert.NotRegexp(t, `[(,"]`+code+`[),"]|x`+fmt.Sprintf("%x", code), server.DumpDatabase())
}

func TestCodeWorksOnceEvenConcurrently(t *testing.T) {
	server := testutil.StartServer(t)
	code := server.RequestCode(email)

	statuses := make([]int, 4)
	var attempts sync.WaitGroup
	for index := range statuses {
		attempts.Go(func() { statuses[index] = verifyCode(server, email, code).Status })
	}
	attempts.Wait()

	assert.ElementsMatch(t, []int{200, 400, 400, 400}, statuses)
}

func TestCodeLasts10Minutes(t *testing.T) {
	server := testutil.StartServer(t)
	early, late := server.RequestCode("early@example.com"), server.RequestCode("late@example.com")

	server.AdvanceClock(9 * time.Minute)
	verifyCode(server, "early@example.com", early).RequireSuccess()
	server.AdvanceClock(time.Minute)
	verifyCode(server, "late@example.com", late).RequireError(http.StatusBadRequest, "code_expired")
}

func TestNewCodeReplacesThePreviousOne(t *testing.T) {
	server := testutil.StartServer(t)
	previous := server.RequestCode(email)
	for server.RequestCode(email) == previous {
		t.Log("the new code equals the previous one; requesting another")
	}

	verifyCode(server, email, previous).RequireError(http.StatusBadRequest, "code_incorrect")
}

func TestCodeOfAnotherAddressIsRefused(t *testing.T) {
	server := testutil.StartServer(t)
	server.SignIn("bob")

	verifyCode(server, "bob@example.com", server.RequestCode(email)).RequireError(http.StatusBadRequest, "code_expired")
}

func TestCodeSurvivesFourIncorrectAttempts(t *testing.T) {
	server := testutil.StartServer(t)
	code := server.RequestCode(email)

	submitIncorrectCodes(server, 4)

	verifyCode(server, email, code).RequireSuccess()
}

func TestCodeIsInvalidAfterFiveIncorrectAttempts(t *testing.T) {
	server := testutil.StartServer(t)
	code := server.RequestCode(email)

	submitIncorrectCodes(server, 5)

	verifyCode(server, email, code).RequireError(http.StatusBadRequest, "code_expired")
}

func TestAddressIsLockedForADayAfter20IncorrectAttempts(t *testing.T) {
	server := testutil.StartServer(t)
	for range 4 {
		server.RequestCode(email)
		submitIncorrectCodes(server, 5)
	}

	server.PurgeAfter(23 * time.Hour)
	verifyCode(server, email, server.RequestCode(email)).RequireError(http.StatusTooManyRequests, "rate_limited")
	server.AdvanceClock(time.Hour)
	verifyCode(server, email, server.RequestCode(email)).RequireSuccess()
}

func TestRequestsAreLimitedPerAddressUntilTheWindowEnds(t *testing.T) {
	server := testutil.StartServer(t)
	for range 5 {
		server.RequestCode(email)
	}

	failure := server.Guest.Post("/auth/code", testutil.JSON{"email": " ALICE@example.com"}).RequireError(http.StatusTooManyRequests, "rate_limited")
	server.AdvanceClock(time.Duration(*failure.RetryAfterSec) * time.Second)
	server.Guest.Post("/auth/code", testutil.JSON{"email": email}).RequireSuccess()
}

func TestResponsesDoNotRevealWhoHasAnAccount(t *testing.T) {
	server := testutil.StartServer(t)
	server.SignIn("alice")
	listResponses := func(address string) (responses []string) {
		for _, response := range []*testutil.Response{
			verifyCode(server, address, incorrectCode),
			server.Guest.Post("/auth/code", testutil.JSON{"email": address}),
			verifyCode(server, address, incorrectCode),
		} {
			responses = append(responses, fmt.Sprint(response.Status, string(response.Body)))
		}
		return responses
	}

	assert.Equal(t, listResponses("nobody@example.com"), listResponses(email))
}

func TestPurgeRemovesAnAddressThatNeverSignedIn(t *testing.T) {
	server := testutil.StartServer(t)
	server.RequestCode(email)

	server.PurgeAfter(time.Hour)

	assert.NotContains(t, server.DumpDatabase(), email)
}
