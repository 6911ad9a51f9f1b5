import { act, fireEvent, waitFor } from '@testing-library/react-native';
import { press, screen, setUpCircuit, type } from './render-app';

function stockedCircuit() {
  const circuit = setUpCircuit();
  const wall = circuit.addAsset({ code: 'TW-007' });
  const fence = circuit.addAsset({ code: 'FN-1', type: 'fence', ...circuit.track.positionAt(100, 'left') });
  circuit.run('condition.set', { assetId: wall.id, condition: 'failed' });
  return { ...circuit, wall, fence };
}

const listed = () => screen.queryAllByTestId('asset-code').map(({ props }) => props.children);
const expectListed = (codes: string[]) => waitFor(() => expect(listed()).toEqual(codes));

test('an empty register says so, and offers Add', async () => {
  const circuit = setUpCircuit();
  await circuit.openAs('admin', circuit.paths.home());
  expect(await screen.findByText('No assets yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add asset' })).toBeOnTheScreen();
});

test('rows stand worst first, and tiles, chips and search narrow them', async () => {
  const circuit = stockedCircuit();
  await circuit.openAs('viewer', circuit.paths.home());
  await expectListed(['TW-007', 'FN-1']);
  expect(screen.getByText('Tyre wall · T1 · right · 400 m')).toBeOnTheScreen();
  expect(screen.getByText('No open action · never checked')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add asset' })).toBeNull();

  await press('Good, 1', 'checkbox');
  await expectListed(['FN-1']);
  await type('Search by code', 'tw 7');
  expect(await screen.findByText('Nothing matches')).toBeOnTheScreen();
  await press('Clear');
  await press('Filter');
  await press('Needs attention, 1', 'checkbox');
  await press('Show 1 asset');
  await expectListed(['TW-007']);
  await waitFor(() => expect(screen).toHaveSearchParams({ id: circuit.id, only: 'attention' }));
});

test('a link to a past day shows its banner', async () => {
  const circuit = stockedCircuit();
  await circuit.openAs('admin', circuit.paths.home({ asOf: '2020-07-05' }));
  expect(await screen.findByText('Condition as of 5 Jul 2020')).toBeOnTheScreen();
  expect(screen.getByText('No assets on that day')).toBeOnTheScreen();
  await press('Back to today');
  await expectListed(['TW-007', 'FN-1']);
});

test('a long press starts a change to many, which can be undone', async () => {
  const circuit = stockedCircuit();
  const conditions = () =>
    [circuit.wall, circuit.fence].map(({ id }) => circuit.records.get('asset', id)?.condition);
  await circuit.openAs('admin', circuit.paths.home());
  const row = await screen.findByText('FN-1');
  await act(async () => fireEvent(row, 'longPress'));
  await press('Select all 2');
  await press('Change 2 assets');
  await press('Poor', 'radio');
  await press('Continue');
  expect(await screen.findByText(/This improves 1 poor or failed asset: TW-007/)).toBeOnTheScreen();
  await press('Set condition');
  await waitFor(() => expect(conditions()).toEqual(['poor', 'poor']));
  await press('Undo');
  await waitFor(() => expect(conditions()).toEqual(['failed', 'good']));
});
