import { t } from '../../i18n';
import { formatDuration } from '../../utils/duration';
import { joinDetails } from '../../utils/joinDetails';
import { formatDay, getWallTime } from '../../utils/projectTime';

/** Returns "Sat 10, 07:04", or only "07:04" when the instant falls on `referenceDay`. */
export function formatInstant(instant, timeZone, referenceDay) {
  const { day, time } = getWallTime(instant, timeZone);
  return day === referenceDay ? time : `${formatDay(day, 'short')}, ${time}`;
}

/** Returns "7h 05m", or a dash for an open entry. */
export function formatWorkedMinutes(entry) {
  return entry.clock_out ? formatDuration(entry.worked_minutes) : '–';
}

/** Returns the names of the role, post and company of an entry, assignment or clock event. */
export function getRecordNames(record, { jobRoleById, postById, companyById }) {
  return {
    role: jobRoleById.get(record.job_role_id)?.name,
    post: postById.get(record.post_id)?.name,
    company: companyById.get(record.company_id)?.name ?? t('common.noCompany'),
  };
}

/** A clock event can name a person who is not in the project. */
export function getPersonName(record) {
  return record.display_name ?? t('hours.event.unknownPerson');
}

/** Returns "Stagehand · Main Stage · Kade Rigging". */
export function formatWorkplace(record, project) {
  const { role, post, company } = getRecordNames(record, project);
  return joinDetails(role, post, company);
}

/** Returns the field that a clock event would set: its payload repeats the clock-in. */
export function getEventField(event) {
  return event.clock_out ? 'clock_out' : 'clock_in';
}

/** Returns "Clock-out at Sat 10, 09:00". */
export function formatEvent(event, timeZone) {
  const field = getEventField(event);
  if (!event[field]) return t('hours.event.unreadable');
  return t(`hours.event.${field}`, { time: formatInstant(event[field], timeZone) });
}
