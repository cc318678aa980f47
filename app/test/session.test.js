import AsyncStorage from '@react-native-async-storage/async-storage';
import {screen, userEvent, waitFor} from '@testing-library/react-native';
import {
  dropSession,
  onSessionRefused,
  refreshSession,
  request,
  resumeSession,
} from '../src/utils/api';
import {loadTokens, saveTokens} from '../src/utils/storage/tokens';
import {openApp, openSignedIn, phone, reopenApp, server} from './support';
import {tap} from './support/trading';
import {connectionLost, createGate, mendWire, tapWire} from './support/wire';

const fill = async (label, text) =>
  userEvent.type(await screen.findByLabelText(label), text);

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

  test('keeps the sign-in when the refresh gets no answer', async () => {
    const {user} = await resumeWithExpiredToken();
    const refused = jest.fn();
    const stopListening = onSessionRefused(refused);
    tapWire((path, pass) =>
      path === '/auth/refresh' ? pass().then(connectionLost) : pass(),
    );
    await expect(request({url: '/me'})).rejects.toMatchObject({
      code: 'network',
    });
    mendWire();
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

test('a refused refresh signs the user out', async () => {
  const account = await server.createUser();
  await openSignedIn({
    ...account,
    accessToken: 'expired',
    refreshToken: 'revoked',
  });
  await screen.findByRole('button', {name: 'Sign up'});
  await waitFor(async () => expect(await loadTokens()).toEqual({}));
});

test('signing up checks each field, then leads to Verification', async () => {
  await openApp();
  await tap('Sign up');
  await fill('E-mail', 'grace@example.com');
  await fill('Password', 'too short');
  await tap('Create account');
  await screen.findByText('Use at least 10 characters');
  await fill('Password', ' no more');
  await tap(/^Country/);
  await tap('Germany', 'radio');
  await tap('Create account');
  await screen.findByRole('heading', {name: /Verif/});
});

test('nothing of one user is left for the next, even offline', async () => {
  const first = await openSignedIn({balances: {EUR: '4321.09'}});
  await screen.findAllByText('€4,321.09');
  await tap('Hide balances');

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
  await fill('E-mail', second.user.email);
  await fill('Password', second.password);
  await tap('Sign in');
  await screen.findAllByText('€12.34');
  gate.open();

  const stored = async () =>
    JSON.stringify(await AsyncStorage.getMany(await AsyncStorage.getAllKeys()));
  await waitFor(async () => expect(await stored()).toContain('12.34'));
  await phone.goOffline();
  await reopenApp();
  await screen.findAllByText('€12.34');
  for (const trace of [first.user.id, first.user.email, '4321.09']) {
    expect(await stored()).not.toContain(trace);
  }
  expect(screen.queryByText(/4,321/)).toBeNull();
});
