package fake

import (
	"crypto/rand"
	_ "embed"
	"errors"
	"fmt"
	"html/template"
	"net/http"
	"net/url"
)

//go:embed identity_pages.html.tmpl
var identityPagesSource string

var identityPages = template.Must(template.New("").Parse(identityPagesSource))

// grant is what an authorization code stands for.
type grant struct {
	clientID    string
	redirectURL string
	nonce       string
	email       string
}

// Authorize signs in the login_hint of authURL without a browser and returns the callback's parameters.
func (p *IdentityProvider) Authorize(authURL string) (url.Values, error) {
	parsedURL, err := url.Parse(authURL)
	if err != nil {
		return nil, fmt.Errorf("parse authorization URL: %w", err)
	}
	query := parsedURL.Query()
	if _, err := p.validateAuthorization(query); err != nil {
		return nil, err
	}
	if query.Get("login_hint") == "" {
		return nil, errors.New("authorization URL has no login_hint")
	}
	return p.issueCode(query), nil
}

func (p *IdentityProvider) handleAuthorize(writer http.ResponseWriter, request *http.Request) {
	query := request.URL.Query()
	redirectURL, err := p.validateAuthorization(query)
	if err != nil {
		http.Error(writer, err.Error(), http.StatusBadRequest)
		return
	}
	providerName, cancellationError := "Google", "access_denied"
	if query.Get("client_id") == appleClientID {
		providerName, cancellationError = "Apple", "user_cancelled_authorize"
	}

	var callbackParameters url.Values
	switch {
	case query.Has("cancel"):
		callbackParameters = url.Values{"error": {cancellationError}, "state": {query.Get("state")}}
	case query.Get("login_hint") != "":
		callbackParameters = p.issueCode(query)
	default:
		query.Del("login_hint")
		renderPage(writer, "picker", map[string]any{"ProviderName": providerName, "Logins": TestLogins, "Parameters": query})
		return
	}

	if query.Get("response_mode") == "form_post" {
		renderPage(writer, "formPost", map[string]any{"RedirectURL": redirectURL, "Parameters": callbackParameters})
		return
	}
	http.Redirect(writer, request, redirectURL+"?"+callbackParameters.Encode(), http.StatusFound)
}

// validateAuthorization returns the client's registered redirect URL.
func (p *IdentityProvider) validateAuthorization(query url.Values) (string, error) {
	p.mutex.Lock()
	redirectURL, isRegistered := p.redirectURLs[query.Get("client_id")]
	p.mutex.Unlock()

	switch {
	case !isRegistered:
		return "", fmt.Errorf("unknown client_id %q", query.Get("client_id"))
	case query.Get("redirect_uri") != redirectURL:
		return "", fmt.Errorf("redirect_uri is %q, expected %q", query.Get("redirect_uri"), redirectURL)
	case query.Get("response_type") != "code":
		return "", fmt.Errorf("unsupported response_type %q", query.Get("response_type"))
	case query.Get("client_id") == appleClientID && query.Has("scope") && query.Get("response_mode") != "form_post":
		return "", errors.New("response_mode must be form_post when a scope is requested")
	}
	return redirectURL, nil
}

func (p *IdentityProvider) issueCode(query url.Values) url.Values {
	code := rand.Text()
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.grantsByCode[code] = grant{
		clientID:    query.Get("client_id"),
		redirectURL: query.Get("redirect_uri"),
		nonce:       query.Get("nonce"),
		email:       query.Get("login_hint"),
	}
	return url.Values{"code": {code}, "state": {query.Get("state")}}
}

func renderPage(writer http.ResponseWriter, name string, data map[string]any) {
	writer.Header().Set("Content-Type", "text/html; charset=utf-8")
	if err := identityPages.ExecuteTemplate(writer, name, data); err != nil {
		http.Error(writer, err.Error(), http.StatusInternalServerError)
	}
}
