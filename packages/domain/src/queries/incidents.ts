import { rangeInZone } from '../calendar';
import type { CalendarDay, Incident } from '../records/types';
import { compareText } from '../text';

export function latestIncidentsFirst(incidents: readonly Incident[]): Incident[] {
  return [...incidents].sort((a, b) => compareText(b.occurredAt, a.occurredAt) || compareText(a.id, b.id));
}

/** Those from the start of `from` to the end of `to`, by the circuit's clocks. */
export function incidentsBetween(
  incidents: readonly Incident[],
  from: CalendarDay,
  to: CalendarDay,
  timeZone: string,
): Incident[] {
  const { start, end } = rangeInZone(from, to, timeZone);
  return incidents.filter(({ occurredAt }) => occurredAt >= start && occurredAt < end);
}

/** How many incidents share each value of a field, the most first. */
export function tallyIncidents<Field extends 'sectorId' | 'type'>(
  incidents: readonly Incident[],
  field: Field,
): { key: Incident[Field]; count: number }[] {
  const counts = new Map<Incident[Field], number>();
  for (const incident of incidents) counts.set(incident[field], (counts.get(incident[field]) ?? 0) + 1);
  return Array.from(counts, ([key, count]) => ({ key, count })).sort(
    (a, b) => b.count - a.count || compareText(a.key, b.key),
  );
}
