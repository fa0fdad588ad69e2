// Package validation checks structs against their validate tags. For requests, the tags are
// generated from the OpenAPI schemas.
package validation

import (
	"errors"
	"fmt"
	"reflect"
	"regexp"
	"strings"
	"time"

	"github.com/go-playground/validator/v10"
	"github.com/go-playground/validator/v10/non-standard/validators"
	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"

	"tentpole/internal/apperror"
)

var (
	timeOfDayPattern = regexp.MustCompile(`^([01]\d|2[0-3]):[0-5]\d$`)
	structValidator  = newValidator()
)

// ValidateStruct returns a 422 refusal with a message for each invalid field, or nil.
func ValidateStruct(value any) error {
	err := structValidator.Struct(value)
	fieldErrors, isInvalid := errors.AsType[validator.ValidationErrors](err)
	if !isInvalid {
		return err
	}
	first := fieldErrors[0]
	refusal := apperror.Invalid("validation_failed", formatLabel(first.Field())+": "+describeRule(first))
	refusal.Fields = map[string]string{}
	for _, fieldError := range fieldErrors {
		refusal.Fields[fieldError.Field()] = describeRule(fieldError)
	}
	return refusal
}

func newValidator() *validator.Validate {
	instance := validator.New(validator.WithRequiredStructEnabled())
	instance.RegisterTagNameFunc(func(field reflect.StructField) string {
		name, _, _ := strings.Cut(field.Tag.Get("json"), ",")
		return name
	})
	// RegisterValidation fails only for an empty tag name.
	_ = instance.RegisterValidation("notblank", validators.NotBlank)
	_ = instance.RegisterValidation("timeofday", func(field validator.FieldLevel) bool {
		return timeOfDayPattern.MatchString(field.Field().String())
	})
	registerNullable[string](instance)
	registerNullable[int](instance)
	registerNullable[float64](instance)
	registerNullable[time.Time](instance)
	registerNullable[uuid.UUID](instance)
	return instance
}

// registerNullable makes a nullable field validate like a pointer: nil when absent or null.
func registerNullable[Value any](instance *validator.Validate) {
	instance.RegisterCustomTypeFunc(func(field reflect.Value) any {
		value, err := field.Interface().(nullable.Nullable[Value]).Get()
		if err != nil {
			return (*Value)(nil)
		}
		return &value
	}, nullable.Nullable[Value]{})
}

func formatLabel(fieldName string) string {
	label := strings.ReplaceAll(strings.TrimSuffix(fieldName, "_id"), "_", " ")
	return strings.ToUpper(label[:1]) + label[1:]
}

func describeRule(fieldError validator.FieldError) string {
	unit := map[reflect.Kind]string{reflect.String: " characters", reflect.Slice: " items"}[fieldError.Kind()]
	switch fieldError.Tag() {
	case "required", "notblank":
		return "This is required."
	case "min":
		return fmt.Sprintf("Use at least %s%s.", fieldError.Param(), unit)
	case "max":
		return fmt.Sprintf("Use at most %s%s.", fieldError.Param(), unit)
	case "oneof":
		return "Use one of: " + strings.ReplaceAll(fieldError.Param(), " ", ", ") + "."
	case "unique":
		return "List each item once."
	case "email":
		return "Enter a valid e-mail address."
	case "datetime":
		return "Enter a date as YYYY-MM-DD."
	case "timeofday":
		return "Enter a time as HH:MM."
	case "timezone":
		return "Choose a time zone such as Europe/Amsterdam."
	default:
		return "This value isn't valid."
	}
}
