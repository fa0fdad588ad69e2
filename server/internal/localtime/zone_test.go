package localtime_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tentpole/internal/localtime"
)

func TestFindInstants(t *testing.T) {
	zone, err := localtime.LoadZone("Europe/Amsterdam")
	require.NoError(t, err)
	testCases := map[string]struct {
		date     localtime.Date
		expected []string
	}{
		"an ordinary night has one instant":    {"2027-07-11", []string{"2027-07-11T00:30:00Z"}},
		"a forward clock change has none":      {"2027-03-28", nil},
		"a backward clock change has a repeat": {"2027-10-31", []string{"2027-10-31T00:30:00Z", "2027-10-31T01:30:00Z"}},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			var actual []string
			for _, instant := range localtime.FindInstants(testCase.date, 150*time.Minute, zone) {
				actual = append(actual, instant.Format(time.RFC3339))
			}
			assert.Equal(t, testCase.expected, actual)
		})
	}
}
