import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import type { Media } from '@racetrack/domain';
import type { Database } from '../../db/tables';
import { REPORT_PAGE_FILE } from '../reports/freeze';

/** A report's folder is whole before its record exists, and never changes. It has at least its page. */
function filesOfReport(id: string, dataDir: string): string[] {
  const folder = `reports/${id}`;
  const found = existsSync(join(dataDir, folder)) ? readdirSync(join(dataDir, folder)) : [];
  const names = new Set([REPORT_PAGE_FILE, ...found.filter((name) => !name.startsWith('.'))]);
  return Array.from(names, (name) => `${folder}/${name}`);
}

/** The files that a database's records stand on, as paths from the data folder. Thumbnails are made again. */
export async function storedFiles(db: Database, dataDir: string): Promise<string[]> {
  const rows = await db
    .selectFrom('records')
    .select(['id', 'entity', 'json'])
    .where('entity', 'in', ['media', 'report'])
    .execute();
  return rows.flatMap(({ id, entity, json }) => {
    if (entity === 'report') return filesOfReport(id, dataDir);
    const media = json ? (JSON.parse(json) as Media) : undefined;
    return media?.uploadState === 'uploaded' ? [`media/${media.storagePath}`] : [];
  });
}
