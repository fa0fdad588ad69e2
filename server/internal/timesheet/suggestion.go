package timesheet

import (
	"cmp"
	"errors"
	"slices"
	"time"

	"tentpole/internal/api"
)

// implausibleOverrun is the time after the shift's end from which a clock-out is probably wrong.
const implausibleOverrun = 2 * time.Hour

// colleagueClockOutSQL takes each colleague's last clock-out, so that breaks do not count. For a
// planned entry, colleagues share its shift, or its post and planned end. For an unplanned one they
// clocked in at its post within an hour of it.
const colleagueClockOutSQL = `
	SELECT count(*) AS colleague_count,
		date_trunc('minute', percentile_disc(0.5) WITHIN GROUP (ORDER BY clock_out)) AS colleague_clock_out
	FROM (
		SELECT max(colleague.clock_out) AS clock_out
		FROM time_entries entry
		LEFT JOIN shifts shift ON shift.id = entry.shift_id
		JOIN time_entries colleague ON colleague.project_id = entry.project_id AND colleague.day = entry.day
			AND colleague.user_id <> entry.user_id
		WHERE entry.id = ? AND colleague.status <> 'rejected'
			AND CASE WHEN entry.shift_id IS NULL
				THEN colleague.post_id = entry.post_id
					AND colleague.clock_in BETWEEN entry.clock_in - interval '1 hour' AND entry.clock_in + interval '1 hour'
				ELSE colleague.shift_id = entry.shift_id OR (colleague.post_id = entry.post_id
					AND (SELECT ends_at FROM shifts WHERE id = colleague.shift_id) = shift.ends_at)
			END
			AND NOT EXISTS (
				SELECT FROM time_entry_flags WHERE entry_id = colleague.id
					AND flag IN ('over_16_hours', 'forced_clock_out', 'device_clock_offset'))
		GROUP BY colleague.user_id, entry.clock_in
		HAVING count(*) = count(colleague.clock_out) AND max(colleague.clock_out) > entry.clock_in
	) AS colleagues`

func needsSuggestion(entry api.HoursEntry) bool {
	hasFlag := func(flag api.HoursFlag) bool { return slices.Contains(entry.Flags, flag) }
	return hasFlag(api.HoursFlagNoClockOut) || hasFlag(api.HoursFlagOver16Hours) || hasFlag(api.HoursFlagForcedClockOut) ||
		(hasFlag(api.HoursFlagLateEnd) && entry.ClockOut.Sub(*entry.PlannedEnd) > implausibleOverrun)
}

// suggestClockOut proposes the median clock-out of colleagues, else the shift's end, and never a
// time after the person's next clock-in. It returns nil when that does not shorten the entry.
func suggestClockOut(request Request, entry api.HoursEntry) (*api.ClockOutSuggestion, error) {
	if !needsSuggestion(entry) {
		return nil, nil
	}
	var suggestion api.ClockOutSuggestion
	var nextClockIn *time.Time
	err := errors.Join(
		request.Tx.Raw(colleagueClockOutSQL, entry.ID).Scan(&suggestion).Error,
		request.Tx.Raw("SELECT min(clock_in) FROM time_entries WHERE user_id = ? AND project_id = ? AND clock_in > ? AND status <> 'rejected'",
			entry.UserID, entry.ProjectID, entry.ClockIn).Row().Scan(&nextClockIn),
	)
	suggestion.ShiftEnd = entry.PlannedEnd
	clockOut := cmp.Or(suggestion.ColleagueClockOut, suggestion.ShiftEnd)
	if err != nil || clockOut == nil {
		return nil, err
	}
	if nextClockIn != nil && nextClockIn.Before(*clockOut) {
		suggestion.NextClockIn, clockOut = nextClockIn, nextClockIn
	}
	if !clockOut.After(entry.ClockIn) || !clockOut.Before(*cmp.Or(entry.ClockOut, &request.Now)) {
		return nil, nil
	}
	suggestion.ClockOut = *clockOut
	return &suggestion, nil
}
