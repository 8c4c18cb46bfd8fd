package realtime

import (
	"log/slog"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func startHub(t *testing.T, server *miniredis.Miniredis) *Hub {
	t.Helper()
	client := redis.NewClient(&redis.Options{Addr: server.Addr()})
	t.Cleanup(func() { assert.NoError(t, client.Close()) })
	hub, err := StartHub(t.Context(), client, "events", slog.New(slog.DiscardHandler))
	require.NoError(t, err)
	return hub
}

func TestStopPublishesBufferedEvents(t *testing.T) {
	server := miniredis.RunT(t)
	publisher, receiver := startHub(t, server), startHub(t, server)
	defer func() { assert.NoError(t, receiver.Stop()) }()
	userID := uuid.New()
	events, _ := receiver.Subscribe(userID)

	for range subscriberBufferSize {
		publisher.NotifyUsers(RecordsChanged, userID)
	}
	require.NoError(t, publisher.Stop())

	assert.Eventually(t, func() bool { return len(events) == subscriberBufferSize }, 10*time.Second, 10*time.Millisecond)
}

func TestSubscriberThatFallsBehindIsDisconnectedWithoutBlockingOthers(t *testing.T) {
	hub := startHub(t, miniredis.RunT(t))
	defer func() { assert.NoError(t, hub.Stop()) }()
	slowUserID, otherUserID := uuid.New(), uuid.New()
	slowEvents, _ := hub.Subscribe(slowUserID)
	otherEvents, _ := hub.Subscribe(otherUserID)

	for range subscriberBufferSize + 1 {
		hub.NotifyUsers(RecordsChanged, slowUserID)
	}
	hub.NotifyUsers(FriendsChanged, otherUserID)

	assert.Equal(t, FriendsChanged, (<-otherEvents).Type)
	eventCount := 0
	for range slowEvents {
		eventCount++
	}
	assert.Equal(t, subscriberBufferSize, eventCount)
}
