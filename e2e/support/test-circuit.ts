import type { Asset, Circuit, Role, Sector } from '@racetrack/domain';
import { TEST_RING, TEST_SECTORS, TEST_TRACK } from '../../src/test/test-ring';
import { circuitPaths } from '../../src/utils/paths';
import { freshEmail, signUp, type Person } from './person';
import type { TestServer } from './server';

/** Test Ring with its outline and the sectors T1, T2 and T3, set up over the API. */
export async function setUpCircuit(server: TestServer) {
  const admin = await signUp(server, freshEmail('admin'));
  const { outline, ...details } = TEST_RING;
  const { id } = await admin.send<Circuit>('POST', '/circuits', details);
  const route = `/circuits/${id}`;
  await admin.send('PATCH', route, { outline });
  const sectors = {} as Record<'T1' | 'T2' | 'T3', Sector>;
  for (const sector of TEST_SECTORS) {
    Object.assign(sectors, { [sector.name]: await admin.send('POST', `${route}/sectors`, sector) });
  }

  async function addMember(role: Role): Promise<Person> {
    const email = freshEmail(role);
    await admin.send('POST', `${route}/members`, { email, role });
    return signUp(server, email);
  }

  /** A tyre wall on the driver's right in T1, but for what is given. */
  function addAsset({ atM = 400, ...fields }: Partial<Asset> & { atM?: number } = {}): Promise<Asset> {
    const usual = { type: 'tyre_wall', code: 'TW-001', sectorId: sectors.T1.id };
    return admin.send('POST', `${route}/assets`, {
      ...usual,
      ...TEST_TRACK.positionAt(atM, 'right'),
      ...fields,
    });
  }

  return { id, route, paths: circuitPaths(id), admin, sectors, track: TEST_TRACK, addMember, addAsset };
}

export type TestCircuit = Awaited<ReturnType<typeof setUpCircuit>>;
