import {fireEvent, screen, userEvent} from '@testing-library/react-native';
import {server} from '.';
import {tap} from './screen';

export const holdPrices = prices =>
  server.api.post('/sandbox/market', {
    mode: 'held',
    prices: {
      'BTC-EUR': '60000',
      'ETH-EUR': '3000',
      'ADA-EUR': '0.5',
      ...prices,
    },
  });

export const amountField = () => screen.findByLabelText(/^Amount in/);

export const typeAmount = async text =>
  userEvent.type(await amountField(), text, {skipBlur: true});

export const pasteAmount = async text =>
  fireEvent.changeText(await amountField(), text);

export async function chooseMethod(name) {
  await tap(/^Pay /);
  await tap(new RegExp(`^.?${name}`), 'radio');
}

export async function confirmBoth() {
  await tap('Confirm amount');
  await tap(/^Confirm (buy|sell)/);
}

export const ordersOf = async account =>
  (await account.api.get('/orders')).items;

export async function balanceOf(account, symbol) {
  const {balances} = await account.api.get('/portfolio');
  return balances.find(({asset}) => asset === symbol)?.available;
}

export async function depositElsewhere({api}, amount) {
  const {id} = await api.post('/deposits', {
    asset: 'EUR',
    amount,
    method: 'skrill',
  });
  await server.api.post('/sandbox/payments', {reference: id, outcome: 'paid'});
}
