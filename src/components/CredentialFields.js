import { t } from '../i18n';
import { MIN_PASSWORD_LENGTH } from '../utils/passwordSchema';
import { FormField } from './FormField';

/** The `email` field of a form; it takes FormField's props. */
export function EmailField(props) {
  return (
    <FormField
      name="email"
      label={t('signIn.email')}
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

/** The `password` field of a form that sets a password; it takes FormField's props. */
export function NewPasswordField(props) {
  return (
    <FormField
      name="password"
      label={t('signIn.newPassword')}
      hint={t('signIn.passwordHint', { min: MIN_PASSWORD_LENGTH })}
      isPassword
      autoComplete="new-password"
      {...props}
    />
  );
}
