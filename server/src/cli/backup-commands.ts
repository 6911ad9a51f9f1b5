import { statSync } from 'node:fs';
import { constants, tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { backUp, backupName, type BackupSummary } from '../lib/backup/back-up';
import { checkBackup, restore } from '../lib/backup/restore';
import { readSettings } from '../lib/settings';

const MISSING_FILES_SHOWN = 10;

// Ending through `exit` lets a command remove its scratch folder.
for (const signal of ['SIGINT', 'SIGTERM'] as const)
  process.once(signal, () => process.exit(128 + constants.signals[signal]));

const counted = (count: number, noun: string): string => `${count} ${noun}${count === 1 ? '' : 's'}`;

/** Lost files fail the command, so that a nightly job raises the alarm. All else is still saved. */
function report(outcome: string, { circuits, files, missing }: BackupSummary): void {
  console.log(`${outcome}: ${counted(circuits, 'circuit')}, ${counted(files, 'file')}.`);
  if (missing.length === 0) return;
  console.error(
    `The backup lacks ${counted(missing.length, 'file')} that records name but DATA_DIR did not hold:`,
  );
  for (const name of missing.slice(0, MISSING_FILES_SHOWN)) console.error(`  ${name}`);
  process.exitCode = 1;
}

export async function backupCommand(fileOrFolder = '.'): Promise<void> {
  const isFolder =
    /[\\/]$/.test(fileOrFolder) || statSync(fileOrFolder, { throwIfNoEntry: false })?.isDirectory();
  const path = resolve(isFolder ? join(fileOrFolder, backupName('racetrack')) : fileOrFolder);
  report(`Saved ${path}`, await backUp(readSettings(process.env), path));
}

export async function checkCommand(path: string): Promise<void> {
  report(`Checked ${path}`, await checkBackup(path, tmpdir()));
}

export async function restoreCommand(path: string, overwrite: boolean): Promise<void> {
  const { replacedDataAt, ...summary } = await restore(readSettings(process.env), path, overwrite);
  if (replacedDataAt) console.log(`Saved the data that was there to ${replacedDataAt}`);
  report(`Restored ${path}`, summary);
}
