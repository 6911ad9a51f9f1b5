/** expo-file-system in memory. It throws wherever the Kotlin or the Swift module does. */

const DOCUMENTS = 'file:///app/documents/';
const CACHE = 'file:///app/cache/';

type Part = string | { uri: string };
type Headers = Record<string, string>;

interface UploadOptions {
  httpMethod?: string;
  headers?: Headers;
  signal?: AbortSignal;
  onProgress?: (progress: { bytesSent: number; totalBytes: number }) => void;
}

export const disk = {
  files: new Map<string, string>(),
  folders: new Set([DOCUMENTS, CACHE]),
  /** Answers uploads and downloads. */
  network: jest.fn<
    Promise<{ status: number; body: string }>,
    [{ method: string; url: string; headers?: Headers; body?: string }]
  >(),
  /** Leaves a file in the cache, as a camera or picker does. */
  cache(name: string, content: string): string {
    disk.files.set(CACHE + name, content);
    return CACHE + name;
  },
  /** What the system may do whenever space is short. */
  clearCache(): void {
    for (const uri of disk.files.keys()) if (uri.startsWith(CACHE)) disk.files.delete(uri);
  },
};

export function resetDisk(): void {
  disk.files.clear();
  disk.folders = new Set([DOCUMENTS, CACHE]);
  disk.network.mockReset().mockRejectedValue(new Error('Unable to upload'));
}

function joined(parts: Part[]): string {
  const uri = parts.map((part) => (typeof part === 'string' ? part : part.uri).replace(/\/$/, '')).join('/');
  if (!uri.startsWith('file:///')) throw new Error(`URI is not absolute: ${uri}`);
  return uri;
}

function needParent(uri: string): void {
  if (!disk.folders.has(uri.replace(/[^/]+\/?$/, ''))) throw new Error(`The folder of ${uri} does not exist`);
}

export class Directory {
  readonly uri: string;

  constructor(...parts: Part[]) {
    this.uri = `${joined(parts)}/`;
  }

  get exists(): boolean {
    return disk.folders.has(this.uri);
  }

  create({ idempotent = false } = {}): void {
    if (this.exists && !idempotent) throw new Error(`${this.uri} already exists`);
    needParent(this.uri);
    disk.folders.add(this.uri);
  }

  delete(): void {
    if (!disk.folders.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
    for (const uri of disk.files.keys()) if (uri.startsWith(this.uri)) disk.files.delete(uri);
  }
}

export class File {
  uri: string;

  constructor(...parts: Part[]) {
    this.uri = joined(parts);
  }

  static async downloadFileAsync(
    url: string,
    to: File,
    { headers }: { headers?: Headers } = {},
  ): Promise<File> {
    const { status, body } = await disk.network({ method: 'GET', url, headers });
    if (status >= 300) throw new Error(`Unable to download: status ${status}`);
    to.create();
    to.write(body);
    return to;
  }

  get exists(): boolean {
    return disk.files.has(this.uri);
  }

  get size(): number {
    return disk.files.get(this.uri)?.length ?? 0;
  }

  get extension(): string {
    return /\.[^./]+$/.exec(this.uri)?.[0] ?? '';
  }

  textSync(): string {
    const content = disk.files.get(this.uri);
    if (content === undefined) throw new Error(`${this.uri} does not exist`);
    return content;
  }

  create({ overwrite = false } = {}): void {
    if (this.exists && !overwrite) throw new Error(`${this.uri} already exists`);
    this.write('');
  }

  write(content: string): void {
    needParent(this.uri);
    disk.files.set(this.uri, content);
  }

  delete(): void {
    this.textSync();
    disk.files.delete(this.uri);
  }

  /** Nothing has happened until it is awaited. */
  async copy(to: File): Promise<void> {
    for (let turn = 0; turn < 10; turn++) await Promise.resolve();
    const content = this.textSync();
    to.create();
    to.write(content);
  }

  async move(to: File): Promise<void> {
    await this.copy(to);
    this.delete();
    this.uri = to.uri;
  }

  /** POSTs by default, and resolves on any status. */
  async upload(url: string, { httpMethod = 'POST', headers, signal, onProgress }: UploadOptions = {}) {
    if (signal?.aborted) throw new Error('The operation was aborted.');
    const body = this.textSync();
    onProgress?.({ bytesSent: body.length / 2, totalBytes: body.length });
    return { ...(await disk.network({ method: httpMethod, url, headers, body })), headers: {} };
  }
}

export const Paths = { document: new Directory(DOCUMENTS), cache: new Directory(CACHE) };
