import { t } from '../../i18n';
import { formatTimeRange } from '../../utils/projectTime';

export const SHIFT_STATUSES = ['finalized', 'partial', 'open'];

export function isFull(shift) {
  return shift.assigned_count >= shift.required;
}

export function isReadyToFinalize(shift) {
  return isFull(shift) && shift.status !== 'finalized';
}

// A live update can bring a shift before the role, post or company that it refers to.
export function getRoleName(shift, { jobRoleById }) {
  return jobRoleById.get(shift.job_role_id)?.name ?? '';
}

export function getPostName(shift, { postById }) {
  return postById.get(shift.post_id)?.name ?? '';
}

export function getCompanyName(companyId, { companyById }) {
  return companyId ? (companyById.get(companyId)?.name ?? '') : t('common.noCompany');
}

/** Returns the post, or the role of a shift without one. */
export function getShiftName(shift, projectValue) {
  return getPostName(shift, projectValue) || getRoleName(shift, projectValue);
}

/** Returns "5 of 8 assigned" for a shift or a board total. */
export function formatStaffing({ assigned_count: assigned, required }) {
  return t('planning.assignedOf', { assigned, required });
}

/** Returns everything that a shift line shows, for screen readers. */
export function describeShift(shift, projectValue) {
  return [
    getRoleName(shift, projectValue),
    getPostName(shift, projectValue),
    formatTimeRange(shift.starts_at, shift.ends_at, projectValue.timeZone),
    formatStaffing(shift),
    t(`common.statuses.${shift.status}`),
    isReadyToFinalize(shift) && t('planning.readyToFinalize'),
    shift.note && t('planning.hasNote'),
  ]
    .filter(Boolean)
    .join(', ');
}
