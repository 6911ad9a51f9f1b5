import type { Person } from './client';

export const PLACE = { lat: 52.0786, lng: -1.0169 };

/** A new circuit with one sector, T1, and a signed-in member in each role. */
export async function staffedCircuit(
  server: { signIn(email: string): Promise<Person> },
  domain = 'example.test',
) {
  const admin = await server.signIn(`admin@${domain}`);
  const { id } = await admin.post('/circuits', { name: 'Test Ring', country: 'GB', lengthM: 5000 });
  const path = `/circuits/${id}`;
  const sector = await admin.post(`${path}/sectors`, { name: 'T1', startM: 0, endM: 1000 });

  async function addMember(role: string, email = `${role}@${domain}`) {
    const member = await admin.post(`${path}/members`, { email, role });
    return { ...(await server.signIn(email)), memberId: member.id as string };
  }

  let assets = 0;
  const assetFields = (fields = {}) => ({
    type: 'tyre_wall',
    code: `TW-${++assets}`,
    sectorId: sector.id,
    ...PLACE,
    ...fields,
  });

  return {
    id: id as string,
    path,
    sector,
    admin,
    inspector: await addMember('inspector'),
    assignee: await addMember('assignee'),
    viewer: await addMember('viewer'),
    addMember,
    assetFields,
    addAsset: (fields = {}) => admin.post(`${path}/assets`, assetFields(fields)),
  };
}

export type StaffedCircuit = Awaited<ReturnType<typeof staffedCircuit>>;
