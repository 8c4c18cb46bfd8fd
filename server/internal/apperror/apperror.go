// Package apperror defines the coded errors that services report to API clients.
package apperror

import (
	"errors"
	"fmt"
	"net/http"
	"time"
)

// Code is a value of the OpenAPI document's ErrorCode, with its HTTP status.
type Code struct {
	Name   string
	Status int
}

// The codes, ordered by status.
var (
	InvalidRequest       = Code{"invalid_request", http.StatusBadRequest}
	InvalidEmail         = Code{"invalid_email", http.StatusBadRequest}
	CodeIncorrect        = Code{"code_incorrect", http.StatusBadRequest}
	CodeExpired          = Code{"code_expired", http.StatusBadRequest}
	AuthorizationInvalid = Code{"authorization_invalid", http.StatusBadRequest}
	InvalidDisplayName   = Code{"invalid_display_name", http.StatusBadRequest}
	ReceiptInvalid       = Code{"receipt_invalid", http.StatusBadRequest}
	InvalidIslandCode    = Code{"invalid_island_code", http.StatusBadRequest}
	OwnIslandCode        = Code{"own_island_code", http.StatusBadRequest}
	LetterEmpty          = Code{"letter_empty", http.StatusBadRequest}
	LetterTooLong        = Code{"letter_too_long", http.StatusBadRequest}
	PostcardNotFound     = Code{"postcard_not_found", http.StatusBadRequest}
	Unauthorized         = Code{"unauthorized", http.StatusUnauthorized}
	ProRequired          = Code{"pro_required", http.StatusForbidden}
	NotFriends           = Code{"not_friends", http.StatusForbidden}
	NotFound             = Code{"not_found", http.StatusNotFound}
	IslandCodeNotFound   = Code{"island_code_not_found", http.StatusNotFound}
	ProviderUnavailable  = Code{"provider_unavailable", http.StatusNotFound}
	ResyncRequired       = Code{"resync_required", http.StatusConflict}
	PurchaseOwned        = Code{"purchase_owned_by_another_account", http.StatusConflict}
	AlreadyFriends       = Code{"already_friends", http.StatusConflict}
	FriendBlocked        = Code{"friend_blocked", http.StatusConflict}
	PayloadTooLarge      = Code{"payload_too_large", http.StatusRequestEntityTooLarge}
	TooManyRecords       = Code{"too_many_records", http.StatusRequestEntityTooLarge}
	QuotaExceeded        = Code{"quota_exceeded", http.StatusRequestEntityTooLarge}
	UnsupportedImage     = Code{"unsupported_image", http.StatusUnsupportedMediaType}
	RateLimited          = Code{"rate_limited", http.StatusTooManyRequests}
	Internal             = Code{"internal", http.StatusInternalServerError}
	Unavailable          = Code{"unavailable", http.StatusServiceUnavailable}
	StoreUnavailable     = Code{"store_unavailable", http.StatusServiceUnavailable}
)

// Error is a failure whose Code and Message are sent to the client. Its cause is only logged.
type Error struct {
	Code       Code
	Message    string
	RetryAfter time.Duration
	cause      error
}

// New returns an Error with a formatted message.
func New(code Code, format string, args ...any) *Error {
	return &Error{Code: code, Message: fmt.Sprintf(format, args...)}
}

// Wrap returns an Error that records cause.
func Wrap(cause error, code Code, message string) *Error {
	return &Error{Code: code, Message: message, cause: cause}
}

// NewRateLimited returns a RateLimited error for the limit named limitName.
func NewRateLimited(limitName string, retryAfter time.Duration) *Error {
	return &Error{Code: RateLimited, Message: "rate limit exceeded: " + limitName, RetryAfter: retryAfter}
}

// HasCode reports whether err wraps an Error with code.
func HasCode(err error, code Code) bool {
	coded, ok := errors.AsType[*Error](err)
	return ok && coded.Code == code
}

func (e *Error) Error() string {
	if e.cause == nil {
		return e.Message
	}
	return e.Message + ": " + e.cause.Error()
}

func (e *Error) Unwrap() error { return e.cause }
