package crewimport

import (
	"archive/zip"
	"bytes"
	"errors"
	"io"
	"strings"

	"github.com/xuri/excelize/v2"

	"tentpole/internal/apperror"
)

const (
	maxUnzippedBytes = 100 << 20
	// maxInMemoryBytes bounds the parts that excelize cannot stream, such as styles and pivot caches.
	maxInMemoryBytes = 20 << 20
	// streamedPartBytes is the size above which excelize reads a sheet or the shared strings from a
	// temporary file.
	streamedPartBytes = 16 << 10
	copyAdvice        = " Copy the list to a new workbook."
)

var errDamagedWorkbook = newFileError("This file is damaged or isn't an Excel workbook." + saveAsAdvice)

// readWorkbook reads the first visible sheet that has a header.
func readWorkbook(content []byte) (*List, error) {
	if err := checkUnzippedSize(content); err != nil {
		return nil, err
	}
	workbook, err := excelize.OpenReader(bytes.NewReader(content), excelize.Options{UnzipSizeLimit: maxUnzippedBytes, UnzipXMLSizeLimit: streamedPartBytes})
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

// checkUnzippedSize trusts the declared sizes, because archive/zip fails a read past them.
func checkUnzippedSize(content []byte) error {
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	if err != nil {
		return errDamagedWorkbook
	}
	var byteCount, inMemoryByteCount uint64
	for _, file := range archive.File {
		if byteCount += min(file.UncompressedSize64, maxUnzippedBytes+1); byteCount > maxUnzippedBytes {
			return apperror.TooLarge("The workbook unpacks to more than the limit of 100 MB." + copyAdvice)
		}
		if !isStreamed(file) {
			inMemoryByteCount += file.UncompressedSize64
		}
	}
	if inMemoryByteCount > maxInMemoryBytes {
		return apperror.TooLarge("The workbook's formatting, pictures and pivot tables take more than the limit of 20 MB." + copyAdvice)
	}
	return nil
}

func isStreamed(file *zip.File) bool {
	name := strings.ToLower(file.Name)
	return file.UncompressedSize64 > streamedPartBytes && (strings.HasPrefix(name, "xl/worksheets/sheet") || name == "xl/sharedstrings.xml")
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
