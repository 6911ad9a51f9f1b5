import * as z from 'zod';
import {
  countryField,
  idField,
  lapLengthField,
  latField,
  lngField,
  requiredText,
  timeZoneField,
} from '../fields';
import { LIMITS } from '../limits';
import type { LngLat } from '../records/types';
import { circuitView } from '../queries/views';
import { defineCommand } from './define';

function isClosedLine(points: LngLat[]): boolean {
  return String(points[0]) === String(points[points.length - 1]) && new Set(points.map(String)).size >= 3;
}

const outlineField = z
  .array(z.tuple([lngField, latField]))
  .max(LIMITS.storedOutlinePoints, 'This outline has too many points. Load it as a file.')
  .refine(isClosedLine, 'An outline needs three or more different points, and must end where it starts.');

export const circuitFields = z.object({
  name: requiredText('Enter the name of the circuit.'),
  country: countryField,
  lengthM: lapLengthField,
  timeZone: timeZoneField.optional(),
});

const centreField = z.object({ lat: latField, lng: lngField }).nullable().optional();

/** The host sets the context's `circuitId` to the input's `id`, or to a random one. */
export const createCircuit = defineCommand({
  summary: 'Create a circuit, with yourself as its Admin',
  route: 'POST /circuits',
  creates: true,
  audience: 'account',
  input: circuitFields.extend({ id: idField.optional(), centre: centreField }),
  run(work, { name, country, lengthM, timeZone = 'UTC', centre = null }) {
    const { circuitId: id, account, now } = work.context;
    work.insert('circuit', {
      id,
      name,
      country,
      lengthM,
      timeZone,
      centre,
      outline: null,
      isSample: false,
      createdAt: now,
    });
    work.insert('member', {
      ...work.identify('member'),
      userId: account.id,
      email: account.email,
      name: account.name,
      role: 'admin',
      status: 'active',
    });
    return circuitView(work.records, work.circuit, 'admin');
  },
});

export const updateCircuit = defineCommand({
  summary: "Change a circuit's details or outline",
  route: 'PATCH /circuits/:circuitId',
  audience: 'admin',
  input: circuitFields.partial().extend({ centre: centreField, outline: outlineField.nullable().optional() }),
  run: (work, fields) => circuitView(work.records, work.update('circuit', work.circuit, fields), 'admin'),
});
