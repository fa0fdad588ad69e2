// Package project manages projects and their days, companies, roles, posts and shows.
package project

import (
	"errors"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tentpole/internal/api"
	"tentpole/internal/apperror"
	"tentpole/internal/database"
	"tentpole/internal/localtime"
	"tentpole/internal/model"
)

const (
	maxDayCount               = 366
	defaultDayEndTime         = "06:00"
	defaultMinimumRestMinutes = 11 * 60
)

var latestFirst = database.Keyset[api.Project]{
	Order:  "start_date DESC, id DESC",
	After:  "(start_date, id) < (?, ?)",
	GetKey: func(project api.Project) []string { return []string{string(project.StartDate), project.ID.String()} },
}

// Get returns a project of the viewer with its Zone loaded, or a 404 refusal.
func Get(tx *gorm.DB, projectID uuid.UUID) (model.Project, error) {
	project, err := database.TakeOne[model.Project](tx.Where("id = ?", projectID), "project")
	if err != nil {
		return project, err
	}
	project.Zone, err = localtime.LoadZone(project.TimeZone)
	return project, err
}

// List returns a page of the viewer's projects.
func List(tx *gorm.DB, viewer *model.Viewer, page database.PageRequest) (api.ProjectPage, error) {
	items, nextCursor, err := database.FindPage(tx.Table("projects").Where("org_id = ?", viewer.OrgID), latestFirst, page)
	return api.ProjectPage{Items: items, NextCursor: nextCursor}, err
}

// GetDetail returns a project with the records that its screens refer to.
func GetDetail(tx *gorm.DB, viewer *model.Viewer, projectID uuid.UUID) (api.ProjectDetail, error) {
	project, err := GetResponse(tx, projectID)
	if err != nil {
		return api.ProjectDetail{}, err
	}
	detail := api.ProjectDetail{Project: project}
	ofProject := tx.Where("project_id = ?", projectID).Session(&gorm.Session{})
	ownRows := ofProject.Where("user_id = ?", viewer.ID).Session(&gorm.Session{})
	return detail, errors.Join(
		ofProject.Table("project_days").Order("day").Find(&detail.Days).Error,
		ofProject.Table("crew_companies").Order("normalize_search(name)").Find(&detail.Companies).Error,
		ofProject.Table("job_roles").Order("normalize_search(name)").Find(&detail.JobRoles).Error,
		ofProject.Table("posts").Order("normalize_search(name)").Find(&detail.Posts).Error,
		ofProject.Table("shows").Order("starts_at").Find(&detail.Shows).Error,
		ownRows.Table("project_members").Find(&detail.Membership).Error,
		ownRows.Table("member_posts").Pluck("post_id", &detail.Membership.PostIds).Error,
	)
}

// Create adds a project to the viewer's organization, and to the scope of tx.
func Create(tx *gorm.DB, viewer *model.Viewer, input api.ProjectInput) (api.Project, error) {
	if err := validateDates(input.StartDate, input.EndDate); err != nil {
		return api.Project{}, err
	}
	project := model.Project{
		ID:                 uuid.New(),
		OrgID:              viewer.OrgID,
		Name:               strings.TrimSpace(input.Name),
		TimeZone:           input.TimeZone,
		StartDate:          input.StartDate,
		EndDate:            input.EndDate,
		DayEndTime:         defaultDayEndTime,
		MinimumRestMinutes: defaultMinimumRestMinutes,
	}
	if input.DayEndTime != nil {
		project.DayEndTime = *input.DayEndTime
	}
	if input.MinimumRestMinutes != nil {
		project.MinimumRestMinutes = *input.MinimumRestMinutes
	}
	if err := tx.Create(&project).Error; err != nil {
		return api.Project{}, err
	}
	if _, err := database.SetRequestContext(tx, viewer.ID); err != nil {
		return api.Project{}, err
	}
	if input.SourceProjectID != nil {
		if err := copyProject(tx, viewer, *input.SourceProjectID, project.ID); err != nil {
			return api.Project{}, err
		}
	}
	return GetResponse(tx, project.ID)
}

// GetResponse returns a project of the viewer as the API shows it, or a 404 refusal.
func GetResponse(tx *gorm.DB, projectID uuid.UUID) (api.Project, error) {
	return database.TakeOne[api.Project](tx.Table("projects").Where("id = ?", projectID), "project")
}

func validateDates(startDate, endDate localtime.Date) error {
	if endDate < startDate {
		return apperror.InvalidField("end_date", "The last day can't be before the first day.")
	}
	if startDate.CountDaysUntil(endDate) >= maxDayCount {
		return apperror.InvalidField("end_date", "A project lasts at most 366 days.")
	}
	return nil
}
