import { readSettings } from '../lib/settings';
import { startServer } from '../main';

/** Runs the server as this process's one job, until SIGTERM or Ctrl-C lets it drain. */
export async function serve(webDir: string): Promise<void> {
  const server = await startServer(readSettings(process.env), { webDir });
  // Under `npm start` Ctrl-C arrives twice, from the terminal and from npm, so a second signal must not end the drain.
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.on(signal, () => void server.close().then(() => process.exit()));

  const { publicUrl, dataDir, databaseUrl, smtpUrl } = server.services.settings;
  console.log(`Racetrack is running at ${publicUrl} (listening on ${server.url})`);
  console.log(databaseUrl ? `Records are in PostgreSQL, and files in ${dataDir}` : `Data is in ${dataDir}`);
  if (!smtpUrl) console.log('SMTP_URL is not set, so sign-in codes are printed here.');
}
