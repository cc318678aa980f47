import {
  cleanupAsync,
  fireEvent,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {openSignedIn, server} from './support';
import {fill, tap, visit} from './support/screen';
import {balanceOf, holdPrices, ordersOf, pasteAmount} from './support/trading';
import {outcome, sees} from './trade/steps';

const {MONTH_ENDS, travel} = global.monthEnds;

beforeEach(() => holdPrices());

async function draft(side, mode, amount) {
  await tap(side);
  await tap(mode, 'radio');
  await screen.findByRole('button', {name: /^Review/});
  await pasteAmount(amount);
}

async function place() {
  await tap('Review order');
  await tap('Place order');
  await outcome('Order placed');
}

const expectNewest = (account, fields) =>
  waitFor(async () =>
    expect((await ordersOf(account))[0]).toMatchObject(fields),
  );

test('a dip is bought while the app is closed', async () => {
  const account = await openSignedIn({balances: {EUR: '1000.00'}});
  await draft('Buy', 'At a price', '500');
  fireEvent(screen.getByLabelText('When the price falls to'), 'focus');
  for (const key of '58000') await tap(key);
  await sees(
    'We set aside €500.00 of your cash now, and buy if Bitcoin falls to €58,000.00 or less.',
  );
  await place();

  await cleanupAsync();
  await holdPrices({'BTC-EUR': '57900'});
  await expectNewest(account, {status: 'filled', avgPrice: '57900'});
  await holdPrices();

  await openSignedIn(account);
  await visit('History');
  await sees('Buy 0.00859261 BTC');
});

test('a stop and a take-profit end each other', async () => {
  const account = await openSignedIn({balances: {ETH: '0.5'}});
  await sees('0.5 ETH');
  await draft('Sell', 'At a price', '0.5');
  fireEvent(screen.getByLabelText('Stop loss'), 'valueChange', true);
  await fill('Stop loss below', '2500');
  await sees('+€141.75 profit');
  await sees('−€256.25 loss');
  await place();
  await tap('Back to Home');
  await tap(/1 open order/);
  await sees('Stop €2,500.00 · 16.7% below market');

  await holdPrices({'ETH-EUR': '2490'});
  await sees('+€1,238.78');
  await holdPrices({'ETH-EUR': '3400'});
  expect(await ordersOf(account)).toMatchObject([{avgPrice: '2490'}]);
  expect(await balanceOf(account, 'EUR')).toBe('1238.78');
});

test('ETH becomes BTC with nothing left over', async () => {
  const account = await openSignedIn({balances: {ETH: '0.123456789012345678'}});
  await visit('Holding', {asset: 'ETH'});
  await tap(/Convert ETH/);
  await tap('Max');
  await sees('0.00614197');
  await tap('Confirm amount');
  await tap('Confirm conversion');
  await outcome('Coins converted');
  expect(await balanceOf(account, 'ETH')).toBe('0');
  expect(await balanceOf(account, 'BTC')).toBe('0.00614197');
});

// It moves the server's clock for good, so it comes last.
test('a monthly plan runs over February and a clock change', async () => {
  jest
    .spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions')
    .mockReturnValue({timeZone: 'Europe/London'});
  await server.api.post('/sandbox/clock', {to: MONTH_ENDS.before});
  let account = await openSignedIn({balances: {EUR: '150.00'}});
  await draft('Buy', 'Repeat', '50');
  await tap('Month', 'radio');
  await tap('Day: 1st');
  await tap(/^31st/, 'radio');
  for (const day of MONTH_ENDS.days) await sees(day);
  await tap('Review repeating buy');
  await tap('Start repeating buy');
  await outcome('Repeating buy saved');

  await cleanupAsync();
  for (const moment of MONTH_ENDS.moments) {
    const {items} = await account.api.get('/plans');
    expect(items).toMatchObject([{nextRunAt: moment}]);
    account = await travel(server, account, moment);
  }

  await openSignedIn(account);
  await tap(/1 repeating buy/);
  await tap(/€50.00 of BTC/);
  await sees('3 bought · fees included');
  await sees('0.00248754 BTC');
});
