export type CaptureDevice = 'camera' | 'microphone';

/** `unasked` means that asking would show the system's question. */
export type Access = 'granted' | 'unasked' | 'denied';

export interface CaptureAccess {
  /** Never shows a question. */
  check(device: CaptureDevice): Promise<Access>;
  /** Resolves to whether the device may now be used. */
  ask(device: CaptureDevice): Promise<boolean>;
  /** Absent in a browser, which lets no page open its settings. */
  openSettings?: () => Promise<void>;
}
