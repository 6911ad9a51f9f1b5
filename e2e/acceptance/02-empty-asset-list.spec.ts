import type { Asset, Circuit } from '@racetrack/domain';
import { PALETTES } from '../../src/theme/tokens';
import { circuitPaths } from '../../src/utils/paths';
import { expect, standAt, test } from '../support/fixtures';
import { choose, drawn, theMap } from '../support/map';
import { signUp } from '../support/person';

const TRACKSIDE = { lat: 52.0786, lng: -1.0169 };

for (const location of ['granted', 'denied']) {
  test(`Check 2: Empty asset list (no outline, location ${location})`, async ({ server, openAs }) => {
    const admin = await signUp(server);
    const { id } = await admin.send<Circuit>('POST', '/circuits', {
      name: 'Test Ring',
      country: 'GB',
      lengthM: 4000,
    });
    const page = await openAs(admin, circuitPaths(id).home());
    if (location === 'granted') await standAt(page, TRACKSIDE);

    await expect(page.getByText('No assets yet')).toBeVisible();
    await page.getByRole('button', { name: 'Add asset' }).first().click();
    await page.getByRole('button', { name: 'I am there now' }).click();
    if (location === 'denied') {
      await expect(page.getByText(/Location is off for this app/)).toBeVisible();
      await page.getByLabel('Or paste its coordinates').fill(`${TRACKSIDE.lat}, ${TRACKSIDE.lng}`);
      await page.getByRole('button', { name: 'Go', exact: true }).click();
    }
    await page.getByRole('application', { name: /choosing the position/ }).click();

    await choose(page, 'Type', 'Tyre wall');
    await page.getByLabel('Code', { exact: true }).fill('TW-001');
    await page.getByRole('button', { name: /^Sector:/ }).click();
    await page.getByRole('button', { name: 'Add sector' }).click();
    await page.getByLabel('Name').fill('T1');
    await page.getByLabel('Start (m)').fill('0');
    await page.getByLabel('End (m)').fill('500');
    await page.getByRole('button', { name: 'Save sector' }).click();
    await expect(page.getByRole('button', { name: 'Sector: T1' })).toBeVisible();
    await page.getByRole('button', { name: 'Save', exact: true }).click();

    await expect(page.getByRole('heading', { name: 'TW-001' })).toBeVisible();
    await page.getByRole('button', { name: 'Back' }).click();
    await expect(theMap(page)).toHaveAccessibleName('Map of assets. 1 pin: 1 good.');
    await expect(drawn(page, 'pins-good')).toHaveAttribute('fill', PALETTES.night.good);
    await expect(drawn(page, 'pins-good')).toBeInViewport();

    await expect
      .poll(async () => (await admin.send<{ items: Asset[] }>('GET', `/circuits/${id}/assets`)).items)
      .toMatchObject([
        {
          code: 'TW-001',
          type: 'tyre_wall',
          condition: 'good',
          lat: expect.closeTo(TRACKSIDE.lat, 4),
          lng: expect.closeTo(TRACKSIDE.lng, 4),
        },
      ]);
  });
}
