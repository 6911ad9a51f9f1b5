import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { Glyph } from './Glyph';
import { GlyphButton } from './GlyphButton';
import { TextBox } from './TextBox';

interface SearchBoxProps {
  /** The placeholder, and what a screen reader says. */
  label: string;
  value: string;
  onChange: (text: string) => void;
  onFocus?: () => void;
  className?: string;
}

export function SearchBox({ label, value, onChange, onFocus, className = '' }: SearchBoxProps) {
  return (
    <View className={`justify-center ${className}`}>
      <TextBox
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        onFocus={onFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={{ paddingLeft: 42, paddingRight: value ? 48 : 8 }}
      />
      <View className="absolute left-3.5" style={{ pointerEvents: 'none' }}>
        <Glyph icon={Search} tone="muted" size={20} />
      </View>
      {value !== '' && (
        <View className="absolute right-0">
          <GlyphButton icon={X} label="Clear search" onPress={() => onChange('')} />
        </View>
      )}
    </View>
  );
}
