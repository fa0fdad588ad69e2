import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { CheckMark } from '../../components/CheckMark';
import { Column, Row } from '../../components/Layout';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { sizes, spacing } from '../../constants/theme';
import { t } from '../../i18n';
import { formatDuration } from '../../utils/duration';

/** Picks among the preview's `companies`, each with its rows and hours. */
export function CompanyChecklist({ companies, selectedKeys, onChange }) {
  const isEverySelected = selectedKeys.length === companies.length;

  function toggleCompany(key) {
    const otherKeys = selectedKeys.filter((selectedKey) => selectedKey !== key);
    onChange(selectedKeys.includes(key) ? otherKeys : [...otherKeys, key]);
  }

  return (
    <Column>
      <SectionHeader title={t('payroll.companies')}>
        {companies.length > 1 && (
          <Row gap="md" wrap style={styles.shrink}>
            <Text variant="small" color="onSurfaceVariant" tabular>
              {t(isEverySelected ? 'payroll.allSelected' : 'payroll.someSelected', {
                selected: selectedKeys.length,
                total: companies.length,
              })}
            </Text>
            <Touchable
              hitSlop={15}
              onPress={() => onChange(isEverySelected ? [] : companies.map(({ key }) => key))}
            >
              <Text variant="small" weight="semibold" color="primaryText">
                {t(isEverySelected ? 'payroll.selectNone' : 'payroll.selectAll')}
              </Text>
            </Touchable>
          </Row>
        )}
      </SectionHeader>
      <Card divided>
        {companies.map((company) => (
          <CompanyRow
            key={company.key}
            company={company}
            isSelected={selectedKeys.includes(company.key)}
            onPress={() => toggleCompany(company.key)}
          />
        ))}
      </Card>
    </Column>
  );
}

function CompanyRow({ company, isSelected, onPress }) {
  return (
    <Touchable role="checkbox" aria-checked={isSelected} onPress={onPress} style={styles.row}>
      <CheckMark isChecked={isSelected} />
      <Row wrap grow gap="none" justify="space-between" style={styles.content}>
        <Text variant="denseTitle" weight="regular">
          {company.name}
        </Text>
        <Row gap="md" wrap style={styles.shrink}>
          <Text variant="small" color="onSurfaceVariant" tabular>
            {t('payroll.rows', { count: company.row_count })}
          </Text>
          <Text weight="semibold" tabular>
            {formatDuration(company.minutes)}
          </Text>
        </Row>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.row,
    paddingVertical: spacing.sm,
  },
  shrink: { flexShrink: 1, rowGap: 0 },
  content: { columnGap: spacing.sm },
});
