import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, type Locator, type Page } from '@playwright/test';
import { planeAt, toLatLng, toOutline, type LatLng, type LngLat } from '@racetrack/domain';

const REAL_OUTLINES = join(__dirname, '../../../shared/data/outlines');

export const hasRealOutlines = existsSync(REAL_OUTLINES);
export const realOutlineFile = (name: string): string => join(REAL_OUTLINES, `${name}.geojson`);

export function realOutline(name: string): LngLat[] {
  return toOutline(JSON.parse(readFileSync(realOutlineFile(name), 'utf8')).features[0].geometry.coordinates);
}

/** A part of the map that is showing, such as `outline`, `chosen` or `pins-failed`. Screens underneath keep theirs. */
export function drawn(page: Page, part: string): Locator {
  return page.getByTestId(`map-${part}`).filter({ visible: true }).last();
}

export function theMap(page: Page): Locator {
  return page.getByTestId('map').filter({ visible: true }).last();
}

/** Where a drawn part is in the window, without its stroke, once the map has stopped moving. */
export async function boxOf(page: Page, part: string) {
  const measure = () =>
    drawn(page, part).evaluate((path: SVGGraphicsElement) => {
      const { x, y, width, height } = path.getBBox();
      const { a: scale, e, f } = path.getScreenCTM()!;
      return { x: x * scale + e, y: y * scale + f, width: width * scale, height: height * scale };
    });
  await theMap(page).scrollIntoViewIfNeeded();
  let box = await measure();
  await expect(async () => {
    const earlier = box;
    await page.waitForTimeout(150);
    box = await measure();
    expect(box).toEqual(earlier);
  }).toPass({ intervals: [0] });
  return box;
}

/** An outline's size in metres, and how far a position lies from its top left, going by the map's north arrow. */
export async function measureOutline(page: Page, outline: LngLat[], position = toLatLng(outline[0]!)) {
  const turned = await page.getByRole('img', { name: 'North is to the right' }).last().isVisible();
  const points = outline
    .map((point) => planeAt(position).toPoint(toLatLng(point)))
    .map(({ x, y }) => (turned ? { x: y, y: -x } : { x, y }));
  const [xs, ys] = [points.map(({ x }) => x), points.map(({ y }) => y)];
  const [rightM, downM] = [-Math.min(...xs), Math.max(...ys)];
  return { rightM, downM, widthM: Math.max(...xs) + rightM, heightM: downM - Math.min(...ys) };
}

/** A position's pixel, worked out from where the outline is drawn and not from the map's own camera. */
export async function pixelOf(page: Page, outline: LngLat[], position: LatLng) {
  const box = await boxOf(page, 'outline');
  const { rightM, downM, widthM, heightM } = await measureOutline(page, outline, position);
  return { x: box.x + (rightM / widthM) * box.width, y: box.y + (downM / heightM) * box.height };
}

export async function tapAt(page: Page, outline: LngLat[], position: LatLng): Promise<void> {
  const { x, y } = await pixelOf(page, outline, position);
  await page.mouse.click(x, y);
}

export async function middleOf(page: Page, part: string) {
  const { x, y, width, height } = await boxOf(page, part);
  return { x: x + width / 2, y: y + height / 2 };
}

/** Zooms in on a position with the wheel, by a factor of two for each step. */
export async function zoomInOn(page: Page, outline: LngLat[], position: LatLng, steps = 3): Promise<void> {
  const { x, y } = await pixelOf(page, outline, position);
  await page.mouse.move(x, y);
  await page.mouse.wheel(0, -300 * steps);
}

export const placeLine = (page: Page): Locator => page.getByTestId('place');

export async function metresShown(page: Page): Promise<number> {
  const [, digits = ''] = /([\d,]+) m$/.exec(await placeLine(page).innerText()) ?? [];
  return Number(digits.replace(',', ''));
}

/** Picks an option of a form's choice field. */
export async function choose(page: Page, field: string, option: string): Promise<void> {
  await page.getByRole('button', { name: new RegExp(`^${field}:`) }).click();
  await page.getByRole('radio', { name: new RegExp(`^${option}`) }).click();
}
