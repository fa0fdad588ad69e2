import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FormField } from '../../components/FormField';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Screen, ScrollContent } from '../../components/Screen';
import { limits } from '../../constants/limits';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFeedback } from '../../hooks/useFeedback';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useProject } from '../../hooks/useProject';
import { t } from '../../i18n';
import { ScreenHeader } from '../../navigation/ScreenHeader';
import { pickChangedFields } from '../../utils/pickChangedFields';
import { useRemoveRecord } from './useRecordActions';

/**
 * Renders `children(record)` for the record with that `id`, or `children(undefined)` without an
 * id. It keeps the record as first seen, so a deletion does not blank the screen while it closes.
 */
export function RecordLoader({ kind, id, recordById, children }) {
  const navigation = useNavigation();
  const [record, setRecord] = useState(undefined);
  if (!record && recordById.has(id)) setRecord(recordById.get(id));
  if (record || !id) return children(record);
  return (
    <Screen header={<ScreenHeader title={t(`setup.${kind.name}.edit`)} />}>
      <EmptyState icon={kind.icon} tone="neutral" title={t(`setup.${kind.name}.missing`)}>
        <Button mode="tonal" label={t('setup.goBack')} onPress={navigation.goBack} />
      </EmptyState>
    </Screen>
  );
}

/**
 * The form of a role, post, company or show: its name, then `children`. Without a `record` it
 * creates one. `toBody(values)` converts the form's values to the request's fields.
 */
export function RecordEditor({ kind, record, form, toBody = (values) => values, children }) {
  const navigation = useNavigation();
  const { projectId } = useProject();
  const { showSnackbar } = useFeedback();
  const allowLeaving = useDiscardGuard(form.formState.isDirty);
  const getText = (key, values) => t(`setup.${kind.name}.${key}`, values);

  function closeEditor() {
    allowLeaving();
    navigation.goBack();
  }

  function saveRecord(api, values) {
    const fields = toBody(values);
    if (!record) return api.post(kind.path, { body: { project_id: projectId, ...fields } });
    const body = pickChangedFields(toBody(form.formState.defaultValues), fields);
    return api.patch(`${kind.path}/{id}`, { path: { id: record.id }, body });
  }

  const removal = useRemoveRecord(kind, closeEditor);
  const { submit, isPending, errorMessage } = useFormSubmit(form, saveRecord, {
    onSuccess: ({ name }) => {
      showSnackbar(t(record ? 'setup.saved' : 'setup.added', { name }));
      closeEditor();
    },
  });

  const header = (
    <ScreenHeader title={getText(record ? 'edit' : 'new')} isForm>
      {record && !record.is_archived && (
        <IconButton
          icon="trash-can-outline"
          label={getText('remove')}
          isDisabled={removal.isPending}
          onPress={() => removal.removeRecord(record)}
        />
      )}
    </ScreenHeader>
  );
  const footer = <Button label={getText('save')} isLoading={isPending} onPress={submit} grow />;

  return (
    <Screen background="surface" {...{ header, footer, errorMessage }}>
      <ScrollContent gap="lg">
        {record?.is_archived && <Notice icon="archive-outline" message={t('setup.isArchived')} />}
        <FormField
          form={form}
          name="name"
          label={t('setup.name')}
          placeholder={getText('namePlaceholder')}
          maxLength={limits.nameLength}
          autoCapitalize="words"
          autoFocus={!record}
          enterKeyHint="done"
        />
        {children}
      </ScrollContent>
    </Screen>
  );
}
