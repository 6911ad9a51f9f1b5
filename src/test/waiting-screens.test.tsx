import { act } from 'expo-router/testing-library';
import { currentEngine } from '@/services/session';
import { press, screen, setUpCircuit, standIn, type } from './render-app';

test('a code that was taken first is renamed from the waiting screen', async () => {
  const circuit = setUpCircuit();
  await circuit.openAs('admin', circuit.paths.home());
  await screen.findByText('No assets yet');
  const input = { type: 'kerb', code: 'K-1', sectorId: circuit.sectors.T1.id, lat: 52, lng: -1 } as const;
  standIn.force('timeout', 2);
  await act(async () => {
    await currentEngine()!.submit(circuit.id, 'asset.create', { ...input, notes: 'Inside of the hairpin' });
    circuit.addAsset({ code: 'K-1' });
    await jest.advanceTimersByTimeAsync(10_000);
  });

  await press('1 not sent');
  expect(await screen.findByText('Inside of the hairpin')).toBeTruthy();
  await press('Rename: New asset K-1');
  expect(await screen.findByRole('button', { name: 'It is the same asset' })).toBeTruthy();
  await type('Code', 'K-2');
  await press('Save and send');
  expect(await screen.findByText('Everything is sent')).toBeTruthy();
  expect(circuit.records.all('asset').map(({ code }) => code)).toEqual(['K-1', 'K-2']);
});

test('a circuit that is not yours says so, and leads back to your own', async () => {
  const [mine, theirs] = [setUpCircuit(), setUpCircuit()];
  await mine.openAs('viewer', theirs.paths.home());
  expect(await screen.findByText('No access to this circuit')).toBeTruthy();
  await press('Your circuits');
  expect(await screen.findByText('Test Ring')).toBeTruthy();
});
