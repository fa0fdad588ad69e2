package export

import (
	"io"
	"os"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tentpole/internal/api"
	"tentpole/internal/model"
)

// Format is the layout of an export file.
type Format struct {
	IsXLSX bool
	// Delimiter separates the fields of a CSV file.
	Delimiter rune
}

// File is an export on temporary storage. Building it first frees the database connection before a
// slow download starts, and keeps memory independent of the row count. The caller must Close it.
type File struct {
	Name, ContentType string

	selected selection
	content  *os.File
	entries  *entrySpool
	totals   *totals
}

// BuildFile writes the rows that filter selects.
func BuildFile(tx *gorm.DB, viewer *model.Viewer, filter Filter, format Format) (*File, error) {
	selected, err := resolveFilter(tx, viewer, filter)
	if err != nil {
		return nil, err
	}
	file := &File{selected: selected, totals: newTotals(), entries: &entrySpool{}}
	if err := file.build(tx, format); err != nil {
		file.Close()
		return nil, err
	}
	return file, nil
}

func (f *File) build(tx *gorm.DB, format Format) error {
	stem, err := f.selected.getFileStem(tx)
	if err != nil {
		return err
	}
	if f.content, err = createTemporaryFile(); err != nil {
		return err
	}
	forEachRow := func(visit func(api.ExportRow) error) error {
		return scanRows(f.selected.queryRows(tx), func(row api.ExportRow) error {
			f.totals.addRow(row)
			if err := f.entries.addRow(row); err != nil {
				return err
			}
			return visit(row)
		})
	}

	zone := f.selected.project.Zone
	if !format.IsXLSX {
		f.Name, f.ContentType = stem+".csv", "text/csv; charset=utf-8"
		return writeCSV(f.content, forEachRow, zone, format.Delimiter)
	}
	f.Name, f.ContentType = stem+".xlsx", "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
	employeeNumbers, err := loadEmployeeNumbers(tx, f.selected.project.ID)
	if err != nil {
		return err
	}
	return writeXLSX(f.content, forEachRow, zone, f.totals, employeeNumbers)
}

// WriteTo implements io.WriterTo.
func (f *File) WriteTo(output io.Writer) (int64, error) {
	if _, err := f.content.Seek(0, io.SeekStart); err != nil {
		return 0, err
	}
	return io.Copy(output, f.content)
}

// Close deletes the temporary files.
func (f *File) Close() {
	removeTemporaryFile(f.content)
	removeTemporaryFile(f.entries.file)
}

func createTemporaryFile() (*os.File, error) {
	return os.CreateTemp("", "tentpole-export-")
}

func removeTemporaryFile(file *os.File) {
	if file != nil {
		_ = file.Close()
		_ = os.Remove(file.Name())
	}
}

func loadEmployeeNumbers(tx *gorm.DB, projectID uuid.UUID) (map[uuid.UUID]string, error) {
	var people []struct {
		UserID         uuid.UUID
		EmployeeNumber string
	}
	err := tx.Raw("SELECT * FROM list_employee_numbers(?)", projectID).Scan(&people).Error
	numbers := make(map[uuid.UUID]string, len(people))
	for _, person := range people {
		numbers[person.UserID] = person.EmployeeNumber
	}
	return numbers, err
}
