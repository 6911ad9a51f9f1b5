import { waitFor } from '@testing-library/react-native';
import { currentEngine } from '@/services/session';
import { press, renderApp, screen, setUpCircuit, standIn, type } from './render-app';

test('a wrong code is explained, and the right one signs in', async () => {
  await renderApp('/');
  await type('E-mail address', ' New@Example.test ');
  await press('Send code');
  await type('Code', '000000');
  expect(await screen.findByText('That code is wrong or has expired.')).toBeOnTheScreen();
  await type('Code', standIn.codes.get('new@example.test')!);
  expect(await screen.findByText('No circuits yet')).toBeOnTheScreen();
});

test('a new circuit names each missing field, and reads 5,793 as thousands', async () => {
  await renderApp('/circuit/new', 'founder@example.test');
  await press('Create circuit');
  expect(await screen.findByText('Enter the name of the circuit.')).toBeOnTheScreen();
  expect(screen.getByText(/Enter the lap length/)).toBeOnTheScreen();

  await type('Name', 'Test Ring');
  await type('Lap length in metres', '5,793');
  await press(/^Country/);
  await type('Search', 'italy');
  await press(/Italy/, 'radio');
  await press('Create circuit');
  expect(await screen.findByText('IT · 5,793 m')).toBeOnTheScreen();
});

test('an Admin adds a sector, and a taken name is refused at its field', async () => {
  const circuit = setUpCircuit();
  await circuit.openAs('admin', circuit.paths.sectors);
  await press('Add sector');
  await type('Name', 't 1');
  await type('End (m)', '1,5');
  await press('Save sector');
  expect(await screen.findByText('There is already a sector called T1.')).toBeOnTheScreen();
  await type('Name', 'Grid');
  await press('Save sector');
  await waitFor(() =>
    expect(circuit.records.all('sector')).toContainEqual(
      expect.objectContaining({ name: 'Grid', startM: 0, endM: 1.5 }),
    ),
  );
});

test('the last Admin cannot step down', async () => {
  const circuit = setUpCircuit();
  await circuit.openAs('admin', circuit.paths.members);
  await press(/^admin-/);
  await press('Viewer', 'radio');
  await press('Save role');
  await press('Change my role');
  expect(await screen.findByText(/must keep one Admin/)).toBeOnTheScreen();
});

test.each(['members', 'sectors', 'settings'] as const)('an inspector cannot open %s', async (page) => {
  const circuit = setUpCircuit();
  await circuit.openAs('inspector', circuit.paths[page]);
  expect(await screen.findByText('For Admins only')).toBeOnTheScreen();
});

test('signing out warns of work that is not sent', async () => {
  await renderApp('/account', 'leaver@example.test');
  standIn.force('timeout', 50);
  await waitFor(() => currentEngine()!.createCircuit({ name: 'Unsent', country: 'GB', lengthM: 900 }));
  await press('Sign out');
  expect(await screen.findByText('Sign out with 1 change not sent?')).toBeOnTheScreen();
  await press('Sign out');
  expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();
});
