import { csvFileName, LIMITS, registerCsv, requireRecord, selectAssets } from '@racetrack/domain';
import { DATE_ORDERS, importRegister, REGISTER_SHAPE } from '@racetrack/domain/files';
import * as z from 'zod';
import { runs } from '../lib/circuits/operation';
import { readTable } from '../lib/files/read-table';
import { assetFilters, toAssetQuery } from './assets';
import { oneOf } from './query-fields';
import { memberRoute, write, type Route } from './route';

function flag(meaning: string) {
  return oneOf(['true', 'false'])
    .transform((given) => given === 'true')
    .optional()
    .describe(meaning);
}

export const registerRoutes: Route[] = [
  memberRoute({
    method: 'POST',
    path: '/circuits/:circuitId/assets/import',
    summary: importRegister.summary,
    audience: 'admin',
    file: LIMITS.tableFileBytes,
    query: z.object({
      dryRun: flag('Answers with the preview, and stores nothing'),
      skipRejected: flag('Stores the other rows although some are rejected'),
      createSectors: flag('Creates the sectors that the circuit lacks'),
      allowImproved: flag("Lets the file improve a known asset's condition"),
      improvementsSeen: z
        .string()
        .optional()
        .describe("A preview's `improvements.fingerprint`. 409 if they differ now"),
      dateOrder: oneOf(DATE_ORDERS).optional().describe('How to read 03/04/2024'),
    }),
    async handle(call) {
      const table = await readTable(call.bytes, REGISTER_SHAPE);
      const operation = runs('asset.import', importRegister, { ...call.query, table });
      return (await write(call, operation, { announceOnce: true })).answer;
    },
  }),
  memberRoute({
    method: 'GET',
    path: '/circuits/:circuitId/assets/export',
    summary: 'Download assets as CSV, with the columns that the import reads',
    audience: 'admin',
    query: assetFilters,
    handle({ res, records, circuitId, query }) {
      const { name } = requireRecord(records, 'circuit', circuitId);
      res.attachment(csvFileName(`${name} assets`)).set('Cache-Control', 'no-store');
      res.send(registerCsv(records, selectAssets(records, toAssetQuery(query))));
    },
  }),
];
