import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { statuses } from '../../../constants/statuses';
import { radii, sizes, spacing, tones } from '../../../constants/theme';
import { useColors } from '../../../hooks/useColors';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { t } from '../../../i18n';
import { formatDuration } from '../../../utils/duration';

const TILES = [
  { status: 'exception', sections: ['exception'], ...statuses.overlong },
  { status: 'ready', sections: ['ready'], ...statuses.inReview },
  { status: 'approved', sections: ['approved'], ...statuses.approved },
];
const TOTAL_TILE = {
  status: null,
  sections: ['exception', 'ready', 'working', 'approved'],
  icon: 'sigma',
  tone: 'primary',
};

function createTileProps(tile, { summary, eventCount, status, onChangeStatus }) {
  const sumField = (field) =>
    tile.sections.reduce((total, name) => total + summary.sections[name][field], 0);
  const isException = tile.status === 'exception';
  const count = summary && sumField('entry_count') + (isException ? eventCount : 0);
  const label = t(tile.status ? `hours.statuses.${tile.status}` : 'hours.total');
  const isSelected = tile.status !== null && tile.status === status;
  return {
    ...tile,
    ...(isException && count === 0 && { tone: 'neutral' }),
    label,
    isSelected,
    figure: count ?? '–',
    duration: summary ? formatDuration(sumField('worked_minutes')) : '',
    touchableProps: {
      'aria-label': t('common.labelledValue', { label, value: count ?? '' }),
      onPress: () => onChangeStatus(isSelected ? null : tile.status),
    },
  };
}

/** The count of each stage of review. A tile filters the list by its status. */
export function SummaryTiles({ isWide, ...state }) {
  const isLargeText = useIsLargeText();
  if (isWide) {
    return (
      <Row align="stretch">
        {[...TILES, TOTAL_TILE].map((tile) => (
          <WideTile key={tile.status} {...createTileProps(tile, state)} />
        ))}
      </Row>
    );
  }
  return (
    <Card divided={isLargeText} style={!isLargeText && styles.strip}>
      {TILES.map((tile, index) => (
        <CompactTile
          key={tile.status}
          isRow={isLargeText}
          hasDivider={index > 0 && !isLargeText}
          {...createTileProps(tile, state)}
        />
      ))}
    </Card>
  );
}

function CompactTile({ icon, tone, label, figure, isSelected, isRow, hasDivider, touchableProps }) {
  const colors = useColors();
  return (
    <Touchable
      {...touchableProps}
      style={[
        isRow ? styles.rowTile : styles.compactTile,
        isSelected && { backgroundColor: colors.primaryContainer },
      ]}
    >
      {hasDivider && <View style={[styles.divider, { backgroundColor: colors.outlineVariant }]} />}
      <Text variant="headline" tabular>
        {figure}
      </Text>
      <Badge icon={icon} tone={tone} label={label} isPlain />
    </Touchable>
  );
}

function WideTile({ icon, tone, label, figure, duration, isSelected, touchableProps }) {
  const colors = useColors();
  return (
    <Card style={[styles.fill, isSelected && { borderColor: colors.primary }]}>
      <Touchable {...touchableProps} style={styles.wideTile}>
        <View style={[styles.iconBox, { backgroundColor: colors[tones[tone].fill] }]}>
          <Icon name={icon} size={22} color={tones[tone].text} />
        </View>
        <Column gap="none" grow>
          <Text variant="small" color="onSurfaceVariant" numberOfLines={1}>
            {label}
          </Text>
          <Row align="baseline" justify="space-between" wrap>
            <Text variant="headline" tabular>
              {figure}
            </Text>
            <Text weight="semibold" tabular>
              {duration}
            </Text>
          </Row>
        </Column>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  strip: { flexDirection: 'row' },
  compactTile: {
    flexGrow: 1,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm,
  },
  rowTile: {
    flexDirection: 'row-reverse',
    justifyContent: 'space-between',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.row,
  },
  divider: { position: 'absolute', left: 0, top: spacing.md, bottom: spacing.md, width: 1 },
  wideTile: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.row },
  iconBox: {
    width: 42,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
  },
});
