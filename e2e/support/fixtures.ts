import AxeBuilder from '@axe-core/playwright';
import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import type { LatLng } from '@racetrack/domain';
import { startBuiltServer, type TestServer } from './server';
import { setUpCircuit, type TestCircuit } from './test-circuit';

export { expect };

interface Fixtures {
  circuit: TestCircuit;
  /** A new device, with nobody signed in. An uncaught error on any of its pages fails the test. */
  newDevice: (options?: BrowserContextOptions) => Promise<Page>;
  /** A new device on which this person has signed in, showing `path`. */
  openAs: (person: { email: string }, path?: string, options?: BrowserContextOptions) => Promise<Page>;
}

/** Fills in the sign-in screen, which must be showing. */
export async function signIn(page: Page, server: TestServer, email: string): Promise<void> {
  await page.getByLabel('E-mail address').fill(email);
  const code = await server.codeAfter(email, () => page.getByRole('button', { name: 'Send code' }).click());
  await page.getByLabel('Code', { exact: true }).fill(code);
  await expect(page).not.toHaveURL(/sign-in/);
}

/** Puts the device there, with a good fix. */
export async function standAt(page: Page, { lat, lng }: LatLng, accuracy = 4): Promise<void> {
  await page.context().grantPermissions(['geolocation', 'camera', 'microphone']);
  await page.context().setGeolocation({ latitude: lat, longitude: lng, accuracy });
}

export async function expectAccessible(page: Page): Promise<void> {
  const { violations } = await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa', 'wcag21aa']).analyze();
  expect(
    violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`)),
  ).toEqual([]);
}

export const test = base.extend<Fixtures, { server: TestServer }>({
  server: [
    async ({}, provide) => {
      const server = await startBuiltServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 90_000 },
  ],

  circuit: async ({ server }, provide) => provide(await setUpCircuit(server)),

  newDevice: async ({ browser, server }, provide) => {
    const devices: BrowserContext[] = [];
    const errors: string[] = [];
    await provide(async (options) => {
      const device = await browser.newContext({ baseURL: server.url, ...options });
      devices.push(device);
      device.on('weberror', (uncaught) => errors.push(String(uncaught.error().stack)));
      return device.newPage();
    });
    await Promise.all(devices.map((device) => device.close()));
    expect(errors, 'Uncaught errors in the page').toEqual([]);
  },

  openAs: ({ newDevice, server }, provide) =>
    provide(async ({ email }, path = '/', options) => {
      const page = await newDevice(options);
      await page.goto(path);
      await signIn(page, server, email);
      // The router writes a slash between a first tab's path and its query.
      await expect(page).toHaveURL(({ pathname, search }) => pathname.replace(/\b\/$/, '') + search === path);
      return page;
    }),
});
