import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { SetupError } from '../lib/settings';
import { keepHeapSmall } from '../lib/small-heap';
import { VERSION } from '../lib/version';

const HELP = `Racetrack ${VERSION}: asset register, inspections and maintenance for race circuits

Usage:
  racetrack [serve]                 Serve the API and the web app
  racetrack backup [FILE | FOLDER]  Save the database, media and reports as one file. Safe while serving
  racetrack restore FILE            Check a backup, then load it into an empty database
      --overwrite                   Replace existing data, after saving it to a backup in DATA_DIR
      --check                       Only check the backup
  racetrack --help | --version

Settings are environment variables. The usual ones:
  HOST, PORT           Where to listen (127.0.0.1, 4000)
  PUBLIC_URL           The address that people use (http://localhost:PORT)
  DATA_DIR             Holds the media and the SQLite database (./data)
  DATABASE_URL         PostgreSQL in place of SQLite
  SMTP_URL, MAIL_FROM  Sends mail. Without them, sign-in codes are printed
All are described in docs/deploy.md.`;

const OPTIONS = {
  help: { type: 'boolean', short: 'h' },
  version: { type: 'boolean', short: 'v' },
  overwrite: { type: 'boolean' },
  check: { type: 'boolean' },
} as const;

class UsageError extends Error {}

/** Each command loads only its own code, which keeps the backup's out of a server's memory. */
async function dispatch(args: string[], webDir: URL): Promise<unknown> {
  const { values, positionals, tokens } = parseArgs({
    args,
    options: OPTIONS,
    allowPositionals: true,
    strict: false,
    tokens: true,
  });
  if (values.help) return console.log(HELP);
  if (values.version) return console.log(VERSION);

  const [command = 'serve', path, ...surplus] = positionals;
  for (const token of tokens)
    if (token.kind === 'option' && !(command === 'restore' && token.name in OPTIONS && !token.inlineValue))
      throw new UsageError(`${command} does not take ${args[token.index]}.`);
  if (surplus.length > 0) throw new UsageError(`Unexpected ${surplus[0]}.`);

  switch (command) {
    case 'serve':
      if (path) throw new UsageError(`Unexpected ${path}.`);
      keepHeapSmall();
      return (await import('./serve')).serve(fileURLToPath(webDir));
    case 'backup':
      return (await import('./backup-commands')).backupCommand(path);
    case 'restore': {
      if (!path) throw new UsageError('Name the backup file to restore.');
      const { checkCommand, restoreCommand } = await import('./backup-commands');
      return values.check ? checkCommand(path) : restoreCommand(path, values.overwrite === true);
    }
    default:
      throw new UsageError(`There is no command "${command}".`);
  }
}

/** Exits with 2 for a mistyped command, and with 1 for one that failed. */
export async function runCommandLine(args: string[], webDir: URL): Promise<void> {
  try {
    await dispatch(args, webDir);
  } catch (error) {
    const isMistyped = error instanceof UsageError;
    // A full disk or a closed folder is the operator's to mend. Anything else needs its stack trace.
    const isExplained = error instanceof SetupError || (error instanceof Error && 'syscall' in error);
    if (isMistyped) console.error(`${error.message} See racetrack --help.`);
    else console.error(isExplained ? error.message : error);
    process.exitCode = isMistyped ? 2 : 1;
  }
}
