import { Chip } from './Chip';
import { Row } from './Layout';

/** Picks one of `options`, each `{value, label}`, from chips that wrap. */
export function RadioChips({ label, options, value, onChange }) {
  return (
    <Row wrap role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Chip
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            label={option.label}
            icon={isSelected ? 'check' : undefined}
            isSelected={isSelected}
            onPress={() => onChange(option.value)}
          />
        );
      })}
    </Row>
  );
}
