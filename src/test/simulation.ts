import { derivedId, maySee, Refusal, type Entity, type Records } from '@racetrack/domain';
import { expect, vi } from 'vitest';
import { NotStored } from '@/services/backend/errors';
import type { SignedIn } from '@/services/backend/types';
import { findBlockers } from '@/services/outbox/dependants';
import { Dice } from '../../packages/domain/src/sample/dice';
import { PHONES, saveOne, type Event, type Schedule } from './simulation-steps';
import { CIRCUIT_ID, openOn, pass, testCircuit, type OpenApp } from './sync-rig';
import type { TestDevice } from './test-device';

const ENTITIES: Entity[] = ['member', 'asset', 'conditionEntry', 'finding', 'action', 'walk', 'incident'];

interface Phone {
  device: TestDevice;
  who: SignedIn;
  tabs: OpenApp[];
  hadTwoTabs: boolean;
  /** The marks of the writes that it was told were saved, oldest first. Each write carries one in its text. */
  saved: string[];
}

function marksIn(records: Records): string[] {
  return [
    ...records.all('incident').map(({ description }) => description),
    ...records.all('finding').map(({ note }) => note),
    ...records.all('conditionEntry').map(({ note }) => note),
    ...records.all('asset').map(({ notes }) => notes),
    ...records.all('action').flatMap(({ history }) => history.map(({ reason }) => reason ?? '')),
  ].filter(Boolean);
}

/** Three phones with real outboxes and replicas, on one stand-in. */
export class Simulation {
  readonly tally = { saved: 0, refused: 0 };
  private readonly circuit = testCircuit();
  private readonly dice: Dice;
  private readonly phones: Phone[];
  private readonly restore: () => void;
  private readonly faults: unknown[] = [];
  /** Writes that a restored backup may have taken from the server after their phone had let go of them. */
  private mayBeLost = new Set<string>();
  /** A restore, or a write that is held after repeated 500s, lets later writes arrive first. */
  private wasReordered = false;
  private wasRestored = false;
  private serial = 0;

  constructor(seed: number) {
    const { server, run, newDevice } = this.circuit;
    this.dice = new Dice(seed);
    vi.spyOn(Math, 'random').mockImplementation(() => this.dice.fraction());
    server.pageSize = this.dice.pick([3, 2_000]);
    this.phones = Array.from({ length: PHONES }, (_, index) => {
      const email = `admin-${index}@example.test`;
      run('member.invite', { email, role: 'admin' });
      const device = Object.assign(newDevice(), {
        hasLocks: this.chance(0.8),
        newId: () => derivedId(`id ${++this.serial}`),
        // Uneven delays reorder answers, events and storage against each other.
        storageDelay: () => this.dice.pick([0, 0, 0, 4]),
        networkDelay: () => this.dice.pick([0, 5, 30, 400]),
      });
      const who = server.signIn(email);
      return { device, who, tabs: [openOn(device, who)], hadTwoTabs: false, saved: [] };
    });
    this.restore = server.backUp();
  }

  async play(steps: Schedule['steps']): Promise<void> {
    await pass(8_000);
    for (const { phone, event, thenMs } of steps) {
      this.cause(event, this.phones[phone]!);
      await pass(thenMs);
      this.phones.forEach((each) => this.checkStillShown(each));
    }
    await this.calm();
    expect(this.faults).toEqual([]);
    this.phones.forEach((phone) => this.checkDelivered(phone));
    this.checkAgreement();

    for (const phone of this.phones) {
      phone.device.online = false;
      this.restart(phone);
    }
    await pass(1_000);
    // Without locks, one tab may spoil what the other stores. That costs a fetch, and never shows wrong records.
    this.checkAgreement(
      (phone, app) => phone.hadTwoTabs && !phone.device.hasLocks && app.data.replica.cursor < this.seq,
    );
  }

  private get seq(): number {
    return this.circuit.server.circuit(CIRCUIT_ID).seq;
  }

  private chance(share: number): boolean {
    return this.dice.fraction() < share;
  }

  private mishap(share: number) {
    return () => (this.chance(share) ? this.dice.pick(['fails', 'fails once done'] as const) : undefined);
  }

  private restart(phone: Phone): void {
    for (const tab of phone.tabs) tab.kill();
    if (phone.tabs.some(({ lapsed }) => lapsed)) phone.who = this.circuit.server.signIn(phone.who.user.email);
    phone.tabs = [openOn(phone.device, phone.who)];
  }

