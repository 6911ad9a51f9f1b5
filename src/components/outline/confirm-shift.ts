import { askToConfirm } from '@/components/ui';

/** Metres and sides are derived from the outline, while sectors keep the metres that were typed for them. */
export function confirmShift(title: string, confirmLabel: string): Promise<boolean> {
  const message =
    'Assets stay where they are, but their metres and sides are worked out again. Sectors keep their metres, so check them afterwards.';
  return askToConfirm({ title, message, confirmLabel });
}
