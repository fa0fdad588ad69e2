package account

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tentpole/internal/api"
	"tentpole/internal/model"
)

// stalledQueueAge is how long mail may be due, with none attempted, before it counts as delayed.
const stalledQueueAge = time.Minute

// GetOnboarding counts a project's active members, or those of one company, by how they sign in.
func (e Editor) GetOnboarding(projectID uuid.UUID, companyID *uuid.UUID) (api.Onboarding, error) {
	members, err := e.selectActiveMembers(projectID, companyID)
	if err != nil {
		return api.Onboarding{}, err
	}
	var groups []struct {
		SignInState                                string
		PersonCount, BadgeCount, MissingBadgeCount int
	}
	err = members.Select(`get_sign_in_state(id) AS sign_in_state, count(*) AS person_count,
		count(*) FILTER (WHERE app_role <> @kiosk AND badge_code IS NOT NULL) AS badge_count,
		count(*) FILTER (WHERE app_role <> @kiosk AND badge_code IS NULL) AS missing_badge_count`,
		map[string]any{"kiosk": model.RoleKiosk}).Group("sign_in_state").Scan(&groups).Error
	if err != nil {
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

// selectActiveMembers returns a query on users.
func (e Editor) selectActiveMembers(projectID uuid.UUID, companyID *uuid.UUID) (*gorm.DB, error) {
	memberIDs := e.Tx.Table("project_members").Select("user_id").Where("project_id = ?", projectID)
	if companyID != nil {
		memberIDs = memberIDs.Where("company_id = ?", companyID)
	}
	members := e.Tx.Table("users").Where("org_id = ? AND active AND id IN (?)", e.Viewer.OrgID, memberIDs)
	return members, RequireRealProject(e.Tx, projectID)
}
