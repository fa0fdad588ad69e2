import { string } from 'yup';
import { t } from '../i18n';

export const MIN_PASSWORD_LENGTH = 8;

/** The yup rule of a new password. */
export const passwordSchema = string().min(
  MIN_PASSWORD_LENGTH,
  t('signIn.passwordTooShort', { min: MIN_PASSWORD_LENGTH }),
);
