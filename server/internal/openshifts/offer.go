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
)

var (
	errShiftStarted = apperror.Conflict("shift_started", "This shift has already started.")
	errNoCompany    = apperror.Conflict("no_company", "You can offer a shift only within a crew company. Ask a planner.")
)

type ownAssignment struct {
	ProjectID, ShiftID uuid.UUID
	CompanyID          *uuid.UUID
	StartsAt           time.Time
}

// ListOwnOffers returns the viewer's offers in a project.
func ListOwnOffers(tx *gorm.DB, viewer *model.Viewer, projectID uuid.UUID) (api.OwnShiftOfferList, error) {
	list := api.OwnShiftOfferList{Items: []api.OwnShiftOffer{}}
	if _, err := project.Get(tx, projectID); err != nil {
		return list, err
	}
	err := tx.Table("shift_offers").Select("assignment_id, status").Joins("JOIN assignments ON assignments.id = assignment_id").
		Where("user_id = ? AND assignments.project_id = ?", viewer.ID, projectID).Scan(&list.Items).Error
	return list, err
}

// Offer lists the viewer's assignment for their company, and returns the id of its project. It
// replaces a declined offer, and leaves a current one as it is.
func Offer(tx *gorm.DB, viewer *model.Viewer, assignmentID uuid.UUID, now time.Time) (uuid.UUID, error) {
	own, err := lockOwnAssignment(tx, viewer, assignmentID)
	switch {
	case err != nil:
		return uuid.Nil, err
	case !own.StartsAt.After(now):
		return uuid.Nil, errShiftStarted
	case own.CompanyID == nil:
		return uuid.Nil, errNoCompany
	}
	if err := tx.Exec("DELETE FROM shift_offers WHERE assignment_id = ? AND status = 'declined'", assignmentID).Error; err != nil {
		return uuid.Nil, err
	}
	return own.ProjectID, tx.Exec(`
		INSERT INTO shift_offers (project_id, assignment_id, shift_id, company_id) VALUES (?, ?, ?, ?)
		ON CONFLICT DO NOTHING`, own.ProjectID, assignmentID, own.ShiftID, own.CompanyID).Error
}

// WithdrawOffer removes the viewer's offer with any request for it, and returns the id of its project.
func WithdrawOffer(tx *gorm.DB, viewer *model.Viewer, assignmentID uuid.UUID) (uuid.UUID, error) {
	own, err := lockOwnAssignment(tx, viewer, assignmentID)
	if err != nil {
		return uuid.Nil, err
	}
	return own.ProjectID, tx.Exec("DELETE FROM shift_offers WHERE assignment_id = ?", assignmentID).Error
}

// TakeOffer asks for a colleague's shift, and returns the id of its project.
func TakeOffer(tx *gorm.DB, viewer *model.Viewer, offerID uuid.UUID, now time.Time) (uuid.UUID, error) {
	offer, err := lockEligibleListing(tx, viewer, "shift_offers", offerID, now)
	if err != nil {
		return uuid.Nil, err
	}
	if err := setOfferStatus(tx, offerID, "taken"); err != nil {
		return uuid.Nil, err
	}
	return offer.ProjectID, tx.Exec(`
		INSERT INTO handovers (project_id, offer_id, shift_id, company_id, user_id)
		SELECT project_id, id, shift_id, company_id, ? FROM shift_offers WHERE id = ?`, viewer.ID, offerID).Error
}

// WithdrawHandover removes the viewer's request for an offer, and returns the id of its project.
func WithdrawHandover(tx *gorm.DB, viewer *model.Viewer, handoverID uuid.UUID) (uuid.UUID, error) {
	own, err := database.TakeOne[listing](tx.Table("handovers").Where("id = ? AND user_id = ?", handoverID, viewer.ID), "request")
	if err != nil {
		return uuid.Nil, err
	}
	if err := lockPersonAndShifts(tx, viewer.ID, own.ShiftID); err != nil {
		return uuid.Nil, err
	}
	return own.ProjectID, database.RequireAffectedRow(tx.Exec("DELETE FROM handovers WHERE id = ?", handoverID), "request")
}

func lockOwnAssignment(tx *gorm.DB, viewer *model.Viewer, assignmentID uuid.UUID) (ownAssignment, error) {
	query := tx.Table("assignments").Select("shifts.project_id, shift_id, company_id, starts_at").
		Joins("JOIN shifts ON shifts.id = shift_id").
		Where("assignments.id = ? AND user_id = ?", assignmentID, viewer.ID).Session(&gorm.Session{})
	own, err := database.TakeOne[ownAssignment](query, "shift")
	if err != nil {
		return own, err
	}
	if err := lockPersonAndShifts(tx, viewer.ID, own.ShiftID); err != nil {
		return own, err
	}
	return database.TakeOne[ownAssignment](query, "shift")
}

func setOfferStatus(tx *gorm.DB, offerID uuid.UUID, status string) error {
	return database.RequireAffectedRow(tx.Exec("UPDATE shift_offers SET status = ? WHERE id = ?", status, offerID), "offer")
}
