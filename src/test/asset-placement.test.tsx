import { positionOf, trackOf } from '@racetrack/domain';
import { requestForegroundPermissionsAsync, watchPositionAsync } from 'expo-location';
import { act, fireEvent, waitFor } from 'expo-router/testing-library';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { press, screen, setUpCircuit, type } from './render-app';

/** Inside the oval's southern corner, two of its segments are equally near. */
const INSIDE_THE_TIP = /^T2 · driver's right · (1,999|2,001) m$/;

/** At this size the oval's 1,560 m fill 312 px, so a pixel is 5 m. */
async function layOutMap() {
  const layout = { x: 0, y: 0, width: 380, height: 300 };
  fireEvent(await screen.findByTestId('map-frame'), 'layout', { nativeEvent: { layout } });
}

const gesture = (name, events) =>
  act(async () => fireGestureHandler(getByGestureTestId(`map-${name}`), events));
const sendFix = ({ lat: latitude, lng: longitude }) =>
  act(async () =>
    jest
      .mocked(watchPositionAsync)
      .mock.lastCall[1]({ coords: { latitude, longitude, accuracy: 4 }, timestamp: Date.now() }),
  );
const place = () => screen.getByTestId('place');

test('a tap and a drag place a new asset, in the suggested sector', async () => {
  const circuit = setUpCircuit();
  await circuit.openAs('admin', circuit.paths.newAsset);
  await layOutMap();
  await gesture('tap', [{ x: 190, y: 222 }]);
  expect(place()).toHaveTextContent(INSIDE_THE_TIP);
  await gesture(
    'pan',
    [190, 190, 190].map((x, step) => ({ x, y: 222 + 4 * step })),
  );
  expect(place()).toHaveTextContent("T2 · driver's left · 2,000 m");

  await press(/^Type:/);
  await press('Fence', 'radio');
  await type('Code', 'FN-09');
  await press('Save and add next');
  expect(screen.getByLabelText('Code').props.value).toBe('FN-10');
  await waitFor(() => expect(circuit.records.all('asset')).toHaveLength(1));
  const [asset] = circuit.records.all('asset');
  expect(asset).toMatchObject({ code: 'FN-09', type: 'fence', sectorId: circuit.sectors.T2.id });
  expect(circuit.track.locate(positionOf(asset)).offsetM).toBeCloseTo(20, 0);
});

test('a fix that arrives after the user has tapped does not move the pin', async () => {
  const circuit = setUpCircuit();
  jest.mocked(requestForegroundPermissionsAsync).mockResolvedValue({ granted: true });
  await circuit.openAs('admin', circuit.paths.newAsset);
  await layOutMap();

  await press('Use my location');
  await gesture('tap', [{ x: 190, y: 222 }]);
  await sendFix(circuit.track.positionAt(412, 'right'));
  expect(place()).toHaveTextContent(INSIDE_THE_TIP);

  await press('Use my location');
  await sendFix(circuit.track.positionAt(412, 'right'));
  expect(place()).toHaveTextContent("T1 · driver's right · 412 m");
  expect(screen.getByText('GPS ±4 m')).toBeTruthy();
});

test('nor does it overrule a position that the form has set meanwhile', async () => {
  const circuit = setUpCircuit();
  jest.mocked(requestForegroundPermissionsAsync).mockResolvedValue({ granted: true });
  await circuit.openAs('inspector', circuit.paths.asset(circuit.addAsset().id));
  await press('Report finding');
  await press('Put it at TW-001');
  await sendFix(circuit.track.positionAt(900, 'left'));
  expect(place()).toHaveTextContent("T1 · driver's right · 400 m");
});

test("an edit leaves the position and a colleague's change alone", async () => {
  const circuit = setUpCircuit();
  const asset = circuit.addAsset();
  await circuit.openAs('admin', circuit.paths.editAsset(asset.id));
  await type('Notes (optional)', 'Belt renewed');
  await act(async () => void circuit.run('asset.update', { assetId: asset.id, code: 'TW-100' }));
  await press('Save');
  await waitFor(() =>
    expect(circuit.records.get('asset', asset.id)).toMatchObject({
      code: 'TW-100',
      notes: 'Belt renewed',
      ...positionOf(asset),
    }),
  );
});

test('with every asset placed, the placing screen says so', async () => {
  const circuit = setUpCircuit();
  circuit.addAsset();
  await circuit.openAs('admin', circuit.paths.placeAssets);
  expect(await screen.findByText('Every asset is on the map')).toBeTruthy();
});

test('the Outline screen reverses the lap after asking', async () => {
  const circuit = setUpCircuit();
  await circuit.openAs('admin', circuit.paths.outline);
  await layOutMap();
  expect(screen.getByLabelText('Outline of the circuit')).toBeTruthy();
  await press(/^Reverse the direction/);
  await press('Reverse');
  const post = circuit.track.positionAt(400, 'right');
  await waitFor(() =>
    expect(trackOf(circuit.records.get('circuit', circuit.id)).locate(post).side).toBe('left'),
  );
});

test('an Inspector gets no asset form', async () => {
  const circuit = setUpCircuit();
  await circuit.openAs('inspector', circuit.paths.newAsset);
  expect(await screen.findByText('For Admins only')).toBeTruthy();
  expect(screen.queryByLabelText('Code')).toBeNull();
});
