import { v5 as nameBasedUuid } from 'uuid';
import { activeMember, type Actor } from '../permissions';
import { changedFields } from '../records/compare';
import { Draft } from '../records/draft';
import type { Records } from '../records/store';
import type { Account, Circuit, Entity, RecordOf, Timestamp } from '../records/types';
import { fieldRefusal, Refusal } from '../refusal';

/** All that a command knows of the world, apart from the circuit's records. */
export interface CommandContext {
  circuitId: string;
  account: Account;
  /** The write's idempotency key, or any random text where it has none. */
  key: string;
  now: Timestamp;
  /** When the person acted, after `correctForClock`. */
  observedAt: Timestamp;
  /** On a device, pending uploads count as done: the outbox holds the write until they are. */
  onDevice?: boolean;
}

const ID_NAMESPACE = 'b7c1e0a4-52d3-4f6e-9a18-3c64d0e7f295';

/** The same id from the same name, on every host. */
export function derivedId(name: string): string {
  // Given text, the library throws on half of a surrogate pair, as in a name cut off inside an emoji.
  return nameBasedUuid(new TextEncoder().encode(name), ID_NAMESPACE);
}

const NOUNS: Partial<Record<Entity, string>> = {
  conditionEntry: 'condition entry',
  gripSurvey: 'grip survey',
  media: 'photo or file',
};

/** The same answer for a circuit that does not exist and for one that is somebody else's. */
export function noSuchCircuit(): Refusal {
  return new Refusal('not_found', 'This circuit does not exist, or you are not a member of it.');
}

export function idTaken(): Refusal {
  return fieldRefusal('id', 'That id is already in use.', 'id_taken');
}

/** `field` names the input that held the id, where one did. */
export function requireRecord<E extends Entity>(
  records: Records,
  entity: E,
  id: string,
  field?: string,
): RecordOf[E] {
  const record = records.get(entity, id);
  if (record) return record;
  const message = `That ${NOUNS[entity] ?? entity} is not in this circuit.`;
  throw field ? fieldRefusal(field, message, 'not_found') : new Refusal('not_found', message);
}

export function refuseUnless(allowed: boolean, message: string): void {
  if (!allowed) throw new Refusal('not_allowed', message);
}

/** One running command: it reads the circuit and gathers its changes in a draft. */
export class Work {
  readonly records: Draft;

  constructor(
    base: Records,
    readonly context: CommandContext,
  ) {
    this.records = new Draft(base);
  }

  get actor(): Actor {
    const userId = this.context.account.id;
    const member = activeMember(this.records, userId);
    if (!member) throw noSuchCircuit();
    return { userId, role: member.role };
  }

  get circuit(): Circuit {
    return this.require('circuit', this.context.circuitId);
  }

  /** The id and circuit of a new record. Its id is the client's, or else follows from this write and `label`. */
  identify(label: string, clientId?: string): { id: string; circuitId: string } {
    const { account, key, circuitId } = this.context;
    return { id: clientId ?? derivedId(`${account.id} ${key} ${label}`), circuitId };
  }

  authored(): { createdAt: Timestamp; createdBy: string } {
    return { createdAt: this.context.now, createdBy: this.context.account.id };
  }

  require<E extends Entity>(entity: E, id: string, field?: string): RecordOf[E] {
    return requireRecord(this.records, entity, id, field);
  }

  insert<E extends Entity>(entity: E, record: RecordOf[E]): RecordOf[E] {
    if (this.records.get(entity, record.id) || this.records.wasDeleted(entity, record.id)) {
      throw idTaken();
    }
    this.records.set(entity, record.id, record);
    return record;
  }

  /** Stores nothing where no value differs, so that saving unchanged values leaves no trace. */
  update<E extends Entity>(entity: E, record: RecordOf[E], fields: Partial<RecordOf[E]>): RecordOf[E] {
    const changed = changedFields(record, fields);
    if (Object.keys(changed).length === 0) return record;
    const updated = { ...record, ...changed };
    this.records.set(entity, record.id, updated);
    return updated;
  }

  remove(entity: Entity, id: string): void {
    this.records.set(entity, id, null);
  }

  /** Announces an unchanged record again, for members who could not see it before. */
  resend<E extends Entity>(entity: E, record: RecordOf[E]): void {
    this.records.set(entity, record.id, record);
  }
}
