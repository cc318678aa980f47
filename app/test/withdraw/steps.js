import {screen} from '@testing-library/react-native';
import {openSignedIn, server} from '../support';
import {fill, tap, visit} from '../support/screen';

export const BITCOIN = 'bc1qw508d6qejxtdg4y5r3zarvary0c5xw7kv8f3t4';
export const RIPPLE = 'rHb9CJAWyB4rj91VRWn96DkukG4bwdtyTh';

export const field = label => screen.findByLabelText(label);
export const withdrawalsOf = async ({api}) =>
  (await api.get('/withdrawals')).items;

export async function openWithdraw(asset, held) {
  const account = await openSignedIn({balances: {[asset]: held}});
  await visit('Withdraw', {asset});
  await field('Amount');
  return account;
}

export async function reviewBitcoin(amount = '0.01') {
  await fill('Address', BITCOIN);
  await fill('Amount', amount);
  await tap('Review withdrawal');
}

export async function confirmWith(password) {
  await fill('Password', password);
  await tap(/^Withdraw [\d.]+ BTC/);
}

export async function enterCode(account) {
  await screen.findByText('Check your e-mail');
  const mail = await server.api.get(`/sandbox/mail?to=${account.user.email}`);
  await fill('Code', mail.items[0].text.match(/\d{6}/)[0]);
  await tap('Confirm withdrawal');
  await screen.findByText('Withdrawal processing');
}

export async function payIn({api}, method, amount, payerEmail) {
  const {id} = await api.post('/deposits', {asset: 'EUR', amount, method});
  await server.api.post('/sandbox/payments', {
    reference: id,
    outcome: 'paid',
    payerEmail,
  });
}
