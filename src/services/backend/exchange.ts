import { Refusal, REFUSAL_STATUS, type RefusalBody } from '@racetrack/domain';
import axios, { type AxiosResponse } from 'axios';
import { Unreachable } from './errors';
import type { RouteRequest } from './types';

/** A request fails after this long with no byte moving, so a slow line still gets a large page through. */
const STALL_MS = 15_000;
/** The server is silent while it reads a large file or writes a report. */
const FILE_STALL_MS = 120_000;

/** The failure that an answer other than 2xx stands for. One that our server did not write is no refusal. */
export function failureOf(status: number, body: unknown): Refusal | Unreachable {
  const error = (body as { error?: RefusalBody } | null)?.error;
  if (error && REFUSAL_STATUS[error.code] === status) return new Refusal(error.code, error.message, error);
  // A proxy's own size limit would refuse the same request for ever.
  return status === 413 ? new Refusal('too_large', 'This is too large for the server.') : new Unreachable();
}

function bodyOf({ body, file }: RouteRequest): unknown {
  // Axios sends the whole buffer behind a view, whatever part of it the view covers.
  return file instanceof Uint8Array ? new Uint8Array(file).buffer : (file ?? body);
}

/** Sends one request, and resolves only with a success that is not some other host's page. */
export async function exchange(url: string, request: RouteRequest): Promise<AxiosResponse> {
  const stall = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const restartTimer = () => {
    clearTimeout(timer);
    timer = setTimeout(() => stall.abort(), request.file || request.slow ? FILE_STALL_MS : STALL_MS);
  };
  restartTimer();
  const response = await axios
    .request({
      url,
      method: request.method,
      params: request.query,
      data: bodyOf(request),
      headers: { ...(request.file && { 'Content-Type': 'application/octet-stream' }), ...request.headers },
      // A phone would store the media cookie, which holds the token, outside its keychain. A browser still takes
      // cookies from its own origin.
      withCredentials: false,
      signal: stall.signal,
      validateStatus: null,
      onDownloadProgress: restartTimer,
      onUploadProgress: ({ progress = 0 }) => {
        restartTimer();
        request.onProgress?.(progress);
      },
    })
    .catch((error: unknown) => Promise.reject(new Unreachable(error)))
    .finally(() => clearTimeout(timer));

  if (response.status >= 300) throw failureOf(response.status, response.data);
  // A Wi-Fi login page answers 200 to anything.
  const type = String(response.headers['content-type'] ?? '');
  const isOurs = request.text
    ? !type.includes('html')
    : typeof response.data === 'object' || response.status > 200;
  if (!isOurs) throw new Unreachable();
  return response;
}
