import { View } from 'react-native';
import { AppText, Meter } from '@/components/ui';

/** For a page's footer. `then` says what goes on once the whole file is sent. */
export function SendingMeter({ sent, then }: { sent: number; then: string }) {
  return (
    <View className="w-full gap-1.5 pb-1">
      <AppText variant="caption" tone="soft" aria-live="polite">
        {sent < 1 ? 'Sending the file…' : then}
      </AppText>
      <Meter label="File sent" fraction={sent} />
    </View>
  );
}
