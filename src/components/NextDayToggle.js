import { t } from '../i18n';
import { Badge } from './Badge';
import { Touchable } from './Touchable';

/** The "+1 day" accessory of an end time's TimeField. */
export function NextDayToggle({ value, onChange }) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={value}
      aria-label={t('common.nextDay')}
      hitSlop={12}
      onPress={() => onChange(!value)}
    >
      <Badge
        tone={value ? 'primary' : 'neutral'}
        isPlain={!value}
        label={t(value ? 'common.nextDay' : 'common.sameDay')}
      />
    </Touchable>
  );
}
