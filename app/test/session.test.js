import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  act,
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import axios from 'axios';
import {
  dropSession,
  onSessionRefused,
  refreshSession,
  request,
  resumeSession,
} from '../src/utils/api';
import {createBiometricKey} from '../src/utils/device/biometrics';
import {goTo} from '../src/utils/navigation';
import {loadTokens, saveTokens} from '../src/utils/storage/tokens';
import {openApp, openSignedIn, phone, reopenApp, server} from './support';
import {ready, tap} from './support/screen';
import {holdPrices} from './support/trading';
import {connectionLost, createGate, mendWire, tapWire} from './support/wire';

const type = async (label, text) =>
  userEvent.type(await screen.findByLabelText(label), text);

async function signInAs({user, password}) {
  await type('E-mail', user.email);
  await type('Password', password);
  await tap('Sign in');
}

async function resumeWithExpiredToken() {
  const account = await server.createUser();
  await saveTokens({...account, accessToken: 'expired'});
  await resumeSession(account.user.id);
  return account;
}

describe('the API client', () => {
  test('refreshes once for five calls and the socket together', async () => {
    const {user} = await resumeWithExpiredToken();
    const calls = tapWire();
    const [token, ...replies] = await Promise.all([
      refreshSession(),
      ...Array.from({length: 5}, () => request({url: '/me'})),
    ]);
    expect(replies.map(({id}) => id)).toEqual(Array(5).fill(user.id));
    expect(calls.filter(({path}) => path === '/auth/refresh')).toHaveLength(1);
    expect(await loadTokens()).toMatchObject({accessToken: token});
  });

  async function timeOutRefresh() {
    await server.api.post('/sandbox/faults', {
      fault: 'delay',
      route: 'POST /auth/refresh',
    });
    const hurry = axios.interceptors.request.use(config => {
      if (config.url !== '/auth/refresh') return config;
      axios.interceptors.request.eject(hurry);
      return {...config, timeout: 200};
    });
  }

  const loseRefreshReply = () =>
    tapWire((path, pass) =>
      path === '/auth/refresh' ? pass().then(connectionLost) : pass(),
    );

  test.each([
    ['times out', timeOutRefresh, 'timeout'],
    ['loses its reply', loseRefreshReply, 'network'],
  ])('keeps the sign-in when the refresh %s', async (_, cause, code) => {
    const {user} = await resumeWithExpiredToken();
    const refused = jest.fn();
    const stopListening = onSessionRefused(refused);
    await cause();
    await expect(request({url: '/me'})).rejects.toMatchObject({code});
    mendWire();
    await server.api.post('/sandbox/faults', {fault: 'clear'});
    await expect(request({url: '/me'})).resolves.toMatchObject({id: user.id});
    stopListening();
    expect(refused).not.toHaveBeenCalled();
  });

  test('drops a reply that arrives after sign-out', async () => {
    const account = await server.createUser();
    await saveTokens(account);
    await resumeSession(account.user.id);
    tapWire((path, pass) => pass().finally(dropSession));
    await expect(request({url: '/portfolio'})).rejects.toMatchObject({
      code: 'signed_out',
    });
  });
});

test('a refused refresh signs the user out, says so, and leads back after sign-in', async () => {
  const account = await openSignedIn();
  await act(async () => goTo('Support', {tab: 'messages'}));
  await screen.findByText('New message');
  await server.api.post('/auth/logout', {refreshToken: account.refreshToken});
  await screen.findByText('You have been signed out. Sign in to carry on.');
  await waitFor(async () => expect(await loadTokens()).toEqual({}));

  await signInAs(account);
  await screen.findByText('New message');
});

test('a keychain that cannot be read costs only a new sign-in', async () => {
  jest.spyOn(phone.keychain, 'get').mockImplementationOnce(() => {
    throw new Error('Decryption failed');
  });
  await openSignedIn();
  expect(await ready('Sign in')).toBeOnTheScreen();
});

test('signing in leads to Verification until it is passed', async () => {
  const account = await server.createUser({kycStatus: 'none'});
  await openApp();
  await tap('Sign in');
  await signInAs(account);
  await screen.findByLabelText('Legal name');
});

