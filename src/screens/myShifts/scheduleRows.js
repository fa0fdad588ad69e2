import { isOpenEntry } from '../../utils/ownEntries';

const getStart = ({ shift, entry }) => Date.parse(entry?.clock_in ?? shift.starts_at);

function createSection(name, items) {
  if (items.length === 0) return [];
  const rows = items.map((item, index) => ({
    ...item,
    type: name === 'upcoming' ? 'shift' : 'worked',
    id: item.entry?.id ?? item.shift.shift_id,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
  return [{ type: 'header', id: name }, ...rows];
}

/**
 * Returns the list's rows: section headers, `shift` rows, and `worked` rows. A worked row has an
 * `entry`, a `shift`, or both; an ended shift without hours has no entry.
 */
export function createScheduleRows({ shifts, entries }, now) {
  const shiftById = new Map(shifts.map((shift) => [shift.shift_id, shift]));
  const worked = entries.map((entry) => ({ entry, shift: shiftById.get(entry.shift_id) }));
  const running = worked.filter(({ entry }) => isOpenEntry(entry));
  const hasEnded = (shift) => Date.parse(shift.ends_at) <= now;
  const includesShift = (items, shift) => items.some((item) => item.shift === shift);

  const upcoming = shifts.filter((shift) => !hasEnded(shift) && !includesShift(running, shift));
  const unworked = shifts.filter((shift) => hasEnded(shift) && !includesShift(worked, shift));
  const past = [
    ...worked.filter(({ entry }) => !isOpenEntry(entry)),
    ...unworked.map((shift) => ({ shift })),
  ].sort((first, second) => getStart(second) - getStart(first));

  return [
    ...createSection('running', running),
    ...createSection(
      'upcoming',
      upcoming.map((shift) => ({ shift })),
    ),
    ...createSection('past', past),
  ];
}
