package schedule_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"tentpole/internal/schedule"
	"tentpole/internal/testutil"
)

func parsePeriod(start, end string) schedule.Period {
	return schedule.Period{Start: testutil.ParseLocalTime("2027-" + start), End: testutil.ParseLocalTime("2027-" + end)}
}

func TestGetOverlap(t *testing.T) {
	morning := parsePeriod("07-09 08:00", "07-09 12:00")
	testCases := map[string]struct {
		other    schedule.Period
		expected time.Duration
	}{
		"adjacent shifts share nothing":       {parsePeriod("07-09 12:00", "07-09 16:00"), 0},
		"a start at 11:59 shares a minute":    {parsePeriod("07-09 11:59", "07-09 16:00"), time.Minute},
		"an enclosed shift shares its length": {parsePeriod("07-09 09:00", "07-09 10:00"), time.Hour},
		"distant shifts share nothing":        {parsePeriod("07-10 08:00", "07-10 12:00"), 0},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, schedule.GetOverlap(morning, testCase.other))
			assert.Equal(t, testCase.expected, schedule.GetOverlap(testCase.other, morning))
		})
	}
}

func TestFindShortRest_ReportsTheLongestRest(t *testing.T) {
	testCases := map[string]struct {
		planned  schedule.Period
		others   []schedule.Period
		expected time.Duration
	}{
		"23:00 to 10:00 when the clocks go forward": {
			parsePeriod("03-28 10:00", "03-28 18:00"), []schedule.Period{parsePeriod("03-27 15:00", "03-27 23:00")}, 10 * time.Hour,
		},
		"the planned shift comes first": {
			parsePeriod("07-09 18:00", "07-10 02:00"), []schedule.Period{parsePeriod("07-10 08:00", "07-10 16:00")}, 6 * time.Hour,
		},
		"two shifts back to back fill 16 hours": {
			parsePeriod("07-09 16:00", "07-10 00:00"), []schedule.Period{parsePeriod("07-09 08:00", "07-09 16:00")}, 8 * time.Hour,
		},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			rest, isShort := schedule.FindShortRest(testCase.planned, testCase.others, 11*time.Hour)

			assert.True(t, isShort)
			assert.Equal(t, testCase.expected, rest)
		})
	}
}

func TestFindShortRest_AcceptsElevenConsecutiveHours(t *testing.T) {
	testCases := map[string]struct {
		planned schedule.Period
		others  []schedule.Period
	}{
		"23:00 to 09:00 when the clocks go back": {
			parsePeriod("10-31 09:00", "10-31 17:00"), []schedule.Period{parsePeriod("10-30 15:00", "10-30 23:00")},
		},
		"a split shift": {
			parsePeriod("07-09 17:00", "07-09 21:00"),
			[]schedule.Period{parsePeriod("07-09 10:00", "07-09 14:00"), parsePeriod("07-10 10:00", "07-10 14:00")},
		},
		"one long shift": {parsePeriod("07-09 08:00", "07-09 23:00"), nil},
		"a short rest on other days": {
			parsePeriod("07-12 10:00", "07-12 18:00"),
			[]schedule.Period{parsePeriod("07-09 18:00", "07-10 02:00"), parsePeriod("07-10 08:00", "07-10 16:00")},
		},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			_, isShort := schedule.FindShortRest(testCase.planned, testCase.others, 11*time.Hour)

			assert.False(t, isShort)
		})
	}
}
