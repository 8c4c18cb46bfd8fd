package fake

import (
	"crypto/ecdsa"
	"crypto/rand"
	"crypto/rsa"
	"fmt"
	"net/http"
	"net/url"
	"strings"
	"sync"

	"github.com/coreos/go-oidc/v3/oidc"
	"github.com/coreos/go-oidc/v3/oidc/oidctest"

	"tideleaf/server/internal/providerauth"
)

const (
	appleClientID = "test.tideleaf.signin"
	appleTeamID   = "DEVTEAM"
	appleKeyID    = "DEVKEY"

	googleClientID = "tideleaf.apps.example.test"
)

// Login is an account that the identity provider's picker offers.
type Login struct {
	Name  string `json:"name"`
	Email string `json:"email"`
}

// TestLogins are the accounts in the picker. login_hint accepts any other address too.
var TestLogins = []Login{
	{Name: "Coral Bay", Email: "coral@tideleaf.test"},
	{Name: "Palm Cove", Email: "palm@tideleaf.test"},
	{Name: "Driftwood Point", Email: "driftwood@tideleaf.test"},
}

// IdentityProvider is an OpenID Connect provider that behaves like Apple or
// Google, depending on the client ID. It asks for no password.
type IdentityProvider struct {
	http.Handler

	baseURL            string
	signingKey         *rsa.PrivateKey
	signingKeyID       string
	appleClientKey     *ecdsa.PrivateKey
	appleClientKeyPEM  string
	googleClientSecret string

	mutex sync.Mutex
	// redirectURLs holds the registered redirect URL of each client ID.
	redirectURLs  map[string]string
	grantsByCode  map[string]grant
	revokedTokens map[string]struct{}
}

// NewIdentityProvider returns a handler to serve at baseURL, without stripping the path prefix.
func NewIdentityProvider(baseURL string) (*IdentityProvider, error) {
	baseURL = strings.TrimSuffix(baseURL, "/")
	parsedURL, err := url.Parse(baseURL)
	if err != nil {
		return nil, fmt.Errorf("parse base URL: %w", err)
	}
	signingKey, err := rsa.GenerateKey(rand.Reader, 2048)
	if err != nil {
		return nil, fmt.Errorf("generate signing key: %w", err)
	}
	appleClientKey, appleClientKeyPEM, err := GenerateAppleKey()
	if err != nil {
		return nil, err
	}
	p := &IdentityProvider{
		baseURL:            baseURL,
		signingKey:         signingKey,
		signingKeyID:       rand.Text(),
		appleClientKey:     appleClientKey,
		appleClientKeyPEM:  appleClientKeyPEM,
		googleClientSecret: rand.Text(),
		redirectURLs:       map[string]string{},
		grantsByCode:       map[string]grant{},
		revokedTokens:      map[string]struct{}{},
	}

	mux := http.NewServeMux()
	mux.HandleFunc("GET /authorize", p.handleAuthorize)
	mux.HandleFunc("POST /token", p.requireClient(p.handleToken))
	mux.HandleFunc("POST /revoke", p.requireClient(p.handleRevoke))
	mux.Handle("GET /keys", &oidctest.Server{
		PublicKeys: []oidctest.PublicKey{{PublicKey: signingKey.Public(), KeyID: p.signingKeyID, Algorithm: oidc.RS256}},
	})
	p.Handler = http.StripPrefix(parsedURL.Path, mux)
	return p, nil
}

// AppleConfig registers redirectURL for the Apple client and returns that client's configuration.
func (p *IdentityProvider) AppleConfig(redirectURL string) providerauth.AppleConfig {
	p.registerClient(appleClientID, redirectURL)
	return providerauth.AppleConfig{
		ClientID:      appleClientID,
		TeamID:        appleTeamID,
		KeyID:         appleKeyID,
		PrivateKeyPEM: p.appleClientKeyPEM,
		RedirectURL:   redirectURL,
		Endpoints:     p.buildEndpoints(),
	}
}

// GoogleConfig registers redirectURL for the Google client and returns that client's configuration.
func (p *IdentityProvider) GoogleConfig(redirectURL string) providerauth.GoogleConfig {
	p.registerClient(googleClientID, redirectURL)
	return providerauth.GoogleConfig{
		ClientID:     googleClientID,
		ClientSecret: p.googleClientSecret,
		RedirectURL:  redirectURL,
		Endpoints:    p.buildEndpoints(),
	}
}

// CountRevokedTokens returns the number of distinct tokens that clients have revoked.
func (p *IdentityProvider) CountRevokedTokens() int {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	return len(p.revokedTokens)
}

func (p *IdentityProvider) registerClient(clientID, redirectURL string) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.redirectURLs[clientID] = redirectURL
}

func (p *IdentityProvider) buildEndpoints() providerauth.Endpoints {
	return providerauth.Endpoints{
		Issuer:    p.baseURL,
		AuthURL:   p.baseURL + "/authorize",
		TokenURL:  p.baseURL + "/token",
		RevokeURL: p.baseURL + "/revoke",
		KeysURL:   p.baseURL + "/keys",
	}
}
