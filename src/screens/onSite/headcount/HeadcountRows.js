import { StyleSheet, View } from 'react-native';
import { CardSegment } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { fixedColors, radii, spacing } from '../../../constants/theme';
import { useColors } from '../../../hooks/useColors';
import { t } from '../../../i18n';
import { joinDetails } from '../../../utils/joinDetails';
import { formatPresence, formatShortage } from '../presenceText';
import { formatCell, isEmptyCell } from './headcountCells';

export const MAX_GRID_FONT_SCALE = 1.4;

function GridText(props) {
  return <Text {...props} maxFontSizeMultiplier={MAX_GRID_FONT_SCALE} />;
}

function describeRow(name, cells, times) {
  const describeCell = (cell) =>
    cell.phase === 'future'
      ? t('onSite.headcount.requested', { count: cell.required })
      : joinDetails(
          formatPresence({ present_count: cell.present, required: cell.required }),
          formatShortage(cell.shortage),
        );
  const descriptions = cells.map(
    (cell, index) =>
      !isEmptyCell(cell) &&
      t('common.labelledValue', { label: times[index], value: describeCell(cell) }),
  );
  return joinDetails(name, ...descriptions);
}

/** The current slot's column is outlined: each row draws its part, closed by `currentStyle`. */
function Columns({ cells, currentStyle, renderCell }) {
  const colors = useColors();
  return cells.map((cell, index) => (
    <View
      key={index}
      style={[
        styles.column,
        cell.phase === 'current' && [{ borderColor: colors.primary }, currentStyle],
      ]}
    >
      {renderCell(cell, index)}
    </View>
  ));
}

export function HeaderRow({ cells, times, nameWidth }) {
  const colors = useColors();
  return (
    <CardSegment isFirst aria-hidden style={[styles.segment, styles.row, styles.headerRow]}>
      <GridText
        variant="caption"
        color="onSurfaceVariant"
        style={[styles.name, { width: nameWidth }]}
      >
        {t('onSite.headcount.post')}
      </GridText>
      <Columns
        cells={cells}
        currentStyle={[styles.currentHeader, { backgroundColor: colors.primary }]}
        renderCell={({ phase }, index) => (
          <GridText
            variant="caption"
            weight={phase === 'current' ? 'semibold' : 'regular'}
            color={phase === 'current' ? 'onPrimary' : 'onSurfaceVariant'}
            align="center"
            tabular
            style={styles.line}
          >
            {times[index]}
          </GridText>
        )}
      />
    </CardSegment>
  );
}

export function PostRow({ name, cells, times, nameWidth, onPress }) {
  return (
    <CardSegment style={styles.segment}>
      <Touchable aria-label={describeRow(name, cells, times)} onPress={onPress} style={styles.row}>
        <GridText
          variant="caption"
          weight="semibold"
          numberOfLines={3}
          style={[styles.name, { width: nameWidth }]}
        >
          {name}
        </GridText>
        <Columns cells={cells} renderCell={(cell) => <Cell cell={cell} />} />
      </Touchable>
    </CardSegment>
  );
}

export function TotalRow({ cells, times, nameWidth }) {
  const name = t('onSite.headcount.total');
  return (
    <CardSegment
      accessible
      role="group"
      aria-label={describeRow(name, cells, times)}
      style={[styles.row, styles.totalRow]}
    >
      <GridText variant="caption" weight="semibold" style={[styles.name, { width: nameWidth }]}>
        {name}
      </GridText>
      <Columns
        cells={cells}
        currentStyle={styles.currentTotal}
        renderCell={(cell) => (
          <GridText
            variant="caption"
            weight="bold"
            align="center"
            tabular
            numberOfLines={1}
            style={styles.line}
          >
            {formatCell(cell)}
          </GridText>
        )}
      />
    </CardSegment>
  );
}

function getCellAppearance(cell, colors) {
  if (isEmptyCell(cell)) return { label: colors.onSurfaceVariant };
  if (cell.shortage > 0) {
    return cell.phase === 'current'
      ? fixedColors.shortage
      : { fill: colors.errorContainer, label: colors.onErrorContainer };
  }
  return cell.phase === 'future' || cell.required === 0
    ? { fill: colors.background, label: colors.onSurfaceVariant }
    : { fill: colors.successContainer, label: colors.onSuccessContainer, icon: 'check' };
}

function Cell({ cell }) {
  const { fill, label, icon } = getCellAppearance(cell, useColors());
  return (
    <View style={[styles.cell, { backgroundColor: fill }]}>
      <GridText
        variant="small"
        weight={cell.phase === 'future' ? 'regular' : 'semibold'}
        color={label}
        tabular
        numberOfLines={1}
      >
        {formatCell(cell)}
      </GridText>
      {icon && <Icon name={icon} size={14} color={label} />}
      {cell.shortage > 0 && (
        <GridText variant="grid" weight="semibold" color={label} tabular numberOfLines={1}>
          {formatShortage(cell.shortage)}
        </GridText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  segment: { borderBottomWidth: 0 },
  row: { flexDirection: 'row', paddingRight: 6 },
  headerRow: { paddingTop: spacing.sm },
  totalRow: { paddingBottom: spacing.sm },
  name: { alignSelf: 'center', flexShrink: 0, paddingLeft: spacing.md, paddingRight: 2 },
  column: {
    flex: 1,
    paddingVertical: 2,
    borderLeftWidth: 2,
    borderRightWidth: 2,
    borderColor: 'transparent',
  },
  currentHeader: { borderTopLeftRadius: 10, borderTopRightRadius: 10 },
  currentTotal: { borderBottomWidth: 2, borderBottomLeftRadius: 10, borderBottomRightRadius: 10 },
  line: { paddingVertical: 5 },
  cell: {
    flexGrow: 1,
    minHeight: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.cell,
  },
});
