package mailer_test

import (
	"crypto/tls"
	"crypto/x509"
	"io"
	"net"
	"net/http/httptest"
	"sync/atomic"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tideleaf/server/internal/mailer"
)

// relay is an SMTP session that requires TLS and authentication, as a production relay does.
type relay struct {
	recipientError error
	authenticated  atomic.Bool
	messageCount   atomic.Int32
}

func (r *relay) Reset()                               {}
func (r *relay) Logout() error                        { return nil }
func (r *relay) AuthMechanisms() []string             { return []string{sasl.Plain} }
func (r *relay) Rcpt(string, *smtp.RcptOptions) error { return r.recipientError }

func (r *relay) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		if username != "tideleaf" || password != "password" {
			return smtp.ErrAuthFailed
		}
		r.authenticated.Store(true)
		return nil
	}), nil
}

func (r *relay) Mail(string, *smtp.MailOptions) error {
	if !r.authenticated.Load() {
		return smtp.ErrAuthRequired
	}
	return nil
}

func (r *relay) Data(reader io.Reader) error {
	r.messageCount.Add(1)
	_, err := io.Copy(io.Discard, reader)
	return err
}

func startRelay(t *testing.T, session *relay, security mailer.Security) mailer.Config {
	t.Helper()
	// httptest supplies a certificate that is valid for 127.0.0.1.
	certificateSource := httptest.NewTLSServer(nil)
	certificateSource.Close()
	roots := x509.NewCertPool()
	roots.AddCert(certificateSource.Certificate())

	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return session, nil }))
	server.TLSConfig = &tls.Config{Certificates: certificateSource.TLS.Certificates, MinVersion: tls.VersionTLS12}
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	if security == mailer.SecurityTLS {
		listener = tls.NewListener(listener, server.TLSConfig)
	}
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { assert.NoError(t, server.Close()) })

	return mailer.Config{
		Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).Port,
		Username: "tideleaf", Password: "password",
		From: "no-reply@example.test", Security: security, RootCAs: roots,
	}
}

func TestSendAuthenticatesOverTLS(t *testing.T) {
	for _, security := range []mailer.Security{mailer.SecuritySTARTTLS, mailer.SecurityTLS} {
		t.Run(string(security), func(t *testing.T) {
			session := &relay{}

			require.NoError(t, sendCode(t, startRelay(t, session, security), recipient))

			assert.Equal(t, int32(1), session.messageCount.Load())
		})
	}
}

func TestSendRefusesUntrustedCertificate(t *testing.T) {
	config := startRelay(t, &relay{}, mailer.SecuritySTARTTLS)
	config.RootCAs = x509.NewCertPool()

	assert.ErrorContains(t, sendCode(t, config, recipient), "unknown authority")
}

func TestSendRefusesPlaintextByDefault(t *testing.T) {
	mailbox := startMailbox(t)
	config := mailbox.Config()
	config.Security = ""

	require.ErrorContains(t, sendCode(t, config, recipient), "STARTTLS")

	assert.Empty(t, mailbox.ListMessages())
}

func TestSendReportsPermanentRefusalWithoutAddress(t *testing.T) {
	session := &relay{recipientError: &smtp.SMTPError{Code: 550, Message: "no mailbox " + recipient}}

	err := sendCode(t, startRelay(t, session, mailer.SecuritySTARTTLS), recipient)

	require.ErrorIs(t, err, mailer.ErrInvalidRecipient)
	assert.NotContains(t, err.Error(), recipient)
}

func TestSendReportsTemporaryRefusalAsRetryable(t *testing.T) {
	session := &relay{recipientError: &smtp.SMTPError{Code: 451, Message: "try again"}}

	err := sendCode(t, startRelay(t, session, mailer.SecuritySTARTTLS), recipient)

	require.ErrorContains(t, err, "SMTP reply 451")
	assert.NotErrorIs(t, err, mailer.ErrInvalidRecipient)
}

func TestNewRejectsInvalidConfig(t *testing.T) {
	for name, config := range map[string]mailer.Config{
		"no host":          {Port: 587, From: "a@example.test"},
		"no port":          {Host: "127.0.0.1", From: "a@example.test"},
		"no sender":        {Host: "127.0.0.1", Port: 587},
		"unknown security": {Host: "127.0.0.1", Port: 587, From: "a@example.test", Security: "ssl"},
	} {
		_, err := mailer.New(config)
		assert.Error(t, err, name)
	}
}
