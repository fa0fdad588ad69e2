package httpapi

import (
	"errors"
	"mime/multipart"
	"net/http"

	"tentpole/internal/apperror"
)

// uploadMemoryBytes is the part of an upload that stays in memory; the rest goes to a temporary file.
const uploadMemoryBytes = 256 << 10

// readUploadForm returns tooLargeError for a body past the route's limit. The caller must call
// RemoveAll on the form.
func readUploadForm(body *multipart.Reader, tooLargeError error) (*multipart.Form, error) {
	form, err := body.ReadForm(uploadMemoryBytes)
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return nil, tooLargeError
	}
	if err != nil {
		return nil, apperror.Invalid("malformed_request", "The upload is incomplete. Try again.")
	}
	return form, nil
}
