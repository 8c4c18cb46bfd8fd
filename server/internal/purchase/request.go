package purchase

import (
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"time"
)

// RequestTimeout bounds one HTTP request to a store.
const RequestTimeout = 15 * time.Second

const maxResponseBytes = 4 << 20

// SendRequest returns a store's response of any status. A transport failure
// wraps ErrStoreUnavailable and omits the URL, which can hold a purchase token.
func SendRequest(client *http.Client, request *http.Request) (statusCode int, body []byte, err error) {
	response, err := client.Do(request) //nolint:gosec // G704: the host comes from configuration; input is path-escaped.
	if err != nil {
		if urlError, ok := errors.AsType[*url.Error](err); ok {
			err = urlError.Err
		}
		return 0, nil, fmt.Errorf("%w: request to %s: %w", ErrStoreUnavailable, request.URL.Host, err)
	}
	defer func() { _ = response.Body.Close() }()

	body, err = io.ReadAll(io.LimitReader(response.Body, maxResponseBytes))
	if err != nil {
		return 0, nil, fmt.Errorf("%w: read response from %s: %w", ErrStoreUnavailable, request.URL.Host, err)
	}
	return response.StatusCode, body, nil
}
