package realtime

import "github.com/google/uuid"

// EventType names what a client must fetch again.
type EventType string

// The types of the OpenAPI document's SocketEvent.
const (
	Ready          EventType = "ready"
	RecordsChanged EventType = "recordsChanged"
	LetterArrived  EventType = "letterArrived"
	LettersChanged EventType = "lettersChanged"
	FriendsChanged EventType = "friendsChanged"
	AccountChanged EventType = "accountChanged"
)

// SessionRevoked makes a socket check its session again. It is not sent to clients.
const SessionRevoked EventType = "sessionRevoked"

// Event is addressed to every open socket of one user. It carries no user content.
type Event struct {
	UserID uuid.UUID `json:"userId"`
	Type   EventType `json:"type"`
	// LetterID is set with LetterArrived.
	LetterID string `json:"letterId,omitempty"`
	// SourceDeviceID, if set, names a device that does not need the event.
	SourceDeviceID string `json:"sourceDeviceId,omitempty"`
}
