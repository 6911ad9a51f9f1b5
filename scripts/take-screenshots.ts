// npm run build && npx tsx scripts/take-screenshots.ts    retakes docs/images/ from the sample circuit
import { chromium, type Browser, type Page } from '@playwright/test';
import sharp from 'sharp';
import { signIn, standAt } from '../e2e/support/fixtures';
import type { Person } from '../e2e/support/person';
import { setUpSample } from '../e2e/support/sample-circuit';
import { button } from '../e2e/support/screen';
import { startBuiltServer, type TestServer } from '../e2e/support/server';
import { findChromium } from './lib/chromium.mjs';

const PHONE = { width: 390, height: 844 };
const DESK = { width: 1280, height: 800 };
const GAP_PX = 16;
/** Long enough for a sheet to slide in and a map to fit its outline. */
const SETTLE_MS = 1200;

async function capture(page: Page): Promise<Buffer> {
  await page.mouse.move(0, 0);
  await page.waitForTimeout(SETTLE_MS);
  return page.screenshot();
}

async function visit(page: Page, path: string): Promise<Buffer> {
  await page.goto(path);
  await button(page, 'Back').waitFor();
  return capture(page);
}

async function saveSideBySide(name: string, shots: Buffer[], { width, height } = PHONE): Promise<void> {
  const step = width + GAP_PX;
  await sharp({ create: { width: shots.length * step - GAP_PX, height, channels: 4, background: '#0000' } })
    .composite(shots.map((input, place) => ({ input, left: place * step, top: 0 })))
    .png({ palette: true })
    .toFile(`docs/images/${name}.png`);
}

async function takeAll(server: TestServer, browser: Browser): Promise<void> {
  const sample = await setUpSample(server, (role) => `${role}@example.test`);
  const { paths, failedAsset, repair } = sample;

  async function openAs({ email }: Person, viewport = PHONE): Promise<Page> {
    const page = await browser.newPage({ baseURL: server.url, viewport, locale: 'en-GB' });
    await page.goto(paths.home());
    await signIn(page, server, email);
    await page.getByTestId('asset-row').first().waitFor();
    return page;
  }

  const admin = await openAs(sample.admin);
  await standAt(admin, { lat: failedAsset.lat!, lng: failedAsset.lng! });
  const home = await capture(admin);
  await button(admin, 'Filter').click();
  for (const name of [/^Failed/, /^Poor/])
    await admin.getByRole('dialog').getByRole('checkbox', { name }).click();
  const filter = await capture(admin);
  const asset = await visit(admin, paths.asset(failedAsset.id));
  await button(admin, 'Report finding').click();
  await admin.getByRole('radio', { name: 'Critical' }).click();
  const finding = await capture(admin);
  await saveSideBySide('overview', [home, filter, asset, finding]);

  await admin.goto(paths.newAsset);
  await button(admin, 'Use my location').click();
  const placing = await capture(admin);
  const sectors = await visit(admin, paths.sectors);
  await admin.goto(paths.action(sample.completedAction.id));
  await button(admin, 'Verify').click();
  await saveSideBySide('admin', [sectors, placing, await capture(admin)]);

  const inspector = await openAs(await sample.addMember('inspector'));
  const walk = await visit(inspector, paths.walk(sample.walk.id));
  await saveSideBySide('inspector', [walk, asset, finding]);

  const crew = await sample.addMember('assignee');
  await crew.send('PATCH', '/account', { name: 'Barrier crew' });
  await sample.admin.send('PATCH', `${sample.route}/actions/${repair.id}`, { assigneeId: crew.id });
  const assignee = await openAs(crew);
  await saveSideBySide('assignee', [
    await visit(assignee, paths.actions),
    await visit(assignee, paths.action(repair.id)),
    await visit(assignee, paths.finding(sample.finding.id)),
  ]);

  const viewer = await openAs(await sample.addMember('viewer'), DESK);
  await saveSideBySide('viewer', [await capture(viewer)], DESK);
}

async function main(): Promise<void> {
  const server = await startBuiltServer();
  try {
    const browser = await chromium.launch({ executablePath: findChromium() });
    await takeAll(server, browser).finally(() => browser.close());
  } finally {
    await server.stop();
  }
}

void main();
