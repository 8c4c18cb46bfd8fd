package fake_test

import (
	"context"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tideleaf/server/dev/fake"
	"tideleaf/server/internal/mailer"
)

func startMailbox(t *testing.T) (mailbox *fake.SMTP, sendCode func(recipient, code string)) {
	t.Helper()
	mailbox, err := fake.StartSMTP()
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, mailbox.Close()) })
	sender, err := mailer.New(mailbox.Config())
	require.NoError(t, err)
	return mailbox, func(recipient, code string) {
		assert.NoError(t, sender.SendSignInCode(t.Context(), recipient, code, time.Minute))
	}
}

func TestWaitForMessageSkipsEarlierMessagesAndOtherRecipients(t *testing.T) {
	mailbox, sendCode := startMailbox(t)
	sendCode("a@example.test", "111111")
	var senders sync.WaitGroup
	defer senders.Wait()
	senders.Go(func() {
		sendCode("b@example.test", "222222")
		sendCode("a@example.test", "333333")
	})

	message, err := mailbox.WaitForMessage(t.Context(), "a@example.test", 1)

	require.NoError(t, err)
	assert.Equal(t, "333333", message.Code)
}

func TestWaitForMessageStopsOnCancellation(t *testing.T) {
	mailbox, _ := startMailbox(t)
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	_, err := mailbox.WaitForMessage(ctx, "a@example.test", 0)

	assert.ErrorIs(t, err, context.Canceled)
}

func TestListMessagesReturnsNewestFirst(t *testing.T) {
	mailbox, sendCode := startMailbox(t)
	sendCode("a@example.test", "111111")
	sendCode("b@example.test", "222222")

	messages := mailbox.ListMessages()

	require.Len(t, messages, 2)
	assert.Equal(t, "b@example.test", messages[0].To)
}
