import { Chip } from '../../components/Chip';
import { FormField } from '../../components/FormField';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useUser } from '../../hooks/useUser';
import { t } from '../../i18n';
import { noteSchema } from '../../utils/fieldSchemas';

/** `purpose` is a key of `hours.reasons`, here and in ReasonField. */
export function createReasonSchema(purpose) {
  return noteSchema.required(t(`hours.reasons.${purpose}.required`));
}

/** The `reason` field of `form`, with presets that fill it in. */
export function ReasonField({ form, purpose }) {
  const user = useUser();
  const presets = t(`hours.reasons.${purpose}.presets`, { returnObjects: true });
  const choosePreset = (preset) =>
    form.setValue('reason', preset, { shouldDirty: true, shouldValidate: true });

  return (
    <Column gap="md">
      <FormField
        form={form}
        name="reason"
        label={t('hours.reason')}
        placeholder={t(`hours.reasons.${purpose}.placeholder`)}
        multiline
      />
      <Row wrap>
        {presets.map((preset) => (
          <Chip key={preset} label={preset} onPress={() => choosePreset(preset)} />
        ))}
      </Row>
      <Row>
        <Icon name="history" size={18} />
        <Text variant="small" color="onSurfaceVariant">
          {t('hours.recordedAs', { name: user.display_name })}
        </Text>
      </Row>
    </Column>
  );
}
