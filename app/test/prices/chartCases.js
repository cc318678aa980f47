import {ASSETS} from '@exchange/core/assets';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {placeLevels} from '../../src/components/Chart/placeLevels';
import {plotOf} from '../../src/components/Chart/plot';
import {DESCRIPTIONS} from '../../src/containers/AssetDetail/descriptions';
import {openApp, openSignedIn} from '../support';
import {ready, tap, visit} from '../support/screen';

const slider = name => screen.getByRole('slider', {name});
const valueOf = name => slider(name).props['aria-valuetext'];
const gesture = (name, ...events) =>
  act(async () => fireGestureHandler(getByGestureTestId(name), events));

async function openChart(pair) {
  await visit('AssetDetail', {pair});
  fireEvent(await screen.findByLabelText(/price chart/), 'layout', {
    nativeEvent: {layout: {width: 358}},
  });
  await screen.findByRole('slider', {name: 'Crosshair'});
}

export const describeChart = () =>
  describe('the price chart', () => {
    test('is pinched, panned, and stepped through by a screen reader', async () => {
      await openApp();
      await openChart('BTC-EUR');
      await tap('Candles', 'radio');
      const latest = valueOf('Crosshair');
      expect(latest).toMatch(/Close €60,000\.00/);

      await gesture('chart pinch', {scale: 1}, {scale: 4, focalX: 358});
      await ready('Back to 1D');
      await gesture('chart drag', {translationX: 0}, {translationX: 200});
      expect(valueOf('Crosshair')).not.toMatch(/Close €60,000\.00/);

      await tap('Back to 1D');
      expect(valueOf('Crosshair')).toMatch(/Close €60,000\.00/);
      const step = actionName =>
        fireEvent(slider('Crosshair'), 'accessibilityAction', {
          nativeEvent: {actionName},
        });
      step('decrement');
      expect(slider('Crosshair').props['aria-valuenow']).toBeLessThan(100);
      step('increment');
      expect(slider('Crosshair').props['aria-valuenow']).toBe(100);
    });

    test('has a line that a finger drags to the target of an order', async () => {
      await openSignedIn({balances: {EUR: '100.00'}});
      await openChart('BTC-EUR');
      await tap('Set a target');
      const before = valueOf('Drag to move');
      await gesture(
        'chart handle',
        {translationY: 0},
        {translationY: 0},
        {translationY: 15},
      );
      await waitFor(() => expect(valueOf('Drag to move')).not.toBe(before));
      const dragged = valueOf('Drag to move');

      await tap('Buy at this price');
      await screen.findByDisplayValue(dragged.slice(1));
    });

    test('keeps tags apart and inside, and moves them for the first', () => {
      const plot = plotOf({
        width: 300,
        height: 224,
        times: [0, 1],
        bounds: [100, 300],
        currency: 'EUR',
        textScale: 1,
      });
      const place = (...prices) =>
        placeLevels(
          prices.map(price => ({price})),
          plot,
        ).map(({price, tagY, arrow}) => [price, tagY, arrow]);

      expect(place('200', '201', '199')).toEqual([
        ['200', 100, undefined],
        ['201', 79, undefined],
        ['199', 121, undefined],
      ]);
      expect(place('200', '900', '400', '500', '1')).toEqual([
        ['200', 100, undefined],
        ['400', 31.5, '↑'],
        ['500', 10.5, '↑'],
        ['1', 189.5, '↓'],
      ]);
      expect(place(...Array(50).fill('200'))).toHaveLength(9);
    });

    test('is followed by words on every asset, which name the thinly traded', async () => {
      expect(Object.keys(DESCRIPTIONS)).toEqual(
        ASSETS.map(({symbol}) => symbol),
      );
      await openApp();
      await visit('AssetDetail', {pair: 'ECA-EUR'});
      await screen.findByText(/^Electra is thinly traded/);
      await visit('AssetDetail', {pair: 'BTC-EUR'});
      await screen.findByText('About Bitcoin');
      expect(screen.queryByText(/thinly traded/)).toBeNull();
    });
  });
