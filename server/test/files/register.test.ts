import { existsSync, readFileSync } from 'node:fs';
import { sectorHolds, trackOf } from '@racetrack/domain';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { circuitsOnOneServer, lines, TEST_TRACK } from './ring';

const newCircuit = circuitsOnOneServer();

function at(metres: number, side: 'left' | 'right' = 'right', offsetM?: number) {
  const { lat, lng } = TEST_TRACK.positionAt(metres, side, offsetM);
  return `${lat},${lng}`;
}

describe('storing', () => {
  const ONE_BAD = lines(
    'code,type,sector,installed_on',
    'A,fence,T1,',
    'B,fence,Hairpin,2023-02-31',
    'C,kerb,Chicane,',
  );

  test('a preview, and a file with a rejected row, store nothing', async () => {
    const circuit = await newCircuit();
    const before = await circuit.auditLength();
    const counts = { stored: false, created: 2, updated: 0, unchanged: 0, rejected: [{ line: 3 }] };
    expect(await circuit.importRegister(ONE_BAD, 'createSectors=true')).toMatchObject(counts);
    expect(
      await circuit.importRegister(ONE_BAD, 'createSectors=true&skipRejected=true&dryRun=true'),
    ).toMatchObject(counts);
    expect(await circuit.auditLength()).toBe(before);
  });

  test('the rest can be imported, with only the sectors that it needs', async () => {
    const circuit = await newCircuit();
    expect(await circuit.importRegister(ONE_BAD, 'createSectors=true&skipRejected=true')).toMatchObject({
      stored: true,
      notPlaced: 2,
    });
    expect(await circuit.assets()).toMatchObject([
      { code: 'A', lat: null, condition: 'good' },
      { code: 'C' },
    ]);
    expect((await circuit.admin.list(`${circuit.path}/sectors`)).map(({ name }) => name)).toEqual([
      'T1',
      'T2',
      'T3',
      'Chicane',
    ]);
  });

  test('a mistyped option is refused, and not taken for false', async () => {
    const circuit = await newCircuit();
    expect((await circuit.sendRegister(lines('code,type,sector', 'A,fence,T1'), 'dryRun=yes')).status).toBe(
      400,
    );
    expect(await circuit.assets()).toEqual([]);
  });

  test('each rejection names its line and all its causes', async () => {
    const circuit = await newCircuit();
    await circuit.importRegister(lines('code,type,sector', 'OLD,fence,T1'));
    await circuit.admin.delete(`${circuit.path}/assets/${(await circuit.asset('OLD')).id}`);
    const { rejected } = await circuit.importRegister(
      lines(
        'code,type,sector,lat,lng,distance_m,installed_on',
        'A,fence,T1,,,,',
        ' a,fence,T1,,,,',
        'old,fence,T1,,,,',
        'B,fence,T9,,,,',
        'C,,T1,52,,,N/A',
        ',fence,T1,,,,',
        'D,fence,T1,0,0,,',
        'E,fence,T1,91,1,,',
        'F,fence,T1,,,4100,',
      ),
    );
    expect(rejected.map(({ line, reason }: any) => `${line} ${reason}`)).toEqual([
      '3 The code a is already on line 2.',
      '4 OLD is archived. Restore it first, or use another code.',
      '5 The circuit has no sector called “T9”.',
      '6 type is missing. lng is missing. installed_on “N/A” is not a real date from 1900 to 2199. Write it as YYYY-MM-DD.',
      '7 code is missing.',
      '8 lat and lng are both 0. Leave them empty where the position is not known.',
      '9 lat “91” is not allowed. Give a latitude from -90 to 90.',
      '10 distance_m 4100 is past the end of the 4,000 m lap.',
    ]);
  });

  test('a date that reads two ways waits for an answer', async () => {
    const circuit = await newCircuit();
    const file = lines('code,type,sector,installed_on', 'A,fence,T1,03/04/2024');
    expect(await circuit.importRegister(file)).toMatchObject({
      stored: false,
      rejected: [{ line: 2 }],
      dateQuestion: { line: 2, written: '03/04/2024', dmy: '2024-04-03', mdy: '2024-03-04' },
    });
    await circuit.importRegister(file, 'dateOrder=mdy');
    expect(await circuit.asset('A')).toMatchObject({ installedOn: '2024-03-04' });
  });
});

