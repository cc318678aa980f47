// releasedRecords.json is what the app of commit 8d6f863 left in AsyncStorage, less most of its
// tickers and chart points. Its user bought 0.01 BTC, then sent four requests that got no answer.
import AsyncStorage from '@react-native-async-storage/async-storage';
import {screen} from '@testing-library/react-native';
import {openApp, phone, server} from './support';
import {tap, visit} from './support/screen';
import {balanceOf, holdPrices} from './support/trading';
import records from './upgrade/releasedRecords.json';

const releasedUser = records['exchange/user'].session.user;

/** Leaves the phone as the released app did, for an account on today's server. */
async function installReleased() {
  await holdPrices({'BTC-EUR': '66000', 'BTC-GBP': '56760'});
  const account = await server.createUser({
    balances: {EUR: '397.00', BTC: '0.01', ADA: '2'},
  });
  const {user, accessToken, refreshToken} = account;
  phone.keychain.set('exchange.session', {
    username: 'tokens',
    password: JSON.stringify({accessToken, refreshToken}),
  });
  for (const key of ['exchange/device', 'exchange/user']) {
    const text = JSON.stringify(records[key]);
    await AsyncStorage.setItem(key, text.replaceAll(releasedUser.id, user.id));
  }
  return account;
}

/** Stores a request that reached the server, whose reply did not reach the app. */
async function loseReply({accessToken}, kind, {changes, secrets} = {}) {
  const name = `exchange/request/${kind}`;
  const saved = {...records[name], ...changes};
  await AsyncStorage.setItem(name, JSON.stringify(saved));
  const reply = await fetch(server.url + saved.url, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${accessToken}`,
      'content-type': 'application/json',
      'idempotency-key': saved.key,
    },
    body: JSON.stringify({...saved.body, ...secrets}),
  });
  expect(reply.status).toBe(201);
}

const countOf = async ({api}, list) => (await api.get(list)).items.length;

test('what the released app stored opens whole without a connection', async () => {
  await installReleased();
  await phone.goOffline();
  await openApp();
  await screen.findByText(/^Offline/);
  expect(screen.getByTestId('total')).toHaveTextContent('€1,058.00');
  await screen.findByLabelText(/^Account value chart, 1D.* to €1,058\.00$/);

  await tap(/^Bitcoin holding, €660\.00, 0\.01 BTC/);
  await screen.findByText('€60,300.00');
  await tap('Back');
  await tap('Notifications, 1 unread');
  await screen.findByText('You bought 0.01 BTC for €603.00.');
  await tap('Back');
  await tap('Account', 'tab');
  await screen.findByText(releasedUser.email);
  await tap(/Settings/);
  expect(await screen.findByRole('radio', {name: /Dark/})).toBeChecked();
});

test('its sign-in goes on, and its unanswered order is found', async () => {
  const account = await installReleased();
  const {token} = await account.api.post('/quotes', {
    pair: 'BTC-EUR',
    side: 'buy',
    fiatAmount: '50',
  });
  await loseReply(account, 'order', {changes: {body: {quoteToken: token}}});
  await openApp();
  await screen.findByRole('heading', {name: 'Order filled'});
  expect(await balanceOf(account, 'EUR')).toBe('347.00');
});

test('its unanswered withdrawal, conversion and deposit are each made once', async () => {
  const account = await installReleased();
  await loseReply(account, 'withdrawal', {
    secrets: {password: account.password},
  });
  await loseReply(account, 'sweep');
  await loseReply(account, 'deposit');
  await openApp();

  await visit('Withdraw');
  await tap('Retry');
  await screen.findByText('Check your e-mail');
  await openApp();
  await visit('SmallBalances');
  await tap('Retry');
  await screen.findByText('Converted to EUR');
  await openApp();
  await tap('Deposit');
  await tap('Try again');
  await screen.findByLabelText('Payment page');

  expect(await countOf(account, '/withdrawals')).toBe(1);
  expect(await countOf(account, '/deposits?status=pending')).toBe(1);
  expect(await balanceOf(account, 'EUR')).toBe('398.00');
});
