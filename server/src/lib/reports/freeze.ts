import { mkdir, open, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { csvText, DAY_MS, reportPath, requireRecord, type AuditEntry, type Report } from '@racetrack/domain';
import {
  auditSection,
  csvHeadings,
  csvLine,
  isReported,
  recordSections,
  reportPage,
  ReportScope,
  type ReportSection,
} from '@racetrack/domain/files';
import type { CircuitCopy } from '../circuits/circuit-copy';
import { timestamp } from '../clock';
import { syncFolder } from '../disk';
import type { Services } from '../services';

export const REPORT_PAGE_FILE = 'index.html';
const ROWS_AT_A_TIME = 2_000;
const AUDIT_ROWS_ON_PAGE = 300;

export function reportFolder(dataDir: string, reportId: string): string {
  return join(dataDir, 'reports', reportId);
}

export function discardReport(dataDir: string, reportId: string): Promise<void> {
  return rm(reportFolder(dataDir, reportId), { recursive: true, force: true });
}

async function writeSynced(path: string, parts: Iterable<string> | AsyncIterable<string>): Promise<void> {
  const file = await open(path, 'wx');
  try {
    for await (const part of parts) await file.appendFile(part);
    await file.sync();
  } finally {
    await file.close();
  }
}

function* csvParts(section: ReportSection): Iterable<string> {
  yield csvText([csvHeadings(section)]);
  for (let n = 0; n < section.rows.length; n += ROWS_AT_A_TIME) {
    yield section.rows
      .slice(n, n + ROWS_AT_A_TIME)
      .map(csvLine)
      .join('');
  }
}

/** Reads the log backwards from `seq`, and leaves the count and the page's rows in `section` as it goes. */
async function* auditParts(
  { storage }: Services,
  scope: ReportScope,
  seq: number,
  section: ReportSection,
): AsyncIterable<string> {
  yield* csvParts(section);
  // The log is in order of time, but for any difference between the servers' clocks.
  const earliest = new Date(Date.parse(scope.start) - DAY_MS).toISOString();
  for (let before = seq + 1; ;) {
    const stored = await storage.auditBefore(scope.circuit.id, before, ROWS_AT_A_TIME);
    const entries = stored.map(({ json }) => JSON.parse(json) as AuditEntry);
    if (entries.every(({ at }) => at < earliest)) return;
    const { rows } = auditSection(
      scope,
      entries.filter((entry) => isReported(scope, entry)),
    );
    section.total = (section.total ?? 0) + rows.length;
    section.rows.push(...rows.slice(0, AUDIT_ROWS_ON_PAGE - section.rows.length));
    yield rows.map(csvLine).join('');
    before = entries.at(-1)!.seq;
  }
}

/** Writes a report's page and CSV files, all as of one moment, and syncs them to disk. */
export async function freezeReport(
  services: Services,
  { id: circuitId, records, seq }: CircuitCopy,
  report: Pick<Report, 'id' | 'from' | 'to' | 'secret' | 'createdBy'>,
): Promise<void> {
  const scope = new ReportScope(
    records,
    requireRecord(records, 'circuit', circuitId),
    report.from,
    report.to,
  );
  const made = { at: timestamp(), by: report.createdBy, linkPath: reportPath(report) };
  // Before the first `await`, after which the records move on.
  const sections = recordSections(scope);
  const audit = auditSection(scope, []);

  const { dataDir } = services.settings;
  const folder = reportFolder(dataDir, report.id);
  await mkdir(folder, { recursive: true });
  try {
    for (const section of sections) await writeSynced(join(folder, `${section.name}.csv`), csvParts(section));
    await writeSynced(join(folder, `${audit.name}.csv`), auditParts(services, scope, seq, audit));
    await writeSynced(join(folder, REPORT_PAGE_FILE), [reportPage(scope, [...sections, audit], made)]);
    for (const path of [folder, dirname(folder), dataDir]) await syncFolder(path);
  } catch (error) {
    await discardReport(dataDir, report.id);
    throw error;
  }
}
