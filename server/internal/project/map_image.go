package project

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"tentpole/internal/database"
)

// SetMapImage makes an uploaded site map the project's map, or the default map for a nil key.
func SetMapImage(tx *gorm.DB, projectID uuid.UUID, key *string) error {
	if key != nil {
		// A copied project shares the image of its source. A practice project's uploads are deleted with it.
		upload := tx.Table("media_objects").Select("key").
			Where("key = ? AND purpose = 'site_map'", *key).
			Where("project_id = ? OR project_id NOT IN (SELECT id FROM projects WHERE is_practice)", projectID)
		if _, err := database.TakeOne[struct{ Key string }](upload, "image"); err != nil {
			return err
		}
	}
	return database.RequireAffectedRow(tx.Exec("UPDATE projects SET map_image_key = ? WHERE id = ?", key, projectID), "project")
}
