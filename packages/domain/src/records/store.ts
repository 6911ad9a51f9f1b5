import { RELATIONS, type Related, type Relation } from './relations';
import type { AnyRecord, Entity, RecordOf, RecordUpdate } from './types';

/** One circuit's records, for reading. Records are never changed in place, so identity tells what is new. */
export interface Records {
  get<E extends Entity>(entity: E, id: string): RecordOf[E] | undefined;
  /** In no promised order. The same array comes back until that entity's records change. */
  all<E extends Entity>(entity: E): readonly RecordOf[E][];
  count(entity: Entity): number;
  /** In no promised order. The same array comes back until those records change. */
  related<R extends Relation>(relation: R, key: string): readonly Related<R>[];
  wasDeleted(entity: Entity, id: string): boolean;
}

type KeyOf = (record: AnyRecord) => string | null;

const NONE: readonly never[] = [];

class Index {
  private readonly groups = new Map<string, AnyRecord[]>();
  /** Groups that a reader may hold. They are copied before they change. */
  private readonly lent = new Set<string>();

  constructor(private readonly keyOf: KeyOf) {}

  read(key: string): readonly AnyRecord[] {
    const group = this.groups.get(key);
    if (group) this.lent.add(key);
    return group ?? NONE;
  }

  add(record: AnyRecord): void {
    this.writable(record)?.push(record);
  }

  remove(record: AnyRecord): void {
    const group = this.writable(record);
    group?.splice(group.indexOf(record), 1);
  }

  private writable(record: AnyRecord): AnyRecord[] | undefined {
    const key = this.keyOf(record);
    if (key === null) return undefined;
    let group = this.groups.get(key);
    if (!group || this.lent.delete(key)) this.groups.set(key, (group = [...(group ?? NONE)]));
    return group;
  }
}

class Table {
  readonly rows = new Map<string, AnyRecord>();
  readonly deleted = new Set<string>();
  private readonly indexes = new Map<Relation, Index>();
  private listed: AnyRecord[] | undefined;

  list(): readonly AnyRecord[] {
    return (this.listed ??= Array.from(this.rows.values()));
  }

  /** Built at first use, so that opening a circuit pays for no look-up that it never makes. */
  index(relation: Relation): Index {
    let index = this.indexes.get(relation);
    if (!index) {
      this.indexes.set(relation, (index = new Index(RELATIONS[relation].keyOf as KeyOf)));
      for (const record of this.rows.values()) index.add(record);
    }
    return index;
  }

  set(id: string, record: AnyRecord | null): void {
    const before = this.rows.get(id);
    for (const index of this.indexes.values()) {
      if (before) index.remove(before);
      if (record) index.add(record);
    }
    if (record) {
      this.rows.set(id, record);
    } else {
      this.rows.delete(id);
      this.deleted.add(id);
    }
    this.listed = undefined;
  }
}

/** Records in memory: the server's cache, the app's replica and the stand-in's database. */
export class RecordStore implements Records {
  private readonly tables: Partial<Record<Entity, Table>> = {};

  apply(updates: Iterable<RecordUpdate>): void {
    for (const { entity, id, record } of updates) this.set(entity, id, record);
  }

  set(entity: Entity, id: string, record: AnyRecord | null): void {
    this.table(entity).set(id, record);
  }

  get<E extends Entity>(entity: E, id: string): RecordOf[E] | undefined {
    return this.table(entity).rows.get(id) as RecordOf[E] | undefined;
  }

  all<E extends Entity>(entity: E): readonly RecordOf[E][] {
    return this.table(entity).list() as readonly RecordOf[E][];
  }

  count(entity: Entity): number {
    return this.table(entity).rows.size;
  }

  related<R extends Relation>(relation: R, key: string): readonly Related<R>[] {
    return this.table(RELATIONS[relation].entity).index(relation).read(key) as readonly Related<R>[];
  }

  wasDeleted(entity: Entity, id: string): boolean {
    return this.table(entity).deleted.has(id);
  }

  private table(entity: Entity): Table {
    return (this.tables[entity] ??= new Table());
  }
}
