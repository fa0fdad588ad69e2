package mail

import (
	_ "embed"
	"fmt"
	"html/template"
	"strings"
	"time"
)

// How long a mailed link works. The texts below name these durations.
const (
	InvitationLifetime = 14 * 24 * time.Hour
	ResetLifetime      = time.Hour
)

//go:embed password_link.html
var passwordLinkHTML string

var passwordLinkTemplate = template.Must(template.New("password_link").Parse(passwordLinkHTML))

// PasswordLink holds the values of an invitation or a password reset.
type PasswordLink struct {
	Email, DisplayName, OrganizationName, URL string
	IsInvitation                              bool
}

type passwordLinkText struct {
	Subject, Greeting, Introduction, Action, URL, Footnote string
}

// NewPasswordLinkMessage returns the mail that carries link.
func NewPasswordLinkMessage(link PasswordLink) (Message, error) {
	text := passwordLinkText{
		Subject:      "Choose a new Tentpole password",
		Greeting:     "Hi " + link.DisplayName + ",",
		Introduction: "Someone asked for a new password for your Tentpole account at " + link.OrganizationName + ".",
		Action:       "Choose a new password",
		URL:          link.URL,
		Footnote:     "The link works once, for one hour. If you ignore it, your password stays the same.",
	}
	if link.IsInvitation {
		text.Subject = link.OrganizationName + " invites you to Tentpole"
		text.Introduction = link.OrganizationName + " uses Tentpole for shifts, clocking and hours, and has made an account for you."
		text.Action = "Choose your password"
		text.Footnote = "The link works once, for 14 days. You sign in as " + link.Email + "."
	}

	var htmlBody strings.Builder
	err := passwordLinkTemplate.Execute(&htmlBody, text)
	return Message{
		To:       link.Email,
		Subject:  text.Subject,
		TextBody: fmt.Sprintf("%s\n\n%s\n\n%s:\n%s\n\n%s\n", text.Greeting, text.Introduction, text.Action, text.URL, text.Footnote),
		HTMLBody: htmlBody.String(),
	}, err
}
