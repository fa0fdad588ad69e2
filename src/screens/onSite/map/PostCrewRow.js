import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Layout';
import { StatusChip } from '../../../components/StatusChip';
import { Text } from '../../../components/Text';
import { spacing } from '../../../constants/theme';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useProject } from '../../../hooks/useProject';
import { t } from '../../../i18n';
import { joinDetails } from '../../../utils/joinDetails';
import { formatTime } from '../../../utils/projectTime';
import {
  countLateMinutes,
  CREW_STATUS_ICONS,
  describeWhereabouts,
  formatLateness,
  getCompanyName,
} from '../presenceText';
import { useCallPerson } from '../useCallPerson';

export function PostCrewRow({ member, now }) {
  const project = useProject();
  const callPerson = useCallPerson();
  const isLargeText = useIsLargeText();
  const lateMinutes = countLateMinutes(member, now);
  const isExpected = member.status === 'coming' && lateMinutes === 0;
  const details = joinDetails(
    getCompanyName(member.company_id, project),
    member.status === 'present'
      ? t('onSite.person.since', { time: formatTime(member.arrived_at, project.timeZone) })
      : describeWhereabouts(member, project),
  );

  const chip = (
    <>
      {lateMinutes > 0 && <StatusChip status="late" label={formatLateness(lateMinutes)} />}
      {isExpected && (
        <StatusChip
          status="coming"
          label={t('onSite.person.due', { time: formatTime(member.due_at, project.timeZone) })}
        />
      )}
      {member.status === 'no_show' && <StatusChip status="noShow" />}
    </>
  );

  return (
    <Row style={styles.row}>
      <Icon {...CREW_STATUS_ICONS[member.status]} />
      <Column gap="none" align={isLargeText ? 'flex-start' : undefined} grow>
        <Text numberOfLines={2}>{member.display_name}</Text>
        <Text variant="caption" color="onSurfaceVariant" numberOfLines={2}>
          {details}
        </Text>
        {isLargeText && chip}
      </Column>
      {!isLargeText && chip}
      {member.phone && (
        <View style={styles.callButton}>
          <IconButton
            icon="phone-outline"
            color="primaryText"
            label={t('onSite.call', { name: member.display_name })}
            onPress={() => callPerson(member)}
          />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 46, paddingVertical: spacing.xs },
  callButton: { marginRight: -spacing.md },
});
