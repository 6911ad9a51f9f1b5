import { create } from 'zustand';

export interface Toast {
  message: string;
  failed?: boolean;
  action?: { label: string; onPress: () => unknown };
}

const BRIEF_MS = 3500;
/** Long enough to read a failure, or to take off a glove and tap Undo. */
const LONG_MS = 9000;

let timer: ReturnType<typeof setTimeout> | undefined;

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(message: string, options: Omit<Toast, 'message'> = {}): void {
  clearTimeout(timer);
  timer = setTimeout(hideToast, options.action || options.failed ? LONG_MS : BRIEF_MS);
  useToast.setState({ toast: { message, ...options } });
}

export function hideToast(): void {
  clearTimeout(timer);
  useToast.setState({ toast: null });
}
