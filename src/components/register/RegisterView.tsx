import {
  countConditions,
  countInUse,
  listAssets,
  mayManage,
  prepareSearch,
  type Asset,
  type AssetRegister,
  type CalendarDay,
} from '@racetrack/domain';
import { router } from 'expo-router';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';
import { GlyphButton, PageBody, SearchBox } from '@/components/ui';
import type { ChangeFilter } from '@/hooks/use-asset-filter';
import { useCircuit } from '@/hooks/use-circuit';
import { useRecords } from '@/hooks/use-records';
import { useWhereabouts } from '@/hooks/use-register';
import { filterPhrases, filterToQuery, NO_FILTERS, type AssetFilter } from '@/utils/asset-filter';
import { AssetList } from './AssetList';
import { BulkBar } from './bulk/BulkBar';
import { SelectionTally } from './bulk/SelectionTally';
import { useSelection } from './bulk/use-selection';
import { ConditionTiles } from './ConditionTiles';
import { FilterSheet } from './FilterSheet';
import { ListNotes } from './ListNotes';
import { ListOptions, MapToggle } from './ListOptions';
import { ListTally } from './ListTally';
import { MapAndList } from './MapAndList';
import { NothingListed } from './NothingListed';
import { PastDayBanner } from './PastDayBanner';
import { PastDaySheet } from './PastDayField';
import { SortButton } from './SortButton';
import { TrailingMap } from './TrailingMap';
import { useMapRoom } from './use-map-room';

/** In dp. A list scrolled this far is being read. */
const READING_OFFSET = 24;
const KEYBOARD_PAUSE_MS = 50;

interface RegisterViewProps {
  register: AssetRegister;
  filter: AssetFilter;
  onFilter: ChangeFilter;
  today: CalendarDay;
  pastDay: CalendarDay | null;
}

export const RegisterView = memo(function RegisterView(props: RegisterViewProps) {
  const { register, filter, onFilter, today, pastDay } = props;
  const { circuit, actor, paths } = useCircuit();
  const sectors = useRecords('sector');
  const room = useMapRoom();
  const [sheet, setSheet] = useState<'filter' | 'day' | null>(null);
  const closeSheet = (): void => setSheet(null);
  const mayChange = mayManage(actor) && !pastDay;
  const selection = useSelection(mayChange);
  const whereabouts = useWhereabouts(filter.sort === 'nearest');
  const near = whereabouts?.fix;

  const query = useMemo(
    () => ({ ...filterToQuery(filter, pastDay ?? today, circuit.timeZone), near }),
    [filter, pastDay, today, circuit.timeZone, near],
  );
  const assets = useMemo(() => listAssets(register, query), [register, query]);
  const counts = useMemo(() => countConditions(register, query), [register, query]);
  const unplaced = useMemo(() => assets.filter(({ lat }) => lat === null).length, [assets]);
  const { archived = false } = query;
  const inUse = countInUse(register.assets);
  const total = archived ? register.assets.length - inUse : inUse;
  const openAsset = useCallback(({ id }: Asset) => router.push(paths.asset(id)), [paths]);
  const phrases = filterPhrases(filter, (id) => sectors.find((sector) => sector.id === id)?.name);
  const isNarrowed = phrases.length > 0 || filter.q.trim() !== '';

  const controls = (
    <View className="px-4">
      <View className="gap-2">
        {!room.cramped && (
          <ConditionTiles
            counts={counts}
            chosen={filter.condition}
            onChange={(condition) => onFilter({ condition })}
          />
        )}
        <View className="flex-row gap-2">
          <SearchBox
            className="flex-1"
            label="Search by code"
            value={filter.q}
            onChange={(q) => onFilter({ q })}
            onFocus={() => {
              room.giveWay();
              // After the focus has been drawn, while the keyboard slides in.
              setTimeout(() => prepareSearch(register.assets), KEYBOARD_PAUSE_MS);
            }}
          />
          <GlyphButton
            kind="secondary"
            icon={ListFilter}
            label="Filter"
            count={phrases.length}
            onPress={() => setSheet('filter')}
          />
          {mayChange && (
            <GlyphButton
              kind="primary"
              icon={Plus}
              label="Add asset"
              onPress={() => router.push(paths.newAsset)}
            />
          )}
        </View>
      </View>
      <View className="-mr-3 flex-row items-center">
        {selection.ids ? (
          <SelectionTally ids={selection.ids} listed={assets} onChange={selection.replace} />
        ) : (
          <>
            <ListTally
              listed={assets.length}
              total={total}
              phrases={phrases}
              onClear={() => onFilter(NO_FILTERS)}
            />
            <SortButton sort={filter.sort} onSort={(sort) => onFilter({ sort })} />
          </>
        )}
        <MapToggle room={room} />
        {!selection.ids && (
          <ListOptions
            assets={assets}
            pastDay={pastDay}
            room={room}
            onChooseDay={() => setSheet('day')}
            onSelect={() => {
              selection.replace(new Set());
              if (room.share === 'map') room.choose('both');
              room.giveWay();
            }}
          />
        )}
      </View>
    </View>
  );

  const list = (
    <AssetList
      assets={assets}
      register={register}
      question={query}
      near={near}
      past={pastDay !== null}
      inset={16}
      role={selection.ids ? 'checkbox' : 'button'}
      chosenIds={selection.ids ?? undefined}
      onPress={selection.ids ? selection.toggle : openAsset}
      onLongPress={mayChange ? selection.toggle : undefined}
      onScrolled={(offset) => offset > READING_OFFSET && room.giveWay()}
      header={<ListNotes unplaced={unplaced} whereabouts={whereabouts} inUse={!pastDay && !archived} />}
      empty={
        <NothingListed cause={isNarrowed ? 'filtered' : pastDay ? 'past' : 'archived'} onFilter={onFilter} />
      }
    />
  );

  return (
    <PageBody scroll={false} wide>
      {pastDay && <PastDayBanner day={pastDay} onLeave={() => onFilter({ asOf: null })} />}
      <MapAndList
        room={room}
        map={<TrailingMap assets={assets} />}
        controls={controls}
        list={list}
        foot={mayChange && <BulkBar selection={selection} register={register} />}
      />
      {sheet === 'day' && (
        <PastDaySheet
          day={pastDay}
          today={today}
          onChange={(asOf) => onFilter({ asOf })}
          onClose={closeSheet}
        />
      )}
      {sheet === 'filter' && (
        <FilterSheet {...props} query={query} listed={assets.length} onClose={closeSheet} />
      )}
    </PageBody>
  );
});
