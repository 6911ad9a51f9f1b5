import { useLocalSearchParams, useRouter } from 'expo-router';
import { useCircuit } from '@/hooks/use-circuit';
import { useGoBack } from '@/hooks/use-go-back';
import { useRecordsView } from '@/hooks/use-records';
import { MediaViewer } from './MediaViewer';

/** The viewer at an address of its own. It steps through the other media of the same record. */
export function MediaScreen() {
  const { mediaId } = useLocalSearchParams<{ mediaId: string }>();
  const router = useRouter();
  const records = useRecordsView();
  const goBack = useGoBack(useCircuit().paths.home());
  const owner = records.get('media', mediaId)?.owner;
  const record = owner && records.get(owner.entity, owner.id);
  const among = !record ? [mediaId] : 'mediaIds' in record ? record.mediaIds : record.evidenceMediaIds;
  return (
    <MediaViewer
      asScreen
      mediaId={mediaId}
      among={among}
      onView={(next) => router.setParams({ mediaId: next })}
      onClose={goBack}
    />
  );
}
