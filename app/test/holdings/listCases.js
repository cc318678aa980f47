import {CRYPTO_SYMBOLS} from '@exchange/core/assets';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {act, screen, waitFor} from '@testing-library/react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {writeRecord} from '../../src/utils/storage/records';
import {openSignedIn, phone, reopenApp, server} from '../support';
import {tap} from '../support/screen';
import {holdPrices} from '../support/trading';
import {buyElsewhere, expectTotal} from './steps';

const HOLDING = /^(.+) holding, /;

const readRecord = async name =>
  JSON.parse(await AsyncStorage.getItem(`exchange/${name}`));

const namesOnCards = () =>
  screen
    .getAllByLabelText(HOLDING)
    .map(
      ({props}) =>
        HOLDING.exec(props['aria-label'] ?? props.accessibilityLabel)[1],
    );

const expectCards = (...names) =>
  waitFor(() => expect(namesOnCards()).toEqual(names));

async function sortBy(name) {
  await tap('Sort holdings');
  await tap(new RegExp(`^${name}`), 'radio');
}

async function dragByGrip(asset, translationY) {
  const grip = screen.getByTestId(`grip ${asset}`);
  const {handlers} = screen
    .UNSAFE_getAllByType(GestureDetector)
    .findLast(detector => detector.findAll(each => each === grip).length > 0)
    .props.gesture;
  for (const step of [handlers.onStart, handlers.onUpdate, handlers.onEnd])
    await act(async () => step({translationY}));
}

export const describeList = () =>
  describe('the holdings on Home', () => {
    test('are ordered by value, return, name or hand, and stay so', async () => {
      const account = await server.createUser({balances: {EUR: '5000.00'}});
      await buyElsewhere(account, 'ETH-EUR', '1');
      await buyElsewhere(account, 'BTC-EUR', '0.01');
      await buyElsewhere(account, 'ADA-EUR', '100');
      await holdPrices({'ADA-EUR': '1'});
      await openSignedIn(account);
      await expectCards('Ethereum', 'Bitcoin', 'Cardano');
      await sortBy('Your return');
      await expectCards('Cardano', 'Bitcoin', 'Ethereum');
      await sortBy('Name');
      await expectCards('Bitcoin', 'Cardano', 'Ethereum');

      await sortBy('By hand');
      await tap('Move Ethereum up');
      await screen.findByText('Ethereum is number 2 of 3.');
      await dragByGrip('BTC', 500);
      await screen.findByText('Bitcoin is number 3 of 3.');
      await tap('Done');
      await expectCards('Ethereum', 'Cardano', 'Bitcoin');

      await waitFor(async () =>
        expect(
          (await readRecord('user')).preferences.holdingsOrder.byHand,
        ).toEqual(['ETH', 'ADA', 'BTC']),
      );
      await buyElsewhere(account, 'LTC-EUR', '5');
      await reopenApp();
      await expectCards('Ethereum', 'Cardano', 'Bitcoin', 'Litecoin');
    });

    test('show all thirteen, and one without a price as such, last', async () => {
      const balances = Object.fromEntries(
        CRYPTO_SYMBOLS.map(asset => [asset, '100']),
      );
      const account = await openSignedIn({balances});
      const {total, balances: valued} = await account.api.get('/portfolio');
      const inEuros = sum =>
        `€${Number(sum).toLocaleString('en-GB', {minimumFractionDigits: 2})}`;
      await expectTotal(inEuros(total));
      await waitFor(() => expect(namesOnCards()).toHaveLength(13));

      await waitFor(async () => {
        expect((await readRecord('user')).portfolio.isLoaded).toBe(true);
        expect(
          (await readRecord('device')).market.tickers['BTC-EUR'],
        ).toBeDefined();
      });
      await phone.goOffline();
      await screen.unmountAsync();
      const device = await readRecord('device');
      delete device.market.tickers['BTC-EUR'];
      await writeRecord('device', device);
      await reopenApp();

      await screen.findByText('Incomplete: some prices are missing');
      await expectTotal(
        inEuros(total - valued.find(({asset}) => asset === 'BTC').value),
      );
      await waitFor(() => expect(namesOnCards().at(12)).toBe('Bitcoin'));
      await tap(/^Bitcoin holding, No price, 100 BTC, Est\. return —$/);
      await screen.findByText('€6,000,000.00');
    });
  });
