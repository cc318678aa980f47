import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {openSignedIn, phone, reopenApp, server} from './support';
import {fill, tap, visit} from './support/screen';
import {balanceOf, holdPrices, typeAmount} from './support/trading';
import {connectionLost, mendWire, tapWire} from './support/wire';
import {addressCases} from './withdraw/addressCases';
import {
  BITCOIN,
  RIPPLE,
  confirmWith,
  enterCode,
  field,
  openWithdraw,
  payIn,
  reviewBitcoin,
  withdrawalsOf,
} from './withdraw/steps';

describe('withdrawing to an address', addressCases);

describe('withdrawing', () => {
  test('Acceptance 8: Memo required', async () => {
    const account = await openWithdraw('XRP', '100');
    const calls = tapWire();
    await fill('Address', RIPPLE);
    await fill('Amount', '50');
    for (const memo of ['', '   ']) {
      await fill('Memo / tag', memo);
      await tap('Review withdrawal');
      await screen.findByText('A memo is required to send XRP');
    }
    expect(screen.queryByLabelText('Password')).toBeNull();
    expect(calls.filter(({path}) => path === '/withdrawals')).toEqual([]);
    expect(await withdrawalsOf(account)).toEqual([]);
  });

  test('an unconfirmed e-mail address is asked for before anything is typed', async () => {
    await openSignedIn({balances: {BTC: '1'}, emailConfirmed: false});
    await visit('Withdraw', {asset: 'BTC'});
    await screen.findByText(/^Confirm your e-mail address before you withdraw/);
    expect(
      screen.getByRole('button', {name: 'Review withdrawal'}),
    ).toBeDisabled();
  });

  test('the hold is said before a card is charged', async () => {
    await holdPrices();
    await openSignedIn();
    await tap('Buy');
    await typeAmount('50');
    await tap('Confirm amount');
    await screen.findByText(/withdrawn after 72 hours/);
    await tap('Close');
    await visit('Deposit', {asset: 'EUR'});
    await screen.findByText(/^Deposits have no fee.*withdrawn after 72 hours/);
  });

  test('card money is held, but can go back to the card, and that can be cancelled', async () => {
    const account = await openWithdraw('EUR', '30.00');
    await payIn(account, 'skrill', '10.00', 'old@example.com');
    await payIn(account, 'skrill', '10.00', 'new@example.com');
    await payIn(account, 'card', '100.00');
    await screen.findByText(/^€50.00 can leave now.*free in 72 hours/);
    await tap('Max');
    expect(await field('Amount')).toHaveDisplayValue('50.00');

    await tap(/^Skrill wallet/);
    await screen.findByText('new@example.com');
    await tap(/^Back to your card/, 'radio');
    await fill('Amount', '100.01');
    await tap('Review withdrawal');
    await screen.findByText(/^€100.00 can go back to your card/);
    await tap('Max');
    await tap('Review withdrawal');
    await fill('Password', account.password);
    await tap('Withdraw €100.00');
    await screen.findByText('Withdrawal processing');

    await tap('Cancel withdrawal');
    await screen.findByText('Withdrawal cancelled');
    expect(await balanceOf(account, 'EUR')).toBe('150.00');
  });

  test('an amount is read in any European spelling, and Max takes it all', async () => {
    await openWithdraw('ADA', '2000.123456');
    await screen.findByText('Recipient gets');
    for (const [typed, net] of [
      ['12,50', '11.5 ADA'],
      ['1.234,56', '1,233.56 ADA'],
      ['1,234.56', '1,233.56 ADA'],
      ['1 234,56', '1,233.56 ADA'],
    ]) {
      await fill('Amount', typed);
      expect(screen.getByText(net)).toBeOnTheScreen();
    }
    await tap('Max');
    await screen.findByText('1,999.123456 ADA');
  });

  test('a wrong password or code is refused, and a release shows live', async () => {
    const account = await openWithdraw('BTC', '1');
    await reviewBitcoin();
    await confirmWith('not my password');
    await screen.findByText(/password is not right/);
    await confirmWith(account.password);
    await fill('Code', '000 000');
    await tap('Confirm withdrawal');
    await screen.findByText('That code is not right. You have 4 more tries.');
    await enterCode(account);

    const [{id}] = await withdrawalsOf(account);
    const txHash = 'ab'.repeat(32);
    await server.ops.post(`/ops/withdrawals/${id}/release`, {txHash});
    await screen.findByText(txHash);
  });

  test('cash goes back only to an e-wallet that has paid in', async () => {
    const account = await openWithdraw('EUR', '100.00');
    await screen.findByText('No e-wallet yet');
    expect(
      screen.getByRole('button', {name: 'Review withdrawal'}),
    ).toBeDisabled();

    await payIn(account, 'neteller', '20.00');
    await screen.findByText('Neteller wallet');
    await screen.findByText('€120.00');
    await fill('Amount', '120,01');
    await tap('Review withdrawal');
    await screen.findByText('Insufficient balance');

    await fill('Amount', '€ 45,50');
    await tap('Review withdrawal');
    await fill('Password', account.password);
    await tap('Withdraw €45.50');
    await enterCode(account);
    expect(await withdrawalsOf(account)).toMatchObject([
      {asset: 'EUR', amount: '45.50', fee: '0.00', method: 'neteller'},
    ]);
  });

  test('after a lost reply and a restart, the first withdrawal is shown', async () => {
    const account = await openWithdraw('BTC', '1');
    await reviewBitcoin();
    tapWire((path, pass) =>
      path === '/withdrawals' ? pass().then(connectionLost) : pass(),
    );
    await confirmWith(account.password);
    await screen.findByText('This withdrawal got no answer');
    mendWire();

    await reopenApp();
    await visit('Withdraw');
    await tap('Retry');
    await screen.findByText('Check your e-mail');
    expect(await withdrawalsOf(account)).toHaveLength(1);
    expect(await balanceOf(account, 'BTC')).toBe('0.99');
  });

  test('a request that never arrived goes back to the form, and cannot land later', async () => {
    const account = await openWithdraw('BTC', '1');
    await reviewBitcoin();
    let arriveLate;
    tapWire((path, pass) => {
      if (path !== '/withdrawals' || arriveLate) return pass();
      arriveLate = pass;
      return connectionLost();
    });
    await confirmWith(account.password);
    await screen.findByText('This withdrawal got no answer');
    await tap('Retry');
    await screen.findByText(/did not reach us/);
    expect(await field('Address')).toHaveDisplayValue(BITCOIN);

    expect((await arriveLate()).status).toBe(409);
    expect(await withdrawalsOf(account)).toEqual([]);
  });

  test('once enrolled with the password, the sensor confirms; a cancel or a lost connection sends nothing', async () => {
    phone.biometrics = 'accept';
    const account = await openWithdraw('BTC', '1');
    await reviewBitcoin();
    fireEvent(await field(/^Use .* next time/), 'valueChange', true);
    await confirmWith(account.password);
    await enterCode(account);
    await tap('Back to Home');

    await visit('Withdraw', {asset: 'BTC'});
    await reviewBitcoin('0.02');
    phone.biometrics = 'cancel';
    const calls = tapWire();
    await tap(/^Confirm with/);
    await waitFor(() => expect(calls).not.toEqual([]));
    await screen.findByRole('button', {name: /^Confirm with/, disabled: false});
    expect(await withdrawalsOf(account)).toHaveLength(1);

    phone.biometrics = 'accept';
    mendWire();
    tapWire(connectionLost);
    await tap(/^Confirm with/);
    await screen.findByText(/^We could not reach the server/);
    mendWire();
    await tap(/^Confirm with/);
    await screen.findByText('Withdrawal processing');
    expect(await balanceOf(account, 'BTC')).toBe('0.97');
  });

  test('with two-step verification, the sensor is set up under Security and replaces only the password', async () => {
    phone.biometrics = 'accept';
    const account = await openSignedIn({balances: {BTC: '1'}});
    const {recoveryCodes} =
      await global.authenticator.turnOnSecondFactor(account);
    await visit('Security');
    await screen.findByText('On');
    await tap(/^Withdraw with/);
    await fill('Password', account.password);
    await fill('Authenticator code', recoveryCodes[0]);
    await tap(/^Use (?!a recovery)/);
    await waitFor(() => expect(screen.getAllByText('On')).toHaveLength(2));

    await visit('Withdraw', {asset: 'BTC'});
    await reviewBitcoin();
    await tap(/^Confirm with/);
    await screen.findByText(/^Enter the 6 digits from your authenticator/);
    await fill('Authenticator code', recoveryCodes[1]);
    await tap(/^Confirm with/);
    await screen.findByText('Check your e-mail');
  });
});

