package export

import (
	"encoding/csv"
	"io"
	"strconv"
	"strings"
	"time"
	"unicode"

	"tentpole/internal/api"
)

const (
	// Without the byte order mark, Excel reads UTF-8 as the system's legacy encoding.
	byteOrderMark = "\uFEFF"
	timeLayout    = "2006-01-02 15:04"
)

// rowSource calls visit for each row of an export, in order.
type rowSource func(visit func(api.ExportRow) error) error

func writeCSV(output io.Writer, forEachRow rowSource, zone *time.Location, delimiter rune) error {
	if _, err := io.WriteString(output, byteOrderMark); err != nil {
		return err
	}
	writer := csv.NewWriter(output)
	writer.Comma, writer.UseCRLF = delimiter, true
	if err := writer.Write(columnNames); err != nil {
		return err
	}
	if err := forEachRow(func(row api.ExportRow) error { return writer.Write(formatCSVRow(row, zone)) }); err != nil {
		return err
	}
	writer.Flush()
	return writer.Error()
}

func formatCSVRow(row api.ExportRow, zone *time.Location) []string {
	var clockOut, minutes string
	if row.ClockOut != nil {
		clockOut = row.ClockOut.In(zone).Format(timeLayout)
	}
	if row.Minutes != nil {
		minutes = strconv.Itoa(*row.Minutes)
	}
	return []string{
		escapeFormula(row.Name), escapeFormula(row.Company), escapeFormula(row.Role), escapeFormula(row.Post),
		string(row.Day), row.ClockIn.In(zone).Format(timeLayout), clockOut, minutes, row.Status,
	}
}

// escapeFormula prefixes an apostrophe to text that a spreadsheet would evaluate. Some trim
// leading white space first.
func escapeFormula(text string) string {
	if strings.IndexAny(strings.TrimLeftFunc(text, unicode.IsSpace), "=+-@") == 0 {
		return "'" + text
	}
	return text
}
