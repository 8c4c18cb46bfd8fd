package fake

import (
	"crypto/rand"
	"crypto/sha256"
	"encoding/json"
	"fmt"
	"net/http"
	"net/url"
	"strings"
	"time"

	"github.com/golang-jwt/jwt/v5"
)

const (
	idTokenLifetime = 10 * time.Minute
	maxFormBytes    = 16 << 10
)

// requireClient passes the form of an authenticated client's request to handle.
func (p *IdentityProvider) requireClient(handle func(http.ResponseWriter, url.Values)) http.HandlerFunc {
	return func(writer http.ResponseWriter, request *http.Request) {
		request.Body = http.MaxBytesReader(writer, request.Body, maxFormBytes)
		if request.ParseForm() != nil || !p.isClientSecretValid(request.PostForm) {
			writeOAuthError(writer, "invalid_client")
			return
		}
		handle(writer, request.PostForm)
	}
}

func (p *IdentityProvider) isClientSecretValid(form url.Values) bool {
	switch form.Get("client_id") {
	case googleClientID:
		return form.Get("client_secret") == p.googleClientSecret
	case appleClientID:
		token, err := jwt.Parse(form.Get("client_secret"),
			func(*jwt.Token) (any, error) { return p.appleClientKey.Public(), nil },
			jwt.WithValidMethods([]string{"ES256"}),
			jwt.WithIssuer(appleTeamID),
			jwt.WithSubject(appleClientID),
			jwt.WithAudience(p.baseURL),
			jwt.WithExpirationRequired(),
		)
		return err == nil && token.Header["kid"] == appleKeyID
	default:
		return false
	}
}

func (p *IdentityProvider) handleToken(writer http.ResponseWriter, form url.Values) {
	p.mutex.Lock()
	codeGrant, exists := p.grantsByCode[form.Get("code")]
	delete(p.grantsByCode, form.Get("code"))
	p.mutex.Unlock()
	if !exists || codeGrant.clientID != form.Get("client_id") || codeGrant.redirectURL != form.Get("redirect_uri") {
		writeOAuthError(writer, "invalid_grant")
		return
	}

	token := jwt.NewWithClaims(jwt.SigningMethodRS256, p.buildClaims(codeGrant))
	token.Header["kid"] = p.signingKeyID
	idToken, err := token.SignedString(p.signingKey)
	if err != nil {
		http.Error(writer, err.Error(), http.StatusInternalServerError)
		return
	}
	response := map[string]string{"token_type": "Bearer", "access_token": rand.Text(), "id_token": idToken}
	if codeGrant.clientID == appleClientID {
		response["refresh_token"] = rand.Text()
	}
	writeJSON(writer, http.StatusOK, response)
}

// buildClaims derives sub from the client and the address, so that it is stable across restarts.
func (p *IdentityProvider) buildClaims(codeGrant grant) jwt.MapClaims {
	email := strings.ToLower(strings.TrimSpace(codeGrant.email))
	claims := jwt.MapClaims{
		"iss":   p.baseURL,
		"aud":   codeGrant.clientID,
		"sub":   fmt.Sprintf("%.10x", sha256.Sum256([]byte(codeGrant.clientID+" "+email))),
		"iat":   time.Now().Unix(),
		"exp":   time.Now().Add(idTokenLifetime).Unix(),
		"nonce": codeGrant.nonce,
		"email": codeGrant.email,
	}
	if codeGrant.clientID == appleClientID {
		claims["email_verified"] = "true"
		return claims
	}
	// Every Google account here is a Workspace account, so that its address counts as verified.
	claims["email_verified"] = true
	_, claims["hd"], _ = strings.Cut(email, "@")
	for _, login := range TestLogins {
		if login.Email == email {
			claims["name"] = login.Name
		}
	}
	return claims
}

func (p *IdentityProvider) handleRevoke(_ http.ResponseWriter, form url.Values) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.revokedTokens[form.Get("token")] = struct{}{}
}

func writeOAuthError(writer http.ResponseWriter, code string) {
	writeJSON(writer, http.StatusBadRequest, map[string]string{"error": code})
}

func writeJSON(writer http.ResponseWriter, statusCode int, body map[string]string) {
	writer.Header().Set("Content-Type", "application/json")
	writer.WriteHeader(statusCode)
	_ = json.NewEncoder(writer).Encode(body)
}
