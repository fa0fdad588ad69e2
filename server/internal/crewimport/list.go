package crewimport

import (
	"errors"
	"io"
	"slices"
	"unicode/utf8"

	"tentpole/internal/apperror"
)

const (
	maxRowCount    = 50_000
	maxColumnCount = 200
	// maxCharacterCount can be passed only by a workbook, whose cells may all share one long text.
	maxCharacterCount = 11_000_000
	// maxTitleRowCount is how many filled rows may precede the header.
	maxTitleRowCount = 50
)

var (
	errTooManyRows       = apperror.TooLarge("The list has more than the limit of 50,000 rows. Split it.")
	errTooManyColumns    = apperror.TooLarge("The list has more than the limit of 200 columns. Remove those that aren't needed.")
	errTooManyCharacters = apperror.TooLarge("The list has more than the limit of 11 million characters. Split it.")
	errNoHeader          = newFileError(`No row with column headings was found. The list needs a column "Name"; the template shows the others.`)
)

// List is the content of a file.
type List struct {
	records        []record
	header         header
	ignoredSheets  []string
	isEncodingSure bool
	characterCount int
}

// row is a row of a file, with the number that a spreadsheet shows for it.
type row struct {
	number int
	cells  []string
}

// rowReader returns the next row of a file, and io.EOF after the last.
type rowReader func() (row, error)

// readList keeps only the values of known columns, so memory does not grow with the other cells.
func readList(readRow rowReader) (*List, error) {
	firstRows, err := readFirstRows(readRow)
	if err != nil {
		return nil, err
	}
	header, headerIndex := findHeader(firstRows)
	if headerIndex < 0 {
		return nil, errNoHeader
	}
	if header.duplicate != "" {
		return nil, newFileError(header.duplicate + " Remove or rename one of them.")
	}

	list := &List{header: header, isEncodingSure: true}
	for _, next := range firstRows[headerIndex+1:] {
		if err := list.addRow(next); err != nil {
			return nil, err
		}
	}
	if err := list.addRemainingRows(readRow); err != nil {
		return nil, err
	}
	if len(list.records) == 0 {
		return nil, newFileError("The list has headings but no people below them.")
	}
	rejectCaptions(list.records)
	return list, nil
}

// readFirstRows returns the filled rows among which the header may be, or those before an error.
func readFirstRows(readRow rowReader) ([]row, error) {
	var rows []row
	for len(rows) <= maxTitleRowCount {
		next, err := readFilledRow(readRow)
		if errors.Is(err, io.EOF) {
			break
		}
		if err != nil {
			return rows, err
		}
		rows = append(rows, next)
	}
	return rows, nil
}

// readFilledRow returns the next row that is not blank, with clean cells up to its last value.
func readFilledRow(readRow rowReader) (row, error) {
	for {
		next, err := readRow()
		if err != nil {
			return row{}, err
		}
		cellCount := 0
		for index, cell := range next.cells {
			if next.cells[index] = cleanCell(cell); next.cells[index] != "" {
				cellCount = index + 1
			}
		}
		if cellCount > maxColumnCount {
			return row{}, errTooManyColumns
		}
		if cellCount > 0 {
			return row{number: next.number, cells: slices.Clone(next.cells[:cellCount])}, nil
		}
	}
}

func (list *List) addRemainingRows(readRow rowReader) error {
	for {
		next, err := readFilledRow(readRow)
		if errors.Is(err, io.EOF) {
			return nil
		}
		if err != nil {
			return err
		}
		if err := list.addRow(next); err != nil {
			return err
		}
	}
}

func (list *List) addRow(source row) error {
	// A list that was pasted together from several repeats its header.
	if slices.Equal(source.cells, list.header.headings) {
		return nil
	}
	characterCount := list.header.countCharacters(source)
	if characterCount == 0 {
		return nil
	}
	if len(list.records) == maxRowCount {
		return errTooManyRows
	}
	if list.characterCount += characterCount; list.characterCount > maxCharacterCount {
		return errTooManyCharacters
	}
	list.records = append(list.records, list.header.parseRecord(source))
	return nil
}

// countCharacters returns zero for a row that fills only ignored columns, such as a running number.
func (h header) countCharacters(source row) (characterCount int) {
	for _, index := range h.columnIndexes {
		if index < len(source.cells) {
			characterCount += utf8.RuneCountInString(source.cells[index])
		}
	}
	return characterCount
}
