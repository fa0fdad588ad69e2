import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { fixedColors, radii } from '../../../constants/theme';
import { useColors } from '../../../hooks/useColors';
import { countShortage, formatShortage } from '../presenceText';
import { formatCount, formatNames, TAIL_HEIGHT } from './pinLayout';

export const MAP_SHADOW = '0 1px 4px rgba(14, 19, 25, 0.28)';

// A pin has a computed size. The post's panel shows the same facts in scalable text.
const FIXED_TEXT = { numberOfLines: 1, allowFontScaling: false };

function useCountAppearance(post) {
  const colors = useColors();
  if (countShortage(post) > 0) return { ...fixedColors.shortage, icon: 'account-alert' };
  return post.required > 0
    ? { fill: colors.successContainer, label: colors.onSuccessContainer, icon: 'check' }
    : { fill: colors.surfaceVariant, label: colors.onSurfaceVariant, icon: 'account' };
}

/** Shows "6/8" in the colour of the post's state. `isScalable` follows the device's text size. */
export function PostCount({ post, isScalable = false, style }) {
  const { fill, label, icon } = useCountAppearance(post);
  return (
    <View style={[styles.count, { backgroundColor: fill }, style]}>
      <Icon name={icon} size={12} color={label} />
      <Text
        numberOfLines={1}
        allowFontScaling={isScalable}
        variant="grid"
        weight="bold"
        color={label}
        tabular
      >
        {formatCount(post)}
      </Text>
    </View>
  );
}

function CountFace({ post }) {
  return <PostCount post={post} style={styles.raised} />;
}

function DotFace({ post }) {
  const { fill, label, icon } = useCountAppearance(post);
  return (
    <View style={[styles.dot, styles.raised, { backgroundColor: fill }]}>
      <Icon name={countShortage(post) > 0 ? 'exclamation-thick' : icon} size={11} color={label} />
    </View>
  );
}

/** `tailLeft` is the distance from the label's left edge to the post's point. */
function LabelFace({ post, tailLeft, isSelected }) {
  const { colors, dark } = useTheme();
  // A shadow does not show on the dark map.
  const restingBorderColor = dark ? colors.outlineVariant : colors.surface;
  const borderColor = isSelected ? colors.primary : restingBorderColor;
  const names = formatNames(post);
  const shortage = formatShortage(countShortage(post));
  return (
    <>
      <View style={[styles.label, styles.raised, { backgroundColor: colors.surface, borderColor }]}>
        <Row gap="xs" justify="space-between">
          <Text {...FIXED_TEXT} variant="caption" weight="semibold">
            {post.name}
          </Text>
          <PostCount post={post} />
        </Row>
        {names && (
          <Text {...FIXED_TEXT} variant="grid" color="onSurfaceVariant">
            {names}
          </Text>
        )}
        {shortage && (
          <Text {...FIXED_TEXT} variant="grid" weight="semibold" color="error">
            {shortage}
          </Text>
        )}
      </View>
      <View
        style={[styles.tail, { marginLeft: tailLeft - TAIL_HEIGHT, borderTopColor: borderColor }]}
      />
    </>
  );
}

export const FACE_BY_KIND = { label: LabelFace, count: CountFace, dot: DotFace };

const styles = StyleSheet.create({
  raised: { flex: 1, boxShadow: MAP_SHADOW },
  count: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: 19,
    paddingHorizontal: 4,
    borderRadius: radii.cell,
  },
  dot: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
  label: {
    justifyContent: 'center',
    paddingLeft: 6,
    paddingRight: 4,
    borderWidth: 2,
    borderRadius: 10,
  },
  tail: {
    width: 0,
    borderTopWidth: TAIL_HEIGHT,
    borderLeftWidth: TAIL_HEIGHT,
    borderRightWidth: TAIL_HEIGHT,
    borderLeftColor: 'transparent',
    borderRightColor: 'transparent',
  },
});
