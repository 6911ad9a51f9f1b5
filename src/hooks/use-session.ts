import { Image } from 'expo-image';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { openBackend, renameAccount, restoreSession, signInWithCode, signOut } from '@/services/session';
import { sessionStore, type SessionState } from '@/store/session';

const actions = {
  requestCode: (email: string) => openBackend.requestCode(email),
  verifyCode: signInWithCode,
  rename: renameAccount,
  async signOut(): Promise<void> {
    await signOut();
    // Photos that were looked at lie in the image library's own cache.
    await Image.clearDiskCache();
  },
};

export function useSession(): SessionState & typeof actions {
  useEffect(() => void restoreSession(), []);
  return { ...useStore(sessionStore), ...actions };
}
