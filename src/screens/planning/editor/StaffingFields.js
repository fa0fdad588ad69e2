import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { FieldMessage } from '../../../components/FieldFrame';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { OptionSheet } from '../../../components/OptionSheet';
import { Stepper } from '../../../components/Stepper';
import { Text } from '../../../components/Text';
import { spacing } from '../../../constants/theme';
import { useColors } from '../../../hooks/useColors';
import { useProject } from '../../../hooks/useProject';
import { t } from '../../../i18n';
import { createRecordOptions } from '../options';
import { getCompanyName } from '../shiftText';
import { MAX_REQUIRED, sumQuotas } from './shiftForm';

/** The required count and the company quotas. `shift` is the stored shift, if there is one. */
export function StaffingFields({ form, shift }) {
  const { companyById } = useProject();
  const required = useController({
    control: form.control,
    name: 'required',
    rules: { deps: 'quotas' },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'quotas' });
  const [isAdding, setIsAdding] = useState(false);
  const quotas = field.value;
  const requiredCount = required.field.value;
  const companyOptions = createRecordOptions(companyById).filter(
    (option) => !quotas.some((quota) => quota.company_id === option.value),
  );

  function addQuota(companyId) {
    const unallocatedCount = Math.max(0, requiredCount - sumQuotas(quotas));
    field.onChange([...quotas, { company_id: companyId, quota: unallocatedCount }]);
  }

  return (
    <Column gap="xs">
      <Card divided>
        <ListRow
          title={t('planning.editor.required')}
          subtitle={shift && t('planning.editor.assignedSoFar', { count: shift.assigned_count })}
          trailing={
            <Stepper
              label={t('planning.editor.required')}
              value={requiredCount}
              minimum={1}
              maximum={MAX_REQUIRED}
              onChange={required.field.onChange}
            />
          }
        />
        {quotas.length > 0 && (
          <QuotaHeading allocated={sumQuotas(quotas)} required={requiredCount} />
        )}
        {quotas.map((quota, index) => (
          <QuotaRow
            key={quota.company_id}
            quota={quota}
            shift={shift}
            onChange={(count) =>
              field.onChange(
                quotas.map((other) => (other === quota ? { ...quota, quota: count } : other)),
              )
            }
            onRemove={() => field.onChange(quotas.filter((_, otherIndex) => otherIndex !== index))}
          />
        ))}
        {companyOptions.length > 0 && (
          <ListRow
            icon="plus"
            title={t('planning.editor.addCompany')}
            titleColor="primaryText"
            trailing={null}
            onPress={() => setIsAdding(true)}
            style={styles.addRow}
          />
        )}
      </Card>
      <FieldMessage error={required.fieldState.error?.message ?? fieldState.error?.message} />
      {isAdding && (
        <OptionSheet
          title={t('planning.editor.addCompany')}
          options={companyOptions}
          onChange={addQuota}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Column>
  );
}

function getAllocationAppearance(allocated, required) {
  if (allocated > required) return { tone: 'error', icon: 'alert-circle' };
  return allocated === required ? { tone: 'success', icon: 'check' } : { tone: 'neutral' };
}

function QuotaHeading({ allocated, required }) {
  const colors = useColors();
  return (
    <Row
      justify="space-between"
      wrap
      style={[styles.heading, { backgroundColor: colors.background }]}
    >
      <Text variant="caption" weight="semibold">
        {t('planning.editor.quotas')}
      </Text>
      <Badge
        {...getAllocationAppearance(allocated, required)}
        label={t('planning.editor.allocated', { allocated, required })}
        isPlain
      />
    </Row>
  );
}

function QuotaRow({ quota, shift, onChange, onRemove }) {
  const company = getCompanyName(quota.company_id, useProject());
  const storedQuota = shift?.quotas.find((stored) => stored.company_id === quota.company_id);
  return (
    <ListRow
      title={company}
      subtitle={
        storedQuota && t('planning.editor.assignedCount', { count: storedQuota.assigned_count })
      }
      leading={
        <IconButton
          icon="close"
          label={t('planning.editor.removeQuota', { company })}
          color="onSurfaceVariant"
          onPress={onRemove}
        />
      }
      trailing={
        <Stepper
          label={t('planning.editor.quotaOf', { company })}
          value={quota.quota}
          maximum={MAX_REQUIRED}
          onChange={onChange}
        />
      }
      style={styles.quotaRow}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.row, paddingVertical: spacing.sm },
  quotaRow: { gap: 0, paddingLeft: 2 },
  addRow: { minHeight: 48 },
});
