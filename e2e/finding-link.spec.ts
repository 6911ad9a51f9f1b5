import { expect, expectAccessible, standAt, test } from './support/fixtures';
import { button, shown, takePhoto } from './support/screen';

test('a tyre wall goes from good to failed to a verified repair, and its history tells the whole story', async ({
  circuit,
  openAs,
}) => {
  const { admin, paths } = circuit;
  const [inspector, assignee] = [await circuit.addMember('inspector'), await circuit.addMember('assignee')];
  for (const [person, name] of [
    [admin, 'Safety manager'],
    [inspector, 'Track walker'],
    [assignee, 'Barrier crew'],
  ] as const) {
    await person.send('PATCH', '/account', { name });
  }
  const wall = await circuit.addAsset();
  const [office, trackside, workshop] = [
    await openAs(admin, paths.asset(wall.id)),
    await openAs(inspector, paths.asset(wall.id)),
    await openAs(assignee, paths.actions),
  ];

  await test.step('the inspector reports a critical finding with a photo', async () => {
    await standAt(trackside, circuit.track.positionAt(402, 'right'));
    await button(trackside, 'Report finding').click();
    await trackside.getByRole('radio', { name: 'Critical' }).click();
    await expect(
      shown(trackside, 'Sets TW-001 to failed and creates an urgent action, due today.'),
    ).toBeVisible();
    await trackside.getByLabel('What did you see?').fill('Belt torn, two stacks loose');
    await button(trackside, /^Checklist item/).click();
    await expect(
      trackside.getByRole('dialog', { name: 'Checklist item' }).getByRole('radio').first(),
    ).toContainText('Tyre stacks');
    await trackside.getByRole('radio', { name: /^Tyre wall belt/ }).click();
    await takePhoto(trackside);
    await expectAccessible(trackside);
    await button(trackside, 'Save finding').click();
    await expect(shown(trackside, 'Good → Failed')).toBeVisible();
  });

  await test.step('the Admin sees it arrive, and assigns its action', async () => {
    await expect(shown(office, 'Failed since today')).toBeVisible();
    await expectAccessible(office);
    await button(office, /^Action open Unassigned Urgent · Due today/).click();
    await expect(shown(office, 'Origin: Walk')).toBeVisible();
    await button(office, 'Assign').click();
    await office.getByRole('radio', { name: /^Barrier crew/ }).click();
  });

  await test.step('the assignee sees the finding, and repairs the wall', async () => {
    await button(workshop, /^TW-001: Belt torn.*Walk/).click();
    await button(workshop, /Belt torn.*Critical · 1 photo/).click();
    await expect(shown(workshop, 'Tyre wall belt')).toBeVisible();
    await expect(button(workshop, 'Photo')).toBeVisible();
    await expectAccessible(workshop);
    await button(workshop, 'Back').click();
    for (const name of ['Accept', 'Start', 'Add evidence']) await button(workshop, name).click();
    await takePhoto(workshop);
    await expect(workshop.getByRole('dialog')).toHaveCount(0);
    await button(workshop, 'Complete').click();
    await expect(button(workshop, 'Verify')).toHaveCount(0);
  });

  await test.step('the Admin verifies the repair', async () => {
    await button(office, 'Verify').click();
    await expect(office.getByRole('radio', { name: 'Good' })).toBeChecked();
    await button(office, 'Verify action').click();
    await expect(button(office, /^TW-001.*Good$/)).toBeVisible();
    await expectAccessible(office);
  });

  await expect(shown(trackside, 'Good since today')).toBeVisible();
  await button(trackside, 'Full history').click();
  await expect(trackside.getByRole('listitem')).toHaveText([
    /^Failed → GoodRepair verified · Safety manager · Today.*Action verified/,
    /^Action completedBarrier crew · Today/,
    /^Action startedBarrier crew/,
    /^Action acceptedBarrier crew/,
    /^Good → FailedCritical finding · Track walker · Today.*Belt torn, two stacks loose/,
    /^Added as goodSafety manager/,
  ]);
  await expect(button(trackside.getByRole('listitem').nth(1), 'Photo')).toBeVisible();
  await expectAccessible(trackside);
});

test('from Asset detail, a critical finding with a photo takes five taps and opens an action from Walk', async ({
  circuit,
  openAs,
}) => {
  const wall = await circuit.addAsset();
  const page = await openAs(await circuit.addMember('inspector'), circuit.paths.asset(wall.id));
  await standAt(page, circuit.track.positionAt(400, 'right'));
  const taps = [
    button(page, 'Report finding'),
    page.getByRole('radio', { name: 'Critical' }),
    button(page, 'Take photo'),
    button(page, 'Shutter'),
    button(page, 'Save finding'),
  ];
  for (const target of taps) await target.click();

  await expect(shown(page, 'Failed since today')).toBeVisible();
  const list = async (kind: string) => (await circuit.admin.send('GET', `${circuit.route}/${kind}`)).items;
  await expect
    .poll(() => list('findings'))
    .toMatchObject([{ assetId: wall.id, mediaIds: [expect.any(String)] }]);
  expect(await list('actions')).toMatchObject([{ status: 'open', origin: 'walk', assetId: wall.id }]);
  expect(await list('assets')).toMatchObject([{ condition: 'failed' }]);
});

