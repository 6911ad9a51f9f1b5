import { DarkTheme } from 'expo-router';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { PALETTES, type PaletteName } from './tokens';
import { FONTS } from './typography';

export function paperTheme(name: PaletteName): MD3Theme {
  const base = name === 'night' ? MD3DarkTheme : MD3LightTheme;
  const palette = PALETTES[name];
  return {
    ...base,
    fonts: configureFonts({ config: { fontFamily: FONTS.regular, fontWeight: '400', letterSpacing: 0 } }),
    colors: {
      ...base.colors,
      primary: palette.accent,
      onPrimary: palette.onAccent,
      background: palette.page,
      surface: palette.surface,
      surfaceVariant: palette.raised,
      surfaceDisabled: palette.card,
      onSurface: palette.ink,
      onSurfaceVariant: palette.soft,
      onSurfaceDisabled: palette.edge,
      outline: palette.edge,
      outlineVariant: palette.line,
      error: palette.failed,
    },
  };
}

export function navigatorTheme(name: PaletteName): typeof DarkTheme {
  const palette = PALETTES[name];
  const regular = { fontFamily: FONTS.regular, fontWeight: '400' } as const;
  const strong = { ...regular, fontFamily: FONTS.strong };
  return {
    dark: name === 'night',
    fonts: { regular, medium: strong, bold: strong, heavy: strong },
    colors: {
      primary: palette.link,
      background: palette.page,
      card: palette.page,
      text: palette.ink,
      border: palette.line,
      notification: palette.accent,
    },
  };
}
