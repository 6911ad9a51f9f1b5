import { extname } from 'node:path';
import express, { Router } from 'express';

/** Expo puts a hash of the content into these files' names. */
const HASHED_FILES = /^\/(_expo\/static|assets)\//;

/** Serves the web export. A path that names no file is one of the app's screens. */
export function webApp(webDir: string): Router {
  const hashed = express.static(webDir, { immutable: true, maxAge: '1y', index: false, redirect: false });
  // These are checked with the server at each use, so that an upgrade shows at the next load.
  const changing = express.static(webDir, { maxAge: 0, redirect: false });
  return Router()
    .use((req, res, next) => (HASHED_FILES.test(req.path) ? hashed : changing)(req, res, next))
    .get('/{*screen}', (req, res, next) => {
      if (extname(req.path)) next();
      else res.sendFile('index.html', { root: webDir });
    });
}
