import type { Locator, Page } from '@playwright/test';
import { WAITING_PATH } from '../src/utils/paths';
import { expect, expectAccessible, standAt, test } from './support/fixtures';
import { rowOf } from './support/register';
import { setUpSample } from './support/sample-circuit';
import { button, shown, takePhoto } from './support/screen';

const SMALL = { viewport: { width: 360, height: 700 } };
const MOST_TAB_STOPS = 60;

/** Text and controls that cross a side of the window. Maps clip their own labels. */
function overflowing(page: Page): Promise<string[]> {
  return page.locator('[dir=auto], [role=button], button, input, textarea').evaluateAll((elements) =>
    elements
      .filter((element) => {
        const { left, right, width } = element.getBoundingClientRect();
        return width > 0 && !element.closest('[data-testid=map]') && (left < -1 || right > innerWidth + 1);
      })
      .map((element) => element.outerHTML.slice(0, 200)),
  );
}

async function expectSound(page: Page): Promise<void> {
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(/^(?!Circuit$)/);
  await expect(page.getByText(/^(Loading|Reading) /)).toHaveCount(0);
  await expectAccessible(page);
  expect(await overflowing(page)).toEqual([]);
}

async function tabTo(page: Page, target: Locator): Promise<void> {
  await expect(target).toBeVisible();
  for (let stop = 0; stop < MOST_TAB_STOPS; stop++) {
    if (await target.evaluate((element) => element === document.activeElement)) break;
    await page.keyboard.press('Tab');
  }
  await expect(target).toBeFocused();
}

for (const palette of ['Night', 'Daylight']) {
  test(`every route passes axe and fits 360 px in ${palette}`, async ({ server, openAs }) => {
    test.slow();
    const { admin, route, paths, failedAsset, repair, finding, walk, incident, survey } =
      await setUpSample(server);
    const page = await openAs(admin, paths.asset(failedAsset.id), SMALL);
    await takePhoto(page);
    const photoIds = async () => (await admin.send('GET', `${route}/assets/${failedAsset.id}`)).mediaIds;
    await expect.poll(photoIds).toHaveLength(1);
    const [photoId] = await photoIds();
    await page.goto('/account');
    await page.getByRole('switch', { name: 'Daylight' }).setChecked(palette === 'Daylight');

    const circuitScreens = {
      ...paths,
      home: paths.home(),
      asset: paths.asset(failedAsset.id),
      editAsset: paths.editAsset(failedAsset.id),
      assetHistory: paths.assetHistory(failedAsset.id),
      finding: paths.finding(finding.id),
      newAction: paths.newAction(),
      action: paths.action(repair.id),
      editAction: paths.editAction(repair.id),
      walk: paths.walk(walk.id),
      incident: paths.incident(incident.id),
      editIncident: paths.editIncident(incident.id),
      survey: paths.survey(survey.id),
      media: paths.media(photoId),
    } satisfies Record<keyof typeof paths, string>;
    const otherScreens = ['/', '/account', '/circuit/new', WAITING_PATH];
    for (const path of [...otherScreens, ...Object.values(circuitScreens)]) {
      await test.step(path, async () => {
        await page.goto(path);
        await expectSound(page);
      });
    }

    await page.goto('/account');
    await button(page, 'Sign out').click();
    await button(page.getByRole('dialog'), 'Sign out').click();
    await expect(page).toHaveURL(/sign-in/);
    await expectSound(page);
  });
}

test("from Circuit home, a failed asset's cause shows in two taps", async ({ server, openAs }) => {
  const { admin, paths, failedAsset, finding } = await setUpSample(server);
  const page = await openAs(admin, paths.home());
  await page.getByRole('checkbox', { name: /^Failed/ }).click();
  await rowOf(page, failedAsset.code).click();
  await expect(shown(page, finding.note)).toBeInViewport({ ratio: 1 });
});

test('the keyboard alone finds an asset, sets its condition and reports a finding', async ({
  circuit,
  openAs,
}) => {
  await circuit.addAsset();
  const fence = await circuit.addAsset({ code: 'FN-7', type: 'fence', atM: 900 });
  const page = await openAs(await circuit.addMember('inspector'), circuit.paths.home());
  await standAt(page, circuit.track.positionAt(900, 'right'));
  const press = async (target: Locator, key = 'Enter') => {
    await tabTo(page, target);
    await page.keyboard.press(key);
  };

  await tabTo(page, page.getByPlaceholder('Search by code'));
  await page.keyboard.type('fn7');
  await expect(rowOf(page, 'TW-001')).toBeHidden();
  await press(rowOf(page, 'FN-7'));
  await press(button(page, 'Set condition'));
  await press(page.getByRole('radio', { name: 'Monitor' }), 'Space');
  await press(button(page, 'Save'));
  await expect(shown(page, 'Good → Monitor')).toBeVisible();

  await press(button(page, 'Report finding'));
  await press(page.getByRole('radio', { name: 'High' }), 'Space');
  await tabTo(page, page.getByLabel('What did you see?'));
  await page.keyboard.type('Mesh cut');
  await press(button(page, /^Checklist item/));
  await expect(page.getByRole('dialog', { name: 'Checklist item' })).toBeVisible();
  await expectAccessible(page);
  await page.keyboard.press('Escape');
  await press(button(page, 'Save finding'));
  await expect
    .poll(async () => (await circuit.admin.send('GET', `${circuit.route}/findings`)).items)
    .toMatchObject([{ assetId: fence.id, severity: 'high', note: 'Mesh cut' }]);
});
