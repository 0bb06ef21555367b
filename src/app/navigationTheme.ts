import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import type { Theme } from '../ui/theme';

export function createNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  return {
    dark: isDark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      border: colors.separator,
      notification: colors.danger,
    },
  };
}
