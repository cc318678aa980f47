import {screen, waitFor} from '@testing-library/react-native';
import {openSignedIn, server} from '../support';
import {tap} from '../support/screen';
import {depositElsewhere, holdPrices} from '../support/trading';
import {createGate, tapWire} from '../support/wire';
import {buyElsewhere, expectTotal, sees} from './steps';

const expectGain = text =>
  waitFor(() =>
    expect(screen.getByTestId('gain')).toHaveTextContent(text, {exact: false}),
  );

export const describeGain = () =>
  describe('the gain on Home', () => {
    test('is the user’s own, follows ticks, and never counts a deposit', async () => {
      const account = await server.createUser({balances: {EUR: '1000.00'}});
      await buyElsewhere(account, 'BTC-EUR', '0.01');
      await openSignedIn(account);
      await expectGain('−€3.00 (−0.30%)Past day, deposits excluded');

      // From here on the server's answers about the gain are late.
      const gate = createGate();
      tapWire(async (path, pass) => {
        if (path === '/portfolio/performance') await gate.wait();
        return pass();
      });
      await holdPrices({'BTC-EUR': '66000'});
      await expectGain('+€57.00 (+5.70%)');
      await sees(/^Bitcoin holding, .*% 24h, Your return \+€57\.00$/);
      await depositElsewhere(account, '1000');
      await expectTotal('€2,057.00');
      await expectGain('+€57.00 (+5.70%)');

      gate.open();
      await expectGain('+€57.00 (+2.85%)');
      await tap('All', 'radio');
      await expectGain('+€57.00 (+2.85%)All time');
      await screen.findByLabelText(
        /^Account value chart, All.* to €2,057\.00$/,
      );
    });

    test('in pounds has parts that add up to their heading', async () => {
      await server.api.post('/sandbox/rates', {GBP: '0.85'});
      const account = await server.createUser({
        balances: {GBP: '100.00', EUR: '10.04'},
      });
      account.user = await account.api.patch('/me', {displayCurrency: 'GBP'});
      await openSignedIn(account);
      await expectTotal('£108.54');
      await sees('Pound sterling balance, £100.00');
      await sees('Euro balance, £8.54');
      expect(screen.getAllByText('£108.54')).toHaveLength(2);
      await expectGain('£0.00 (0.00%)');
    });
  });
