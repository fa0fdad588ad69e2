package media

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"tentpole/internal/apperror"
	"tentpole/internal/database"
	"tentpole/internal/model"
)

// AuthorizeUpload refuses an upload to another's project, and a site map from a viewer who cannot
// change the project.
func AuthorizeUpload(viewer *model.Viewer, projectID uuid.UUID, purpose string) error {
	switch {
	case !viewer.HasProject(projectID):
		return apperror.NotFound("project")
	case purpose != model.PurposeClockPhoto && purpose != model.PurposeSiteMap:
		return apperror.InvalidField("purpose", "Use one of: clock_photo, site_map.")
	case purpose == model.PurposeSiteMap && !viewer.HasPermission("schedule.edit") && !viewer.HasPermission("projects.manage"):
		return apperror.Forbidden()
	default:
		return nil
	}
}

// GetObject returns the description of an image in the viewer's scope, or a 404 refusal.
func GetObject(tx *gorm.DB, key string) (model.MediaObject, error) {
	return database.TakeOne[model.MediaObject](tx.Where("key = ?", key), "image")
}
