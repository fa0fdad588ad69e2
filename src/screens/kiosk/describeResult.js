import { isOverlongEntry } from '../../utils/ownEntries';

/**
 * Returns `{name, time, canEndOpenEntry}` for a result of useKioskClock. `name` is a key of
 * `kiosk.results`. The server's `answer`, when it arrives in time, replaces the device's guess.
 */
export function describeResult({ type, action, time, earlierClockIn }, answer) {
  if (type === 'repeated') {
    return { name: action === 'clockIn' ? 'alreadyIn' : 'alreadyOut', time };
  }
  if (type !== 'recorded') return { name: type };
  if (answer?.outcome === 'invalid') return { name: 'refused' };
  if (action === 'clockOut') {
    return { name: answer?.outcome === 'unmatched' ? 'unmatched' : 'clockedOut', time };
  }

  const openClockIn = answer
    ? answer.outcome === 'conflict' && answer.open_entry_clock_in
    : earlierClockIn;
  if (openClockIn) {
    const canEndOpenEntry = isOverlongEntry({ clock_in: openClockIn }, Date.parse(time));
    return { name: 'alreadyIn', time: openClockIn, canEndOpenEntry };
  }
  return { name: answer?.outcome === 'conflict' ? 'keptForReview' : 'clockedIn', time };
}
