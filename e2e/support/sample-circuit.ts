import type { Action, Asset, Circuit, Role } from '@racetrack/domain';
import { circuitPaths } from '../../src/utils/paths';
import { freshEmail, signUp, type Person } from './person';
import type { TestServer } from './server';

/** The synthetic sample circuit, with one record of each kind to open. */
export async function setUpSample(server: TestServer, emailOf: (role: Role) => string = freshEmail) {
  const admin = await signUp(server, emailOf('admin'));
  await admin.send('PATCH', '/account', { name: 'Safety manager' });
  const { id } = await admin.send<Circuit>('POST', '/circuits/sample', {});
  const route = `/circuits/${id}`;

  async function list<Item = { id: string }>(query: string): Promise<Item[]> {
    return (await admin.send('GET', `${route}/${query}`)).items;
  }

  async function addMember(role: Role): Promise<Person> {
    const email = emailOf(role);
    await admin.send('POST', `${route}/members`, { email, role });
    return signUp(server, email);
  }

  const actions = await list<Action>('actions');
  const repair = actions.find(({ status }) => status === 'in_progress')!;
  return {
    route,
    paths: circuitPaths(id),
    admin,
    addMember,
    /** Under way, on `failedAsset`. */
    repair,
    failedAsset: await admin.send<Asset>('GET', `${route}/assets/${repair.assetId}`),
    completedAction: actions.find(({ status }) => status === 'completed')!,
    finding: (await list<{ id: string; assetId: string; note: string }>('findings')).find(
      ({ assetId }) => assetId === repair.assetId,
    )!,
    walk: (await list('walks'))[0]!,
    incident: (await list('incidents'))[0]!,
    survey: (await list('grip'))[0]!,
  };
}
