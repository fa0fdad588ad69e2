package database

import (
	"encoding/base64"
	"encoding/json"

	"github.com/oapi-codegen/nullable"
	"gorm.io/gorm"

	"tentpole/internal/apperror"
)

const defaultPageSize = 100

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
	limit := page.GetLimit()
	if page.Cursor != nil && *page.Cursor != "" {
		var zeroRow Row
		key, err := decodeCursor(*page.Cursor, len(keyset.GetKey(zeroRow)))
		if err != nil {
			return nil, nil, err
		}
		query = query.Where(keyset.After, key...)
	}

	rows := make([]Row, 0, limit+1)
	if err := query.Order(keyset.Order).Limit(limit + 1).Scan(&rows).Error; err != nil {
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
		return nil, apperror.InvalidField("cursor", "This list has changed. Reload it.")
	}
	key := make([]any, keyLength)
	for index, value := range values {
		key[index] = value
	}
	return key, nil
}
