import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';
import { fixedColors, maxFontScales, radii, spacing } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';
import { useNow } from '../../hooks/useNow';
import { useProject } from '../../hooks/useProject';
import { t } from '../../i18n';
import { formatRecentTime } from '../../utils/formatRecentTime';

const MAX_LARGE_NAME_LENGTH = 30;

const SUCCESS = { ...fixedColors.confirmation, icon: 'check-bold' };
const DEPARTURE = {
  fill: fixedColors.clockOut.gradient[0],
  label: fixedColors.clockOut.label,
  icon: 'logout',
};
const WARNING = {
  fill: 'warningContainer',
  label: 'onWarningContainer',
  icon: 'exclamation-thick',
};
const FAILURE = { ...fixedColors.shortage, icon: 'close-thick' };
const APPEARANCE_BY_RESULT = {
  clockedIn: SUCCESS,
  clockedOut: DEPARTURE,
  alreadyIn: WARNING,
  alreadyOut: WARNING,
  unmatched: WARNING,
  keptForReview: WARNING,
  refused: FAILURE,
  notSaved: FAILURE,
  unknownBadge: FAILURE,
};

export const isFailure = (name) => APPEARANCE_BY_RESULT[name] === FAILURE;

/** `name` is a result of describeResult. */
export function ResultBanner({ name, personName, time, hasIcon }) {
  const colors = useColors();
  const { timeZone } = useProject();
  const now = useNow();
  const { fill, label, icon } = APPEARANCE_BY_RESULT[name];
  const title = personName ?? t('kiosk.unknownBadge');
  const message = t(`kiosk.results.${name}`);
  const timeText = time ? formatRecentTime(time, now, timeZone) : '';
  const announcement = `${title}. ${message} ${timeText}`.trim();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);

  return (
    <Column
      accessible
      role="status"
      aria-label={announcement}
      align="center"
      justify="center"
      style={[styles.banner, { backgroundColor: colors[fill] ?? fill }]}
    >
      {hasIcon && (
        <View style={[styles.disc, { backgroundColor: colors[label] ?? label }]}>
          <Icon name={icon} size={52} color={fill} />
        </View>
      )}
      <Text
        variant={title.length > MAX_LARGE_NAME_LENGTH ? 'headline' : 'figure'}
        color={label}
        align="center"
      >
        {title}
      </Text>
      <Column gap="none" align="center">
        <Text
          variant="input"
          color={label}
          align="center"
          maxFontSizeMultiplier={maxFontScales.figure}
          style={styles.message}
        >
          {message}
        </Text>
        {time && (
          <Text
            variant={timeText.length > 'HH:MM'.length ? 'figure' : 'display'}
            color={label}
            tabular
          >
            {timeText}
          </Text>
        )}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  banner: { flexGrow: 1, padding: spacing.lg, borderRadius: radii.sheet },
  disc: {
    width: 88,
    height: 88,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.xs,
  },
  message: { fontSize: 20, lineHeight: 28 },
});
