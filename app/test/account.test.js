import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {BackHandler, Platform} from 'react-native';
import {goTo} from '../src/utils/navigation';
import {openApp, openSignedIn, phone, reopenApp, server} from './support';
import {fill, tap} from './support/screen';

const MINUTE_MS = 60_000;
const PASSWORD = 'a long enough password';

// Testing Library's role query knows only the iOS switch; Android's keeps its state in `on`.
async function switchOn(label) {
  fireEvent(await screen.findByLabelText(label), 'valueChange', true);
  await waitFor(() =>
    expect(screen.getByLabelText(label).props).toMatchObject({
      accessibilityRole: 'switch',
      [Platform.select({ios: 'value', android: 'on'})]: true,
    }),
  );
}

async function openFromAccount(row) {
  await tap(/Account/, 'tab');
  await tap(row);
}

describe('verification', () => {
  test('Acceptance 1: New account', async () => {
    await openApp();
    await tap('Sign up');
    await fill('E-mail', 'new.customer@example.com');
    await fill('Password', PASSWORD);
    await tap(/^Country/);
    await tap(/Austria/, 'radio');
    await tap('Create account');

    await fill('Legal name', 'Jürgen Groß');
    await fill('Date of birth', '1.1.2000');
    await tap('Use specimen documents');
    await screen.findByLabelText('Your selfie');
    await tap('Submit for verification');

    await screen.findByText('Pending');
    await screen.findByText('Verified', {}, {timeout: 60_000});
    expect(screen.getByText('1 January 2000')).toBeOnTheScreen();
    await tap('Go to Home');
    await screen.findByText('No assets yet — add funds to start');
  }, 150_000);

  test('a denied camera leads to settings or the gallery, and the form outlives the screen', async () => {
    phone.permissions.camera = 'blocked';
    await openSignedIn({kycStatus: 'none'});
    await openFromAccount(/Verification/);
    await fill('Legal name', 'Anna Eriksson');

    await tap('Camera for selfie');
    await screen.findByText('Camera access is off');
    await tap('Open settings');
    expect(phone.settingsOpened).toBe(true);

    const selfie = await fetch(
      `${server.url}/sandbox/specimens/selfie?kind=match`,
    );
    phone.photos.push(Buffer.from(await selfie.arrayBuffer()));
    await tap('Gallery for selfie');
    await tap('Use photo');
    await screen.findByLabelText('Your selfie');

    await tap('Back');
    await tap(/Verification/);
    await tap('Submit for verification');
    await screen.findByText('Add a photo of your passport or ID card');
    expect(screen.getByLabelText('Legal name')).toHaveDisplayValue(
      'Anna Eriksson',
    );
    expect(screen.getByLabelText('Your selfie')).toBeOnTheScreen();
  });
});

test('Acceptance 12: Account deletion', async () => {
  const account = await openSignedIn({balances: {BTC: '0.01'}});
  await openFromAccount(/Settings/);
  await tap('Delete account');
  await screen.findByText('Withdraw your funds first');
  expect(screen.queryByRole('button', {name: 'Delete my account'})).toBeNull();
  expect((await account.api.get('/me')).id).toBe(account.user.id);
});

test('a link confirms the address, and another resets the password once', async () => {
  const account = await server.api.post('/auth/signup', {
    email: 'ada@example.com',
    password: PASSWORD,
    country: 'IE',
  });
  const tokenIn = subject =>
    waitFor(async () => {
      const {items} = await server.api.get('/sandbox/mail?to=ada@example.com');
      return /token=(\S+)/.exec(
        items.find(mail => mail.subject === subject).text,
      )[1];
    });
  const open = (name, token) => act(async () => goTo(name, {token}));

  await openSignedIn(account);
  await open('ConfirmEmail', 'cut-short');
  await screen.findByText('This link does not work');
  await open('ConfirmEmail', await tokenIn('Confirm your e-mail address'));
  await screen.findByText('Your e-mail address is confirmed');

  await server.api.post('/auth/forgot-password', {email: 'ada@example.com'});
  const token = await tokenIn('Reset your password');
  await open('ResetPassword', token);
  await fill('New password', 'a different password');
  await tap('Save password');
  await screen.findByText('Your password has changed');
  await tap('Sign in');

  await fill('E-mail', 'ada@example.com');
  await open('ResetPassword', token);
  await tap('Get a new link');
  await screen.findByRole('button', {name: 'Send reset link'});
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('ada@example.com');
});

describe('the biometric lock', () => {
  const balances = () => screen.queryAllByText(/€123\.45/);
  const lock = () => screen.queryByText('Exchange is locked');

  beforeEach(async () => {
    await openSignedIn({balances: {EUR: '123.45'}});
    await openFromAccount(/Settings/);
    await switchOn('Biometric lock');
    await tap('Back');
    await tap(/Home/, 'tab');
    await waitFor(() => expect(balances()).not.toHaveLength(0));
    phone.biometrics = 'cancel';
  });

  test('covers balances while away, and does not lock within 5 minutes', async () => {
    await phone.leaveFor(4 * MINUTE_MS, () =>
      waitFor(() => expect(balances()).toHaveLength(0)),
    );
    await waitFor(() => expect(balances()).not.toHaveLength(0));
    expect(lock()).toBeNull();
  });

  test('holds through a cancelled prompt, Back and a restart', async () => {
    const listen = jest.spyOn(BackHandler, 'addEventListener');
    await act(() => phone.leaveFor(6 * MINUTE_MS));
    await screen.findByText('Exchange is locked');
    await tap('Unlock');
    // Android asks the newest listener first, and stops when one answers true.
    const [, onBack] = listen.mock.lastCall;
    expect(onBack()).toBe(true);
    expect(lock()).toBeOnTheScreen();
    expect(balances()).toHaveLength(0);

    await reopenApp();
    expect(lock()).toBeOnTheScreen();
    expect(balances()).toHaveLength(0);

    phone.biometrics = 'accept';
    await tap('Unlock');
    await waitFor(() => expect(balances()).not.toHaveLength(0));
  });
});
