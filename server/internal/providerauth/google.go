package providerauth

import (
	"cmp"
	"errors"
	"strings"

	"golang.org/x/oauth2"

	"tideleaf/server/internal/idtoken"
)

var googleEndpoints = Endpoints{ //nolint:gosec // G101 takes TokenURL for a credential.
	Issuer:    "https://accounts.google.com",
	AuthURL:   "https://accounts.google.com/o/oauth2/v2/auth",
	TokenURL:  "https://oauth2.googleapis.com/token",
	RevokeURL: "https://oauth2.googleapis.com/revoke",
	KeysURL:   "https://www.googleapis.com/oauth2/v3/certs",
}

// GoogleConfig holds an OAuth client of type "Web application".
type GoogleConfig struct {
	ClientID     string
	ClientSecret string
	// RedirectURL is the server's callback, which receives a GET.
	RedirectURL string
	Endpoints   Endpoints
}

// NewGoogle validates config without contacting Google.
func NewGoogle(config GoogleConfig) (*Provider, error) {
	if config.ClientID == "" || config.ClientSecret == "" || config.RedirectURL == "" {
		return nil, errors.New("client ID, client secret and redirect URL are required for Google sign-in")
	}
	endpoints := cmp.Or(config.Endpoints, googleEndpoints)
	return &Provider{
		name:        Google,
		endpoints:   endpoints,
		clientID:    config.ClientID,
		redirectURL: config.RedirectURL,
		scopes:      []string{"openid", "email", "profile"},
		// Without this prompt, a user who signed out could not choose another Google account.
		authOptions:     []oauth2.AuthCodeOption{oauth2.SetAuthURLParam("prompt", "select_account")},
		getClientSecret: func() (string, error) { return config.ClientSecret, nil },
		isEmailVerified: isGoogleAuthoritative,
		verifier:        newVerifier(endpoints, config.ClientID),
	}, nil
}

// isGoogleAuthoritative reports whether Google hosts the mailbox. For any other
// address, email_verified only says that the user once had access to it.
func isGoogleAuthoritative(claims idtoken.Claims) bool {
	return strings.HasSuffix(claims.Email, "@gmail.com") || (bool(claims.EmailVerified) && claims.HostedDomain != "")
}
