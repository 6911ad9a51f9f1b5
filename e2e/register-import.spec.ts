import type { Page } from '@playwright/test';
import { workbookOf } from '../server/test/files/workbook';
import { circuitPaths } from '../src/utils/paths';
import { hasSharedData, pickFile, savedBy, sharedFile } from './support/files';
import { expect, expectAccessible, test } from './support/fixtures';
import { drawn } from './support/map';
import { signUp, type Person } from './support/person';
import { button, shown } from './support/screen';

const tally = (page: Page, name: string) => page.getByRole('group', { name, exact: true });
const toggle = (page: Page, name: string) => page.getByRole('switch', { name });

async function bareCircuit(admin: Person): Promise<string> {
  return (await admin.send('POST', '/circuits', { name: 'Silverstone', country: 'GB', lengthM: 5891 })).id;
}

test('an outline and 2,000 rows end as pins on the map of a new circuit', async ({ server, openAs }) => {
  test.skip(!hasSharedData, 'Needs ../shared/data');
  const admin = await signUp(server);
  const id = await bareCircuit(admin);
  const page = await openAs(admin, circuitPaths(id).home());
  await button(page, 'Circuit menu').click();
  await button(page.getByRole('dialog'), 'Import assets').click();
  await pickFile(page, 'Choose a file', sharedFile('registers/2000-assets.csv'), '2000-assets.csv');
  await expect(shown(page, 'Range not known · 111 assets').first()).toBeVisible();
  await button(page, 'Load the outline').click();
  await pickFile(page, 'Load a file', sharedFile('outlines/silverstone.geojson'), 'silverstone.geojson');
  await expect(drawn(page, 'outline')).toBeVisible();
  await button(page, 'Back').click();

  await expect(shown(page, /^0 to 32\d m · 111 assets$/)).toBeVisible();
  await expect(tally(page, 'New: 2,000')).toBeVisible();
  await expect(shown(page, '18 missing sectors')).toBeVisible();
  await expect(toggle(page, 'Create missing sectors')).toBeChecked();
  await button(page, 'Import 2,000 assets').click();
  await expect(shown(page, 'Imported 2,000 assets')).toBeVisible();
  await button(page, 'Show on map').click();
  await expect(page.getByLabel(/^Map of assets\. 2,000 pins/)).toBeVisible();
  await expect(drawn(page, 'pins-failed')).toBeVisible();

  const { items } = await admin.send('GET', `/circuits/${id}/sectors`);
  const made = JSON.parse(String(sharedFile('registers/sectors.json'))) as typeof items;
  const near = (metres: number) => expect.closeTo(metres, -1);
  expect(items).toMatchObject(
    made.map(({ name, startM, endM }: (typeof made)[0]) => ({
      name,
      startM: near(startM),
      endM: near(endM),
    })),
  );
});

test('a clean file and the same as a spreadsheet saved it give one register', async ({ server, openAs }) => {
  test.skip(!hasSharedData, 'Needs ../shared/data');
  const admin = await signUp(server);
  const page = await openAs(admin);
  const registers: string[] = [];
  for (const name of ['clean.csv', 'as-saved-by-a-spreadsheet.csv']) {
    const id = await bareCircuit(admin);
    for (const sector of JSON.parse(String(sharedFile('registers/sectors.json'))).slice(0, 2)) {
      await admin.send('POST', `/circuits/${id}/sectors`, sector);
    }
    await page.goto(circuitPaths(id).registerImport);
    await pickFile(page, 'Choose a file', sharedFile(`registers/${name}`), name);
    await button(page, 'Import 4 assets').click();
    await expect(shown(page, 'Imported 4 assets')).toBeVisible();
    registers.push(await admin.send('GET', `/circuits/${id}/assets/export`));
  }
  expect(registers[0]).toContain('TW-2,tyre_wall,T1,52.0787489,-1.0135857,,,2024-03-25,good,"Südkehre belt');
  expect(registers[1]).toBe(registers[0]);
});

