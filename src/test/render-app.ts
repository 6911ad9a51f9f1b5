import { randomUUID } from 'node:crypto';
import type { Asset, CommandName, InputOf, Role, Sector } from '@racetrack/domain';
import { act, cleanup, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { beginSession, restoreSession, signOut } from '@/services/session';
import { hideToast } from '@/store/toast';
import { circuitPaths } from '@/utils/paths';
import { standIn } from './on-stand-in';
import { TEST_RING, TEST_SECTORS, TEST_TRACK } from './test-ring';

export { screen, standIn };

afterEach(async () => {
  cleanup();
  hideToast();
  await signOut();
});

/** Draws the whole app at `path`, with this address signed in to the stand-in, or nobody. */
export async function renderApp(path: string, email?: string): Promise<void> {
  await restoreSession();
  if (email) await beginSession(standIn.signIn(email));
  renderRouter('./app', { initialUrl: path });
  await act(async () => {});
}

/** Waits for a control and presses it. The last one drawn is the uppermost, as in a sheet over its page. */
export async function press(name: string | RegExp, role = 'button'): Promise<void> {
  const control = (await screen.findAllByRole(role, { name })).at(-1)!;
  await act(async () => void fireEvent.press(control));
}

export async function type(label: string, text: string): Promise<void> {
  const input = await screen.findByLabelText(label);
  await act(async () => void fireEvent.changeText(input, text));
}

/** Test Ring on the stand-in, with its outline, the sectors T1, T2 and T3, and one member in each role. */
export function setUpCircuit() {
  const id = randomUUID();
  const emailOf = (role: Role) => `${role}-${id.slice(0, 6)}@example.test`;
  const userOf = (role: Role) => standIn.signIn(emailOf(role)).user;
  /** Runs a command as another device would. */
  const run = <Name extends CommandName>(name: Name, input: InputOf<Name>, role: Role = 'admin') =>
    standIn.run(userOf(role), id, name, input);

  const { outline, ...details } = TEST_RING;
  run('circuit.create', { id, ...details });
  run('circuit.update', { outline });
  for (const role of ['inspector', 'assignee', 'viewer'] as const) {
    run('member.invite', { email: emailOf(role), role });
    userOf(role);
  }
  const sectors = Object.fromEntries(
    TEST_SECTORS.map((sector) => [sector.name, run('sector.create', sector)]),
  ) as Record<'T1' | 'T2' | 'T3', Sector>;

  return {
    id,
    paths: circuitPaths(id),
    sectors,
    track: TEST_TRACK,
    /** What the stand-in holds. */
    records: standIn.circuit(id).records,
    run,
    userOf,
    openAs: (role: Role, path: string) => renderApp(path, emailOf(role)),
    addAsset: (fields: Partial<InputOf<'asset.create'>> = {}): Asset =>
      run('asset.create', {
        type: 'tyre_wall',
        code: 'TW-001',
        sectorId: sectors.T1.id,
        ...TEST_TRACK.positionAt(400, 'right'),
        ...fields,
      }),
  };
}
