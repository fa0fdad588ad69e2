import { typeScale } from '../constants/theme';
import { t } from '../i18n';
import { formatDuration, splitDuration } from '../utils/duration';
import { Text } from './Text';

/** A large "23h 30m" with small units. `variant` is 'figure' or 'display'. */
export function DurationFigure({ minutes: totalMinutes, variant = 'figure' }) {
  const { hours, minutes } = splitDuration(totalMinutes);
  const { fontSize, lineHeight } = typeScale[variant];
  const renderUnit = (unit) => (
    <Text color="onSurfaceVariant" style={{ fontSize: fontSize / 2, lineHeight, letterSpacing: 0 }}>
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
