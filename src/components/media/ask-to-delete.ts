import type { Medium } from '@racetrack/domain';
import { askToConfirm } from '@/components/ui';

export function askToDeleteMedia(kind: Medium): Promise<boolean> {
  return askToConfirm({
    title: `Delete this ${kind === 'audio' ? 'audio note' : kind}?`,
    message: 'It is deleted for everyone, and cannot be brought back.',
    confirmLabel: 'Delete',
    danger: true,
  });
}
