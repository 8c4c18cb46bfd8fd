package testutil

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"net/url"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"
	"github.com/stretchr/testify/require"

	"tideleaf/server/api"
	"tideleaf/server/internal/httpapi/openapi"
)

// JSON is a request body.
type JSON = map[string]any

// RawJSON is a request body that is sent as it is.
type RawJSON string

var httpClient = &http.Client{CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse }}

// loadDocument forbids undeclared properties, so that a response which leaks a field fails validation.
var loadDocument = sync.OnceValues(func() (*openapi3.T, error) {
	document, err := api.LoadDocument()
	if err != nil {
		return nil, err
	}
	for _, schema := range document.Components.Schemas {
		if len(schema.Value.Properties) > 0 {
			schema.Value.AdditionalProperties = openapi3.AdditionalProperties{Has: new(false)}
		}
	}
	return document, nil
})

var loadRouter = sync.OnceValues(func() (routers.Router, error) {
	document, err := loadDocument()
	if err != nil {
		return nil, err
	}
	return legacy.NewRouter(document)
})

// Client sends requests to one instance and validates each response against the OpenAPI document.
type Client struct {
	t      *testing.T
	server *Server
	Token  string
	// Header is added to every request.
	Header http.Header
}

// Response is a completely read HTTP response.
type Response struct {
	t      *testing.T
	Status int
	Header http.Header
	Body   []byte
}

// NewClient returns a client that sends token, unless it is empty.
func (s *Server) NewClient(token string) *Client {
	return &Client{t: s.t, server: s, Token: token, Header: http.Header{}}
}

// Get sends a GET request.
func (c *Client) Get(path string) *Response {
	c.t.Helper()
	return c.Send(http.MethodGet, path, nil)
}

// Post sends a POST request.
func (c *Client) Post(path string, body any) *Response {
	c.t.Helper()
	return c.Send(http.MethodPost, path, body)
}

// Send encodes body by its type: bytes or a reader as binary, url.Values as a form, anything else as JSON.
func (c *Client) Send(method, path string, body any) *Response {
	c.t.Helper()
	reader, contentType := c.encodeBody(body)
	request, err := http.NewRequestWithContext(c.t.Context(), method, c.server.URL+path, reader)
	require.NoError(c.t, err)
	request.Header = c.Header.Clone()
	request.Header.Set("Content-Type", contentType)
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	httpResponse, err := httpClient.Do(request)
	require.NoError(c.t, err)
	defer httpResponse.Body.Close()
	response := &Response{t: c.t, Status: httpResponse.StatusCode, Header: httpResponse.Header}
	response.Body, err = io.ReadAll(httpResponse.Body)
	require.NoError(c.t, err)
	if !strings.HasPrefix(path, "/dev/") {
		response.validate(request)
	}
	return response
}

func (c *Client) encodeBody(body any) (reader io.Reader, contentType string) {
	switch typed := body.(type) {
	case nil:
		return nil, ""
	case []byte:
		return bytes.NewReader(typed), "application/octet-stream"
	case io.Reader:
		return typed, "application/octet-stream"
	case url.Values:
		return strings.NewReader(typed.Encode()), "application/x-www-form-urlencoded"
	case RawJSON:
		return strings.NewReader(string(typed)), "application/json"
	}
	encoded, err := json.Marshal(body)
	require.NoError(c.t, err)
	return bytes.NewReader(encoded), "application/json"
}

func (r *Response) validate(request *http.Request) {
	r.t.Helper()
	router, err := loadRouter()
	require.NoError(r.t, err)
	route, pathParameters, err := router.FindRoute(request)
	if err != nil {
		require.Equal(r.t, http.StatusNotFound, r.Status, "%s %s is not in the OpenAPI document", request.Method, request.URL.Path)
		return
	}
	require.NoError(r.t, openapi3filter.ValidateResponse(r.t.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParameters, Route: route},
		Status:                 r.Status,
		Header:                 r.Header,
		Body:                   io.NopCloser(bytes.NewReader(r.Body)),
		Options:                &openapi3filter.Options{ExcludeResponseBody: strings.HasPrefix(r.Header.Get("Content-Type"), "image/")},
	}))
}

// RequireSuccess fails the test if the status is 400 or above.
func (r *Response) RequireSuccess() *Response {
	r.t.Helper()
	require.Less(r.t, r.Status, http.StatusBadRequest, "body: %s", r.Body)
	return r
}

// RequireError fails the test unless the response is an error with status and code.
func (r *Response) RequireError(status int, code string) openapi.Error {
	r.t.Helper()
	require.Equal(r.t, status, r.Status, "body: %.500s", r.Body)
	var body openapi.Error
	require.NoError(r.t, json.Unmarshal(r.Body, &body))
	require.Equal(r.t, code, string(body.Code))
	return body
}

// Decode returns the JSON body of a successful response.
func Decode[Body any](response *Response) Body {
	response.t.Helper()
	var body Body
	require.NoError(response.t, json.Unmarshal(response.RequireSuccess().Body, &body))
	return body
}
