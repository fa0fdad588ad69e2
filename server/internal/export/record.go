package export

import (
	"strings"
	"time"

	"gorm.io/gorm"
)

const upsertEntriesSQL = `
	INSERT INTO exported_entries (time_entry_id, is_by_company, project_id, company_id, clock_in, minutes)
	SELECT time_entry_id, @is_by_company, @project_id, company_id, clock_in, minutes
	FROM json_to_recordset(@batch) AS batch (time_entry_id uuid, company_id uuid, clock_in timestamptz, minutes integer)
	ON CONFLICT (time_entry_id, is_by_company) DO UPDATE
	SET company_id = excluded.company_id, clock_in = excluded.clock_in, minutes = excluded.minutes
	WHERE (exported_entries.clock_in, exported_entries.minutes) <> (excluded.clock_in, excluded.minutes)`

// Record stores that the file was sent, and what it said about each entry. A trigger audits it.
func (f *File) Record(tx *gorm.DB, now time.Time) error {
	var companyNames []string
	for _, company := range f.totals.listCompanies() {
		companyNames = append(companyNames, company.name)
	}
	selected, companyID := f.selected, f.selected.getExporterCompanyID()
	err := tx.Table("exports").Create(map[string]any{
		"project_id": selected.project.ID, "company_id": companyID,
		"exported_by_name": selected.viewer.DisplayName, "exported_at": now, "file_name": f.Name,
		"first_day": selected.from, "last_day": selected.to, "company_names": strings.Join(companyNames, ", "),
		"is_approved_only": selected.isApprovedOnly, "row_count": f.totals.rowCount, "total_minutes": f.totals.minutes,
	}).Error
	if err != nil {
		return err
	}
	return f.entries.forEachBatch(func(batchJSON []byte) error {
		return tx.Exec(upsertEntriesSQL, map[string]any{
			"is_by_company": companyID != nil, "project_id": selected.project.ID, "batch": string(batchJSON),
		}).Error
	})
}
