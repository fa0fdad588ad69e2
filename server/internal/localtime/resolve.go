package localtime

import "time"

// ResolveWallTime returns one instant for timeOfDay on date, where no user can be asked which. A
// repeated time is its first occurrence, and a skipped one moves on with the clocks: 02:30 becomes
// 03:30. Both follow from using the offset from before the clock change.
func ResolveWallTime(date Date, timeOfDay time.Duration, zone *time.Location) time.Time {
	if instants := FindInstants(date, timeOfDay, zone); len(instants) > 0 {
		return instants[0]
	}
	wallTime := date.UTCMidnight().Add(timeOfDay)
	return wallTime.Add(-getOffset(wallTime.Add(-24*time.Hour), zone))
}