test('the deposit tab shows our tag with its own copy button, and a transfer live', async () => {
  const account = await openSignedIn();
  await visit('Deposit', {asset: 'XRP'});
  await tap('Copy the memo');
  const {address, memo} = await account.api.get('/deposit-addresses/XRP');
  expect(phone.clipboard).toBe(memo);
  await tap('Copy address');
  await screen.findByText('Address copied');
  expect(phone.clipboard).toBe(address);

  const transfer = {
    asset: 'XRP',
    address,
    memo,
    amount: '25',
    txHash: 'a1'.repeat(32),
  };
  await server.ops.post('/ops/transfers', {...transfer, status: 'pending'});
  await screen.findByText('Pending');
  await server.ops.post('/ops/transfers', {...transfer, status: 'confirmed'});
  await screen.findByText('Completed');
});

test('support shows the help page, takes a ticket and shows its answer live', async () => {
  const account = await openSignedIn();
  await visit('Support');
  const page = await fetch((await field('Help page')).props.source.uri);
  expect(await page.text()).toContain('How can we help?');

  await tap('Send us a message');
  await tap('Send message');
  await screen.findByText('Enter a subject');
  await fill('Subject', 'Where is my XRP?');
  await fill('Message', 'I left out the tag.');
  await tap('Back');
  await visit('Support', {tab: 'messages'});
  expect(await field('Message')).toHaveDisplayValue('I left out the tag.');
  await tap('Send message');
  await screen.findByText('Open');
  expect(await field('Message')).toHaveDisplayValue('');

  const [{id}] = (await account.api.get('/tickets')).items;
  await server.ops.post(`/ops/tickets/${id}/replies`, {body: 'We found it.'});
  await screen.findByText('Answered');
  expect(screen.getAllByText('We found it.')).not.toEqual([]);
});
