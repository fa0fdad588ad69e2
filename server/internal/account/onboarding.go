package account

import (
	"time"

	"github.com/google/uuid"

	"tentpole/internal/api"
)

// stalledQueueAge is how long mail may be due, with none attempted, before it counts as delayed.
const stalledQueueAge = time.Minute

// GetOnboarding counts a project's active members, or those of one company, by how they sign in.
func (e Editor) GetOnboarding(projectID uuid.UUID, companyID *uuid.UUID) (api.Onboarding, error) {
	if err := RequireRealProject(e.Tx, projectID); err != nil {
		return api.Onboarding{}, err
	}
	var groups []struct {
		SignInState                                string
		PersonCount, BadgeCount, MissingBadgeCount int
	}
	if err := e.Tx.Raw("SELECT * FROM count_sign_in_states(?, ?)", projectID, companyID).Scan(&groups).Error; err != nil {
		return api.Onboarding{}, err
	}

	onboarding := api.Onboarding{SignInCounts: map[string]int{}}
	for _, group := range groups {
		onboarding.SignInCounts[group.SignInState] = group.PersonCount
		onboarding.PersonCount += group.PersonCount
		onboarding.BadgeCount += group.BadgeCount
		onboarding.MissingBadgeCount += group.MissingBadgeCount
	}
	return onboarding, e.Tx.Raw(`
		SELECT max(last_error) FILTER (WHERE state = 'queued'),
			coalesce(bool_or(state = 'queued' AND last_error IS NOT NULL)
				OR (bool_or(state = 'queued') AND max(next_attempt_at) < ?), false)
		FROM account_mails WHERE org_id = ?`, e.Now.Add(-stalledQueueAge), e.Viewer.OrgID).
		Row().Scan(&onboarding.MailError, &onboarding.IsMailDelayed)
}
