package localtime

import (
	"fmt"
	"slices"
	"sync"
	"time"
	_ "time/tzdata" // The server must not depend on the host's zone database.
)

var zonesByName sync.Map

// LoadZone returns the IANA zone with that name. time.LoadLocation parses the zone on every call,
// so the result is cached.
func LoadZone(name string) (*time.Location, error) {
	if zone, isCached := zonesByName.Load(name); isCached {
		return zone.(*time.Location), nil
	}
	zone, err := time.LoadLocation(name)
	if err != nil {
		return nil, fmt.Errorf("load time zone %q: %w", name, err)
	}
	zonesByName.Store(name, zone)
	return zone, nil
}

// GetTimeOfDay returns the wall time of instant in zone, as the duration that a clock shows.
func GetTimeOfDay(instant time.Time, zone *time.Location) time.Duration {
	hour, minute, second := instant.In(zone).Clock()
	return time.Duration(hour*3600+minute*60+second) * time.Second
}

// FindInstants returns, in order, the instants at which clocks in zone show timeOfDay on date:
// none inside a forward clock change, two inside a backward one, and otherwise one.
func FindInstants(date Date, timeOfDay time.Duration, zone *time.Location) []time.Time {
	wallTime := date.UTCMidnight().Add(timeOfDay)
	var instants []time.Time
	for _, probe := range []time.Duration{-24 * time.Hour, 24 * time.Hour} {
		offset := getOffset(wallTime.Add(probe), zone)
		candidate := wallTime.Add(-offset)
		if getOffset(candidate, zone) == offset && !slices.ContainsFunc(instants, candidate.Equal) {
			instants = append(instants, candidate)
		}
	}
	return instants
}

func getOffset(instant time.Time, zone *time.Location) time.Duration {
	_, offsetSeconds := instant.In(zone).Zone()
	return time.Duration(offsetSeconds) * time.Second
}
