import type { Account } from '@racetrack/domain';
import { createStore } from 'zustand/vanilla';

export interface SessionState {
  status: 'loading' | 'signed-out' | 'signed-in';
  user: Account | null;
  /** The address whose session the server ended. Its unsent work goes when it signs in again. */
  lapsedEmail: string | null;
}

export const sessionStore = createStore<SessionState>(() => ({
  status: 'loading',
  user: null,
  lapsedEmail: null,
}));
