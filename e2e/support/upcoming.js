import {expect} from '@playwright/test';
import {button, sheetOf} from './trading.js';

export const says = (page, text) =>
  expect(sheetOf(page).getByText(text)).toBeVisible();

export const choose = (page, name) =>
  page.getByRole('radio', {name, exact: true}).click();

/** Opens the trade sheet on "At a price" or "Repeat", and enters an amount. */
export async function draft(page, side, mode, amount) {
  await button(page, side).click();
  await choose(page, mode);
  await page.getByRole('button', {name: /^Review/}).waitFor();
  await page.getByLabel(/^Amount in/).fill(amount);
}

export const placeTarget = ({api}, terms) =>
  api.post('/target-orders', {pair: 'BTC-EUR', side: 'buy', ...terms});

export async function balanceOf({api}, symbol) {
  const {balances} = await api.get('/portfolio');
  const {available, locked} = balances.find(({asset}) => asset === symbol);
  return {available, locked};
}
