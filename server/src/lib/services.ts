import type { Logger } from 'pino';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { RecordStorage } from '../db/record-storage';
import type { Database } from '../db/tables';
import { WriteKeys } from '../db/write-keys';
import { Sessions } from './auth/sessions';
import { Background } from './background';
import { CircuitCache } from './circuits/circuit-cache';
import { WritePath } from './circuits/write-path';
import { Rooms } from './live/rooms';
import { createMailer, type Mailer } from './mail';
import { MediaStore } from './media/media-store';
import type { RunningSettings } from './settings';

/** All that one running server holds. */
export interface Services {
  settings: RunningSettings;
  log: Logger;
  db: Database;
  storage: RecordStorage;
  writeKeys: WriteKeys;
  circuits: CircuitCache;
  writePath: WritePath;
  sessions: Sessions;
  requestLimit: RateLimiterMemory;
  rooms: Rooms;
  mailer: Mailer;
  media: MediaStore;
  background: Background;
}

export function createServices(
  settings: RunningSettings,
  db: Database,
  log: Logger,
  print: (line: string) => void,
): Services {
  const storage = new RecordStorage(db, Boolean(settings.databaseUrl));
  const writeKeys = new WriteKeys(db);
  const rooms = new Rooms();
  const circuits = new CircuitCache(storage, settings.cachedRecords, rooms.announce);
  return {
    settings,
    log,
    db,
    storage,
    writeKeys,
    circuits,
    writePath: new WritePath(db, storage, writeKeys, circuits),
    sessions: new Sessions(db, log),
    requestLimit: new RateLimiterMemory({ points: settings.requestsPerMinute, duration: 60 }),
    rooms,
    mailer: createMailer(settings, print),
    media: new MediaStore(settings.dataDir),
    background: new Background(log),
  };
}
