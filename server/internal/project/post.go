package project

import (
	"strings"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"
	"gorm.io/gorm"

	"tentpole/internal/api"
)

var postTable = recordTable[api.Post]{tableName: "posts", recordName: "post"}

// CreatePost adds a post to a project.
func CreatePost(tx *gorm.DB, input api.PostInput) (api.Post, error) {
	return postTable.insertRow(tx, api.Post{
		ID: uuid.New(), ProjectID: input.ProjectID, Name: strings.TrimSpace(input.Name), Type: input.Type,
		MapX: input.MapX, MapY: input.MapY,
	})
}

// UpdatePost changes, moves, archives or restores a post.
func UpdatePost(tx *gorm.DB, postID uuid.UUID, changes api.PostChanges) (api.Post, error) {
	values := columnValues{}
	setIfPresent(values, "name", trimName(changes.Name))
	setIfPresent(values, "type", changes.Type)
	setIfPresent(values, "is_archived", changes.IsArchived)
	setCoordinate(values, "map_x", changes.MapX)
	setCoordinate(values, "map_y", changes.MapY)
	return postTable.updateRow(tx, postID, values)
}

// RemovePost deletes a post, or archives one that has shifts, hours, leads or kiosks.
func RemovePost(tx *gorm.DB, postID uuid.UUID) (api.SetupRemoval, error) {
	return postTable.deleteOrArchiveRow(tx, postID)
}

func setCoordinate(values columnValues, column string, coordinate nullable.Nullable[float64]) {
	switch {
	case coordinate.IsNull():
		values[column] = nil
	case coordinate.IsSpecified():
		values[column] = coordinate.MustGet()
	}
}
