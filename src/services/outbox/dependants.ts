import { commands } from '@racetrack/domain';
import { isUnsent, subjectField, type QueuedWrite } from './queued-write';

/** Every id that a write names is a field of its input, or is in a list or object that is one. */
function valuesOf({ circuitId, input }: QueuedWrite): unknown[] {
  const inner = (value: unknown) => (value && typeof value === 'object' ? Object.values(value) : value);
  return [circuitId, ...Object.values(input).flatMap(inner)];
}

/**
 * For each write that must wait, the held or refused write that it waits for. A write waits when it names a record
 * that the other makes, or acts on a record whose held write must go first. A walk is published only after all
 * that belongs to it.
 */
export function findBlockers(writes: readonly QueuedWrite[]): Map<string, QueuedWrite> {
  const blockers = new Map<string, QueuedWrite>();
  const barred = new Map<unknown, QueuedWrite>();
  const unfinishedWalks = new Map<unknown, QueuedWrite>();
  for (const write of writes.filter(isUnsent)) {
    const { key, name, input, state } = write;
    const named =
      barred.size > 0 ? barred.get(valuesOf(write).find((value) => barred.has(value))) : undefined;
    const blocker = named ?? (name === 'walk.publish' ? unfinishedWalks.get(input.walkId) : undefined);
    if (blocker && state.kind !== 'refused') blockers.set(key, blocker);
    const cause = state.kind === 'refused' ? write : (blocker ?? (state.kind === 'held' ? write : undefined));
    if (!cause) continue;
    for (const id of write.creates) barred.set(id, cause);
    const subject = input[subjectField(name) ?? ''];
    if (subject && cause.state.kind === 'held') barred.set(subject, cause);
    if (input.walkId && name !== 'walk.publish') unfinishedWalks.set(input.walkId, cause);
  }
  return blockers;
}

/** The write with its links to `gone` taken off, or null where it makes no sense without them. */
function unlinked(write: QueuedWrite, gone: ReadonlySet<unknown>): QueuedWrite | null {
  const input = Object.fromEntries(
    Object.entries(write.input).flatMap(([field, value]) => {
      if (Array.isArray(value)) return [[field, value.filter((item) => !gone.has(item))]];
      return gone.has(value) ? [] : [[field, value]];
    }),
  );
  const loosened = { ...write, input };
  const stands = !valuesOf(loosened).some((value) => gone.has(value));
  return stands && commands[write.name].input.safeParse(input).success ? loosened : null;
}

function relinked(write: QueuedWrite, from: unknown, to: string): QueuedWrite {
  const swap = (value: unknown): unknown =>
    Array.isArray(value) ? value.map(swap) : value === from ? to : value;
  return {
    ...write,
    input: Object.fromEntries(Object.entries(write.input).map(([field, value]) => [field, swap(value)])),
    changes: write.changes.map((id) => (id === from ? to : id)),
  };
}

export interface DiscardPlan {
  /** The write itself, then those that cannot stand without it. */
  dropped: QueuedWrite[];
  /** Those that go on without it, such as a finding on a discarded asset. */
  unlinked: QueuedWrite[];
}

/** `heirId` takes the place of the write's own record, which is the first that it creates. */
export function planDiscard(
  writes: readonly QueuedWrite[],
  discarded: QueuedWrite,
  heirId?: string,
): DiscardPlan {
  const plan: DiscardPlan = { dropped: [discarded], unlinked: [] };
  const gone = new Set<unknown>(discarded.creates);
  for (const write of writes.filter(isUnsent)) {
    if (write.key === discarded.key || !valuesOf(write).some((value) => gone.has(value))) continue;
    const kept = unlinked(heirId ? relinked(write, discarded.creates[0], heirId) : write, gone);
    if (kept) {
      plan.unlinked.push(kept);
    } else {
      plan.dropped.push(write);
      for (const id of write.creates) gone.add(id);
    }
  }
  return plan;
}
