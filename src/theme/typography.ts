import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Platform, StyleSheet, type TextStyle } from 'react-native';
import { TYPE_SCALE, type TextVariant } from './tokens';

export const FONT_FILES = { Inter_400Regular, Inter_600SemiBold };

/** A browser draws text before the font file arrives, so it needs a face to fall back on. */
const family = (name: keyof typeof FONT_FILES): string =>
  Platform.OS === 'web' ? `${name}, system-ui, sans-serif` : name;

export const FONTS = { regular: family('Inter_400Regular'), strong: family('Inter_600SemiBold') };

export const TEXT_STYLES = StyleSheet.create(
  Object.fromEntries(
    Object.entries(TYPE_SCALE).map(([variant, { size, leading, strong }]) => [
      variant,
      { fontFamily: strong ? FONTS.strong : FONTS.regular, fontSize: size, lineHeight: leading },
    ]),
  ) as Record<TextVariant, TextStyle>,
);
