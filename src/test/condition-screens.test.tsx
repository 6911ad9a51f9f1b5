import { waitFor } from '@testing-library/react-native';
import { press, screen, setUpCircuit, type } from './render-app';

function failedWall() {
  const circuit = setUpCircuit();
  const wall = circuit.addAsset();
  const spot = circuit.track.positionAt(400, 'right');
  const finding = circuit.run(
    'finding.report',
    { assetId: wall.id, severity: 'critical', note: 'Belt torn', ...spot },
    'inspector',
  );
  return { ...circuit, wall, finding, action: circuit.records.all('action')[0] };
}

test('an inspector sets a condition, and finds it in the full history', async () => {
  const circuit = setUpCircuit();
  const wall = circuit.addAsset();
  await circuit.openAs('inspector', circuit.paths.asset(wall.id));
  await press('Set condition');
  await press('Poor', 'radio');
  await press('Save');
  await waitFor(() => expect(circuit.records.get('asset', wall.id).condition).toBe('poor'));
  await press('Full history');
  expect(await screen.findByRole('button', { name: 'Undo: Good → Poor' })).toBeOnTheScreen();
});

test('a finding says what it will do, and can be put at its asset', async () => {
  const { wall, openAs, paths, records } = failedWall();
  await openAs('inspector', paths.asset(wall.id));
  await press('Report finding');
  await press('High', 'radio');
  expect(screen.getByText('Creates an action, due in 7 days. TW-001 stays failed.')).toBeOnTheScreen();
  await press('Put it at TW-001');
  await press('Save finding');
  await waitFor(() => expect(records.all('finding')).toHaveLength(2));
});

test('a viewer reads an asset, its finding and its action, and is offered no change', async () => {
  const { wall, openAs, paths } = failedWall();
  await openAs('viewer', paths.asset(wall.id));
  await press(/^Belt torn/);
  expect(await screen.findByText('Condition entry')).toBeOnTheScreen();
  await press(/^Action open/);
  expect(await screen.findByText('Origin: Walk')).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', { name: /Accept|Decline|Assign|Edit|Set condition|Create action/ }),
  ).toBeNull();
});

test('an Admin creates an action from the list, and edits it', async () => {
  const { openAs, paths, records } = setUpCircuit();
  await openAs('admin', paths.actions);
  await press('Create action');
  await press('Save');
  expect(await screen.findByText('Say what needs doing.')).toBeOnTheScreen();
  await type('Title', 'Sweep the grid');
  await press('Save');
  await press('Edit');
  await press('Urgent', 'radio');
  await press('Save');
  await waitFor(() =>
    expect(records.all('action')).toMatchObject([
      { title: 'Sweep the grid', origin: 'manual', priority: 'urgent' },
    ]),
  );
});
