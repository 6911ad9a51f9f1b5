import type { Page } from '@playwright/test';

/** Cuts the device off, once its browser has kept the app's files. */
export async function loseSignal(page: Page): Promise<void> {
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  await page.context().setOffline(true);
}

export function regainSignal(page: Page): Promise<void> {
  return page.context().setOffline(false);
}
