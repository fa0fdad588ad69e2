package crewimport

import (
	"bytes"
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"strings"
	"unicode"

	"github.com/gogs/chardet"
	"golang.org/x/net/html/charset"
)

const delimiters = ",;\t|"

var (
	errNotText         = newFileError("This file isn't a CSV or Excel list." + saveAsAdvice)
	lineBreakConverter = strings.NewReplacer("\r\n", "\n", "\r", "\n")
)

func readText(content []byte) (*List, error) {
	text, charsetName, err := decodeText(content)
	if err != nil || strings.ContainsRune(text, 0) {
		return nil, errNotText
	}
	text = lineBreakConverter.Replace(text)
	rows, err := splitRows(text, chooseDelimiter(text))
	if err != nil {
		return nil, err
	}
	list, err := newList(rows)
	if err != nil {
		return nil, err
	}
	list.isEncodingSure = strings.HasPrefix(charsetName, "UTF-")
	return list, list.refuseMisreadNames()
}

func decodeText(content []byte) (text, charsetName string, err error) {
	detected, err := chardet.NewTextDetector().DetectBest(content)
	if err != nil {
		return "", "", err
	}
	reader, err := charset.NewReaderLabel(detected.Charset, bytes.NewReader(content))
	if err != nil {
		return "", "", err
	}
	decoded, err := io.ReadAll(reader)
	return strings.TrimPrefix(string(decoded), "\uFEFF"), detected.Charset, err
}

// refuseMisreadNames refuses a legacy encoding that turned a letter into a symbol, as reading
// Windows-1250 as Windows-1252 does to Łukasz. The file's other accents are then wrong too.
func (list *List) refuseMisreadNames() error {
	for _, record := range list.records {
		if !list.isEncodingSure && strings.ContainsFunc(record.name+record.company, isUnlikelyInName) {
			return newFileError(fmt.Sprintf("The accents in row %d can't be read, because the file's text encoding is unclear.%s",
				record.rowNumber, saveAsAdvice))
		}
	}
	return nil
}

func isUnlikelyInName(character rune) bool {
	// The three letters of Latin-1 that precede À are ª, µ and º.
	isLetter := unicode.IsLetter(character) && character >= 'À'
	return character > unicode.MaxASCII && !isLetter && !strings.ContainsRune("‘’“”´–—", character)
}

// chooseDelimiter returns the delimiter that yields the most known headings.
func chooseDelimiter(text string) rune {
	bestDelimiter, bestCount := ',', 0
	for _, delimiter := range delimiters {
		reader := newCSVReader(text, delimiter)
		var rows []row
		for len(rows) <= maxTitleRowCount {
			cells, err := reader.Read()
			if errors.Is(err, io.EOF) {
				break
			}
			// A row that this delimiter cannot split is no header.
			if withRow, rowError := appendRow(rows, 0, cells); err == nil && rowError == nil {
				rows = withRow
			}
		}
		if header, _ := findHeader(rows); len(header.columnIndexes) > bestCount {
			bestDelimiter, bestCount = delimiter, len(header.columnIndexes)
		}
	}
	return bestDelimiter
}

func splitRows(text string, delimiter rune) ([]row, error) {
	reader := newCSVReader(text, delimiter)
	var rows []row
	// A line break inside a cell starts a line of the file but no row of a spreadsheet.
	innerLineBreakCount := 0
	for {
		cells, err := reader.Read()
		if errors.Is(err, io.EOF) {
			return rows, nil
		}
		if parseError, isParseError := errors.AsType[*csv.ParseError](err); isParseError {
			return nil, newFileError(fmt.Sprintf("Row %d has a misplaced or unclosed quotation mark. Remove it, and try again.",
				parseError.StartLine-innerLineBreakCount))
		}
		line, _ := reader.FieldPos(0)
		number := line - innerLineBreakCount
		innerLineBreakCount += strings.Count(strings.Join(cells, ""), "\n")
		if rows, err = appendRow(rows, number, cells); err != nil {
			return nil, err
		}
	}
}

// newCSVReader leaves LazyQuotes off, with which an unclosed quote silently swallows the rows below.
func newCSVReader(text string, delimiter rune) *csv.Reader {
	reader := csv.NewReader(strings.NewReader(text))
	reader.Comma = delimiter
	reader.FieldsPerRecord = -1
	reader.TrimLeadingSpace = delimiter != '\t'
	return reader
}
