import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, GlyphButton, ModalLayer } from '@/components/ui';

interface MediaFrameProps {
  title: string;
  onClose: () => void;
  /** Stands opposite Close. */
  aside?: ReactNode;
  /** Fixed at the bottom, under the thumb. */
  footer: ReactNode;
  children: ReactNode;
  /** It is a screen of its own, and covers nothing. */
  asScreen?: boolean;
}

/** Covers the window and leaves the form beneath it mounted. */
export function MediaFrame({ title, onClose, aside, footer, children, asScreen }: MediaFrameProps) {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const frame = (
    <View
      role={asScreen ? 'main' : undefined}
      className="flex-1 bg-page"
      style={{ paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left }}
    >
      <View className="min-h-16 flex-row items-center gap-1 px-1">
        <GlyphButton icon={X} label="Close" onPress={onClose} />
        <AppText
          role="heading"
          aria-level={asScreen ? 1 : 2}
          variant="title"
          numberOfLines={1}
          className="flex-1"
        >
          {title}
        </AppText>
        {aside}
      </View>
      <View className="flex-1">{children}</View>
      <View className="w-full max-w-column gap-3 self-center p-4">{footer}</View>
    </View>
  );
  return asScreen ? (
    frame
  ) : (
    <ModalLayer label={title} onRequestClose={onClose}>
      {frame}
    </ModalLayer>
  );
}
