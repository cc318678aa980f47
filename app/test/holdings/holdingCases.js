import {screen} from '@testing-library/react-native';
import {openSignedIn, server} from '../support';
import {fill, tap} from '../support/screen';
import {holdPrices} from '../support/trading';
import {buyElsewhere, sees} from './steps';

export const describeHolding = () =>
  describe('a holding', () => {
    test('shows its cost, profit, break-even price and every movement', async () => {
      const account = await server.createUser({balances: {EUR: '1000.00'}});
      await buyElsewhere(account, 'BTC-EUR', '0.004');
      for (let buys = 0; buys < 30; buys++)
        await buyElsewhere(account, 'BTC-EUR', '0.0002');
      await holdPrices({'BTC-EUR': '66000'});
      await openSignedIn(account);
      await tap(/^Bitcoin holding, €660\.00, 0\.01 BTC/);
      await screen.findByText('Return on €603.00');
      for (const figure of ['€60,300.00', '€60,603.02', '€3.00'])
        expect(screen.getByText(figure)).toBeOnTheScreen();
      expect(screen.getAllByText('+€57.00 (+9.45%)')).toHaveLength(2);

      const first = /^Bought, \+0\.004 BTC, .* · €241\.20, 0\.004 BTC held$/;
      await screen.findByText('0.01 BTC held');
      expect(screen.queryByLabelText(first)).toBeNull();
      await tap('Show earlier');
      await screen.findByLabelText(first);
      expect(screen.queryByText('Show earlier')).toBeNull();
    });

    test('of deposited coins takes their real cost, and a correction', async () => {
      await openSignedIn({balances: {BTC: '0.5'}});
      await tap(/^Bitcoin holding, .* Est\. return €0\.00$/);
      await screen.findByText('Your cost is an estimate');
      await tap('Add cost');
      await fill('Total cost', '10.000,00');
      await fill('Date bought', '1 March 2099');
      await tap('Save cost');
      await screen.findByText(/must have been bought before they arrived/);
      await fill('Date bought', '1/3/2021');
      await tap('Save cost');

      await screen.findByText('Return on €10,000.00');
      await screen.findByText('Cost €10,000.00 on 1 Mar 2021');
      expect(screen.queryByText('Your cost is an estimate')).toBeNull();

      await tap('Change cost of 0.5 BTC');
      await screen.findByDisplayValue('1 March 2021');
      await fill('Total cost', '0');
      await tap('Save cost');
      await screen.findByText('Return on €0.00');
      await tap('Back');
      await sees(/^Bitcoin holding, .* Your return \+€30,000\.00$/);
    });
  });
