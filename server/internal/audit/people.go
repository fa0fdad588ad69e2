package audit

import (
	"strings"

	"gorm.io/gorm"

	"tentpole/internal/api"
	"tentpole/internal/model"
	"tentpole/internal/project"
)

// Admins act in every project without a membership, so they come from users.
const listPeopleSQL = `
	SELECT id, display_name, app_role, company_id FROM (
		SELECT user_id AS id, display_name, search_name, app_role, company_id
		FROM project_members WHERE project_id = @project_id
		UNION ALL
		SELECT id, display_name, search_name, app_role, NULL FROM users
		WHERE org_id = @org_id AND app_role = 'admin'
			AND NOT EXISTS (SELECT FROM project_members WHERE user_id = users.id AND project_id = @project_id)
	) AS people
	WHERE strpos(search_name, (SELECT normalize_search(@search))) > 0
	ORDER BY app_role = 'crew', search_name, id LIMIT 50`

// ListPeople returns the first choices for the person filter that match the search.
func ListPeople(tx *gorm.DB, viewer *model.Viewer, params api.ListAuditPeopleParams) (api.AuditPeople, error) {
	people := api.AuditPeople{Items: []api.AuditPerson{}}
	if _, err := project.Get(tx, params.ProjectID); err != nil {
		return people, err
	}
	arguments := map[string]any{"project_id": params.ProjectID, "org_id": viewer.OrgID, "search": ""}
	if params.Search != nil {
		arguments["search"] = strings.TrimSpace(*params.Search)
	}
	err := tx.Raw(listPeopleSQL, arguments).Scan(&people.Items).Error
	return people, err
}
