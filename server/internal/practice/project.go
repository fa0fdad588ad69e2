package practice

import (
	"cmp"
	"encoding/json"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tentpole/internal/api"
	"tentpole/internal/database"
	"tentpole/internal/localtime"
	"tentpole/internal/model"
	"tentpole/internal/project"
)

const defaultTimeZone = "UTC"

// Start returns the viewer's practice project, and whether it had to be created.
func Start(tx *gorm.DB, viewer *model.Viewer, input api.PracticeInput, now time.Time) (_ api.Project, isNew bool, err error) {
	if err := lockTour(tx, viewer); err != nil {
		return api.Project{}, false, err
	}
	if input.Restart != nil && *input.Restart {
		if err := DeleteProject(tx, viewer); err != nil {
			return api.Project{}, false, err
		}
	}
	if input.ClockMethod != nil {
		if err := storeClockMethod(tx, viewer, *input.ClockMethod); err != nil {
			return api.Project{}, false, err
		}
	}
	existing, err := findProject(tx, viewer)
	if err != nil {
		return api.Project{}, false, err
	}
	if existing != nil {
		return *existing, false, nil
	}
	created, err := createProject(tx, viewer, *cmp.Or(input.TimeZone, new(defaultTimeZone)), now)
	return created, true, err
}

// DeleteProject deletes the viewer's practice project, if any. A trigger queues its media for the
// job that removes them from storage.
func DeleteProject(tx *gorm.DB, viewer *model.Viewer) error {
	if err := lockTour(tx, viewer); err != nil {
		return err
	}
	return tx.Exec("SELECT delete_practice_project()").Error
}

// lockTour makes concurrent starts and deletions by one user run in turn.
func lockTour(tx *gorm.DB, viewer *model.Viewer) error {
	if err := RecordOfferAnswer(tx, viewer); err != nil {
		return err
	}
	if err := tx.Exec("SELECT FROM practice_tours WHERE user_id = ? FOR UPDATE", viewer.ID).Error; err != nil {
		return err
	}
	// The previous holder of the lock may have created a project that this request's scope lacks.
	_, err := database.SetRequestContext(tx, viewer.ID)
	return err
}

func findProject(tx *gorm.DB, viewer *model.Viewer) (*api.Project, error) {
	var projects []api.Project
	err := tx.Table("projects").Where("practice_owner_id = ?", viewer.ID).Find(&projects).Error
	if err != nil || len(projects) == 0 {
		return nil, err
	}
	return &projects[0], nil
}

func createProject(tx *gorm.DB, viewer *model.Viewer, timeZone string, now time.Time) (api.Project, error) {
	zone, err := localtime.LoadZone(timeZone)
	if err != nil {
		return api.Project{}, err
	}
	contentJSON, err := json.Marshal(buildContent(viewer, now, zone))
	if err != nil {
		return api.Project{}, err
	}
	var created struct{ ID uuid.UUID }
	if err := tx.Raw("SELECT create_practice_project(?) AS id", string(contentJSON)).Scan(&created).Error; err != nil {
		return api.Project{}, err
	}
	return project.GetResponse(tx, created.ID)
}
