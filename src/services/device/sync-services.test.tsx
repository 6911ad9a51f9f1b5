import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import * as SecureStore from 'expo-secure-store';
import { AppState } from 'react-native';
import { validate, version } from 'uuid';
import { newId } from './ids';
import { watchRetryCues } from './retry-cues';
import { SERVER_ADDRESS } from './server-address';
import { deviceStorage } from './storage';
import { readAllJson, removeAll, writeJson } from './stored-json';
import { tabs } from './tabs';
import { tokenVault } from './token';

jest.mock('expo-constants', () => ({
  __esModule: true,
  default: { expoConfig: { extra: { apiUrl: 'https://racetrack.example.test/' } } },
}));

afterEach(() => removeAll(deviceStorage, ''));

describe('storage on a phone', () => {
  test('reads in the order asked, and lists by prefix', async () => {
    for (const key of ['a/1', 'a/2', 'b/1']) await deviceStorage.write(key, key.toUpperCase());
    await deviceStorage.remove(['a/1']);
    expect(await deviceStorage.readMany(['b/1', 'a/1', 'a/2'])).toEqual(['B/1', null, 'A/2']);
    expect(await deviceStorage.keys('a/')).toEqual(['a/2']);
  });

  test('refuses an entry that Android would write and never read, counting bytes', async () => {
    await deviceStorage.write('latin', 'a'.repeat(800_000));
    await expect(deviceStorage.write('kanji', '鈴'.repeat(800_000))).rejects.toThrow('too large');
    expect(await AsyncStorage.getAllKeys()).toEqual(['latin']);
  });

  test('passes on that it is full', async () => {
    for (const key of ['1', '2', '3']) await deviceStorage.write(key, 'a'.repeat(1_800_000));
    await expect(deviceStorage.write('4', 'a'.repeat(1_800_000))).rejects.toThrow('full');
  });

  test('passes over a damaged entry and one from a later version, and leaves both in place', async () => {
    await writeJson(deviceStorage, 'x/good', { note: 'Kept' });
    await deviceStorage.write('x/cut', '{"version":1,"val');
    await deviceStorage.write('x/later', '{"version":99,"value":{}}');
    expect(await readAllJson(deviceStorage, 'x/')).toEqual([{ note: 'Kept' }]);
    expect(await deviceStorage.keys('x/')).toHaveLength(3);
  });
});

test('the token is kept in the secure store, under a key that it takes, and nowhere else', async () => {
  const setItem = jest.spyOn(SecureStore, 'setItemAsync');
  await tokenVault.write('secret');
  expect(setItem.mock.calls[0]?.[0]).toMatch(/^[\w.-]+$/);
  expect([await tokenVault.read(), await AsyncStorage.getAllKeys()]).toEqual(['secret', []]);
  await tokenVault.clear();
  expect(await tokenVault.read()).toBeNull();
});

test('ids are distinct random UUIDs', () => {
  const ids = Array.from({ length: 100 }, newId);
  expect(new Set(ids.filter((id) => validate(id) && version(id) === 4)).size).toBe(100);
});

test('the address comes from the configuration, and NetInfo probes no other host', () => {
  expect(SERVER_ADDRESS).toBe('https://racetrack.example.test');
  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: `${SERVER_ADDRESS}/health` }),
  );
});

test('a change of network and a return to the front are cues to retry', () => {
  const [onCue, remove] = [jest.fn(), jest.fn()];
  const watchAppState = jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove });
  const stop = watchRetryCues(onCue);
  jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0]({} as never);
  for (const state of ['background', 'active'] as const) watchAppState.mock.lastCall?.[1](state);
  stop();
  expect([onCue.mock.calls.length, remove.mock.calls.length]).toEqual([2, 1]);
});

test('a phone has no other tab to wait for', async () => {
  expect(await tabs.exclusive('outbox', async () => 'done')).toBe('done');
});
