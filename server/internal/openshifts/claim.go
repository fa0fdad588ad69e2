package openshifts

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tentpole/internal/api"
	"tentpole/internal/apperror"
	"tentpole/internal/database"
	"tentpole/internal/model"
	"tentpole/internal/project"
	"tentpole/internal/schedule"
)

var errNoLongerAvailable = apperror.Conflict("no_longer_available", "This shift is no longer available.")

// claimableRow is a row of list_claimable_shifts.
type claimableRow struct {
	api.ListedShift
	ID                                     uuid.UUID
	OfferStatus                            *api.ShiftOfferStatus
	HandoverID                             *uuid.UUID
	Required, AssignedCount, ReservedCount int
	OwnQuota                               *int
	OwnAssignedCount                       int
}

var claimableByStart = database.Keyset[claimableRow]{
	Order: "starts_at, id",
	After: "(starts_at, id) > (?, ?)",
	GetKey: func(row claimableRow) []string {
		return []string{row.StartsAt.Format(time.RFC3339Nano), row.ID.String()}
	},
}

// listing identifies the shift of a row in open_shifts, shift_offers or handovers.
type listing struct {
	ID, ProjectID, ShiftID uuid.UUID
}

// GetClaiming returns whether a shift is open for claiming.
func GetClaiming(tx *gorm.DB, shiftID uuid.UUID) (api.ShiftClaiming, error) {
	return database.TakeOne[api.ShiftClaiming](tx.Table("shifts").Where("id = ? AND NOT is_archived", shiftID).
		Select("EXISTS (SELECT FROM open_shifts WHERE shift_id = shifts.id) AS is_open"), "shift")
}

// SetClaiming opens or closes a shift for claiming, and returns the id of its project.
func SetClaiming(tx *gorm.DB, shiftID uuid.UUID, isOpen bool, now time.Time) (uuid.UUID, error) {
	shift, err := schedule.LockShift(tx, shiftID)
	switch {
	case err != nil:
		return uuid.Nil, err
	case !isOpen:
		return shift.ProjectID, tx.Exec("DELETE FROM open_shifts WHERE shift_id = ?", shiftID).Error
	case !shift.StartsAt.After(now):
		return uuid.Nil, errShiftStarted
	default:
		return shift.ProjectID, tx.Exec("INSERT INTO open_shifts (project_id, shift_id) VALUES (?, ?) ON CONFLICT DO NOTHING",
			shift.ProjectID, shiftID).Error
	}
}

// List returns a page of the open and offered shifts, each with the viewer's obstacles.
func List(tx *gorm.DB, viewer *model.Viewer, params api.ListOpenShiftsParams, now time.Time) (api.OpenShiftPage, error) {
	query := selectClaimable(tx, params.ProjectID, now).Where("offer_status IS NOT NULL OR assigned_count < required")
	rows, nextCursor, err := database.FindPage(query, claimableByStart, database.PageRequest{Cursor: params.Cursor, Limit: params.Limit})
	if err != nil {
		return api.OpenShiftPage{}, err
	}
	items, err := describeClaimable(tx, viewer, params.ProjectID, rows)
	return api.OpenShiftPage{Items: items, NextCursor: nextCursor}, err
}

// Claim puts the viewer on an open shift, and returns the id of its project.
func Claim(tx *gorm.DB, viewer *model.Viewer, openShiftID uuid.UUID, now time.Time) (uuid.UUID, error) {
	claimed, err := lockEligibleListing(tx, viewer, "open_shifts", openShiftID, now)
	if err != nil {
		return uuid.Nil, err
	}
	return claimed.ProjectID, tx.Exec("INSERT INTO assignments (project_id, shift_id, user_id, company_id, state) VALUES (?, ?, ?, ?, ?)",
		claimed.ProjectID, claimed.ShiftID, viewer.ID, viewer.GetCompanyID(claimed.ProjectID), model.AssignmentComing).Error
}

// lockEligibleListing locks the viewer and the shift of a row in table, and refuses unless the
// viewer can take that shift.
func lockEligibleListing(tx *gorm.DB, viewer *model.Viewer, table string, id uuid.UUID, now time.Time) (listing, error) {
	listed, err := database.TakeOne[listing](tx.Table(table).Where("id = ?", id), "shift")
	if err != nil {
		return listed, err
	}
	if err := lockPersonAndShifts(tx, viewer.ID, listed.ShiftID); err != nil {
		return listed, err
	}
	var rows []claimableRow
	if err := selectClaimable(tx, listed.ProjectID, now).Where("id = ? AND handover_id IS NULL", id).Scan(&rows).Error; err != nil {
		return listed, err
	}
	if len(rows) == 0 {
		return listed, errNoLongerAvailable
	}
	items, err := describeClaimable(tx, viewer, listed.ProjectID, rows)
	if err != nil {
		return listed, err
	}
	return listed, refuseObstacles(items[0].Obstacles)
}

func selectClaimable(tx *gorm.DB, projectID uuid.UUID, now time.Time) *gorm.DB {
	return tx.Table("list_claimable_shifts(?, ?) AS claimable", projectID, now).Select("*")
}

func describeClaimable(tx *gorm.DB, viewer *model.Viewer, projectID uuid.UUID, rows []claimableRow) ([]api.OpenShift, error) {
	items := make([]api.OpenShift, len(rows))
	shiftProject, err := project.Get(tx, projectID)
	if err != nil || len(rows) == 0 {
		return items, err
	}
	commitmentsByUser, err := schedule.LoadCommitments(tx, projectID, database.UUIDArray{viewer.ID})
	for index, row := range rows {
		obstacles := listObstacles(commitmentsByUser[viewer.ID], shiftProject, row.JobRoleID, getPeriod(row.ListedShift))
		// A handover stays within one company, so it needs no further position.
		if row.OfferStatus == nil && !row.hasPositionFor(viewer.GetCompanyID(projectID)) {
			obstacles = append(obstacles, api.ShiftObstacleNoPosition)
		}
		items[index] = api.OpenShift{
			ID: row.ID, Shift: row.ListedShift, VacancyCount: max(0, row.Required-row.AssignedCount),
			OfferStatus: row.OfferStatus, HandoverID: row.HandoverID, Obstacles: obstacles,
		}
	}
	return items, err
}

func (row claimableRow) hasPositionFor(companyID *uuid.UUID) bool {
	capacity := schedule.Capacity{Required: row.Required, AssignedCount: row.AssignedCount, ReservedCount: row.ReservedCount}
	if row.OwnQuota != nil {
		capacity.Quotas = []api.ShiftQuota{{CompanyID: *companyID, Quota: *row.OwnQuota, AssignedCount: row.OwnAssignedCount}}
	}
	outcome, _ := schedule.CheckCapacity(capacity, []*uuid.UUID{companyID})
	return outcome == schedule.Fits
}
