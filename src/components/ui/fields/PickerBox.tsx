import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { Keyboard } from 'react-native';
import { usePalette } from '@/theme/use-palette';
import { AppText } from '../AppText';
import { Glyph } from '../Glyph';
import { Tappable } from '../Tappable';
import { boxStyle } from '../TextBox';

interface PickerBoxProps {
  label: string;
  /** The present choice, in words. */
  shown?: string;
  placeholder: string;
  onPress: () => void;
  invalid?: boolean;
  icon?: LucideIcon;
}

/** Looks like an input and opens a picker. */
export function PickerBox({
  label,
  shown,
  placeholder,
  onPress,
  invalid,
  icon = ChevronDown,
}: PickerBoxProps) {
  return (
    <Tappable
      aria-label={`${label}: ${shown || placeholder}`}
      className="flex-row items-center gap-2 py-2"
      style={boxStyle(usePalette(), invalid)}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
    >
      <AppText tone={shown ? 'ink' : 'muted'} numberOfLines={2} className="flex-1">
        {shown || placeholder}
      </AppText>
      <Glyph icon={icon} tone="muted" size={20} />
    </Tappable>
  );
}