describe('known codes', () => {
  async function withFailedWall() {
    const circuit = await newCircuit();
    await circuit.importRegister(
      lines(
        'code,type,sector,lat,lng,installed_on,condition,notes',
        `TW-007,tyre_wall,T1,${at(400, 'right', 30)},2020-05-01,failed,Belted`,
      ),
    );
    return circuit;
  }

  test('an absent column or an empty cell leaves its value alone', async () => {
    const circuit = await withFailedWall();
    const before = await circuit.asset('TW-007');
    const { updates } = await circuit.importRegister(
      lines('code,sector,notes,installed_on', 'tw-007,T2,,2021-06-02'),
    );
    expect(updates.items).toEqual([
      { line: 2, code: 'tw-007', changes: ['Sector: T1 → T2', 'Installed: 2020-05-01 → 2021-06-02'] },
    ]);
    expect(await circuit.assets()).toMatchObject([
      {
        id: before.id,
        code: 'TW-007',
        lat: before.lat,
        notes: 'Belted',
        condition: 'failed',
        installedOn: '2021-06-02',
      },
    ]);
  });

  test('an improvement is held back until it is allowed, and a worsening applies', async () => {
    const circuit = await withFailedWall();
    const file = lines('code,condition', 'TW-007,good');
    expect(await circuit.importRegister(file)).toMatchObject({
      updated: 0,
      unchanged: 1,
      improvements: { items: [{ from: 'failed', to: 'good' }] },
    });
    expect((await circuit.asset('TW-007')).condition).toBe('failed');
    await circuit.importRegister(file, 'allowImproved=true');
    await circuit.importRegister(lines('code,condition', 'TW-007,poor'));
    const entries = await circuit.admin.list(
      `${circuit.path}/assets/${(await circuit.asset('TW-007')).id}/conditions`,
    );
    expect(entries.map(({ from, to, cause }) => [from, to, cause])).toEqual([
      ['good', 'poor', 'import'],
      ['failed', 'good', 'import'],
      [null, 'failed', 'import'],
    ]);
  });

  test('an old file that worsened a mistaken good does not improve the failure behind it', async () => {
    const circuit = await newCircuit();
    await circuit.importRegister(lines('code,type,sector,condition', 'TW-1,tyre_wall,T1,failed'));
    const { id } = await circuit.asset('TW-1');
    const mistake = await circuit.admin.post(`${circuit.path}/assets/${id}/conditions`, {
      condition: 'good',
    });
    await circuit.importRegister(lines('code,condition', 'TW-1,monitor'));
    await circuit.admin.post(`${circuit.path}/corrections`, { entryIds: [mistake.id] });
    expect((await circuit.asset('TW-1')).condition).toBe('failed');
  });

  test('damage found after the preview is not cleared by its tick', async () => {
    const circuit = await withFailedWall();
    const file = lines('code,type,sector,condition', 'TW-007,,,good', 'TW-8,tyre_wall,T1,good');
    const { improvements } = await circuit.importRegister(file);
    await circuit.admin.patch(`${circuit.path}/assets/${(await circuit.asset('TW-8')).id}`, {
      condition: 'failed',
    });
    const reply = await circuit.sendRegister(
      file,
      `allowImproved=true&improvementsSeen=${improvements.fingerprint}`,
    );
    expect(reply.code).toBe('state_moved');
    expect(await circuit.assets()).toMatchObject([{ condition: 'failed' }, { condition: 'failed' }]);
  });

  test('a new code that differs from a known one only by zeros is flagged', async () => {
    const circuit = await newCircuit();
    const fileOf = (...codes: string[]) =>
      lines('code,type,sector', ...codes.map((code) => `${code},fence,T1`));
    await circuit.importRegister(fileOf('007', '1.10', '1E5', 'TW-07'));
    expect((await circuit.assets()).map(({ code }) => code).sort()).toEqual(['007', '1.10', '1E5', 'TW-07']);
    const { doubts } = await circuit.importRegister(
      fileOf('7', '1.1', '1.00E+05', 'tw-7', 'TW-70'),
      'dryRun=true',
    );
    expect(doubts.items.map(({ reason }: any) => /from (\S+)/.exec(reason)![1])).toEqual([
      '007',
      '1.10',
      '1E5',
      'TW-07',
    ]);
  });

  test('metres that agree with a position leave it, and others move it', async () => {
    const circuit = await withFailedWall();
    expect(await circuit.importRegister(lines('code,distance_m,side', 'TW-007,400,right'))).toMatchObject({
      unchanged: 1,
    });
    await circuit.importRegister(lines('code,distance_m,side', 'TW-007,400,left'));
    expect(TEST_TRACK.locate(await circuit.asset('TW-007'))).toMatchObject({
      side: 'left',
      distanceM: expect.closeTo(400, 0),
    });
  });
});

