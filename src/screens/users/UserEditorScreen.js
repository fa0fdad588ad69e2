import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, useWatch } from 'react-hook-form';
import { Button } from '../../components/Button';
import { EmailField, NewPasswordField } from '../../components/CredentialFields';
import { FormField } from '../../components/FormField';
import { QueryState } from '../../components/QueryState';
import { Screen, ScrollContent } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SelectField } from '../../components/SelectField';
import { Text } from '../../components/Text';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFeedback } from '../../hooks/useFeedback';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useQuery } from '../../hooks/useQuery';
import { t } from '../../i18n';
import { ScreenHeader } from '../../navigation/ScreenHeader';
import { roleOptions } from './accountOptions';
import { MembershipFields } from './MembershipFields';
import { useRealProject } from './useRealProject';
import {
  canSignIn,
  createFormValues,
  createUserChanges,
  createUserInput,
  findShiftLoss,
  userSchema,
} from './userForm';

const SIGN_IN_METHODS = ['invitation', 'password', 'later'].map((value) => ({
  value,
  label: t(`users.editor.methods.${value}.label`),
}));

/** Edits the user of the route param `userId`, or creates one without it. */
export function UserEditorScreen({ navigation, route }) {
  const userId = route.params?.userId;
  const query = useQuery('/users/{id}', { path: { id: userId } }, { isEnabled: Boolean(userId) });
  if (!userId || query.data) return <UserForm user={query.data} navigation={navigation} />;
  return (
    <Screen header={<ScreenHeader title={t('users.editor.editTitle')} isForm />}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}

function UserForm({ user, navigation }) {
  const { askConfirmation, showSnackbar } = useFeedback();
  const projectId = useRealProject()?.projectId;
  const membership = user?.memberships.find((item) => item.project_id === projectId);
  const form = useForm({
    resolver: yupResolver(userSchema),
    defaultValues: createFormValues(user, membership, Boolean(projectId)),
  });
  const { isDirty, defaultValues } = form.formState;
  const allowLeaving = useDiscardGuard(isDirty);
  const values = useWatch({ control: form.control });

  const saveUser = (api, validValues) =>
    user
      ? api.patch('/users/{id}', {
          path: { id: user.id },
          body: createUserChanges(validValues, defaultValues, projectId),
        })
      : api.post('/users', { body: createUserInput(validValues, projectId) });

  const { submit, isPending, errorMessage } = useFormSubmit(form, saveUser, {
    onSuccess({ display_name: name }) {
      allowLeaving();
      navigation.goBack();
      showSnackbar(t(user ? 'users.editor.saved' : 'users.editor.added', { name }));
    },
  });

  async function confirmAndSubmit(validValues) {
    const loss = user && findShiftLoss(user, membership, validValues);
    const isConfirmed =
      !loss ||
      (await askConfirmation({
        title: t(`users.editor.${loss.cause}.title`),
        message: t(`users.editor.${loss.cause}.message`, {
          count: loss.count,
          name: user.display_name,
        }),
        confirmLabel: t(`users.editor.${loss.cause}.confirm`),
        isDestructive: true,
      }));
    if (isConfirmed) await submit();
  }

  return (
    <Screen
      background="surface"
      header={<ScreenHeader title={t(`users.editor.${user ? 'edit' : 'new'}Title`)} isForm />}
      errorMessage={errorMessage}
      footer={
        <Button
          label={t('common.save')}
          isLoading={isPending}
          onPress={form.handleSubmit(confirmAndSubmit)}
          grow
        />
      }
    >
      <ScrollContent>
        <FormField
          form={form}
          name="display_name"
          label={t('users.fields.display_name')}
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('email')}
        />
        <EmailField
          form={form}
          autoComplete="off"
          hint={canSignIn(values) ? undefined : t('users.editor.emailHint')}
        />
        <FormField
          form={form}
          name="app_role"
          as={SelectField}
          label={t('users.fields.app_role')}
          options={roleOptions}
          hint={t(`users.roleDescriptions.${values.app_role}`)}
        />
        {projectId && <MembershipFields form={form} appRole={values.app_role} />}
        {!user && canSignIn(values) && <SignInFields form={form} method={values.sign_in_method} />}
        {values.app_role !== 'kiosk' && <DetailFields form={form} isNew={!user} />}
      </ScrollContent>
    </Screen>
  );
}

function SignInFields({ form, method }) {
  return (
    <>
      <SectionHeader title={t('users.editor.signIn')} />
      <FormField
        form={form}
        name="sign_in_method"
        as={SegmentedControl}
        label={t('users.editor.signIn')}
        options={SIGN_IN_METHODS}
      />
      {method === 'password' ? (
        <NewPasswordField form={form} autoComplete="off" />
      ) : (
        <Text variant="small" color="onSurfaceVariant">
          {t(`users.editor.methods.${method}.hint`)}
        </Text>
      )}
    </>
  );
}

function DetailFields({ form, isNew }) {
  const getProps = (name) => ({
    form,
    name,
    label: t(`users.fields.${name}`),
    autoCapitalize: 'none',
    autoComplete: 'off',
    autoCorrect: false,
  });
  return (
    <>
      <SectionHeader title={t('users.editor.details')} detail={t('users.editor.optional')} />
      <FormField {...getProps('badge_code')} hint={isNew && t('users.editor.badgeHint')} />
      <FormField {...getProps('phone')} inputMode="tel" />
      <FormField {...getProps('employee_number')} />
    </>
  );
}
