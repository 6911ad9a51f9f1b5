import {
  mayChangeMedia,
  mediaFileName,
  mediaLock,
  MEDIUM_LABELS,
  personName,
  type Media,
} from '@racetrack/domain';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Download from 'lucide-react-native/icons/download';
import ImageOff from 'lucide-react-native/icons/image-off';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { AppButton, AppText, BlankState, ButtonRow, GlyphButton, Meter, Notice } from '@/components/ui';
import { useCircuit } from '@/hooks/use-circuit';
import { useMediaSource, useUpload, useUploadLane, type Upload } from '@/hooks/use-media';
import { useRecordsView } from '@/hooks/use-records';
import { useTask } from '@/hooks/use-task';
import { handOver } from '@/services/device/hand-over';
import { dotted, showMoment } from '@/utils/format';
import { askToDeleteMedia } from './ask-to-delete';
import { showBytes } from './describe-media';
import { MediaFrame } from './MediaFrame';
import { MediaStage } from './MediaStage';

interface MediaViewerProps {
  mediaId: string;
  /** The items to step through, this one included. */
  among: readonly string[];
  onView: (mediaId: string) => void;
  onClose: () => void;
  asScreen?: boolean;
}

export function MediaViewer({ mediaId, among, onView, onClose, asScreen }: MediaViewerProps) {
  const media = useRecordsView().get('media', mediaId);
  const place = among.indexOf(mediaId);
  const paged = media && among.length > 1;
  const step = (by: number) => () => onView(among[(place + by + among.length) % among.length]!);
  const kind = media ? MEDIUM_LABELS[media.kind] : 'Media';
  return (
    <MediaFrame
      title={paged ? dotted(kind, `${place + 1} of ${among.length}`) : kind}
      onClose={onClose}
      asScreen={asScreen}
      aside={
        paged && (
          <>
            <GlyphButton icon={ChevronLeft} label="Previous" onPress={step(-1)} />
            <GlyphButton icon={ChevronRight} label="Next" onPress={step(1)} />
          </>
        )
      }
      footer={media && <Particulars media={media} onDeleted={onClose} />}
    >
      {media ? (
        <MediaStage key={mediaId} media={media} />
      ) : (
        <BlankState icon={ImageOff} title="This is no longer here" message="It may have been deleted." />
      )}
    </MediaFrame>
  );
}

function Particulars({ media, onDeleted }: { media: Media; onDeleted: () => void }) {
  const { circuit, actor } = useCircuit();
  const records = useRecordsView();
  const lane = useUploadLane();
  const source = useMediaSource(media, 'whole');
  const upload = useUpload(media);
  const lock = mediaLock(records, media);
  const mayChange = mayChangeMedia(actor, media);

  const save = useTask(() => source && handOver(source, mediaFileName(media), media.mime));
  const remove = useTask(async () => {
    if (!(await askToDeleteMedia(media.kind))) return;
    await lane.delete(media);
    onDeleted();
  });

  const inBrowser = Platform.OS === 'web';
  return (
    <>
      {upload && <UploadNotice upload={upload} onRetry={() => lane.retry(media.id)} />}
      <AppText variant="caption" tone="soft">
        {dotted(
          personName(records, media.createdBy),
          showMoment(media.createdAt, circuit.timeZone),
          showBytes(media.sizeBytes),
        )}
        {mayChange && lock ? `\n${lock}` : ''}
      </AppText>
      <ButtonRow>
        {mayChange && !lock && (
          <AppButton grow kind="danger" icon={Trash} label="Delete" busy={remove.busy} onPress={remove.run} />
        )}
        {source && (
          <AppButton
            grow
            kind="secondary"
            icon={inBrowser ? Download : Share}
            label={inBrowser ? 'Download' : 'Share'}
            busy={save.busy}
            onPress={save.run}
          />
        )}
      </ButtonRow>
    </>
  );
}

function UploadNotice({ upload, onRetry }: { upload: Upload; onRetry: () => unknown }): ReactNode {
  const { failure, progress, isHere } = upload;
  const retry = useTask(onRetry);
  if (failure)
    return (
      <Notice
        tone="failed"
        title="Upload failed"
        message={failure}
        action={{ label: 'Retry', onPress: retry.run }}
      />
    );
  if (progress !== undefined) return <Meter label="Uploading" fraction={progress} />;
  return (
    isHere && (
      <Notice
        icon={CloudUpload}
        message="Saved on this device. It uploads by itself when there is a connection."
      />
    )
  );
}
