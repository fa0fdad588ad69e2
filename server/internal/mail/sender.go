// Package mail sends e-mail.
package mail

import (
	"context"
	"fmt"

	gomail "github.com/wneessen/go-mail"
)

// Message is one e-mail to one recipient.
type Message struct {
	To       string
	Subject  string
	TextBody string
	HTMLBody string
}

// Sender delivers a message or returns why it could not.
type Sender interface {
	Send(ctx context.Context, message Message) error
}

// SMTPSender is a Sender that requires TLS.
type SMTPSender struct {
	Host     string `env:"SMTP_HOST"`
	Port     int    `env:"SMTP_PORT" envDefault:"587"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	From     string `env:"SMTP_FROM"`
}

// Send implements Sender.
func (s SMTPSender) Send(ctx context.Context, message Message) error {
	options := []gomail.Option{gomail.WithPort(s.Port), gomail.WithTLSPolicy(gomail.TLSMandatory)}
	if s.Username != "" {
		options = append(options, gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(s.Username), gomail.WithPassword(s.Password))
	}
	client, err := gomail.NewClient(s.Host, options...)
	if err != nil {
		return fmt.Errorf("configure SMTP_HOST: %w", err)
	}

	email := gomail.NewMsg()
	if err := email.From(s.From); err != nil {
		return fmt.Errorf("parse SMTP_FROM: %w", err)
	}
	if err := email.To(message.To); err != nil {
		return fmt.Errorf("parse recipient address: %w", err)
	}
	email.Subject(message.Subject)
	email.SetBodyString(gomail.TypeTextPlain, message.TextBody)
	email.AddAlternativeString(gomail.TypeTextHTML, message.HTMLBody)
	return client.DialAndSendWithContext(ctx, email)
}
