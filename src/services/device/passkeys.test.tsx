import { get } from 'react-native-passkeys';
import { passkeysWorkHere, signChallenge } from './passkeys';

const mockServer = { SERVER_ADDRESS: '' };
jest.mock('./server-address', () => ({
  get SERVER_ADDRESS() {
    return mockServer.SERVER_ADDRESS;
  },
}));
jest.mock('react-native-passkeys', () => ({ isSupported: () => true, get: jest.fn() }));

function failWith(code: string, message: string) {
  jest.mocked(get).mockRejectedValue(Object.assign(new Error(message), { code }));
  return signChallenge({ challenge: 'abc' });
}

test('a phone offers passkeys only for a server on HTTPS', () => {
  mockServer.SERVER_ADDRESS = 'http://192.0.2.1:4000';
  expect(passkeysWorkHere()).toBe(false);
  mockServer.SERVER_ADDRESS = 'https://track.example.test';
  expect(passkeysWorkHere()).toBe(true);
});

// The words are those of the library's Swift and Kotlin sources.
test.each([
  ['ERR_USER_CANCELLED', 'User cancelled the passkey interaction'],
  ['Passkey Get', 'UserCancelled'],
])('backing out is no failure: %s', async (code, message) => {
  expect(await failWith(code, message)).toBeNull();
});

test.each([
  ['NoCredentials', 'has no passkey'],
  ['DomError: SecurityError - The incoming request cannot be validated', 'Use a code'],
])('%s is put in words', async (message, words) => {
  await expect(failWith('Passkey Get', message)).rejects.toThrow(words);
});
