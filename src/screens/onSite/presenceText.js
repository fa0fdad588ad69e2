import { t } from '../../i18n';
import { formatDuration, MINUTE_MS } from '../../utils/duration';
import { formatTime } from '../../utils/projectTime';

/** The Icon props of each PostCrewMember status, and of the Bar view's `later` group. */
export const CREW_STATUS_ICONS = {
  present: { name: 'account-check', color: 'success' },
  coming: { name: 'walk', color: 'primaryText' },
  later: { name: 'calendar-blank-outline', color: 'onSurfaceVariant' },
  no_show: { name: 'account-off', color: 'error' },
  clocked_out: { name: 'logout', color: 'onSurfaceVariant' },
};

/** Takes `{present_count, required}`. */
export function countShortage({ present_count: presentCount, required }) {
  return Math.max(0, required - presentCount);
}

/** Returns "6 of 8 present", or "2 present" where nobody is required. */
export function formatPresence({ present_count: present, required }) {
  return t(required > 0 ? 'onSite.presentOf' : 'onSite.presentOnly', { present, required });
}

export function formatShortage(count) {
  return count > 0 ? t('common.statuses.short', { count }) : null;
}

/** Takes a PostCrewMember; zero for a person who is not overdue. */
export function countLateMinutes(member, now) {
  const isDue = member.status === 'coming' && member.due_at;
  return isDue ? Math.max(0, Math.floor((now - Date.parse(member.due_at)) / MINUTE_MS)) : 0;
}

export function formatLateness(minuteCount) {
  return minuteCount < 60
    ? t('common.statuses.late', { count: minuteCount })
    : t('onSite.person.late', { duration: formatDuration(minuteCount) });
}

/** Returns what is known of where a PostCrewMember is, for somebody who is not at the post. */
export function describeWhereabouts(member, { postById, timeZone }) {
  if (member.arrived_at) {
    const post = postById.get(member.current_post_id)?.name;
    const time = formatTime(member.arrived_at, timeZone);
    return t(post ? 'onSite.person.atPost' : 'onSite.person.clockedIn', { post, time });
  }
  if (member.left_at) {
    return t('onSite.person.left', { time: formatTime(member.left_at, timeZone) });
  }
  return member.is_confirmed ? t('onSite.person.confirmed') : null;
}

export function getCompanyName(companyId, { companyById }) {
  return companyById.get(companyId)?.name ?? t('common.noCompany');
}
