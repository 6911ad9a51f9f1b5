import type { Medium } from '@racetrack/domain';
import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Mic from 'lucide-react-native/icons/mic';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Video from 'lucide-react-native/icons/video';
import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import { AppText, Glyph, Tappable } from '@/components/ui';
import { askForAccess, useDeniedDevices } from '@/hooks/use-capture-access';
import { useAddMedia } from '@/hooks/use-media';
import { useTask } from '@/hooks/use-task';
import type { CaptureDevice } from '@/services/device/capture-access-types';
import { pickAttachments, pickFromLibrary, type Intake } from '@/services/device/media-pickers';
import { holdSavesFor } from '@/store/form-work';
import { AccessHint } from './AccessHint';
import { CameraModal } from './CameraModal';
import { RecorderModal } from './RecorderModal';

type Tool = 'photo' | 'video' | 'audio' | 'library' | 'file';

const TOOLS: Record<
  Tool,
  { name: string; word: string; icon: LucideIcon; kind: Medium; needs?: CaptureDevice }
> = {
  photo: { name: 'Take photo', word: 'Photo', icon: Camera, kind: 'photo', needs: 'camera' },
  video: { name: 'Record video', word: 'Video', icon: Video, kind: 'video', needs: 'camera' },
  audio: { name: 'Record audio', word: 'Audio', icon: Mic, kind: 'audio', needs: 'microphone' },
  library: { name: 'Choose from library', word: 'Library', icon: Images, kind: 'photo' },
  file: { name: 'Attach file', word: 'File', icon: Paperclip, kind: 'file' },
};

interface CaptureBarProps {
  kinds: readonly Medium[];
  onAdd: (mediaId: string) => unknown;
}

export function CaptureBar({ kinds, onAdd }: CaptureBarProps) {
  const denied = useDeniedDevices();
  const addMedia = useAddMedia();
  const [open, setOpen] = useState<Tool | null>(null);
  const close = (): void => setOpen(null);

  async function add(intake: Intake): Promise<void> {
    await onAdd(await addMedia(intake));
  }

  /** One file that is refused does not cost the others. */
  async function addAll(intakes: Intake[]): Promise<void> {
    const failures: unknown[] = [];
    for (const intake of intakes) await add(intake).catch((failure: unknown) => failures.push(failure));
    if (failures.length > 0) throw failures[0];
  }

  const start = useTask(async (tool: Tool) => {
    Keyboard.dismiss();
    const { needs } = TOOLS[tool];
    if (needs) {
      if (!(await askForAccess(needs))) return;
      // Without the microphone, a video is still worth having.
      if (tool === 'video' && !denied.microphone) await askForAccess('microphone');
      return setOpen(tool);
    }
    const intakes = await (tool === 'file' ? pickAttachments() : pickFromLibrary(kinds.includes('video')));
    setOpen(tool);
    await holdSavesFor(addAll(intakes)).finally(close);
  });

  const wanted = (Object.keys(TOOLS) as Tool[]).filter((tool) => kinds.includes(TOOLS[tool].kind));
  const missing = (tool: Tool): CaptureDevice[] => {
    const { needs } = TOOLS[tool];
    return needs && denied[needs] ? [needs] : [];
  };
  return (
    <>
      <View className="max-w-md flex-row gap-1.5">
        {wanted
          .filter((tool) => missing(tool).length === 0)
          .map((tool) => (
            <ToolButton key={tool} tool={tool} disabled={start.busy} onPress={() => start.run(tool)} />
          ))}
      </View>
      <AccessHint denied={[...new Set(wanted.flatMap(missing))]} />
      {(open === 'photo' || open === 'video') && (
        <CameraModal
          kind={open}
          withSound={open === 'video' && !denied.microphone}
          onCapture={add}
          onClose={close}
        />
      )}
      {open === 'audio' && <RecorderModal onCapture={add} onClose={close} />}
      {(open === 'library' || open === 'file') && (
        <AppText role="status" variant="caption" tone="soft">
          Adding…
        </AppText>
      )}
    </>
  );
}

function ToolButton({ tool, disabled, onPress }: { tool: Tool; disabled: boolean; onPress: () => void }) {
  const { name, word, icon } = TOOLS[tool];
  return (
    <Tappable
      aria-label={name}
      disabled={disabled}
      onPress={onPress}
      className={`max-w-28 flex-1 items-center justify-center gap-1 rounded-field border border-dashed border-edge py-2.5 ${disabled ? 'opacity-30' : ''}`}
    >
      <Glyph icon={icon} tone="link" size={24} />
      <AppText variant="tag" tone="soft" numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {word}
      </AppText>
    </Tappable>
  );
}
