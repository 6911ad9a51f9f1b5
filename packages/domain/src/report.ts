import * as z from 'zod';
import { dayField } from './fields';
import type { Report, Timestamp } from './records/types';

export const REPORT_LINK_DAYS = 30;

export const reportFields = z
  .object({ from: dayField, to: dayField })
  .refine(({ from, to }) => !(from > to), {
    path: ['to'],
    error: 'The last day must not be before the first.',
  });

export function reportLinkState(
  { revokedAt, expiresAt }: Report,
  now: Timestamp,
): 'live' | 'revoked' | 'expired' {
  if (revokedAt) return 'revoked';
  return now < expiresAt ? 'live' : 'expired';
}

export function reportPath({ secret }: Pick<Report, 'secret'>): string {
  return `/reports/${secret}`;
}
