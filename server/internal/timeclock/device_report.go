package timeclock

import (
	"cmp"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tentpole/internal/model"
)

// findDeviceProject returns the project under which the sender's device is listed. It is nil
// unless the sender is a kiosk or lead and the request names one of their projects.
func (b *Batch) findDeviceProject(sender *model.Viewer) *uuid.UUID {
	projectID := b.input.ProjectID
	if projectID == nil && len(b.records) > 0 {
		projectID = &b.records[0].ProjectID
	}
	isListed := sender.AppRole == model.RoleKiosk || sender.AppRole == model.RoleLead
	if !isListed || projectID == nil || !sender.HasProject(*projectID) {
		return nil
	}
	return projectID
}

// saveDevice records the time of this sync, and the queue length that the device reported.
func (b *Batch) saveDevice(tx *gorm.DB, sender *model.Viewer) error {
	projectID := b.findDeviceProject(sender)
	if projectID == nil {
		return nil
	}
	return tx.Exec(`
		INSERT INTO devices (user_id, device_id, project_id, last_sync_at, queue_length) VALUES (?, ?, ?, ?, ?)
		ON CONFLICT (user_id, device_id) DO UPDATE SET
			project_id = excluded.project_id, last_sync_at = excluded.last_sync_at, queue_length = excluded.queue_length`,
		sender.ID, b.input.DeviceID, projectID, b.now, *cmp.Or(b.input.QueueLength, new(0))).Error
}
