import { Accuracy, requestForegroundPermissionsAsync, watchPositionAsync } from 'expo-location';
import { doubtAbout, isTrusted } from './fix';
import { watchFixes } from './location';
import { readFix } from './read-fix';

const remove = jest.fn();
const settle = () => jest.advanceTimersByTimeAsync(0);

function report(accuracy, ageMs = 0) {
  const [, onReading] = jest.mocked(watchPositionAsync).mock.lastCall;
  onReading({ coords: { latitude: 52, longitude: -1, accuracy }, timestamp: Date.now() - ageMs });
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.mocked(requestForegroundPermissionsAsync).mockResolvedValue({ granted: true });
  jest.mocked(watchPositionAsync).mockResolvedValue({ remove });
});
afterEach(() => jest.useRealTimers());

test('a fix is trusted up to 30 s and 25 m', () => {
  const trusts = (ageMs, accuracyM) => isTrusted({ lat: 52, lng: -1, accuracyM, at: 0 }, ageMs);
  expect([trusts(30_000, 25), trusts(30_001, 4), trusts(0, 25.1)]).toEqual([true, false, false]);
});

test('a remembered or rough first fix is passed over for a good one', async () => {
  const reading = readFix();
  await settle();
  expect(jest.mocked(watchPositionAsync).mock.lastCall[0]).toEqual({
    accuracy: Accuracy.Highest,
    timeInterval: 1000,
    distanceInterval: 0,
  });
  report(3, 5 * 60_000);
  report(800);
  report(6);
  expect(await reading).toMatchObject({ lat: 52, lng: -1, accuracyM: 6 });
  expect(remove).toHaveBeenCalledTimes(1);
});

test.each([
  [800, 0, /rough \(±800 m\)/],
  [3, 5 * 60_000, /over 30 seconds old/],
  [null, 0, /accuracy unknown/],
  [-1, 0, /accuracy unknown/],
])('a fix of ±%s m that is %s ms old comes back with a doubt', async (accuracy, ageMs, doubt) => {
  const reading = readFix();
  await settle();
  report(accuracy, ageMs);
  await jest.advanceTimersByTimeAsync(5000);
  expect(doubtAbout(await reading, Date.now())).toMatch(doubt);
});

test('a receiver that never answers is given up on', async () => {
  const reading = readFix();
  await jest.advanceTimersByTimeAsync(15_000);
  expect(await reading).toBe('unavailable');
  expect(remove).toHaveBeenCalled();
});

test('a refusal and switched-off services are told apart', async () => {
  jest.mocked(watchPositionAsync).mockRejectedValue(new Error('Location services are disabled'));
  expect(await readFix()).toBe('unavailable');
  jest.mocked(requestForegroundPermissionsAsync).mockResolvedValue({ granted: false });
  expect(await readFix()).toBe('denied');
});

test('a watch that is stopped while it starts does not run on', async () => {
  let started;
  jest.mocked(watchPositionAsync).mockReturnValue(new Promise((resolve) => (started = resolve)));
  const stop = watchFixes(jest.fn(), jest.fn());
  await settle();
  stop();
  started({ remove });
  await settle();
  expect(remove).toHaveBeenCalledTimes(1);
});
