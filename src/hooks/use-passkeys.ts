import type { Page, Passkey } from '@racetrack/domain';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { SignedIn } from '@/services/backend/types';
import {
  createCredential,
  DEVICE_NAME,
  signChallenge,
  type CreationOptions,
  type SigningOptions,
} from '@/services/device/passkeys';
import { beginSession, openBackend } from '@/services/session';
import { usePasskeyOffer } from '@/store/passkey-offer';
import { showToast } from '@/store/toast';
import { useBackend } from './use-backend';
import { useEngine } from './use-engine';
import { useTask, type Task } from './use-task';

const OPTIONS = { method: 'POST', path: '/auth/passkey/options' } as const;
const VERIFY = { method: 'POST', path: '/auth/passkey/verify' } as const;
const LIST = '/auth/passkeys';

export function usePasskeySignIn(): Task {
  return useTask(async () => {
    const credential = await signChallenge(await openBackend.request<SigningOptions>(OPTIONS));
    if (!credential) return showToast('No passkey was used. You can sign in with a code.');
    usePasskeyOffer.setState(false);
    await beginSession(await openBackend.request<SignedIn>({ ...VERIFY, body: { credential } }));
  });
}

export function usePasskeys(): UseQueryResult<Passkey[]> {
  const backend = useBackend();
  return useQuery({
    queryKey: [LIST, useEngine().userId],
    queryFn: async () => (await backend.request<Page<Passkey>>({ method: 'GET', path: LIST })).items,
  });
}

export function useAddPasskey(): Task {
  const backend = useBackend();
  const queries = useQueryClient();
  return useTask(async () => {
    const credential = await createCredential(await backend.request<CreationOptions>(OPTIONS));
    if (!credential) return;
    await backend.request({ ...VERIFY, body: { credential, name: DEVICE_NAME } });
    usePasskeyOffer.setState(false);
    showToast('Passkey added');
    await queries.invalidateQueries({ queryKey: [LIST] });
  });
}

export function useRemovePasskey(): (passkeyId: string) => Promise<void> {
  const backend = useBackend();
  const queries = useQueryClient();
  return async (passkeyId) => {
    await backend.request({ method: 'DELETE', path: `${LIST}/${passkeyId}` });
    await queries.invalidateQueries({ queryKey: [LIST] });
  };
}
