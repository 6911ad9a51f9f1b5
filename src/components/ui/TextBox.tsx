import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { CORNERS, SIZES, TYPE_SCALE, type Palette } from '@/theme/tokens';
import { FONTS } from '@/theme/typography';
import { usePalette } from '@/theme/use-palette';

/** The box that every input is drawn in. */
export function boxStyle(palette: Palette, invalid?: boolean) {
  return {
    minHeight: SIZES.control,
    paddingLeft: 14,
    paddingRight: 14,
    borderWidth: 1,
    borderRadius: CORNERS.field,
    borderColor: invalid ? palette.failed : palette.edge,
    backgroundColor: palette.raised,
  };
}

export function typedTextStyle(palette: Palette) {
  return { color: palette.ink, fontFamily: FONTS.regular, fontSize: TYPE_SCALE.body.size };
}

const MULTILINE = { minHeight: 104, paddingTop: 14, paddingBottom: 14, textAlignVertical: 'top' } as const;

interface TextBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  invalid?: boolean;
}

export function TextBox({ invalid, style, ...rest }: TextBoxProps) {
  const palette = usePalette();
  return (
    <TextInput
      {...rest}
      aria-invalid={invalid}
      placeholderTextColor={palette.muted}
      style={[boxStyle(palette, invalid), typedTextStyle(palette), rest.multiline && MULTILINE, style]}
    />
  );
}
