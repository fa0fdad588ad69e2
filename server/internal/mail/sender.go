// Package mail writes and sends e-mail.
package mail

import (
	"context"
	"crypto/tls"
	"errors"
	"fmt"

	gomail "github.com/wneessen/go-mail"
)

const implicitTLSPort = 465

// ErrRecipientRejected means that repeating the delivery to this address cannot succeed.
var ErrRecipientRejected = errors.New("recipient rejected")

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

// SMTPSender is a Sender that requires TLS: implicit on port 465, otherwise through STARTTLS.
type SMTPSender struct {
	Host     string `env:"SMTP_HOST"`
	Port     int    `env:"SMTP_PORT" envDefault:"587"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	From     string `env:"SMTP_FROM"`
	// TLSConfig replaces the default, which trusts the system's certificate authorities.
	TLSConfig *tls.Config `env:"-"`
}

// Send implements Sender.
func (s SMTPSender) Send(ctx context.Context, message Message) error {
	client, err := gomail.NewClient(s.Host, s.listOptions()...)
	if err != nil {
		return fmt.Errorf("configure SMTP_HOST: %w", err)
	}

	email := gomail.NewMsg()
	if err := email.From(s.From); err != nil {
		return fmt.Errorf("parse SMTP_FROM: %w", err)
	}
	if err := email.To(message.To); err != nil {
		return fmt.Errorf("%w: %w", ErrRecipientRejected, err)
	}
	email.Subject(message.Subject)
	email.SetBodyString(gomail.TypeTextPlain, message.TextBody)
	email.AddAlternativeString(gomail.TypeTextHTML, message.HTMLBody)

	err = client.DialAndSendWithContext(ctx, email)
	if sendError, isSendError := errors.AsType[*gomail.SendError](err); isSendError {
		const firstPermanentCode = 500
		if sendError.Reason == gomail.ErrSMTPRcptTo && sendError.ErrorCode() >= firstPermanentCode {
			return fmt.Errorf("%w: %w", ErrRecipientRejected, sendError)
		}
	}
	return err
}

func (s SMTPSender) listOptions() []gomail.Option {
	options := []gomail.Option{gomail.WithPort(s.Port), gomail.WithTLSPolicy(gomail.TLSMandatory)}
	if s.Port == implicitTLSPort {
		options = append(options, gomail.WithSSL())
	}
	if s.TLSConfig != nil {
		options = append(options, gomail.WithTLSConfig(s.TLSConfig))
	}
	if s.Username != "" {
		options = append(options, gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(s.Username), gomail.WithPassword(s.Password))
	}
	return options
}
