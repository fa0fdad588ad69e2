// Package device lists the shared devices that clock people, with their last sync.
package device

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"tentpole/internal/api"
	"tentpole/internal/database"
	"tentpole/internal/project"
)

var kiosksFirst = database.Keyset[api.Device]{
	Order: "app_role, display_name, user_id, device_id",
	After: "(app_role, display_name, user_id, device_id) > (?, ?, ?, ?)",
	GetKey: func(device api.Device) []string {
		return []string{string(device.AppRole), device.DisplayName, device.UserID.String(), device.DeviceID}
	},
}

// List returns a page of the devices that last synced in the project.
func List(tx *gorm.DB, projectID uuid.UUID, page database.PageRequest) (api.DevicePage, error) {
	if _, err := project.Get(tx, projectID); err != nil {
		return api.DevicePage{}, err
	}
	query := tx.Table("devices").Select("user_id, device_id, display_name, app_role, last_sync_at, queue_length").
		Joins("JOIN project_members USING (user_id, project_id)").Where("project_id = ?", projectID)
	items, nextCursor, err := database.FindPage(query, kiosksFirst, page)
	return api.DevicePage{Items: items, NextCursor: nextCursor}, err
}
