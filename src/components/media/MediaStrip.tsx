import { MEDIUMS, type Medium } from '@racetrack/domain';
import { useState } from 'react';
import { View } from 'react-native';
import { FieldFrame } from '@/components/ui';
import { useRecordsView } from '@/hooks/use-records';
import { CaptureBar } from './CaptureBar';
import { MediaThumb } from './MediaThumb';
import { MediaViewer } from './MediaViewer';

export interface MediaStripProps {
  mediaIds: readonly string[];
  /** Gets the id of each new item, once it is safe on the device. Left out, nothing can be added. */
  onAdd?: (mediaId: string) => unknown;
  kinds?: readonly Medium[];
  label?: string;
  hint?: string;
  error?: string;
}

export function MediaStrip({ mediaIds, onAdd, kinds = MEDIUMS, label, hint, error }: MediaStripProps) {
  const records = useRecordsView();
  const [viewedId, setViewedId] = useState<string | null>(null);
  const shownIds = mediaIds.filter((id) => records.get('media', id));
  if (shownIds.length === 0 && !onAdd && !viewedId) return null;

  const strip = (
    <View className="gap-2">
      {shownIds.length > 0 && (
        <View className="flex-row flex-wrap gap-1.5">
          {shownIds.map((id) => (
            <MediaThumb key={id} mediaId={id} onPress={() => setViewedId(id)} />
          ))}
        </View>
      )}
      {onAdd && <CaptureBar kinds={kinds} onAdd={onAdd} />}
      {viewedId && (
        <MediaViewer
          mediaId={viewedId}
          among={shownIds}
          onView={setViewedId}
          onClose={() => setViewedId(null)}
        />
      )}
    </View>
  );
  return label ? (
    <FieldFrame label={label} hint={hint} error={error}>
      {strip}
    </FieldFrame>
  ) : (
    strip
  );
}
