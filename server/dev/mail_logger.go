package main

import (
	"context"
	"fmt"

	"tentpole/internal/mail"
)

// mailLogger stands in for SMTP: it prints each message, with its links.
type mailLogger struct{}

func (mailLogger) Send(_ context.Context, message mail.Message) error {
	_, err := fmt.Printf("Mail to %s: %s\n%s\n", message.To, message.Subject, message.TextBody)
	return err
}
