import * as domain from '@racetrack/domain';
import { beforeEach, expect, test, vi } from 'vitest';
import { CIRCUIT_ID, pass, SPOT, testCircuit, withFakeClock } from '@/test/sync-rig';
import { createStrictAsyncStorage } from '@/test/strict-async-storage';
import * as errors from './backend/errors';
import type { TokenSource } from './backend/types';

withFakeClock();

let circuit: ReturnType<typeof testCircuit>;
let storage: ReturnType<typeof createStrictAsyncStorage>;
let keychain: { secret: string | null; isLocked: boolean };

beforeEach(() => {
  circuit = testCircuit();
  storage = createStrictAsyncStorage();
  keychain = { secret: null, isLocked: false };
});

/** Loads the session's modules anew, as a start of the app on the same phone does. */
async function launch() {
  vi.clearAllTimers();
  vi.resetModules();
  // One copy of these, so that `instanceof` holds between the stand-in and the app.
  vi.doMock('@racetrack/domain', () => domain);
  vi.doMock('./backend/errors', () => errors);
  vi.doMock('@react-native-async-storage/async-storage', () => ({ default: storage }));
  vi.doMock('expo-secure-store', () => ({
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: async () => (keychain.isLocked ? Promise.reject(new Error('Locked')) : keychain.secret),
    setItemAsync: async (_: string, secret: string) => void (keychain.secret = secret),
    deleteItemAsync: async () => void (keychain.secret = null),
  }));
  vi.doMock('./device/ids', () => ({ newId: () => crypto.randomUUID() }));
  vi.doMock('./device/retry-cues', () => ({ watchRetryCues: () => () => {} }));
  vi.doMock('./media/lanes', () => ({ laneOf: () => ({ dropUploadedFiles() {} }) }));
  vi.doMock('./backend/connect', () => ({
    connectBackend: (token: TokenSource) => circuit.server.connect(token),
  }));
  const [session, { sessionStore }] = [await import('./session'), await import('@/store/session')];
  await session.restoreSession();
  await pass();
  return { ...session, state: sessionStore.getState };
}

async function signedIn() {
  const app = await launch();
  await app.beginSession(circuit.admin);
  const engine = app.currentEngine()!;
  engine.follow(engine.circuit(CIRCUIT_ID));
  await pass();
  return {
    ...app,
    report: () => app.currentEngine()!.submit(CIRCUIT_ID, 'finding.report', { severity: 'low', ...SPOT }),
  };
}

test('a keychain that cannot be read is no sign-out, and sending resumes when it can', async () => {
  await signedIn();
  keychain.isLocked = true;
  const app = await launch();
  await app.currentEngine()!.submit(CIRCUIT_ID, 'finding.report', { severity: 'low', ...SPOT });
  await pass(60_000);
  expect([app.state().status, circuit.held().count('finding')]).toEqual(['signed-in', 0]);
  keychain.isLocked = false;
  await pass(60_000);
  expect(circuit.held().count('finding')).toBe(1);
});

test('a 401 ends the session, names whose it was, and keeps the outbox', async () => {
  const app = await signedIn();
  circuit.server.endSession(circuit.admin.token);
  await app.report();
  await pass();
  expect(app.state()).toEqual({ status: 'signed-out', user: null, lapsedEmail: 'admin@example.test' });

  const next = await launch();
  expect(next.state().status).toBe('signed-out');
  await next.beginSession(circuit.server.signIn('admin@example.test'));
  await pass();
  expect(circuit.held().count('finding')).toBe(1);
});

test('signing out revokes the token, and leaves nothing on the device but unsent writes', async () => {
  const app = await signedIn();
  circuit.server.force('timeout', 10);
  await app.report();
  await app.signOut();
  await pass(60_000);
  expect([keychain.secret, [...storage.entries.keys()]]).toEqual([
    null,
    [expect.stringMatching(/^outbox\//)],
  ]);
  await expect(circuit.server.connect(async () => circuit.admin.token).listCircuits()).rejects.toMatchObject({
    status: 401,
  });
});

test("a token from another sign-in never goes out with this user's outbox", async () => {
  const app = await signedIn();
  const inspector = circuit.addMember('inspector');
  circuit.server.force('timeout', 2);
  await app.report();
  await pass(1);
  keychain.secret = `another-sign-in ${inspector.token}`;
  const next = await launch();
  await pass(60_000);
  expect([next.state().status, circuit.held().count('finding')]).toEqual(['signed-out', 0]);
});

test('a token that outlived its installation signs nobody in', async () => {
  await signedIn();
  storage = createStrictAsyncStorage();
  expect((await launch()).state().status).toBe('signed-out');
});
