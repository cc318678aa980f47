import {screen} from '@testing-library/react-native';
import {openSignedIn, phone, server} from './support';
import {tap, visit} from './support/screen';

beforeEach(() =>
  server.api.post('/sandbox/market', {
    mode: 'held',
    prices: {'BTC-EUR': '60000'},
  }),
);

test('an order can be found, its reference copied and its statement shared', async () => {
  const account = await server.createUser({balances: {EUR: '1000.00'}});
  const {token} = await account.api.post('/quotes', {
    pair: 'BTC-EUR',
    side: 'buy',
    amount: '0.01',
  });
  const order = await account.api.post('/orders', {quoteToken: token});
  await openSignedIn(account);

  await visit('History');
  await tap(/^Buy 0.01 BTC, −€603.00, Filled/);
  await tap('Copy reference');
  expect(phone.clipboard).toBe(order.id);

  await visit('Statement');
  await tap('CSV', 'radio');
  await tap('Export CSV');
  await screen.findByText('Exported statement-all-time.csv');
  expect(phone.sharedFiles[0].text).toContain(order.id);
});

test('a conversion whose reply is lost is paid once', async () => {
  const account = await openSignedIn({balances: {BTC: '0.0001'}});
  await server.api.post('/sandbox/faults', {
    route: 'POST /sweeps',
    fault: 'lose_reply',
    times: 1,
  });
  await visit('SmallBalances');
  await tap('Convert to €5.97');
  await screen.findByText('This conversion got no answer');
  await tap('Retry');
  await screen.findByText('Converted to EUR');
  expect(await account.api.get('/portfolio')).toMatchObject({total: '5.97'});
});
