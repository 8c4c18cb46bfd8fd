package httpapi

import (
	"net/http"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/routers"

	"tideleaf/server/api"
)

const (
	defaultMaxBodyBytes = 128 << 10
	defaultTimeout      = 30 * time.Second
	// TransferTimeout limits a request that carries an image or a batch of records over a slow connection.
	TransferTimeout = 5 * time.Minute
)

// operation holds the rules that the OpenAPI document declares for one route.
type operation struct {
	route         *routers.Route
	isPublic      bool
	requiresPro   bool
	isLimitedByIP bool
	hasLargeBody  bool
	maxBodyBytes  int64
	timeout       time.Duration
}

// loadOperations returns the operations by method and Gin path, such as "GET /photos/:id".
func loadOperations() (map[string]operation, error) {
	document, err := api.LoadDocument()
	if err != nil {
		return nil, err
	}
	toGinPath := strings.NewReplacer("{", ":", "}", "")
	operations := map[string]operation{}
	for path, pathItem := range document.Paths.Map() {
		for method, declared := range pathItem.Operations() {
			rules := operation{
				route:         &routers.Route{Spec: document, Path: path, PathItem: pathItem, Method: method, Operation: declared},
				isPublic:      declared.Security != nil && len(*declared.Security) == 0,
				requiresPro:   declared.Extensions["x-requires-pro"] == true,
				isLimitedByIP: declared.Extensions["x-limited-by-ip"] == true,
				maxBodyBytes:  defaultMaxBodyBytes,
				timeout:       defaultTimeout,
			}
			if maxBodyBytes, isDeclared := declared.Extensions["x-max-body-bytes"].(float64); isDeclared {
				rules.hasLargeBody, rules.maxBodyBytes = true, int64(maxBodyBytes)
			}
			if success := declared.Responses.Status(http.StatusOK); rules.hasLargeBody || success != nil && success.Value.Content["image/*"] != nil {
				rules.timeout = TransferTimeout
			}
			operations[method+" "+toGinPath.Replace(path)] = rules
		}
	}
	return operations, nil
}
