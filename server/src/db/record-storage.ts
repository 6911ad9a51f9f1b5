import { randomUUID } from 'node:crypto';
import type { AnyRecord, AuditEntry, Entity, Member, RecordEvent, RecordOf, Report } from '@racetrack/domain';
import { sql } from 'kysely';
import { bulkInserter, compileOnce, SLOT } from './compiled';
import type { Database, Tables } from './tables';

export type Head = Pick<Tables['circuits'], 'seq' | 'epoch'>;
export type RecordRow = Pick<Tables['records'], 'id' | 'entity' | 'seq' | 'json'>;

/** A record's id belongs to another circuit, or to another kind of record. */
export class IdInUse extends Error {}

function lookupOf(entity: Entity, record: AnyRecord | null): string | null {
  if (entity === 'report') return (record as Report | null)?.secret ?? null;
  const member = entity === 'member' ? (record as Member | null) : null;
  return member && member.status !== 'removed' ? member.email : null;
}

function* mapLazily<Item, Row>(items: Iterable<Item>, toRow: (item: Item) => Row): Iterable<Row> {
  for (const item of items) yield toRow(item);
}

/** Every statement on circuits, their records and their audit log. `trx` is the write path's transaction. */
export class RecordStorage {
  private readonly statements;

  constructor(
    private readonly db: Database,
    onPostgres: boolean,
  ) {
    const head = db.selectFrom('circuits').select(['seq', 'epoch']).where('id', '=', SLOT);
    this.statements = {
      head: compileOnce(head),
      // On SQLite the transaction holds the whole database already.
      lock: compileOnce(onPostgres ? head.forUpdate() : head),
      advance: compileOnce(db.updateTable('circuits').set({ seq: 0 }).where('id', '=', SLOT)),
      circuitOf: compileOnce(db.selectFrom('records').select('circuit_id').where('id', '=', SLOT)),
      since: compileOnce(
        db
          .selectFrom('records')
          .select(['id', 'entity', 'seq'])
          .select(sql<string | null>`case when entity = 'gripReadings' then null else json end`.as('json'))
          .where('circuit_id', '=', SLOT)
          .where('seq', '>', 0)
          .orderBy('seq')
          .limit(0),
      ),
      putRecords: bulkInserter<'records'>((rows) =>
        db
          .insertInto('records')
          .values(rows)
          .onConflict((conflict) =>
            conflict
              .column('id')
              .doUpdateSet(({ ref }) => ({
                seq: ref('excluded.seq'),
                lookup: ref('excluded.lookup'),
                json: ref('excluded.json'),
              }))
              .whereRef('records.circuit_id', '=', 'excluded.circuit_id')
              .whereRef('records.entity', '=', 'excluded.entity'),
          ),
      ),
      addAudit: bulkInserter<'audit'>((rows) => db.insertInto('audit').values(rows)),
    };
  }

  async head(circuitId: string): Promise<Head | undefined> {
    return (await this.statements.head(this.db, circuitId))[0];
  }

  /** A circuit that does not exist gets its row here, at `seq` 0: two who create it at once then clash on that row. */
  async lock(trx: Database, id: string): Promise<Head> {
    const [found] = await this.statements.lock(trx, id);
    if (found) return found;
    const head = { seq: 0, epoch: randomUUID() };
    await trx
      .insertInto('circuits')
      .values({ id, ...head })
      .execute();
    return head;
  }

  /** Takes back the row of a circuit that was not created after all. */
  async forget(trx: Database, id: string): Promise<void> {
    await trx.deleteFrom('circuits').where('id', '=', id).execute();
  }

  async advance(trx: Database, circuitId: string, seq: number): Promise<void> {
    await this.statements.advance(trx, seq, circuitId);
  }

  /** Throws `IdInUse`, after which the transaction must roll back. */
  async putRecords(trx: Database, circuit_id: string, events: readonly RecordEvent[]): Promise<void> {
    const latest = new Map<string, RecordEvent>();
    for (const event of events) {
      if ((latest.get(event.id) ?? event).entity !== event.entity) throw new IdInUse();
      latest.set(event.id, event);
    }
    const rows = mapLazily(latest.values(), ({ id, entity, seq, change }) => ({
      id,
      circuit_id,
      entity,
      seq,
      lookup: lookupOf(entity, change),
      json: change && JSON.stringify(change),
    }));
    if ((await this.statements.putRecords(trx, rows)) < latest.size) throw new IdInUse();
  }

  async addAudit(trx: Database, entries: Iterable<AuditEntry>): Promise<void> {
    const rows = mapLazily(entries, (entry) => ({
      circuit_id: entry.circuitId,
      seq: entry.seq,
      entity: entry.entity,
      entity_id: entry.entityId,
      json: JSON.stringify(entry),
    }));
    await this.statements.addAudit(trx, rows);
  }

  /** Records last changed after `seq`, in commit order. Grip readings are large, and come without their JSON. */
  since(circuitId: string, seq: number, limit: number, on = this.db): Promise<RecordRow[]> {
    return this.statements.since(on, circuitId, seq, limit);
  }

  /** Newest first. */
  auditBefore(circuitId: string, seq: number, limit: number, entityId?: string): Promise<Tables['audit'][]> {
    const entries = this.db.selectFrom('audit').selectAll().where('circuit_id', '=', circuitId);
    return (entityId ? entries.where('entity_id', '=', entityId) : entries)
      .where('seq', '<', seq)
      .orderBy('seq', 'desc')
      .limit(limit)
      .execute();
  }

  /** Also knows the circuit of a deleted record. */
  async circuitOf(recordId: string): Promise<string | undefined> {
    return (await this.statements.circuitOf(this.db, recordId))[0]?.circuit_id;
  }

  /** Straight from the database: the way to `gripReadings`, which memory never holds. */
  async read<E extends Entity>(circuitId: string, entity: E, id: string): Promise<RecordOf[E] | undefined> {
    return (await this.find(entity, { circuit_id: circuitId, id }))[0];
  }

  /** Invited and active members with this address, or the report with this secret, in any circuit. */
  lookUp<E extends 'member' | 'report'>(entity: E, lookup: string): Promise<RecordOf[E][]> {
    // PostgreSQL refuses a NUL in text, where it should simply find nothing.
    return lookup.includes('\0') ? Promise.resolve([]) : this.find(entity, { lookup });
  }

  private async find<E extends Entity>(
    entity: E,
    values: Partial<Tables['records']>,
  ): Promise<RecordOf[E][]> {
    const rows = await this.db
      .selectFrom('records')
      .select('json')
      .where((row) => row.and({ ...values, entity }))
      .execute();
    return rows.flatMap(({ json }) => (json ? [JSON.parse(json) as RecordOf[E]] : []));
  }
}
