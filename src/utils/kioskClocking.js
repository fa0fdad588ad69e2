// What a kiosk knows about one person, and the record that each action sends.
import { MINUTE_MS } from './duration';
import { isOverlongEntry } from './ownEntries';

const REPEAT_WINDOW_MS = MINUTE_MS;

// The absolute value covers a clock-in that came from a device whose clock is ahead.
const isRecent = (instant, now) => Math.abs(now - Date.parse(instant)) < REPEAT_WINDOW_MS;

function isTapOf(userId, { payload }) {
  return payload.user_id === userId && payload.kind === 'clock';
}

/**
 * Returns `{clockIn, unsentEntryId}`: the server's `clockIn` (or null) after the outbox `records`.
 * `unsentEntryId` is set when the open entry is certainly one that only this device holds.
 */
export function getClockState(userId, serverClockIn, records) {
  let state = { clockIn: serverClockIn ?? null, unsentEntryId: null };
  for (const { payload, answer } of records.filter((record) => isTapOf(userId, record))) {
    const mayConflict = state.clockIn !== null && !payload.ends_open_entry;
    state = payload.clock_out
      ? { clockIn: null, unsentEntryId: null }
      : { clockIn: payload.clock_in, unsentEntryId: answer || mayConflict ? null : payload.id };
  }
  return state;
}

/** Returns 'clockIn' or 'clockOut'. An overlong entry suggests a forgotten clock-out. */
export function getLikelyAction({ clockIn }, now) {
  return clockIn && !isOverlongEntry({ clock_in: clockIn }, now) ? 'clockOut' : 'clockIn';
}

export function getOtherAction(action) {
  return action === 'clockIn' ? 'clockOut' : 'clockIn';
}

/**
 * Returns `{action, time}` of the person's tap in the last minute, which a scan would only repeat,
 * or null. `records` includes answered and refused ones.
 */
export function findRepeatedTap(userId, { clockIn }, records, now) {
  const tap = records.filter((record) => isTapOf(userId, record)).at(-1)?.payload;
  if (tap && isRecent(tap.updated_at, now)) {
    return tap.clock_out
      ? { action: 'clockOut', time: tap.clock_out }
      : { action: 'clockIn', time: clockIn ?? tap.clock_in };
  }
  return clockIn && isRecent(clockIn, now) ? { action: 'clockIn', time: clockIn } : null;
}

/** Returns the fields of the ClockRecord for `action`. The server picks the shift and post. */
export function createTapFields(action, userId, { clockIn, unsentEntryId }, now) {
  const time = new Date(now).toISOString();
  const fields = { user_id: userId, source: 'kiosk', updated_at: time };
  if (action === 'clockIn') return { ...fields, clock_in: time };

  // A complete entry is accepted even if the person has started another one elsewhere by the time
  // it arrives. In every other case, including a correction of the scan just made, the kiosk may
  // not know the real open entry, so a clock-out alone lets the server find it.
  const completesEntry = unsentEntryId && now - Date.parse(clockIn) >= REPEAT_WINDOW_MS;
  return completesEntry
    ? { ...fields, id: unsentEntryId, clock_in: clockIn, clock_out: time }
    : { ...fields, clock_out: time };
}
