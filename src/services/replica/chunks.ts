import type { AnyRecord, Entity, RecordUpdate } from '@racetrack/domain';

/** Well under Android's 2 MB an entry at three bytes a character, and parsed within a frame or two. */
export const CHUNK_CHARACTERS = 256_000;

/** A record, or the id of a deleted one. */
type Row = [entity: Entity, record: AnyRecord | string];

export interface PackedChunk {
  text: string;
  rows: number;
}

/** Never changed once written, and not needed for a circuit's first paint. */
export function isHistory({ entity }: RecordUpdate): boolean {
  return entity === 'conditionEntry' || entity === 'assetEdit';
}

export function* packChunks(updates: Iterable<RecordUpdate>): Generator<PackedChunk> {
  let rows: string[] = [];
  let characters = 0;
  for (const { entity, id, record } of updates) {
    const row = JSON.stringify([entity, record ?? id] satisfies Row);
    if (rows.length > 0 && characters + row.length > CHUNK_CHARACTERS) {
      yield { text: `[${rows.join()}]`, rows: rows.length };
      [rows, characters] = [[], 0];
    }
    rows.push(row);
    characters += row.length;
  }
  if (rows.length > 0) yield { text: `[${rows.join()}]`, rows: rows.length };
}

export function unpackChunk(text: string | null): RecordUpdate[] {
  if (text === null) throw new Error('A part of the stored circuit is missing.');
  return (JSON.parse(text) as Row[]).map(([entity, record]) =>
    typeof record === 'string' ? { entity, id: record, record: null } : { entity, id: record.id, record },
  );
}