test('a focused field is kept above the footer, however tall that grows', async () => {
  await openApp();
  await tap('Sign in');
  const around = (node, prop) => node.props[prop] ?? around(node.parent, prop);
  const field = await screen.findByLabelText('Password');
  fireEvent(screen.getByRole('button', {name: 'Sign in'}), 'layout', {
    nativeEvent: {layout: {height: 180}},
  });
  expect(around(field, 'bottomOffset')).toBeGreaterThan(180);
});

test('signing up checks each field, then leads to Verification', async () => {
  await openApp();
  await tap('Sign up');
  await type('E-mail', 'grace@example.com');
  await type('Password', 'too short');
  await tap('Create account');
  await screen.findByText('Use at least 10 characters');
  await type('Password', ' no more');
  await tap(/^Country/);
  // Albania is also Shqipëria, but the names on show come first.
  await userEvent.type(await screen.findByLabelText('Search'), 's', {
    submitEditing: true,
  });
  await ready('Country: San Marino');
  await tap('Create account');
  await screen.findByRole('heading', {name: /Verif/});
});

test('nothing of one user is left for the next, even offline', async () => {
  const first = await openSignedIn({balances: {EUR: '4321.09'}});
  await screen.findAllByText('€4,321.09');
  await tap('Hide balances');
  await createBiometricKey();
  await act(async () => goTo('Deposit', {asset: 'BTC'}));
  const {address} = await first.api.get('/deposit-addresses/BTC');
  await screen.findByText(address);
  await tap('Back');
  const setAlert = (direction, price) =>
    first.api.post('/alerts', {pair: 'BTC-EUR', direction, price});
  await setAlert('below', '17777.77');
  await setAlert('above', '17777.77');
  await screen.findByRole('button', {name: 'Notifications, 1 unread'});

  // The first user's portfolio is held back until the second has signed in.
  const gate = createGate();
  const calls = tapWire((path, pass) =>
    path === '/portfolio' ? pass().finally(gate.wait) : pass(),
  );
  await phone.goOffline();
  await phone.goOnline();
  await waitFor(() =>
    expect(calls.map(({path}) => path)).toContain('/portfolio'),
  );
  mendWire();
  await tap('Account', 'tab');
  await tap(/Settings/);
  await tap('Sign out');

  const second = await server.createUser({balances: {EUR: '12.34'}});
  await tap('Sign in');
  await signInAs(second);
  await screen.findAllByText('€12.34');
  gate.open();
  expect(phone.biometricKey).toBeUndefined();

  // The first user's other alert fires now that the second has the phone.
  const {accessToken} = await server.api.post('/auth/login', {
    email: first.user.email,
    password: first.password,
  });
  await holdPrices({'BTC-EUR': '70'});
  await waitFor(async () => {
    const reply = await fetch(`${server.url}/notifications`, {
      headers: {Authorization: `Bearer ${accessToken}`},
    });
    expect((await reply.json()).items).toHaveLength(2);
  });
  await act(async () => goTo('Deposit', {asset: 'BTC'}));
  expect(screen.queryByText(address)).toBeNull();
  await screen.findByText(
    (await second.api.get('/deposit-addresses/BTC')).address,
  );
  await act(async () => goTo('Inbox'));
  await screen.findByText('No notifications yet');
  expect(screen.queryByText(/17,777\.77/)).toBeNull();

  // Tickers are public, and may hold any digits.
  async function stored() {
    const records = await AsyncStorage.getMany(await AsyncStorage.getAllKeys());
    return JSON.stringify(
      Object.entries(records).map(([key, json]) => [key, JSON.parse(json)]),
      (field, value) => (field === 'tickers' ? undefined : value),
    );
  }
  await waitFor(async () => expect(await stored()).toContain('12.34'));
  await phone.goOffline();
  await reopenApp();
  await screen.findAllByText('€12.34');
  for (const trace of [
    first.user.id,
    first.user.email,
    '4321.09',
    '777.77',
    address,
  ]) {
    expect(await stored()).not.toContain(trace);
  }
  expect(screen.queryByText(/4,321\.09/)).toBeNull();
});
