import type { LucideIcon } from 'lucide-react-native';
import type { ColourToken } from '@/theme/tokens';
import { usePalette } from '@/theme/use-palette';

interface GlyphProps {
  icon: LucideIcon;
  tone?: ColourToken;
  size?: number;
}

/** An icon in a palette colour. Screen readers skip it, so words must stand beside it. */
export function Glyph({ icon: Icon, tone = 'soft', size = 22 }: GlyphProps) {
  return <Icon aria-hidden color={usePalette()[tone]} size={size} />;
}
