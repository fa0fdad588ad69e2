package project

import (
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tentpole/internal/api"
	"tentpole/internal/apperror"
	"tentpole/internal/database"
)

// recordTable is a table of set-up records, such as job roles. Row is its API type.
type recordTable[Row any] struct {
	tableName string
	// recordName is the user's word for one row.
	recordName string
}

// columnValues maps column names to the values that an UPDATE writes.
type columnValues = map[string]any

// setIfPresent adds an optional request field to values.
func setIfPresent[Value any](values columnValues, column string, value *Value) {
	if value != nil {
		values[column] = *value
	}
}

func trimName(name *string) *string {
	if name == nil {
		return nil
	}
	return new(strings.TrimSpace(*name))
}

func (table recordTable[Row]) selectByID(tx *gorm.DB, id uuid.UUID) *gorm.DB {
	return tx.Table(table.tableName).Where("id = ?", id)
}

func (table recordTable[Row]) getRow(tx *gorm.DB, id uuid.UUID) (Row, error) {
	return database.TakeOne[Row](table.selectByID(tx, id), table.recordName)
}

func (table recordTable[Row]) insertRow(tx *gorm.DB, row Row) (Row, error) {
	return row, table.convertError(tx.Table(table.tableName).Create(&row).Error)
}

func (table recordTable[Row]) updateRow(tx *gorm.DB, id uuid.UUID, values columnValues) (row Row, err error) {
	if len(values) > 0 {
		if err := table.selectByID(tx, id).Updates(values).Error; err != nil {
			return row, table.convertError(err)
		}
	}
	return table.getRow(tx, id)
}

// deleteOrArchiveRow lets the foreign keys decide whether the row is in use: unlike a query, they
// also see the rows that the viewer's policies hide.
func (table recordTable[Row]) deleteOrArchiveRow(tx *gorm.DB, id uuid.UUID) (api.SetupRemoval, error) {
	removal, err := database.TakeOne[api.SetupRemoval](table.selectByID(tx, id).Select("project_id"), table.recordName)
	if err != nil {
		return removal, err
	}
	err = tx.Transaction(func(savepoint *gorm.DB) error {
		return table.selectByID(savepoint, id).Delete(new(Row)).Error
	})
	if database.ViolatesForeignKey(err) {
		removal.IsArchived = true
		err = table.selectByID(tx, id).Update("is_archived", true).Error
	}
	return removal, err
}

func (table recordTable[Row]) convertError(err error) error {
	switch {
	case database.ViolatesConstraint(err, table.tableName+"_name_key"):
		return apperror.InvalidField("name", "This project already has a "+table.recordName+" with this name.")
	case database.ViolatesConstraint(err, "posts_position_check"):
		return apperror.InvalidField("map_x", "A position on the map needs both coordinates.")
	default:
		return err
	}
}
