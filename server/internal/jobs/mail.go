package jobs

import (
	"context"
	"crypto/rand"
	"errors"
	"time"

	"github.com/google/uuid"

	"tentpole/internal/mail"
	"tentpole/internal/session"
)

const (
	dueMailBatchSize = 200
	// mailLease outlasts taskTimeout, so a mail is attempted again only when its process has died.
	mailLease       = 5 * time.Minute
	firstRetryDelay = 30 * time.Second
	maxRetryDelay   = 10 * time.Minute
)

type claimedMail struct {
	Kind, Email, DisplayName, OrganizationName string
	AttemptCount                               int
}

// ListDueMails returns the next users whose queued mail is due.
func (t Tasks) ListDueMails(ctx context.Context) ([]uuid.UUID, error) {
	var userIDs []uuid.UUID
	err := t.Pool.WithContext(ctx).Raw("SELECT list_due_mails(?, ?)", t.Now(), dueMailBatchSize).Scan(&userIDs).Error
	return userIDs, err
}

// DeliverMail sends a user's mail if it is due, and records the result. A failed delivery is no
// error of the task: the row stays queued with a later attempt time.
func (t Tasks) DeliverMail(ctx context.Context, userID uuid.UUID) error {
	token, leaseEnd := rand.Text(), t.Now().Add(mailLease)
	var claimed claimedMail
	result := t.Pool.WithContext(ctx).Raw("SELECT * FROM claim_mail(?, ?, ?, ?, ?, ?)",
		userID, t.Now(), leaseEnd, session.HashToken(token), mail.InvitationLifetime, mail.ResetLifetime).Scan(&claimed)
	if result.Error != nil || result.RowsAffected == 0 {
		return result.Error
	}

	message, err := mail.NewPasswordLinkMessage(mail.PasswordLink{
		Email: claimed.Email, DisplayName: claimed.DisplayName, OrganizationName: claimed.OrganizationName,
		// Browsers send no fragment to servers, so the token appears in no access log.
		URL:          t.PublicURL + "/app/set-password#" + token,
		IsInvitation: claimed.Kind == "invitation",
	})
	if err != nil {
		return err
	}

	state, errorText, nextAttemptAt := "sent", (*string)(nil), t.Now()
	if err := t.Mail.Send(ctx, message); errors.Is(err, mail.ErrRecipientRejected) {
		state, errorText = "failed", new(err.Error())
	} else if err != nil {
		state, errorText, nextAttemptAt = "queued", new(err.Error()), t.Now().Add(getRetryDelay(claimed.AttemptCount))
	}
	// A delivery that finished during shutdown must be recorded, or it would be repeated.
	return t.Pool.WithContext(context.WithoutCancel(ctx)).
		Exec("SELECT record_mail_attempt(?, ?, ?, ?, ?)", userID, leaseEnd, state, errorText, nextAttemptAt).Error
}

func getRetryDelay(attemptCount int) time.Duration {
	return min(time.Duration(attemptCount)*firstRetryDelay, maxRetryDelay)
}
