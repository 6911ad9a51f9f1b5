import type { AssetType } from '../vocabulary';

export interface Stock {
  prefix: string;
  /** How common the type is, against the others. */
  weight: number;
  /** Metres from the centre line. */
  offsetM: number;
  notes: string;
  itemCode: string;
  fault: string;
}

/** What the sample circuit is furnished with, and what goes wrong with it. */
export const STOCK: Record<AssetType, Stock> = {
  barrier_armco: {
    prefix: 'AR',
    weight: 26,
    offsetM: 24,
    notes: 'Three rails, posts at 2 m',
    itemCode: 'guardrail',
    fault: 'Top rail bent, two bolts sheared',
  },
  barrier_tecpro: {
    prefix: 'TP',
    weight: 7,
    offsetM: 30,
    notes: 'Two rows, strapped',
    itemCode: 'tecpro',
    fault: 'Block split and pushed out of line',
  },
  tyre_wall: {
    prefix: 'TW',
    weight: 18,
    offsetM: 28,
    notes: 'Three rows, belted',
    itemCode: 'tyre_belt',
    fault: 'Belt torn, two stacks loose',
  },
  fence: {
    prefix: 'FN',
    weight: 16,
    offsetM: 36,
    notes: '3.5 m, cranked top',
    itemCode: 'debris_fence',
    fault: 'Mesh cut at the foot, one cable slack',
  },
  kerb: {
    prefix: 'KB',
    weight: 11,
    offsetM: 8,
    notes: 'Cast in place',
    itemCode: 'kerbs',
    fault: 'Trailing edge broken, leaving a step',
  },
  light_panel: {
    prefix: 'LP',
    weight: 4,
    offsetM: 32,
    notes: 'Fed from the nearest post',
    itemCode: 'light_panels',
    fault: 'Lower half does not light',
  },
  marshal_post: {
    prefix: 'MP',
    weight: 4,
    offsetM: 40,
    notes: 'Two extinguishers, flag set',
    itemCode: 'marshal_posts',
    fault: 'Platform handrail loose',
  },
  drain: {
    prefix: 'DR',
    weight: 10,
    offsetM: 11,
    notes: 'Bolted cover',
    itemCode: 'drain_covers',
    fault: 'Cover rocks, one bolt missing',
  },
  surface_patch: {
    prefix: 'SP',
    weight: 3,
    offsetM: 3,
    notes: 'Hot-rolled repair',
    itemCode: 'surface',
    fault: 'Joint opening up on the racing line',
  },
  other: {
    prefix: 'SG',
    weight: 1,
    offsetM: 20,
    notes: 'Foam braking board',
    itemCode: 'signs',
    fault: 'Board hanging by one tie',
  },
};
