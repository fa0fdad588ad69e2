import { StyleSheet, useWindowDimensions } from 'react-native';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { fixedColors, maxFontScales, radii, spacing } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useNow } from '../../hooks/useNow';
import { useProject } from '../../hooks/useProject';
import { t } from '../../i18n';
import { formatRecentTime } from '../../utils/formatRecentTime';
import { getLikelyAction, getOtherAction } from '../../utils/kioskClocking';

const ACTION_ICONS = { clockIn: 'login', clockOut: 'logout' };
const MIN_WIDTH_FOR_LONG_NAME = 360;
const MAX_SHORT_NAME_LENGTH = 20;

/** A search result. Both actions are offered, because the device's `state` may be stale. */
export function PersonCard({ person, state, onClock }) {
  const { companyById, timeZone } = useProject();
  const now = useNow();
  const action = getLikelyAction(state, now);
  const otherAction = getOtherAction(action);
  const { gradient, label: labelColor } = fixedColors[action];
  const name = person.display_name;
  const isNameCramped =
    useWindowDimensions().width < MIN_WIDTH_FOR_LONG_NAME && name.length > MAX_SHORT_NAME_LENGTH;
  const isStacked = useIsLargeText() || isNameCramped;
  const Container = isStacked ? Column : Row;

  return (
    <Card style={styles.card}>
      <Container gap={isStacked ? 'none' : 'md'} align="stretch">
        <Column gap="none" grow={!isStacked} align="flex-start" style={styles.details}>
          <Text variant="headline" style={styles.name}>
            {name}
          </Text>
          <Text color="onSurfaceVariant" numberOfLines={2}>
            {companyById.get(person.company_id)?.name ?? t('common.noCompany')}
          </Text>
          <Badge
            isPlain
            tone={state.clockIn ? 'success' : 'neutral'}
            icon={state.clockIn ? 'check-circle' : 'clock-outline'}
            label={
              state.clockIn
                ? t('kiosk.inSince', { time: formatRecentTime(state.clockIn, now, timeZone) })
                : t('kiosk.notClockedIn')
            }
            style={styles.state}
          />
        </Column>
        <Column gap="none" style={!isStacked && styles.actions}>
          <Touchable
            aria-label={t(`kiosk.actionFor.${action}`, { name })}
            onPress={() => onClock(action)}
            style={[styles.largeButton, { backgroundColor: gradient[0] }]}
          >
            <Icon name={ACTION_ICONS[action]} size={24} color={labelColor} />
            <Text
              variant="title"
              color={labelColor}
              align="center"
              maxFontSizeMultiplier={maxFontScales.control}
            >
              {t(`kiosk.action.${action}`)}
            </Text>
          </Touchable>
          <Touchable
            aria-label={t(`kiosk.insteadFor.${otherAction}`, { name })}
            onPress={() => onClock(otherAction)}
            hitSlop={{ bottom: spacing.sm }}
            style={styles.smallButton}
          >
            <Text
              variant="small"
              weight="semibold"
              color="primaryText"
              align="center"
              maxFontSizeMultiplier={maxFontScales.control}
            >
              {t(`kiosk.instead.${otherAction}`)}
            </Text>
          </Touchable>
        </Column>
      </Container>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.md, paddingLeft: spacing.row, paddingRight: spacing.md },
  details: { paddingBottom: spacing.md },
  name: { fontSize: 20, lineHeight: 26, maxWidth: '100%' },
  state: { marginTop: spacing.xs, maxWidth: '100%' },
  actions: { width: 124 },
  largeButton: {
    minHeight: 74,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radii.button,
  },
  smallButton: { minHeight: 40, justifyContent: 'center' },
});
