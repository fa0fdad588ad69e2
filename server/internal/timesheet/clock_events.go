package timesheet

import (
	"cmp"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tentpole/internal/api"
	"tentpole/internal/apperror"
	"tentpole/internal/database"
	"tentpole/internal/model"
)

const (
	eventRecordName     = "tap"
	eventColumns        = "event.*, member.display_name, member.company_id"
	resolutionApplied   = "applied"
	resolutionDismissed = "dismissed"
)

var errAlreadyResolved = apperror.Conflict("already_resolved", "This tap has already been applied or dismissed.")

type eventRow struct {
	api.UnresolvedEvent
	TimeEntryID *uuid.UUID
	TotalCount  int
}

var oldestEventFirst = database.Keyset[eventRow]{
	Order: "event.received_at, event.id",
	After: "(event.received_at, event.id) > (?, ?)",
	GetKey: func(row eventRow) []string {
		return []string{row.ReceivedAt.Format(time.RFC3339Nano), row.ID.String()}
	},
}

// memberJoin finds the event's person, also when they have left the project.
const memberJoin = `LEFT JOIN LATERAL (
	SELECT display_name, search_name, company_id FROM project_members WHERE user_id = event.user_id AND project_id = event.project_id
	UNION ALL SELECT * FROM find_former_member(event.project_id, event.user_id)
) AS member ON true`

func queryEvents(request Request) *gorm.DB {
	return request.Tx.Table("unresolved_clock_events event").Joins(memberJoin)
}

// filterEvents keeps an event without a readable time on every day, so that it cannot be overlooked.
func filterEvents(request Request, filter Filter) *gorm.DB {
	query := queryEvents(request).Where("event.project_id = ?", filter.ProjectID)
	if filter.Day != nil {
		query = query.Where("event.day = ? OR event.day IS NULL", *filter.Day)
	}
	return filterPeople(query, request.Viewer, filter, "member")
}

// ListEvents returns a page of the clock events that await a checker.
func ListEvents(request Request, filter Filter, page database.PageRequest) (api.UnresolvedEventPage, error) {
	if err := requireProject(request, filter.ProjectID); err != nil {
		return api.UnresolvedEventPage{}, err
	}
	query := filterEvents(request, filter).Select(eventColumns + ", count(*) OVER () AS total_count")
	rows, nextCursor, err := database.FindPage(query, oldestEventFirst, page)
	result := api.UnresolvedEventPage{Items: make([]api.UnresolvedEvent, len(rows)), NextCursor: nextCursor}
	for index, row := range rows {
		result.Items[index], result.TotalCount = row.UnresolvedEvent, row.TotalCount
	}
	return result, err
}

// GetEventDetail returns an unresolved clock event with the entry that it was refused against,
// or else the person's nearest entry within half a day.
func GetEventDetail(request Request, eventID uuid.UUID) (api.UnresolvedEventDetail, error) {
	event, err := database.TakeOne[eventRow](queryEvents(request).Select(eventColumns).Where("event.id = ?", eventID), eventRecordName)
	if err != nil {
		return api.UnresolvedEventDetail{}, err
	}
	detail := api.UnresolvedEventDetail{Event: event.UnresolvedEvent}
	eventTime := cmp.Or(event.ClockOut, event.ClockIn)
	nearestEntryID := request.Tx.Raw(`
		SELECT id FROM time_entries, greatest(clock_in - ?::timestamptz, ?::timestamptz - clock_out, '0') AS distance
		WHERE user_id = ? AND project_id = ? AND (id = ? OR (status <> 'rejected' AND distance < '12 hours'))
		ORDER BY id = ? DESC, distance LIMIT 1`,
		eventTime, eventTime, event.UserID, event.ProjectID, event.TimeEntryID, event.TimeEntryID)

	var entries []api.HoursEntry
	err = queryVisibleEntries(request).Where("entry.id = (?)", nearestEntryID).Scan(&entries).Error
	if len(entries) > 0 {
		detail.Entry = &entries[0]
	}
	return detail, err
}

// DismissEvent resolves a clock event without changing any entry, and returns its project.
func DismissEvent(request Request, eventID uuid.UUID, reason string) (uuid.UUID, error) {
	submission, err := getReviewedSubmission(request, eventID)
	if err != nil {
		return uuid.Nil, err
	}
	if submission.UserID != nil {
		if err := lockPerson(request.Tx, *submission.UserID); err != nil {
			return uuid.Nil, err
		}
	}
	return *submission.ProjectID, resolveEvent(request, submission, resolutionDismissed, nil, strings.TrimSpace(reason))
}

// applyEvent records that entry accounts for the clock event, if eventID is not nil. The caller
// holds the lock of the entry's person.
func applyEvent(request Request, eventID *uuid.UUID, entry api.HoursEntry, reason string) error {
	if eventID == nil {
		return nil
	}
	submission, err := getReviewedSubmission(request, *eventID)
	if err != nil {
		return err
	}
	if *submission.ProjectID != entry.ProjectID || submission.UserID == nil || *submission.UserID != entry.UserID {
		return apperror.Invalid("other_person", "This tap belongs to another person or project.")
	}
	return resolveEvent(request, submission, resolutionApplied, &entry.ID, reason)
}

func getReviewedSubmission(request Request, eventID uuid.UUID) (model.ClockSubmission, error) {
	query := request.Tx.Where("id = ? AND needs_review AND project_id = ANY(?)", eventID, database.UUIDArray(request.Viewer.ProjectIDs))
	return database.TakeOne[model.ClockSubmission](query, eventRecordName)
}

func resolveEvent(request Request, submission model.ClockSubmission, resolution string, entryID *uuid.UUID, reason string) error {
	err := request.Tx.Create(&model.ClockResolution{
		ID: uuid.New(), SubmissionID: submission.ID, ProjectID: *submission.ProjectID, Resolution: resolution,
		TimeEntryID: entryID, Reason: reason, ResolvedByName: request.Viewer.DisplayName, ResolvedAt: request.Now,
	}).Error
	if database.ViolatesConstraint(err, "clock_resolutions_submission_id_key") {
		return errAlreadyResolved
	}
	return err
}
