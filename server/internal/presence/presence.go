// Package presence reports who is on site: by post, by hour and for a roll call. Totals count every
// company, and names follow the viewer's scope.
package presence

import (
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tentpole/internal/api"
	"tentpole/internal/database"
	"tentpole/internal/localtime"
	"tentpole/internal/model"
)

// @earliest gives the index on starts_at a lower bound.
const totalsSQL = `
SELECT posts.id AS post_id, coalesce(running.required, 0) AS required, running.starts_at, running.ends_at,
  coalesce(present.present_count, 0) AS present_count
FROM posts
LEFT JOIN count_presence_by_post(@project) AS present ON present.post_id = posts.id
LEFT JOIN (
  SELECT post_id, sum(required) AS required, min(starts_at) AS starts_at, max(ends_at) AS ends_at FROM shifts
  WHERE project_id = @project AND starts_at BETWEEN @earliest AND @now AND ends_at > @now AND NOT is_archived
  GROUP BY post_id
) AS running ON running.post_id = posts.id
WHERE posts.project_id = @project AND NOT posts.is_archived
ORDER BY lower(posts.name)`

// GetScopeKey returns a key that two viewers share only if they see the same names in the project.
// It mirrors the SQL function list_named_company_ids.
func GetScopeKey(viewer *model.Viewer, projectID uuid.UUID) string {
	if slices.Contains(viewer.ClockAllProjectIDs, projectID) {
		return "all"
	}
	return viewer.CompanyByProject[projectID].String()
}

// ListTotals returns every unarchived post without names, which is the same for every viewer.
func ListTotals(tx *gorm.DB, projectID uuid.UUID, now time.Time) ([]api.PostPresence, error) {
	var totals []api.PostPresence
	parameters := map[string]any{"project": projectID, "now": now, "earliest": now.Add(-model.MaxShiftLength)}
	err := tx.Raw(totalsSQL, parameters).Scan(&totals).Error
	return totals, err
}

// NamesByPost maps a post's id to the first three people there in one viewer's scope.
type NamesByPost map[uuid.UUID][]api.PresentUser

type arrival struct {
	api.PresentUser
	PostID uuid.UUID
}

// GetNames returns the names that the viewer of tx sees on the pins.
func GetNames(tx *gorm.DB, projectID uuid.UUID) (NamesByPost, error) {
	query := tx.Raw("SELECT post_id, user_id, display_name FROM list_first_arrivals(?)", projectID)
	rows, err := database.ScanRows(query, func(row *arrival) []any { return []any{&row.PostID, &row.UserID, &row.DisplayName} })
	names := NamesByPost{}
	for _, row := range rows {
		names[row.PostID] = append(names[row.PostID], row.PresentUser)
	}
	return names, err
}

// AddNames joins the two reads. It modifies neither, because requests share them.
func AddNames(totals []api.PostPresence, names NamesByPost) api.Presence {
	items := make([]api.PostPresence, len(totals))
	for index, item := range totals {
		item.Users = append([]api.PresentUser{}, names[item.PostID]...)
		items[index] = item
	}
	return api.Presence{Items: items}
}

// getDayStart returns the instant at which a festival day begins: the previous one's day end.
func getDayStart(project model.Project, day localtime.Date) time.Time {
	dayEnd, _ := time.Parse("15:04", project.DayEndTime)
	timeOfDay := localtime.GetTimeOfDay(dayEnd, time.UTC)
	instants := localtime.FindInstants(day, timeOfDay, project.Zone)
	if len(instants) == 0 {
		// The day end falls inside a forward clock change.
		return getDayStart(project, day.AddDays(-1)).Add(24 * time.Hour)
	}
	return instants[0]
}
