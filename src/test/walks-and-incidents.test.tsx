import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { press, screen, setUpCircuit, type } from './render-app';

test('with location denied, a walk says so and its checklist still works', async () => {
  const circuit = setUpCircuit();
  await circuit.openAs('inspector', circuit.paths.walks);
  await press('Start walk');
  expect(await screen.findByText('Route not recording')).toBeOnTheScreen();

  await press(/^T1/);
  await press('Fail', 'radio');
  expect(await screen.findByRole('button', { name: 'Add finding: Signs' })).toBeOnTheScreen();
  await press('Pass the rest (17)');
  expect(await screen.findByText('1 of 3 checked')).toBeOnTheScreen();

  await press('Undo');
  await waitFor(() => expect(circuit.records.all('sectorCheck')[0]?.results).toEqual({ signs: 'fail' }));
});

test("the phone's fixes become the route of the published walk", async () => {
  jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValueOnce({ granted: true } as any);
  const circuit = setUpCircuit();
  await circuit.openAs('inspector', circuit.paths.walks);
  await press('Start walk');
  await waitFor(() => expect(Location.watchPositionAsync).toHaveBeenCalled());
  const [, report] = jest.mocked(Location.watchPositionAsync).mock.lastCall!;
  const { lat, lng } = circuit.track.positionAt(30);
  await act(async () =>
    report({ coords: { latitude: lat, longitude: lng, accuracy: 3 }, timestamp: Date.now() } as any),
  );
  expect(await screen.findByText('Recording route')).toBeOnTheScreen();

  await press('Publish');
  await press('Publish');
  await waitFor(() => expect(circuit.records.all('walk')[0]?.status).toBe('published'));
  expect(circuit.records.all('routeLeg')).toMatchObject([{ points: [{ lat, lng }] }]);
  expect(screen.queryByRole('button', { name: 'Add finding' })).toBeNull();
});

test('a viewer sees no draft walk', async () => {
  const circuit = setUpCircuit();
  circuit.run('walk.start', {}, 'inspector');
  await circuit.openAs('viewer', circuit.paths.walks);
  expect(await screen.findByText('No walks yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Start walk' })).toBeNull();
});

test('an empty incident report says what it lacks', async () => {
  const circuit = setUpCircuit();
  await circuit.openAs('viewer', circuit.paths.newIncident);
  await press('Save incident');
  for (const complaint of ['Tap the map where it happened.', 'Choose a type.', 'Choose a sector.'])
    expect(await screen.findByText(complaint)).toBeOnTheScreen();
});

test('an incident report that is taken up again a day later keeps its time, unless it is discarded', async () => {
  const circuit = setUpCircuit();
  const shownDay = () => screen.getByRole('button', { name: /^Date:/ }).props.accessibilityLabel;
  await circuit.openAs('viewer', circuit.paths.incidents);
  await press('Log incident');
  await type('What happened (optional)', 'Spin into the tyres');
  const begun = shownDay();
  expect(begun).toMatch(/\d{4}/);
  await press('Back');

  jest.setSystemTime(Date.now() + 24 * 60 * 60_000);
  await press('Log incident');
  expect(await screen.findByDisplayValue('Spin into the tyres')).toBeOnTheScreen();
  expect(shownDay()).toBe(begun);
  await press('Discard them');
  expect(shownDay()).not.toBe(begun);
});

async function pickDay(field: RegExp, day: string) {
  const picked = new Date(`${day}T12:00:00Z`);
  await press(field);
  if (Platform.OS === 'android') {
    const [options] = jest.mocked(DateTimePickerAndroid.open).mock.lastCall!;
    return act(async () => options.onValueChange!({} as any, picked));
  }
  fireEvent(screen.UNSAFE_getByType('DateTimePicker' as any), 'valueChange', {}, picked);
  await press('Done');
}

test("the analysis counts 23:30 on a range's last day at the circuit", async () => {
  const circuit = setUpCircuit();
  const place = { sectorId: circuit.sectors.T1.id, type: 'fire', ...circuit.track.positionAt(100) } as const;
  for (const occurredAt of ['2020-07-05T22:30:00Z', '2020-07-05T23:30:00Z'])
    circuit.run('incident.log', { ...place, occurredAt });
  await circuit.openAs('viewer', circuit.paths.incidentAnalysis);
  await press('All time', 'radio');
  expect(await screen.findByLabelText('T1: 2 incidents')).toBeOnTheScreen();
  await pickDay(/^To:/, '2020-07-05');
  expect(await screen.findByLabelText('T1: 1 incident')).toBeOnTheScreen();
});
