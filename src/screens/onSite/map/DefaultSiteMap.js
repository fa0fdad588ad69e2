import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

const WIDTH = 712;
const HEIGHT = 804;
export const DEFAULT_MAP_ASPECT_RATIO = WIDTH / HEIGHT;

// The heights at which the quay meets the left and the right edge.
const LEFT_SHORE_Y = 168;
const RIGHT_SHORE_Y = 514;
const SURROUNDINGS_SIZE = 3000;

const LIGHT_PALETTE = {
  water: '#C1DEF4',
  ground: '#EDE9E2',
  shore: '#BBB3A4',
  grass: '#D5E9CC',
  field: '#C2DDB5',
  tree: '#A6CD99',
  path: '#F7F3E9',
  pier: '#E2D0B2',
  canvas: '#FFFFFF',
  seam: '#B3BDCA',
  structure: '#505F7A',
  roof: '#7887A1',
  container: '#BA9C86',
  fence: '#8E98A5',
};
const DARK_PALETTE = {
  water: '#12293F',
  ground: '#262B31',
  shore: '#4A4F55',
  grass: '#1F3527',
  field: '#27432F',
  tree: '#33583B',
  path: '#3B4240',
  pier: '#54493A',
  canvas: '#8793A3',
  seam: '#566273',
  structure: '#4A5972',
  roof: '#6A7993',
  container: '#7D6655',
  fence: '#66717F',
};

const SHORE = `M0 ${LEFT_SHORE_Y}H432L478 205H642L668 230V480L712 ${RIGHT_SHORE_Y}`;
const FOOTPATHS =
  'M339 786V612Q339 570 298 570H205Q168 570 168 532V430M339 612Q339 585 372 566L430 534Q456 518 456 482' +
  'V318Q456 280 500 268Q556 254 554 220M400 548Q584 530 584 640V786M456 446H545M190 570V680H152';
const TREES =
  '416,223,15 412,263,11 47,478,17 76,504,13 44,526,13 507,519,13 602,522,15 642,555,16 664,602,13 533,602,11 222,738,15 470,752,13'
    .split(' ')
    .map((tree) => tree.split(',').map(Number));
const TENTS = [
  [240, 504, 122, 48],
  [516, 132, 74, 42],
  ...[212, 246, 281, 315].map((y) => [335, y, 49, 27]),
];

export function useMapPalette() {
  return useTheme().dark ? DARK_PALETTE : LIGHT_PALETTE;
}

/** A harbour festival ground, for projects without a map of their own. It fills its parent. */
export const DefaultSiteMap = memo(function DefaultSiteMap() {
  const palette = useMapPalette();
  const ground = { backgroundColor: palette.ground };
  return (
    <>
      <View style={[styles.surroundings, styles.leftSurroundings, ground]} />
      <View style={[styles.surroundings, styles.rightSurroundings, ground]} />
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`} style={styles.drawing}>
        <Terrain palette={palette} />
        <Structures palette={palette} />
      </Svg>
    </>
  );
});

function Terrain({ palette }) {
  return (
    <G>
      <Path d={`${SHORE}V${HEIGHT}H0Z`} fill={palette.ground} />
      <Path d={SHORE} fill="none" stroke={palette.shore} strokeWidth={3} />
      <Path d="M26 194H422L468 230H630L642 242V492L690 530V774H26Z" fill={palette.grass} />
      <Rect x={496} y={120} width={114} height={89} fill={palette.pier} />
      <Path
        d={FOOTPATHS}
        fill="none"
        stroke={palette.path}
        strokeWidth={27}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path d="M96 326H240L288 414Q168 478 48 414Z" fill={palette.field} />
      <Path
        d="M22 190V778H693V534"
        fill="none"
        stroke={palette.fence}
        strokeWidth={3}
        strokeDasharray="8 7"
      />
      {TREES.map(([x, y, radius]) => (
        <Circle key={`${x},${y}`} cx={x} cy={y} r={radius} fill={palette.tree} />
      ))}
    </G>
  );
}

function Structures({ palette }) {
  return (
    <G>
      <Path
        d="M84 268H252V308L234 329H102L84 308ZM554 406H627V486H554L540 470V422Z"
        fill={palette.structure}
      />
      <Path
        d="M106 279H230V304H106ZM576 421H613V472H576ZM62 669H84V730H62ZM120 669H142V730H120Z"
        fill={palette.roof}
      />
      <Rect x={91} y={669} width={22} height={61} fill={palette.container} />
      <Rect x={299} y={767} width={80} height={20} rx={4} fill={palette.structure} />
      <Rect x={556} y={767} width={55} height={20} rx={4} fill={palette.structure} />
      <G fill={palette.canvas} stroke={palette.seam} strokeWidth={2} strokeLinejoin="round">
        <Path d="M357 132H406Q418 134 424 145Q418 156 406 158H357ZM624 158H662Q674 160 679 171Q674 182 662 184H624Z" />
        {TENTS.map(([x, y, width, height]) => (
          <Path key={y} d={getTentPath(width, height)} transform={`translate(${x} ${y})`} />
        ))}
      </G>
    </G>
  );
}

function getTentPath(width, height) {
  const ridge = height / 2;
  return (
    `M0 0H${width}V${height}H0ZM0 0L${ridge} ${ridge}L0 ${height}` +
    `M${width} ${height}L${width - ridge} ${ridge}L${width} 0M${ridge} ${ridge}H${width - ridge}`
  );
}

// The land continues past the drawing, so the map has no visible edge in a wide window.
const styles = StyleSheet.create({
  drawing: { position: 'absolute' },
  surroundings: { position: 'absolute', bottom: -SURROUNDINGS_SIZE },
  leftSurroundings: {
    top: `${(100 * LEFT_SHORE_Y) / HEIGHT}%`,
    left: -SURROUNDINGS_SIZE,
    right: '50%',
  },
  rightSurroundings: {
    top: `${(100 * RIGHT_SHORE_Y) / HEIGHT}%`,
    left: '40%',
    right: -SURROUNDINGS_SIZE,
  },
});
