import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { askToConfirm } from '@/store/confirmation';
import { CORNERS } from '@/theme/tokens';
import { usePalette } from '@/theme/use-palette';
import { AppText } from './AppText';
import { ButtonRow } from './ButtonRow';
import { GlyphButton } from './GlyphButton';
import { ModalLayer } from './ModalLayer';
import { RevealingScroll } from './RevealingScroll';

/** The handle, and a strip of the screen behind, in dp. */
const HEADROOM = 44;
const MAX_WIDTH = 560;
const SLIDE = { duration: 180 };

interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  children: ReactNode;
  /** Stands beside the title. */
  aside?: ReactNode;
  /** Buttons, fixed at the bottom. Give each `grow`. */
  footer?: ReactNode;
  /** Closing would lose what was typed, so the user is asked first. */
  dirty?: boolean;
  /** Takes the full height and leaves scrolling to its content, as a long list needs. */
  fill?: boolean;
}

/** Open for as long as it is mounted. */
export function Sheet({ title, subtitle, onClose, children, aside, footer, dirty, fill }: SheetProps) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const screen = useWindowDimensions();
  const [roomAboveKeyboard, setRoomAboveKeyboard] = useState(screen.height);
  const maxHeight = roomAboveKeyboard - insets.top - HEADROOM;

  async function requestClose(): Promise<void> {
    const question = {
      title: 'Discard what you entered?',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
    };
    if (!dirty || (await askToConfirm({ ...question, danger: true }))) onClose();
  }

  return (
    <ModalLayer label={title} onRequestClose={requestClose}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: palette.scrim }}>
        <View className="flex-1" onLayout={(event) => setRoomAboveKeyboard(event.nativeEvent.layout.height)}>
          <View
            style={StyleSheet.absoluteFill}
            onStartShouldSetResponder={() => true}
            onResponderRelease={requestClose}
          />
          <BottomSheet
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            animationConfigs={SLIDE}
            enableContentPanningGesture={false}
            enableOverDrag={false}
            enablePanDownToClose={!dirty}
            onClose={onClose}
            handleComponent={SheetHandle}
            backgroundComponent={null}
            style={{
              marginHorizontal: Math.max(0, (screen.width - MAX_WIDTH) / 2),
              backgroundColor: palette.surface,
              boxShadow: `0 0 0 1px ${palette.line}`,
              borderTopLeftRadius: CORNERS.sheet,
              borderTopRightRadius: CORNERS.sheet,
            }}
          >
            <BottomSheetView>
              <View style={{ maxHeight, height: fill ? maxHeight : undefined, paddingBottom: insets.bottom }}>
                <View className={`flex-row items-center gap-1 pl-4 pr-1 ${subtitle ? 'pb-3' : 'pb-1'}`}>
                  <View className="flex-1">
                    <AppText
                      role="heading"
                      aria-level={2}
                      variant="title"
                      numberOfLines={2}
                      maxFontSizeMultiplier={1.4}
                    >
                      {title}
                    </AppText>
                    {subtitle ? (
                      <AppText variant="caption" tone="soft" numberOfLines={2}>
                        {subtitle}
                      </AppText>
                    ) : null}
                  </View>
                  {aside}
                  <GlyphButton icon={X} label="Close" onPress={requestClose} />
                </View>
                {fill ? (
                  <View className="flex-1 gap-2 px-4 pt-1">{children}</View>
                ) : (
                  <RevealingScroll className="gap-4 px-4 pb-4 pt-1">{children}</RevealingScroll>
                )}
                {footer ? (
                  <View className="border-t border-line px-4 py-3">
                    <ButtonRow>{footer}</ButtonRow>
                  </View>
                ) : null}
              </View>
            </BottomSheetView>
          </BottomSheet>
        </View>
      </KeyboardAvoidingView>
    </ModalLayer>
  );
}

function SheetHandle() {
  return (
    <View className="h-5 items-center justify-center">
      <View className="h-1 w-10 rounded-full bg-edge" />
    </View>
  );
}
