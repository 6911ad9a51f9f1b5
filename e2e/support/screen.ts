import type { Locator, Page } from '@playwright/test';

/** Text on the screen in front. Screens that lie behind it stay in the page, hidden. */
export function shown(scope: Page | Locator, text: string | RegExp): Locator {
  return scope.getByText(text, { exact: true }).filter({ visible: true });
}

export function button(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export async function takePhoto(page: Page): Promise<void> {
  await button(page, 'Take photo').last().click();
  await button(page, 'Shutter').click();
  await button(page, 'Shutter').waitFor({ state: 'detached' });
}
