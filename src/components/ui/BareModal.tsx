import type { ReactNode } from 'react';
// eslint-disable-next-line @typescript-eslint/no-restricted-imports -- The one modal, which waits its turn.
import { Modal, Platform } from 'react-native';
import { createLayerStack } from './layer-stack';
import { ThemeScope } from './ThemeScope';
import { useTurnToPresent } from './use-turn-to-present';

const useIsUppermost = createLayerStack();

export interface ModalLayerProps {
  /** What a screen reader calls it. */
  label: string;
  /** Escape, or Android's Back. */
  onRequestClose: () => void;
  children: ReactNode;
}

/** Covers the window while it is mounted. Unlike a portal, it keeps its parent's React context and holds the focus. */
export function BareModal({ label, onRequestClose, children }: ModalLayerProps) {
  const isCovered = !useIsUppermost();
  return (
    <Modal
      visible={useTurnToPresent()}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      // In a browser a covered modal loses its role, yet stays in a screen reader's reach.
      aria-hidden={Platform.OS === 'web' && isCovered}
      onRequestClose={onRequestClose}
    >
      <ThemeScope>{children}</ThemeScope>
    </Modal>
  );
}
