import { DAY_MS } from '../calendar';
import { runCommand, type Command } from '../commands/define';
import { commandNamed, type AnswerOf, type CommandName, type InputOf } from '../commands/table';
import { derivedId } from '../commands/work';
import { trackOf, type Track } from '../geometry/track';
import { RecordStore } from '../records/store';
import type { Account, Change, Timestamp } from '../records/types';
import { Dice } from './dice';

/** One write of the sample's past, for the host to store and audit like any other. */
export interface SampleStep {
  cause: string;
  at: Timestamp;
  changes: readonly Change[];
}

/** Plays real commands at dates in the past, so that the sample obeys every rule. */
export class Script {
  readonly records = new RecordStore();
  readonly dice: Dice;
  private readonly steps: SampleStep[] = [];
  private readonly scenes: { daysAgo: number; play: () => void }[] = [];
  /** The time of the scene being played. */
  at: Timestamp;

  constructor(
    readonly circuitId: string,
    readonly account: Account,
    private readonly now: Timestamp,
    seed: number,
  ) {
    this.dice = new Dice(seed);
    this.at = now;
  }

  get track(): Track {
    const circuit = this.records.get('circuit', this.circuitId);
    const track = circuit && trackOf(circuit);
    if (!track) throw new Error('The sample circuit has no outline yet.');
    return track;
  }

  idOf(name: string): string {
    return derivedId(`${this.circuitId} ${name}`);
  }

  schedule(daysAgo: number, play: () => void): void {
    this.scenes.push({ daysAgo, play });
  }

  run<Name extends CommandName>(name: Name, input: InputOf<Name>): AnswerOf<Name> {
    return this.runAs(name, commandNamed(name), input);
  }

  runAs<Answer>(cause: string, command: Command<Command['input'], Answer>, input: unknown): Answer {
    const { circuitId, account, at } = this;
    const context = { circuitId, account, key: `${circuitId} ${this.steps.length}`, now: at, observedAt: at };
    const { answer, changes } = runCommand(command, this.records, context, input);
    this.records.apply(changes);
    this.steps.push({ cause, at, changes });
    return answer;
  }

  /** Plays the scenes, oldest first. */
  perform(): SampleStep[] {
    for (const { daysAgo, play } of this.scenes.sort((a, b) => b.daysAgo - a.daysAgo)) {
      this.at = new Date(Date.parse(this.now) - Math.round(daysAgo * DAY_MS)).toISOString();
      play();
    }
    return this.steps;
  }
}
