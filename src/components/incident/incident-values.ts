import {
  dayField,
  fieldRefusal,
  incidentFields,
  instantInZone,
  latField,
  lngField,
  parseInput,
  wallClock,
  type CalendarDay,
  type Incident,
  type IncidentType,
  type LatLng,
} from '@racetrack/domain';
import * as z from 'zod';

export interface IncidentValues {
  /** The day and time by the circuit's clocks. */
  day: CalendarDay | null;
  time: string | null;
  session: string;
  type: IncidentType | null;
  position: LatLng | null;
  sectorId: string | null;
  cars: number | null;
  description: string;
  damagedAssetIds: string[];
  mediaIds: string[];
  createActions: boolean;
}

/** A device's clock may be this far behind race control's. */
const CLOCK_SLACK_MS = 10 * 60_000;

const incidentForm = incidentFields.omit({ occurredAt: true, lat: true, lng: true }).extend({
  day: z.string('Choose the date.').pipe(dayField),
  time: z.iso.time({ precision: -1, error: 'Choose the time.' }),
  position: z.object({ lat: latField, lng: lngField }, 'Tap the map where it happened.'),
});

export function valuesOfNew(now: number, timeZone: string): IncidentValues {
  return {
    ...wallClock(now, timeZone),
    session: '',
    type: null,
    position: null,
    sectorId: null,
    cars: 1,
    description: '',
    damagedAssetIds: [],
    mediaIds: [],
    createActions: true,
  };
}

export function valuesOf(incident: Incident, timeZone: string): IncidentValues {
  const { occurredAt, session, type, lat, lng, sectorId, cars, description, damagedAssetIds, mediaIds } =
    incident;
  return {
    ...wallClock(occurredAt, timeZone),
    ...{ session, type, sectorId, cars, description, damagedAssetIds, mediaIds },
    position: { lat, lng },
    createActions: false,
  };
}

/** The fields to save. Throws a `Refusal` that names the form's own fields. */
export function readIncident(values: IncidentValues, timeZone: string, now: number) {
  const { day, time, position, ...rest } = parseInput(incidentForm, values);
  const occurredAt = instantInZone(day, time, timeZone);
  if (Date.parse(occurredAt) > now + CLOCK_SLACK_MS) {
    throw fieldRefusal(
      day > wallClock(now, timeZone).day ? 'day' : 'time',
      'That is in the future at the circuit.',
    );
  }
  return { ...rest, ...position, occurredAt };
}
