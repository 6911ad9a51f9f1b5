export type RequestHeaders = Record<string, string>;

/** What an image or a player loads. */
export interface MediaSource {
  uri: string;
  headers?: RequestHeaders;
}

export interface Transfer {
  url: string;
  headers: RequestHeaders;
  signal: AbortSignal;
  /** From 0 to 1. */
  onProgress: (fraction: number) => void;
}

/** Media kept on the device, as files. They go by name, because iOS moves an app's folders at each update. */
export interface MediaFiles {
  /** The size in bytes of what a camera or picker left at `uri`. */
  measure(uri: string): Promise<number>;
  /** Takes it out of the cache, which the system may clear. Resolves to its name. */
  keep(uri: string, id: string): Promise<string>;
  /** Frees what a camera or picker left, where it is not to be kept. */
  discard(uri: string): void;
  /** Null where the file is gone. */
  open(name: string): Promise<string | null>;
  remove(name: string): Promise<void>;
  /** Streams the file as a PUT. Resolves on any answer, whatever its status. */
  put(name: string, transfer: Transfer): Promise<{ status: number; body: string }>;
  /** How an image or a player reads a signed-in address. */
  remote(url: string, headers: RequestHeaders): MediaSource;
}
