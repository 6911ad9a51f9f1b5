import { useEffect } from 'react';
import { AccessibilityInfo, Keyboard, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useConfirmation } from '@/store/confirmation';
import { AppButton } from './AppButton';
import { AppText } from './AppText';
import { ButtonRow } from './ButtonRow';
import { BareModal, type ModalLayerProps } from './BareModal';

/** Covers the modal or the screen that it stands in. */
function Cover({ label, onRequestClose, children }: ModalLayerProps) {
  useEffect(() => {
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(label);
  }, [label]);
  return (
    <View aria-modal onAccessibilityEscape={onRequestClose} style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}

/**
 * A yes often closes the sheet that asked. Told to dismiss a modal that still has another on it, iOS dismisses only
 * the upper one, and the lower stays to swallow every touch. Elsewhere it takes a modal to hear Back or Escape.
 */
const Layer = Platform.OS === 'ios' ? Cover : BareModal;

export function ConfirmationDialog() {
  const asked = useConfirmation((state) => state.asked);
  if (!asked) return null;
  const { title, message, confirmLabel, cancelLabel = 'Cancel', danger, answer } = asked;
  return (
    <Layer label={title} onRequestClose={() => answer(false)}>
      <View className="flex-1 items-center justify-center bg-scrim p-5">
        <View className="max-h-full w-full max-w-md gap-5 rounded-sheet border border-line bg-card p-5">
          <ScrollView contentContainerStyle={{ gap: 8 }}>
            <AppText role="heading" aria-level={2} variant="title">
              {title}
            </AppText>
            {message ? <AppText tone="soft">{message}</AppText> : null}
          </ScrollView>
          <ButtonRow>
            <AppButton grow kind="secondary" label={cancelLabel} onPress={() => answer(false)} />
            <AppButton
              grow
              kind={danger ? 'danger' : 'primary'}
              label={confirmLabel}
              onPress={() => answer(true)}
            />
          </ButtonRow>
        </View>
      </View>
    </Layer>
  );
}
