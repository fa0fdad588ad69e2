// Package roster reads what a kiosk or lead needs to clock other people, and nothing more.
package roster

import (
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"
	"gorm.io/gorm"

	"tentpole/internal/api"
	"tentpole/internal/database"
	"tentpole/internal/project"
)

const shiftPeriod = 14 * 24 * time.Hour

// Request selects one page of a project's roster.
type Request struct {
	ProjectID uuid.UUID
	Page      database.PageRequest
	Now       time.Time
}

// ListPeople returns a page of the people whom the viewer may clock.
func ListPeople(tx *gorm.DB, request Request) (api.RosterPersonPage, error) {
	items, nextCursor, err := findPage(tx, request,
		"SELECT * FROM list_roster_people(@project_id, @after_id, @row_limit, @period_start, @period_end)",
		func(person api.RosterPerson) uuid.UUID { return person.UserID })
	return api.RosterPersonPage{Items: items, NextCursor: nextCursor}, err
}

// ListShifts returns a page of the coming shifts of those people.
func ListShifts(tx *gorm.DB, request Request) (api.RosterShiftPage, error) {
	items, nextCursor, err := findPage(tx, request,
		"SELECT * FROM list_roster_shifts(@project_id, @after_id, @row_limit, @period_start, @period_end)",
		func(shift api.RosterShift) uuid.UUID { return shift.ID })
	return api.RosterShiftPage{Items: items, NextCursor: nextCursor}, err
}

// ListOpenEntries returns a page of the open entries of those people.
func ListOpenEntries(tx *gorm.DB, request Request) (api.RosterOpenEntryPage, error) {
	items, nextCursor, err := findPage(tx, request,
		"SELECT * FROM list_roster_open_entries(@project_id, @after_id, @row_limit)",
		func(entry api.RosterOpenEntry) uuid.UUID { return entry.UserID })
	return api.RosterOpenEntryPage{Items: items, NextCursor: nextCursor}, err
}

// findPage passes the cursor and limit as arguments. With database.FindPage they would apply
// outside the SECURITY DEFINER function, which would compute the whole roster for every page.
func findPage[Row any](tx *gorm.DB, request Request, statement string, getID func(Row) uuid.UUID) ([]Row, nullable.Nullable[string], error) {
	rosterProject, err := project.Get(tx, request.ProjectID)
	if err != nil {
		return nil, nil, err
	}
	afterID, err := parseCursor(request.Page.Cursor)
	if err != nil {
		return nil, nil, err
	}
	limit := request.Page.GetLimit()
	// A device that is prepared weeks ahead still gets the shifts of the project's first days.
	periodEnd := request.Now.Add(shiftPeriod + max(0, rosterProject.StartDate.UTCMidnight().Sub(request.Now)))

	rows := make([]Row, 0, limit+1)
	err = tx.Raw(statement, map[string]any{
		"project_id": request.ProjectID, "after_id": afterID, "row_limit": limit + 1,
		"period_start": request.Now, "period_end": periodEnd,
	}).Scan(&rows).Error
	if err != nil || len(rows) <= limit {
		return rows, nullable.NewNullNullable[string](), err
	}
	return rows[:limit], nullable.NewNullableWithValue(getID(rows[limit-1]).String()), nil
}

func parseCursor(cursor *string) (uuid.UUID, error) {
	if cursor == nil || *cursor == "" {
		return uuid.Nil, nil
	}
	afterID, err := uuid.Parse(*cursor)
	if err != nil {
		return uuid.Nil, database.ErrInvalidCursor
	}
	return afterID, nil
}
