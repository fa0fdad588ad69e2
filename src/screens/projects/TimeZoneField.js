import { useMemo } from 'react';
import { SelectField } from '../../components/SelectField';
import { Text } from '../../components/Text';
import { useNow } from '../../hooks/useNow';
import { t } from '../../i18n';
import { formatTime, formatUtcOffset } from '../../utils/projectTime';
import { isSupportedTimeZone, listTimeZoneOptions } from '../../utils/timeZones';

export function TimeZoneField({ value, ...fieldProps }) {
  const now = useNow();
  const options = useMemo(
    () =>
      listTimeZoneOptions(value).map((option) => ({
        ...option,
        trailing: <UtcOffset timeZone={option.value} />,
      })),
    [value],
  );
  const hint =
    isSupportedTimeZone(value) &&
    t('projects.zoneHint', { time: formatTime(now, value), offset: formatUtcOffset(now, value) });
  return (
    <SelectField
      {...fieldProps}
      label={t('projects.timeZone')}
      icon="earth"
      {...{ value, options, hint }}
    />
  );
}

/** Each offset needs its own Intl.DateTimeFormat, so only the mounted rows compute theirs. */
function UtcOffset({ timeZone }) {
  const now = useNow();
  if (!isSupportedTimeZone(timeZone)) return null;
  return (
    <Text variant="small" color="onSurfaceVariant" tabular>
      {formatUtcOffset(now, timeZone)}
    </Text>
  );
}
