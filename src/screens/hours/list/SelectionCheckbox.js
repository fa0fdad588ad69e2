import { StyleSheet } from 'react-native';
import { CheckMark } from '../../../components/CheckMark';
import { Touchable } from '../../../components/Touchable';
import { sizes } from '../../../constants/theme';
import { t } from '../../../i18n';

export function SelectionCheckbox({ label, isChecked, onPress }) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      aria-label={label}
      onPress={() => onPress()}
      style={styles.checkbox}
    >
      <CheckMark isChecked={isChecked} />
    </Touchable>
  );
}

export function EntryCheckbox({ entry, selection }) {
  return (
    <SelectionCheckbox
      label={t('hours.select', { name: entry.display_name })}
      isChecked={selection.isSelected(entry)}
      onPress={() => selection.toggleEntry(entry)}
    />
  );
}

const styles = StyleSheet.create({
  checkbox: {
    width: sizes.touchTarget,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
