import {screen} from '@testing-library/react-native';
import {phone, reopenApp} from '../support';
import {ready, tap} from '../support/screen';
import {chooseMethod, holdPrices} from '../support/trading';
import {connectionLost, mendWire, tapWire} from '../support/wire';
import {sees, start, stopCountdownClock} from './steps';

export function quoteCases() {
  test('rounds down, lists every cost, and remembers the method', async () => {
    await start('Buy', {EUR: '100.00'}, '30');
    await chooseMethod('Card');
    await tap('Confirm amount');
    await sees('0.00048543 BTC');
    for (const line of [
      '€29.13',
      '€0.15',
      '€0.72',
      /balance would save €0\.73.*would return €28\.98/,
    ])
      await sees(line);

    await reopenApp();
    await tap('Buy');
    await sees('Pay by card');
  });

  test('keeps every digit of a price far below a cent', async () => {
    await holdPrices({'ECA-EUR': '0.00001234'});
    await start('Buy', {EUR: '100.00'}, '50');
    await tap('BTC / EUR, change');
    await tap(/Electra/, 'radio');
    await sees('1 ECA = €0.00001234 · minimum €10.00');
    await tap('Confirm amount');
    await sees('Price per ECA');
    await sees('€0.00001234');
  });

  test('that cannot be replaced says why, and waits to be asked again', async () => {
    await start('Buy', {EUR: '100.00'}, '50');
    await tap('Confirm amount');
    await ready(/^Confirm buy/);
    const calls = tapWire((path, pass) =>
      path === '/quotes' ? connectionLost() : pass(),
    );
    stopCountdownClock(16_000);
    await sees('This quote has expired');
    await sees(/We could not reach the server/);
    expect(calls.filter(({path}) => path === '/quotes')).toHaveLength(1);

    mendWire();
    await tap('Get a new quote to confirm');
    await sees('The price has not changed.');
  });

  test.each([5, -5])(
    'counts from 15 on a clock that is %i minutes out',
    async minutes => {
      phone.clockAheadMs = minutes * 60_000;
      await start('Buy', {EUR: '100.00'}, '50');
      stopCountdownClock();
      await tap('Confirm amount');
      await sees('Price held for 15 seconds');

      expect(screen.queryByText('Prices unavailable')).toBeNull();
    },
  );
}
