import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { TONES, type Tone } from '@/theme/tokens';
import { usePalette } from '@/theme/use-palette';
import { AppButton } from './AppButton';
import { AppText } from './AppText';
import { Glyph } from './Glyph';

const ICONS: Partial<Record<Tone, LucideIcon>> = { neutral: Info, info: Info, good: CircleCheck };

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => unknown };
}

export function Notice({ message, title, tone = 'info', icon, action }: NoticeProps) {
  const { ink, ground } = TONES[tone];
  return (
    <View
      role={tone === 'failed' ? 'alert' : undefined}
      className="flex-row gap-3 rounded-field p-3"
      style={{ backgroundColor: usePalette()[ground] }}
    >
      <Glyph icon={icon ?? ICONS[tone] ?? TriangleAlert} tone={ink} size={20} />
      <View className="flex-1 gap-0.5">
        {title ? (
          <AppText variant="label" tone={ink}>
            {title}
          </AppText>
        ) : null}
        <AppText variant="caption">{message}</AppText>
        {action && (
          <View className="-mb-3 -ml-2.5 items-start">
            <AppButton kind="text" {...action} />
          </View>
        )}
      </View>
    </View>
  );
}
