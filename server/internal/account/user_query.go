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

const (
	userRecordName = "person"
	// isRealUser takes an id, and leaves out the fictional crew of practice projects.
	isRealUser = "id = ? AND practice_project_id IS NULL"
	// IS TRUE makes PostgreSQL hash the ids once, where a join could look each of them up.
	hasSignInState = "(id IN (SELECT * FROM list_users_by_sign_in_state(?))) IS TRUE"
	matchesSearch  = `(strpos(search_name, (SELECT normalize_search(@search))) > 0 OR id IN (
		SELECT id FROM users WHERE strpos(lower(email), (SELECT lower(@search))) > 0 OR @search IN (badge_code, employee_number)))`
)

type userRow struct {
	api.User
	SearchName string
}

var usersByName = database.Keyset[userRow]{
	Order:  "people.search_name, people.id",
	After:  "(people.search_name, people.id) > (?, ?)",
	GetKey: func(row userRow) []string { return []string{row.SearchName, row.ID.String()} },
}

// ListUsers returns a page of the people whom the viewer may see.
func ListUsers(tx *gorm.DB, viewer *model.Viewer, filter api.ListUsersParams) (api.UserPage, error) {
	if filter.ProjectID != nil && !viewer.HasProject(*filter.ProjectID) {
		return api.UserPage{}, apperror.NotFound("project")
	}
	if filter.ProjectID == nil && filter.Company != nil {
		return api.UserPage{}, apperror.InvalidField("project_id", "Choose the project of this company.")
	}
	// The policy of users empties the contact columns for a viewer who may see names only.
	people := filterUsers(tx.Table("(?) AS people", selectPeople(tx, viewer, filter.ProjectID)), filter)
	query := tx.Table("(?) AS people", people)
	if database.HasSearch(filter.Search) {
		query = database.SortMatches(tx, people, usersByName.Order, "people")
	}
	query = query.Joins("LEFT JOIN users ON users.id = people.id").
		Select("people.*, email, phone, employee_number, badge_code, get_sign_in_state(people.id) AS sign_in_state")
	rows, nextCursor, err := database.FindPage(query, usersByName, database.PageRequest{Cursor: filter.Cursor, Limit: filter.Limit})

	page := api.UserPage{Items: make([]api.User, len(rows)), NextCursor: nextCursor}
	for index, row := range rows {
		page.Items[index] = row.User
	}
	return page, err
}

// selectPeople selects a project's members, or without projectID the organization's users.
func selectPeople(tx *gorm.DB, viewer *model.Viewer, projectID *uuid.UUID) *gorm.DB {
	const columns = "display_name, search_name, app_role, active"
	if projectID == nil {
		return tx.Table("users").Select("id, "+columns).Where("org_id = ? AND practice_project_id IS NULL", viewer.OrgID)
	}
	members := tx.Table("project_members").Select("user_id AS id, company_id, "+columns).Where("project_id = ?", projectID)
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
		query = query.Where(hasSignInState, filter.SignInState)
	}
	if search := trimOrNil(filter.Search); search != nil {
		query = query.Where(matchesSearch, map[string]any{"search": search})
	}
	return query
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

// GetUser returns a user with their memberships of real projects.
func GetUser(tx *gorm.DB, userID uuid.UUID, now time.Time) (api.UserDetail, error) {
	detail, err := database.TakeOne[api.UserDetail](tx.Table("users").
		Select("users.*, get_sign_in_state(id) AS sign_in_state, last_error AS mail_error").
		Joins("LEFT JOIN account_mails ON user_id = id").
		Where(isRealUser, userID), userRecordName)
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
	return database.TakeOne[model.User](query.Where(isRealUser, userID), userRecordName)
}

// trimOrNil returns nil for an absent or blank value.
func trimOrNil(value *string) *string {
	if value == nil || strings.TrimSpace(*value) == "" {
		return nil
	}
	return new(strings.TrimSpace(*value))
}
