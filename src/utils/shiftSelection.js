const EARLY_ARRIVAL_MS = 2 * 60 * 60_000;

/**
 * Returns the shift that the server gives a clock-in at `now`: the running one, else the next that
 * starts within two hours. `shifts` are in start order.
 */
export function findCurrentShift(shifts, now) {
  return shifts.find(
    (shift) =>
      Date.parse(shift.ends_at) > now && Date.parse(shift.starts_at) <= now + EARLY_ARRIVAL_MS,
  );
}
