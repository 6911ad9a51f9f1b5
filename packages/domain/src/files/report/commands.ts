import * as z from 'zod';
import { DAY_MS } from '../../calendar';
import { defineCommand } from '../../commands/define';
import { idField } from '../../fields';
import type { Report } from '../../records/types';
import { REPORT_LINK_DAYS, reportFields } from '../../report';

/** The server writes the report's files first, and gives their id and the link's secret. */
export const createReport = defineCommand({
  summary: 'Freeze the history of a range of days as a page, behind a link that needs no sign-in',
  audience: 'admin',
  creates: true,
  needsConnection: true,
  input: reportFields.safeExtend({ id: idField, secret: z.string() }),
  run: (work, { id, ...fields }): Report =>
    work.insert('report', {
      ...work.identify('report', id),
      ...fields,
      expiresAt: new Date(Date.parse(work.context.now) + REPORT_LINK_DAYS * DAY_MS).toISOString(),
      revokedAt: null,
      ...work.authored(),
    }),
});

export const revokeReport = defineCommand({
  summary: "Close a report's link for good",
  audience: 'admin',
  needsConnection: true,
  input: z.object({ reportId: idField }),
  run(work, { reportId }): Report {
    const report = work.require('report', reportId);
    return work.update('report', report, { revokedAt: report.revokedAt ?? work.context.now });
  },
});
