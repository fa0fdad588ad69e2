import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { CardSegment } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { PagedList } from '../../../components/PagedList';
import { SectionHeader } from '../../../components/SectionHeader';
import { TableSectionRow } from '../../../components/Table';
import { spacing } from '../../../constants/theme';
import { usePermission } from '../../../hooks/useUser';
import { t } from '../../../i18n';
import { EntryTableHeader, EntryTableRow } from './EntryTable';
import { EntryRow, EventRow, UnclockedRow } from './ReviewRows';

const ITEM_TYPES = {
  entry: { PhoneRow: EntryRow, route: 'TimeEntry', idParam: 'entryId' },
  event: { PhoneRow: EventRow, route: 'ClockEvent', idParam: 'eventId' },
  unclocked: {
    PhoneRow: UnclockedRow,
    route: 'AddTimeEntry',
    idParam: 'assignmentId',
    needsCorrectPermission: true,
  },
};

/** Shows `rows` of listRows as cards, or as one table when `isWide`. `selection` may be null. */
export function HoursList({ query, rows, isWide, header, ...rowProps }) {
  function renderRow({ item: row, index }) {
    if (isWide) {
      return (
        <CardSegment isLast={index === rows.length - 1}>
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
      {isWide && <EntryTableHeader showsDay={rowProps.showsDay} selection={rowProps.selection} />}
      <PagedList
        query={query}
        data={rows}
        renderItem={renderRow}
        getItemType={(row) => row.type}
        ListHeaderComponent={header}
      />
    </>
  );
}

function RowContent({ row, isWide, showsDay, selection, onChangeStatus }) {
  const navigation = useNavigation();
  const canCorrect = usePermission('hours.correct');
  const { type, item } = row;
  if (type === 'header') {
    return <TableSectionRow title={t(`hours.sections.${row.name}`)} detail={row.count} />;
  }
  if (type === 'showAll') {
    return (
      <ListRow
        title={t('hours.showAll', { count: row.count })}
        titleColor="primaryText"
        onPress={() => onChangeStatus(row.status)}
      />
    );
  }

  const { PhoneRow, route, idParam, needsCorrectPermission } = ITEM_TYPES[type];
  const ItemRow = isWide ? EntryTableRow : PhoneRow;
  const openItem = () => navigation.navigate(route, { [idParam]: item.id });
  return (
    <ItemRow
      {...{ type, item, showsDay, selection }}
      onPress={canCorrect || !needsCorrectPermission ? openItem : undefined}
    />
  );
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

const styles = StyleSheet.create({
  cardHeader: { paddingTop: spacing.xs },
  sectionHeader: { minHeight: 40, paddingVertical: spacing.xs },
  toggle: { marginRight: -spacing.sm },
});
