import { getTimeRange } from '../utils/projectTime';
import { Text } from './Text';

const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';

/** Shows "18:00–02:00" in `timeZone`, with a raised "+1" past midnight. Other props go to Text. */
export function TimeRange({ start, end, timeZone, ...textProps }) {
  const { text, dayOffset } = getTimeRange(start, end, timeZone);
  const raisedOffset = String(dayOffset).replace(/\d/g, (digit) => SUPERSCRIPT_DIGITS[digit]);
  return (
    <Text variant="denseTitle" tabular {...textProps}>
      {dayOffset > 0 ? `${text}\u200a⁺${raisedOffset}` : text}
    </Text>
  );
}
