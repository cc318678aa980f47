import {parseAddress} from '@exchange/core/addresses';
import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {openSignedIn, phone, reopenApp, server} from './support';
import {fill, tap, visit} from './support/screen';
import {balanceOf} from './support/trading';
import {connectionLost, mendWire, tapWire} from './support/wire';

const BITCOIN = 'bc1qw508d6qejxtdg4y5r3zarvary0c5xw7kv8f3t4';
const OTHER_BITCOIN = '1BvBMSEYstWetqTFn5Au4m4GFg7xJaNVN2';
const RIPPLE = 'rHb9CJAWyB4rj91VRWn96DkukG4bwdtyTh';
const OTHER_RIPPLE = 'rPT1Sjq2YGrBMTttX4GZHjKu9dyfzbpAYe';

const field = label => screen.findByLabelText(label);
const withdrawalsOf = async ({api}) => (await api.get('/withdrawals')).items;

async function openWithdraw(asset, held) {
  const account = await openSignedIn({balances: {[asset]: held}});
  await visit('Withdraw', {asset});
  await field('Amount');
  return account;
}

async function reviewBitcoin(amount = '0.01') {
  await fill('Address', BITCOIN);
  await fill('Amount', amount);
  await tap('Review withdrawal');
}

async function confirmWith(password) {
  await fill('Password', password);
  await tap(/^Withdraw [\d.]+ BTC/);
}

async function enterCode(account) {
  await screen.findByText('Check your e-mail');
  const mail = await server.api.get(`/sandbox/mail?to=${account.user.email}`);
  await fill('Code', mail.items[0].text.match(/\d{6}/)[0]);
  await tap('Confirm withdrawal');
  await screen.findByText('Withdrawal processing');
}

async function payIn({api}, method, amount, payerEmail) {
  const {id} = await api.post('/deposits', {asset: 'EUR', amount, method});
  await server.api.post('/sandbox/payments', {
    reference: id,
    outcome: 'paid',
    payerEmail,
  });
}

async function showCamera(text) {
  const camera = await waitFor(() => screen.UNSAFE_getByType('Camera'));
  fireEvent(camera, 'readCode', {nativeEvent: {codeStringValue: text}});
}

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

  test('a pasted link or padded address is tidied, and a damaged one refused', async () => {
    await openWithdraw('BTC', '1');
    phone.clipboard = `BITCOIN:${BITCOIN.toUpperCase()}?amount=0.01`;
    await tap('Paste');
    await screen.findByDisplayValue(BITCOIN);
    // The link's amount is what the recipient must get, so the fee goes on top.
    await screen.findByDisplayValue('0.0102');

    await fill('Address', BITCOIN.replace('508', '5 08'));
    await tap('Review withdrawal');
    await screen.findByText('An address has no spaces in it');
    await fill('Address', ` ${BITCOIN}\n`);
    expect(await field('Address')).toHaveDisplayValue(BITCOIN);

    // A link that is being typed may still get its amount.
    const link = `bitcoin:${BITCOIN}`;
    await fill('Address', link.slice(0, -1));
    await fill('Address', link);
    expect(await field('Address')).toHaveDisplayValue(link);
  });

  test('a link’s amount does not outlive the link, and a typed one stays', async () => {
    await openWithdraw('BTC', '1');
    const amount = await field('Amount');
    await fill('Address', `bitcoin:${BITCOIN}?amount=0.01`);
    await fill('Address', `bitcoin:${OTHER_BITCOIN}?amount=0.5`);
    expect(amount).toHaveDisplayValue('0.5002');
    await fill('Address', `bitcoin:${BITCOIN}`);
    expect(amount).toHaveDisplayValue('');
    await fill('Amount', '0.3');
    await fill('Address', `bitcoin:${OTHER_BITCOIN}`);
    expect(amount).toHaveDisplayValue('0.3');
  });

  test('the camera reads only a code of this asset, and says when it is not allowed', async () => {
    await openWithdraw('XRP', '100');
    phone.permissions.camera = 'blocked';
    await tap('Scan a QR code');
    await tap('Open settings');
    expect(phone.settingsOpened).toBe(true);
    await tap('Close');

    phone.permissions.camera = 'granted';
    await tap('Scan a QR code');
    await showCamera(BITCOIN);
    expect(
      screen.getByText(parseAddress(BITCOIN, 'XRP').error),
    ).toBeOnTheScreen();
    await showCamera(`ripple:${RIPPLE}?dt=123`);
    expect(await field('Address')).toHaveDisplayValue(RIPPLE);
    expect(await field('Memo / tag')).toHaveDisplayValue('123');
    expect(screen.UNSAFE_queryByType('Camera')).toBeNull();
  });

  test('an address is saved with its memo, used and removed', async () => {
    const {api} = await openWithdraw('XRP', '100');
    await fill('Address', `${RIPPLE}?dt=7`);
    await tap('Save this address');
    await fill('Name', 'Savings');
    await tap('Save');
    await screen.findByText('Saved as Savings');

    await fill('Address', OTHER_RIPPLE);
    await tap('Use a saved address');
    await tap(/^Savings/);
    expect(await field('Address')).toHaveDisplayValue(RIPPLE);
    expect(await field('Memo / tag')).toHaveDisplayValue('7');
    await tap('Use a saved address');
    await tap('Remove Savings');
    await screen.findByText('None is left.');
    expect((await api.get('/saved-addresses')).items).toEqual([]);
  });

  test('an unconfirmed e-mail address is asked for before anything is typed', async () => {
    await openSignedIn({balances: {BTC: '1'}, emailConfirmed: false});
    await visit('Withdraw', {asset: 'BTC'});
    await screen.findByText(/^Confirm your e-mail address before you withdraw/);
    expect(
      screen.getByRole('button', {name: 'Review withdrawal'}),
    ).toBeDisabled();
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

  test('a memo does not outlive the address that it was for', async () => {
    await openWithdraw('XRP', '100');
    const memo = await field('Memo / tag');
    await fill('Memo / tag', '123');
    await fill('Address', RIPPLE);
    expect(memo).toHaveDisplayValue('123');

    await fill('Address', OTHER_RIPPLE);
    expect(memo).toHaveDisplayValue('');

    await fill('Memo / tag', '456');
    phone.clipboard = RIPPLE;
    await tap('Paste');
    await screen.findByDisplayValue(RIPPLE);
    expect(memo).toHaveDisplayValue('');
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
