package database

import (
	"database/sql"
	"encoding/json"
	"fmt"

	"gorm.io/gorm"
)

// ScanRows returns the rows of query. listFields returns a pointer into row for each selected
// column, in order. It suits long or frequent reads, where GORM's mapping by name costs twice as much.
func ScanRows[Row any](query *gorm.DB, listFields func(row *Row) []any) ([]Row, error) {
	result, err := query.Rows()
	if err != nil {
		return nil, err
	}
	defer func() { _ = result.Close() }()

	rows := make([]Row, 0, defaultPageSize+1)
	var row, zeroRow Row
	fields := listFields(&row)
	for result.Next() {
		row = zeroRow
		if err := result.Scan(fields...); err != nil {
			return nil, err
		}
		rows = append(rows, row)
	}
	return rows, result.Err()
}

// DecodeJSON returns a field for ScanRows that decodes a json column into target.
func DecodeJSON(target any) sql.Scanner {
	return jsonField{target}
}

type jsonField struct{ target any }

func (field jsonField) Scan(value any) error {
	content, isBytes := value.([]byte)
	if !isBytes {
		return fmt.Errorf("scan json column: unsupported type %T", value)
	}
	return json.Unmarshal(content, field.target)
}
