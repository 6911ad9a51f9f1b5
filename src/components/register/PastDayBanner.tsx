import type { CalendarDay } from '@racetrack/domain';
import History from 'lucide-react-native/icons/history';
import { View } from 'react-native';
import { AppButton, AppText, Glyph } from '@/components/ui';
import { showDay } from '@/utils/format';

export function PastDayBanner({ day, onLeave }: { day: CalendarDay; onLeave: () => void }) {
  return (
    <View
      role="status"
      className="flex-row items-center gap-2.5 border-y border-monitor bg-monitorTint pl-4 pr-1"
    >
      <Glyph icon={History} tone="monitor" size={20} />
      <View className="flex-1 py-1">
        <AppText variant="label" tone="monitor" maxFontSizeMultiplier={1.4}>
          Condition as of {showDay(day)}
        </AppText>
        <AppText variant="caption" maxFontSizeMultiplier={1.4}>
          As recorded by the end of that day
        </AppText>
      </View>
      <AppButton kind="text" label="Today" spokenLabel="Back to today" onPress={onLeave} />
    </View>
  );
}
