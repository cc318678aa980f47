import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {postWithKey} from '../support/postWithKey.js';

/** An account that remembers the requests that it may repeat, each with its first result. */
export async function openCustomer(server, options) {
  const account = await server.createUser(options);
  const requests = [];

  async function create(path, body) {
    const key = randomUUID();
    const send = () => postWithKey(server.url + path, account, key, body);
    const reply = await send();
    assert.equal(reply.status, 201, JSON.stringify(reply.body));
    requests.push({path, send});
    return reply.body;
  }

  async function order(pair, side, terms) {
    const quote = await account.api.post('/quotes', {pair, side, ...terms});
    return create('/orders', {quoteToken: quote.token});
  }

  return {
    ...account,
    requests,
    create,
    buy: (pair, fiatAmount, payMethod) =>
      order(pair, 'buy', {fiatAmount, payMethod}),
    sell: (pair, amount) => order(pair, 'sell', {amount}),
    deposit: (asset, amount, method) =>
      create('/deposits', {asset, amount, method}),
    withdraw: (asset, amount, destination) =>
      create('/withdrawals', {
        asset,
        amount,
        password: account.password,
        ...destination,
      }),
  };
}

/** Has the provider's stand-in settle an order's or a deposit's checkout. */
export const settle = (server, {id}, outcome = 'paid', more = {}) =>
  server.api.post('/sandbox/payments', {reference: id, outcome, ...more});

/** Holds the market at these euro prices, with pounds at `rate`. */
export async function holdMarket(server, rate, euroPrices) {
  await server.api.post('/sandbox/rates', {GBP: rate});
  const {items} = await server.api.get('/tickers');
  const prices = items
    .filter(({pair}) => pair.endsWith('-EUR'))
    .flatMap(({pair, last}) => {
      const [asset] = pair.split('-');
      const euros = euroPrices[asset] ?? last;
      return [
        [pair, euros],
        [`${asset}-GBP`, (euros * rate).toFixed(8)],
      ];
    });
  await server.api.post('/sandbox/market', {
    mode: 'held',
    prices: Object.fromEntries(prices),
  });
}
