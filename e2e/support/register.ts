import type { Page } from '@playwright/test';
import { expect } from './fixtures';
import { button } from './screen';
import type { TestCircuit } from './test-circuit';

/** Six assets that differ in every way that a filter can tell. */
export async function stockRegister(circuit: TestCircuit) {
  const { admin, route, sectors, addAsset } = circuit;
  const tw7 = await addAsset({ code: 'TW-007', atM: 900 });
  const tw14 = await addAsset({ code: 'TW-014', atM: 300, notes: 'Three rows, belted' });
  const ar2 = await addAsset({ code: 'AR-2', type: 'barrier_armco', atM: 2000, sectorId: sectors.T2.id });
  const ar10 = await addAsset({ code: 'AR-10', type: 'barrier_armco', atM: 1200 });
  const fn1 = await addAsset({ code: 'FN-1', type: 'fence', atM: 3500, sectorId: sectors.T3.id });
  const old = await addAsset({ code: 'OLD-1', type: 'kerb', atM: 100 });
  await admin.send('DELETE', `${route}/assets/${old.id}`);
  await admin.send('PATCH', `${route}/assets/${ar2.id}`, { condition: 'failed' });
  await admin.send('PATCH', `${route}/assets/${tw7.id}`, { condition: 'poor' });
  await admin.send('POST', `${route}/actions`, { title: 'Rebuild the stacks', assetId: tw7.id });
  return { tw7, tw14, ar2, ar10, fn1, old };
}

export const WORST_FIRST = ['AR-2', 'TW-007', 'TW-014', 'AR-10', 'FN-1'];

export function listedCodes(page: Page): Promise<string[]> {
  return page.getByTestId('asset-code').filter({ visible: true }).allTextContents();
}

export async function expectListed(page: Page, codes: string[]): Promise<void> {
  await expect.poll(() => listedCodes(page)).toEqual(codes);
}

export const rowOf = (page: Page, code: string) =>
  page.getByTestId('asset-row').filter({ has: page.getByText(code, { exact: true }) });

export const tap = (page: Page, name: string | RegExp) => button(page, name).last().click();

/** Tall enough for every row of the stock to be drawn under the map. */
export const TALL = { viewport: { width: 390, height: 1200 } };
