// Package mailer sends Tideleaf's mail over SMTP.
package mailer

import (
	"context"
	"crypto/rand"
	"crypto/tls"
	"crypto/x509"
	"errors"
	"fmt"
	netmail "net/mail"
	"strings"

	"github.com/wneessen/go-mail"
)

// Security selects how the SMTP connection is encrypted.
type Security string

// The supported Security values. The zero value means SecuritySTARTTLS.
const (
	SecuritySTARTTLS Security = "starttls"
	SecurityTLS      Security = "tls"
	SecurityNone     Security = "none"
)

const minPermanentReplyCode = 500

// ErrInvalidRecipient is permanent: the address is malformed or the SMTP server refused it.
var ErrInvalidRecipient = errors.New("invalid recipient")

// Config describes the SMTP server and the sender.
type Config struct {
	Host string
	Port int
	// Username and Password are optional; an empty Username disables authentication.
	Username string
	Password string
	// From is an RFC 5322 address, such as "Tideleaf <no-reply@example.com>".
	From     string
	Security Security
	// RootCAs replaces the system's certificate pool if not nil.
	RootCAs *x509.CertPool
}

// Mailer opens one SMTP connection per message and is safe for concurrent use.
type Mailer struct {
	client *mail.Client
	sender *netmail.Address
}

// New validates config without connecting to the server.
func New(config Config) (*Mailer, error) {
	sender, err := netmail.ParseAddress(config.From)
	if err != nil {
		return nil, fmt.Errorf("parse sender address %q: %w", config.From, err)
	}
	options, err := buildClientOptions(config)
	if err != nil {
		return nil, err
	}
	client, err := mail.NewClient(config.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("create SMTP client for host %q, port %d: %w", config.Host, config.Port, err)
	}
	return &Mailer{client: client, sender: sender}, nil
}

func buildClientOptions(config Config) ([]mail.Option, error) {
	options := []mail.Option{
		mail.WithPort(config.Port),
		mail.WithTLSConfig(&tls.Config{ServerName: config.Host, RootCAs: config.RootCAs, MinVersion: tls.VersionTLS12}),
	}
	switch config.Security {
	case SecuritySTARTTLS, "":
		options = append(options, mail.WithTLSPolicy(mail.TLSMandatory))
	case SecurityTLS:
		options = append(options, mail.WithSSL())
	case SecurityNone:
		options = append(options, mail.WithTLSPolicy(mail.NoTLS))
	default:
		return nil, fmt.Errorf("unknown SMTP security %q", config.Security)
	}
	if config.Username != "" {
		// go-mail ignores the credentials unless a mechanism is also selected.
		options = append(options,
			mail.WithSMTPAuth(mail.SMTPAuthAutoDiscover),
			mail.WithUsername(config.Username),
			mail.WithPassword(config.Password),
		)
	}
	return options, nil
}

func (m *Mailer) sendMessage(ctx context.Context, recipient string, message *mail.Msg) error {
	if message.To(recipient) != nil {
		return fmt.Errorf("%w: malformed address", ErrInvalidRecipient)
	}
	message.FromMailAddress(m.sender)
	// The default Message-ID would disclose the server's host name.
	senderDomain := m.sender.Address[strings.LastIndex(m.sender.Address, "@")+1:]
	message.SetMessageIDWithValue(rand.Text() + "@" + senderDomain)
	message.SetGenHeader("Auto-Submitted", "auto-generated")

	err := m.client.DialAndSendWithContext(ctx, message)
	if sendError, ok := errors.AsType[*mail.SendError](err); ok {
		return redactSendError(sendError)
	}
	if err != nil {
		return fmt.Errorf("send mail through %s: %w", m.client.ServerAddr(), err)
	}
	return nil
}

// redactSendError drops the cause, whose text holds the recipient's address and would reach the logs.
func redactSendError(sendError *mail.SendError) error {
	replyCode := sendError.ErrorCode()
	if sendError.Reason == mail.ErrSMTPRcptTo && replyCode >= minPermanentReplyCode {
		return fmt.Errorf("%w: SMTP reply %d %s", ErrInvalidRecipient, replyCode, sendError.EnhancedStatusCode())
	}
	return fmt.Errorf("send mail: %s: SMTP reply %d %s", sendError.Reason, replyCode, sendError.EnhancedStatusCode())
}
