// Package model holds the GORM structs of the tables, and the viewer of a request.
package model

import (
	"slices"

	"github.com/google/uuid"
)

// The values of users.app_role.
const (
	RoleAdmin          = "admin"
	RolePlanner        = "planner"
	RoleCompanyManager = "company_manager"
	RoleHoursChecker   = "hours_checker"
	RoleLead           = "lead"
	RoleCrew           = "crew"
	RoleKiosk          = "kiosk"
)

// Viewer is the signed-in user, as the SQL function set_request_context loaded them.
type Viewer struct {
	ID                 uuid.UUID               `json:"id"`
	OrgID              uuid.UUID               `json:"org_id"`
	DisplayName        string                  `json:"display_name"`
	AppRole            string                  `json:"app_role"`
	Permissions        []string                `json:"permissions"`
	ProjectIDs         []uuid.UUID             `json:"project_ids"`
	SeesAllCompanies   bool                    `json:"sees_all_companies"`
	CompanyByProject   map[uuid.UUID]uuid.UUID `json:"company_by_project"`
	ClockAllProjectIDs []uuid.UUID             `json:"clock_all_project_ids"`
}

// HasPermission reports whether the viewer's role currently has permission.
func (v *Viewer) HasPermission(permission string) bool {
	return slices.Contains(v.Permissions, permission)
}

// HasProject reports whether the project is within the viewer's scope.
func (v *Viewer) HasProject(projectID uuid.UUID) bool {
	return slices.Contains(v.ProjectIDs, projectID)
}

// GetCompanyID returns the viewer's own company in the project, or nil without one.
func (v *Viewer) GetCompanyID(projectID uuid.UUID) *uuid.UUID {
	companyID, isMember := v.CompanyByProject[projectID]
	if !isMember {
		return nil
	}
	return &companyID
}