test('a workbook is previewed, and the Admin settles each question', async ({ circuit, openAs }) => {
  const wall = await circuit.addAsset({ code: 'TW-007' });
  await circuit.admin.send('PATCH', `${circuit.route}/assets/${wall.id}`, { condition: 'failed' });
  const page = await openAs(circuit.admin, circuit.paths.registerImport);
  const rows = [
    ['Code', 'Type', 'Sector', 'Distance (m)', 'Side', 'Installed on', 'Condition', 'Supplier'],
    ['TW-007', null, null, null, null, null, 'Good', 'North'],
    ['TW-7', 'Tyre wall', 'T1', 620, 'Left', '03/04/2024', 'Poor'],
    ['FN-1', 'Fence', 'Pit lane', 3900, 'Right', new Date('2020-02-29')],
    ['XX-1', 'Moat', 'T1'],
  ];
  await pickFile(page, 'Choose a file', workbookOf({ Assets: rows }), 'register.xlsx');
  await expect(tally(page, 'Rejected: 3')).toBeVisible();
  await expect(shown(page, 'Supplier')).toBeVisible();
  await expect(shown(page, 'Failed in the register, good in the file')).toBeVisible();
  await expect(button(page, 'Import')).toBeDisabled();

  await page.getByRole('radio', { name: 'Day first: 3 Apr 2024' }).click();
  await expect(shown(page, /differs from TW-007 only by zeros/)).toBeVisible();
  await toggle(page, 'Create missing sectors').click();
  await expect(tally(page, 'Rejected: 1')).toBeVisible();
  await expect(button(page, 'Import 2 assets')).toBeDisabled();
  await expectAccessible(page);
  expect((await savedBy(page, button(page, 'Save list of rejected rows'))).text).toContain(
    '5,"type “Moat” is not Armco,',
  );
  await toggle(page, 'Skip them and import the rest').click();
  await button(page, 'Import 2 assets').click();
  await expect(shown(page, 'Imported 2 assets')).toBeVisible();
  expect((await circuit.admin.send('GET', `${circuit.route}/assets`)).items).toMatchObject([
    { code: 'FN-1', installedOn: '2020-02-29' },
    { code: 'TW-007', condition: 'failed' },
    { code: 'TW-7', installedOn: '2024-04-03', condition: 'poor', ...circuit.track.positionAt(620, 'left') },
  ]);
});

test('a better condition needs a tick, and another once more damage is found', async ({
  circuit,
  openAs,
}) => {
  const wall = await circuit.addAsset();
  const route = `${circuit.route}/assets/${wall.id}`;
  await circuit.admin.send('PATCH', route, { condition: 'monitor' });
  const page = await openAs(circuit.admin, circuit.paths.registerImport);
  await pickFile(page, 'Choose a file', 'code,condition\nTW-001,good\n');
  await expect(shown(page, 'This file would change nothing.')).toBeVisible();
  await toggle(page, 'Accept better conditions').click();
  await expect(shown(page, 'Condition: Monitor → Good')).toBeVisible();

  await circuit.admin.send('PATCH', route, { condition: 'failed' });
  await button(page, 'Import 1 asset').click();
  await expect(page.getByRole('alert')).toContainText('Conditions have changed since the preview');
  await expect(toggle(page, 'Accept better conditions')).not.toBeChecked();
  expect((await circuit.admin.send('GET', route)).condition).toBe('failed');

  await toggle(page, 'Accept better conditions').click();
  await button(page, 'Import 1 asset').click();
  await expect(shown(page, 'Imported 1 asset')).toBeVisible();
  expect((await circuit.admin.send('GET', route)).condition).toBe('good');
});

test('a wrong file leads to the template, and a lost reply to one import', async ({ circuit, openAs }) => {
  const page = await openAs(circuit.admin, circuit.paths.registerImport, { serviceWorkers: 'block' });
  await pickFile(page, 'Choose a file', 'Nr;Art\n1;Zaun\n');
  await expect(page.getByRole('alert')).toContainText('lacks the columns code, type and sector');
  const template = await savedBy(page, button(page, 'Get the template'));
  expect(template.name).toBe('register-template.csv');

  await pickFile(page, 'Choose a file', `${template.text}FN-1,Fence,T2\n`);
  await expect(tally(page, 'New: 1')).toBeVisible();
  await page.route(/assets\/import/, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Import 1 asset').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await button(page, 'Import 1 asset').click();
  await expect(shown(page, 'Imported 1 asset')).toBeVisible();
  await expect(shown(page, '1 asset has no position yet.')).toBeVisible();
});
