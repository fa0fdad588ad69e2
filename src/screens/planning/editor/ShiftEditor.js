import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { FormField } from '../../../components/FormField';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Layout';
import { Screen, ScrollContent } from '../../../components/Screen';
import { SelectField } from '../../../components/SelectField';
import { StatusChip } from '../../../components/StatusChip';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useProject } from '../../../hooks/useProject';
import { usePermission } from '../../../hooks/useUser';
import { t } from '../../../i18n';
import { ScreenHeader } from '../../../navigation/ScreenHeader';
import { createRecordOptions, createShowOptions, listPlanningDays } from '../options';
import { RepeatDaysField } from './RepeatDaysField';
import {
  countSavedShifts,
  createShiftSchema,
  createShiftValues,
  getChangedFields,
} from './shiftForm';
import { ShiftTimeFields } from './ShiftTimeFields';
import { StaffingFields } from './StaffingFields';
import { useShiftWrites } from './useShiftWrites';

/**
 * The form of a new shift, or of `baseShift`: the version that the form started from. While the
 * form is unchanged, `onRebase(latestShift)` restarts it from a newer version.
 */
export function ShiftEditor({ defaultValues, baseShift, latestShift, onRebase }) {
  const projectValue = useProject();
  const { project, timeZone } = projectValue;
  const form = useForm({ defaultValues, resolver: yupResolver(createShiftSchema(timeZone)) });
  const values = useWatch({ control: form.control });
  const writes = useShiftWrites(form, baseShift, latestShift);
  const days = listPlanningDays(project, [defaultValues.day]);
  const fieldStyle = [styles.pairedField, useIsLargeText() && styles.fullWidth];
  const { isDirty, errors } = form.formState;

  const isOutdated = latestShift?.version > baseShift?.version;
  useEffect(() => {
    if (isOutdated && !isDirty) onRebase(latestShift);
  }, [isOutdated, isDirty, latestShift, onRebase]);

  const header = (
    <ScreenHeader title={t(baseShift ? 'planning.editShift' : 'planning.editor.newTitle')} isForm>
      {latestShift && <ShiftActions shift={latestShift} onDelete={writes.deleteShift} />}
    </ScreenHeader>
  );
  const footer = writes.hasConflict ? (
    <ConflictButtons writes={writes} onUseTheirs={() => onRebase(latestShift)} />
  ) : (
    <SaveButtons writes={writes} values={values} />
  );
  const errorMessage = writes.hasConflict
    ? `${writes.errorMessage} ${describeChanges(baseShift, latestShift, timeZone)}`.trim()
    : (writes.errorMessage ??
      (Object.keys(errors).length > 0 && t('planning.editor.errors.seeFields')));

  return (
    <Screen background="surface" header={header} footer={footer} errorMessage={errorMessage}>
      <ScrollContent>
        <Row gap="md" align="flex-start" wrap>
          <View style={fieldStyle}>
            <FormField
              form={form}
              name="job_role_id"
              as={SelectField}
              label={t('planning.role')}
              options={createRecordOptions(projectValue.jobRoleById, defaultValues.job_role_id)}
            />
          </View>
          <View style={fieldStyle}>
            <FormField
              form={form}
              name="post_id"
              as={SelectField}
              label={t('planning.post')}
              emptyLabel={t('common.noPost')}
              options={createRecordOptions(projectValue.postById, defaultValues.post_id)}
            />
          </View>
        </Row>
        <ShiftTimeFields form={form} values={values} days={days} />
        <StaffingFields form={form} shift={latestShift} />
        {!baseShift && days.length > 1 && (
          <FormField
            form={form}
            name="repeat_days"
            as={RepeatDaysField}
            days={days.filter((day) => day !== values.day)}
          />
        )}
        {projectValue.shows.length > 0 && (
          <FormField
            form={form}
            name="show_id"
            as={SelectField}
            label={t('planning.show')}
            emptyLabel={t('common.none')}
            hint={values.show_id && t('planning.editor.showHint')}
            options={createShowOptions(projectValue)}
          />
        )}
        <FormField form={form} name="note" label={t('planning.editor.note')} multiline />
      </ScrollContent>
    </Screen>
  );
}

function describeChanges(baseShift, latestShift, timeZone) {
  const changes = getChangedFields(baseShift, createShiftValues(latestShift, timeZone), timeZone);
  const fields = Object.keys(changes).map((name) => t(`planning.editor.fields.${name}`));
  return fields.length > 0 ? t('planning.editor.theirChanges', { fields: fields.join(', ') }) : '';
}

function ShiftActions({ shift, onDelete }) {
  const isLargeText = useIsLargeText();
  const statusName = t(`common.statuses.${shift.status}`);
  return (
    <>
      {!isLargeText && (
        <StatusChip
          status={shift.status}
          label={`${statusName} ${shift.assigned_count}/${shift.required}`}
        />
      )}
      <IconButton icon="trash-can-outline" label={t('planning.editor.delete')} onPress={onDelete} />
    </>
  );
}

function SaveButtons({ writes, values }) {
  const count = countSavedShifts(values);
  return (
    <>
      {usePermission('schedule.staff') && (
        <Button
          mode="outlined"
          label={t('planning.editor.assignCrew')}
          onPress={writes.saveAndStaff}
          grow
        />
      )}
      <Button
        label={t(count > 1 ? 'planning.editor.saveMany' : 'planning.editor.save', { count })}
        isLoading={writes.isPending}
        onPress={writes.saveShift}
        grow
      />
    </>
  );
}

function ConflictButtons({ writes, onUseTheirs }) {
  return (
    <>
      <Button mode="outlined" label={t('planning.editor.useTheirs')} onPress={onUseTheirs} grow />
      <Button label={t('planning.editor.saveMine')} onPress={writes.saveOverLatest} grow />
    </>
  );
}

const styles = StyleSheet.create({
  pairedField: { flexGrow: 1, flexShrink: 1, flexBasis: 155 },
  fullWidth: { flexBasis: '100%' },
});
