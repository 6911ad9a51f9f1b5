import { act, waitFor } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';
import { expoAudio, expoVideo, phone } from './capture-doubles';
import { press, screen, setUpCircuit } from './render-app';
import { disk } from './strict-file-system';

async function openFinding() {
  const circuit = setUpCircuit();
  const finding = circuit.run('finding.report', {
    severity: 'low',
    note: 'Torn',
    ...circuit.track.positionAt(400, 'right'),
  });
  await circuit.openAs('admin', circuit.paths.finding(finding.id));
  await screen.findByRole('button', { name: 'Choose from library' });
  /** Waits until the server's finding has one item, and gives the content of the file that the phone keeps. */
  async function kept() {
    await waitFor(() => expect(circuit.records.get('finding', finding.id)?.mediaIds).toHaveLength(1));
    disk.clearCache();
    return [...disk.files.values()][0] ?? '';
  }
  return { circuit, kept };
}

const findButton = (name: string) => screen.queryByRole('button', { name });

test('two taps keep a photo, and deleting it asks first', async () => {
  const { circuit, kept } = await openFinding();
  await press('Take photo');
  await press('Shutter');
  expect(await kept()).toBe('1920x2560');

  await press('Photo, pending');
  await press('Zoom in');
  await press('Delete');
  await press('Cancel');
  expect(disk.files.size).toBe(1);
  await press('Delete');
  await press('Delete');
  await waitFor(() => expect([circuit.records.all('media'), disk.files.size]).toEqual([[], 0]));
});

test('an audio note stops by itself at ten minutes, is kept, and plays from the phone', async () => {
  const { kept } = await openFinding();
  await press('Record audio');
  await screen.findByText('Recording, for up to 10 minutes');
  await act(async () => void jest.setSystemTime(Date.now() + 598_000));
  for (let step = 0; step < 12; step++) await act(() => jest.advanceTimersByTimeAsync(250));
  const lengthMs = parseInt(await kept());
  expect(lengthMs).toBeGreaterThan(599_000);
  expect(lengthMs).toBeLessThanOrEqual(600_000);
  expect(phone.allowsRecording).toBe(false);

  await press('Audio, pending');
  await press('Play');
  expect(expoAudio.useAudioPlayer).toHaveBeenLastCalledWith(
    { uri: [...disk.files.keys()][0] },
    expect.anything(),
  );
  expect(expoAudio.useAudioPlayer().play).toHaveBeenCalled();
});

test('closing the camera during a video asks first, and a discarded one leaves nothing', async () => {
  const { circuit } = await openFinding();
  await press('Record video');
  await press('Start recording');
  await press('Close');
  await press('Discard');
  await waitFor(() => expect(findButton('Stop and keep')).toBeNull());
  expect([circuit.records.all('media'), disk.files.size]).toEqual([[], 0]);
});

test("another's video is streamed with the bearer header", async () => {
  const circuit = setUpCircuit();
  const { id } = circuit.run('media.create', {
    circuitId: circuit.id,
    kind: 'video',
    mime: 'video/mp4',
    sizeBytes: 9,
  });
  await circuit.openAs('viewer', circuit.paths.media(id));
  expect(await screen.findByText('Not uploaded yet')).toBeOnTheScreen();
  await act(async () => void circuit.run('media.finishUpload', { mediaId: id, mime: 'video/mp4' }));
  await screen.findByRole('button', { name: 'Share' });
  expect(expoVideo.useVideoPlayer).toHaveBeenLastCalledWith({
    uri: expect.stringContaining(`/media/${id}/content`),
    headers: { Authorization: expect.stringMatching(/^Bearer ./) },
  });
  expect(findButton('Delete')).toBeNull();
});

test('without the microphone a video is silent and within the limits, and audio is not offered', async () => {
  phone.microphone = 'will refuse';
  const { kept } = await openFinding();
  await press('Record video');
  await press('Start recording');
  await press('Stop and keep');
  expect(JSON.parse(await kept())).toEqual({
    videoQuality: '720p',
    bitrate: 4_000_000,
    maxDuration: 120,
    mute: true,
  });
  expect(findButton('Record audio')).toBeNull();
});

test('a refused camera hides its buttons until it is allowed in Settings', async () => {
  phone.camera = 'will refuse';
  phone.microphone = 'granted';
  await openFinding();
  await press('Take photo');
  expect(await screen.findByText('Access to the camera is off. Allow it in Settings.')).toBeOnTheScreen();
  expect([findButton('Take photo'), findButton('Record video')]).toEqual([null, null]);
  await press('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalled();

  phone.camera = 'granted';
  await act(async () =>
    jest
      .mocked(AppState.addEventListener)
      .mock.calls.forEach(([event, tell]) => event === 'change' && tell('active')),
  );
  expect(await screen.findByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
});
