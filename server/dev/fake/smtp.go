package fake

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net"
	"regexp"
	"slices"
	"strings"
	"sync"
	"time"

	"github.com/emersion/go-smtp"
	"github.com/wneessen/go-mail"

	"tideleaf/server/internal/mailer"
)

var signInCodePattern = regexp.MustCompile(`\b\d{6}\b`)

// Message is a received mail.
type Message struct {
	// ID starts at 1 and increases in order of arrival.
	ID      int    `json:"id"`
	To      string `json:"to"`
	Subject string `json:"subject"`
	Text    string `json:"text"`
	HTML    string `json:"html"`
	// Code is the first six-digit number in Text, or empty.
	Code       string    `json:"code"`
	ReceivedAt time.Time `json:"receivedAt"`
}

// SMTP is an SMTP server on loopback that keeps every message in memory.
type SMTP struct {
	server   *smtp.Server
	listener net.Listener

	mutex    sync.Mutex
	messages []Message
	// arrival is closed and replaced whenever a message is stored.
	arrival chan struct{}
}

// StartSMTP starts a server with an empty mailbox.
func StartSMTP() (*SMTP, error) {
	listener, err := listenOnLoopback()
	if err != nil {
		return nil, err
	}
	s := &SMTP{listener: listener, messages: []Message{}, arrival: make(chan struct{})}
	s.server = smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &smtpSession{mailbox: s}, nil
	}))
	s.server.EnableSMTPUTF8 = true
	go func() { _ = s.server.Serve(listener) }()
	return s, nil
}

// Config returns the client configuration for this server.
func (s *SMTP) Config() mailer.Config {
	return mailer.Config{
		Host:     loopbackHost,
		Port:     s.listener.Addr().(*net.TCPAddr).Port,
		From:     "Tideleaf <no-reply@tideleaf.test>",
		Security: mailer.SecurityNone,
	}
}

// ListMessages returns all messages, newest first.
func (s *SMTP) ListMessages() []Message {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	messages := slices.Clone(s.messages)
	slices.Reverse(messages)
	return messages
}

// WaitForMessage returns the first message to recipient whose ID is greater than afterID.
func (s *SMTP) WaitForMessage(ctx context.Context, recipient string, afterID int) (Message, error) {
	for {
		s.mutex.Lock()
		messages, arrival := s.messages, s.arrival
		s.mutex.Unlock()

		for _, message := range messages {
			if message.ID > afterID && strings.EqualFold(message.To, recipient) {
				return message, nil
			}
		}
		select {
		case <-arrival:
		case <-ctx.Done():
			return Message{}, fmt.Errorf("wait for message to %q after ID %d: %w", recipient, afterID, ctx.Err())
		}
	}
}

// Close stops the server.
func (s *SMTP) Close() error {
	// The server closes the listener only if Serve has already registered it.
	if err := errors.Join(s.server.Close(), s.listener.Close()); err != nil && !errors.Is(err, net.ErrClosed) {
		return fmt.Errorf("close SMTP server: %w", err)
	}
	return nil
}

func (s *SMTP) storeMessage(message Message) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	message.ID = len(s.messages) + 1
	s.messages = append(s.messages, message)
	close(s.arrival)
	s.arrival = make(chan struct{})
}

type smtpSession struct {
	mailbox    *SMTP
	recipients []string
}

func (s *smtpSession) Mail(string, *smtp.MailOptions) error { return nil }
func (s *smtpSession) Reset()                               { s.recipients = nil }
func (s *smtpSession) Logout() error                        { return nil }

func (s *smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.recipients = append(s.recipients, recipient)
	return nil
}

func (s *smtpSession) Data(reader io.Reader) error {
	message, err := parseMessage(reader)
	if err != nil {
		return err
	}
	for _, recipient := range s.recipients {
		message.To = recipient
		s.mailbox.storeMessage(message)
	}
	return nil
}

func parseMessage(reader io.Reader) (Message, error) {
	parsed, err := mail.EMLToMsgFromReader(reader)
	if err != nil {
		return Message{}, fmt.Errorf("parse message: %w", err)
	}
	bodies := map[mail.ContentType]string{}
	for _, part := range parsed.GetParts() {
		content, err := part.GetContent()
		if err != nil {
			return Message{}, fmt.Errorf("read %s part: %w", part.GetContentType(), err)
		}
		bodies[part.GetContentType()] = string(content)
	}
	return Message{
		Subject:    strings.Join(parsed.GetGenHeader(mail.HeaderSubject), " "),
		Text:       bodies[mail.TypeTextPlain],
		HTML:       bodies[mail.TypeTextHTML],
		Code:       signInCodePattern.FindString(bodies[mail.TypeTextPlain]),
		ReceivedAt: time.Now(),
	}, nil
}
