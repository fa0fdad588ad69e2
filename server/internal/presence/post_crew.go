package presence

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tentpole/internal/api"
	"tentpole/internal/apperror"
	"tentpole/internal/database"
	"tentpole/internal/localtime"
	"tentpole/internal/model"
	"tentpole/internal/project"
)

// arrivalWindow is how long before a shift its crew count as expected.
const arrivalWindow = 2 * time.Hour

// The row policy of users decides the phone number, so can_clock_all_companies never reveals one.
const crewColumns = "crew.*, (SELECT phone FROM users WHERE users.id = crew.user_id) AS phone"

type crewRow struct {
	api.PostCrewMember
	SearchName string
	StatusRank string
}

var missingFirst = database.Keyset[crewRow]{
	Order:  "status_rank, search_name, user_id",
	After:  "(status_rank, search_name, user_id) > (?, ?, ?)",
	GetKey: func(row crewRow) []string { return []string{row.StatusRank, row.SearchName, row.UserID.String()} },
}

// ListPostCrew returns a page of the people who are at a post or expected there, each once.
func ListPostCrew(tx *gorm.DB, postID uuid.UUID, now time.Time, page database.PageRequest) (api.PostCrewPage, error) {
	post, err := getPost(tx, postID)
	if err != nil {
		return api.PostCrewPage{}, err
	}
	shifts, err := listShifts(tx, post, now, now.Add(arrivalWindow))
	if err != nil {
		return api.PostCrewPage{}, err
	}
	people := selectCrew(tx, post, shifts, now, true).
		Select("DISTINCT ON (user_id) *, array_position('{coming,no_show,present,clocked_out}', status) AS status_rank").
		Where("user_id IS NOT NULL").
		Order("user_id, status <> 'present', due_at")
	rows, nextCursor, err := database.FindPage(tx.Table("(?) AS crew", people).Select(crewColumns), missingFirst, page)

	items := make([]api.PostCrewMember, len(rows))
	for index, row := range rows {
		items[index] = row.PostCrewMember
	}
	return api.PostCrewPage{Items: items, NextCursor: nextCursor}, err
}

// GetCheckInList returns the shifts of a post that overlap a festival day, with their crew. Only
// the current day shows anybody as present.
func GetCheckInList(tx *gorm.DB, postID uuid.UUID, day localtime.Date, now time.Time) (api.CheckInList, error) {
	post, err := getPost(tx, postID)
	if err != nil {
		return api.CheckInList{}, err
	}
	currentProject, err := project.Get(tx, post.ProjectID)
	if err != nil {
		return api.CheckInList{}, err
	}
	dayStart, dayEnd := getDayStart(currentProject, day), getDayStart(currentProject, day.AddDays(1))
	// The current list also takes those who arrive early for the next day's first shifts.
	isCurrentDay := !now.Before(dayStart) && now.Before(dayEnd)
	if isCurrentDay && now.Add(arrivalWindow).After(dayEnd) {
		dayEnd = now.Add(arrivalWindow)
	}
	shifts, err := listShifts(tx, post, dayStart, dayEnd)
	if err != nil {
		return api.CheckInList{}, err
	}
	var crew []api.PostCrewMember
	err = selectCrew(tx, post, shifts, now, isCurrentDay).Select(crewColumns).Order("due_at, search_name").Scan(&crew).Error
	return createCheckInList(shifts, crew), err
}

// createCheckInList turns the rows of people outside the viewer's scope into counts.
func createCheckInList(shifts []api.CheckInShift, crew []api.PostCrewMember) api.CheckInList {
	list := api.CheckInList{Shifts: shifts, Crew: []api.PostCrewMember{}}
	unnamedCountByShift := map[uuid.UUID]int{}
	for _, member := range crew {
		switch {
		case member.UserID != uuid.Nil:
			list.Crew = append(list.Crew, member)
		case member.ShiftID == nil:
			list.UnnamedWalkInCount++
		default:
			unnamedCountByShift[*member.ShiftID]++
		}
	}
	for index, shift := range list.Shifts {
		list.Shifts[index].UnnamedPresentCount = unnamedCountByShift[shift.ID]
	}
	return list
}

// SetNoShow sets or clears the no-show mark of an assignment, and returns its project.
func SetNoShow(tx *gorm.DB, assignmentID uuid.UUID, isNoShow bool) (uuid.UUID, error) {
	var outcome struct {
		ProjectID  uuid.UUID
		HasArrived bool
	}
	result := tx.Raw("SELECT * FROM set_no_show(?, ?)", assignmentID, isNoShow).Scan(&outcome)
	if outcome.HasArrived {
		return uuid.Nil, apperror.Conflict("already_arrived", "This person has already clocked in for the shift.")
	}
	return outcome.ProjectID, database.RequireAffectedRow(result, "assignment")
}

func getPost(tx *gorm.DB, postID uuid.UUID) (model.Post, error) {
	return database.TakeOne[model.Post](tx.Where("id = ?", postID), "post")
}

// listShifts returns the post's shifts that overlap the period.
func listShifts(tx *gorm.DB, post model.Post, periodStart, periodEnd time.Time) ([]api.CheckInShift, error) {
	shifts := []api.CheckInShift{}
	err := tx.Table("shifts").
		Select("id, job_role_id, show_id, starts_at, ends_at, required, assigned_count").
		Where("post_id = ? AND starts_at < ? AND ends_at > ? AND NOT is_archived", post.ID, periodEnd, periodStart).
		Order("starts_at, id").Scan(&shifts).Error
	return shifts, err
}

func selectCrew(tx *gorm.DB, post model.Post, shifts []api.CheckInShift, now time.Time, includesPresence bool) *gorm.DB {
	shiftIDs := make(database.UUIDArray, len(shifts))
	for index, shift := range shifts {
		shiftIDs[index] = shift.ID
	}
	return tx.Table("list_post_crew(?, ?, ?, ?, ?) AS crew", post.ProjectID, post.ID, shiftIDs, now, includesPresence)
}