describe('places', () => {
  test('lat and lng come first, then metres and side, and doubts are told', async () => {
    const circuit = await newCircuit();
    const { doubts } = await circuit.importRegister(
      lines(
        'code,type,sector,lat,lng,distance_m,side',
        `A,fence,T1,${at(400)},900,right`,
        `B,fence,T1,${at(400)},405,left`,
        'C,fence,T1,,,"1,250",Left',
        'D,fence,T1,,,300,',
        'E,fence,T1,-1.001,52.004,,',
        `F,fence,T3,${at(3995)},5,right`,
      ),
    );
    expect(doubts.items.map(({ code, reason }: any) => `${code} ${reason}`)).toEqual([
      'A distance_m says 900 m, but lat and lng are at 400 m. lat and lng are used.',
      "B side says left, but lat and lng are on the driver's right. lat and lng are used.",
      'D It needs both distance_m and side to be placed.',
      'E Its position is far from the circuit. lat and lng seem to be swapped.',
    ]);
    const [a, , c, d] = await circuit.assets();
    expect(`${a.lat},${a.lng}`).toBe(at(400));
    expect(TEST_TRACK.locate(c)).toMatchObject({ side: 'left', distanceM: expect.closeTo(1250, 0) });
    expect(d.lat).toBeNull();
  });

  test('with no outline, metres place nothing but still give a sector its range', async () => {
    const circuit = await newCircuit({ outline: false, sectors: false });
    const file = lines(
      'code,type,sector,distance_m,side',
      'A,fence,T1,100,left',
      'B,fence,T1,300,left',
      'C,fence,Paddock,,',
    );
    expect(await circuit.importRegister(file, 'createSectors=true')).toMatchObject({
      notPlaced: 3,
      doubts: { count: 2 },
      missingSectors: [
        { name: 'T1', startM: 100, endM: 301, measured: true },
        { name: 'Paddock', startM: 0, endM: 4000, measured: false },
      ],
    });
  });

  test('missing sectors come in lap order, meet their neighbours, and may wrap the start line', async () => {
    const circuit = await newCircuit({ sectors: false });
    const rows = Object.entries({
      Back: [1020.5, 1900.5],
      Straight: [3800.5, 150.5],
      Esses: [500.5, 979.5],
    }).flatMap(([sector, metres]) => metres.map((m) => `${sector}-${m},fence,${sector},${at(m)}`));
    await circuit.importRegister(lines('code,type,sector,lat,lng', ...rows), 'createSectors=true');
    expect(await circuit.admin.list(`${circuit.path}/sectors`)).toMatchObject([
      { name: 'Esses', startM: 500, endM: 1000 },
      { name: 'Back', startM: 1000, endM: 1901 },
      { name: 'Straight', startM: 3800, endM: 151 },
    ]);
  });

  const SUZUKA = '../shared/data/outlines/suzuka.geojson';
  test.skipIf(!existsSync(SUZUKA))("Suzuka's crossover stretches no sector across the lap", async () => {
    const circuit = await newCircuit({ outline: false, sectors: false, lengthM: 5807 });
    const track = trackOf(await circuit.admin.put(`${circuit.path}/outline`, readFileSync(SUZUKA)))!;
    const rows = Array.from({ length: 1160 }, (_, n) => {
      const { lat, lng } = track.positionAt(n * 5 + 2, n % 2 ? 'left' : 'right');
      return `A-${n},fence,S${Math.floor(n / 116)},${lat},${lng}`;
    });
    const { missingSectors } = await circuit.importRegister(lines('code,type,sector,lat,lng', ...rows));
    expect(missingSectors).toHaveLength(10);
    missingSectors.forEach((sector: any, n: number) => {
      expect(sectorHolds(sector, n * 580 + 290)).toBe(true);
      expect(Math.abs(sector.endM - sector.startM - 580)).toBeLessThan(30);
    });
  });
});

