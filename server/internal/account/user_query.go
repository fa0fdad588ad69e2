package account

import (
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tentpole/internal/api"
	"tentpole/internal/apperror"
	"tentpole/internal/database"
	"tentpole/internal/model"
)

const userRecordName = "person"

type userRow struct {
	api.User
	SearchName string
}

// ListUsers returns a page of the people whom the viewer may see.
func ListUsers(tx *gorm.DB, viewer *model.Viewer, filter api.ListUsersParams) (api.UserPage, error) {
	if filter.ProjectID != nil && !viewer.HasProject(*filter.ProjectID) {
		return api.UserPage{}, apperror.NotFound("project")
	}
	if filter.ProjectID == nil && filter.Company != nil {
		return api.UserPage{}, apperror.InvalidField("project_id", "Choose the project of this company.")
	}
	byName := database.Keyset[userRow]{
		Order:  "search_name, id",
		After:  "(search_name, id) > (?, ?)",
		GetKey: func(row userRow) []string { return []string{row.SearchName, row.ID.String()} },
	}
	query := filterUsers(tx.Table("(?) AS people", selectPeople(tx, viewer, filter.ProjectID)), filter).
		Select("*, get_sign_in_state(id) AS sign_in_state")
	rows, nextCursor, err := database.FindPage(query, byName, database.PageRequest{Cursor: filter.Cursor, Limit: filter.Limit})

	page := api.UserPage{Items: make([]api.User, len(rows)), NextCursor: nextCursor}
	for index, row := range rows {
		page.Items[index] = row.User
	}
	return page, err
}

// selectPeople selects a project's members, or without projectID the organization's users. The
// policy of users empties the contact columns for a viewer who may see names only.
func selectPeople(tx *gorm.DB, viewer *model.Viewer, projectID *uuid.UUID) *gorm.DB {
	const contactColumns = "email, phone, employee_number, badge_code"
	if projectID == nil {
		return tx.Table("users").
			Select("id, display_name, search_name, app_role, active, "+contactColumns).
			Where("org_id = ? AND practice_project_id IS NULL", viewer.OrgID)
	}
	members := tx.Table("project_members AS member").
		Select("user_id AS id, member.display_name, member.search_name, member.app_role, member.active, company_id, "+contactColumns).
		Joins("LEFT JOIN users ON users.id = user_id").
		Where("project_id = ?", projectID)
	return database.LimitToViewerCompany(members, viewer, *projectID, "company_id")
}

func filterUsers(query *gorm.DB, filter api.ListUsersParams) *gorm.DB {
	if filter.Company != nil {
		query = query.Where("company_id = ?", filter.Company)
	}
	if filter.AppRole != nil {
		query = query.Where("app_role = ?", filter.AppRole)
	}
	if filter.Active != nil {
		query = query.Where("active = ?", filter.Active)
	}
	if filter.SignInState != nil {
		query = query.Where("get_sign_in_state(id) = ?", filter.SignInState)
	}
	if search := trimOrNil(filter.Search); search != nil {
		query = query.Where(`(strpos(search_name, (SELECT normalize_search(@search))) > 0
			OR strpos(lower(email), (SELECT lower(@search))) > 0
			OR @search IN (badge_code, employee_number))`, map[string]any{"search": search})
	}
	return query
}

// GetUser returns a user with their memberships of real projects.
func GetUser(tx *gorm.DB, userID uuid.UUID, now time.Time) (api.UserDetail, error) {
	detail, err := database.TakeOne[api.UserDetail](tx.Table("users").
		Select("users.*, get_sign_in_state(id) AS sign_in_state, last_error AS mail_error").
		Joins("LEFT JOIN account_mails ON user_id = id").
		Where("id = ? AND practice_project_id IS NULL", userID), userRecordName)
	if err != nil {
		return detail, err
	}
	detail.Memberships = []api.UserMembership{}
	err = tx.Raw(`
		SELECT member.project_id, projects.name AS project_name, company_id, company.name AS company_name,
			can_clock_all_companies,
			(SELECT coalesce(json_agg(post_id), '[]') FROM member_posts
				WHERE user_id = member.user_id AND project_id = member.project_id) AS post_ids,
			(SELECT count(*) FROM assignments JOIN shifts ON shifts.id = shift_id
				WHERE user_id = member.user_id AND assignments.project_id = member.project_id AND starts_at > ?
			) AS upcoming_shift_count
		FROM project_members member
		JOIN projects ON projects.id = member.project_id AND NOT is_practice
		LEFT JOIN crew_companies company ON company.id = company_id
		WHERE user_id = ? ORDER BY start_date DESC, projects.id`, now, userID).Scan(&detail.Memberships).Error
	return detail, err
}

func findUser(query *gorm.DB, userID uuid.UUID) (model.User, error) {
	return database.TakeOne[model.User](query.Where("id = ? AND practice_project_id IS NULL", userID), userRecordName)
}

// trimOrNil returns nil for an absent or blank value.
func trimOrNil(value *string) *string {
	if value == nil || strings.TrimSpace(*value) == "" {
		return nil
	}
	return new(strings.TrimSpace(*value))
}
