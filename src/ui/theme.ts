import {
  Platform,
  StyleSheet,
  useColorScheme,
  type ImageStyle,
  type TextStyle,
} from 'react-native';

const LIGHT_COLORS = {
  background: '#F5F5F8',
  surface: '#FFFFFF',
  text: '#16171D',
  textSecondary: '#5F6272',
  separator: '#E7E7ED',
  fill: '#ECECF2',
  outline: '#8B8E9E',
  accent: '#4A45D1',
  onAccent: '#FFFFFF',
  accentSubtle: '#ECEBFC',
  danger: '#BF2A2A',
  dangerSubtle: '#FDEBEA',
  success: '#17774A',
  toast: '#23242D',
  onToast: '#F2F2F6',
  toastAccent: '#BDBBFF',
  toastDanger: '#FF9088',
  scrim: 'rgba(14, 15, 19, 0.45)',
};

export type ColorName = keyof typeof LIGHT_COLORS;

const DARK_COLORS: Record<ColorName, string> = {
  background: '#0E0F13',
  surface: '#1B1C23',
  text: '#F2F2F6',
  textSecondary: '#A2A5B4',
  separator: '#2B2D37',
  fill: '#2B2D37',
  outline: '#727586',
  accent: '#A5A2FF',
  onAccent: '#14123F',
  accentSubtle: '#29284A',
  danger: '#FF9088',
  dangerSubtle: '#43201F',
  success: '#5FD39A',
  toast: '#383A47',
  onToast: '#F2F2F6',
  toastAccent: '#BDBBFF',
  toastDanger: '#FF9088',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
}

export const LIGHT_THEME: Theme = { isDark: false, colors: LIGHT_COLORS };
export const DARK_THEME: Theme = { isDark: true, colors: DARK_COLORS };

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { control: 12, button: 16, card: 18, sheet: 24, pill: 999 } as const;
export const MIN_TOUCH_SIZE = Platform.OS === 'android' ? 48 : 44;

/** The longest interval between the taps of a double tap. */
export const DOUBLE_TAP_MS = 450;

export const SHADOW = {
  raised: '0 1px 3px rgba(14, 15, 19, 0.12)',
  floating: '0 8px 24px rgba(14, 15, 19, 0.24)',
} as const;

export const TYPOGRAPHY = StyleSheet.create({
  largeTitle: { fontSize: 32, lineHeight: 38, fontWeight: '700', letterSpacing: -0.6 },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: -0.3 },
  headline: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 17, lineHeight: 22 },
  subheadStrong: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  subhead: { fontSize: 15, lineHeight: 20 },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18 },
});

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}

/** Builds a style sheet once per theme and returns the hook that picks the current one. */
export function createThemedStyles<Styles extends Record<string, TextStyle | ImageStyle>>(
  buildStyles: (theme: Theme) => Styles,
) {
  const lightStyles = StyleSheet.create<Styles>(buildStyles(LIGHT_THEME));
  const darkStyles = StyleSheet.create<Styles>(buildStyles(DARK_THEME));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
