#!/usr/bin/env node
import { fileURLToPath } from 'node:url';
import { readSettings } from './lib/settings';
import { startServer } from './main';

const webDir = fileURLToPath(new URL('../web', import.meta.url));
const server = await startServer(readSettings(process.env), { webDir });
console.log(`Racetrack is running at ${server.url}`);
for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close());
