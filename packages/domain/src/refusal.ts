import type { ZodType } from 'zod';

/** Every way in which the product says no, with its HTTP status. */
export const REFUSAL_STATUS = {
  bad_input: 400,
  bad_file: 400,
  not_signed_in: 401,
  wrong_code: 401,
  not_allowed: 403,
  not_found: 404,
  id_taken: 409,
  code_taken: 409,
  name_taken: 409,
  already_member: 409,
  last_admin: 409,
  sector_in_use: 409,
  archived: 409,
  open_actions: 409,
  cannot_correct: 409,
  state_moved: 409,
  move_not_possible: 409,
  evidence_required: 409,
  uploads_pending: 409,
  locked: 409,
  key_reused: 409,
  too_large: 413,
  too_many: 429,
  server_fault: 500,
  unavailable: 503,
} as const;

export type RefusalCode = keyof typeof REFUSAL_STATUS;
export type FieldMessages = Record<string, string>;

export interface RejectedLine {
  line: number;
  reason: string;
}

/** What the API sends as `error`. */
export interface RefusalBody {
  code: RefusalCode;
  message: string;
  fields?: FieldMessages;
  rejected?: RejectedLine[];
}

export class Refusal extends Error {
  readonly code: RefusalCode;
  readonly fields?: FieldMessages;
  readonly rejected?: RejectedLine[];

  constructor(code: RefusalCode, message: string, details: Pick<RefusalBody, 'fields' | 'rejected'> = {}) {
    super(message);
    this.name = 'Refusal';
    this.code = code;
    this.fields = details.fields;
    this.rejected = details.rejected;
  }

  get status(): number {
    return REFUSAL_STATUS[this.code];
  }

  toJSON(): RefusalBody {
    return { code: this.code, message: this.message, fields: this.fields, rejected: this.rejected };
  }
}

/** A refusal that a form shows beside one field. */
export function fieldRefusal(field: string, message: string, code: RefusalCode = 'bad_input'): Refusal {
  return new Refusal(code, message, { fields: { [field]: message } });
}

/** The parsed input, or a `bad_input` refusal with the first complaint about each field. */
export function parseInput<Parsed>(schema: ZodType<Parsed>, input: unknown): Parsed {
  const parsed = schema.safeParse(input);
  if (parsed.success) return parsed.data;
  const fields: FieldMessages = {};
  for (const { path, message } of parsed.error.issues) fields[String(path[0] ?? 'body')] ??= message;
  const complaints = Object.entries(fields).map(([field, message]) => `${field}: ${message}`);
  throw new Refusal('bad_input', complaints.join(' '), { fields });
}
