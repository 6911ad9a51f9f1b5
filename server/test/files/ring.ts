import { afterAll, beforeAll } from 'vitest';
import { TEST_RING, TEST_SECTORS } from '../../../src/test/test-ring';
import type { Person } from '../client';
import { startTestServer, type TestServer } from '../harness';

export { TEST_RING, TEST_TRACK } from '../../../src/test/test-ring';

/** One server for a test file, and a way to make fresh circuits on it. */
export function circuitsOnOneServer() {
  let server: TestServer;
  let admin: Person;
  beforeAll(async () => {
    server = await startTestServer();
    admin = await server.signIn('admin@example.test');
  });
  afterAll(() => server.close());

  /** Test Ring, with its outline and the sectors T1, T2 and T3 unless told otherwise. */
  return async function newCircuit({
    outline = true,
    sectors = true,
    ...fields
  }: { outline?: boolean; sectors?: boolean; lengthM?: number; timeZone?: string; name?: string } = {}) {
    const { id } = await admin.post('/circuits', { ...TEST_RING, outline: undefined, ...fields });
    const path = `/circuits/${id}`;
    if (outline) await admin.patch(path, { outline: TEST_RING.outline });
    for (const sector of sectors ? TEST_SECTORS : []) await admin.post(`${path}/sectors`, sector);
    const assets = () => admin.list(`${path}/assets`);
    return {
      server,
      admin,
      path,
      assets,
      asset: async (code: string) => (await assets()).find((asset) => asset.code === code),
      auditLength: async () => (await admin.list(`${path}/audit`)).length,
      sendRegister: (file: string | Uint8Array, query = '') =>
        admin.send('POST', `${path}/assets/import?${query}`, file),
      importRegister: (file: string | Uint8Array, query = '') =>
        admin.post(`${path}/assets/import?${query}`, file),
      exported: async (query = '') => (await admin.send('GET', `${path}/assets/export?${query}`)).bytes,
      sendSurvey: (file: string | Uint8Array, surveyedOn = '2027-01-04') =>
        admin.send('POST', `${path}/grip?surveyedOn=${surveyedOn}&provider=Synthetic`, file),
    };
  };
}

export const lines = (...rows: string[]) => `${rows.join('\n')}\n`;
