package realtime

import (
	"log/slog"
	"testing"

	"github.com/alicebob/miniredis/v2"
	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestSubscriberThatFallsBehindIsDisconnectedWithoutBlockingOthers(t *testing.T) {
	client := redis.NewClient(&redis.Options{Addr: miniredis.RunT(t).Addr()})
	defer client.Close()
	hub, err := StartHub(t.Context(), client, "events", slog.New(slog.DiscardHandler))
	require.NoError(t, err)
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
