import { configureFonts, MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

// Each token is [light, dark].
const COLOR_TOKENS = {
  background: ['#F3F6FA', '#0E1319'],
  surface: ['#FFFFFF', '#19202A'],
  surfaceVariant: ['#E9EEF5', '#252E3A'],
  onSurface: ['#141B24', '#EAEFF5'],
  onSurfaceVariant: ['#4E5A69', '#AEB9C7'],
  outline: ['#768394', '#7D8A9A'],
  outlineVariant: ['#DDE3EC', '#2F3947'],
  primary: ['#1976D2', '#90CAF9'],
  onPrimary: ['#FFFFFF', '#06305E'],
  // Blue text: light `primary` reaches only 4.25 on `background`.
  primaryText: ['#125EB0', '#90CAF9'],
  primaryContainer: ['#E1EFFD', '#143A63'],
  onPrimaryContainer: ['#0D47A1', '#D3E7FD'],
  success: ['#2E7D32', '#81C784'],
  successContainer: ['#E4F4E6', '#17361F'],
  onSuccessContainer: ['#1B5E20', '#A9E0AE'],
  // Icons and borders only: light `warning` reaches 3.49 on `surface`.
  warning: ['#D96A00', '#FFB74D'],
  warningContainer: ['#FFEED3', '#402A0C'],
  onWarningContainer: ['#874100', '#FFD08A'],
  error: ['#C62828', '#FF8A85'],
  errorContainer: ['#FDE7E8', '#481A1C'],
  onErrorContainer: ['#A31B1B', '#FFB9B5'],
  inverseSurface: ['#252E3A', '#E9EEF5'],
  inverseOnSurface: ['#EAEFF5', '#141B24'],
  inversePrimary: ['#90CAF9', '#125EB0'],
  switchThumb: ['#FFFFFF', '#EAEFF5'],
  switchTrack: ['#1976D2', '#3D8FE0'],
  backdrop: ['rgba(14, 19, 25, 0.55)', 'rgba(0, 0, 0, 0.65)'],
};

/** Fills that are the same in both themes. */
export const fixedColors = {
  clockIn: { gradient: ['#1976D2', '#0D47A1'], label: '#FFFFFF' },
  clockOut: { gradient: ['#FFB74D', '#F57C00'], label: '#2B1400' },
  confirmation: { fill: '#2E7D32', label: '#FFFFFF' },
  shortage: { fill: '#C62828', label: '#FFFFFF' },
};

export const roleSwatches = [
  '#7E57C2',
  '#00897B',
  '#455A64',
  '#C2185B',
  '#8D6E63',
  '#1976D2',
  '#D96A00',
  '#689F38',
];

/** The colour tokens of each tone: a container fill, text on that fill, and an icon on a surface. */
export const tones = {
  neutral: { fill: 'surfaceVariant', text: 'onSurfaceVariant', icon: 'onSurfaceVariant' },
  primary: { fill: 'primaryContainer', text: 'onPrimaryContainer', icon: 'primaryText' },
  success: { fill: 'successContainer', text: 'onSuccessContainer', icon: 'success' },
  warning: { fill: 'warningContainer', text: 'onWarningContainer', icon: 'warning' },
  error: { fill: 'errorContainer', text: 'onErrorContainer', icon: 'error' },
};

export const fontFamilies = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export const typeScale = {
  display: { fontSize: 56, lineHeight: 60, fontFamily: fontFamilies.bold, letterSpacing: -1.5 },
  figure: { fontSize: 32, lineHeight: 36, fontFamily: fontFamilies.bold, letterSpacing: -0.6 },
  headline: { fontSize: 22, lineHeight: 28, fontFamily: fontFamilies.bold, letterSpacing: -0.4 },
  title: { fontSize: 16, lineHeight: 22, fontFamily: fontFamilies.semibold },
  denseTitle: { fontSize: 15, lineHeight: 20, fontFamily: fontFamilies.semibold },
  input: { fontSize: 16, lineHeight: 22, fontFamily: fontFamilies.regular },
  body: { fontSize: 14, lineHeight: 20, fontFamily: fontFamilies.regular },
  small: { fontSize: 13, lineHeight: 18, fontFamily: fontFamilies.regular },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: fontFamilies.regular },
  grid: { fontSize: 11, lineHeight: 15, fontFamily: fontFamilies.regular },
};

/** Body text follows the device's text size fully. Large type and control labels stop earlier. */
export const maxFontScales = { display: 1.3, figure: 1.3, headline: 1.5, control: 1.5 };

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, screen: 16, row: 14 };
export const radii = { cell: 6, chip: 8, input: 12, button: 14, card: 16, sheet: 28, round: 999 };
export const sizes = {
  touchTarget: 48,
  header: 64,
  contentWidth: 720,
  sheetWidth: 560,
  wideWindow: 900,
};

function createTheme(baseTheme, tokenIndex) {
  const colors = Object.fromEntries(
    Object.entries(COLOR_TOKENS).map(([name, values]) => [name, values[tokenIndex]]),
  );
  return {
    ...baseTheme,
    fonts: configureFonts({
      config: { fontFamily: fontFamilies.regular, fontWeight: '400', letterSpacing: 0 },
    }),
    colors: {
      ...baseTheme.colors,
      ...colors,
      onBackground: colors.onSurface,
      secondaryContainer: colors.primaryContainer,
      onSecondaryContainer: colors.onPrimaryContainer,
      elevation: Object.fromEntries(
        Object.keys(baseTheme.colors.elevation).map((level) => [level, colors.surface]),
      ),
    },
  };
}

export const lightTheme = createTheme(MD3LightTheme, 0);
export const darkTheme = createTheme(MD3DarkTheme, 1);
