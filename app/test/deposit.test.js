import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {navigationRef} from '../src/utils/navigation';
import {openSignedIn, phone, reopenApp, server} from './support';
import {ready, tap, visit} from './support/screen';
import {balanceOf, depositElsewhere} from './support/trading';
import {connectionLost, mendWire, tapWire} from './support/wire';

const depositsOf = async account => (await account.api.get('/deposits')).items;
const settle = ({id}, outcome) =>
  server.api.post('/sandbox/payments', {reference: id, outcome});

async function enterDeposit(amount, method) {
  await tap('Deposit');
  fireEvent.changeText(await screen.findByLabelText('Amount'), amount);
  await tap(new RegExp(`^${method}`), 'radio');
}

test('Acceptance 5: E-wallet deposit', async () => {
  const account = await openSignedIn();
  await enterDeposit('100', 'Skrill');
  await tap('Deposit €100.00');
  const page = await screen.findByLabelText('Payment page');
  const [deposit] = await depositsOf(account);
  expect(page.props.source.uri).toBe(deposit.payment.url);

  fireEvent(page, 'shouldStartLoadWithRequest', {
    url: `${server.url}/app/payment/deposits/${deposit.id}`,
  });
  await waitFor(() =>
    expect(screen.queryByLabelText('Payment page')).toBeNull(),
  );
  await screen.findByText('Deposit pending');
  expect(await account.api.get('/portfolio')).toMatchObject({total: '0.00'});

  await settle(deposit, 'paid');
  await screen.findByText('Deposit complete');
  await screen.findByText('EUR balance');
  await waitFor(() => expect(screen.getAllByText('€100.00')).toHaveLength(2));
  expect(await balanceOf(account, 'EUR')).toBe('100.00');

  await reopenApp();
  await tap('Deposit');
  expect(await ready(/^Skrill/, 'radio')).toBeChecked();
});

test('a deposit reads a decimal comma, keeps to the card cap and explains a decline', async () => {
  const account = await openSignedIn();
  await enterDeposit('5.000,01', 'Card, €5,000.00 left');
  await tap('Deposit €5,000.01');
  await screen.findByText(/^Only €5,000.00 is left of your daily card limit/);

  fireEvent.changeText(screen.getByLabelText('Amount'), '12,50');
  await tap('Deposit €12.50');
  await screen.findByLabelText('Payment page');
  const deposits = await depositsOf(account);
  expect(deposits).toMatchObject([{amount: '12.50', method: 'card'}]);

  await settle(deposits[0], 'declined');
  await ready('Try again');
  expect(screen.getAllByText(/^Your bank declined/)).not.toHaveLength(0);
});

test('a deposit and an alert read an amount in any European spelling', async () => {
  const account = await openSignedIn();
  const spellings = [
    ['12,50', '12.50'],
    ['1.234,56', '1,234.56'],
    ['1,234.56', '1,234.56'],
    ['1 234,56', '1,234.56'],
  ];
  await tap('Deposit');
  const amount = await screen.findByLabelText('Amount');
  for (const [typed, read] of spellings) {
    fireEvent.changeText(amount, '1,234');
    await ready('Continue');
    fireEvent.changeText(amount, typed);
    await ready(`Deposit €${read}`);
  }
  fireEvent.changeText(amount, '1,234');
  fireEvent(amount, 'submitEditing');
  await screen.findByText(/could mean 1234 or 1\.234/);

  await tap('Back');
  await tap('Alerts', 'tab');
  for (const [typed] of spellings) {
    await tap('New alert');
    await tap('Below', 'radio');
    fireEvent.changeText(screen.getByLabelText('Price in EUR'), typed);
    await tap('Create alert');
  }
  await ready('New alert');
  const {items} = await account.api.get('/alerts');
  expect(items.map(({price}) => price)).toEqual([
    '1234.56',
    '1234.56',
    '1234.56',
    '12.5',
  ]);
});

test('a deposit whose reply was lost is picked up after a restart, not made twice', async () => {
  const account = await openSignedIn();
  await enterDeposit('40', 'Neteller');
  tapWire((path, pass) =>
    path === '/deposits' ? pass().then(connectionLost) : pass(),
  );
  await tap('Deposit €40.00');
  await screen.findByText(/got no answer/);
  mendWire();

  await reopenApp();
  await tap('Deposit');
  await tap('Try again');
  await screen.findByLabelText('Payment page');
  expect(await depositsOf(account)).toHaveLength(1);
});

test('a deposit that the provider cannot take leaves the form free for another', async () => {
  await openSignedIn();
  await server.api.post('/sandbox/faults', {
    route: 'POST /sandbox/skrill/checkout',
    fault: 'fail',
  });
  await enterDeposit('40', 'Neteller');
  await tap('Deposit €40.00');
  await screen.findByText(/^Payments are unavailable/);
  expect(screen.queryByText(/got no answer/)).toBeNull();

  await tap('€50', 'radio');
  await tap('Deposit €50.00');
  await screen.findByLabelText('Payment page');
});

test('a frozen account cannot go on to pay a pending deposit, but can cancel it', async () => {
  const account = await server.createUser();
  const {id} = await account.api.post('/deposits', {
    asset: 'EUR',
    amount: '40.00',
    method: 'skrill',
  });
  await server.ops.post(`/ops/users/${account.user.id}/freeze`, {frozen: true});
  await openSignedIn({...account, user: await account.api.get('/me')});
  await visit('Deposit', {id});
  await tap('Continue payment');
  await screen.findByText(/Your account is frozen/);
  await tap('Close');
  await tap('Cancel deposit');
  await ready('Try again');
});

test('a push missed while away is raised, counted, and opens its subject from the inbox', async () => {
  const account = await openSignedIn();
  await ready('Notifications');
  phone.goOffline();
  await screen.findAllByText(/^Offline/);
  await depositElsewhere(account, '25.00');
  phone.goOnline();

  await ready('Notification: Deposit received');
  await tap('Notifications, 1 unread');
  await tap(/^Unread: Deposit received/);
  const [{id}] = await depositsOf(account);
  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'HistoryDetail',
    params: {kind: 'deposits', id},
  });
  await waitFor(async () =>
    expect(await account.api.get('/notifications')).toMatchObject({
      items: [{read: true}],
    }),
  );
});

test('with notifications denied the inbox still fills, and offers the settings', async () => {
  phone.permissions.notifications = 'blocked';
  const account = await openSignedIn();
  await depositElsewhere(account, '25.00');
  await tap('Notifications, 1 unread');
  await tap('Open settings');
  expect(phone.settingsOpened).toBeTruthy();

  await tap('Mark all as read');
  await ready(/^Deposit received/);
});
