import { askToConfirm } from '@/components/ui';

/** "1:05". */
export function showClock(seconds: number): string {
  const whole = Math.floor(seconds);
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`;
}

export function askToDiscardRecording(): Promise<boolean> {
  return askToConfirm({
    title: 'Discard this recording?',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep recording',
    danger: true,
  });
}
