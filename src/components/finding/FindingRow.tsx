import { counted, findingHeadline, SEVERITY_LABELS, type Finding } from '@racetrack/domain';
import { useRouter } from 'expo-router';
import { MediaThumb } from '@/components/media/MediaThumb';
import { PendingMark } from '@/components/sync/PendingMark';
import { AppText, ListRow, type RowKind } from '@/components/ui';
import { useCircuit } from '@/hooks/use-circuit';
import { useRecordsView } from '@/hooks/use-records';
import { TONES } from '@/theme/tokens';
import { dotted, showAge } from '@/utils/format';
import { SEVERITY_TONES } from './severity';

interface FindingRowProps {
  finding: Finding;
  /** An inset row stands in its asset's page, so it leaves the asset's code out. */
  kind?: RowKind;
  /** In a sheet the row only tells, since leaving would hide the form. */
  inert?: boolean;
}

export function FindingRow({ finding, kind = 'card', inert }: FindingRowProps) {
  const router = useRouter();
  const { circuit, paths } = useCircuit();
  const records = useRecordsView();
  const { id, severity, mediaIds, assetId, observedAt } = finding;
  const arePhotos = mediaIds.every((mediaId) => records.get('media', mediaId)?.kind === 'photo');
  const details = dotted(
    kind === 'card' && records.get('asset', assetId ?? '')?.code,
    mediaIds.length > 0 && counted(mediaIds.length, arePhotos ? 'photo' : 'attachment'),
    showAge(observedAt, circuit.timeZone),
  );
  return (
    <ListRow
      kind={kind}
      title={findingHeadline(finding)}
      left={mediaIds[0] && <MediaThumb mediaId={mediaIds[0]} size={48} />}
      onPress={inert ? undefined : () => router.push(paths.finding(id))}
    >
      <AppText variant="caption" tone="soft">
        <AppText variant="caption" tone={TONES[SEVERITY_TONES[severity]].ink}>
          {SEVERITY_LABELS[severity]}
        </AppText>
        {` · ${details}`}
      </AppText>
      <PendingMark recordId={id} />
    </ListRow>
  );
}
