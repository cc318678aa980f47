import {expect} from '@playwright/test';
import {button as anyButton} from './page.js';

const PRICES = {'BTC-EUR': '60000', 'ETH-EUR': '3000', 'ADA-EUR': '0.5'};

export const holdPrices = (server, prices) =>
  server.api.post('/sandbox/market', {
    mode: 'held',
    prices: {...PRICES, ...prices},
  });

export const button = (scope, name) => anyButton(scope, name).first();
export const sheetOf = page => page.getByRole('dialog').first();
export const amountOf = page => page.getByLabel(/^Amount in/);
export const ordersOf = async account =>
  (await account.api.get('/orders')).items;

/** Places an order through the API: a purchase of Bitcoin in euros, unless `terms` differ. */
export async function placeOrder({api}, terms) {
  const {token} = await api.post('/quotes', {
    pair: 'BTC-EUR',
    side: 'buy',
    ...terms,
  });
  return api.post('/orders', {quoteToken: token});
}

export async function enter(page, side, amount) {
  await button(page, side).click();
  await amountOf(page).fill(amount);
}

export async function confirmBoth(page) {
  await button(page, 'Confirm amount').click();
  await button(page, /^Confirm (buy|sell)/).click();
}

export const expectOutcome = (page, name) =>
  expect(page.getByRole('heading', {name})).toBeVisible();
