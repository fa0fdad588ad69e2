// Package localtime converts between instants and a project's calendar dates and wall times.
package localtime

import (
	"database/sql/driver"
	"fmt"
	"time"
)

// Date is a calendar date formatted as YYYY-MM-DD. Dates compare correctly with < and ==.
// The methods expect a date that passed request validation or came from the database.
type Date string

// GetDate returns the calendar date of instant in zone.
func GetDate(instant time.Time, zone *time.Location) Date {
	return Date(instant.In(zone).Format(time.DateOnly))
}

// UTCMidnight returns 00:00 UTC of the date, for calendar arithmetic and formatting.
func (d Date) UTCMidnight() time.Time {
	midnight, _ := time.Parse(time.DateOnly, string(d))
	return midnight
}

// AddDays returns the date dayCount days later; dayCount may be negative.
func (d Date) AddDays(dayCount int) Date {
	return GetDate(d.UTCMidnight().AddDate(0, 0, dayCount), time.UTC)
}

// CountDaysUntil returns the number of days from d to other.
func (d Date) CountDaysUntil(other Date) int {
	return int(other.UTCMidnight().Sub(d.UTCMidnight()) / (24 * time.Hour))
}

// Scan implements sql.Scanner.
func (d *Date) Scan(value any) error {
	midnight, isTime := value.(time.Time)
	if !isTime {
		return fmt.Errorf("scan localtime.Date: unsupported type %T", value)
	}
	*d = GetDate(midnight, time.UTC)
	return nil
}

// Value implements driver.Valuer.
func (d Date) Value() (driver.Value, error) { return string(d), nil }
