import {
  DarkTheme,
  DefaultTheme,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import type { Theme } from './palette';

export function paperTheme({ dark, colors, tones }: Theme): MD3Theme {
  const base = dark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    colors: {
      ...base.colors,
      primary: tones.accent.color,
      onPrimary: colors.card,
      primaryContainer: tones.accent.tint,
      onPrimaryContainer: tones.accent.color,
      secondary: tones.accent.color,
      secondaryContainer: tones.accent.tint,
      onSecondaryContainer: tones.accent.color,
      error: tones.danger.color,
      background: colors.page,
      onBackground: colors.text,
      surface: colors.card,
      onSurface: colors.text,
      surfaceVariant: colors.separator,
      onSurfaceVariant: colors.muted,
      outline: colors.muted,
      outlineVariant: colors.separator,
      backdrop: colors.scrim,
    },
  };
}

export function navigationTheme({
  dark,
  colors,
  tones,
}: Theme): NavigationTheme {
  return {
    ...(dark ? DarkTheme : DefaultTheme),
    colors: {
      primary: tones.accent.color,
      background: colors.page,
      card: colors.card,
      text: colors.text,
      border: colors.separator,
      notification: tones.danger.color,
    },
  };
}
