import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { statuses } from '../../../constants/statuses';
import { radii, spacing, tones } from '../../../constants/theme';
import { useColors } from '../../../hooks/useColors';
import { useMediaSource } from '../../../hooks/useMediaSource';
import { useProject } from '../../../hooks/useProject';
import { usePermission } from '../../../hooks/useUser';
import { t } from '../../../i18n';
import { joinDetails } from '../../../utils/joinDetails';
import { formatInstant } from '../formatting';

const APPEARANCE_BY_KIND = {
  clock_in: { icon: 'login', tone: 'neutral' },
  clock_out: { icon: 'logout', tone: 'neutral' },
  check_in: { icon: 'account-check', tone: 'neutral' },
  check_in_undo: { icon: 'undo', tone: 'neutral' },
  applied: { icon: 'check', tone: 'primary' },
  dismissed: { icon: 'close', tone: 'neutral' },
  added: { icon: 'plus', tone: 'primary' },
  corrected: statuses.corrected,
  approved: statuses.approved,
  rejected: statuses.rejected,
  reopened: { icon: 'lock-open-variant', tone: 'warning' },
};

/** The entry's photo, and every clock event and change in order. */
export function EntryHistory({ detail: { entry, history } }) {
  return (
    <>
      {entry.photo_key ? <EntryPhoto entry={entry} /> : null}
      <SectionHeader title={t('hours.history.title')} />
      <View role="list">
        {history.map((item, index) => (
          <HistoryItem
            key={index}
            item={item}
            entryDay={entry.day}
            isLast={index === history.length - 1}
          />
        ))}
      </View>
    </>
  );
}

function EntryPhoto({ entry }) {
  const colors = useColors();
  const source = useMediaSource(entry.photo_key);
  return (
    <>
      <SectionHeader title={t('hours.photo')} />
      <View style={[styles.photo, { backgroundColor: colors.surfaceVariant }]}>
        {source ? (
          <Image
            source={source}
            accessibilityLabel={t('hours.photoOf', { name: entry.display_name })}
            contentFit="contain"
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <Icon name="image-outline" size={40} />
        )}
      </View>
    </>
  );
}

function listTimeChanges(item, formatItemTime) {
  if (item.kind !== 'corrected' && item.kind !== 'added') return [];
  return ['clock_in', 'clock_out']
    .filter((field) => item[field])
    .map((field) => {
      const previous = item[`previous_${field}`];
      const value = [previous, item[field]].filter(Boolean).map(formatItemTime).join(' → ');
      return t('common.labelledValue', { label: t(`hours.fields.${field}`), value });
    });
}

function HistoryItem({ item, entryDay, isLast }) {
  const colors = useColors();
  const navigation = useNavigation();
  const { timeZone } = useProject();
  const canCorrect = usePermission('hours.correct');
  const eventId = item.unresolved_event_id;
  const { icon, tone } = { ...APPEARANCE_BY_KIND[item.kind], ...(eventId && { tone: 'error' }) };
  const formatItemTime = (instant) => formatInstant(instant, timeZone, entryDay);
  const tappedTime = item.clock_out ?? item.clock_in;
  const lines = [
    item.outcome && item.outcome !== 'applied' && t(`hours.outcomes.${item.outcome}`),
    ...listTimeChanges(item, formatItemTime),
    item.reason && `“${item.reason}”`,
  ].filter(Boolean);

  return (
    <Row role="listitem" gap="md" align="stretch">
      <Column gap="none" align="center">
        <View style={[styles.marker, { backgroundColor: colors[tones[tone].fill] }]}>
          <Icon name={icon} size={16} color={tones[tone].text} />
        </View>
        {!isLast && <View style={[styles.connector, { backgroundColor: colors.outlineVariant }]} />}
      </Column>
      <Column gap="none" grow style={styles.itemText}>
        <Text weight="semibold">
          {t(`hours.history.${item.kind}`, { time: tappedTime && formatItemTime(tappedTime) })}
        </Text>
        {lines.map((line) => (
          <Text key={line} variant="small">
            {line}
          </Text>
        ))}
        <Text variant="caption" color="onSurfaceVariant">
          {joinDetails(
            item.actor_name,
            item.source && t(`common.sources.${item.source}`),
            t(item.outcome ? 'hours.history.received' : 'hours.history.at', {
              time: formatInstant(item.at, timeZone),
            }),
          )}
        </Text>
        {eventId && canCorrect ? (
          <Button
            mode="tonal"
            size="compact"
            label={t('hours.resolve')}
            onPress={() => navigation.push('ClockEvent', { eventId })}
            style={styles.resolve}
          />
        ) : null}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  photo: {
    height: 240,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  marker: {
    width: 28,
    height: 28,
    borderRadius: 14,
    alignItems: 'center',
    justifyContent: 'center',
  },
  connector: { flex: 1, width: 2 },
  itemText: { paddingTop: spacing.xs, paddingBottom: spacing.md },
  resolve: { alignSelf: 'flex-start', marginTop: spacing.sm },
});
