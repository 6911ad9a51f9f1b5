/** Runs the library's own JavaScript over its own mock of the native side. No Mapbox view is ever drawn. */
import '@rnmapbox/maps/setup-jest';
import { toLngLat } from '@racetrack/domain';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { NativeModules } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { TEST_RING, TEST_SECTORS, TEST_TRACK } from '@/test/test-ring';
import { MapFrame } from '../MapFrame';
import { layGround } from '../scene/ground';

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { extra: {} } } }));

const native = NativeModules.RNMBXModule;
// The library's mock lacks two events that both native sides send.
Object.assign(native.EventTypes, { MapLoadingError: 'MapLoadingError', CameraChanged: 'CameraChanged' });
const startUp = [];
native.setAccessToken = async (token) => void startUp.push(`token ${token}`);
native.setTelemetryEnabled = (on) => void startUp.push(`telemetry ${on}`);

const ground = layGround({ lat: 52, lng: -1 }, TEST_RING.outline, TEST_TRACK);
const sectors = TEST_SECTORS.map((sector) => ({ ...sector, id: sector.name }));
const pins = ['good', 'failed'].map((condition, n) => ({
  id: condition,
  condition,
  ...TEST_TRACK.positionAt(400 + 10 * n, 'right', 60),
}));

const hosts = (type) => screen.UNSAFE_root.findAll((node) => node.type === type);
const featuresOf = (id) =>
  JSON.parse(hosts('RNMBXShapeSource').find(({ props }) => props.id === `racetrack-${id}`).props.shape)
    .features;
const send = (type, prop, nativeEvent) => act(() => hosts(type)[0].props[prop]({ nativeEvent }));
const announce = (type) => send('RNMBXMapView', 'onMapChange', { type, payload: '{}' });
const pointAt = (position) =>
  JSON.stringify({ geometry: { type: 'Point', coordinates: toLngLat(position) } });

async function show(token, props = {}) {
  Constants.expoConfig.extra.mapboxToken = token;
  const size = { width: 360, height: 300 };
  render(
    <GestureHandlerRootView>
      <MapFrame {...{ ground, sectors, pins, size }} extent={ground.ring} label="Map" {...props} />
    </GestureHandlerRootView>,
  );
  await act(async () => {});
  // The library mounts its native view once it has been laid out.
  const waiting = screen.UNSAFE_root.findAll((node) => node.props.styleURL && node.instance)[0];
  if (waiting) act(() => waiting.instance._onLayout({ nativeEvent: { layout: size } }));
}

test('with no token, the plan is drawn and Mapbox is not touched', async () => {
  await show(undefined);
  expect(screen.getByTestId('map')).toBeTruthy();
  expect([startUp, hosts('RNMBXMapView')]).toEqual([[], []]);
});

test('the token is set, then telemetry turned off, and the plan stays until the style has loaded', async () => {
  await show('pk.test');
  expect(startUp).toEqual(['token pk.test', 'telemetry false']);
  expect(hosts('RNMBXMapView')[0].props).toMatchObject({ attributionEnabled: true, logoEnabled: true });
  expect(screen.getByTestId('map')).toBeTruthy();
  announce('DidFinishLoadingStyle');
  expect(screen.queryByTestId('map')).toBeNull();
});

test('a style that cannot load leaves the plan, and a missing tile does not', async () => {
  await show('pk.test');
  announce('MapLoadingError');
  expect(hosts('RNMBXMapView')).toEqual([]);
  expect(screen.getByTestId('map')).toBeTruthy();

  await show('pk.test');
  announce('DidFinishLoadingStyle');
  announce('MapLoadingError');
  expect(hosts('RNMBXMapView')).toHaveLength(1);
});

test('layers go as [lng, lat], with pins merged to the worst until the user zooms in', async () => {
  await show('pk.test', { heat: [pins[0]] });
  announce('DidFinishLoadingStyle');
  const near = (point) => point.map((degrees) => expect.closeTo(degrees, 7));
  expect(featuresOf('outline')[0].geometry.coordinates).toEqual(TEST_RING.outline.map(near));
  expect(featuresOf('heat')[0].geometry.coordinates).toEqual(near(toLngLat(pins[0])));
  expect(featuresOf('labels').map(({ properties }) => properties.text)).toEqual(['Start', 'T1', 'T2', 'T3']);
  const icons = () => featuresOf('pins').map(({ properties }) => properties.icon);
  expect(icons()).toEqual(['racetrack-failed']);
  expect(hosts('RNMBXImage').map(({ props }) => props.name)).toContain('racetrack-failed');

  const payload = {
    properties: { center: toLngLat(pins[0]), zoom: 18 },
    gestures: { isGestureActive: true },
  };
  send('RNMBXMapView', 'onCameraChanged', { payload: JSON.stringify(payload) });
  expect(icons()).toEqual(['racetrack-failed', 'racetrack-good']);
});

test('taps and drags are reported, and the buttons move the camera', async () => {
  const [onTap, onChosenMove] = [jest.fn(), jest.fn()];
  await show('pk.test', { onTap, onChosenMove, chosen: TEST_TRACK.positionAt(900) });
  announce('DidFinishLoadingStyle');
  const position = { lat: pins[1].lat, lng: pins[1].lng };
  send('RNMBXMapView', 'onPress', { payload: pointAt(position) });
  expect(onTap).toHaveBeenCalledWith(expect.objectContaining({ position, pins: [pins[1], pins[0]] }));
  send('RNMBXPointAnnotation', 'onMapboxPointAnnotationDragEnd', { payload: pointAt(position) });
  expect(onChosenMove).toHaveBeenCalledWith(position);

  const { zoom } = hosts('RNMBXCamera')[0].props.defaultStop;
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Zoom in' })));
  const [, stop] = NativeModules.RNMBXCameraModule.updateCameraStop.mock.lastCall;
  expect(stop.zoom).toBeCloseTo(zoom + 1);
});
