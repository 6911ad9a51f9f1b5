import { extname } from 'node:path';
import express, { Router } from 'express';

/** Expo puts a hash of the content into these files' names. */
const HASHED_FILES = /^\/(_expo\/static|assets)\//;
/**
 * The page and the service worker are small, and an upgrade must show at the next load. Validators would miss it:
 * npm gives every packed file the same time, and the page keeps its size when the hashes in it change.
 */
const ALWAYS_FETCHED = { maxAge: 0, etag: false, lastModified: false };

/** Serves the web export. A path that names no file is one of the app's screens. */
export function webApp(webDir: string): Router {
  const hashed = express.static(webDir, { immutable: true, maxAge: '1y', index: false, redirect: false });
  const changing = express.static(webDir, { ...ALWAYS_FETCHED, redirect: false });
  return Router()
    .use((req, res, next) => (HASHED_FILES.test(req.path) ? hashed : changing)(req, res, next))
    .get('/{*screen}', (req, res, next) => {
      if (extname(req.path)) next();
      else res.sendFile('index.html', { ...ALWAYS_FETCHED, root: webDir });
    });
}
