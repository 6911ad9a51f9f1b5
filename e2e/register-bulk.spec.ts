import type { Page } from '@playwright/test';
import { expect, expectAccessible, test } from './support/fixtures';
import { expectListed, rowOf, stockRegister, TALL, tap, WORST_FIRST } from './support/register';
import type { TestCircuit } from './support/test-circuit';

const pick = (page: Page, name: string) => page.getByRole('radio', { name, exact: true }).click();

async function select(page: Page, codes: string[] | 'all') {
  await tap(page, 'List options');
  await tap(page, 'Select assets');
  if (codes === 'all') await tap(page, /^Select all/);
  else for (const code of codes) await rowOf(page, code).click();
  await tap(page, /^Change [\d,]+ assets?$/);
}

function stored({ admin, route }: TestCircuit, query: string) {
  return expect.poll(async () => {
    const { items } = await admin.send('GET', `${route}/assets?limit=10000&${query}`);
    return items.map(({ code }: { code: string }) => code);
  });
}

test('sets the condition of all that match, warns of a cleared failure, and undoes it', async ({
  circuit,
  openAs,
}) => {
  const { ar2 } = await stockRegister(circuit);
  const page = await openAs(circuit.admin, circuit.paths.home({ type: 'barrier_armco' }), TALL);
  await select(page, 'all');
  await tap(page, 'Continue');
  await expect(page.getByText('Choose a condition.')).toBeVisible();
  await pick(page, 'Monitor');
  await page.getByLabel('Note (optional)').fill('Winter check');
  await expectAccessible(page);
  await tap(page, 'Continue');
  await expect(page.getByText('Set 2 assets to Monitor?')).toBeVisible();
  await expect(page.getByText('This improves 1 poor or failed asset: AR-2.')).toBeVisible();
  await tap(page, 'Cancel');
  await expect(page.getByLabel('Note (optional)')).toHaveValue('Winter check');
  await stored(circuit, 'condition=monitor').toEqual([]);

  await tap(page, 'Continue');
  await tap(page, 'Set condition');
  await expect(page.getByRole('checkbox', { name: 'Monitor, 2' })).toBeVisible();
  await stored(circuit, 'condition=monitor').toEqual(['AR-2', 'AR-10']);

  await tap(page, 'Undo');
  await stored(circuit, 'condition=failed').toEqual(['AR-2']);
  const { items } = await circuit.admin.send('GET', `${circuit.route}/assets/${ar2.id}/conditions`);
  expect(items.slice(0, 2)).toMatchObject([
    { to: 'failed', corrects: items[1].id },
    { to: 'monitor', note: 'Winter check' },
  ]);
});

test('archives what it can, gives the reason for the rest, and restores', async ({ circuit, openAs }) => {
  await stockRegister(circuit);
  const page = await openAs(circuit.admin, circuit.paths.home(), TALL);
  await select(page, ['TW-007', 'TW-014']);
  await pick(page, 'Archive');
  await tap(page, 'Continue');
  await tap(page, 'Archive');
  await expect(page.getByRole('dialog', { name: '1 asset left alone' })).toContainText(
    'TW-007 has 1 open action: “Rebuild the stacks”.',
  );
  await tap(page, 'Done');
  await expectListed(page, ['AR-2', 'TW-007', 'AR-10', 'FN-1']);
  await tap(page, 'Undo');
  await expectListed(page, WORST_FIRST);
  await stored(circuit, 'archived=true').toEqual(['OLD-1']);

  await page.goto(circuit.paths.home({ only: 'archived' }));
  await select(page, 'all');
  await expect(page.getByRole('radio')).toHaveText(['Restore']);
  await tap(page, 'Continue');
  await tap(page, 'Restore');
  await stored(circuit, 'archived=true').toEqual([]);
});

test('gathers assets over several searches, moves them, and moves each back', async ({ circuit, openAs }) => {
  await stockRegister(circuit);
  const page = await openAs(circuit.admin, circuit.paths.home(), TALL);
  await rowOf(page, 'AR-2').click({ delay: 900 });
  await page.getByRole('searchbox').fill('tw 14');
  await rowOf(page, 'TW-014').click();
  await expect(page.getByText('1 not in this list')).toBeVisible();
  await tap(page, 'Change 2 assets');
  await pick(page, 'Move sector');
  await tap(page, /^Sector: /);
  await pick(page, 'T3');
  await tap(page, 'Continue');
  await tap(page, 'Move sector');
  await stored(circuit, `sectorId=${circuit.sectors.T3.id}`).toEqual(['AR-2', 'FN-1', 'TW-014']);
  await tap(page, 'Undo');
  await stored(circuit, `sectorId=${circuit.sectors.T2.id}`).toEqual(['AR-2']);
  await stored(circuit, `sectorId=${circuit.sectors.T3.id}`).toEqual(['FN-1']);
});

test('marks more assets than one write holds as checked, with no signal', async ({ circuit, openAs }) => {
  const rows = Array.from({ length: 2100 }, (_, n) => `K-${n + 1},kerb,T1`);
  await circuit.admin.send(
    'POST',
    `${circuit.route}/assets/import`,
    Buffer.from(['code,type,sector', ...rows].join('\n')),
  );
  const page = await openAs(circuit.admin, circuit.paths.home(), TALL);
  await expect(page.getByTestId('asset-tally')).toHaveText('2,100 assets');
  await page.context().setOffline(true);
  await select(page, 'all');
  await pick(page, 'Mark checked');
  await tap(page, 'Continue');
  await tap(page, 'Mark checked');
  await expect(page.getByText('Marked 2,100 assets as checked')).toBeVisible();
  await expect(rowOf(page, 'K-1')).toContainText(/Pending.*checked today/);

  await page.context().setOffline(false);
  await expect(rowOf(page, 'K-1')).not.toContainText('Pending', { timeout: 60_000 });
  await expect
    .poll(async () => {
      const { items } = await circuit.admin.send('GET', `${circuit.route}/assets?limit=10000`);
      return items.filter(({ lastCheckedAt }: { lastCheckedAt: string | null }) => lastCheckedAt).length;
    })
    .toBe(2100);
});
