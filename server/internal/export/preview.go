package export

import (
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"

	"tentpole/internal/api"
	"tentpole/internal/database"
	"tentpole/internal/model"
)

const (
	recentExportCount = 5
	// A kiosk that has been silent for longer may hold taps that the server has not seen.
	kioskSilenceLimit = 15 * time.Minute
)

// countsSQL takes the row condition and the payable minutes.
const countsSQL = `entry.company_id,
	count(*) FILTER (WHERE %[1]s) AS row_count,
	coalesce(sum(%[2]s) FILTER (WHERE %[1]s), 0) AS minutes,
	count(*) FILTER (WHERE entry.status IN ('closed', 'corrected') AND entry.clock_out IS NOT NULL) AS in_review_count,
	count(*) FILTER (WHERE entry.status <> 'rejected' AND entry.clock_out IS NULL) AS open_count,
	count(*) FILTER (WHERE entry.status = 'rejected') AS rejected_count,
	count(exported.minutes) FILTER (WHERE %[1]s) AS exported_count,
	count(exported.minutes) FILTER (
		WHERE (exported.clock_in, exported.minutes) IS DISTINCT FROM (entry.clock_in, %[2]s)
	) AS changed_count`

// A kiosk is up to date once it has synced, with an empty queue, after the range's last night.
const unsyncedKiosksSQL = `
	SELECT member.display_name, device.last_sync_at, device.queue_length
	FROM devices AS device JOIN project_members AS member USING (user_id, project_id)
	WHERE device.project_id = @project_id AND member.app_role = 'kiosk'
		AND (device.queue_length > 0 OR (member.active AND device.last_sync_at <
			least(@silent_since, (CAST(@next_day AS date) + CAST(@day_end_time AS time)) AT TIME ZONE @zone)))
	ORDER BY device.last_sync_at`

// GetPreview counts each company's entries in the range, and lists what could make them incomplete.
func GetPreview(tx *gorm.DB, viewer *model.Viewer, filter Filter, now time.Time) (api.ExportPreview, error) {
	selected, err := resolveFilter(tx, viewer, filter)
	if err != nil {
		return api.ExportPreview{}, err
	}
	preview := api.ExportPreview{
		From: selected.from, To: selected.to, Companies: []api.ExportCompanyCounts{},
		UnsyncedKiosks: []api.UnsyncedKiosk{}, RecentExports: []api.ExportRecord{},
	}
	if preview.FileStem, err = selected.getFileStem(tx); err != nil {
		return preview, err
	}
	err = errors.Join(
		database.UseCustomPlans(tx),
		selected.queryCompanyCounts(tx).Scan(&preview.Companies).Error,
		selected.queryUnsyncedKiosks(tx, now).Scan(&preview.UnsyncedKiosks).Error,
		selected.queryRecentExports(tx).Scan(&preview.RecentExports).Error,
	)
	return preview, err
}

func (s selection) queryCompanyCounts(tx *gorm.DB) *gorm.DB {
	counts := s.queryEntries(tx).
		Select(fmt.Sprintf(countsSQL, s.getRowCondition(), payableMinutesSQL)).
		Joins("LEFT JOIN exported_entries AS exported ON exported.time_entry_id = entry.id AND exported.is_by_company = ?",
			s.getExporterCompanyID() != nil).
		Group("entry.company_id")
	return tx.Table("(?) AS counts", counts).
		Select("counts.*, coalesce(company.id::text, ?) AS key, coalesce(company.name, ?) AS name", ownStaffKey, ownStaffName).
		Joins("LEFT JOIN crew_companies AS company ON company.id = counts.company_id").
		Order("normalize_search(company.name) NULLS LAST, company.id")
}

func (s selection) queryUnsyncedKiosks(tx *gorm.DB, now time.Time) *gorm.DB {
	return tx.Raw(unsyncedKiosksSQL, map[string]any{
		"project_id": s.project.ID, "silent_since": now.Add(-kioskSilenceLimit),
		"next_day": s.to.AddDays(1), "day_end_time": s.project.DayEndTime, "zone": s.project.TimeZone,
	})
}

func (s selection) queryRecentExports(tx *gorm.DB) *gorm.DB {
	return tx.Table("exports").
		Where("project_id = ? AND company_id IS NOT DISTINCT FROM ?", s.project.ID, s.getExporterCompanyID()).
		Order("exported_at DESC").Limit(recentExportCount)
}
