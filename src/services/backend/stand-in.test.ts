import { expect, test } from 'vitest';
import { CIRCUIT_ID, testCircuit } from '@/test/sync-rig';

test.each([
  [401, { status: 401 }, 0],
  [409, { status: 409 }, 0],
  [500, { status: 500 }, 0],
  ['timeout', { name: 'Unreachable' }, 0],
  ['lost reply', { name: 'Unreachable' }, 1],
] as const)('the stand-in can force a %s, once', async (fault, failure, walksMade) => {
  const { server, admin, held } = testCircuit();
  const backend = server.connect(async () => admin.token);
  const write = {
    key: 'key',
    circuitId: CIRCUIT_ID,
    name: 'walk.start',
    input: {},
    observedAt: new Date().toISOString(),
  } as const;
  server.force(fault);
  await expect(backend.send(write)).rejects.toMatchObject(failure);
  expect(held().count('walk')).toBe(walksMade);
  await backend.send(write);
  expect(held().count('walk')).toBe(1);
});
