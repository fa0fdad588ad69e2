import { useState } from 'react';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { DateField } from '../../components/DateTimeFields';
import { Row } from '../../components/Layout';
import { Sheet } from '../../components/Sheet';
import { t } from '../../i18n';
import { addDays } from '../../utils/projectTime';

/** Picks any day up to `today`, or null for all: changes start long before the project's own days. */
export function DayFilterSheet({ value, today, onChange, onClose }) {
  const [pickedDay, setPickedDay] = useState(value ?? today);
  const presets = [
    { day: null, label: t('common.all') },
    { day: today, label: t('audit.today') },
    { day: addDays(today, -1), label: t('audit.yesterday') },
  ];

  function chooseDay(day) {
    onClose();
    onChange(day);
  }

  return (
    <Sheet
      title={t('audit.day')}
      onClose={onClose}
      footer={<Button label={t('audit.showDay')} onPress={() => chooseDay(pickedDay)} grow />}
    >
      <Row wrap>
        {presets.map(({ day, label }) => (
          <Chip
            key={label}
            label={label}
            isSelected={day === value}
            onPress={() => chooseDay(day)}
          />
        ))}
      </Row>
      <DateField
        label={t('audit.date')}
        dayStyle="full"
        value={pickedDay}
        maximum={today}
        onChange={setPickedDay}
      />
    </Sheet>
  );
}
