// Package realtime routes events to a user's open sockets on every server instance, through Redis.
package realtime

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
)

const (
	publishBufferSize    = 4096
	subscriberBufferSize = 32
	flushTimeout         = 2 * time.Second
)

// Hub publishes events to one Redis channel and dispatches that channel's events to local subscribers.
type Hub struct {
	client   *redis.Client
	channel  string
	logger   *slog.Logger
	outbox   chan Event
	pubsub   *redis.PubSub
	stopping chan struct{}
	cancel   context.CancelFunc
	workers  sync.WaitGroup

	mutex       sync.Mutex
	subscribers map[uuid.UUID]map[chan Event]struct{}
	isStopped   bool
}

// StartHub returns once Redis has confirmed the subscription to channel.
func StartHub(ctx context.Context, client *redis.Client, channel string, logger *slog.Logger) (*Hub, error) {
	pubsub := client.Subscribe(ctx, channel)
	if _, err := pubsub.Receive(ctx); err != nil {
		return nil, errors.Join(fmt.Errorf("subscribe to Redis at REDIS_URL: %w", err), pubsub.Close())
	}
	workerContext, cancel := context.WithCancel(context.WithoutCancel(ctx))
	h := &Hub{
		client: client, channel: channel, logger: logger, pubsub: pubsub, cancel: cancel,
		stopping:    make(chan struct{}),
		outbox:      make(chan Event, publishBufferSize),
		subscribers: map[uuid.UUID]map[chan Event]struct{}{},
	}
	h.workers.Go(h.receiveEvents)
	h.workers.Go(func() { h.drainOutbox(workerContext) })
	return h, nil
}

// Publish sends event to every instance and reports whether Redis accepted it.
func (h *Hub) Publish(ctx context.Context, event Event) error {
	encoded, err := json.Marshal(event)
	if err == nil {
		err = h.client.Publish(ctx, h.channel, encoded).Err()
	}
	if err != nil {
		return fmt.Errorf("publish %s event: %w", event.Type, err)
	}
	return nil
}

// Notify publishes event in the background, so that an unreachable Redis does not slow a request.
func (h *Hub) Notify(event Event) {
	select {
	case h.outbox <- event:
	default:
		h.logger.Warn("event dropped: the publish buffer is full", "type", event.Type)
	}
}

// NotifyUsers calls Notify with an event of eventType for each of userIDs.
func (h *Hub) NotifyUsers(eventType EventType, userIDs ...uuid.UUID) {
	for _, userID := range userIDs {
		h.Notify(Event{UserID: userID, Type: eventType})
	}
}

// Subscribe returns the events of userID. The channel is closed when the hub
// stops or the subscriber falls behind; the client then reconnects and catches up.
func (h *Hub) Subscribe(userID uuid.UUID) (events <-chan Event, unsubscribe func()) {
	subscriber := make(chan Event, subscriberBufferSize)
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.isStopped {
		close(subscriber)
		return subscriber, func() {}
	}
	if h.subscribers[userID] == nil {
		h.subscribers[userID] = map[chan Event]struct{}{}
	}
	h.subscribers[userID][subscriber] = struct{}{}
	return subscriber, func() {
		h.mutex.Lock()
		defer h.mutex.Unlock()
		h.removeSubscriberLocked(userID, subscriber)
	}
}

// Stop publishes the buffered events, which other instances' sockets may need,
// then closes every subscriber's channel.
func (h *Hub) Stop() error {
	defer h.cancel()
	defer time.AfterFunc(flushTimeout, h.cancel).Stop()
	close(h.stopping)
	err := h.pubsub.Close()
	h.workers.Wait()

	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.isStopped = true
	for userID, subscribers := range h.subscribers {
		for subscriber := range subscribers {
			h.removeSubscriberLocked(userID, subscriber)
		}
	}
	return err
}

func (h *Hub) drainOutbox(ctx context.Context) {
	for ctx.Err() == nil {
		select {
		case <-h.stopping:
			if len(h.outbox) == 0 {
				return
			}
		case event := <-h.outbox:
			if err := h.Publish(ctx, event); err != nil {
				h.logger.WarnContext(ctx, "event dropped", "error", err)
			}
		}
	}
}

func (h *Hub) receiveEvents() {
	for received := range h.pubsub.ChannelWithSubscriptions() {
		h.mutex.Lock()
		switch message := received.(type) {
		case *redis.Subscription:
			// go-redis has resubscribed after an outage, during which events were lost.
			for userID := range h.subscribers {
				h.dispatchLocked(Event{UserID: userID, Type: Ready})
			}
		case *redis.Message:
			var event Event
			if err := json.Unmarshal([]byte(message.Payload), &event); err != nil {
				h.logger.Warn("event not decoded", "error", err)
				break
			}
			h.dispatchLocked(event)
		}
		h.mutex.Unlock()
	}
}

func (h *Hub) dispatchLocked(event Event) {
	for subscriber := range h.subscribers[event.UserID] {
		select {
		case subscriber <- event:
		default:
			h.removeSubscriberLocked(event.UserID, subscriber)
		}
	}
}

func (h *Hub) removeSubscriberLocked(userID uuid.UUID, subscriber chan Event) {
	if _, exists := h.subscribers[userID][subscriber]; !exists {
		return
	}
	close(subscriber)
	delete(h.subscribers[userID], subscriber)
	if len(h.subscribers[userID]) == 0 {
		delete(h.subscribers, userID)
	}
}
