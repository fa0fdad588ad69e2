// Package crewimport reads crew lists from CSV and Excel files, and adds their people to a project.
package crewimport

import (
	"bytes"
	"slices"

	"tentpole/internal/apperror"
)

// MaxFileBytes is the size limit of an uploaded list.
const MaxFileBytes = 10 << 20

const (
	maxUnzippedBytes = 100 << 20
	maxRowCount      = 50_000
	maxColumnCount   = 200
	// maxTitleRowCount is how many filled rows may precede the header.
	maxTitleRowCount = 50
	saveAsAdvice     = " Save the list as CSV UTF-8 or as an Excel workbook (.xlsx), and try again."
)

// ErrFileTooLarge refuses a file past MaxFileBytes.
var ErrFileTooLarge = apperror.TooLarge("The file is larger than the limit of 10 MB. Split the list.")

var (
	errTooManyRows = apperror.TooLarge("The list has more than the limit of 50,000 rows. Split it.")
	errNoHeader    = newFileError(`No row with column headings was found. The list needs a column "Name"; the template shows the others.`)

	zipSignature = []byte("PK\x03\x04")
	// Both .xls files and password-protected workbooks are OLE containers.
	oleSignature = []byte("\xD0\xCF\x11\xE0")
)

// List is the content of a file.
type List struct {
	records        []record
	header         header
	ignoredSheets  []string
	isEncodingSure bool
}

// row is a filled row of a file, with the number that a spreadsheet shows for it.
type row struct {
	number int
	cells  []string
}

// ReadFile parses a CSV or Excel file, which it tells apart by content. It refuses a file that
// cannot be read as a whole; a fault in one row is kept with that row.
func ReadFile(content []byte) (*List, error) {
	switch {
	case len(content) > MaxFileBytes:
		return nil, ErrFileTooLarge
	case len(content) == 0:
		return nil, newFileError("The file is empty.")
	case bytes.HasPrefix(content, oleSignature):
		return nil, newFileError("This is an old or password-protected Excel file." + saveAsAdvice)
	case bytes.HasPrefix(content, zipSignature):
		return readWorkbook(content)
	default:
		return readText(content)
	}
}

func newList(rows []row) (*List, error) {
	header, headerIndex := findHeader(rows)
	if headerIndex < 0 {
		return nil, errNoHeader
	}
	if header.duplicate != "" {
		return nil, newFileError(header.duplicate + " Remove or rename one of them.")
	}
	list := &List{header: header, isEncodingSure: true}
	for _, row := range rows[headerIndex+1:] {
		// A list that was pasted together from several repeats its header.
		if !slices.Equal(row.cells, rows[headerIndex].cells) && header.hasValues(row) {
			list.records = append(list.records, header.parseRecord(row))
		}
	}
	if len(list.records) > maxRowCount {
		return nil, errTooManyRows
	}
	if len(list.records) == 0 {
		return nil, newFileError("The list has headings but no people below them.")
	}
	rejectCaptions(list.records)
	return list, nil
}

// appendRow adds a row unless it is blank. It stops an oversized list before it fills memory.
func appendRow(rows []row, number int, cells []string) ([]row, error) {
	var cleanCells []string
	for index, cell := range cells {
		if value := cleanCell(cell); value != "" {
			if index >= maxColumnCount {
				return nil, apperror.TooLarge("The list has more than the limit of 200 columns. Remove those that aren't needed.")
			}
			cleanCells = append(cleanCells, make([]string, index-len(cleanCells))...)
			cleanCells = append(cleanCells, value)
		}
	}
	if cleanCells == nil {
		return rows, nil
	}
	if len(rows) > maxRowCount+maxTitleRowCount {
		return nil, errTooManyRows
	}
	return append(rows, row{number: number, cells: cleanCells}), nil
}

func newFileError(message string) error {
	return apperror.Invalid("unreadable_file", message)
}
