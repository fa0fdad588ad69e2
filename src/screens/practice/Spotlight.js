import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { radii } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';

const RING_WIDTH = 4;
const RING_COLOR_ON_BACKDROP = '#FFFFFF';
const BACKDROP_OPACITY = 0.75;

/** Returns the SVG path of a rounded rectangle that runs just outside `target`. */
function traceRing(target, cornerRadius) {
  const radius = Math.min(cornerRadius, target.width / 2, target.height / 2) + RING_WIDTH / 2;
  const width = target.width + RING_WIDTH - 2 * radius;
  const height = target.height + RING_WIDTH - 2 * radius;
  const traceCorner = (xSign, ySign) =>
    `a${radius} ${radius} 0 0 1 ${xSign * radius} ${ySign * radius}`;
  return [
    `M${target.x - RING_WIDTH / 2 + radius} ${target.y - RING_WIDTH / 2}`,
    `h${width} ${traceCorner(1, 1)} v${height} ${traceCorner(-1, 1)}`,
    `h${-width} ${traceCorner(-1, -1)} v${-height} ${traceCorner(1, -1)} z`,
  ].join(' ');
}

/** Rings `target`, and with `isDimming` darkens the rest of `area`. Every touch passes through. */
export function Spotlight({ area, target, isRound, isDimming }) {
  const colors = useColors();
  const ring = traceRing(target, isRound ? radii.round : radii.button);
  return (
    <View aria-hidden style={styles.layer}>
      <Svg width={area.width} height={area.height}>
        {isDimming && (
          <Path
            d={`M0 0 H${area.width} V${area.height} H0 z ${ring}`}
            fill={colors.backdrop}
            fillRule="evenodd"
            opacity={BACKDROP_OPACITY}
          />
        )}
        <Path
          d={ring}
          fill="none"
          stroke={isDimming ? RING_COLOR_ON_BACKDROP : colors.warning}
          strokeWidth={RING_WIDTH}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' } });
