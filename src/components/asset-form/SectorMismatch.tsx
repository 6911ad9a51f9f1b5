import { metresOutside, SECTOR_SLACK_M, suggestSector, trackOf, type LatLng } from '@racetrack/domain';
import { Notice } from '@/components/ui';
import { useCircuit } from '@/hooks/use-circuit';
import { useSectors } from '@/hooks/use-sectors';

interface SectorMismatchProps {
  position: LatLng | null;
  sectorId: string | null;
  onSwitch: (sectorId: string) => void;
}

/** Points out a pin that lies in another sector than the chosen one. The choice stands unless the user changes it. */
export function SectorMismatch({ position, sectorId, onSwitch }: SectorMismatchProps) {
  const track = trackOf(useCircuit().circuit);
  const sectors = useSectors();
  const chosen = sectors.find(({ id }) => id === sectorId);
  if (!track || !position || !chosen) return null;
  const { distanceM } = track.locate(position, chosen);
  const holder = suggestSector(sectors, distanceM);
  if (!holder || metresOutside(chosen, distanceM, track.lengthM) <= SECTOR_SLACK_M) return null;
  return (
    <Notice
      tone="monitor"
      message={`The pin is in ${holder.name}, not ${chosen.name}.`}
      action={{ label: `Change to ${holder.name}`, onPress: () => onSwitch(holder.id) }}
    />
  );
}
