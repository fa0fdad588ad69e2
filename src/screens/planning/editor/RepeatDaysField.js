import { Chip } from '../../../components/Chip';
import { FieldMessage } from '../../../components/FieldFrame';
import { Column, Row } from '../../../components/Layout';
import { SectionHeader } from '../../../components/SectionHeader';
import { t } from '../../../i18n';
import { formatDay } from '../../../utils/projectTime';

// "Mon 5" names one day only within four weeks.
const MAX_DAYS_WITHOUT_MONTH = 27;

/** Picks any number of `days`. */
export function RepeatDaysField({ days, value, onChange, error }) {
  const hasEveryDay = days.every((day) => value.includes(day));
  const dayStyle = days.length > MAX_DAYS_WITHOUT_MONTH ? 'dayMonth' : 'short';

  function toggleDay(day) {
    onChange(value.includes(day) ? value.filter((other) => other !== day) : [...value, day]);
  }

  return (
    <Column>
      <SectionHeader title={t('planning.editor.repeat')} />
      <Row wrap>
        <DayChip
          label={t('planning.editor.everyDay')}
          isSelected={hasEveryDay}
          onPress={() => onChange(hasEveryDay ? [] : days)}
        />
        {days.map((day) => (
          <DayChip
            key={day}
            label={formatDay(day, dayStyle)}
            aria-label={formatDay(day, 'long')}
            isSelected={value.includes(day)}
            onPress={() => toggleDay(day)}
          />
        ))}
      </Row>
      <FieldMessage error={error} />
    </Column>
  );
}

function DayChip(chipProps) {
  return <Chip {...chipProps} role="checkbox" aria-checked={chipProps.isSelected} />;
}
