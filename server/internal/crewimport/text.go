package crewimport

import (
	"bytes"
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"slices"
	"strings"
	"unicode"

	"github.com/gogs/chardet"
	"golang.org/x/net/html/charset"

	"tentpole/internal/apperror"
)

const (
	delimiters = ",;\t|"
	// maxRowBytes bounds encoding/csv, which needs about 40 bytes for each cell of a row.
	maxRowBytes = 256 << 10
	// detectorPadding is four multi-byte characters, from which chardet is certain of valid UTF-8.
	// With fewer it often prefers a legacy encoding.
	detectorPadding = "\uFEFF\uFEFF\uFEFF\uFEFF"
)

var (
	errNotText         = newFileError("This file isn't a CSV or Excel list." + saveAsAdvice)
	errRowTooLong      = apperror.TooLarge("A row is longer than the limit of 256 KB." + saveAsAdvice)
	lineBreakConverter = strings.NewReplacer("\r\n", "\n", "\r", "\n")
)

func readText(content []byte) (*List, error) {
	text, charsetName, err := decodeText(content)
	if err != nil || strings.ContainsRune(text, 0) {
		return nil, errNotText
	}
	text = lineBreakConverter.Replace(strings.TrimRight(text, "\r\n"))
	list, err := readList(newCSVRowReader(text, chooseDelimiter(text)))
	if err != nil {
		return nil, err
	}
	list.isEncodingSure = strings.HasPrefix(charsetName, "UTF-")
	return list, list.refuseMisreadNames()
}

func decodeText(content []byte) (text, charsetName string, err error) {
	detected, err := chardet.NewTextDetector().DetectBest(slices.Concat(content, []byte(detectorPadding)))
	if err != nil {
		return "", "", err
	}
	reader, err := charset.NewReaderLabel(detected.Charset, bytes.NewReader(content))
	if err != nil {
		return "", "", err
	}
	var decoded strings.Builder
	decoded.Grow(len(content))
	_, err = io.Copy(&decoded, reader)
	return strings.TrimPrefix(decoded.String(), "\uFEFF"), detected.Charset, err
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
		rows, _ := readFirstRows(skipUnreadableRows(newCSVRowReader(text, delimiter)))
		if header, _ := findHeader(rows); len(header.columnIndexes) > bestCount {
			bestDelimiter, bestCount = delimiter, len(header.columnIndexes)
		}
	}
	return bestDelimiter
}

// skipUnreadableRows lets the search for a header pass rows that a delimiter cannot split.
func skipUnreadableRows(readRow rowReader) rowReader {
	return func() (row, error) {
		next, err := readRow()
		if errors.Is(err, io.EOF) {
			return next, err
		}
		return next, nil
	}
}

// newCSVRowReader leaves LazyQuotes off, with which an unclosed quote silently swallows the rows below.
func newCSVRowReader(text string, delimiter rune) rowReader {
	source := &io.LimitedReader{R: strings.NewReader(text)}
	reader := csv.NewReader(source)
	reader.Comma = delimiter
	reader.FieldsPerRecord = -1
	reader.TrimLeadingSpace = delimiter != '\t'
	reader.ReuseRecord = true
	// A line break inside a cell starts a line of the file but no row of a spreadsheet.
	innerLineBreakCount := 0

	return func() (row, error) {
		source.N = maxRowBytes
		cells, err := reader.Read()
		if parseError, isParseError := errors.AsType[*csv.ParseError](err); isParseError {
			return row{}, newFileError(fmt.Sprintf("Row %d has a misplaced or unclosed quotation mark. Remove it, and try again.",
				parseError.StartLine-innerLineBreakCount))
		}
		if source.N == 0 {
			return row{}, errRowTooLong
		}
		if err != nil {
			return row{}, err
		}
		line, _ := reader.FieldPos(0)
		number := line - innerLineBreakCount
		innerLineBreakCount += strings.Count(strings.Join(cells, ""), "\n")
		return row{number: number, cells: cells}, nil
	}
}
