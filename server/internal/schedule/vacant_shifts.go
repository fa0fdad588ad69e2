package schedule

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"tentpole/internal/api"
)

// VacantShift is a shift with empty positions.
type VacantShift struct {
	ID        uuid.UUID
	JobRoleID uuid.UUID
	Version   int
	Period    Period
	Capacity  Capacity
}

// FindVacantShifts returns, in order of time, the shifts of query that are not full.
func FindVacantShifts(query *gorm.DB) ([]VacantShift, error) {
	var rows []struct {
		api.Shift
		ReservedCount int
	}
	err := selectShifts(query).Select(shiftColumns + ", count_reserved_positions(id) AS reserved_count").
		Where("assigned_count < required").Order("starts_at, id").Find(&rows).Error
	shifts := make([]VacantShift, len(rows))
	for index, row := range rows {
		shifts[index] = VacantShift{
			ID: row.ID, JobRoleID: row.JobRoleID, Version: row.Version, Period: getPeriod(row.Shift),
			Capacity: NewCapacity(row.Shift, row.ReservedCount),
		}
	}
	return shifts, err
}
