import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Platform, View } from 'react-native';
import { AppButton, AppText, BlankState } from '@/components/ui';
import { ThemeScope } from '@/components/ui/ThemeScope';

/** In place of a screen that threw, or whose code a browser could not fetch. Only a reload fetches it again. */
export function CrashPage({ error, retry }: ErrorBoundaryProps) {
  return (
    <ThemeScope>
      <View role="main" className="flex-1 bg-page">
        <BlankState
          icon={TriangleAlert}
          title="This screen could not be shown"
          message="Everything that you saved is still on this device."
        >
          <AppButton
            label="Try again"
            onPress={() => (Platform.OS === 'web' ? location.reload() : retry())}
          />
          <AppText selectable variant="caption" tone="muted" numberOfLines={3} className="text-center">
            {error.message}
          </AppText>
        </BlankState>
      </View>
    </ThemeScope>
  );
}
