package mailer

import (
	"context"
	"embed"
	"fmt"
	htmltemplate "html/template"
	texttemplate "text/template"
	"time"

	"github.com/wneessen/go-mail"
)

//go:embed templates
var templateFiles embed.FS

var (
	signInCodeText = texttemplate.Must(texttemplate.ParseFS(templateFiles, "templates/sign_in_code.txt.tmpl"))
	signInCodeHTML = htmltemplate.Must(htmltemplate.ParseFS(templateFiles, "templates/sign_in_code.html.tmpl"))
)

// SendSignInCode mails code to recipient and states that it is valid for lifetime.
func (m *Mailer) SendSignInCode(ctx context.Context, recipient, code string, lifetime time.Duration) error {
	data := struct {
		Code            string
		LifetimeMinutes int
	}{code, int(lifetime.Minutes())}

	message := mail.NewMsg(mail.WithNoDefaultUserAgent())
	message.Subject(code + " is your Tideleaf sign-in code")
	if err := message.SetBodyTextTemplate(signInCodeText, data); err != nil {
		return fmt.Errorf("render text body: %w", err)
	}
	if err := message.AddAlternativeHTMLTemplate(signInCodeHTML, data); err != nil {
		return fmt.Errorf("render HTML body: %w", err)
	}
	return m.sendMessage(ctx, recipient, message)
}
