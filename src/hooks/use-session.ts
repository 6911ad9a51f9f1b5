import { useEffect } from 'react';
import { useStore } from 'zustand';
import { openBackend, renameAccount, restoreSession, signInWithCode, signOut } from '@/services/session';
import { sessionStore, type SessionState } from '@/store/session';

const actions = {
  requestCode: (email: string) => openBackend.requestCode(email),
  verifyCode: signInWithCode,
  rename: renameAccount,
  signOut,
};

export function useSession(): SessionState & typeof actions {
  useEffect(() => void restoreSession(), []);
  return { ...useStore(sessionStore), ...actions };
}
