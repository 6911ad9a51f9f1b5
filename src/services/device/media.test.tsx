import { LIMITS } from '@racetrack/domain';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import { phone } from '@/test/capture-doubles';
import { disk } from '@/test/strict-file-system';
import { prepareIntake } from '../media/prepare-intake';
import { handOver } from './hand-over';
import { mediaFiles } from './media-files';
import { pickFromLibrary } from './media-pickers';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const URL = 'https://track.example.test/media/1/content';
const headers = { Authorization: 'Bearer token' };

test('a kept file goes by a relative name, and outlives the cache', async () => {
  const names = [
    await mediaFiles.keep(disk.cache('clip.mov', 'film'), 'one'),
    await mediaFiles.keep(disk.cache('README', 'text'), 'two'),
  ];
  disk.clearCache();
  expect(names).toEqual(['one.mov', 'two']);
  expect(disk.files.get((await mediaFiles.open('one.mov'))!)).toBe('film');
  await mediaFiles.remove('one.mov');
  await mediaFiles.remove('one.mov');
  expect(await mediaFiles.open('one.mov')).toBeNull();
});

test('an upload is a signed PUT with progress, which reports a refusal and obeys its signal', async () => {
  const name = await mediaFiles.keep(disk.cache('clip.mp4', 'film'), 'one');
  const cancel = new AbortController();
  const transfer = { url: URL, headers, signal: cancel.signal, onProgress: jest.fn() };
  disk.network.mockResolvedValue({ status: 503, body: 'Full' });
  expect(await mediaFiles.put(name, transfer)).toMatchObject({ status: 503, body: 'Full' });
  expect(disk.network).toHaveBeenCalledWith({ method: 'PUT', url: URL, headers, body: 'film' });
  expect(transfer.onProgress).toHaveBeenCalledWith(0.5);
  cancel.abort();
  await expect(mediaFiles.put(name, transfer)).rejects.toThrow('aborted');
});

test.each([
  ['4032x3024 turned', '1920x2560'],
  ['4032x3024', '2560x1920'],
  ['800x600', '800x600'],
  ['16000x2', '2560x1'],
])('a photo of %s is stored as a JPEG of %s', async (taken, stored) => {
  const prepared = await prepareIntake({ kind: 'photo', uri: disk.cache('photo.heic', taken) });
  expect(prepared).toMatchObject({ uri: expect.stringMatching(/\.jpeg$/), mime: 'image/jpeg' });
  expect([[...disk.files.values()], phone.imagesHeld]).toEqual([[stored], 0]);
});

test.each([
  ['photo', 'not a picture', 'could not be read'],
  ['audio', '', 'empty'],
  ['file', 'x'.repeat(LIMITS.mediaBytes.file + 1), 'over the limit of 25 MB'],
] as const)('a bad %s is refused in words, and leaves nothing behind', async (kind, content, words) => {
  await expect(prepareIntake({ kind, uri: disk.cache('picked', content) })).rejects.toThrow(words);
  expect([disk.files.size, phone.imagesHeld]).toEqual([0, 0]);
});

test("a picked video is held to two minutes, from the picker's milliseconds", async () => {
  const lasting = (duration: number) => ({
    type: 'video',
    uri: disk.cache(`${duration}.mov`, 'film'),
    duration,
  });
  jest
    .mocked(launchImageLibraryAsync)
    .mockResolvedValue({ assets: [lasting(120_040), lasting(121_000)] } as never);
  const [atLimit, over] = await pickFromLibrary(true);
  await expect(prepareIntake(atLimit!)).resolves.toMatchObject({ kind: 'video', sizeBytes: 4 });
  await expect(prepareIntake(over!)).rejects.toThrow('over 2 minutes');
});

test('sharing hands over a local copy under its own name, from the device or from the server', async () => {
  const shared = () => disk.files.get(jest.mocked(shareAsync).mock.lastCall![0]);
  const uri = (await mediaFiles.open(await mediaFiles.keep(disk.cache('a.pdf', 'mine'), 'one')))!;
  await handOver({ uri }, 'plan.pdf', 'application/pdf');
  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/^file:.*\/plan\.pdf$/), {
    mimeType: 'application/pdf',
  });
  expect([shared(), disk.files.get(uri)]).toEqual(['mine', 'mine']);

  disk.network.mockResolvedValue({ status: 200, body: 'theirs' });
  await handOver(mediaFiles.remote(URL, headers), 'plan.pdf', 'application/pdf');
  expect(disk.network).toHaveBeenCalledWith({ method: 'GET', url: URL, headers });
  expect(shared()).toBe('theirs');
});
