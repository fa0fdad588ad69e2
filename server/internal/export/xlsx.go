package export

import (
	"archive/zip"
	"errors"
	"io"
	"runtime/debug"
	"strconv"
	"time"

	"github.com/google/uuid"
	"github.com/xuri/excelize/v2"

	"tentpole/internal/api"
	"tentpole/internal/apperror"
)

const (
	hoursSheetName  = "Hours"
	totalsSheetName = "Totals"
	// excelize keeps a buffer of up to 32 MB for each sheet. Unless memory is released regularly,
	// garbage grows in proportion to those buffers and doubles the memory of a large export.
	rowsPerMemoryRelease = 4000
)

var (
	hoursColumnWidths = []float64{28, 24, 20, 22, 12, 18, 18, 10, 12}
	// The totals by company stand beside those by person, so that summing a column counts no minute twice.
	totalsColumnNames = []string{
		"name", "employee number", "company", "entries", "minutes", "hours", "",
		"company", "entries", "minutes", "hours",
	}
	totalsColumnWidths = []float64{28, 18, 24, 10, 10, 10, 4, 24, 10, 12, 12}

	errTooManyRows = apperror.Invalid("too_many_rows", "An Excel sheet holds at most 1,048,575 rows. Choose fewer days, or CSV.")
)

// workbook writes sheets through excelize's stream writer, which spills to a temporary file.
type workbook struct {
	file                                          *excelize.File
	boldStyle, dateStyle, timeStyle, decimalStyle int
}

type sheet struct {
	writer   *excelize.StreamWriter
	rowCount int
}

// writeXLSX reads rowTotals after forEachRow has filled it.
func writeXLSX(output io.Writer, forEachRow rowSource, zone *time.Location, rowTotals *totals, employeeNumbers map[uuid.UUID]string) error {
	// Without a last release, the heap would grow to the goal that was set while the buffers lived.
	defer debug.FreeOSMemory()
	book := workbook{file: excelize.NewFile()}
	defer func() { _ = book.file.Close() }()
	if err := book.prepare(); err != nil {
		return err
	}
	if err := book.writeHoursSheet(forEachRow, zone); err != nil {
		return err
	}
	if err := book.writeTotalsSheet(rowTotals, employeeNumbers); err != nil {
		return err
	}
	// The default zip writer collects the whole archive in memory.
	book.file.SetZipWriter(func(io.Writer) excelize.ZipWriter { return zip.NewWriter(output) })
	return book.file.Write(io.Discard)
}

func (book *workbook) prepare() error {
	var boldErr, dateErr, timeErr, decimalErr error
	book.boldStyle, boldErr = book.file.NewStyle(&excelize.Style{Font: &excelize.Font{Bold: true}})
	book.dateStyle, dateErr = book.file.NewStyle(&excelize.Style{CustomNumFmt: new("yyyy-mm-dd")})
	book.timeStyle, timeErr = book.file.NewStyle(&excelize.Style{CustomNumFmt: new("yyyy-mm-dd hh:mm")})
	book.decimalStyle, decimalErr = book.file.NewStyle(&excelize.Style{CustomNumFmt: new("0.00")})
	renameErr := book.file.SetSheetName(book.file.GetSheetName(0), hoursSheetName)
	_, addErr := book.file.NewSheet(totalsSheetName)
	return errors.Join(boldErr, dateErr, timeErr, decimalErr, renameErr, addErr)
}

func (book *workbook) startSheet(name string, labels []string, widths []float64) (*sheet, error) {
	writer, err := book.file.NewStreamWriter(name)
	if err != nil {
		return nil, err
	}
	header := make([]any, len(labels))
	for index, label := range labels {
		header[index] = excelize.Cell{StyleID: book.boldStyle, Value: label}
		if err := writer.SetColWidth(index+1, index+1, widths[index]); err != nil {
			return nil, err
		}
	}
	if err := writer.SetPanes(&excelize.Panes{Freeze: true, YSplit: 1, TopLeftCell: "A2", ActivePane: "bottomLeft"}); err != nil {
		return nil, err
	}
	started := &sheet{writer: writer}
	return started, started.appendRow(header)
}

func (s *sheet) appendRow(cells []any) error {
	if s.rowCount == excelize.TotalRows {
		return errTooManyRows
	}
	s.rowCount++
	if s.rowCount%rowsPerMemoryRelease == 0 {
		debug.FreeOSMemory()
	}
	return s.writer.SetRow("A"+strconv.Itoa(s.rowCount), cells)
}

func (book *workbook) writeHoursSheet(forEachRow rowSource, zone *time.Location) error {
	hours, err := book.startSheet(hoursSheetName, columnNames, hoursColumnWidths)
	if err != nil {
		return err
	}
	err = forEachRow(func(row api.ExportRow) error {
		var clockOut, minutes any
		if row.ClockOut != nil {
			clockOut = book.createTimeCell(row.ClockOut.In(zone))
		}
		if row.Minutes != nil {
			minutes = *row.Minutes
		}
		return hours.appendRow([]any{
			row.Name, row.Company, row.Role, row.Post, excelize.Cell{StyleID: book.dateStyle, Value: row.Day.UTCMidnight()},
			book.createTimeCell(row.ClockIn.In(zone)), clockOut, minutes, row.Status,
		})
	})
	if err != nil {
		return err
	}
	return hours.writer.Flush()
}

// createTimeCell holds the wall time to the minute, as the CSV does: a cell has no time zone.
func (book *workbook) createTimeCell(local time.Time) excelize.Cell {
	wallTime := time.Date(local.Year(), local.Month(), local.Day(), local.Hour(), local.Minute(), 0, 0, time.UTC)
	return excelize.Cell{StyleID: book.timeStyle, Value: wallTime}
}

func (book *workbook) writeTotalsSheet(rowTotals *totals, employeeNumbers map[uuid.UUID]string) error {
	totalsSheet, err := book.startSheet(totalsSheetName, totalsColumnNames, totalsColumnWidths)
	if err != nil {
		return err
	}
	const companyColumnIndex = 7
	companies := append(rowTotals.listCompanies(), companyTotal{sum: rowTotals.sum, name: "Total"})
	for index := range max(len(rowTotals.people), len(companies)) {
		cells := make([]any, len(totalsColumnNames))
		if index < len(rowTotals.people) {
			person := rowTotals.people[index]
			copy(cells, book.appendSum(person.sum, person.name, employeeNumbers[person.userID], person.company.name))
		}
		if index < len(companies) {
			copy(cells[companyColumnIndex:], book.appendSum(companies[index].sum, companies[index].name))
		}
		if err := totalsSheet.appendRow(cells); err != nil {
			return err
		}
	}
	return totalsSheet.writer.Flush()
}

func (book *workbook) appendSum(total sum, cells ...any) []any {
	return append(cells, total.rowCount, total.minutes, excelize.Cell{StyleID: book.decimalStyle, Value: float64(total.minutes) / 60})
}
