import { RELATIONS, type Related, type Relation } from './relations';
import { RecordStore, type Records } from './store';
import type { AnyRecord, Change, Entity, RecordOf, RecordUpdate } from './types';

/**
 * Changes laid over other records, which stay as they are: a running command, the outbox over the replica,
 * or writes that wait for one commit. Make a new draft when the records under it change.
 */
export class Draft implements Records {
  private readonly own = new RecordStore();
  private readonly touched: Partial<Record<Entity, Map<string, Change>>> = {};
  private readonly ordered: Change[] = [];
  /** Lists already merged with those underneath, by entity and then by relation and key. */
  private readonly merged = new Map<Entity, Map<string, readonly AnyRecord[]>>();

  constructor(private readonly base: Records) {}

  /** One for each record touched, in the order in which they were first touched. */
  get changes(): readonly Change[] {
    return this.ordered;
  }

  apply(updates: Iterable<RecordUpdate>): void {
    for (const { entity, id, record } of updates) this.set(entity, id, record);
  }

  set(entity: Entity, id: string, record: AnyRecord | null): void {
    const touched = (this.touched[entity] ??= new Map());
    let change = touched.get(id);
    if (!change) {
      touched.set(id, (change = { entity, id, record, before: this.base.get(entity, id) ?? null }));
      this.ordered.push(change);
    }
    change.record = record;
    this.own.set(entity, id, record);
    this.merged.delete(entity);
  }

  /** Whether this draft changes that record. */
  touches(entity: Entity, id: string): boolean {
    return this.touched[entity]?.has(id) ?? false;
  }

  get<E extends Entity>(entity: E, id: string): RecordOf[E] | undefined {
    return (this.touches(entity, id) ? this.own : this.base).get(entity, id);
  }

  all<E extends Entity>(entity: E): readonly RecordOf[E][] {
    return this.merge(entity, '', this.base.all(entity), this.own.all(entity));
  }

  count(entity: Entity): number {
    let count = this.base.count(entity);
    for (const { record, before } of this.touched[entity]?.values() ?? [])
      count += Number(!!record) - Number(!!before);
    return count;
  }

  related<R extends Relation>(relation: R, key: string): readonly Related<R>[] {
    const [under, over] = [this.base.related(relation, key), this.own.related(relation, key)];
    return this.merge(RELATIONS[relation].entity, `${relation} ${key}`, under, over);
  }

  wasDeleted(entity: Entity, id: string): boolean {
    return this.own.wasDeleted(entity, id) || this.base.wasDeleted(entity, id);
  }

  private merge<R extends AnyRecord>(
    entity: Entity,
    name: string,
    under: readonly R[],
    over: readonly R[],
  ): readonly R[] {
    const touched = this.touched[entity];
    if (!touched || (over.length === 0 && !under.some(({ id }) => touched.has(id)))) return under;
    const known = this.merged.get(entity) ?? new Map<string, readonly AnyRecord[]>();
    let list = known.get(name) as readonly R[] | undefined;
    if (!list) {
      // A changed record keeps its position, so that lists derived from this one change as little as they can.
      const unplaced = new Map(over.map((record) => [record.id, record]));
      const kept: R[] = [];
      for (const record of under) {
        const current = touched.has(record.id) ? unplaced.get(record.id) : record;
        if (current) kept.push(current);
        unplaced.delete(record.id);
      }
      list = kept.concat(Array.from(unplaced.values()));
      this.merged.set(entity, known.set(name, list));
    }
    return list;
  }
}
