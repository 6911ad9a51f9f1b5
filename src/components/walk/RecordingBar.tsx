import { View } from 'react-native';
import { AppButton, AppText } from '@/components/ui';
import { useTask } from '@/hooks/use-task';
import type { WalkRoute } from '@/hooks/use-walk-route';
import { describeAccuracy, isPrecise } from '@/services/device/fix';

function describe({ recording, fix, problem }: WalkRoute): { live: boolean; title: string; detail: string } {
  if (!recording) return { live: false, title: 'Route paused', detail: 'Resume when you walk on.' };
  if (problem) return { live: false, title: 'Route not recording', detail: problem };
  if (!fix)
    return { live: false, title: 'Looking for your position', detail: 'You can start on the checklist.' };
  const accuracy = `GPS ${describeAccuracy(fix.accuracyM)}`;
  return isPrecise(fix)
    ? { live: true, title: 'Recording route', detail: `${accuracy} · keep this screen open` }
    : { live: false, title: 'Waiting for a better position', detail: accuracy };
}

export function RecordingBar({ route }: { route: WalkRoute }) {
  const { live, title, detail } = describe(route);
  const toggle = useTask(route.recording ? route.pause : route.resume);
  return (
    <View className="flex-row items-center gap-3">
      <View className={`h-3 w-3 rounded-full ${live ? 'bg-good' : 'border-2 border-monitor'}`} />
      <View className="flex-1">
        <AppText variant="label">{title}</AppText>
        <AppText variant="caption" tone="muted">
          {detail}
        </AppText>
      </View>
      <AppButton kind="text" label={route.recording ? 'Pause' : 'Resume'} onPress={toggle.run} />
    </View>
  );
}
