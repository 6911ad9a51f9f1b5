import type { Locator } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { tap } from './support/register';
import { shown } from './support/screen';

/** Lists draw only the rows near the screen, so each must be seen to reach its end. */

const ROWS = 70;
const NUMBERS = Array.from({ length: ROWS }, (_, n) => n + 1);

/** Turns the wheel over the list until every number from 1 to `ROWS` has been drawn in such a text. */
async function expectEveryRow(texts: Locator): Promise<void> {
  const seen = new Set<number>();
  await texts.first().waitFor();
  await texts.page().mouse.move(200, 500);
  await expect
    .poll(
      async () => {
        for (const text of await texts.allTextContents()) seen.add(Number(/\d+/.exec(text)));
        await texts.page().mouse.wheel(0, 500);
        return NUMBERS.filter((n) => !seen.has(n));
      },
      { intervals: [100], timeout: 30_000 },
    )
    .toEqual([]);
}

test('the Actions tab scrolls to its last card', async ({ circuit, openAs }) => {
  for (const n of NUMBERS)
    await circuit.admin.send('POST', `${circuit.route}/actions`, { title: `Job ${n}` });
  const page = await openAs(circuit.admin, circuit.paths.home());
  await page.getByRole('tab', { name: 'Actions' }).click();
  await expectEveryRow(shown(page, /^Job \d+$/));
});

test("an asset's history scrolls to its first entry", async ({ circuit, openAs }) => {
  const { id } = await circuit.addAsset();
  for (const n of NUMBERS) {
    const entry = { condition: n % 2 ? 'monitor' : 'good', note: `Visit ${n}` };
    await circuit.admin.send('POST', `${circuit.route}/assets/${id}/conditions`, entry);
  }
  const page = await openAs(circuit.admin, circuit.paths.assetHistory(id));
  await expectEveryRow(shown(page, /Visit \d+/));
});

test('the asset picker scrolls to its last asset', async ({ circuit, openAs }) => {
  for (const n of NUMBERS) await circuit.addAsset({ code: `TW-${n}` });
  const page = await openAs(circuit.admin, circuit.paths.newIncident);
  await tap(page, /^Damaged assets/);
  await expectEveryRow(shown(page, /^TW-\d+$/));
});

test('a long picker scrolls to its last choice', async ({ circuit, openAs }) => {
  for (const n of NUMBERS)
    await circuit.admin.send('POST', `${circuit.route}/sectors`, {
      name: `Post ${n}`,
      startM: n * 10,
      endM: n * 10 + 10,
    });
  const page = await openAs(circuit.admin, circuit.paths.newAsset);
  await tap(page, /^Sector/);
  await expectEveryRow(page.getByRole('radio', { name: /^Post/ }));
});
