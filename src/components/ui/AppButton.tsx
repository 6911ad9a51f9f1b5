import type { LucideIcon } from 'lucide-react-native';
import { Button as PaperButton } from 'react-native-paper';
import { CORNERS, SIZES, type ColourToken } from '@/theme/tokens';
import { TEXT_STYLES } from '@/theme/typography';
import { usePalette } from '@/theme/use-palette';
import { Glyph } from './Glyph';

const KINDS = {
  primary: { mode: 'contained', ink: 'onAccent', ground: 'accent', border: 'accent' },
  secondary: { mode: 'outlined', ink: 'ink', ground: 'raised', border: 'edge' },
  danger: { mode: 'outlined', ink: 'failed', ground: 'failedTint', border: 'failed' },
  text: { mode: 'text', ink: 'link', ground: null, border: null },
} as const satisfies Record<string, { mode: string; ink: ColourToken; ground: unknown; border: unknown }>;

/** Paper pulls its icon 16 dp into the label's margin. */
const BESIDE_ICON = 23;

interface AppButtonProps {
  label: string;
  onPress: () => unknown;
  kind?: keyof typeof KINDS;
  icon?: LucideIcon;
  busy?: boolean;
  disabled?: boolean;
  /** Shares a row's spare width. */
  grow?: boolean;
  /** What a screen reader says, where the label alone is not enough. */
  spokenLabel?: string;
}

export function AppButton(props: AppButtonProps) {
  const { label, onPress, kind = 'primary', icon, busy, disabled, grow, spokenLabel } = props;
  const palette = usePalette();
  const { mode, ink, ground, border } = KINDS[kind];
  const padding = ground ? 16 : 10;
  return (
    <PaperButton
      mode={mode}
      accessibilityLabel={spokenLabel ?? label}
      onPress={() => busy || onPress()}
      loading={busy}
      disabled={disabled}
      icon={icon && (() => <Glyph icon={icon} tone={disabled ? 'edge' : ink} size={20} />)}
      textColor={palette[ink]}
      // The default wash is in the label's colour, and would lower its contrast.
      rippleColor={`${palette.ink}1F`}
      buttonColor={ground ? palette[ground] : undefined}
      maxFontSizeMultiplier={1.5}
      style={[
        { borderRadius: CORNERS.card, maxWidth: '100%', flexGrow: grow ? 1 : 0 },
        border && { borderWidth: 1, borderColor: palette[disabled ? 'line' : border] },
      ]}
      contentStyle={{
        minHeight: ground ? SIZES.control - 2 : SIZES.target,
      }}
      labelStyle={[
        TEXT_STYLES.strong,
        { marginLeft: icon || busy ? BESIDE_ICON : padding, marginRight: padding },
      ]}
    >
      {label}
    </PaperButton>
  );
}
