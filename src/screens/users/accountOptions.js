import { t } from '../../i18n';

const APP_ROLES = ['crew', 'lead', 'company_manager', 'planner', 'hours_checker', 'kiosk', 'admin'];

export const getRoleLabel = (appRole) => t(`common.appRoles.${appRole}`);

export const roleOptions = APP_ROLES.map((value) => ({
  value,
  label: getRoleLabel(value),
  description: t(`users.roleDescriptions.${value}`),
}));

const APPEARANCE_BY_SIGN_IN_STATE = {
  has_password: { tone: 'success', icon: 'check-circle' },
  invited: { tone: 'primary', icon: 'email-check-outline' },
  invitation_queued: { tone: 'neutral', icon: 'email-fast-outline' },
  invitation_failed: { tone: 'error', icon: 'email-alert-outline' },
  not_invited: { tone: 'warning', icon: 'email-off-outline' },
  badge_only: { tone: 'neutral', icon: 'badge-account-outline' },
};

export const SIGN_IN_STATES = Object.keys(APPEARANCE_BY_SIGN_IN_STATE);

/** Returns Badge's props for a SignInState. */
export function getSignInAppearance(state) {
  return { ...APPEARANCE_BY_SIGN_IN_STATE[state], label: t(`users.signInStates.${state}`) };
}

/** Returns Badge's props for a user. */
export function getAccountAppearance(user) {
  if (user.active) return getSignInAppearance(user.sign_in_state);
  return { tone: 'error', icon: 'account-off-outline', label: t('users.deactivated') };
}

export function servesPosts(appRole) {
  return appRole === 'lead' || appRole === 'kiosk';
}

export function countUpcomingShifts(user) {
  return user.memberships.reduce((total, membership) => total + membership.upcoming_shift_count, 0);
}

export function listCompanyOptions(companies) {
  return companies.map(({ id, name }) => ({ value: id, label: name }));
}
