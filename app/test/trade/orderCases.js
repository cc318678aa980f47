import {
  cleanupAsync,
  fireEvent,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {openSignedIn, reopenApp, server} from '../support';
import {ready, tap} from '../support/screen';
import {
  amountField,
  balanceOf,
  confirmBoth,
  holdPrices,
  ordersOf,
  pasteAmount,
} from '../support/trading';
import {connectionLost, createGate, mendWire, tapWire} from '../support/wire';
import {outcome, sees, start, stopCountdownClock} from './steps';

export function orderCases() {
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

  async function resend() {
    mendWire();
    // Asking goes on failing, or it could find the order first.
    const calls = tapWire((path, pass) =>
      path === '/orders' && calls.at(-1).method === 'GET'
        ? connectionLost()
        : pass(),
    );
    await tap('Send the order again');
  }

  async function restart() {
    await cleanupAsync();
    mendWire();
    await reopenApp();
  }

  test.each([
    ['by asking', mendWire],
    ['by sending it again', resend],
    ['after a restart', restart],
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
    await recover();
    await outcome('Order filled');
    expect(await balanceOf(account, 'EUR')).toBe('50.00');
  });

  test('that never arrived is given up once its quote has run out', async () => {
    const account = await start('Buy', {EUR: '100.00'}, '50');
    await server.api.post('/sandbox/faults', {
      route: 'POST /orders',
      fault: 'fail',
      times: 1,
    });
    await confirmBoth();
    await sees(/^It has not reached us so far/);
    stopCountdownClock(16_000);
    await outcome('Order not placed');
    await tap('Try again');
    expect(await amountField()).toHaveDisplayValue('50');
    expect(await ordersOf(account)).toEqual([]);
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
}
