import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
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
  { name: 'source', style: { width: 124, paddingLeft: spacing.sm }, minimumWindowWidth: 1400 },
  { name: 'status', style: { width: 190 } },
];

function useColumns(showsDay) {
  const { width } = useWindowDimensions();
  return COLUMNS.filter(
    ({ name, minimumWindowWidth = 0 }) =>
      width >= minimumWindowWidth && (showsDay || name !== 'day'),
  );
}

export function EntryTableHeader({ showsDay, selection }) {
  const columns = useColumns(showsDay);
  return (
    <Row gap="none">
      {selection?.readyCount > 0 ? (
        <SelectionCheckbox
          label={t('hours.selectAllReady')}
          isChecked={selection.hasAllReady}
          onPress={selection.toggleAll}
        />
      ) : (
        <View style={selection ? styles.checkboxSpace : styles.inset} />
      )}
      <View style={styles.cells}>
        {columns.map(({ name, style }) => (
          <Row key={name} style={style}>
            <Text variant="caption" weight="semibold" color="onSurfaceVariant" numberOfLines={1}>
              {t(`hours.columns.${name}`)}
            </Text>
          </Row>
        ))}
        <View style={styles.actionIcon} />
      </View>
    </Row>
  );
}

/** `type` and `item` are those of a row of listRows. */
export function EntryTableRow({ type, item, showsDay, selection, onPress }) {
  const columns = useColumns(showsDay);
  const cells = createCells(type, item, useProject());
  const Container = onPress ? Touchable : View;
  return (
    <Row gap="none">
      {selection && SELECTABLE_SECTIONS.includes(item.section) ? (
        <EntryCheckbox entry={item} selection={selection} />
      ) : (
        <View style={selection ? styles.checkboxSpace : styles.inset} />
      )}
      <Container onPress={onPress} style={styles.cells}>
        {columns.map(({ name, style }) => (
          <Row key={name} style={style}>
            {cells[name]}
          </Row>
        ))}
        <View style={styles.actionIcon}>{onPress && <Icon name="chevron-right" />}</View>
      </Container>
    </Row>
  );
}

const styles = StyleSheet.create({
  cells: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 45,
    paddingRight: spacing.row,
  },
  checkboxSpace: { width: sizes.touchTarget },
  inset: { width: spacing.row },
  actionIcon: { width: 20 },
});
