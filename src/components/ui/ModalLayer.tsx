import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { BareModal, type ModalLayerProps } from './BareModal';
import { Overlays } from './Overlays';

/** A modal in which gestures, toasts and confirmations work. */
export function ModalLayer({ children, ...modal }: ModalLayerProps) {
  return (
    <BareModal {...modal}>
      <GestureHandlerRootView style={{ flex: 1 }}>
        {children}
        <Overlays />
      </GestureHandlerRootView>
    </BareModal>
  );
}
