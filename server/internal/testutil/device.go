package testutil

import (
	"github.com/go-json-experiment/json"
	"github.com/google/uuid"

	"tideleaf/server/internal/recordsync"
)

// Device is a sync client that keeps its cursor.
type Device struct {
	user   *User
	ID     string
	Cursor string
}

// NewDevice returns a device that has never synced.
func (u *User) NewDevice() *Device {
	return &Device{user: u, ID: uuid.NewString()}
}

// SendSync sends one request and leaves the cursor as it is, as when the response is lost.
func (d *Device) SendSync(records ...JSON) *Response {
	d.user.t.Helper()
	return d.user.Post("/sync", JSON{"deviceId": d.ID, "cursor": d.Cursor, "records": append([]JSON{}, records...)})
}

// Sync sends one request and stores the new cursor.
func (d *Device) Sync(records ...JSON) recordsync.Response {
	d.user.t.Helper()
	response := Decode[recordsync.Response](d.SendSync(records...))
	d.Cursor = response.Cursor
	return response
}

// ListRecords returns the first page of the account's records of recordType.
func (u *User) ListRecords(recordType string) []recordsync.StoredRecord {
	u.t.Helper()
	var records []recordsync.StoredRecord
	for _, change := range u.NewDevice().Sync().Changes {
		if change.Type == recordType {
			records = append(records, change)
		}
	}
	return records
}

// ListBodies returns the body of each record of recordType; it is empty for an erased record.
func (u *User) ListBodies(recordType string) []string {
	u.t.Helper()
	var bodies []string
	for _, record := range u.ListRecords(recordType) {
		bodies = append(bodies, GetBody(record))
	}
	return bodies
}

// GetBody returns the body in the record's payload, or "" if it has none.
func GetBody(record recordsync.StoredRecord) string {
	var payload struct {
		Body string `json:"body"`
	}
	_ = json.Unmarshal(record.Payload, &payload)
	return payload.Body
}

// BuildEntry returns a pushed entry with baseVersion 0.
func BuildEntry(id string, updatedAt int64, body string, photoIDs ...string) JSON {
	photos := []JSON{}
	for _, photoID := range photoIDs {
		photos = append(photos, JSON{"id": photoID, "width": 4, "height": 3})
	}
	return JSON{"type": "entry", "id": id, "updatedAt": updatedAt, "payload": JSON{"title": "", "body": body, "photos": photos}}
}

// BuildDeletedEntry returns a pushed entry that was deleted at updatedAt.
func BuildDeletedEntry(id string, updatedAt int64, body string, photoIDs ...string) JSON {
	record := BuildEntry(id, updatedAt, body, photoIDs...)
	record["deletedAt"] = updatedAt
	return record
}

// WithBaseVersion sets the record's baseVersion and returns the record.
func WithBaseVersion(baseVersion int64, record JSON) JSON {
	record["baseVersion"] = baseVersion
	return record
}
