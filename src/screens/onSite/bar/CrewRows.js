import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Anchor } from '../../../components/Anchor';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { StatusChip } from '../../../components/StatusChip';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { sizes, spacing } from '../../../constants/theme';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useProject } from '../../../hooks/useProject';
import { t } from '../../../i18n';
import { joinDetails } from '../../../utils/joinDetails';
import { formatTime } from '../../../utils/projectTime';
import {
  countLateMinutes,
  describeWhereabouts,
  formatLateness,
  getCompanyName,
} from '../presenceText';

const MIN_WIDTH_WITH_AVATAR = 360;

/** A person who is expected. `dueAt` is the time that the group's header already gives. */
export function ComingRow({ member, now, dueAt, isTourTarget, onCheckIn, onOpenMenu }) {
  const project = useProject();
  const isLargeText = useIsLargeText();
  const hasAvatar = useWindowDimensions().width >= MIN_WIDTH_WITH_AVATAR && !isLargeText;
  const lateMinutes = countLateMinutes(member, now);
  const Container = isLargeText ? Column : Row;
  const Person = onOpenMenu ? Touchable : View;
  const details = joinDetails(
    getCompanyName(member.company_id, project),
    member.due_at !== dueAt &&
      t('onSite.person.due', { time: formatTime(member.due_at, project.timeZone) }),
    describeWhereabouts(member, project),
  );
  const button = onCheckIn && (
    <Button
      size="large"
      label={t('onSite.bar.checkIn')}
      aria-label={t('onSite.bar.checkInPerson', { name: member.display_name })}
      onPress={onCheckIn}
    />
  );

  return (
    <Container gap="xs" style={styles.comingRow}>
      <Person onPress={onOpenMenu} style={[styles.person, !isLargeText && styles.grow]}>
        {hasAvatar && <Avatar name={member.display_name} />}
        <Column gap="none" grow>
          <Text variant="denseTitle">{member.display_name}</Text>
          <Text variant="small" color="onSurfaceVariant" numberOfLines={2}>
            {details}
          </Text>
          {lateMinutes > 0 && (
            <StatusChip status="late" label={formatLateness(lateMinutes)} isPlain />
          )}
        </Column>
        {onOpenMenu && <Icon name="dots-vertical" />}
      </Person>
      {isTourTarget && button ? <Anchor name="checkInButton">{button}</Anchor> : button}
    </Container>
  );
}

/** A person who is checked in, has clocked out or did not come. */
export function SettledRow({ member, onOpenMenu }) {
  const project = useProject();
  const Container = onOpenMenu ? Touchable : View;
  const isPresent = member.status === 'present';
  const time = isPresent ? member.arrived_at : member.left_at;
  const details = joinDetails(
    getCompanyName(member.company_id, project),
    !member.assignment_id && t('onSite.person.walkIn'),
  );

  return (
    <Container onPress={onOpenMenu} style={styles.settledRow}>
      <Row gap="md">
        <Row justify="space-between" wrap grow style={styles.nameLine}>
          <Text variant="denseTitle">{member.display_name}</Text>
          <Text variant="small" color="onSurfaceVariant" numberOfLines={1}>
            {details}
          </Text>
        </Row>
        {time && (
          <Row gap="xs">
            {isPresent && <Icon name="check" size={16} color="success" />}
            <Text
              weight="semibold"
              color={isPresent ? 'onSuccessContainer' : 'onSurfaceVariant'}
              tabular
            >
              {formatTime(time, project.timeZone)}
            </Text>
          </Row>
        )}
      </Row>
      {member.isPending && <StatusChip status="pendingSync" isPlain />}
    </Container>
  );
}

const styles = StyleSheet.create({
  comingRow: { paddingLeft: spacing.row, paddingRight: spacing.sm, paddingVertical: spacing.sm },
  grow: { flex: 1 },
  person: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: 56 },
  settledRow: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.row,
    paddingVertical: spacing.sm,
  },
  nameLine: { rowGap: 0 },
});
