import type { Page } from '@playwright/test';
import { button } from './screen';

/** From the Incidents tab, fills in the least that an incident needs. The place gives it its sector. */
export async function beginIncident(page: Page, type: string, atM: number): Promise<void> {
  await button(page, 'Log incident').click();
  await button(page, 'Type metres and side').click();
  await page.getByLabel('Metres from the start line').fill(String(atM));
  await page.getByRole('radio', { name: "Driver's right" }).click();
  await button(page, 'Place pin').click();
  await page.getByRole('radio', { name: type }).click();
}
