import { resolve } from 'node:path';
import ipaddr from 'ipaddr.js';
import * as z from 'zod';

function wholeNumber(min: number, max: number) {
  const message = `must be a whole number from ${min} to ${max}`;
  return z
    .string()
    .regex(/^\d+$/, message)
    .transform(Number)
    .refine((value) => value >= min && value <= max, message);
}

const commaList = z.string().transform((text) => text.split(',').map((item) => item.trim().toLowerCase()));

function address(protocols: RegExp, example: string) {
  return z.string().refine((text) => protocols.test(text) && URL.canParse(text), `must look like ${example}`);
}

const isProxy = (name: string): boolean =>
  ['loopback', 'linklocal', 'uniquelocal'].includes(name) || ipaddr.isValid(name) || ipaddr.isValidCIDR(name);

const PROXY_HINT = 'must be the number of proxies in front of the server, or a list of their addresses';
const MOST = 1_000_000_000;

const environment = z
  .object({
    HOST: z.string().default('127.0.0.1'),
    PORT: wholeNumber(0, 65_535).default(4000),
    PUBLIC_URL: address(/^https?:\/\/[^/?#]+\/?$/, 'https://track.example.com, with no path').optional(),
    DATA_DIR: z.string().default('data'),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'must look like postgres://user:password@host/database')
      .optional(),
    SMTP_URL: address(/^smtps?:\/\//, 'smtps://user:password@mail.example.com').optional(),
    MAIL_FROM: z.string().includes('@', 'must hold an e-mail address').optional(),
    REQUESTS_PER_MINUTE: wholeNumber(1, MOST).default(6000),
    CODES_PER_ADDRESS: wholeNumber(1, MOST).default(5),
    CODES_PER_NETWORK: wholeNumber(1, MOST).default(100),
    TRUST_PROXY: z
      .union(
        [
          wholeNumber(0, 10),
          commaList.refine(
            (names) => names.every((name) => !/^\d+$/.test(name) && isProxy(name)),
            PROXY_HINT,
          ),
        ],
        PROXY_HINT,
      )
      .default(0),
    CIRCUIT_CREATORS: commaList
      .refine(
        (items) => items.every((item) => /^[^@\s]*@[^@\s]+$/.test(item)),
        'must be a comma list of e-mail addresses and @domains',
      )
      .optional(),
    APPLE_APP_ID: z
      .string()
      .regex(/^[A-Z0-9]{10}\.[\w.-]+$/, 'must be the team id, a dot and the bundle id')
      .optional(),
    ANDROID_APP_ID: z
      .string()
      .regex(/^\w+(\.\w+)+$/, 'must look like com.example.racetrack')
      .optional(),
    ANDROID_CERTIFICATES: commaList
      .refine(
        (items) => items.every((item) => /^([\da-f]{2}:){31}[\da-f]{2}$/.test(item)),
        'must be a comma list of SHA-256 fingerprints, such as AB:CD:…',
      )
      .optional(),
    CACHED_RECORDS: wholeNumber(1, MOST).default(500_000),
    LOG_LEVEL: z
      .enum(['debug', 'info', 'warn', 'error', 'silent'], 'must be debug, info, warn, error or silent')
      .default('info'),
  })
  .refine(({ SMTP_URL, MAIL_FROM }) => !SMTP_URL || MAIL_FROM, {
    path: ['MAIL_FROM'],
    error: 'must be set along with SMTP_URL',
  })
  .refine(({ ANDROID_APP_ID, ANDROID_CERTIFICATES }) => !ANDROID_APP_ID === !ANDROID_CERTIFICATES, {
    path: ['ANDROID_APP_ID'],
    error: 'and ANDROID_CERTIFICATES must be set together',
  })
  .transform((env) => ({
    host: env.HOST,
    port: env.PORT,
    /** Where unset, the server puts in `http://localhost:PORT` once it knows its port. */
    publicUrl: env.PUBLIC_URL && new URL(env.PUBLIC_URL).origin,
    dataDir: resolve(env.DATA_DIR),
    databaseUrl: env.DATABASE_URL,
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM,
    requestsPerMinute: env.REQUESTS_PER_MINUTE,
    codesPerAddress: env.CODES_PER_ADDRESS,
    codesPerNetwork: env.CODES_PER_NETWORK,
    trustProxy: env.TRUST_PROXY,
    /** Addresses and `@domains`. Where unset, everyone may create a circuit. */
    circuitCreators: env.CIRCUIT_CREATORS,
    appleAppId: env.APPLE_APP_ID,
    androidAppId: env.ANDROID_APP_ID,
    androidCertificates: env.ANDROID_CERTIFICATES?.map((fingerprint) => fingerprint.toUpperCase()),
    cachedRecords: env.CACHED_RECORDS,
    logLevel: env.LOG_LEVEL,
  }));

export type Settings = z.output<typeof environment>;
export type RunningSettings = Settings & { publicUrl: string };

/** A fault that the operator can mend. Its message says all there is to say, so it needs no stack trace. */
export class SetupError extends Error {}

/** An empty variable counts as unset. A complaint never quotes the value, which may hold a password. */
export function readSettings(env: Record<string, string | undefined>): Settings {
  const given = Object.entries(env).flatMap(([name, value]) => (value?.trim() ? [[name, value.trim()]] : []));
  const parsed = environment.safeParse(Object.fromEntries(given));
  if (parsed.success) return parsed.data;
  const complaints = parsed.error.issues.map(({ path, message }) => `${String(path[0])} ${message}.`);
  throw new SetupError(complaints.join('\n'));
}
