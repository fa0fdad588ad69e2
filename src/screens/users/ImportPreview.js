import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '../../components/Badge';
import { Card, CardSegment } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { VirtualList } from '../../components/VirtualList';
import { maxFontScales, spacing, tones } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { t } from '../../i18n';
import { joinDetails } from '../../utils/joinDetails';
import { getRoleLabel } from './accountOptions';
import { APPEARANCE_BY_OUTCOME, sortRows } from './importRows';

const SUMMARY_OUTCOMES = ['new', 'updated', 'unchanged', 'error'];
const MAX_LISTED_NAMES = 8;

/** Every row of an import `result` with its outcome, before or after it `isSaved`. */
export function ImportPreview({ result, counts, isSaved }) {
  const [outcome, setOutcome] = useState(null);
  const rows = useMemo(
    () => sortRows(result.rows.filter((row) => !outcome || row.outcome === outcome)),
    [result, outcome],
  );

  return (
    <VirtualList
      data={rows}
      keyExtractor={(row) => String(row.row_number)}
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <Column style={styles.header}>
          {isSaved && (
            <Notice
              tone="success"
              title={t('users.import.savedTitle', { count: counts.new + counts.updated })}
              message={t('users.import.savedMessage')}
            />
          )}
          <Summary counts={counts} selectedOutcome={outcome} onSelect={setOutcome} />
          {counts.error > 0 && (
            <Notice tone="warning" message={t('users.import.errors', { count: counts.error })} />
          )}
          {!isSaved && <FileNotices result={result} />}
        </Column>
      }
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
          <ImportRow row={item} />
        </CardSegment>
      )}
    />
  );
}

function Summary({ counts, selectedOutcome, onSelect }) {
  const colors = useColors();
  return (
    <Card style={styles.summary}>
      {SUMMARY_OUTCOMES.map((outcome) => {
        const label = t(`users.import.outcomes.${outcome}`);
        const isSelected = outcome === selectedOutcome;
        const tone = tones[counts[outcome] > 0 ? APPEARANCE_BY_OUTCOME[outcome].tone : 'neutral'];
        return (
          <Touchable
            key={outcome}
            role="checkbox"
            aria-checked={isSelected}
            aria-label={t('common.labelledValue', { label, value: counts[outcome] })}
            disabled={counts[outcome] === 0}
            onPress={() => onSelect(isSelected ? null : outcome)}
            style={[styles.count, isSelected && { backgroundColor: colors[tone.fill] }]}
          >
            <Text variant="headline" tabular>
              {counts[outcome]}
            </Text>
            <Text
              variant="caption"
              weight="semibold"
              color={tone.text}
              maxFontSizeMultiplier={maxFontScales.figure}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Card>
  );
}

function formatNames(names) {
  const listed = names.slice(0, MAX_LISTED_NAMES).join(', ');
  const count = names.length - MAX_LISTED_NAMES;
  return count > 0 ? t('users.import.andMore', { listed, count }) : listed;
}

function FileNotices({ result }) {
  const remarks = ['new_companies', 'ignored_columns', 'ignored_sheets']
    .filter((key) => result[key].length > 0)
    .map((key) =>
      t(`users.import.${key}`, { count: result[key].length, names: formatNames(result[key]) }),
    );
  return (
    <>
      {result.rows.some((row) => row.needs_name_check) && (
        <Notice tone="warning" icon="spellcheck" message={t('users.import.checkAccents')} />
      )}
      {remarks.length > 0 && <Notice message={remarks.join('\n')} />}
    </>
  );
}

function describeChange({ field, from, to }) {
  if (field === 'project') return t('users.import.joinsProject');
  const label = t(`users.fields.${field}`);
  return t(from ? 'users.import.change' : 'users.import.addition', { label, from, to });
}

function ImportRow({ row }) {
  const { error, changes = [], warnings = [] } = row;
  const rowLabel = t('users.import.row', { number: row.row_number });
  const remarks = [
    ...changes.map((change) => ({ text: describeChange(change), color: 'primaryText' })),
    ...warnings.map((text) => ({ text, color: 'onWarningContainer' })),
    error && { text: t('users.import.rowError', { row: rowLabel, ...error }), color: 'error' },
  ].filter(Boolean);

  return (
    <Column gap="xs" style={styles.row}>
      <Row gap="xs" justify="space-between" wrap={useIsLargeText()}>
        <Text variant="denseTitle" numberOfLines={2}>
          {row.display_name || rowLabel}
        </Text>
        <Badge
          {...APPEARANCE_BY_OUTCOME[row.outcome]}
          label={t(`users.import.outcomes.${row.outcome}`)}
        />
      </Row>
      <Text variant="small" color="onSurfaceVariant">
        {joinDetails(
          row.app_role && getRoleLabel(row.app_role),
          row.company,
          row.email,
          row.badge_code && t('users.badgeWithCode', { code: row.badge_code }),
        )}
      </Text>
      {remarks.map(({ text, color }) => (
        <Text key={text} variant="small" color={color}>
          {text}
        </Text>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.screen, paddingBottom: spacing.lg },
  header: { paddingBottom: spacing.sm },
  summary: { flexDirection: 'row', flexWrap: 'wrap' },
  count: { flexGrow: 1, alignItems: 'center', padding: spacing.sm, paddingVertical: spacing.md },
  row: { paddingHorizontal: spacing.row, paddingVertical: spacing.md },
});
