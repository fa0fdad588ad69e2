import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { CardSegment } from '../../../components/Card';
import { Row } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { PagedList } from '../../../components/PagedList';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { spacing } from '../../../constants/theme';
import { useColors } from '../../../hooks/useColors';
import { t } from '../../../i18n';
import { EntryTableHeader, EntryTableRow } from './EntryTable';
import { EntryRow, EventRow, UnclockedRow } from './ReviewRows';

/** Shows `rows` of listRows as cards, or as one table when `isWide`. `selection` may be null. */
export function HoursList({ query, rows, isWide, header, emptyState, ...rowProps }) {
  const hasTableHeader = isWide && rows.some((row) => row.type === 'entry');

  function renderRow({ item: row, index }) {
    if (isWide) {
      return (
        <CardSegment isFirst={index === 0 && !hasTableHeader} isLast={index === rows.length - 1}>
          <RowContent row={row} isWide {...rowProps} />
        </CardSegment>
      );
    }
    if (row.type === 'header') return <CardHeader {...row} selection={rowProps.selection} />;
    return (
      <CardSegment isFirst={row.isFirst} isLast={row.isLast}>
        <RowContent row={row} {...rowProps} />
      </CardSegment>
    );
  }

  return (
    <>
      {hasTableHeader && (
        <CardSegment isFirst style={styles.tableHeader}>
          <EntryTableHeader showsDay={rowProps.showsDay} selection={rowProps.selection} />
        </CardSegment>
      )}
      <PagedList
        query={query}
        data={rows}
        renderItem={renderRow}
        getItemType={(row) => row.type}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
      />
    </>
  );
}

function RowContent({ row, isWide, showsDay, selection, onChangeStatus }) {
  const Entry = isWide ? EntryTableRow : EntryRow;
  switch (row.type) {
    case 'header':
      return <TableSectionHeader {...row} />;
    case 'event':
      return <EventRow event={row.item} />;
    case 'unclocked':
      return <UnclockedRow assignment={row.item} showsDay={showsDay} />;
    case 'showAll':
      return (
        <ListRow
          title={t('hours.showAll', { count: row.count })}
          titleColor="primaryText"
          onPress={() => onChangeStatus(row.status)}
        />
      );
    default:
      return <Entry entry={row.item} showsDay={showsDay} selection={selection} />;
  }
}

function CardHeader({ name, count, selection }) {
  const hasToggle = name === 'ready' && Boolean(selection);
  return (
    <View style={styles.cardHeader}>
      <SectionHeader
        title={t(`hours.sections.${name}`)}
        detail={hasToggle ? undefined : count}
        style={styles.sectionHeader}
      >
        {hasToggle && (
          <Button
            mode="text"
            size="compact"
            label={t(selection.hasAllReady ? 'hours.clearSelection' : 'hours.selectAll')}
            onPress={selection.toggleAll}
            style={styles.toggle}
          />
        )}
      </SectionHeader>
    </View>
  );
}

function TableSectionHeader({ name, count }) {
  const colors = useColors();
  return (
    <Row style={[styles.tableSection, { backgroundColor: colors.background }]}>
      <Text role="heading" aria-level={2} variant="small" weight="semibold">
        {t(`hours.sections.${name}`)}
      </Text>
      <Text variant="small" color="onSurfaceVariant" tabular>
        {count}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  cardHeader: { paddingTop: spacing.xs },
  sectionHeader: { minHeight: 40, paddingTop: 0 },
  toggle: { marginRight: -spacing.sm },
  tableHeader: { marginHorizontal: spacing.screen },
  tableSection: { paddingHorizontal: spacing.row, paddingVertical: spacing.sm },
});
