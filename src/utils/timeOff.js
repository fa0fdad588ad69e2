import { t } from '../i18n';
import { addDays, formatDay, getWallTime } from './projectTime';

/** Returns "Sat 10 Jul, all day", "Sat 10 Jul – Mon 12 Jul" or "Sat 10 Jul, 12:00–18:00". */
export function formatTimeOff({ starts_at: startsAt, ends_at: endsAt }, timeZone) {
  const start = getWallTime(startsAt, timeZone);
  const end = getWallTime(endsAt, timeZone);
  const firstDay = formatDay(start.day, 'compact');
  if (start.time === '00:00' && end.time === '00:00') {
    const lastDay = addDays(end.day, -1);
    return lastDay === start.day
      ? t('proposals.availability.allDay', { day: firstDay })
      : `${firstDay} – ${formatDay(lastDay, 'compact')}`;
  }
  return start.day === end.day
    ? `${firstDay}, ${start.time}–${end.time}`
    : `${firstDay}, ${start.time} – ${formatDay(end.day, 'compact')}, ${end.time}`;
}