describe('the export', () => {
  test('keeps text as text and numbers as numbers, and takes the filters of the list', async () => {
    const circuit = await newCircuit();
    await circuit.importRegister(
      lines(
        'code,type,sector,lat,lng,condition,notes',
        `007,drain,T3,${at(3000)},poor,=1+1`,
        '-B,fence,T1,,,,"a; ""b"""',
      ),
    );
    const heading = '\uFEFFcode,type,sector,lat,lng,distance_m,side,installed_on,condition,notes\r\n';
    expect(at(3000)).toMatch(/,-1\./);
    expect(String(await circuit.exported('condition=poor'))).toBe(
      `${heading}007,drain,T3,${at(3000)},3000,right,,poor,'=1+1\r\n`,
    );
    expect(String(await circuit.exported('type=fence'))).toBe(
      `${heading}'-B,fence,T1,,,,,,good,"a; ""b"""\r\n`,
    );
  });

  test('changes nothing when it is imported, and makes the same register elsewhere', async () => {
    const [circuit, copy] = [await newCircuit(), await newCircuit()];
    const [{ id: sectorId }] = await circuit.admin.list(`${circuit.path}/sectors`);
    const pieces = [
      '=',
      "'",
      '"',
      ',',
      ';',
      '\t',
      '\n',
      '+',
      '-',
      '@',
      ' ',
      'é',
      '東',
      '0',
      '1.10',
      '<script>',
      "'); drop table",
      '="7"',
    ];
    const text = fc.array(fc.constantFrom(...pieces), { maxLength: 5 }).map((parts) => parts.join(''));
    const samples = fc.sample(fc.tuple(text, text, fc.double({ min: -90, max: 90, noNaN: true })), {
      seed: 1,
      numRuns: 150,
    });
    await Promise.all(
      samples.map(([code, notes, lat], n) =>
        circuit.admin.post(`${circuit.path}/assets`, {
          code: `${code}#${n}`,
          notes,
          lat,
          lng: -1.0169,
          type: 'other',
          sectorId,
        }),
      ),
    );
    const [before, file] = [await circuit.auditLength(), await circuit.exported()];
    expect(await circuit.importRegister(file)).toMatchObject({
      created: 0,
      updated: 0,
      unchanged: 150,
      rejected: [],
    });
    expect(await circuit.auditLength()).toBe(before);
    await copy.importRegister(file);
    expect(await copy.exported()).toEqual(file);
    expect(await copy.importRegister(file)).toMatchObject({ unchanged: 150 });
  });

  test('of text with other line ends or composition changes nothing either', async () => {
    const circuit = await newCircuit();
    const [{ id: sectorId }] = await circuit.admin.list(`${circuit.path}/sectors`);
    const odd = {
      code: 'Su\u0308d\r\n1',
      notes: 'one\r\ntwo e\u0301 \uFFFD',
      lat: 0,
      lng: 0,
      type: 'other',
      sectorId,
    };
    await circuit.admin.post(`${circuit.path}/assets`, odd);
    expect(await circuit.importRegister(await circuit.exported())).toMatchObject({
      created: 0,
      unchanged: 1,
    });
  });
});
