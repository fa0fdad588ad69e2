package account

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"tentpole/internal/api"
	"tentpole/internal/apperror"
)

// SendPasswordLink queues an invitation, or a password reset for a user who has a password.
func (e Editor) SendPasswordLink(userID uuid.UUID) error {
	user, err := findUser(e.Tx, userID)
	if err != nil {
		return err
	}
	if user.Email == nil || !user.Active {
		return apperror.Invalid("cannot_sign_in", "Only an active account with an e-mail address can get a link.")
	}
	return e.queueMails(e.Tx.Table("users").Select("id").Where("id = ?", userID)).Error
}

// InviteMembers queues invitations for a project's members, and returns their number.
func (e Editor) InviteMembers(input api.CreateInvitationsJSONRequestBody) (int, error) {
	members, err := e.selectActiveMembers(input.ProjectID, input.CompanyID)
	if err != nil {
		return 0, err
	}
	recipients := e.Tx.Where(hasSignInState, api.SignInStateNotInvited).Or(hasSignInState, api.SignInStateInvitationFailed)
	if isTrue(input.IsReminder) {
		recipients = e.Tx.Where(hasSignInState, api.SignInStateInvited)
	}
	result := e.queueMails(members.Select("id").Where(recipients))
	return int(result.RowsAffected), result.Error
}

// queueMails queues one mail for each id that recipients selects, replacing any earlier one.
func (e Editor) queueMails(recipients *gorm.DB) *gorm.DB {
	return e.Tx.Exec(`
		INSERT INTO account_mails (user_id, org_id, kind, requested_at, next_attempt_at)
		SELECT id, ?, CASE get_sign_in_state(id) WHEN 'has_password' THEN 'password_reset' ELSE 'invitation' END, ?, ?
		FROM (?) AS recipients
		ON CONFLICT (user_id) DO UPDATE SET kind = excluded.kind, state = 'queued', attempt_count = 0, last_error = NULL,
			requested_at = excluded.requested_at, next_attempt_at = excluded.next_attempt_at`,
		e.Viewer.OrgID, e.Now, e.Now, recipients)
}
