package crewimport

import (
	"archive/zip"
	"bytes"
	"errors"
	"strings"

	"github.com/xuri/excelize/v2"

	"tentpole/internal/apperror"
)

var errDamagedWorkbook = newFileError("This file is damaged or isn't an Excel workbook." + saveAsAdvice)

// readWorkbook reads the first visible sheet that has a header.
func readWorkbook(content []byte) (*List, error) {
	if err := checkUnzippedSize(content); err != nil {
		return nil, err
	}
	workbook, err := excelize.OpenReader(bytes.NewReader(content), excelize.Options{UnzipSizeLimit: maxUnzippedBytes})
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

	var rows []row
	for number := 1; sheetRows.Next(); number++ {
		cells, err := sheetRows.Columns()
		if err != nil || number > excelize.TotalRows {
			return nil, errDamagedWorkbook
		}
		if rows, err = appendRow(rows, number, cells); err != nil {
			return nil, err
		}
	}
	if sheetRows.Error() != nil {
		return nil, errDamagedWorkbook
	}
	return newList(rows)
}

// CreateTemplate returns an empty workbook. Its columns are text, so that codes keep leading zeros.
func CreateTemplate() (*bytes.Buffer, error) {
	const sheetName, textFormat, columnWidth = "Crew", 49, 24
	workbook := excelize.NewFile()
	defer func() { _ = workbook.Close() }()

	var headings []string
	for _, field := range templateFields {
		headings = append(headings, headingsByField[field][0])
	}
	roleChoices := excelize.NewDataValidation(true)
	roleChoices.Sqref = "D2:D50001"
	textStyle, textStyleError := workbook.NewStyle(&excelize.Style{NumFmt: textFormat})
	headerStyle, headerStyleError := workbook.NewStyle(&excelize.Style{Font: &excelize.Font{Bold: true}})
	err := errors.Join(textStyleError, headerStyleError,
		workbook.SetSheetName(workbook.GetSheetName(0), sheetName),
		workbook.SetColStyle(sheetName, "A:G", textStyle),
		workbook.SetColWidth(sheetName, "A", "G", columnWidth),
		workbook.SetSheetRow(sheetName, "A1", &headings),
		workbook.SetRowStyle(sheetName, 1, 1, headerStyle),
		roleChoices.SetDropList(strings.Split(importableRoles, ", ")),
		workbook.AddDataValidation(sheetName, roleChoices),
	)
	if err != nil {
		return nil, err
	}
	return workbook.WriteToBuffer()
}
