package mailer_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tideleaf/server/dev/fake"
	"tideleaf/server/internal/mailer"
)

const recipient = "reader@example.test"

func startMailbox(t *testing.T) *fake.SMTP {
	t.Helper()
	mailbox, err := fake.StartSMTP()
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, mailbox.Close()) })
	return mailbox
}

func sendCode(t *testing.T, config mailer.Config, address string) error {
	t.Helper()
	sender, err := mailer.New(config)
	require.NoError(t, err)
	return sender.SendSignInCode(t.Context(), address, "042917", 10*time.Minute)
}

func TestSendSignInCodeStatesCodeAndLifetimeInBothBodies(t *testing.T) {
	mailbox := startMailbox(t)

	require.NoError(t, sendCode(t, mailbox.Config(), recipient))

	message, err := mailbox.WaitForMessage(t.Context(), recipient, 0)
	require.NoError(t, err)
	assert.Equal(t, "042917 is your Tideleaf sign-in code", message.Subject)
	assert.Equal(t, "042917", message.Code)
	assert.Contains(t, message.Text, "expires in 10 minutes")
	assert.Contains(t, message.HTML, ">042917<")
	assert.Contains(t, message.HTML, "expires in 10 minutes")
}

func TestSendSignInCodeRejectsMalformedRecipient(t *testing.T) {
	mailbox := startMailbox(t)

	for _, address := range []string{"", "reader", "a@example.test, b@example.test", "a@example.test\r\nBcc: b@example.test"} {
		require.ErrorIs(t, sendCode(t, mailbox.Config(), address), mailer.ErrInvalidRecipient, "address %q", address)
	}

	assert.Empty(t, mailbox.ListMessages())
}
