import { commands, LIMITS, requireRecord } from '@racetrack/domain';
import { chooseOutline } from '@racetrack/domain/files';
import { runs } from '../lib/circuits/operation';
import { memberRoute, write, type Route } from './route';

export const outlineRoute: Route = memberRoute({
  method: 'PUT',
  path: '/circuits/:circuitId/outline',
  summary: "Set the circuit's outline from a GeoJSON, GPX, KML or KMZ file",
  audience: 'admin',
  file: LIMITS.tableFileBytes,
  async handle(call) {
    const { readShapes } = await import('../lib/files/read-outline');
    const { lengthM } = requireRecord(call.records, 'circuit', call.circuitId);
    const outline = chooseOutline(await readShapes(call.bytes), lengthM);
    return (await write(call, runs('circuit.update', commands['circuit.update'], { outline }))).answer;
  },
});
