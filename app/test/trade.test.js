import {fireEvent, screen} from '@testing-library/react-native';
import {openApp, openSignedIn, server} from './support';
import {ready, tap} from './support/screen';
import {
  amountField,
  balanceOf,
  confirmBoth,
  holdPrices,
  ordersOf,
} from './support/trading';
import {amountCases} from './trade/amountCases';
import {orderCases} from './trade/orderCases';
import {quoteCases} from './trade/quoteCases';
import {
  confirmAmount,
  outcome,
  sees,
  start,
  stopCountdownClock,
} from './trade/steps';

async function payByCard(account, result) {
  const page = await screen.findByLabelText('Payment page');
  const [{id}] = await ordersOf(account);
  expect(page.props.source.uri).toContain('/sandbox/skrill/checkout');
  await server.api.post('/sandbox/payments', {reference: id, outcome: result});
}

beforeEach(() => holdPrices());

test('a visitor tries the sandbox, buys Bitcoin on the pad and sells it again', async () => {
  await openApp();
  await tap('Try the sandbox');
  await tap('Buy');
  for (const key of [
    '1',
    '0',
    '0',
    '0',
    'Delete',
    'Decimal point',
    '0',
    '0',
    '9',
  ])
    await tap(key);
  expect(await amountField()).toHaveDisplayValue('100.00');
  await sees('About 0.00165837 BTC after fees');
  await confirmBoth();
  await outcome('Order filled');
  await tap('Back to Home');
  await sees('0.00165837 BTC');

  await tap('Sell');
  await tap('Max');
  await confirmBoth();
  await outcome('Order filled');
  await tap('Back to Home');
  await sees('€9,999.00');
});

test('Acceptance 2: Blocked before verification', async () => {
  await openSignedIn({kycStatus: 'none'});
  await tap('Buy');
  await sees('Verify your identity to trade');
  expect(screen.queryByLabelText(/^Amount in/)).toBeNull();
});

test('Acceptance 3: Card buy', async () => {
  const account = await start('Buy', {}, '50');
  await sees('3% fee · €5,000.00 left today');
  await confirmBoth();
  await payByCard(account, 'paid');
  await outcome('Order filled');
  await tap('Back to Home');
  await ready('Notification: Order filled');
  expect(await balanceOf(account, 'BTC')).toBe('0.00080906');
});

test('Acceptance 4: Declined card', async () => {
  const account = await start('Buy', {EUR: '5.00', BTC: '0.01'}, '50');
  const {balances} = await account.api.get('/portfolio');
  await confirmBoth();
  await payByCard(account, 'declined');
  await outcome('Order failed');
  const [{failReason}] = await ordersOf(account);
  await sees(failReason);
  expect(await account.api.get('/portfolio')).toMatchObject({
    total: '605.00',
    balances,
  });
});

test('Acceptance 6: Expired quote', async () => {
  const account = await start('Buy', {EUR: '100.00'}, '50');
  await tap('Confirm amount');
  const confirm = await ready(/^Confirm buy/);
  await holdPrices({'BTC-EUR': '59400'});
  stopCountdownClock(16_000);
  fireEvent.press(confirm);

  await sees('The price fell from €60,000.00 to €59,400.00 (−1.00%).');
  // A press that comes with the new quote was meant for the old one.
  await tap('Updating the quote');
  stopCountdownClock(3000);
  await ready(/^Confirm buy/);
  expect(await ordersOf(account)).toEqual([]);
  await tap(/^Confirm buy/);
  await outcome('Order filled');

  expect(await ordersOf(account)).toMatchObject([{avgPrice: '59400'}]);
});

test('Acceptance 7: Oversized sell', async () => {
  await start('Sell', {ETH: '0.01'}, '0.02');
  await sees('Insufficient balance');
  expect(confirmAmount()).toBeDisabled();
});

describe('the amount', amountCases);
describe('the quote', quoteCases);
describe('an order', orderCases);
