import { array, object, string } from 'yup';
import { t } from '../../i18n';
import { nameSchema } from '../../utils/fieldSchemas';
import { passwordSchema } from '../../utils/passwordSchema';
import { countUpcomingShifts, servesPosts } from './accountOptions';

// The values of `company_id` that name no company.
export const OWN_STAFF = 'own_staff';
export const ALL_COMPANIES = 'all_companies';
export const NOT_A_MEMBER = 'not_a_member';

const MAX_CODE_LENGTH = 64;
const codeSchema = string()
  .trim()
  .max(MAX_CODE_LENGTH, t('common.tooLong', { max: MAX_CODE_LENGTH }));

/** Only crew can do without an e-mail address, and so without a password. */
export function canSignIn({ email, app_role: appRole }) {
  return Boolean(email) || appRole !== 'crew';
}

export const userSchema = object({
  display_name: nameSchema,
  email: string()
    .trim()
    .email(t('users.editor.emailInvalid'))
    .when('app_role', ([appRole], schema) =>
      appRole === 'crew' ? schema : schema.required(t('users.editor.emailRequired')),
    ),
  app_role: string(),
  phone: codeSchema,
  employee_number: codeSchema,
  badge_code: codeSchema,
  company_id: string().required(t('users.editor.companyRequired')),
  post_ids: array(),
  password: string().when(['sign_in_method', 'email'], ([method, email], schema) =>
    method === 'password' && email ? passwordSchema : schema,
  ),
});

/** Returns the form's values for `user`, or for a new one when it is undefined. */
export function createFormValues(user, membership, hasProject) {
  const organizerValue = membership?.can_clock_all_companies ? ALL_COMPANIES : OWN_STAFF;
  const nonMemberValue = user || !hasProject ? NOT_A_MEMBER : null;
  return {
    display_name: user?.display_name ?? '',
    email: user?.email ?? '',
    app_role: user?.app_role ?? 'crew',
    phone: user?.phone ?? '',
    employee_number: user?.employee_number ?? '',
    badge_code: user?.badge_code ?? '',
    company_id: membership ? (membership.company_id ?? organizerValue) : nonMemberValue,
    post_ids: membership?.post_ids ?? [],
    sign_in_method: user ? 'later' : 'invitation',
    password: '',
  };
}

function getCompanyId({ company_id: value }) {
  return [OWN_STAFF, ALL_COMPANIES].includes(value) ? null : value;
}

/** Returns `{cause, count}` when saving `values` takes `user` off upcoming shifts, or else null. */
export function findShiftLoss(user, membership, values) {
  const totalCount = countUpcomingShifts(user);
  if (values.app_role === 'kiosk' && totalCount > 0)
    return { cause: 'kioskRole', count: totalCount };
  const count = membership?.upcoming_shift_count;
  const isMove = count > 0 && getCompanyId(values) !== (membership.company_id ?? null);
  return isMove ? { cause: 'companyMove', count } : null;
}

function createMembershipFields(values, projectId) {
  if (values.company_id === NOT_A_MEMBER) return {};
  const hasPosts = servesPosts(values.app_role);
  return {
    project_id: projectId,
    company_id: getCompanyId(values),
    can_clock_all_companies: hasPosts && values.company_id === ALL_COMPANIES,
    post_ids: hasPosts ? values.post_ids : [],
  };
}

/** The form hides the personal details of a kiosk, so what was typed in them is not sent. */
function listProfileFields({ app_role: appRole }) {
  const detailFields = appRole === 'kiosk' ? [] : ['phone', 'employee_number', 'badge_code'];
  return ['display_name', 'email', 'app_role', ...detailFields];
}

const pickFields = (values, names) => Object.fromEntries(names.map((name) => [name, values[name]]));

/** Returns the body of POST /users. */
export function createUserInput(values, projectId) {
  const method = values.email && values.sign_in_method;
  const membership = createMembershipFields(values, projectId);
  return {
    ...pickFields(values, listProfileFields(values)),
    ...membership,
    company_id: membership.company_id ?? undefined,
    generate_badge_code: !values.badge_code && values.app_role !== 'kiosk',
    send_invitation: method === 'invitation',
    password: method === 'password' ? values.password : undefined,
  };
}

/** Returns the body of PATCH /users/{id}. It omits untouched fields, which another admin may have changed. */
export function createUserChanges(values, initialValues, projectId) {
  const isChanged = (name) => String(values[name]) !== String(initialValues[name]);
  return {
    ...pickFields(values, listProfileFields(values).filter(isChanged)),
    ...(['company_id', 'post_ids', 'app_role'].some(isChanged) &&
      createMembershipFields(values, projectId)),
  };
}
