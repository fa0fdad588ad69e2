package schedule

import (
	"slices"
	"time"
)

const restWindow = 24 * time.Hour

// Period is the time from Start up to, but not including, End.
type Period struct {
	Start, End time.Time
}

// Overlaps reports whether two periods share any time.
func (p Period) Overlaps(other Period) bool {
	return p.Start.Before(other.End) && other.Start.Before(p.End)
}

// AddMargin returns the period, longer by margin on each side.
func (p Period) AddMargin(margin time.Duration) Period {
	return Period{p.Start.Add(-margin), p.End.Add(margin)}
}

// GetOverlap returns the time that two periods share. Periods that only touch share none.
func GetOverlap(first, second Period) time.Duration {
	return max(0, min(
		first.End.Sub(first.Start), first.End.Sub(second.Start),
		second.End.Sub(first.Start), second.End.Sub(second.Start),
	))
}

// FindShortRest reports whether working planned besides others leaves less than minimumRest in a
// row within 24 hours, and returns the longest rest. One long shift alone is no short rest.
func FindShortRest(planned Period, others []Period, minimumRest time.Duration) (time.Duration, bool) {
	for _, sequence := range joinPeriods(append([]Period{planned}, others...), minimumRest) {
		if sequence.periodCount > 1 && GetOverlap(sequence.Period, planned) > 0 {
			longestRest := max(sequence.longestGap, restWindow-sequence.End.Sub(sequence.Start))
			return longestRest, longestRest < minimumRest
		}
	}
	return 0, false
}

// workSequence spans periods that have no full rest between them.
type workSequence struct {
	Period
	periodCount int
	longestGap  time.Duration
}

// joinPeriods sorts periods in place, and joins those that are less than minimumRest apart.
func joinPeriods(periods []Period, minimumRest time.Duration) []workSequence {
	slices.SortFunc(periods, func(a, b Period) int { return a.Start.Compare(b.Start) })
	sequences := []workSequence{{Period: periods[0], periodCount: 1}}
	for _, period := range periods[1:] {
		last := &sequences[len(sequences)-1]
		gap := period.Start.Sub(last.End)
		if gap >= minimumRest {
			sequences = append(sequences, workSequence{Period: period, periodCount: 1})
			continue
		}
		last.periodCount++
		last.longestGap = max(last.longestGap, gap)
		if period.End.After(last.End) {
			last.End = period.End
		}
	}
	return sequences
}
