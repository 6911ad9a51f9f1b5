import { expect, expectAccessible, test } from './support/fixtures';
import { beginIncident } from './support/incidents';
import { button, shown } from './support/screen';

test('a viewer logs an incident that outlives a reload, and each damaged asset gets an action', async ({
  circuit,
  openAs,
}) => {
  const asset = await circuit.addAsset();
  const page = await openAs(await circuit.addMember('viewer'), circuit.paths.incidents);
  await beginIncident(page, 'Barrier impact', 410);
  await page.getByLabel('What happened (optional)').fill('Car 12 went straight on.');
  await button(page, /^Damaged assets/).click();
  await page.getByRole('checkbox', { name: /^TW-001/ }).click();
  await button(page, 'Done').click();
  await expectAccessible(page);

  await page.reload();
  await expect(page.getByLabel('What happened (optional)')).toHaveValue('Car 12 went straight on.');
  await button(page, 'Save incident').click();

  await expect(button(page, /Repair TW-001/)).toContainText('Incident');
  await expect(button(page, 'Close incident')).toHaveCount(0);
  await expect
    .poll(() => circuit.admin.send('GET', `${circuit.route}/actions`))
    .toMatchObject({ items: [{ assetId: asset.id, origin: 'incident', assigneeId: null }] });
});

test('an edit changes only what was touched, and closing locks the report', async ({ circuit, openAs }) => {
  const { admin, route, sectors, track } = circuit;
  const logged = await admin.send('POST', `${route}/incidents`, {
    occurredAt: '2026-07-05T13:04:37.000Z',
    sectorId: sectors.T1.id,
    type: 'fire',
    ...track.positionAt(200),
  });
  const page = await openAs(admin, circuit.paths.incident(logged.id));
  await expect(shown(page, /^5 Jul( 2026)?, 14:04$/)).toBeVisible();
  await button(page, 'More').click();
  await button(page, 'Edit incident').click();
  await page.getByLabel('Session (optional)').fill('Race 2');
  await button(page, 'Save incident').click();
  await button(page, 'Close incident').click();

  await expect(button(page, 'Reopen')).toBeVisible();
  await expect(button(page, 'More')).toHaveCount(0);
  await expect
    .poll(() => admin.send('GET', `${route}/incidents/${logged.id}`))
    .toEqual({ ...logged, session: 'Race 2', status: 'closed' });
  await expectAccessible(page);
});

test('a failed save scrolls back to the first field to mend', async ({ circuit, openAs }) => {
  const page = await openAs(circuit.admin, circuit.paths.newIncident, {
    viewport: { width: 360, height: 600 },
  });
  await button(page, /^Damaged assets/).scrollIntoViewIfNeeded();
  await expect(shown(page, 'Tap the map to place the pin')).not.toBeInViewport();
  await button(page, 'Save incident').click();
  await expect(shown(page, 'Tap the map where it happened.')).toBeInViewport();
});
