import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { StatusChip } from '../../components/StatusChip';
import { Text } from '../../components/Text';
import { TimeRange } from '../../components/TimeRange';
import { spacing } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';
import { useProject } from '../../hooks/useProject';
import { t } from '../../i18n';
import { countMinutes, formatDuration } from '../../utils/duration';
import { joinDetails } from '../../utils/joinDetails';
import { formatDay } from '../../utils/projectTime';

const DAY_MINUTES = 24 * 60;

function formatMinutes(count) {
  return count < 60 ? t('clock.shift.minutes', { count }) : formatDuration(count);
}

/** The current or next shift. `postId` is the post at which the time counts, if there is one. */
export function ClockShiftCard({ clock, postId }) {
  const { timeZone, jobRoleById, postById } = useProject();
  const { shift, isPlanned, now } = clock;
  if (!shift) return <NoShiftCard clock={clock} postName={postById.get(postId)?.name} />;

  const isCurrent = Boolean(clock.openEntry) || Date.parse(shift.starts_at) <= now;
  const shiftPostId = isPlanned ? postId : shift.post_id;
  const unplannedNote = joinDetails(t('clock.shift.tooEarly'), postById.get(postId)?.name);
  return (
    <Card divided>
      <Column gap="none" style={styles.summary}>
        <Row justify="space-between" wrap style={styles.caption}>
          <Text variant="small" color="onSurfaceVariant">
            {joinDetails(
              t(isCurrent ? 'clock.shift.current' : 'clock.shift.next'),
              formatDay(shift.day),
            )}
          </Text>
          <Countdown shift={shift} now={now} />
        </Row>
        <TimeRange
          variant="headline"
          start={shift.starts_at}
          end={shift.ends_at}
          timeZone={timeZone}
        />
        <Text variant="input">
          {joinDetails(jobRoleById.get(shift.job_role_id)?.name, postById.get(shiftPostId)?.name)}
        </Text>
      </Column>
      {shift.note ? <NoteRow icon="note-text-outline" text={shift.note} /> : null}
      {!isPlanned && <NoteRow icon="information-outline" text={unplannedNote} />}
    </Card>
  );
}

function Countdown({ shift, now }) {
  const minutesUntilStart = countMinutes(now, shift.starts_at);
  const minutesLeft = countMinutes(now, shift.ends_at);
  if (minutesUntilStart >= DAY_MINUTES) return null;
  if (minutesUntilStart > 0) {
    const label = t('clock.shift.startsIn', { duration: formatMinutes(minutesUntilStart) });
    return <StatusChip status="planned" label={label} />;
  }
  const duration = formatMinutes(Math.abs(minutesLeft));
  return (
    <Text variant="small" color="onSurfaceVariant" tabular>
      {t(minutesLeft >= 0 ? 'clock.shift.left' : 'clock.shift.ended', { duration })}
    </Text>
  );
}

function NoteRow({ icon, text }) {
  return (
    <Row style={styles.note}>
      <Icon name={icon} size={16} />
      <Text numberOfLines={3}>{text}</Text>
    </Row>
  );
}

function getNoShiftState({ query, openEntry, breakEntry, isInOtherProject }) {
  if (isInOtherProject) return { name: 'otherProject', icon: 'swap-horizontal' };
  if (!query.data) {
    return query.error ? { name: 'failed', icon: 'cloud-off-outline' } : { name: 'loading' };
  }
  return { name: openEntry || breakEntry ? 'unplanned' : 'none', icon: 'calendar-blank-outline' };
}

/** Clocking never waits for the shifts, so their loading and failure stay inside the card. */
function NoShiftCard({ clock, postName }) {
  const colors = useColors();
  const { name, icon } = getNoShiftState(clock);
  const retryButton = (
    <Button mode="text" size="compact" label={t('common.retry')} onPress={clock.query.refetch} />
  );
  return (
    <Card divided>
      <ListRow
        icon={icon}
        leading={<ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />}
        title={t(`clock.noShift.${name}.title`)}
        subtitle={t(`clock.noShift.${name}.message`)}
        trailing={name === 'failed' && retryButton}
        style={styles.summary}
      />
      {postName ? <NoteRow icon="map-marker-outline" text={postName} /> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: spacing.row, paddingVertical: spacing.md },
  caption: { rowGap: 0 },
  note: { paddingHorizontal: spacing.row, paddingVertical: spacing.sm },
});
