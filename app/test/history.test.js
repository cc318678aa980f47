import {act, screen, userEvent} from '@testing-library/react-native';
import {goTo} from '../src/utils/navigation';
import {openSignedIn, phone, server} from './support';

const press = async name =>
  userEvent.press(await screen.findByRole('button', {name}));
const open = route => act(async () => goTo(route));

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

  await open('History');
  await press(/^Buy 0.01 BTC, −€603.00, Filled/);
  await press('Copy reference');
  expect(phone.clipboard).toBe(order.id);

  await open('Statement');
  await press('Export CSV');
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
  await open('SmallBalances');
  await press('Convert to €5.97');
  await screen.findByText('This conversion got no answer');
  await press('Retry');
  await screen.findByText('Converted to EUR');
  expect(await account.api.get('/portfolio')).toMatchObject({total: '5.97'});
});
