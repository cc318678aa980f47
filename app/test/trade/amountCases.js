import {screen} from '@testing-library/react-native';
import {ready, tap} from '../support/screen';
import {
  amountField,
  balanceOf,
  confirmBoth,
  holdPrices,
  ordersOf,
  pasteAmount,
} from '../support/trading';
import {tapWire} from '../support/wire';
import {confirmAmount, outcome, sees, start} from './steps';

export function amountCases() {
  test('is read the same however it is typed or pasted', async () => {
    await start('Buy', {EUR: '2000.00'}, '12,50');
    await sees('About 0.00020729 BTC after fees');
    for (const pasted of ['1.234,56', '1,234.56', '1 234,56', '€1234.56']) {
      await pasteAmount('');
      await pasteAmount(pasted);
      expect(await amountField()).toHaveDisplayValue('1234.56');
    }
    await pasteAmount('1,234');
    await sees(/could mean 1234 or 1\.234/);
    expect(confirmAmount()).toBeDisabled();
  });

  test('keeps a decimal comma from inflating a sale', async () => {
    const account = await start('Sell', {ETH: '30'}, '0,024');
    await confirmBoth();
    await outcome('Order filled');
    expect(await balanceOf(account, 'ETH')).toBe('29.976');
  });

  test('of a Max sale is sent exactly as held', async () => {
    const calls = tapWire();
    await start('Sell', {ADA: '1234.5'});
    await tap('Max');
    await tap('Confirm amount');
    await ready(/^Confirm sell/);
    expect(
      JSON.parse(calls.find(({path}) => path === '/quotes').body),
    ).toMatchObject({amount: '1234.5'});
  });

  test('of a Max purchase leaves room for the fee', async () => {
    const account = await start('Buy', {EUR: '100.00'});
    await tap('Max');
    await confirmBoth();
    await outcome('Order filled');
    expect(await balanceOf(account, 'BTC')).toBe('0.00165837');
  });

  test('of a Max sale in euros stays the whole holding when the price falls', async () => {
    const account = await start('Sell', {BTC: '0.00123456'});
    await tap('Enter the amount in EUR');
    await tap('Max');
    await screen.findByDisplayValue('73.70');
    await holdPrices({'BTC-EUR': '59400'});
    await screen.findByDisplayValue('72.97');
    await confirmBoth();
    await outcome('Order filled');
    expect(await ordersOf(account)).toMatchObject([{amount: '0.00123456'}]);
  });

  test('says why it is too small, or beyond the card limit', async () => {
    await start('Buy', {}, '9');
    await sees('The minimum order is €10.00');
    await pasteAmount('5000.01');
    await sees(/^Only €5,000.00 is left of your daily card limit/);
    expect(confirmAmount()).toBeDisabled();
  });
}
