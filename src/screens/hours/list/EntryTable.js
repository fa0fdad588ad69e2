import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { TableHeader, TableRow } from '../../../components/Table';
import { sizes, spacing } from '../../../constants/theme';
import { useProject } from '../../../hooks/useProject';
import { t } from '../../../i18n';
import { EntryCheckbox, SelectionCheckbox } from './SelectionCheckbox';
import { createCells } from './tableCells';

const SELECTABLE_SECTIONS = ['exception', 'ready'];

const COLUMNS = [
  { name: 'name', style: { flex: 1.25 } },
  { name: 'day', style: { width: 52 } },
  { name: 'company', style: { flex: 0.8 }, minimumWindowWidth: 1100 },
  { name: 'workplace', style: { flex: 1.2 } },
  { name: 'planned', style: { width: 104 }, minimumWindowWidth: 1000 },
  { name: 'clockIn', style: { width: 64 } },
  { name: 'clockOut', style: { width: 68 } },
  { name: 'worked', style: { width: 68, justifyContent: 'flex-end' } },
  {
    name: 'difference',
    style: { width: 76, justifyContent: 'flex-end' },
    minimumWindowWidth: 1280,
  },
  { name: 'source', style: { width: 132, paddingLeft: spacing.sm }, minimumWindowWidth: 1400 },
  { name: 'status', style: { width: 190 } },
].map((column) => ({ ...column, label: t(`hours.columns.${column.name}`) }));

function useColumns(showsDay) {
  const { width } = useWindowDimensions();
  return COLUMNS.filter(
    ({ name, minimumWindowWidth = 0 }) =>
      width >= minimumWindowWidth && (showsDay || name !== 'day'),
  );
}

export function EntryTableHeader({ showsDay, selection }) {
  const columns = useColumns(showsDay);
  if (!selection) return <TableHeader columns={columns} />;
  const leading =
    selection.readyCount > 0 ? (
      <SelectionCheckbox
        label={t('hours.selectAllReady')}
        isChecked={selection.hasAllReady}
        onPress={selection.toggleAll}
      />
    ) : (
      <View style={styles.checkboxSpace} />
    );
  return <TableHeader columns={columns} leading={leading} />;
}

/** `type` and `item` are those of a row of listRows. */
export function EntryTableRow({ type, item, showsDay, selection, onPress }) {
  const columns = useColumns(showsDay);
  const cells = createCells(type, item, useProject());
  const leading = SELECTABLE_SECTIONS.includes(item.section) ? (
    <EntryCheckbox entry={item} selection={selection} />
  ) : (
    <View style={styles.checkboxSpace} />
  );
  return (
    <TableRow columns={columns} cells={cells} leading={selection && leading} onPress={onPress} />
  );
}

const styles = StyleSheet.create({ checkboxSpace: { width: sizes.touchTarget } });
