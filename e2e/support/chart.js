import {expect} from '@playwright/test';

export const pictureOf = page => page.getByRole('img', {name: /price chart/});
export const crosshairOf = page =>
  page.getByRole('slider', {name: 'Crosshair'}).filter({visible: true});

export const choose = (page, name) =>
  page.getByRole('radio', {name, exact: true}).click();

export async function openChart(page, pair) {
  await page.goto(`/app/markets/${pair}`);
  await expect(crosshairOf(page)).toBeVisible();
}

/** A point at a share of an element's width, halfway down. */
export async function pointIn(locator, share = 0.5) {
  const {x, y, width, height} = await locator.boundingBox();
  return {x: x + share * width, y: y + height / 2};
}

export async function drag(page, {x, y}, across, down) {
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + across, y + down, {steps: 4});
  await page.mouse.up();
}

/** The outlines of the finished candles or of the line through them. */
export const pastPathsOf = page =>
  page
    .getByTestId('past prices')
    .locator('path')
    .evaluateAll(paths => paths.map(path => path.getAttribute('d')));
