import type { RecordUpdate, Role } from '@racetrack/domain';
import { createTurns } from '@/utils/in-turn';
import type { SyncContext } from '../context';
import { readJson, removeAll, writeJson } from '../device/stored-json';
import { storageKeys } from '../storage-keys';
import { CHUNK_CHARACTERS, isHistory, packChunks, unpackChunk } from './chunks';

/** Where a copy of a circuit stands. A cursor means nothing in another epoch or role. */
export interface Position {
  epoch: string;
  role: Role;
  cursor: number;
  /** False until the last page of the first fetch. */
  whole: boolean;
}

interface Chunk {
  name: string;
  rows: number;
  characters: number;
}

/** The one entry that says which chunks count. Writing it commits them, together with their cursor. */
interface Manifest {
  position: Position;
  /** Oldest first. A later row replaces an earlier one with the same id. */
  current: Chunk[];
  history: Chunk[];
  /** How many rows of `current` a later row has replaced. */
  staleRows: number;
}

export interface Batch {
  /** The cursor that `updates` continue from. At 0 they replace what is stored. */
  from: number;
  updates: RecordUpdate[];
  /** How many of them replace a record. */
  replaced: number;
}

interface Reader {
  onCurrent(position: Position, updates: RecordUpdate[]): void;
  onHistory(updates: RecordUpdate[]): void;
}

const MOST_SMALL_CHUNKS = 24;
const MOST_STALE_ROWS = 1_000;
const PAUSES_BEFORE_HISTORY = 12;
const PAUSE_MS = 16;

/** A busy thread runs timers late, so many short pauses outlast the drawing of a screen on a slow device too. */
async function letFirstScreenDraw(): Promise<void> {
  for (let pause = 0; pause < PAUSES_BEFORE_HISTORY; pause++)
    await new Promise((resolve) => setTimeout(resolve, PAUSE_MS));
}

export function sameSource(
  a: Pick<Position, 'epoch' | 'role'>,
  b: Pick<Position, 'epoch' | 'role'>,
): boolean {
  return a.epoch === b.epoch && a.role === b.role;
}

const total = (chunks: Chunk[], size: 'rows' | 'characters') =>
  chunks.reduce((sum, chunk) => sum + chunk[size], 0);

/** A circuit's confirmed records in the device's storage: a log of chunks that are written once. */
export class Archive {
  private readonly prefix: string;
  private readonly manifestKey: string;
  private readonly inTurn = createTurns();

  constructor(
    private readonly context: SyncContext,
    circuitId: string,
  ) {
    this.prefix = `${storageKeys(context.account.id).replicas}${circuitId}/`;
    this.manifestKey = `${this.prefix}manifest`;
  }

  /** Calls nothing where nothing is stored. Rejects where a part cannot be read. */
  read(reader: Reader): Promise<void> {
    return this.alone(async () => {
      const manifest = await this.readManifest();
      if (!manifest) return;
      const { position, current, history } = manifest;
      const updates = await this.readChunks(current);
      const isShort = total(history, 'characters') <= CHUNK_CHARACTERS;
      if (isShort) reader.onHistory(await this.readChunks(history));
      reader.onCurrent(position, updates);
      if (isShort) return;
      await letFirstScreenDraw();
      for (const chunk of history) reader.onHistory(await this.readChunks([chunk]));
    });
  }

  /** Resolves to whether what is stored has now reached `position`. Another tab may have stored it, or moved elsewhere. */
  append({ from, updates, replaced }: Batch, position: Position): Promise<boolean> {
    return this.alone(async () => {
      if (this.context.signal.aborted) return false;
      const stored = from > 0 ? await this.readManifest() : null;
      if (from > 0) {
        if (!stored || !sameSource(stored.position, position) || stored.position.cursor < from) return false;
        const { cursor, whole } = stored.position;
        if (cursor > position.cursor || (cursor === position.cursor && whole)) return true;
      }
      const current = await this.writeChunks(updates.filter((update) => !isHistory(update)));
      const history = await this.writeChunks(updates.filter(isHistory));
      const grown: Manifest = {
        position,
        current: [...(stored?.current ?? []), ...current],
        history: [...(stored?.history ?? []), ...history],
        staleRows: (stored?.staleRows ?? 0) + replaced,
      };
      const manifest = await this.compact(grown);
      await writeJson(this.context.storage, this.manifestKey, manifest);
      if (!stored || manifest.current !== grown.current || manifest.history !== grown.history)
        await this.sweep();
      return true;
    });
  }

  /** Frees the chunks that a failed `append` left behind. */
  tidy(): Promise<void> {
    return this.alone(() => this.sweep());
  }

  erase(): Promise<void> {
    return this.alone(async () => {
      await this.context.storage.remove([this.manifestKey]);
      await removeAll(this.context.storage, this.prefix);
    });
  }

  private alone<Result>(work: () => Promise<Result>): Promise<Result> {
    return this.inTurn(() => this.context.tabs.exclusive(this.prefix, work));
  }

  private readManifest(): Promise<Manifest | null> {
    return readJson(this.context.storage, this.manifestKey);
  }

  private async readChunks(chunks: Chunk[]): Promise<RecordUpdate[]> {
    const texts = await this.context.storage.readMany(chunks.map(({ name }) => this.prefix + name));
    return texts.flatMap(unpackChunk);
  }

  private async writeChunks(updates: Iterable<RecordUpdate>): Promise<Chunk[]> {
    const chunks: Chunk[] = [];
    for (const { text, rows } of packChunks(updates)) {
      const name = this.context.newId();
      await this.context.storage.write(this.prefix + name, text);
      chunks.push({ name, rows, characters: text.length });
    }
    return chunks;
  }

  /** Rewrites everything only once half of it is stale, which keeps the cost of a change constant on average. */
  private async compact(manifest: Manifest): Promise<Manifest> {
    const { current, history, staleRows } = manifest;
    const isWasteful = staleRows > Math.max(MOST_STALE_ROWS, total(current, 'rows') / 2);
    const merged = isWasteful ? await this.merge(current) : await this.mergeSmallTail(current);
    const freedRows = total(current, 'rows') - total(merged, 'rows');
    return {
      ...manifest,
      current: merged,
      history: await this.mergeSmallTail(history),
      staleRows: isWasteful ? 0 : Math.max(0, staleRows - freedRows),
    };
  }

  private async mergeSmallTail(chunks: Chunk[]): Promise<Chunk[]> {
    const start = chunks.map(({ characters }) => characters > CHUNK_CHARACTERS / 2).lastIndexOf(true) + 1;
    if (chunks.length - start <= MOST_SMALL_CHUNKS) return chunks;
    return [...chunks.slice(0, start), ...(await this.merge(chunks.slice(start)))];
  }

  private async merge(chunks: Chunk[]): Promise<Chunk[]> {
    const latest = new Map<string, RecordUpdate>();
    for (const chunk of chunks)
      for (const update of await this.readChunks([chunk])) latest.set(update.entity + update.id, update);
    return this.writeChunks(latest.values());
  }

  private async sweep(): Promise<void> {
    const { storage } = this.context;
    const manifest = await this.readManifest();
    const chunks = manifest ? [...manifest.current, ...manifest.history] : [];
    const wanted = new Set([this.manifestKey, ...chunks.map(({ name }) => this.prefix + name)]);
    await storage.remove((await storage.keys(this.prefix)).filter((key) => !wanted.has(key)));
  }
}
