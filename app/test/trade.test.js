import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {openApp, openSignedIn, phone, reopenApp, server} from './support';
import {
  amountField,
  balanceOf,
  chooseMethod,
  confirmBoth,
  holdPrices,
  ordersOf,
  pasteAmount,
  ready,
  tap,
  typeAmount,
} from './support/trading';
import {connectionLost, createGate, mendWire, tapWire} from './support/wire';

const outcome = name => screen.findByRole('heading', {name});
const sees = async text =>
  expect(await screen.findAllByText(text)).not.toHaveLength(0);
const confirmAmount = () =>
  screen.getByRole('button', {name: 'Confirm amount'});

async function start(side, balances, amount) {
  const account = await openSignedIn({balances});
  await tap(side);
  if (amount) await typeAmount(amount);
  return account;
}

const runningClock = performance.now;

/** Sets the countdown's clock by hand; the browser test waits a quote out. */
function stopCountdownClock(aheadMs = 0) {
  const moment = performance.now() + aheadMs;
  performance.now = () => moment;
}

afterEach(() => {
  performance.now = runningClock;
});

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
  const account = await start('Buy', {}, '50');
  await confirmBoth();
  await payByCard(account, 'declined');
  await outcome('Order failed');
  const [{failReason}] = await ordersOf(account);
  await sees(failReason);
  expect(await account.api.get('/portfolio')).toMatchObject({total: '0.00'});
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

describe('the amount', () => {
  test('is read the same however it is typed or pasted', async () => {
    await start('Buy', {EUR: '2000.00'}, '12,50');
    await sees('About 0.00020729 BTC after fees');
    for (const pasted of ['1.234,56', '1,234.56', '1 234,56', '€1234.56']) {
      await pasteAmount('');
      await pasteAmount(pasted);
      expect(await amountField()).toHaveDisplayValue('1234.56');
    }
    await pasteAmount('1,234');
    await sees(/could mean 1234 or 1\.234/);
    expect(confirmAmount()).toBeDisabled();
  });

  test('keeps a decimal comma from inflating a sale', async () => {
    const account = await start('Sell', {ETH: '30'}, '0,024');
    await confirmBoth();
    await outcome('Order filled');
    expect(await balanceOf(account, 'ETH')).toBe('29.976');
  });

  test('of a Max sale is sent exactly as held', async () => {
    const calls = tapWire();
    await start('Sell', {ADA: '1234.5'});
    await tap('Max');
    await tap('Confirm amount');
    await ready(/^Confirm sell/);
    expect(
      JSON.parse(calls.find(({path}) => path === '/quotes').body),
    ).toMatchObject({amount: '1234.5'});
  });

  test('of a Max purchase leaves room for the fee', async () => {
    const account = await start('Buy', {EUR: '100.00'});
    await tap('Max');
    await confirmBoth();
    await outcome('Order filled');
    expect(await balanceOf(account, 'BTC')).toBe('0.00165837');
  });

  test('of a Max sale in euros stays the whole holding when the price falls', async () => {
    const account = await start('Sell', {BTC: '0.00123456'});
    await tap('Enter the amount in EUR');
    await tap('Max');
    await screen.findByDisplayValue('73.70');
    await holdPrices({'BTC-EUR': '59400'});
    await screen.findByDisplayValue('72.97');
    await confirmBoth();
    await outcome('Order filled');
    expect(await ordersOf(account)).toMatchObject([{amount: '0.00123456'}]);
  });

  test('says why it is too small, or beyond the card limit', async () => {
    await start('Buy', {}, '9');
    await sees('The minimum order is €10.00');
    await pasteAmount('5000.01');
    await sees('Only €5,000.00 is left of your daily card limit');
    expect(confirmAmount()).toBeDisabled();
  });
});

