import type { Account, Timestamp } from '../records/types';
import { scheduleEvents } from './events';
import { scheduleRegister } from './register';
import { scheduleRepairs } from './repairs';
import { Script, type SampleStep } from './script';

export type { SampleStep };

export interface SampleOptions {
  circuitId: string;
  /** The sample's Admin, who did everything in its past. */
  account: Account;
  now: Timestamp;
  seed?: number;
  assets?: number;
  /** The least number of condition entries, each asset's first one included. Repairs add a few more. */
  entries?: number;
  incidents?: number;
}

/** A synthetic circuit with eighteen months of history, as the writes that made it, oldest first. */
export function buildSample({
  circuitId,
  account,
  now,
  seed = 1,
  assets = 320,
  entries = assets * 6,
  incidents = 12,
}: SampleOptions): SampleStep[] {
  const script = new Script(circuitId, account, now, seed);
  scheduleRegister(script, assets, entries - assets);
  scheduleRepairs(script, assets);
  scheduleEvents(script, assets, incidents);
  return script.perform();
}
