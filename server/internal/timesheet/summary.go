package timesheet

import (
	"github.com/google/uuid"

	"tentpole/internal/api"
)

// GetSummary returns the total of each section. The snapshot is taken first, so it contains no
// change that the totals lack.
func GetSummary(request Request, filter Filter) (api.HoursSummary, error) {
	summary := api.HoursSummary{Sections: map[string]api.HoursTotal{}}
	if err := requireProject(request, filter.ProjectID); err != nil {
		return summary, err
	}
	if err := request.Tx.Raw("SELECT pg_current_snapshot()::text").Scan(&summary.Snapshot).Error; err != nil {
		return summary, err
	}
	var totals []struct {
		api.HoursTotal
		SectionIndex int
	}
	err := classifyEntries(request, filter).
		Select("section_index, count(*) AS entry_count, coalesce(sum(worked_minutes), 0) AS worked_minutes").
		Group("section_index").Scan(&totals).Error

	for _, section := range sections {
		summary.Sections[string(section)] = api.HoursTotal{}
	}
	for _, total := range totals {
		summary.Sections[string(sections[total.SectionIndex])] = total.HoursTotal
	}
	return summary, err
}

// ListPendingDays returns the days that have undecided entries or unresolved clock events.
func ListPendingDays(request Request, projectID uuid.UUID) (api.PendingDays, error) {
	result := api.PendingDays{Days: []api.PendingDay{}}
	if err := requireProject(request, projectID); err != nil {
		return result, err
	}
	filter := Filter{ProjectID: projectID}
	err := request.Tx.Raw(
		"SELECT day, sum(count)::bigint AS pending_count FROM (? UNION ALL ?) AS pending GROUP BY day ORDER BY day",
		filterEntries(request, filter).Where(isUndecided).Select("entry.day, count(*)").Group("entry.day"),
		filterEvents(request, filter).Where("event.day IS NOT NULL").Select("event.day, count(*)").Group("event.day"),
	).Scan(&result.Days).Error
	return result, err
}
