import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { SectionHeader } from '../../components/SectionHeader';
import { Touchable } from '../../components/Touchable';
import { radii, roleSwatches, sizes } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';
import { t } from '../../i18n';

const CHECK_COLOR = '#FFFFFF';

/** Picks one of the role swatches. */
export function ColorField({ label, value, onChange }) {
  const colors = useColors();
  return (
    <Column>
      <SectionHeader title={label} />
      <Row role="radiogroup" aria-label={label} gap="xs" wrap>
        {roleSwatches.map((color, index) => (
          <Touchable
            key={color}
            role="radio"
            aria-checked={color === value}
            aria-label={t(`setup.role.colors.${index}`)}
            onPress={() => onChange(color)}
            style={[styles.option, color === value && { borderColor: colors.onSurface }]}
          >
            <View style={[styles.swatch, { backgroundColor: color }]}>
              {color === value && <Icon name="check" size={24} color={CHECK_COLOR} />}
            </View>
          </Touchable>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  option: {
    // Four a row.
    flexBasis: '22%',
    flexGrow: 1,
    padding: 3,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radii.card,
  },
  swatch: {
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
  },
});
