import type { Media } from '@racetrack/domain';
import { Image } from 'expo-image';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText, Glyph, Tappable } from '@/components/ui';
import { useMediaSource, useUpload, type Upload } from '@/hooks/use-media';
import { useRecord } from '@/hooks/use-records';
import { MEDIUM_ICONS, mediaTitle } from './describe-media';

/** Below this many dp there is room for a picture or an icon, but not for a word under it. */
const ROOM_FOR_WORDS = 64;

interface MediaThumbProps {
  mediaId: string;
  size?: number;
  style?: StyleProp<ViewStyle>;
  /** Left out, the tile is a plain picture. */
  onPress?: () => void;
}

/** Draws nothing for media that was deleted. */
export function MediaThumb({ mediaId, ...tile }: MediaThumbProps) {
  const media = useRecord('media', mediaId);
  return media ? <Tile media={media} {...tile} /> : null;
}

function Tile({ media, size = 72, style, onPress }: { media: Media } & Omit<MediaThumbProps, 'mediaId'>) {
  const upload = useUpload(media);
  const source = useMediaSource(media, 'thumbnail');
  const title = mediaTitle(media);
  const frame = {
    'aria-label': upload ? `${title}, ${upload.failure ? 'upload failed' : 'pending'}` : title,
    className: 'overflow-hidden rounded-field border border-line bg-raised',
    style: [{ width: size, height: size }, style],
  };
  const content = (
    <>
      <View className="flex-1 items-center justify-center gap-0.5 px-1">
        <Glyph icon={MEDIUM_ICONS[media.kind]} />
        {media.kind !== 'photo' && !upload && size >= ROOM_FOR_WORDS && (
          <AppText variant="tag" tone="soft" numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {title}
          </AppText>
        )}
      </View>
      {source && (
        <Image
          source={source}
          accessibilityLabel=""
          recyclingKey={media.id}
          style={StyleSheet.absoluteFill}
        />
      )}
      {upload && <UploadMark upload={upload} worded={size >= ROOM_FOR_WORDS} />}
    </>
  );
  return onPress ? (
    <Tappable {...frame} onPress={onPress}>
      {content}
    </Tappable>
  ) : (
    <View {...frame} accessible role="img">
      {content}
    </View>
  );
}

function UploadMark({ upload: { failure, progress }, worded }: { upload: Upload; worded: boolean }) {
  if (!worded) return <View className={`h-1.5 ${failure ? 'bg-failed' : 'bg-monitor'}`} />;
  const waiting = progress === undefined ? 'Pending' : `${Math.floor(progress * 100)}%`;
  return (
    <View className={`items-center py-0.5 ${failure ? 'bg-failedTint' : 'bg-monitorTint'}`}>
      <AppText
        variant="tag"
        tone={failure ? 'failed' : 'monitor'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
      >
        {failure ? 'Failed' : waiting}
      </AppText>
    </View>
  );
}
