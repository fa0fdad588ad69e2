package crewimport

import (
	"archive/zip"
	"bytes"
	"errors"
	"io"

	"github.com/xuri/excelize/v2"

	"tentpole/internal/apperror"
)

const (
	maxUnzippedBytes = 100 << 20
	// sheetMemoryBytes is the size from which excelize reads a sheet or the shared strings from a
	// temporary file.
	sheetMemoryBytes = 256 << 10
)

var errDamagedWorkbook = newFileError("This file is damaged or isn't an Excel workbook." + saveAsAdvice)

// readWorkbook reads the first visible sheet that has a header.
func readWorkbook(content []byte) (*List, error) {
	if err := checkUnzippedSize(content); err != nil {
		return nil, err
	}
	workbook, err := excelize.OpenReader(bytes.NewReader(content), excelize.Options{UnzipSizeLimit: maxUnzippedBytes, UnzipXMLSizeLimit: sheetMemoryBytes})
	if err != nil {
		return nil, errDamagedWorkbook
	}
	defer func() { _ = workbook.Close() }()

	var list *List
	var ignoredSheets []string
	for _, sheetName := range workbook.GetSheetList() {
		if isVisible, _ := workbook.GetSheetVisible(sheetName); !isVisible {
			continue
		}
		if list == nil {
			if list, err = readSheet(workbook, sheetName); err == nil {
				continue
			} else if !errors.Is(err, errNoHeader) {
				return nil, err
			}
		}
		ignoredSheets = append(ignoredSheets, sheetName)
	}
	if list == nil {
		return nil, errNoHeader
	}
	list.ignoredSheets = ignoredSheets
	return list, nil
}

// checkUnzippedSize exists for its message: excelize enforces the limit with an untyped error.
func checkUnzippedSize(content []byte) error {
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	if err != nil {
		return errDamagedWorkbook
	}
	var byteCount uint64
	for _, file := range archive.File {
		if byteCount += min(file.UncompressedSize64, maxUnzippedBytes+1); byteCount > maxUnzippedBytes {
			return apperror.TooLarge("The workbook unpacks to more than the limit of 100 MB. Copy the list to a new workbook.")
		}
	}
	return nil
}

// readSheet takes each cell as Excel shows it, so the number 417 with the format 00000 is "00417".
func readSheet(workbook *excelize.File, sheetName string) (*List, error) {
	sheetRows, err := workbook.Rows(sheetName)
	if err != nil {
		return nil, errNoHeader
	}
	defer func() { _ = sheetRows.Close() }()

	number := 0
	return readList(func() (row, error) {
		if !sheetRows.Next() && sheetRows.Error() == nil {
			return row{}, io.EOF
		}
		number++
		cells, err := sheetRows.Columns()
		if err != nil || sheetRows.Error() != nil || number > excelize.TotalRows {
			return row{}, errDamagedWorkbook
		}
		return row{number: number, cells: cells}, nil
	})
}
