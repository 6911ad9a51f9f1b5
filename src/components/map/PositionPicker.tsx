import {
  describePlace,
  groupDigits,
  metresBetween,
  roundPosition,
  sectorHolds,
  suggestSector,
  trackOf,
  type LatLng,
  type Sector,
  type Side,
} from '@racetrack/domain';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';

import { useEffect, useEffectEvent, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { AppButton, AppText, ButtonRow, useRevealOnError } from '@/components/ui';
import { useCircuit } from '@/hooks/use-circuit';
import { useRecords } from '@/hooks/use-records';
import { useSectors } from '@/hooks/use-sectors';
import { describeAccuracy, type Fix } from '@/services/device/fix';
import { CircuitMap } from './CircuitMap';
import type { MapFocus, MapTap } from './map-types';
import { DistanceSheet } from './picker/DistanceSheet';
import { useFixOffer } from './picker/use-fix-offer';
import { WhereQuestion } from './picker/WhereQuestion';
import { useCircuitAnchor } from './use-ground';

const LEAST_HEIGHT = 220;
/** Below this scale a finger covers the whole track, so a tap also zooms in for a second, exact one. */
const COARSE_PX_PER_M = 0.5;
const REFINING_SPAN_M = 200;
/** Further than this from the circuit, the user is probably at a desk. */
const AWAY_M = 5000;
/** A pin further than this from the outline is more likely a slip than an asset. */
const FAR_FROM_TRACK_M = 150;

const isSamePosition = (a: LatLng, b: LatLng | null): boolean => a.lat === b?.lat && a.lng === b.lng;

interface PositionPickerProps {
  value: LatLng | null;
  onChange: (position: LatLng, suggestedSector: Sector | null) => void;
  /** The record's sector, which names the place and decides between near stretches. */
  sectorId?: string | null;
  error?: string;
  /** Takes a fix by itself where there is no value yet. */
  autoLocate?: boolean;
  /** The asset that is being moved, whose old pin is left out. */
  movingId?: string;
  /** The map takes all the height that its parent has to spare. */
  fill?: boolean;
}

/** Picks a position by tap, drag, typed metres or the device's location, and says where on the lap it is. */
export function PositionPicker(props: PositionPickerProps) {
  const { value, onChange, sectorId, error, autoLocate, movingId, fill } = props;
  const { circuit } = useCircuit();
  const track = trackOf(circuit);
  const sectors = useSectors();
  const sector = sectors.find(({ id }) => id === sectorId);
  const assets = useRecords('asset');
  const pins = useMemo(
    () => assets.filter(({ id, archivedAt }) => !archivedAt && id !== movingId),
    [assets, movingId],
  );
  const height = Math.max(LEAST_HEIGHT, Math.min(440, Math.round(useWindowDimensions().height * 0.36)));

  const [around, setAround] = useState(value);
  if (value && !around) setAround(value);
  const anchor = useCircuitAnchor() ?? around;
  const [focus, setFocus] = useState<MapFocus | null>(
    value ? { position: value } : sector ? { range: sector } : null,
  );
  const [lastSectorId, setLastSectorId] = useState(sectorId);
  if (sectorId !== lastSectorId) {
    setLastSectorId(sectorId);
    if (sector && track && !value) setFocus({ range: sector });
  }
  const [usedFix, setUsedFix] = useState<Fix | null>(null);
  const frame = useRevealOnError(error);
  const [typing, setTyping] = useState(false);
  const lastReported = useRef(value);
  const lastSuggested = useRef<Sector | null>(null);

  /** A sector that someone chose stays while it holds the pin. One that was only suggested has no such claim. */
  function suggestFor(position: LatLng, typedM?: number): Sector | null {
    if (!track) return null;
    const chosen = sector?.id === lastSuggested.current?.id ? undefined : sector;
    if (chosen && sectorHolds(chosen, typedM ?? track.locate(position, chosen).distanceM)) return chosen;
    lastSuggested.current = suggestSector(sectors, typedM ?? track.locate(position).distanceM);
    return lastSuggested.current;
  }

  const myLocation = useFixOffer({
    otherwise: 'Tap the map instead.',
    doubt(fix) {
      const awayM = track ? track.locate(fix).offsetM : anchor ? metresBetween(anchor, fix) : 0;
      return awayM > AWAY_M ? `You are ${groupDigits(awayM / 1000)} km from the circuit.` : null;
    },
    onFix(fix) {
      const position = roundPosition(fix);
      setUsedFix({ ...fix, ...position });
      setFocus({ position });
      move(position);
    },
  });

  function move(position: LatLng, typedM?: number): void {
    myLocation.withdraw();
    lastReported.current = position;
    onChange(position, suggestFor(position, typedM));
  }

  function placeByTap({ position, pxPerM }: MapTap): void {
    move(position);
    if (pxPerM < COARSE_PX_PER_M) setFocus({ position, spanM: REFINING_SPAN_M });
  }

  function placeByDistance(distanceM: number, side: Side): void {
    const position = track!.positionAt(distanceM, side);
    move(position, distanceM % circuit.lengthM);
    setFocus({ position });
  }

  // The form may set a position too, from a draft or an asset. A fix on its way must not overrule that either.
  const showOutsideChange = useEffectEvent(() => {
    if (!value || isSamePosition(value, lastReported.current)) return;
    lastReported.current = value;
    myLocation.withdraw();
    setFocus({ position: value });
  });
  useLayoutEffect(() => showOutsideChange(), [value]);

  const locateIfUnplaced = useEffectEvent(() => void (autoLocate && !value && myLocation.ask()));
  useEffect(() => locateIfUnplaced(), []);

  if (!anchor) {
    return (
      <View ref={frame} collapsable={false} className="gap-2">
        <WhereQuestion onAnswer={setAround} />
        <PickerError error={error} />
      </View>
    );
  }

  const accuracyM = value && isSamePosition(value, usedFix) ? usedFix?.accuracyM : undefined;
  const place = value && track && track.locate(value, sector);
  const named = sector ?? (place && suggestSector(sectors, place.distanceM));
  const coordinates = value && `${value.lat.toFixed(5)}, ${value.lng.toFixed(5)}`;
  return (
    <View ref={frame} collapsable={false} className={`gap-2 ${fill ? 'grow' : ''}`}>
      <View className={`grow overflow-hidden rounded-card border ${error ? 'border-failed' : 'border-line'}`}>
        <CircuitMap
          label="Map for choosing the position"
          style={{ minHeight: fill ? LEAST_HEIGHT : height, flexGrow: 1 }}
          around={around}
          pins={pins}
          chosen={value && { ...value, accuracyM }}
          stretch={value ? null : sector}
          focus={focus}
          onChosenMove={move}
          onTap={placeByTap}
        />
      </View>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <AppText
          role="status"
          testID="place"
          variant={value ? 'strong' : 'body'}
          tone={value ? 'ink' : 'soft'}
        >
          {place ? describePlace(named, place) : (coordinates ?? 'Tap the map to place the pin')}
        </AppText>
        {accuracyM !== undefined && (
          <AppText variant="caption" tone="muted">
            GPS {describeAccuracy(accuracyM)}
          </AppText>
        )}
      </View>
      {place && place.offsetM > FAR_FROM_TRACK_M && (
        <AppText variant="caption" tone="monitor">
          The pin is {groupDigits(place.offsetM)} m from the track.
        </AppText>
      )}
      <PickerError error={error} />
      {myLocation.notice}
      <ButtonRow>
        <AppButton
          grow
          kind="secondary"
          icon={LocateFixed}
          label="Use my location"
          busy={myLocation.locating}
          onPress={myLocation.ask}
        />
        {track && (
          <AppButton
            grow
            kind="secondary"

            label="Metres"
            spokenLabel="Type metres and side"
            onPress={() => setTyping(true)}
          />
        )}
      </ButtonRow>
      {typing && (
        <DistanceSheet
          lengthM={circuit.lengthM}
          current={place}
          onPlace={placeByDistance}
          onClose={() => setTyping(false)}
        />
      )}
    </View>
  );
}

function PickerError({ error }: { error?: string }) {
  if (!error) return null;
  return (
    <AppText role="alert" variant="caption" tone="failed">
      {error}
    </AppText>
  );
}
