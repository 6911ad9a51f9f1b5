import { randomBytes, randomUUID } from 'node:crypto';
import type { Medium } from '@racetrack/domain';
import { onTestFinished } from 'vitest';
import { Unreachable } from '@/services/backend/errors';
import { createHttpBackend } from '@/services/backend/http-backend';
import type { MediaFiles, Transfer } from '@/services/device/media-files-types';
import type { SyncEngine } from '@/services/engine';
import { UploadLane } from '@/services/media/upload-lane';
import type { Person } from '../../server/test/client';
import { TestDevice } from './test-device';

type Answer = { status: number; body: string };
/** Stands between a device and the server for one upload. `send` lets it through, and may alter its bytes. */
export type Interference = (
  send: (bytes?: Buffer) => Promise<Answer>,
  bytes: Buffer,
  transfer: Transfer,
) => Promise<Answer>;

const OPENINGS = { photo: [0xff, 0xd8, 0xff, 0xe0], video: Buffer.from('\0\0\0\x18ftypisom') };

/** A device with an upload lane and files in memory, which talks to a real server. */
export class MediaDevice extends TestDevice {
  readonly files = new Map<string, Buffer>();
  /** The media id of each upload that was started. */
  readonly puts: string[] = [];
  /** Each is used for one upload, in order. An empty place lets that one through. */
  readonly interferences: (Interference | undefined)[] = [];

  constructor(url: string) {
    super((token) => {
      const backend = createHttpBackend(url, token);
      return {
        ...backend,
        request: (route: never) => (this.online ? backend.request(route) : Promise.reject(new Unreachable())),
      };
    });
  }

  /** Starts the app. It needs no signal where the circuit was opened before. */
  async open({ id, email, token }: Person, circuitId: string) {
    const tab = this.start({ token: token!, user: { id, email, name: null } });
    onTestFinished(tab.kill);
    const engine = tab.engine as SyncEngine;
    const lane = new UploadLane(engine, this.mediaFiles);
    const { replica, opened } = engine.circuit(circuitId);
    await Promise.all([opened, replica.pull()]);

    const capture = async (kind: Medium & keyof typeof OPENINGS = 'photo') => {
      const bytes = Buffer.concat([Buffer.from(OPENINGS[kind]), randomBytes(2_000)]);
      const uri = `cache/${randomUUID()}`;
      this.files.set(uri, bytes);
      const described = { uri, kind, mime: 'image/jpeg', name: null, sizeBytes: bytes.length };
      return { id: await lane.add(circuitId, described), bytes };
    };
    return Object.assign(tab, { engine, lane, capture, pending: () => engine.uploads.getState().pending });
  }

  private readonly mediaFiles: MediaFiles = {
    measure: async (uri) => this.files.get(uri)!.length,
    keep: async (uri, id) => {
      this.files.set(id, this.files.get(uri)!).delete(uri);
      return id;
    },
    discard: (uri) => void this.files.delete(uri),
    open: async (name) => (this.files.has(name) ? name : null),
    remove: async (name) => void this.files.delete(name),
    remote: (uri, headers) => ({ uri, headers }),
    put: (name, transfer) => {
      const whole = this.files.get(name)!;
      const send = async (bytes = whole) => {
        const { url, headers, signal } = transfer;
        const reply = await fetch(url, { method: 'PUT', headers, signal, body: new Uint8Array(bytes) });
        return { status: reply.status, body: await reply.text() };
      };
      this.puts.push(name);
      return this.interferences.shift()?.(send, whole, transfer) ?? send();
    },
  };
}
