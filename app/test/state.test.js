import {screen, waitFor} from '@testing-library/react-native';
import * as permission from '../src/utils/device/notificationPermission';
import {writeRecord} from '../src/utils/storage/records';
import {saveTokens} from '../src/utils/storage/tokens';
import {openApp, openSignedIn, phone, reopenApp, server} from './support';
import {fill, ready, tap, visit} from './support/screen';
import {holdPrices} from './support/trading';
import {connectionLost, tapWire} from './support/wire';

const fireAlert = ({api}, price) =>
  api.post('/alerts', {pair: 'BTC-EUR', direction: 'above', price});
const banner = price => `Notification: BTC above €${price}.00`;

beforeEach(() => holdPrices());

test('what the first release stored opens whole without a connection', async () => {
  const account = await server.createUser();
  const ts = new Date(2026, 11, 24, 9, 30).toISOString();
  const notification = (id, read) => ({
    ...{id, read, type: 'deposit', push: true, createdAt: ts},
    ...{title: `Deposit ${id}`, body: 'It has arrived.'},
  });
  const figures = {averageCost: '0', realisedProfit: '0', feesPaid: '0'};
  await saveTokens(account);
  await writeRecord('device', {
    connection: {lastUpdatedAt: Date.parse(ts), mode: 'sandbox'},
    market: {
      rate: {date: '2026-12-23', GBP: '0.85'},
      tickers: {
        'BTC-EUR': {
          ...{pair: 'BTC-EUR', last: '50000', change24hPct: 0, ts},
          ...{open24h: '50000', high24h: '50000', low24h: '50000'},
          ...{volume24h: '1', stale: false},
        },
      },
    },
    notifications: {deviceToken: 'a-device-token'},
    preferences: {scheme: 'dark'},
  });
  await writeRecord('user', {
    session: {user: account.user, isTrial: false},
    portfolio: {
      isLoaded: true,
      balances: {
        BTC: {
          asset: 'BTC',
          available: '0.1',
          locked: '0',
          version: 3,
          ...figures,
        },
      },
    },
    notifications: {
      items: [notification('two', false), notification('one', true)],
      nextCursor: 'one',
      unreadUnloaded: 2,
      isLoaded: true,
    },
    valueHistory: {
      stored: {
        currency: 'EUR',
        points: [
          {time: Date.parse(ts) - 60_000, value: '4000.00'},
          {time: Date.parse(ts), value: '5000.00'},
        ],
      },
    },
  });

  await phone.goOffline();
  await openApp();
  await screen.findByText('Offline – last updated 09:30 on 24 Dec');
  await ready(/^Bitcoin holding, €5,000\.00, 0\.1 BTC/);
  await screen.findByLabelText(/value chart, 1D: from €4,000.00 to €5,000.00/);
  await tap('Notifications, 3 unread');
  await ready(/^Unread: Deposit two/);
  await ready(/^Deposit one/);
});

test('a saga that fails starts again, and prices never notice', async () => {
  const fault = new Error('The system is busy');
  jest.spyOn(permission, 'notificationPermission').mockRejectedValueOnce(fault);
  console.error.mockImplementationOnce(() => {});
  const calls = tapWire();
  const account = await openSignedIn({balances: {BTC: '0.1'}});
  await waitFor(() => expect(console.error).toHaveBeenCalledWith(fault));
  calls.length = 0;

  await holdPrices({'BTC-EUR': '61000'});
  await screen.findAllByText('€6,100.00');
  await waitFor(() =>
    expect(calls.map(({path}) => path)).toContain('/device-tokens'),
  );
  await fireAlert(account, '100');
  await ready(banner(100));
});

test('a notification request that the system rejects costs nothing', async () => {
  phone.permissions.notifications = 'denied';
  phone.notificationError = new Error('Notifications are not allowed');
  const account = await openSignedIn();
  await screen.findByText('Live');
  await fireAlert(account, '100');
  await ready(banner(100));
});

test('a new device raises no old notification, but raises one that it missed', async () => {
  const account = await server.createUser();
  await fireAlert(account, '100');
  await waitFor(async () =>
    expect((await account.api.get('/notifications')).unreadCount).toBe(1),
  );
  await openSignedIn(account);
  await ready('Notifications, 1 unread');
  expect(screen.queryByRole('button', {name: banner(100)})).toBeNull();

  await phone.leaveFor(60_000, () => fireAlert(account, '200'));
  await ready(banner(200));
});

test('a verification whose reply is lost uses one try', async () => {
  const {api} = await openSignedIn({kycStatus: 'none'});
  await visit('Verification');
  await fill('Legal name', 'Anna Eriksson');
  await fill('Date of birth', '1.1.2000');
  await tap('Use specimen documents');
  await screen.findByLabelText('Your selfie');

  // Until the second tap is answered, nothing tells the app that the first one arrived.
  phone.loseSockets();
  let uploads = 0;
  const calls = tapWire(async (path, pass) => {
    if (path === '/kyc' && calls.at(-1).method === 'POST') {
      const reply = await pass();
      return ++uploads === 1 ? connectionLost() : reply;
    }
    return uploads < 2 && path === '/me' ? connectionLost() : pass();
  });
  await tap('Submit for verification');
  await screen.findByText(/We could not reach the server/);
  await tap('Submit for verification');
  await screen.findByText(/^(Pending|Verified)$/);
  expect(await api.get('/kyc')).toMatchObject({submissionsLeft: 2});
});

test('a sign-out made offline reaches the server after a restart', async () => {
  const {api} = await openSignedIn();
  await visit('Settings');
  await phone.goOffline();
  await tap('Sign out');
  await ready('Sign in');
  await reopenApp();

  await phone.goOnline();
  await waitFor(() => expect(phone.keychain.size).toBe(0));
  await expect(api.get('/me')).rejects.toMatchObject({status: 401});
});
