import type { Media } from '@racetrack/domain';
import type { Database } from '../../db/tables';

/** The files that a database's records stand on, as paths from the data folder. */
export async function storedFiles(db: Database): Promise<string[]> {
  const rows = await db.selectFrom('records').select('json').where('entity', '=', 'media').execute();
  return rows.flatMap(({ json }) => {
    const media = json ? (JSON.parse(json) as Media) : undefined;
    return media?.uploadState === 'uploaded' ? [`media/${media.storagePath}`] : [];
  });
}
