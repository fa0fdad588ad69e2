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

var (
	errOwnHandover = apperror.Conflict("own_handover", "Someone else has to decide on a handover that you are part of.")
	errLeftCompany = apperror.Conflict("left_company", "The person who asked for this shift is no longer in that company.")
)

type handoverRow struct {
	api.ListedShift
	ID, ProjectID, OfferID, AssignmentID uuid.UUID
	CompanyID, GiverID, TakerID          uuid.UUID
	GiverName, TakerName                 string
	IsSameCompany                        bool
}

var handoversByStart = database.Keyset[handoverRow]{
	Order: "starts_at, handovers.id",
	After: "(starts_at, handovers.id) > (?, ?)",
	GetKey: func(row handoverRow) []string {
		return []string{row.StartsAt.Format(time.RFC3339Nano), row.ID.String()}
	},
}

// ListHandovers returns a page of the future handovers that the viewer can decide on.
func ListHandovers(tx *gorm.DB, viewer *model.Viewer, params api.ListHandoversParams, now time.Time) (api.HandoverPage, error) {
	query := selectPendingHandovers(tx).Where("handovers.project_id = ? AND starts_at > ?", params.ProjectID, now).
		Where("? NOT IN (giver.user_id, taker.user_id)", viewer.ID)
	rows, nextCursor, err := database.FindPage(query, handoversByStart, database.PageRequest{Cursor: params.Cursor, Limit: params.Limit})
	if err != nil {
		return api.HandoverPage{}, err
	}
	items, err := describeHandovers(tx, params.ProjectID, rows)
	return api.HandoverPage{Items: items, NextCursor: nextCursor}, err
}

// ApproveHandover gives the position to the taker, and returns the id of its project.
func ApproveHandover(tx *gorm.DB, viewer *model.Viewer, handoverID uuid.UUID, now time.Time) (uuid.UUID, error) {
	handover, err := lockHandover(tx, viewer, handoverID)
	switch {
	case err != nil:
		return uuid.Nil, err
	case !handover.StartsAt.After(now):
		return uuid.Nil, errShiftStarted
	case !handover.IsSameCompany:
		return uuid.Nil, errLeftCompany
	}
	items, err := describeHandovers(tx, handover.ProjectID, []handoverRow{handover})
	if err != nil {
		return uuid.Nil, err
	}
	if err := refuseObstacles(items[0].Obstacles); err != nil {
		return uuid.Nil, err
	}
	// The offer is deleted with its assignment; this status records the decision in the audit log.
	if err := setOfferStatus(tx, handover.OfferID, "approved"); err != nil {
		return uuid.Nil, err
	}
	_, projectID, err := schedule.ReplaceAssignment(tx, handover.AssignmentID, handover.TakerID)
	return projectID, err
}

// DeclineHandover ends the offer, and returns the id of its project.
func DeclineHandover(tx *gorm.DB, viewer *model.Viewer, handoverID uuid.UUID) (uuid.UUID, error) {
	handover, err := lockHandover(tx, viewer, handoverID)
	if err != nil {
		return uuid.Nil, err
	}
	return handover.ProjectID, setOfferStatus(tx, handover.OfferID, "declined")
}

func selectPendingHandovers(tx *gorm.DB) *gorm.DB {
	return tx.Table("handovers").
		Select(`handovers.*, assignment_id, job_role_id, post_id, day, starts_at, ends_at, note,
			giver.user_id AS giver_id, giver.display_name AS giver_name,
			taker.user_id AS taker_id, taker.display_name AS taker_name,
			taker.company_id IS NOT DISTINCT FROM handovers.company_id AS is_same_company`).
		Joins("JOIN shift_offers offer ON offer.id = offer_id AND offer.status = 'taken'").
		Joins("JOIN shifts ON shifts.id = handovers.shift_id").
		Joins("JOIN assignments giver ON giver.id = assignment_id").
		Joins("JOIN project_members taker ON taker.user_id = handovers.user_id AND taker.project_id = handovers.project_id")
}

// lockHandover returns the handover as it is once its taker and shift are locked.
func lockHandover(tx *gorm.DB, viewer *model.Viewer, handoverID uuid.UUID) (handoverRow, error) {
	query := selectPendingHandovers(tx).Where("handovers.id = ?", handoverID).Session(&gorm.Session{})
	handover, err := database.TakeOne[handoverRow](query, "handover")
	if err != nil {
		return handover, err
	}
	if viewer.ID == handover.GiverID || viewer.ID == handover.TakerID {
		return handover, errOwnHandover
	}
	if err := lockPersonAndShifts(tx, handover.TakerID, handover.ShiftID); err != nil {
		return handover, err
	}
	return database.TakeOne[handoverRow](query, "handover")
}

func describeHandovers(tx *gorm.DB, projectID uuid.UUID, rows []handoverRow) ([]api.Handover, error) {
	items := make([]api.Handover, len(rows))
	shiftProject, err := project.Get(tx, projectID)
	if err != nil || len(rows) == 0 {
		return items, err
	}
	takerIDs := make(database.UUIDArray, len(rows))
	for index, row := range rows {
		takerIDs[index] = row.TakerID
	}
	commitmentsByUser, err := schedule.LoadCommitments(tx, projectID, takerIDs)
	for index, row := range rows {
		items[index] = api.Handover{
			ID: row.ID, Shift: row.ListedShift, CompanyID: row.CompanyID, GiverName: row.GiverName, TakerName: row.TakerName,
			Obstacles: listObstacles(commitmentsByUser[row.TakerID], shiftProject, row.JobRoleID, getPeriod(row.ListedShift)),
		}
	}
	return items, err
}
