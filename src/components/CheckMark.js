import { Icon } from './Icon';

/** The box of a row that has `role="checkbox"` and `aria-checked`. */
export function CheckMark({ isChecked }) {
  return (
    <Icon
      name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
      size={24}
      color={isChecked ? 'primary' : 'outline'}
    />
  );
}
