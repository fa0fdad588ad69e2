package export

import (
	"gorm.io/gorm"

	"tentpole/internal/api"
	"tentpole/internal/apperror"
	"tentpole/internal/model"
)

const maxPrintedRowCount = 10_000

var columnNames = []string{"name", "company", "role", "post", "date", "clock in", "clock out", "minutes", "status"}

// ListRows returns the rows of an export for printing.
func ListRows(tx *gorm.DB, viewer *model.Viewer, filter Filter) (api.ExportRows, error) {
	rows := api.ExportRows{Items: []api.ExportRow{}}
	selected, err := resolveFilter(tx, viewer, filter)
	if err != nil {
		return rows, err
	}
	err = scanRows(selected.queryRows(tx).Limit(maxPrintedRowCount+1), func(row api.ExportRow) error {
		rows.Items = append(rows.Items, row)
		return nil
	})
	if len(rows.Items) > maxPrintedRowCount {
		return rows, apperror.Invalid("too_many_rows", "At most 10,000 rows can be printed. Choose fewer days or companies.")
	}
	return rows, err
}

// queryRows is one statement, so every row and name comes from the same snapshot.
func (s selection) queryRows(tx *gorm.DB) *gorm.DB {
	return s.queryEntries(tx).
		Select(`entry.id, entry.user_id, entry.display_name, entry.company_id, coalesce(company.name, ?),
			coalesce(job_role.name, ''), coalesce(post.name, ''), entry.day, entry.clock_in, entry.clock_out, `+
			payableMinutesSQL+`, entry.status`, ownStaffName).
		Joins("LEFT JOIN crew_companies AS company ON company.id = entry.company_id").
		Joins("LEFT JOIN job_roles AS job_role ON job_role.id = entry.job_role_id").
		Joins("LEFT JOIN posts AS post ON post.id = entry.post_id").
		Where(s.getRowCondition()).
		Order("entry.search_name, entry.user_id, entry.clock_in, entry.id")
}

// scanRows calls visit for each row of queryRows without holding the result in memory.
func scanRows(query *gorm.DB, visit func(api.ExportRow) error) error {
	cursor, err := query.Rows()
	if err != nil {
		return err
	}
	defer func() { _ = cursor.Close() }()
	for cursor.Next() {
		var row api.ExportRow
		err := cursor.Scan(&row.ID, &row.UserID, &row.Name, &row.CompanyID, &row.Company, &row.Role, &row.Post,
			&row.Day, &row.ClockIn, &row.ClockOut, &row.Minutes, &row.Status)
		if err != nil {
			return err
		}
		if err := visit(row); err != nil {
			return err
		}
	}
	return cursor.Err()
}
