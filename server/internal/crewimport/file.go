// Package crewimport reads crew lists from CSV and Excel files, and adds their people to a project.
package crewimport

import (
	"bytes"

	"tentpole/internal/apperror"
)

// MaxFileBytes is the size limit of an uploaded list.
const MaxFileBytes = 10 << 20

const saveAsAdvice = " Save the list as CSV UTF-8 or as an Excel workbook (.xlsx), and try again."

// ErrFileTooLarge refuses a file past MaxFileBytes.
var ErrFileTooLarge = apperror.TooLarge("The file is larger than the limit of 10 MB. Split the list.")

var (
	zipSignature = []byte("PK\x03\x04")
	// Both .xls files and password-protected workbooks are OLE containers.
	oleSignature = []byte("\xD0\xCF\x11\xE0")
)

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

func newFileError(message string) error {
	return apperror.Invalid("unreadable_file", message)
}
