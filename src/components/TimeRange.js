import { memo } from 'react';
import { getTimeRange } from '../utils/projectTime';
import { Text } from './Text';

const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';

/** Returns the raised "+1" that follows a time on a later day, or '' for the same day. */
export function formatDayOffset(dayOffset) {
  if (dayOffset <= 0) return '';
  return `\u200a⁺${String(dayOffset).replace(/\d/g, (digit) => SUPERSCRIPT_DIGITS[digit])}`;
}

/** Shows "18:00–02:00" in `timeZone`, with a raised "+1" past midnight. Other props go to Text. */
export const TimeRange = memo(function TimeRange({ start, end, timeZone, ...textProps }) {
  const { text, dayOffset } = getTimeRange(start, end, timeZone);
  return (
    <Text variant="denseTitle" tabular {...textProps}>
      {text + formatDayOffset(dayOffset)}
    </Text>
  );
});
