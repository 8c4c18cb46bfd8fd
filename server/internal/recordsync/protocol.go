// Package recordsync stores the records that a user's devices exchange.
//
// The client's updatedAt chooses between two writes of a record. The server's
// version, a counter per user, orders downloads. Payloads are opaque except
// for an entry's text and photos.
package recordsync

import (
	"io"
	"strconv"

	"github.com/go-json-experiment/json"
	"github.com/go-json-experiment/json/jsontext"
)

// Request is the OpenAPI document's SyncRequest.
type Request struct {
	DeviceID string         `json:"deviceId"`
	Cursor   string         `json:"cursor"`
	Records  []PushedRecord `json:"records"`
}

// PushedRecord is a device's write.
type PushedRecord struct {
	Type        string         `json:"type"`
	ID          string         `json:"id"`
	UpdatedAt   int64          `json:"updatedAt"`
	DeletedAt   *int64         `json:"deletedAt"`
	BaseVersion int64          `json:"baseVersion"`
	Payload     jsontext.Value `json:"payload"`
}

// StoredRecord is the server's state of a record.
type StoredRecord struct {
	Type      string         `json:"type"`
	ID        string         `json:"id"`
	Version   int64          `json:"version"`
	UpdatedAt int64          `json:"updatedAt"`
	DeletedAt *int64         `json:"deletedAt"`
	Payload   jsontext.Value `json:"payload"`
}

// Status is the outcome of one pushed record.
type Status string

// The values of PushResult.status.
const (
	Accepted   Status = "accepted"
	Superseded Status = "superseded"
	Rejected   Status = "rejected"
	Deferred   Status = "deferred"
)

// RejectionCode is the reason for a Rejected status.
type RejectionCode string

// The values of PushResult.code.
const (
	ClockAhead     RejectionCode = "clock_ahead"
	InvalidRecord  RejectionCode = "invalid_record"
	RecordTooLarge RejectionCode = "record_too_large"
	QuotaExceeded  RejectionCode = "quota_exceeded"
)

// PushResult reports what became of one PushedRecord.
type PushResult struct {
	Type    string        `json:"type"`
	ID      string        `json:"id"`
	Status  Status        `json:"status"`
	Version int64         `json:"version,omitzero"`
	Record  *StoredRecord `json:"record,omitzero"`
	Code    RejectionCode `json:"code,omitzero"`
}

// Response is the OpenAPI document's SyncResponse.
type Response struct {
	Results        []PushResult   `json:"results"`
	Changes        []StoredRecord `json:"changes"`
	Cursor         string         `json:"cursor"`
	HasMore        bool           `json:"hasMore"`
	RemainingCount int64          `json:"remainingCount"`
	ServerTime     int64          `json:"serverTime"`
}

// jsonOptions passes payload text through unchanged, including the escaped
// lone surrogates that JavaScript strings can hold. This package uses the v2
// JSON library because it scans raw values several times faster than encoding/json.
var jsonOptions = json.JoinOptions(
	jsontext.AllowInvalidUTF8(true),
	jsontext.AllowDuplicateNames(true),
	jsontext.PreserveRawStrings(true),
)

// lenientIntegers decodes any non-integer as -1, so that validation rejects
// the record that holds it and not the whole request.
var lenientIntegers = json.WithUnmarshalers(json.UnmarshalFunc(func(text []byte, value *int64) error {
	if parsed, err := strconv.ParseInt(string(text), 10, 64); err == nil {
		*value = parsed
	} else if string(text) != "null" {
		*value = -1
	}
	return nil
}))

// DecodeRequest reads a Request from body.
func DecodeRequest(body io.Reader) (Request, error) {
	var request Request
	err := json.UnmarshalRead(body, &request, jsonOptions, lenientIntegers)
	return request, err
}

// EncodeResponse writes response to writer.
func EncodeResponse(writer io.Writer, response Response) error {
	return json.MarshalWrite(writer, response, jsonOptions)
}
