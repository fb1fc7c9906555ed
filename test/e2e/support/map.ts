import { expect, type Locator, type Page } from '@playwright/test';
import { convertToRadians, type LatLng } from '@swardline/core';

interface Point {
  x: number;
  y: number;
}

const METERS_PER_DEGREE = 111_319.49;
const METERS_PER_UNIT: Record<string, number> = { m: 1, km: 1000, ft: 0.3048, mi: 1609.344 };

export function getMap(page: Page) {
  return page.getByRole('region', { name: 'Map', exact: true });
}

/** Finds a pin ("Tree T-0001"), a cluster ("Group of 12 assets"), a handle or "My position". */
export function getMapMarker(page: Page, name: string | RegExp) {
  return getMap(page).getByRole('img', { name });
}

export async function getCenterPoint(locator: Locator): Promise<Point> {
  await expect(locator).toBeVisible();
  return locator.evaluate((element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return { x: x + width / 2, y: y + height / 2 };
  });
}

/** Reads the scale bar. */
export async function getMetersPerPixel(page: Page): Promise<number> {
  const { label, widthPx } = await getMapMarker(page, 'Map scale').evaluate((element) => ({
    label: element.textContent,
    widthPx: element.lastElementChild?.getBoundingClientRect().width ?? NaN,
  }));
  const [length, unit = ''] = label.replace(',', '').split(' ');
  return (Number(length) * (METERS_PER_UNIT[unit] ?? NaN)) / widthPx;
}

/** Returns the page point of `position`, measured from the user's marker. Needs a GPS fix. */
async function getPagePoint(page: Page, position: LatLng): Promise<Point> {
  const userPoint = await getCenterPoint(getMapMarker(page, 'My position'));
  const userPosition = await page.evaluate(() => window.simulator.getState().position);
  const pixelsPerLatDeg = METERS_PER_DEGREE / (await getMetersPerPixel(page));
  const pixelsPerLngDeg = pixelsPerLatDeg * Math.cos(convertToRadians(position.lat));
  return {
    x: userPoint.x + (position.lng - userPosition.lng) * pixelsPerLngDeg,
    y: userPoint.y - (position.lat - userPosition.lat) * pixelsPerLatDeg,
  };
}

/** Taps `position`, which must be in view. */
export async function tapMapAt(page: Page, position: LatLng) {
  const { x, y } = await getPagePoint(page, position);
  await page.touchscreen.tap(x, y);
}

/** Taps `offset` pixels from the centre of the map. */
export async function tapMapOffset(page: Page, offset: Point = { x: 0, y: 0 }) {
  await expect(getMapMarker(page, 'Map scale')).toBeVisible();
  const { x, y } = await getCenterPoint(getMap(page));
  await page.touchscreen.tap(x + offset.x, y + offset.y);
}

/** Taps a marker by position, because a neighbour's touch target may cover its element. */
export async function tapMapMarker(page: Page, name: string | RegExp) {
  const { x, y } = await getCenterPoint(getMapMarker(page, name));
  await page.touchscreen.tap(x, y);
}

/** Drags the map's content by about `offset` pixels. */
export async function dragMap(page: Page, offset: Point) {
  const { x, y } = await getCenterPoint(getMap(page));
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + offset.x, y + offset.y, { steps: 10 });
  await page.mouse.up();
}
