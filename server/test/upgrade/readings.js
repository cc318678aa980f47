// A reading is a function that asks the server something. It runs before the upgrade and after.
import {parse} from 'csv-parse/sync';

const RELEASED_STATEMENT_COLUMNS = 9;
const LISTS = ['orders', 'deposits', 'withdrawals', 'alerts'];
const ASSETS = ['BTC', 'ETH', 'EUR', 'GBP'];
const CUSTOMER_PATHS = [
  '/me',
  '/notifications?limit=100',
  '/tickets',
  '/card-allowance',
  '/payout-wallets',
  '/biometric-key',
  '/sweeps/preview?currency=EUR',
  ...['deposits', 'withdrawals'].flatMap(list =>
    ASSETS.map(asset => `/${list}?asset=${asset}`),
  ),
  '/orders?asset=BTC',
];
const STAFF_LISTS = [
  '/ops/suspense',
  '/ops/chargebacks',
  '/ops/tickets?status=answered',
  '/ops/kyc?status=verified',
  '/ops/addresses',
  ...['processing', 'sent', 'rejected'].map(
    status => `/ops/withdrawals?status=${status}`,
  ),
];

/** Every page of a list. Converted small balances were not listed as orders. */
async function wholeList(api, path) {
  const all = [];
  let cursor = '';
  do {
    const page = await api.get(`${path}?limit=5${cursor}`);
    all.push(...page.items);
    cursor = page.nextCursor && `&cursor=${page.nextCursor}`;
  } while (cursor);
  return all.filter(({sweepId}) => !sweepId);
}

function customerReadings(server, {api, user, requests}) {
  const oneByOne = async path =>
    Promise.all(
      (await wholeList(api, path)).map(({id}) => api.get(`${path}/${id}`)),
    );
  return {
    ...Object.fromEntries([
      ...CUSTOMER_PATHS.map(path => [path, () => api.get(path)]),
      ...LISTS.flatMap(list => [
        [`/${list}`, () => wholeList(api, `/${list}`)],
        [`/${list}/:id`, () => oneByOne(`/${list}`)],
      ]),
    ]),
    // A value in pounds may have moved by a penny, so that the values add up to the total.
    '/portfolio': async () => {
      const {balances, ...totals} = await api.get('/portfolio');
      return {...totals, balances: balances.map(({value, ...rest}) => rest)};
    },
    '/portfolio/history': async () =>
      (await api.get('/portfolio/history')).items.at(-1).value,
    '/statement.csv': async () =>
      parse(await api.get('/statement.csv'), {bom: true}).map(row =>
        row.slice(0, RELEASED_STATEMENT_COLUMNS),
      ),
    '/sandbox/mail': () =>
      server.api.get(`/sandbox/mail?to=${user.email}&limit=100`),
    '/ops/customer': () => server.ops.get(`/ops/customer?who=${user.id}`),
    'repeated requests': async () => {
      // A frozen user's repeat was refused, and now gets its order.
      if ((await api.get('/me')).frozen) return [];
      const replies = [];
      for (const {path, send} of requests)
        replies.push({path, ...(await send())});
      return replies;
    },
  };
}

async function identityPhotos({ops}, {api}) {
  const submission = await api.get('/kyc');
  const path = `/ops/kyc/${submission.id}`;
  const photo = async name =>
    (await ops.get(`${path}/photos/${name}`)).toString('base64');
  return {
    submission,
    forStaff: await ops.get(path),
    photos: [await photo('document'), await photo('selfie')],
  };
}

/** Readings by name. The lists of staff leave out whoever is not one of `customers`. */
export function readingsOf(server, customers) {
  const {api, ops} = server;
  const ids = Object.values(customers).map(({user}) => user.id);
  const staffList = async path =>
    (await ops.get(path)).items.filter(
      ({userId}) => !userId || ids.includes(userId),
    );
  const startedAt = Date.now();
  const endedCandles = async interval =>
    (await api.get(`/candles?pair=BTC-GBP&interval=${interval}`)).items
      .filter(({openTime}) => Date.parse(openTime) <= startedAt)
      .slice(-20, -1);

  return {
    ...Object.fromEntries([
      ...Object.entries(customers).flatMap(([who, customer]) =>
        Object.entries(customerReadings(server, customer)).map(
          ([what, read]) => [`${who}: ${what}`, read],
        ),
      ),
      ...STAFF_LISTS.map(path => [path, () => staffList(path)]),
      ...['/assets', '/support'].map(path => [path, () => api.get(path)]),
    ]),
    '/deposit-addresses/:asset': () =>
      customers.anna.api.get('/deposit-addresses/XRP'),
    '/kyc': () => identityPhotos(server, customers.verified),
    '/ops/reserves': async () =>
      (await staffList('/ops/reserves')).find(({asset}) => asset === 'BTC'),
    '/rates': async () => (await api.get('/rates')).rates,
    '/tickers': async () =>
      (await api.get('/tickers')).items.map(({pair, last}) => [pair, last]),
    '/candles': () => endedCandles('1d'),
  };
}

/** `now` without the fields that `then` did not have, at any depth. */
export function withFieldsOf(then, now) {
  if (!(then instanceof Object && now instanceof Object)) return now;
  if (Array.isArray(now))
    return now.map((item, index) => withFieldsOf(then[index], item));
  return Object.fromEntries(
    Object.keys(then).map(key => [key, withFieldsOf(then[key], now[key])]),
  );
}
