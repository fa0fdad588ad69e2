import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { TimeRange } from '../../components/TimeRange';
import { maxFontScales } from '../../constants/theme';
import { useNow } from '../../hooks/useNow';
import { useProject } from '../../hooks/useProject';
import { t } from '../../i18n';
import { joinDetails } from '../../utils/joinDetails';
import { findClockInShift } from '../../utils/ownEntries';
import { formatDay, getDay } from '../../utils/projectTime';

const DETAIL_PROPS = {
  variant: 'input',
  color: 'onSurfaceVariant',
  maxFontSizeMultiplier: maxFontScales.headline,
};

/** Tells an arriving person where to go, and anyone without a current shift when their next one is. */
export function ShiftDirections({ shifts, isArriving }) {
  const { postById, jobRoleById, timeZone } = useProject();
  const now = useNow();
  const currentShift = isArriving ? findClockInShift(shifts, now) : null;
  const shift = currentShift ?? shifts.find((item) => Date.parse(item.starts_at) > now);

  if (!shift) {
    return isArriving ? (
      <DirectionsCard
        icon="account-question"
        title={t('kiosk.noShiftTitle')}
        detail={t('kiosk.noShiftDetail')}
      />
    ) : null;
  }

  const postName = postById.get(shift.post_id)?.name;
  const roleName = jobRoleById.get(shift.job_role_id)?.name;
  return currentShift ? (
    <DirectionsCard
      icon="map-marker"
      title={postName ? t('kiosk.goTo', { post: postName }) : t('kiosk.reportToLead')}
      detail={roleName}
      shift={shift}
    />
  ) : (
    <DirectionsCard
      icon="calendar-blank-outline"
      title={t('kiosk.nextShift', { day: formatDay(getDay(shift.starts_at, timeZone)) })}
      detail={joinDetails(roleName, postName)}
      shift={shift}
    />
  );
}

function DirectionsCard({ icon, title, detail, shift }) {
  const { timeZone } = useProject();
  return (
    <Card padded>
      <Row gap="md">
        <Icon name={icon} size={32} color="primary" />
        <Column gap="none" grow>
          <Text variant="headline" style={styles.title}>
            {title}
          </Text>
          <Row wrap style={styles.details}>
            <Text {...DETAIL_PROPS}>{detail}</Text>
            {shift && (
              <TimeRange
                {...DETAIL_PROPS}
                weight="semibold"
                start={shift.starts_at}
                end={shift.ends_at}
                timeZone={timeZone}
              />
            )}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ title: { fontSize: 20 }, details: { rowGap: 0 } });
