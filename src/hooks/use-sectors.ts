import { inSectorOrder, type Sector } from '@racetrack/domain';
import { useMemo } from 'react';
import { useRecords } from './use-records';

/** The sectors in use, in order. The same array comes back until a sector changes. */
export function useSectors(): readonly Sector[] {
  const sectors = useRecords('sector');
  return useMemo(() => inSectorOrder(sectors), [sectors]);
}