  private cause(event: Event, phone: Phone): void {
    const { server, run, held } = this.circuit;
    const { device, tabs, who } = phone;
    const app = this.dice.pick(tabs);
    this.wasReordered ||= event === '500' || event === 'restore';
    if (event === 'signal') device.online = !device.online;
    else if (event === 'socket') device.socketsWork = !device.socketsWork;
    else if (event === 'flaky line')
      Object.assign(device, { requestMishap: this.mishap(0.5), losesMessage: () => this.chance(0.2) });
    else if (event === 'flaky storage') device.storageMishap = this.mishap(0.15);
    else if (event === 'restart') this.restart(phone);
    else if (event === '401') server.endSession(who.token);
    else if (event === '500') server.force(500, this.dice.pick([1, 6]));
    else if (event === 'mend') this.mend(app);
    else if (event === 'second tab') {
      phone.hadTwoTabs = true;
      if (tabs.length < 2) tabs.push(openOn(device, who));
    } else if (event === 'role') {
      const { id: memberId, role } = held().related('membersByUser', who.user.id)[0]!;
      run('member.changeRole', { memberId, role: role === 'admin' ? 'viewer' : 'admin' });
    } else if (event === 'restore') {
      this.mayBeLost = new Set([...this.mayBeLost, ...marksIn(held())]);
      this.wasRestored = true;
      this.restore();
    } else if (app.phase() === 'ready' && !app.lapsed) {
      const mark = `${event} ${++this.serial}.`;
      saveOne(event, app, mark, this.dice, this.circuit)?.then(
        () => event !== 'walk' && phone.saved.push(mark),
        (error) => error instanceof Refusal || error instanceof NotStored || this.faults.push(error),
      );
    }
  }

  private mend({ engine }: OpenApp): void {
    for (const write of engine.outbox.writes.filter(({ state }) => state.kind === 'refused'))
      engine.fix(write, write.name === 'asset.create' ? { code: `R-${++this.serial}` } : {}).catch(() => {});
  }

  /** Ends the troubles. The only help that a phone gets is its user signing in again. */
  private async calm(): Promise<void> {
    const none = () => undefined;
    for (const { device } of this.phones)
      Object.assign(device, {
        online: true,
        socketsWork: true,
        storageMishap: none,
        requestMishap: none,
        losesMessage: () => false,
      });
    const isSettled = ({ tabs }: Phone) =>
      tabs.every((app) => app.counts().waiting === 0 && app.data.replica.cursor === this.seq);
    for (let round = 0; round < 2 || (round < 30 && !this.phones.every(isSettled)); round++) {
      await pass(35_000);
      for (const phone of this.phones) {
        if (!phone.tabs.some(({ lapsed }) => lapsed)) continue;
        this.restart(phone);
        round = -1;
      }
    }
  }

  /** Nothing can refuse an incident, so once saved it must be on the screen at every moment. */
  private checkStillShown({ device, tabs: [app], hadTwoTabs, saved }: Phone): void {
    if (hadTwoTabs || app?.phase() !== 'ready' || this.wasRestored) return;
    const hasStoredWrites = [...device.entries.keys()].some((key) => key.startsWith('outbox/'));
    // Storage that failed at the start is read again within seconds.
    if (hasStoredWrites && app.engine.outbox.writes.length === 0) return;
    const shown = marksIn(app.records());
    expect(saved.filter((mark) => mark.startsWith('incident') && !shown.includes(mark))).toEqual([]);
  }

  private checkDelivered({ tabs, saved, hadTwoTabs }: Phone): void {
    const arrived = marksIn(this.circuit.held());
    expect(new Set(arrived).size).toBe(arrived.length);
    for (const { engine } of tabs) {
      const { writes } = engine.outbox;
      const blockers = findBlockers(writes);
      expect(writes.filter((write) => (blockers.get(write.key) ?? write).state.kind !== 'refused')).toEqual(
        [],
      );
      const isSetAside = (mark: string) => writes.some(({ input }) => Object.values(input).includes(mark));
      const astray = saved.filter(
        (mark) => arrived.includes(mark) === isSetAside(mark) && !this.mayBeLost.has(mark),
      );
      expect(astray).toEqual([]);
    }
    this.tally.saved += saved.length;
    this.tally.refused += saved.filter((mark) => !arrived.includes(mark) && !this.mayBeLost.has(mark)).length;
    if (hadTwoTabs || this.wasReordered) return;
    const incidents = saved.filter((mark) => mark.startsWith('incident'));
    expect(arrived.filter((mark) => incidents.includes(mark))).toEqual(incidents);
  }

  private checkAgreement(isExcused = (_phone: Phone, _app: OpenApp) => false): void {
    const held = this.circuit.held();
    const byId = (records: readonly { id: string }[]) =>
      JSON.stringify([...records].sort((a, b) => (a.id < b.id ? -1 : 1)));
    for (const phone of this.phones) {
      const { role } = held.related('membersByUser', phone.who.user.id)[0]!;
      for (const app of phone.tabs.filter((tab) => !isExcused(phone, tab)))
        for (const entity of ENTITIES)
          expect(byId(app.records().all(entity))).toBe(
            byId(held.all(entity).filter((record) => maySee(held, role, entity, record))),
          );
    }
  }
}