describe('the quote', () => {
  test('rounds down, lists every cost, and remembers the method', async () => {
    await start('Buy', {EUR: '100.00'}, '30');
    await chooseMethod('Card');
    await tap('Confirm amount');
    await sees('0.00048543 BTC');
    for (const line of [
      '€29.13',
      '€0.15',
      '€0.72',
      /balance would save €0\.73.*would return €28\.98/,
    ])
      await sees(line);

    await reopenApp();
    await tap('Buy');
    await sees('Pay by card');
  });

  test('keeps every digit of a price far below a cent', async () => {
    await holdPrices({'ECA-EUR': '0.00001234'});
    await start('Buy', {EUR: '100.00'}, '50');
    await tap('BTC / EUR, change');
    await tap(/Electra/, 'radio');
    await sees('1 ECA = €0.00001234 · minimum €10.00');
    await tap('Confirm amount');
    await sees('Price per ECA');
    await sees('€0.00001234');
  });

  test('that cannot be replaced says why, and waits to be asked again', async () => {
    await start('Buy', {EUR: '100.00'}, '50');
    await tap('Confirm amount');
    await ready(/^Confirm buy/);
    const calls = tapWire((path, pass) =>
      path === '/quotes' ? connectionLost() : pass(),
    );
    stopCountdownClock(16_000);
    await sees('This quote has expired');
    await sees(/We could not reach the server/);
    expect(calls.filter(({path}) => path === '/quotes')).toHaveLength(1);

    mendWire();
    await tap('Get a new quote to confirm');
    await sees('The price has not changed.');
  });

  test.each([5, -5])(
    'counts from 15 on a clock that is %i minutes out',
    async minutes => {
      phone.clockAheadMs = minutes * 60_000;
      await start('Buy', {EUR: '100.00'}, '50');
      stopCountdownClock();
      await tap('Confirm amount');
      await sees('Price held for 15 seconds');

      expect(screen.queryByText('Prices unavailable')).toBeNull();
    },
  );
});

describe('an order', () => {
  test('has its result read out, but not the ticks before it', async () => {
    await start('Buy', {EUR: '100.00'});
    await pasteAmount('50');
    await sees(/^About /);
    AccessibilityInfo.announceForAccessibility.mockClear();
    await holdPrices({'BTC-EUR': '60600'});
    await sees(/^1 BTC = €60,600.00/);
    await confirmBoth();
    await outcome('Order filled');
    await waitFor(() =>
      expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
        ['Order filled'],
      ]),
    );
  });

  test('is placed once however fast Confirm is tapped', async () => {
    const account = await start('Sell', {ETH: '1'}, '0.1');
    await tap('Confirm amount');
    const confirm = await ready(/^Confirm sell/);
    fireEvent.press(confirm);
    fireEvent.press(confirm);
    await outcome('Order filled');
    expect(await ordersOf(account)).toHaveLength(1);
    expect(await balanceOf(account, 'ETH')).toBe('0.9');
  });

  test.each([
    ['with Retry', () => tap('Retry')],
    ['after a restart', reopenApp],
  ])('whose reply is lost is found %s', async (how, recover) => {
    const account = await start('Buy', {EUR: '100.00'}, '50');
    const gate = createGate();
    tapWire((path, pass) =>
      path === '/orders' ? pass().then(gate.wait).then(connectionLost) : pass(),
    );
    await confirmBoth();
    // The frames come first, or they would tell the app what the reply did not.
    await screen.findByLabelText('Notifications, 1 unread', {
      includeHiddenElements: true,
    });
    gate.open();
    await outcome('Checking your order');
    mendWire();
    await recover();
    await outcome('Order filled');
    expect(await balanceOf(account, 'EUR')).toBe('50.00');
  });

  test('awaiting payment can be resumed, and cancelled', async () => {
    const account = await start('Buy', {}, '50');
    await confirmBoth();
    const leavePayment = async () =>
      fireEvent(
        await screen.findByLabelText('Payment page'),
        'shouldStartLoadWithRequest',
        {
          url: `${server.url}/app/payment/orders/any`,
        },
      );
    await leavePayment();
    await outcome('Awaiting payment');
    await tap('Continue payment');
    await leavePayment();
    await tap('Cancel order');
    await outcome('Order cancelled');
    expect(await ordersOf(account)).toMatchObject([{status: 'cancelled'}]);
  });

  test('cannot be started from a frozen account, which is told why', async () => {
    const account = await server.createUser({balances: {EUR: '100.00'}});
    await server.ops.post(`/ops/users/${account.user.id}/freeze`, {
      frozen: true,
    });
    await openSignedIn({...account, user: await account.api.get('/me')});
    await tap('Buy');
    await sees(/Your account is frozen/);
  });
});
