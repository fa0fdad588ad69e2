package httpapi

import (
	"context"
	"database/sql/driver"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/labstack/echo/v4"

	"tentpole/internal/apperror"
)

// statusClientClosedRequest appears in logs only: the client has disconnected.
const statusClientClosedRequest = 499

var (
	errInternal    = apperror.New(http.StatusInternalServerError, "internal", "Something went wrong on the server. Try again.")
	errUnavailable = apperror.Unavailable("The server is busy or restarting. Try again.")
)

// handleError writes every error as {code, message, fields}, and logs those of the server itself.
func handleError(err error, c echo.Context) {
	refusal := convertError(err)
	if errors.Is(c.Request().Context().Err(), context.Canceled) {
		refusal = apperror.New(statusClientClosedRequest, "canceled", "The request was canceled.")
	}
	if refusal.Status >= http.StatusInternalServerError {
		slog.Error("request failed", "request_id", getRequestID(c), "route", c.Path(), "error", err)
	}
	if c.Response().Committed {
		// The status is already sent. Aborting keeps a truncated download from looking complete.
		panic(http.ErrAbortHandler)
	}
	_ = c.JSON(refusal.Status, refusal)
}

func convertError(err error) *apperror.Error {
	if refusal, isRefusal := errors.AsType[*apperror.Error](err); isRefusal {
		return refusal
	}
	if sizeError, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return apperror.TooLarge(fmt.Sprintf("The request is larger than the limit of %d MB.", sizeError.Limit>>20))
	}
	if typeError, isWrongType := errors.AsType[*json.UnmarshalTypeError](err); isWrongType && typeError.Field != "" {
		return apperror.InvalidField(typeError.Field, "The value of "+typeError.Field+" has the wrong type.")
	}
	if httpError, isHTTPError := errors.AsType[*echo.HTTPError](err); isHTTPError {
		return convertHTTPError(httpError)
	}
	if _, isUnreachable := errors.AsType[*pgconn.ConnectError](err); isUnreachable || errors.Is(err, driver.ErrBadConn) {
		return errUnavailable
	}
	if postgresError, isPostgresError := errors.AsType[*pgconn.PgError](err); isPostgresError {
		return convertPostgresError(postgresError)
	}
	if errors.Is(err, http.ErrNotMultipart) || errors.Is(err, http.ErrMissingBoundary) {
		return apperror.Invalid("malformed_request", "Send the file as multipart/form-data.")
	}
	return errInternal
}

func convertHTTPError(err *echo.HTTPError) *apperror.Error {
	switch {
	case err.Code == http.StatusNotFound:
		return apperror.NotFound("page")
	case err.Code == http.StatusBadRequest:
		return apperror.Invalid("malformed_request", fmt.Sprintf("The request couldn't be read: %v", err.Message))
	case err.Code < http.StatusInternalServerError:
		return apperror.New(err.Code, "unsupported_request", http.StatusText(err.Code)+".")
	default:
		return errInternal
	}
}

// convertPostgresError covers constraints that a feature package has no more specific message for.
func convertPostgresError(err *pgconn.PgError) *apperror.Error {
	const (
		dataExceptionClass        = "22"
		transactionRollbackClass  = "40"
		operatorInterventionClass = "57"
		foreignKeyViolation       = "23503"
		uniqueViolation           = "23505"
		insufficientPrivilege     = "42501"
	)
	switch {
	case err.Code == foreignKeyViolation, err.Code == insufficientPrivilege && strings.Contains(err.Routine, "WithCheck"):
		return apperror.NotFound("record")
	case err.Code == uniqueViolation:
		return apperror.Conflict("already_exists", "This already exists.")
	case strings.HasPrefix(err.Code, dataExceptionClass):
		return apperror.Invalid("malformed_request", "The request contains a value or character that can't be stored.")
	case strings.HasPrefix(err.Code, transactionRollbackClass), strings.HasPrefix(err.Code, operatorInterventionClass):
		return errUnavailable
	default:
		return errInternal
	}
}
