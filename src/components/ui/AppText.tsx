import { Text, type TextProps } from 'react-native';
import type { ColourToken, TextVariant } from '@/theme/tokens';
import { TEXT_STYLES } from '@/theme/typography';
import { usePalette } from '@/theme/use-palette';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: ColourToken;
}

export function AppText({ variant = 'body', tone = 'ink', style, ...rest }: AppTextProps) {
  const palette = usePalette();
  return <Text {...rest} style={[TEXT_STYLES[variant], { color: palette[tone] }, style]} />;
}
