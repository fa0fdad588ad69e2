import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { CardSegment } from '../../../components/Card';
import { Column, Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { QueryState, StaleDataNotice } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { TimeRange } from '../../../components/TimeRange';
import { VirtualList } from '../../../components/VirtualList';
import { spacing } from '../../../constants/theme';
import { useProject } from '../../../hooks/useProject';
import { t } from '../../../i18n';
import { ScreenHeader } from '../../../navigation/ScreenHeader';
import { joinDetails } from '../../../utils/joinDetails';
import { getPostName, getRoleName } from '../shiftText';
import { WarningLine } from '../WarningLine';
import { countApplied, isApplied } from './useBulkChange';

/**
 * The fields of a bulk change (`children`) above its preview. `change` is useBulkChange's result,
 * and `textKey` has `title`, `apply` and `applyCount`. `emptyMessage` stands in for a preview that
 * is missing or has no shifts.
 */
export function BulkChangeScreen({ textKey, change, emptyMessage, allowsNoShifts, children }) {
  const { preview } = change;
  const items = listAppliedFirst(preview?.data?.items ?? []);
  const count = countApplied(preview?.data);

  const footer = (
    <Button
      label={t(count > 0 ? `${textKey}.applyCount` : `${textKey}.apply`, { count })}
      isDisabled={!preview?.data || (count === 0 && !allowsNoShifts)}
      isLoading={change.isPending}
      onPress={change.applyChange}
      grow
    />
  );

  return (
    <Screen
      background="surface"
      header={<ScreenHeader title={t(`${textKey}.title`)} isForm />}
      footer={footer}
      errorMessage={change.errorMessage}
    >
      {preview?.data && <StaleDataNotice query={preview} />}
      <VirtualList
        data={items}
        keyExtractor={(item) => item.shift_id}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === items.length - 1}>
            <PreviewRow item={item} />
          </CardSegment>
        )}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <Column gap="md" style={styles.fields}>
            {children}
            <SectionHeader title={t('planning.bulk.preview')} detail={summarizeItems(items)} />
          </Column>
        }
        ListEmptyComponent={
          preview && !preview.data ? (
            <View style={styles.fullWidth}>
              <QueryState query={preview} />
            </View>
          ) : (
            <Notice message={emptyMessage} />
          )
        }
      />
    </Screen>
  );
}

function listAppliedFirst(items) {
  return [...items.filter(isApplied), ...items.filter((item) => !isApplied(item))];
}

function summarizeItems(items) {
  const appliedCount = countApplied({ items });
  const warningCount = items.reduce(
    (total, item) => total + item.conflict_names.length + item.omitted_names.length,
    0,
  );
  return joinDetails(
    items.length > 0 && t('planning.shiftCount', { count: appliedCount }),
    items.length > appliedCount &&
      t('planning.bulk.skipped', { count: items.length - appliedCount }),
    warningCount > 0 && t('planning.bulk.warningCount', { count: warningCount }),
  );
}

function PreviewRow({ item }) {
  const projectValue = useProject();
  const renderNames = (key, names) =>
    names.length > 0 && <WarningLine message={t(key, { names: names.join(', ') })} />;
  return (
    <Column gap="xs" style={styles.row}>
      <Row>
        <Column gap="none" grow>
          <TimeRange start={item.starts_at} end={item.ends_at} timeZone={projectValue.timeZone} />
          <Text variant="small" color="onSurfaceVariant">
            {joinDetails(getRoleName(item, projectValue), getPostName(item, projectValue))}
          </Text>
        </Column>
        <Text variant="denseTitle" tabular>
          {item.assigned_count}/{item.required}
        </Text>
      </Row>
      {!isApplied(item) && (
        <WarningLine tone="neutral" message={t(`planning.bulk.outcomes.${item.outcome}`)} />
      )}
      {renderNames('planning.bulk.conflicts', item.conflict_names)}
      {renderNames('planning.bulk.omitted', item.omitted_names)}
    </Column>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.screen, paddingBottom: spacing.lg },
  fields: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  row: { paddingHorizontal: spacing.row, paddingVertical: spacing.sm },
  // QueryState brings the screen's margins with it.
  fullWidth: { marginHorizontal: -spacing.screen },
});
