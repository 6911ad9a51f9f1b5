import type { AssetType } from './vocabulary';

export interface InspectionItem {
  code: string;
  topic: string;
  /** What holds when the item passes. */
  expectation: string;
  assetTypes: readonly AssetType[];
}

/** A walk keeps the version that it began with. A code keeps its meaning for good: new wording takes a new code. */
export const CHECKLIST_VERSION = 1;
export const CHECKLIST_BASIS = 'Based on the maintenance topics of FIA Appendix O.';

const item = (
  code: string,
  topic: string,
  expectation: string,
  ...assetTypes: AssetType[]
): InspectionItem => ({
  code,
  topic,
  expectation,
  assetTypes,
});

export const INSPECTION_ITEMS: readonly InspectionItem[] = [
  item(
    'surface',
    'Track surface',
    'Clean and even, with no open crack, loose patch or spill.',
    'surface_patch',
  ),
  item(
    'markings',
    'Markings',
    'Edge lines and grid marks are clear, and their paint is not slippery.',
    'surface_patch',
  ),
  item('kerbs', 'Kerbs', 'Whole and firmly fixed, with no step or sharp edge on either side.', 'kerb'),
  item(
    'verges',
    'Verges',
    'Level with the track edge, free of ruts, with the grass kept short.',
    'kerb',
    'other',
  ),
  item(
    'run_off',
    'Gravel and run-off',
    'Gravel is loose, level and free of weeds. Paved run-off is clear.',
    'surface_patch',
    'other',
  ),
  item('drains', 'Drains', 'Channels and gullies run freely, and no water stands on the track.', 'drain'),
  item('drain_covers', 'Drain covers', 'Each cover is unbroken, flush and locked down.', 'drain'),
  item(
    'guardrail',
    'Guardrail',
    'Rails are straight, overlap with the traffic, and have all their bolts.',
    'barrier_armco',
  ),
  item(
    'guardrail_posts',
    'Guardrail posts',
    'Posts stand firm and free of deep rust, with no gap under the rail.',
    'barrier_armco',
  ),
  item(
    'tyre_stacks',
    'Tyre stacks',
    'Stacks are upright, bolted to each other and tied to the barrier behind.',
    'tyre_wall',
  ),
  item('tyre_belt', 'Tyre wall belt', 'The belt is untorn, tight, and reaches the ground.', 'tyre_wall'),
  item('tecpro', 'Tecpro', 'Blocks are unsplit, in their places and strapped together.', 'barrier_tecpro'),
  item('walls', 'Walls', 'The face is smooth and sound, and its joints are in line.', 'other'),
  item('debris_fence', 'Debris fence', 'Mesh is unbroken, cables are taut and posts are sound.', 'fence'),
  item(
    'gates',
    'Gates and openings',
    'They open freely, latch shut and leave no edge facing the traffic.',
    'fence',
    'barrier_armco',
  ),
  item(
    'marshal_posts',
    'Marshal posts',
    'Protected, reachable and equipped, with the next posts in sight.',
    'marshal_post',
  ),
  item(
    'light_panels',
    'Light panels',
    'Each one lights, is firmly mounted and can be seen from the racing line.',
    'light_panel',
  ),
  item('signs', 'Signs', 'Distance boards and signs are in place, secure and easy to read.', 'other'),
];

export function inspectionItem(code: string | null): InspectionItem | undefined {
  return INSPECTION_ITEMS.find((candidate) => candidate.code === code);
}

/** Every item, with those that concern this type of asset first. */
export function inspectionItemsFor(type: AssetType): InspectionItem[] {
  const concerns = ({ assetTypes }: InspectionItem): boolean => assetTypes.includes(type);
  return [
    ...INSPECTION_ITEMS.filter(concerns),
    ...INSPECTION_ITEMS.filter((candidate) => !concerns(candidate)),
  ];
}