test('with location denied a finding asks for a place, shows what is already reported, and outlives a restart', async ({
  circuit,
  openAs,
}) => {
  const wall = await circuit.addAsset();
  await circuit.admin.send('POST', `${circuit.route}/findings`, {
    assetId: wall.id,
    severity: 'low',
    note: 'Belt scuffed',
    lat: wall.lat,
    lng: wall.lng,
  });
  const page = await openAs(circuit.admin, circuit.paths.asset(wall.id));
  await button(page, 'Report finding').click();
  await expect(page.getByRole('dialog')).toContainText('Already reported: 1 unresolved findingBelt scuffed');
  await page.getByRole('radio', { name: 'Medium' }).click();
  await page.getByLabel('What did you see?').fill('One bolt loose');
  await button(page, 'Save finding').click();
  await expect(shown(page, 'Tap the map where you saw it.')).toBeVisible();

  await page.reload();
  await button(page, 'Report finding').click();
  await expect(page.getByLabel('What did you see?')).toHaveValue('One bolt loose');
  await page.getByLabel('Map for choosing the position').first().click();
  await button(page, 'Save finding').click();
  await expect(shown(page, 'Medium finding')).toBeVisible();
  await expect(shown(page, 'Good since today')).toBeVisible();
});

test('a finding prefills its action, says when it has one, and prompts a review once it is lowered', async ({
  circuit,
  openAs,
}) => {
  const wall = await circuit.addAsset();
  const { id } = await circuit.admin.send('POST', `${circuit.route}/findings`, {
    assetId: wall.id,
    severity: 'high',
    note: 'Stack leaning',
    lat: wall.lat,
    lng: wall.lng,
  });
  const page = await openAs(circuit.admin, circuit.paths.finding(id));
  await expect(button(page, /^Good → Poor/)).toBeVisible();

  await button(page, 'Edit').click();
  await page.getByRole('radio', { name: 'Low' }).click();
  await button(page, 'Save').click();
  await expect(page.getByText('TW-001 is still poor.')).toBeVisible();

  await button(page, 'Create action').click();
  await expect(shown(page, 'This finding already has an action')).toBeVisible();
  await button(page, 'Create another').click();
  await expect(page.getByLabel('Title')).toHaveValue('TW-001: Stack leaning');
  await page.getByLabel('Title').fill('Order spare bolts');
  await button(page, 'Save').click();
  await button(page, /^Stack leaning/).click();
  await expect(button(page, /^Action open|^Order spare bolts/)).toHaveCount(2);
});

test('archiving is blocked by an open action, which it names, and otherwise asks first', async ({
  circuit,
  openAs,
}) => {
  const { admin, route } = circuit;
  const wall = await circuit.addAsset();
  const { id } = await admin.send('POST', `${route}/actions`, { title: 'Paint the belt', assetId: wall.id });
  const page = await openAs(admin, circuit.paths.asset(wall.id));
  const archive = async () => {
    await button(page, 'More').click();
    await button(page, 'Archive').click();
  };

  await archive();
  await expect(page.getByRole('dialog', { name: 'TW-001 cannot be archived yet' })).toContainText(
    'Paint the belt',
  );
  await button(page, 'Close').click();
  await admin.send('POST', `/actions/${id}/transition`, {
    expected: 'open',
    to: 'declined',
    reason: 'Wall is going',
  });
  await expect(button(page, /^Paint the belt Declined/)).toBeVisible();
  await archive();
  await expect(shown(page, 'Archive TW-001?')).toBeVisible();
  await button(page, 'Archive').click();
  await button(page, 'Restore').click();
  await expect(button(page, 'Report finding')).toBeVisible();
});

test('a move that a colleague got to first reloads the action and says what happened', async ({
  circuit,
  openAs,
}) => {
  const { admin, route } = circuit;
  const assignee = await circuit.addMember('assignee');
  const { id } = await admin.send('POST', `${route}/actions`, {
    title: 'Mend the gate',
    assigneeId: assignee.id,
    dueOn: '2037-03-01',
  });
  const page = await openAs(assignee, circuit.paths.action(id), { timezoneId: 'Pacific/Honolulu' });
  await expect(shown(page, '1 Mar 2037')).toBeVisible();

  await page.context().setOffline(true);
  await button(page, 'Accept').click();
  await admin.send('POST', `/actions/${id}/transition`, {
    expected: 'open',
    to: 'declined',
    reason: 'Gate replaced',
  });
  await page.context().setOffline(false);
  await expect(page.getByRole('alert')).toContainText(
    `This action is no longer open: ${admin.email} made it declined.`,
  );
  await expect(shown(page, 'Gate replaced')).toBeVisible();
  await expect(button(page, 'Start')).toHaveCount(0);
});
