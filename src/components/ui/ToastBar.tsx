import { useSegments } from 'expo-router';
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

/** In dp. A toast must not cover the main action. */
const ABOVE_FOOTER = 88;
const TAB_BAR = 64;

const touches = StyleSheet.create({
  passThrough: { pointerEvents: 'box-none' },
  none: { pointerEvents: 'none' },
});

export function ToastBar() {
  const toast = useToast((state) => state.toast);
  const { bottom } = useSafeAreaInsets();
  const hasTabBar = useSegments().some((segment) => segment === '(tabs)');
  const act = useTask(() => {
    hideToast();
    return toast?.action?.onPress();
  });

  useEffect(() => {
    if (toast) AccessibilityInfo.announceForAccessibility(toast.message);
  }, [toast]);

  if (!toast) return null;
  return (
    <View
      className="absolute inset-x-4 items-center"
      style={[
        toast.action ? touches.passThrough : touches.none,
        { bottom: bottom + ABOVE_FOOTER + (hasTabBar ? TAB_BAR : 0) },
      ]}
    >
      <View
        role={toast.failed ? 'alert' : 'status'}
        className="min-h-control w-full max-w-md flex-row items-center gap-3 rounded-card border-2 border-link bg-card pl-4 pr-2"
      >
        <Glyph icon={toast.failed ? TriangleAlert : CircleCheck} tone={toast.failed ? 'failed' : 'good'} />
        <AppText className="flex-1 py-3">{toast.message}</AppText>
        {toast.action && <AppButton kind="text" label={toast.action.label} onPress={act.run} />}
      </View>
    </View>
  );
}
