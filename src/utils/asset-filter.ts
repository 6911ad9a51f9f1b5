import {
  ASSET_SORTS,
  ASSET_TYPE_LABELS,
  ASSET_TYPES,
  CONDITION_LABELS,
  CONDITIONS,
  counted,
  dayField,
  idField,
  startOfLastDays,
  type AssetQuery,
  type AssetSort,
  type AssetType,
  type CalendarDay,
  type Condition,
} from '@racetrack/domain';

/** The filters that are simply on or off: each one's word in a route, its label, and its part of a query. */
export const SWITCHES = {
  attention: { label: 'Needs attention', part: 'needsAttention' },
  action: { label: 'Open action', part: 'hasOpenAction' },
  unplaced: { label: 'Not placed', part: 'unplaced' },
  archived: { label: 'Archived', part: 'archived' },
} as const;
export type SwitchName = keyof typeof SWITCHES;
export const SWITCH_NAMES = Object.keys(SWITCHES) as SwitchName[];

/** What the Assets tab shows. The names are those of the route's parameters. */
export interface AssetFilter {
  condition: Condition[];
  type: AssetType[];
  sectorId: string[];
  only: SwitchName[];
  /** Not checked in this many days. */
  unchecked: number | null;
  asOf: CalendarDay | null;
  q: string;
  sort: AssetSort;
}

export type FilterParams = Partial<Record<keyof AssetFilter, string>>;

/** Lets every asset in use through. The day and the order are not filters, so Clear leaves them. */
export const NO_FILTERS = {
  condition: [],
  type: [],
  sectorId: [],
  only: [],
  unchecked: null,
  q: '',
} satisfies Partial<AssetFilter>;
const USUAL_SORT: AssetSort = 'worst';

/** A link may hold anything. What means nothing here is dropped. */
export function filterFromParams(params: object = {}): AssetFilter {
  const text = (name: keyof AssetFilter): string => String((params as FilterParams)[name] ?? '');
  const among = <Value extends string>(name: keyof AssetFilter, known: readonly Value[]): Value[] =>
    known.filter((value) => text(name).split(',').includes(value));
  return {
    condition: among('condition', CONDITIONS),
    type: among('type', ASSET_TYPES),
    sectorId: Array.from(new Set(text('sectorId').split(','))).flatMap(
      (id) => idField.safeParse(id).data ?? [],
    ),
    only: among('only', SWITCH_NAMES),
    unchecked: /^[1-9]\d{0,3}$/.test(text('unchecked')) ? Number(text('unchecked')) : null,
    asOf: dayField.safeParse(text('asOf')).data ?? null,
    q: text('q'),
    sort: among('sort', ASSET_SORTS)[0] ?? USUAL_SORT,
  };
}

/** Names every parameter, those not in use as undefined, so that setting them all removes the old ones. */
export function filterToParams({ sort, ...rest }: AssetFilter): FilterParams {
  const texts = Object.entries(rest).map(([name, value]) => [name, String(value ?? '') || undefined]);
  return { ...Object.fromEntries(texts), sort: sort === USUAL_SORT ? undefined : sort };
}

/** `day` is the one that the register is shown for. */
export function filterToQuery(filter: AssetFilter, day: CalendarDay, timeZone: string): AssetQuery {
  const { condition: conditions, type: types, sectorId: sectorIds, only, unchecked, q, sort } = filter;
  const uncheckedSince = unchecked ? startOfLastDays(unchecked, day, timeZone) : undefined;
  const query: AssetQuery = { conditions, types, sectorIds, uncheckedSince, q, sort };
  for (const name of only) query[SWITCHES[name].part] = true;
  return query;
}

/** One phrase for each chip that is on. */
export function filterPhrases(filter: AssetFilter, sectorName: (id: string) => string | undefined): string[] {
  return [
    ...filter.only.map((name) => SWITCHES[name].label),
    ...filter.type.map((type) => ASSET_TYPE_LABELS[type]),
    ...filter.sectorId.map((id) => sectorName(id) ?? 'Unknown sector'),
    ...(filter.unchecked ? [`Not checked in ${counted(filter.unchecked, 'day')}`] : []),
    ...filter.condition.map((condition) => CONDITION_LABELS[condition]),
  ];
}

export function toggled<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}
