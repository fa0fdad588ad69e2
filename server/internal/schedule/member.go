package schedule

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"tentpole/internal/database"
	"tentpole/internal/model"
)

// isAssignableSQL is a condition on project_members.
const isAssignableSQL = "(active AND app_role <> 'kiosk')"

// MemberRow is a row of selectMembers.
type MemberRow struct {
	UserID      uuid.UUID
	DisplayName string
	SearchName  string
	CompanyID   *uuid.UUID
}

// MembersByName is the order of the name index of project_members.
var MembersByName = database.Keyset[MemberRow]{
	Order:  "search_name, user_id",
	After:  "(search_name, user_id) > (?, ?)",
	GetKey: func(row MemberRow) []string { return []string{row.SearchName, row.UserID.String()} },
}

// selectMembers selects the members in the viewer's scope who can be assigned.
func selectMembers(tx *gorm.DB, viewer *model.Viewer, projectID uuid.UUID) *gorm.DB {
	query := tx.Table("project_members").Select("user_id, display_name, search_name, company_id").
		Where("project_id = ?", projectID).Where(isAssignableSQL)
	return database.LimitToViewerCompany(query, viewer, projectID, "company_id")
}

// SelectCrewMembers selects those of selectMembers whom a proposal may name: crew and leads.
func SelectCrewMembers(tx *gorm.DB, viewer *model.Viewer, projectID uuid.UUID) *gorm.DB {
	return selectMembers(tx, viewer, projectID).Where("app_role IN ?", []string{model.RoleCrew, model.RoleLead}).Session(&gorm.Session{})
}

func filterMembers(tx *gorm.DB, viewer *model.Viewer, projectID uuid.UUID, companyID *uuid.UUID, search *string) *gorm.DB {
	query := selectMembers(tx, viewer, projectID)
	if companyID != nil {
		query = query.Where("company_id = ?", companyID)
	}
	if !database.HasSearch(search) {
		return query
	}
	return database.SortMatches(tx, database.MatchWords(query, "search_name", search), MembersByName.Order, "project_members")
}

// ListUserIDs returns the user id of each of rows.
func ListUserIDs(rows []MemberRow) database.UUIDArray {
	userIDs := make(database.UUIDArray, len(rows))
	for index, row := range rows {
		userIDs[index] = row.UserID
	}
	return userIDs
}
