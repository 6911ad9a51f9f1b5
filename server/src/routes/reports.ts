import { randomBytes, randomUUID } from 'node:crypto';
import { Refusal, reportFields, reportLinkState, reportPath, type Report } from '@racetrack/domain';
import { CLOSED_REPORT_PAGE, createReport, revokeReport } from '@racetrack/domain/files';
import { runs } from '../lib/circuits/operation';
import { timestamp } from '../lib/clock';
import { pageOf, pageQuery, sortedBy } from '../lib/paging';
import { discardReport, freezeReport, REPORT_PAGE_FILE, reportFolder } from '../lib/reports/freeze';
import { memberRoute, openRoute, write, type Call, type Route } from './route';

const SECRET_BYTES = 24;
const LINK_HEADERS = {
  // A revoked link must not live on in a cache or a search engine.
  'Cache-Control': 'no-store',
  'X-Robots-Tag': 'noindex, nofollow',
  'Content-Security-Policy':
    "default-src 'none'; style-src 'unsafe-inline'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'",
};

const oldestFirst = ({ createdAt, id }: Report) => [createdAt, id];

function withUrl({ services }: Call, report: Report): Report & { url: string } {
  return { ...report, url: new URL(reportPath(report), services.settings.publicUrl).href };
}

/** A closed link and a made-up one get the same answer. */
async function sendReportFile({ req, res, services }: Call, name: string): Promise<void> {
  const [report] = await services.storage.lookUp('report', String(req.params.secret));
  const absent = new Refusal('not_found', 'This link has expired, was revoked, or is incomplete.');
  res.set(LINK_HEADERS);
  if (!report || reportLinkState(report, timestamp()) !== 'live') {
    if (req.accepts('json', 'html') !== 'html') throw absent;
    return void res.status(absent.status).send(CLOSED_REPORT_PAGE);
  }
  if (name !== REPORT_PAGE_FILE && !/^[a-z-]+\.csv$/.test(name)) throw absent;
  const headers =
    name === REPORT_PAGE_FILE ? {} : { 'Content-Disposition': `attachment; filename="${name}"` };
  const options = { root: reportFolder(services.settings.dataDir, report.id), cacheControl: false, headers };
  const error = await new Promise<NodeJS.ErrnoException | undefined>((done) =>
    res.sendFile(name, options, done),
  );
  if (error && error.code !== 'ECONNABORTED') throw error.code === 'ENOENT' ? absent : error;
}

export const reportRoutes: Route[] = [
  memberRoute({
    method: 'POST',
    path: '/circuits/:circuitId/exports',
    summary: createReport.summary,
    status: 201,
    audience: 'admin',
    input: reportFields,
    async handle(call) {
      const { services, copy, account, input } = call;
      const fields = { ...input, id: randomUUID(), secret: randomBytes(SECRET_BYTES).toString('base64url') };
      const discard = () => discardReport(services.settings.dataDir, fields.id);
      await freezeReport(services, copy, { ...fields, createdBy: account.id });
      const { answer } = await write(call, runs('report.create', createReport, fields)).catch(
        async (error: unknown) => {
          // After any other failure the record may have been committed, and would need its files.
          if (error instanceof Refusal) await discard();
          throw error;
        },
      );
      // A repeated request gets the report that it made the first time.
      if (answer.id !== fields.id) await discard();
      return withUrl(call, answer);
    },
  }),
  memberRoute({
    method: 'GET',
    path: '/circuits/:circuitId/exports',
    summary: 'List reports with their links, oldest first',
    audience: 'admin',
    query: pageQuery,
    handle(call) {
      const { items, next } = pageOf(
        sortedBy(call.records.all('report'), oldestFirst),
        oldestFirst,
        call.query,
      );
      return { items: items.map((report) => withUrl(call, report)), next };
    },
  }),
  memberRoute({
    method: 'DELETE',
    path: '/circuits/:circuitId/exports/:reportId',
    summary: revokeReport.summary,
    audience: 'admin',
    async handle(call) {
      const { answer } = await write(
        call,
        runs('report.revoke', revokeReport, { reportId: call.id('reportId') }),
      );
      return withUrl(call, answer);
    },
  }),
  openRoute({
    method: 'GET',
    path: '/reports/:secret',
    summary: "Open a report's page. The link is all that it takes",
    handle: (call) => sendReportFile(call, REPORT_PAGE_FILE),
  }),
  openRoute({
    method: 'GET',
    path: '/reports/:secret/:file',
    summary: "Download one of a report's CSV files",
    handle: (call) => sendReportFile(call, String(call.req.params.file)),
  }),
];
