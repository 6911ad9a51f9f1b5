import type {
  Account,
  ChangesPage,
  CircuitView,
  CommandName,
  LiveMessage,
  Timestamp,
} from '@racetrack/domain';

export interface SignedIn {
  token: string;
  user: Account;
}

/** Asked before each request. Null where nobody is signed in. */
export type TokenSource = () => Promise<string | null>;

/** A command on its way to the server. Sending it again under the same key changes nothing. */
export interface Write {
  key: string;
  circuitId: string;
  name: CommandName;
  input: Record<string, unknown>;
  observedAt: Timestamp;
}

export interface Acknowledgement {
  answer: unknown;
  /** A replica whose cursor has reached this holds the write. */
  seq: number;
}

export interface LiveListener {
  onMessage(message: LiveMessage): void;
  onClose(): void;
}

export interface LiveSocket {
  ping(): void;
  /** The listener hears nothing after this. */
  close(): void;
}

/** What signing in and staying in step ask of the server. A call fails with a `Refusal` or `Unreachable`. */
export interface Backend {
  requestCode(email: string): Promise<void>;
  verifyCode(email: string, code: string): Promise<SignedIn>;
  rename(name: string): Promise<Account>;
  signOut(): Promise<void>;
  listCircuits(): Promise<CircuitView[]>;
  changes(circuitId: string, after: number): Promise<ChangesPage>;
  send(write: Write): Promise<Acknowledgement>;
  openLive(circuitId: string, listener: LiveListener): LiveSocket;
}

export interface RouteRequest {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  query?: Record<string, string | number | boolean | undefined>;
  /** Sent as JSON. */
  body?: unknown;
  /** Sent as the raw body. */
  file?: Blob | Uint8Array;
  /** The share of `file` that has been sent, from 0 to 1. */
  onProgress?: (share: number) => void;
  /** The answer is text, such as CSV, in place of JSON. */
  text?: boolean;
  headers?: Record<string, string>;
  /** The server may work for long before it answers. */
  slow?: boolean;
}

/** Adds the routes that work only with a connection: files, media, passkeys, reports and the audit log. */
export interface HttpBackend extends Backend {
  request<Answer>(request: RouteRequest): Promise<Answer>;
  urlOf(path: string): string;
  /** The header for a request that something else sends, such as an upload or an image. */
  authorization(): Promise<Record<string, string>>;
}
