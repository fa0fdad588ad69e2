import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { DateField, TimeField } from '../../../components/DateTimeFields';
import { FieldRow } from '../../../components/FieldRow';
import { FormField } from '../../../components/FormField';
import { Screen, ScrollContent } from '../../../components/Screen';
import { SwitchRow } from '../../../components/SwitchRow';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useFeedback } from '../../../hooks/useFeedback';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useNow } from '../../../hooks/useNow';
import { useProject } from '../../../hooks/useProject';
import { t } from '../../../i18n';
import { ScreenHeader } from '../../../navigation/ScreenHeader';
import { formatZoneName, getDay } from '../../../utils/projectTime';
import { createTimeOffResolver } from './timeOffForm';

export function TimeOffEditorScreen({ navigation }) {
  const { project, projectId, timeZone } = useProject();
  const { showSnackbar } = useFeedback();
  const today = getDay(useNow(), timeZone);
  const defaultDay = project.start_date > today ? project.start_date : today;
  const form = useForm({
    resolver: createTimeOffResolver(timeZone),
    defaultValues: {
      isAllDay: true,
      firstDay: defaultDay,
      lastDay: defaultDay,
      startTime: '09:00',
      endTime: '17:00',
    },
  });
  const values = useWatch({ control: form.control });
  const { isAllDay, firstDay, lastDay } = values;
  const allowLeaving = useDiscardGuard(form.formState.isDirty);
  const { submit, isPending, errorMessage } = useFormSubmit(
    form,
    (api, period) =>
      api.post('/me/unavailable-periods', { body: { project_id: projectId, ...period } }),
    {
      onSuccess() {
        showSnackbar(t('proposals.availability.saved'));
        allowLeaving();
        navigation.goBack();
      },
    },
  );

  // An error can depend on every field, and react-hook-form revalidates only the changed one.
  useEffect(() => {
    if (form.formState.isSubmitted) form.trigger();
  }, [form, values]);

  function changeFirstDay(day) {
    form.setValue('firstDay', day, { shouldDirty: true });
    if (day > lastDay) form.setValue('lastDay', day, { shouldDirty: true });
  }

  const renderField = (name, Field, fieldProps) => (
    <FormField
      {...{ form, name, ...fieldProps }}
      as={Field}
      label={t(`proposals.availability.${name}`)}
      grow
    />
  );

  return (
    <Screen
      background="surface"
      header={
        <ScreenHeader
          title={t('proposals.availability.add')}
          subtitle={formatZoneName(timeZone)}
          isForm
        />
      }
      footer={<Button label={t('common.save')} isLoading={isPending} onPress={submit} grow />}
      errorMessage={errorMessage}
    >
      <ScrollContent>
        <Card>
          <FormField
            form={form}
            name="isAllDay"
            as={SwitchRow}
            title={t('proposals.availability.isAllDay')}
          />
        </Card>
        <FieldRow>
          {renderField('firstDay', DateField, {
            dayStyle: 'compact',
            minimum: today,
            onChange: changeFirstDay,
          })}
          {!isAllDay && renderField('startTime', TimeField)}
        </FieldRow>
        <FieldRow>
          {renderField('lastDay', DateField, { dayStyle: 'compact', minimum: firstDay })}
          {!isAllDay && renderField('endTime', TimeField)}
        </FieldRow>
      </ScrollContent>
    </Screen>
  );
}
