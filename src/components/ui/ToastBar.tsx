import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTask } from '@/hooks/use-task';
import { hideToast, useToast } from '@/store/toast';
import { AppButton } from './AppButton';
import { AppText } from './AppText';
import { Glyph } from './Glyph';

const BRIEF_MS = 3500;
/** Long enough to read a failure, or to take off a glove and tap Undo. */
const LONG_MS = 9000;
const ABOVE_FOOTER = 88;

const touches = StyleSheet.create({
  passThrough: { pointerEvents: 'box-none' },
  none: { pointerEvents: 'none' },
});

export function ToastBar() {
  const toast = useToast((state) => state.toast);
  const { bottom } = useSafeAreaInsets();
  const act = useTask(() => {
    hideToast();
    return toast?.action?.onPress();
  });

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, toast.action || toast.failed ? LONG_MS : BRIEF_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <View
      className="absolute inset-x-4 items-center"
      style={[toast.action ? touches.passThrough : touches.none, { bottom: bottom + ABOVE_FOOTER }]}
    >
      <View
        role={toast.failed ? 'alert' : 'status'}
        className="min-h-control w-full max-w-md flex-row items-center gap-3 rounded-card border border-edge bg-raised pl-4 pr-2"
      >
        <Glyph icon={toast.failed ? TriangleAlert : CircleCheck} tone={toast.failed ? 'failed' : 'good'} />
        <AppText className="flex-1 py-3">{toast.message}</AppText>
        {toast.action && <AppButton kind="text" label={toast.action.label} onPress={act.run} />}
      </View>
    </View>
  );
}
