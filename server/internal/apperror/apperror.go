// Package apperror defines the refusals that reach the app's user. Any other error is internal:
// it is logged, and its text is hidden from the client.
package apperror

import "net/http"

// Error is a refusal with a stable code and a message written for the app's user.
type Error struct {
	Status  int               `json:"-"`
	Code    string            `json:"code"`
	Message string            `json:"message"`
	Fields  map[string]string `json:"fields,omitempty"`
}

func (e *Error) Error() string { return e.Code + ": " + e.Message }

// New returns a refusal with any HTTP status.
func New(status int, code, message string) *Error {
	return &Error{Status: status, Code: code, Message: message}
}

// NotFound reports a record that does not exist or lies outside the viewer's scope.
// recordName is the user's word for it, such as "shift".
func NotFound(recordName string) *Error {
	return New(http.StatusNotFound, "not_found", "This "+recordName+" doesn't exist or isn't available to you.")
}

// Forbidden reports an action that the viewer's role does not allow.
func Forbidden() *Error {
	return New(http.StatusForbidden, "forbidden", "You don't have permission to do this.")
}

// Conflict reports a write that the record's current state does not allow.
func Conflict(code, message string) *Error {
	return New(http.StatusConflict, code, message)
}

// Invalid reports input that breaks a rule spanning several fields.
func Invalid(code, message string) *Error {
	return New(http.StatusUnprocessableEntity, code, message)
}

// InvalidField reports one refused field by its JSON name.
func InvalidField(field, message string) *Error {
	refusal := Invalid("validation_failed", message)
	refusal.Fields = map[string]string{field: message}
	return refusal
}

// TooLarge reports input past a size limit; message names the limit.
func TooLarge(message string) *Error {
	return New(http.StatusRequestEntityTooLarge, "too_large", message)
}

// Unavailable reports a dependency that is down; repeating the request later may succeed.
func Unavailable(message string) *Error {
	return New(http.StatusServiceUnavailable, "unavailable", message)
}
