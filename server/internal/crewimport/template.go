package crewimport

import (
	"bytes"
	"errors"
	"strings"

	"github.com/xuri/excelize/v2"
)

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
