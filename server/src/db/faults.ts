function codeOf(error: unknown): string {
  return String((error as { code?: unknown } | null)?.code ?? '');
}

/** Another transaction stored the same unique value first, or two of them locked each other out. */
export function isWriteConflict(error: unknown): boolean {
  return /^(SQLITE_CONSTRAINT_(PRIMARYKEY|UNIQUE)|23505|40P01)$/.test(codeOf(error));
}

export function isDiskFull(error: unknown): boolean {
  return /^(SQLITE_FULL|ENOSPC|EDQUOT|53100)$/.test(codeOf(error));
}

/** SQLSTATE classes 08, 53, 57 and 58 are connection, resource, shutdown and system faults. */
const OUTAGE_CODES =
  /^(SQLITE_(BUSY|IOERR|CANTOPEN|READONLY).*|(08|53|57|58)\w{3}|25006|25P03|55000|3D000|ECONN\w+|EPIPE|ETIMEDOUT|E(HOST|NET)UNREACH|ENOTFOUND|EAI_AGAIN)$/;
/** `pg` gives these faults no code. */
const OUTAGE_MESSAGES =
  /Connection terminated|timeout exceeded when trying to connect|Query read timeout|is not queryable/;

export function isOutage(error: unknown): boolean {
  return OUTAGE_CODES.test(codeOf(error)) || (error instanceof Error && OUTAGE_MESSAGES.test(error.message));
}
