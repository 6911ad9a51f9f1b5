import { SERVER_ADDRESS } from '../device/server-address';
import { createHttpBackend } from './http-backend';
import type { HttpBackend, TokenSource } from './types';

/** The app's own server. Screen tests replace this module to reach the stand-in. */
export function connectBackend(token: TokenSource): HttpBackend {
  return createHttpBackend(SERVER_ADDRESS, token);
}
