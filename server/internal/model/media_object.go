package model

import (
	"time"

	"github.com/google/uuid"
)

// The values of media_objects.purpose.
const (
	PurposeClockPhoto = "clock_photo"
	PurposeSiteMap    = "site_map"
)

// MediaObject describes an image in the media storage.
type MediaObject struct {
	Key         string
	ProjectID   uuid.UUID
	UploaderID  uuid.UUID
	Purpose     string
	ContentType string
	ByteCount   int64
	CreatedAt   time.Time
}
