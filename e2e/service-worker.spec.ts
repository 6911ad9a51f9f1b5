import { once } from 'node:events';
import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import express from 'express';
import { webApp } from '../server/src/middleware/web-app';
import { expect, test } from './support/fixtures';
import { loseSignal } from './support/offline';
import { button, shown } from './support/screen';

test('every screen loads with no network, though it was never visited', async ({ circuit, openAs }) => {
  test.slow();
  const wall = await circuit.addAsset();
  const page = await openAs(circuit.admin, circuit.paths.asset(wall.id));
  await expect(shown(page, 'Good since today')).toBeVisible();
  await loseSignal(page);

  const screens = Object.values(circuit.paths).map((path) => {
    if (typeof path === 'string') return path;
    return [circuit.paths.home, circuit.paths.newAction].includes(path as never)
      ? path(undefined as never)
      : path(wall.id as never);
  });
  for (const path of ['/', '/account', '/waiting', '/circuit/new', ...screens]) {
    await page.goto(path);
    const title = page.getByRole('heading', { level: 1 }).last();
    await expect(title, path).toBeVisible();
    // The gate's title, which stands until the circuit is open.
    await expect(title, path).not.toHaveText('Circuit');
  }
});

test("the server's own pages are not answered with the app", async ({ newDevice }) => {
  const page = await newDevice();
  await page.goto('/');
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  for (const path of ['/health', '/reports/unknown'])
    expect((await page.goto(path))?.fromServiceWorker(), path).toBe(false);
});

test('a new build is offered, and shows after a reload', async ({ newDevice }) => {
  const folder = await mkdtemp(join(tmpdir(), 'racetrack-web-'));
  await cp(join(__dirname, '../dist/web'), folder, { recursive: true });
  const host = express().use(webApp(folder)).listen(0, '127.0.0.1');
  await once(host, 'listening');
  const edit = async (file: string, old: string, changed: string) =>
    writeFile(join(folder, file), (await readFile(join(folder, file), 'utf8')).replace(old, changed));
  try {
    const page = await newDevice();
    await page.goto(`http://127.0.0.1:${(host.address() as AddressInfo).port}`);
    await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
    await edit('index.html', '<body', '<body data-build="second"');
    await edit('service-worker.js', '"id":"', '"id":"second');

    await page.reload();
    await button(page, 'Reload').click();
    await expect(page.locator('body')).toHaveAttribute('data-build', 'second');
  } finally {
    host.close().closeAllConnections();
    await rm(folder, { recursive: true });
  }
});
