import {
  ASSET_TYPE_LABELS,
  ASSET_TYPES,
  CONDITION_LABELS,
  countAssets,
  counted,
  sectorsInOrder,
  startOfLastDays,
  type AssetQuery,
  type AssetRegister,
  type CalendarDay,
} from '@racetrack/domain';
import { ConditionMark } from '@/components/condition/ConditionMark';
import { AppButton, Sheet } from '@/components/ui';
import type { ChangeFilter } from '@/hooks/use-asset-filter';
import { useCircuit } from '@/hooks/use-circuit';
import { useRecordsView } from '@/hooks/use-records';
import { NO_FILTERS, SWITCH_NAMES, SWITCHES, toggled, type AssetFilter } from '@/utils/asset-filter';
import { WORST_TO_BEST } from './ConditionTiles';
import { FacetChips } from './FacetChips';
import { PastDayField } from './PastDayField';

/** Daily, weekly, monthly and quarterly rounds. A link may name any other number of days. */
const CHECK_SPANS = [1, 7, 30, 90];

interface FilterSheetProps {
  register: AssetRegister;
  filter: AssetFilter;
  query: AssetQuery;
  listed: number;
  today: CalendarDay;
  pastDay: CalendarDay | null;
  onFilter: ChangeFilter;
  onClose: () => void;
}

/** Every tap applies at once, so there is nothing to confirm or to lose by closing it. */
export function FilterSheet({
  register,
  filter,
  query,
  listed,
  today,
  pastDay,
  onFilter,
  onClose,
}: FilterSheetProps) {
  const { timeZone } = useCircuit().circuit;
  const records = useRecordsView();
  const spans = Array.from(new Set(CHECK_SPANS.concat(filter.unchecked ?? [])), (days) => ({
    days,
    since: startOfLastDays(days, pastDay ?? today, timeZone),
  }));
  const counts = countAssets(
    register,
    query,
    spans.map(({ since }) => since),
  );
  // An archived sector may still hold archived assets, or have held some on a past day.
  const formerSectors = records
    .all('sector')
    .filter(({ id, archivedAt }) => archivedAt && (counts.sectorIds.has(id) || filter.sectorId.includes(id)));

  return (
    <Sheet
      title="Filter assets"
      onClose={onClose}
      aside={<AppButton kind="text" label="Clear" onPress={() => onFilter(NO_FILTERS)} />}
      footer={<AppButton grow label={`Show ${counted(listed, 'asset')}`} onPress={onClose} />}
    >
      <FacetChips
        title="Condition"
        facets={WORST_TO_BEST.map((value) => ({
          value,
          label: CONDITION_LABELS[value],
          count: counts.conditions.get(value),
          mark: <ConditionMark condition={value} size={14} />,
        }))}
        chosen={filter.condition}
        onToggle={(value) => onFilter({ condition: toggled(filter.condition, value) })}
      />
      <FacetChips
        title="Type"
        facets={ASSET_TYPES.map((value) => ({
          value,
          label: ASSET_TYPE_LABELS[value],
          count: counts.types.get(value),
        }))}
        chosen={filter.type}
        onToggle={(value) => onFilter({ type: toggled(filter.type, value) })}
      />
      <FacetChips
        title="Sector"
        facets={[...sectorsInOrder(records), ...formerSectors].map(({ id, name }) => ({
          value: id,
          label: name,
          count: counts.sectorIds.get(id),
        }))}
        chosen={filter.sectorId}
        onToggle={(value) => onFilter({ sectorId: toggled(filter.sectorId, value) })}
      />
      <FacetChips
        title="Show only"
        facets={SWITCH_NAMES.map((value) => ({
          value,
          label: SWITCHES[value].label,
          count: counts[SWITCHES[value].part],
        }))}
        chosen={filter.only}
        onToggle={(value) => onFilter({ only: toggled(filter.only, value) })}
      />
      <FacetChips
        title="Not checked in"
        facets={spans.map(({ days, since }) => ({
          value: days,
          label: counted(days, 'day'),
          count: counts.uncheckedSince.get(since),
        }))}
        chosen={filter.unchecked ? [filter.unchecked] : []}
        onToggle={(days) => onFilter({ unchecked: days === filter.unchecked ? null : days })}
      />
      <PastDayField day={pastDay} today={today} onChange={(asOf) => onFilter({ asOf })} />
    </Sheet>
  );
}
