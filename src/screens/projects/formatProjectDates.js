import { formatDay, formatDayRange } from '../../utils/projectTime';

const getYear = (day) => day.slice(0, 4);

/** Returns "5–14 July 2027", or "30 Dec 2027 – 2 Jan 2028" across years. */
export function formatProjectDates({ start_date: firstDay, end_date: lastDay }) {
  return getYear(firstDay) === getYear(lastDay)
    ? `${formatDayRange(firstDay, lastDay)} ${getYear(lastDay)}`
    : [firstDay, lastDay].map((day) => `${formatDay(day, 'dayMonth')} ${getYear(day)}`).join(' – ');
}
