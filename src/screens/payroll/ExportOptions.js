import { StyleSheet } from 'react-native';
import { Column, Row } from '../../components/Layout';
import { RadioChips } from '../../components/RadioChips';
import { SectionHeader } from '../../components/SectionHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { t } from '../../i18n';

const createOptions = (textKey, values) =>
  values.map((value) => ({ value, label: t(`payroll.${textKey}.${value}`) }));

const FORMAT_OPTIONS = createOptions('formats', ['csv', 'xlsx']);
const DELIMITER_OPTIONS = createOptions('delimiters', ['comma', 'semicolon']);

/** Picks `{format, delimiter}`. */
export function FileFormatChoice({ value, onChange }) {
  return (
    <Column>
      <SectionHeader title={t('payroll.format')} />
      <SegmentedControl
        label={t('payroll.format')}
        options={FORMAT_OPTIONS}
        value={value.format}
        onChange={(format) => onChange({ ...value, format })}
      />
      {value.format === 'csv' && (
        <Row wrap justify="space-between" style={styles.delimiters}>
          <Text color="onSurfaceVariant">{t('payroll.delimiter')}</Text>
          <RadioChips
            label={t('payroll.delimiter')}
            options={DELIMITER_OPTIONS}
            value={value.delimiter}
            onChange={(delimiter) => onChange({ ...value, delimiter })}
          />
        </Row>
      )}
    </Column>
  );
}

function describeUnapproved(totals, isApprovedOnly) {
  const entries = [
    ['payroll.inReview', totals.in_review_count],
    ['payroll.open', totals.open_count],
    ['payroll.rejected', totals.rejected_count],
  ]
    .filter(([, count]) => count > 0)
    .map(([key, count]) => t(key, { count }))
    .join(', ');
  if (!entries) return t('payroll.nothingLeftOut');
  if (isApprovedOnly) return t('payroll.leavesOut', { entries });
  const hasUnpaidRows = totals.open_count + totals.rejected_count > 0;
  return t(hasUnpaidRows ? 'payroll.includesUnpaid' : 'payroll.includes', { entries });
}

export function ApprovedOnlySwitch({ value, totals, onChange }) {
  return (
    <SwitchRow
      title={t('payroll.approvedOnly')}
      subtitle={describeUnapproved(totals, value)}
      value={value}
      onChange={onChange}
      style={styles.switchRow}
    />
  );
}

const styles = StyleSheet.create({
  delimiters: { paddingLeft: 2 },
  switchRow: { paddingHorizontal: 2, paddingVertical: 0 },
});
