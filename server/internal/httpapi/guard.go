package httpapi

import (
	"context"
	"net/http"
	"net/netip"
	"slices"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"

	"tideleaf/server/internal/account"
	"tideleaf/server/internal/ratelimit"
)

const sessionKey = "session"

// newGuard returns the middleware that enforces each operation's rules, which the generated code does not.
func (a *API) newGuard(operations map[string]operation) gin.HandlerFunc {
	return func(c *gin.Context) {
		c.Header("Cache-Control", "no-store")
		c.Header("X-Content-Type-Options", "nosniff")
		rules, isDeclared := operations[c.Request.Method+" "+c.FullPath()]
		if !isDeclared {
			writeUnknownOperation(c)
			return
		}
		ctx, cancel := context.WithTimeout(c.Request.Context(), rules.timeout)
		defer cancel()
		c.Request = c.Request.WithContext(ctx)

		if err := a.authorizeRequest(c, rules); err != nil {
			writeError(c, err)
		} else if err := validateRequest(c, rules); err != nil {
			writeRequestError(c, err)
		} else {
			c.Next()
		}
	}
}

func (a *API) authorizeRequest(c *gin.Context, rules operation) error {
	ctx := c.Request.Context()
	if rules.isLimitedByIP {
		rule := ratelimit.Rule{Name: rules.route.Path + " per IP address", Limit: a.Config.RequestsPerIPPerHour, Window: time.Hour}
		if err := a.Limiter.CountRequest(ctx, rule, getClientNetwork(c.ClientIP())); err != nil {
			return err
		}
	}
	if rules.isPublic {
		return nil
	}
	session, err := a.Accounts.Authenticate(ctx, strings.TrimPrefix(c.GetHeader("Authorization"), "Bearer "))
	if err != nil {
		return err
	}
	c.Set(sessionKey, session)
	if rules.requiresPro {
		return a.Entitlements.RequirePro(ctx, session.UserID)
	}
	return nil
}

// getClientNetwork groups IPv6 addresses by /64, since one client controls all of them.
func getClientNetwork(clientIP string) string {
	const clientPrefixBits = 64
	address, err := netip.ParseAddr(clientIP)
	if err != nil || address.Unmap().Is4() {
		return clientIP
	}
	return netip.PrefixFrom(address, clientPrefixBits).Masked().String()
}

func validateRequest(c *gin.Context, rules operation) error {
	if c.Request.ContentLength > rules.maxBodyBytes {
		return &http.MaxBytesError{Limit: rules.maxBodyBytes}
	}
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, rules.maxBodyBytes)

	pathParameters := make(map[string]string, len(c.Params))
	for _, parameter := range c.Params {
		pathParameters[parameter.Key] = parameter.Value
	}
	input := &openapi3filter.RequestValidationInput{
		Request:    c.Request,
		PathParams: pathParameters,
		Route:      rules.route,
		// Without KeepValidatedValue, a key in another letter case would bind but escape validation.
		Options: &openapi3filter.Options{KeepValidatedValue: true},
	}
	// ValidateRequest is avoided because its security step buffers the whole body.
	for _, parameter := range slices.Concat(rules.route.PathItem.Parameters, rules.route.Operation.Parameters) {
		if err := openapi3filter.ValidateParameter(c.Request.Context(), input, parameter.Value); err != nil {
			return err
		}
	}
	if body := rules.route.Operation.RequestBody; body != nil && !rules.hasLargeBody {
		return openapi3filter.ValidateRequestBody(c.Request.Context(), input, body.Value)
	}
	return nil
}

// unwrapContext returns the request's context and session from the *gin.Context that
// generated code passes. Services must not get that value: it is pooled and never canceled.
func unwrapContext(ctx context.Context) (context.Context, account.Session) {
	c := ctx.(*gin.Context)
	value, _ := c.Get(sessionKey)
	session, _ := value.(account.Session)
	return c.Request.Context(), session
}
