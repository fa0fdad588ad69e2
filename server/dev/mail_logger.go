package main

import (
	"context"
	"fmt"
	"strings"

	"tentpole/internal/config"
	"tentpole/internal/mail"
)

const expoURL = "http://localhost:8081"

// mailLogger stands in for SMTP: it prints each message, with its links.
type mailLogger struct {
	settings config.Server
}

func (l mailLogger) Send(_ context.Context, message mail.Message) error {
	text := message.TextBody
	if l.settings.WebDirectory == "" {
		// Without a browser build, Expo's dev server has the screens that the links open.
		text = strings.ReplaceAll(text, l.settings.PublicURL, expoURL)
	}
	_, err := fmt.Printf("Mail to %s: %s\n%s\n", message.To, message.Subject, text)
	return err
}
