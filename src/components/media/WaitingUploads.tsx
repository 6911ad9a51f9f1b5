import Trash from 'lucide-react-native/icons/trash';
import { View } from 'react-native';
import { AppButton, AppText, GlyphButton, ListRow, Meter, SectionTitle } from '@/components/ui';
import { useUpload, useUploadLane, useWaitingCaptures } from '@/hooks/use-media';
import { useTask } from '@/hooks/use-task';
import type { Announcement } from '@/services/media/captures';
import { dotted } from '@/utils/format';
import { askToDeleteMedia } from './ask-to-delete';
import { MEDIUM_ICONS, mediaTitle, showBytes } from './describe-media';

/** The files that this device has yet to upload, for one circuit or for all. */
export function WaitingUploads({ circuitId }: { circuitId?: string }) {
  const captures = useWaitingCaptures(circuitId);
  if (captures.length === 0) return null;
  return (
    <View className="gap-2">
      <SectionTitle title="Uploads" />
      {captures.map(({ media }) => (
        <UploadRow key={media.id} media={media} />
      ))}
    </View>
  );
}

function UploadRow({ media }: { media: Announcement }) {
  const lane = useUploadLane();
  const { progress, failure } = useUpload({ id: media.id, uploadState: 'pending' }) ?? {};
  const retry = useTask(() => lane.retry(media.id));
  const remove = useTask(async () => (await askToDeleteMedia(media.kind)) && lane.delete(media));
  const title = mediaTitle(media);
  const state = failure ? 'Failed' : progress === undefined ? 'Waiting' : 'Uploading';
  return (
    <ListRow
      icon={MEDIUM_ICONS[media.kind]}
      title={title}
      subtitle={dotted(state, showBytes(media.sizeBytes))}
      right={<GlyphButton icon={Trash} label={`Remove ${title}`} onPress={remove.run} />}
    >
      {progress !== undefined && <Meter label={`Uploading ${title}`} fraction={progress} />}
      {failure && (
        <View className="items-start gap-2">
          <AppText variant="caption" tone="failed">
            {failure}
          </AppText>
          <AppButton kind="secondary" label="Retry" spokenLabel={`Retry ${title}`} onPress={retry.run} />
        </View>
      )}
    </ListRow>
  );
}
