import { randomUUID } from 'node:crypto';
import { LIMITS, runCommand, type Command } from '@racetrack/domain';
import { createReport, importRegister, importSurvey, revokeReport } from '@racetrack/domain/files';
import { fireEvent, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { fileRoutes } from './on-stand-in';
import { press, screen, setUpCircuit, standIn, type } from './render-app';

const mockDisk = new Map<string, string>();

jest.mock('expo-document-picker');
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  ...jest.requireActual('expo-file-system'),
  Paths: { cache: 'file:///cache', document: 'file:///documents' },
  File: class {
    uri: string;
    constructor(...parts: string[]) {
      this.uri = parts.join('/');
    }
    create = () => mockDisk.set(this.uri, '');
    write = (text: string) => mockDisk.set(this.uri, text);
    bytes = async () => Uint8Array.from(mockDisk.get(this.uri)!, (letter) => letter.charCodeAt(0));
    delete = () => mockDisk.delete(this.uri);
  },
}));

type Circuit = ReturnType<typeof setUpCircuit>;

function offerFile(size = 3) {
  const uri = 'file:///cache/picked.csv';
  mockDisk.set(uri, 'a,b');
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValueOnce({ canceled: false, assets: [{ uri, size, name: 'picked.csv', lastModified: 0 }] });
}

/** Runs a file's command as the server would once it had read the file. */
function serve(circuit: Circuit, command: Command, input: object) {
  const now = new Date().toISOString();
  const context = {
    circuitId: circuit.id,
    account: circuit.userOf('admin'),
    key: randomUUID(),
    now,
    observedAt: now,
  };
  const { answer, changes } = runCommand(command, circuit.records, context, input);
  standIn.circuit(circuit.id).commit(changes);
  return answer;
}

function tableOf(...rows: object[]) {
  return {
    columns: Object.keys(rows[0]!),
    ignoredColumns: [],
    rows: rows.map((cells, n) => ({ line: n + 2, cells })),
  };
}

function surveyTable({ track }: Circuit) {
  return tableOf(
    ...[10, 60].map((distance_m) => ({
      distance_m,
      ...track.positionAt(distance_m),
      mu: distance_m < 50 ? 0.448 : 0.7,
    })),
  );
}

test('a picked register is previewed, and imported once its rejected row is skipped', async () => {
  const circuit = setUpCircuit();
  const table = tableOf(
    { code: 'FN-1', type: 'Fence', sector: 'T1' },
    { code: 'FN-2', type: 'Moat', sector: 'T1' },
  );
  const request = jest
    .spyOn(fileRoutes, 'request')
    .mockImplementation(async ({ query }) => serve(circuit, importRegister, { ...query, table }));
  await circuit.openAs('admin', circuit.paths.registerImport);
  offerFile();
  await press('Choose a file');
  expect(await screen.findByText(/^type “Moat” is not Armco/)).toBeOnTheScreen();
  expect(request.mock.calls[0]![0].file).toEqual(Uint8Array.of(97, 44, 98));
  expect(mockDisk.has('file:///cache/picked.csv')).toBe(false);
  expect(screen.getByRole('button', { name: 'Import 1 asset' })).toBeDisabled();

  await press('Skip them and import the rest', 'switch');
  await press('Import 1 asset');
  expect(await screen.findByText('Imported 1 asset')).toBeOnTheScreen();
  expect(circuit.records.all('asset')).toMatchObject([{ code: 'FN-1' }]);
  request.mockRestore();
});

test('an oversized file is refused on the phone, and with no signal the file is kept for another try', async () => {
  const circuit = setUpCircuit();
  await circuit.openAs('admin', circuit.paths.registerImport);
  offerFile(LIMITS.tableFileBytes + 1);
  await press('Choose a file');
  expect(await screen.findByText('picked.csv is over the limit of 20 MB.')).toBeOnTheScreen();
  offerFile();
  await press('Choose a file');
  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(screen.getByText('picked.csv')).toBeOnTheScreen();
});

test('the template goes to the share sheet as a file', async () => {
  const circuit = setUpCircuit();
  await circuit.openAs('admin', circuit.paths.newSurvey);
  await press('Get the template');
  const uri = 'file:///cache/grip-template.csv';
  expect(shareAsync).toHaveBeenCalledWith(uri, expect.objectContaining({ mimeType: 'text/csv' }));
  expect(mockDisk.get(uri)).toBe('\uFEFFdistance_m,lat,lng,mu\r\n');
});

test('an imported survey opens, and its poor segment leads to an action', async () => {
  const circuit = setUpCircuit();
  const table = surveyTable(circuit);
  const request = jest
    .spyOn(fileRoutes, 'request')
    .mockImplementation(async ({ query }) => serve(circuit, importSurvey, { ...query, table }));
  await circuit.openAs('admin', circuit.paths.grip);
  await press('Import survey');
  await type('Provider', 'Synthetic tester');
  await press('Import');
  expect(await screen.findByText('Choose the file of readings first.')).toBeOnTheScreen();
  offerFile();
  await press('Choose a file');
  await press('Import');

  const chart = await screen.findByLabelText(/1 good, 0 monitor, 1 poor/);
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 320, height: 200 } } });
  expect(chart.findAllByProps({ children: '0.45' })).not.toHaveLength(0);
  expect(screen.getByText('T1 · mean mu 0.44 · lowest 0.44')).toBeOnTheScreen();
  await press('Create action for 0 to 50 m');
  await press('Save');
  await waitFor(() =>
    expect(circuit.records.all('action')).toMatchObject([{ origin: 'grip', startM: 0, endM: 50 }]),
  );
  request.mockRestore();
});

test('a viewer reads a survey, and can neither import one nor create an action', async () => {
  const circuit = setUpCircuit();
  serve(circuit, importSurvey, {
    surveyedOn: '2027-01-04',
    provider: 'Synthetic tester',
    table: surveyTable(circuit),
  });
  await circuit.openAs('viewer', circuit.paths.grip);
  expect(await screen.findByText('1 poor')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Import survey' })).toBeNull();
  await press(/^4 Jan 2027/);
  expect(await screen.findByText('0 to 50 m')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Create action/ })).toBeNull();
});

test("a report's link goes to the share sheet until it is revoked", async () => {
  const circuit = setUpCircuit();
  const [id, url] = [randomUUID(), 'https://public.example.test/reports/secret'];
  const request = jest.spyOn(fileRoutes, 'request').mockImplementation(async ({ method, body }) => {
    if (method === 'GET') return { items: [{ id, url }] };
    if (method === 'DELETE') return serve(circuit, revokeReport, { reportId: id });
    return serve(circuit, createReport, { ...(body as object), id, secret: 'secret' });
  });
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await circuit.openAs('admin', circuit.paths.reports);
  await press('Create report');
  await waitFor(async () => {
    await press('Share link');
    expect(share.mock.lastCall![0]).toMatchObject(Platform.OS === 'ios' ? { url } : { message: url });
  });
  await press('Revoke');
  await press('Revoke link');
  expect(await screen.findByText('Revoked')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Share link' })).toBeNull();
  request.mockRestore();
});
