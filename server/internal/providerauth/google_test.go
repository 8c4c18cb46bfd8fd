package providerauth

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"tideleaf/server/internal/idtoken"
)

func TestGoogleIsAuthoritativeOnlyForMailboxesItHosts(t *testing.T) {
	for claims, expected := range map[idtoken.Claims]bool{
		{Email: "a@gmail.com"}: true,
		{Email: "a@example.test", EmailVerified: true, HostedDomain: "example.test"}: true,
		{Email: "a@example.test", HostedDomain: "example.test"}:                      false,
		{Email: "a@example.test", EmailVerified: true}:                               false,
		{Email: "a@notgmail.com", EmailVerified: true}:                               false,
	} {
		assert.Equal(t, expected, isGoogleAuthoritative(claims), "%+v", claims)
	}
}
