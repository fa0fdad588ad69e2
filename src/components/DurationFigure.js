import { Platform } from 'react-native';
import { typeScale } from '../constants/theme';
import { t } from '../i18n';
import { formatDuration, splitDuration } from '../utils/duration';
import { Text } from './Text';

/** A large "23h 30m" with small units. `variant` is 'figure' or 'display'. */
export function DurationFigure({ minutes: totalMinutes, variant = 'figure' }) {
  const { hours, minutes } = splitDuration(totalMinutes);
  const { fontSize, lineHeight } = typeScale[variant];
  // A phone applies a nested line height to the whole line; a browser adds it around the baseline.
  const unitLineHeight = Platform.OS === 'web' ? 0 : lineHeight;
  const renderUnit = (unit) => (
    <Text
      color="onSurfaceVariant"
      style={{ fontSize: fontSize / 2, lineHeight: unitLineHeight, letterSpacing: 0 }}
    >
      {unit}
    </Text>
  );
  return (
    <Text variant={variant} tabular aria-label={formatDuration(totalMinutes)}>
      {hours}
      {renderUnit(t('common.hourUnit'))} {minutes}
      {renderUnit(t('common.minuteUnit'))}
    </Text>
  );
}
