import { Image } from 'expo-image';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { GlyphButton } from '@/components/ui';
import type { MediaSource } from '@/services/device/media-files-types';

const MOST_ZOOM = 8;
const STEP = 2;

interface ZoomablePhotoProps {
  source: MediaSource;
  /** Shown until the photo has loaded, and in its place when it cannot. */
  thumbnail: MediaSource | null;
  onFailure: () => void;
}

/** Zooms by pinch, by double tap, or by buttons for those in gloves. */
export function ZoomablePhoto({ source, thumbnail, onFailure }: ZoomablePhotoProps) {
  const frame = useSharedValue({ width: 0, height: 0 });
  const view = useSharedValue({ scale: 1, x: 0, y: 0 });

  /** Keeps the photo's edges from leaving the frame's. */
  function move(factor: number, byX = 0, byY = 0): void {
    'worklet';
    const before = view.get();
    const scale = clamp(before.scale * factor, 1, MOST_ZOOM);
    const spareX = (frame.get().width * (scale - 1)) / 2;
    const spareY = (frame.get().height * (scale - 1)) / 2;
    view.set({
      scale,
      x: clamp((before.x * scale) / before.scale + byX, -spareX, spareX),
      y: clamp((before.y * scale) / before.scale + byY, -spareY, spareY),
    });
  }

  const gestures = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => move(scaleChange)),
    Gesture.Pan()
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => move(1, changeX, changeY)),
    Gesture.Tap()
      .numberOfTaps(2)
      .onStart(() => move(view.get().scale > 1 ? 0 : STEP * STEP)),
  );
  const zoomed = useAnimatedStyle(() => {
    const { scale, x, y } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  const fitted = { contentFit: 'contain', draggable: false, style: StyleSheet.absoluteFill } as const;
  return (
    <View className="flex-1 overflow-hidden" onLayout={({ nativeEvent }) => frame.set(nativeEvent.layout)}>
      <GestureDetector gesture={gestures}>
        <View collapsable={false} style={{ flex: 1 }}>
          <Animated.View style={[{ flex: 1 }, zoomed]}>
            {thumbnail && <Image {...fitted} source={thumbnail} accessibilityLabel="" />}
            {/* By default the image is decoded at the size of the screen, which blurs a close look. */}
            <Image
              {...fitted}
              source={source}
              accessibilityLabel="Photo"
              allowDownscaling={false}
              onError={onFailure}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <View className="absolute bottom-3 right-4 flex-row gap-2">
        <GlyphButton kind="secondary" icon={ZoomOut} label="Zoom out" onPress={() => move(1 / STEP)} />
        <GlyphButton kind="secondary" icon={ZoomIn} label="Zoom in" onPress={() => move(STEP)} />
      </View>
    </View>
  );
}
