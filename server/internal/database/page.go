package database

import (
	"encoding/base64"
	"encoding/json"
	"strconv"
	"strings"

	"github.com/oapi-codegen/nullable"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tentpole/internal/apperror"
)

const defaultPageSize = 100

// ErrInvalidCursor refuses a cursor that the list did not return.
var ErrInvalidCursor = apperror.InvalidField("cursor", "This list has changed. Reload it.")

// PageRequest holds the cursor and limit parameters of a list route.
type PageRequest struct {
	Cursor *string
	Limit  *int
}

// GetLimit returns Limit, or the default page size without one.
func (page PageRequest) GetLimit() int {
	if page.Limit == nil {
		return defaultPageSize
	}
	return *page.Limit
}

// Keyset describes the sort order of a list.
type Keyset[Row any] struct {
	// Order is the ORDER BY clause. It must end in a unique column.
	Order string
	// After is the condition for rows that follow a key, such as "(name, id) > (?, ?)".
	After string
	// GetKey returns a row's values for the placeholders of After.
	GetKey func(Row) []string
}

// FindPage returns one page of query, and the cursor of the next page or null.
func FindPage[Row any](query *gorm.DB, keyset Keyset[Row], page PageRequest) ([]Row, nullable.Nullable[string], error) {
	return readPage(query, keyset, page, func(sorted *gorm.DB, rowLimit int) ([]Row, error) {
		rows := make([]Row, 0, rowLimit)
		err := sorted.Limit(rowLimit).Scan(&rows).Error
		return rows, err
	})
}

// ScanPage is FindPage for a frequent read: it takes the listFields of ScanRows, and lets
// PostgreSQL reuse its plan.
func ScanPage[Row any](query *gorm.DB, keyset Keyset[Row], page PageRequest, listFields func(*Row) []any) ([]Row, nullable.Nullable[string], error) {
	return readPage(query, keyset, page, func(sorted *gorm.DB, rowLimit int) ([]Row, error) {
		return ScanRows(sorted.Clauses(literalLimit(rowLimit)), listFields)
	})
}

// literalLimit is a LIMIT clause without a parameter. With one, PostgreSQL expects a tenth of the
// table and plans the statement for each request, which takes longer than reading a page.
type literalLimit int

func (literalLimit) Name() string { return "LIMIT" }

func (limit literalLimit) MergeClause(target *clause.Clause) {
	target.Name, target.Expression = limit.Name(), limit
}

func (limit literalLimit) Build(builder clause.Builder) {
	_, _ = builder.WriteString(strconv.Itoa(int(limit)))
}

// FindSectionedPage returns one page of a list that consists of the rows of each of sections in turn.
// Each section can then be read in the order of an index. The cursor is "<section index>.<cursor>".
func FindSectionedPage[Row any](sections []*gorm.DB, keyset Keyset[Row], page PageRequest) ([]Row, nullable.Nullable[string], error) {
	firstIndex, sectionCursor, err := splitSectionedCursor(page.Cursor, len(sections))
	if err != nil {
		return nil, nil, err
	}
	var rows []Row
	for index := firstIndex; index < len(sections); index++ {
		// Once the page is full, one further row shows whether there is a next page.
		freeCount := page.GetLimit() - len(rows)
		sectionRows, nextCursor, err := FindPage(sections[index], keyset, PageRequest{Cursor: &sectionCursor, Limit: new(max(freeCount, 1))})
		switch {
		case err != nil:
			return nil, nil, err
		case freeCount == 0 && len(sectionRows) > 0:
			return rows, joinSectionedCursor(index, ""), nil
		case !nextCursor.IsNull():
			return append(rows, sectionRows...), joinSectionedCursor(index, nextCursor.MustGet()), nil
		}
		rows, sectionCursor = append(rows, sectionRows...), ""
	}
	return rows, nullable.NewNullNullable[string](), nil
}

func joinSectionedCursor(sectionIndex int, sectionCursor string) nullable.Nullable[string] {
	return nullable.NewNullableWithValue(strconv.Itoa(sectionIndex) + "." + sectionCursor)
}

func splitSectionedCursor(cursor *string, sectionCount int) (sectionIndex int, sectionCursor string, err error) {
	if cursor == nil || *cursor == "" {
		return 0, "", nil
	}
	indexText, sectionCursor, _ := strings.Cut(*cursor, ".")
	if sectionIndex, err = strconv.Atoi(indexText); err != nil || sectionIndex < 0 || sectionIndex >= sectionCount {
		return 0, "", ErrInvalidCursor
	}
	return sectionIndex, sectionCursor, nil
}

func readPage[Row any](query *gorm.DB, keyset Keyset[Row], page PageRequest, readRows func(sorted *gorm.DB, rowLimit int) ([]Row, error)) ([]Row, nullable.Nullable[string], error) {
	limit := page.GetLimit()
	if page.Cursor != nil && *page.Cursor != "" {
		var zeroRow Row
		key, err := decodeCursor(*page.Cursor, len(keyset.GetKey(zeroRow)))
		if err != nil {
			return nil, nil, err
		}
		query = query.Where(keyset.After, key...)
	}

	rows, err := readRows(query.Order(keyset.Order), limit+1)
	if err != nil {
		return nil, nil, err
	}
	if len(rows) <= limit {
		return rows, nullable.NewNullNullable[string](), nil
	}
	keyJSON, err := json.Marshal(keyset.GetKey(rows[limit-1]))
	return rows[:limit], nullable.NewNullableWithValue(base64.RawURLEncoding.EncodeToString(keyJSON)), err
}

func decodeCursor(cursor string, keyLength int) ([]any, error) {
	var values []string
	keyJSON, err := base64.RawURLEncoding.DecodeString(cursor)
	if err != nil || json.Unmarshal(keyJSON, &values) != nil || len(values) != keyLength {
		return nil, ErrInvalidCursor
	}
	key := make([]any, keyLength)
	for index, value := range values {
		key[index] = value
	}
	return key, nil
}
