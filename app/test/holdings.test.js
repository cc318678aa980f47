import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {RefreshControl} from 'react-native';
import {USER_RECORD} from '../src/utils/storage/records';
import {describeGain} from './holdings/gainCases';
import {describeHolding} from './holdings/holdingCases';
import {describeList} from './holdings/listCases';
import {buyElsewhere, expectTotal, sees} from './holdings/steps';
import {openSignedIn, phone, reopenApp, server} from './support';
import {tap, visit} from './support/screen';
import {holdPrices} from './support/trading';
import {createGate, mendWire, tapWire} from './support/wire';

beforeEach(() => holdPrices());
afterEach(() => server.api.post('/sandbox/faults', {fault: 'clear'}));

test('Acceptance 11: Display currency', async () => {
  await server.api.post('/sandbox/rates', {GBP: '0.85'});
  await openSignedIn({balances: {EUR: '400.01', BTC: '0.01'}});
  await expectTotal('€1,000.01');
  await tap('Account', 'tab');
  await tap('£ Pound', 'radio');
  await tap('Home', 'tab');
  await expectTotal('£850.01');
  await sees(/^Bitcoin holding, £510\.00, 0\.01 BTC/);
  await sees('Euro balance, £340.01');
  await screen.findByLabelText(/^Account value chart.* to £850\.01$/);

  await holdPrices({'BTC-EUR': '61000'});
  await expectTotal('£858.51');
});

test('a failed load offers Retry and never looks like an empty account', async () => {
  await server.api.post('/sandbox/faults', {
    route: 'GET /portfolio',
    fault: 'fail',
    times: 1000,
  });
  await openSignedIn({balances: {ETH: '0.5'}});
  await screen.findByText('Your balances did not load');
  await expectTotal('—');
  expect(screen.queryByText(/No assets yet/)).toBeNull();

  // The app also tries again by itself, so that attempt is kept waiting.
  const gate = createGate();
  const calls = tapWire((path, pass) => gate.wait().then(pass));
  await waitFor(() =>
    expect(calls.map(({path}) => path)).toContain('/portfolio'),
  );
  mendWire();
  await server.api.post('/sandbox/faults', {fault: 'clear'});
  await tap('Retry');
  gate.open();
  await expectTotal('€1,500.00');
});

test('a slow reply does not undo, on any screen, a trade made on another device', async () => {
  const account = await openSignedIn({balances: {EUR: '1000.00', ETH: '1'}});
  await expectTotal('€4,000.00');
  const gate = createGate();
  const held = [];
  tapWire(async (path, pass) => {
    const reply = await pass();
    if (path === '/portfolio') {
      held.push(reply);
      await gate.wait();
    }
    return reply;
  });
  await phone.goOffline();
  const socketIsBack = phone.nextFrame('authenticated');
  await phone.goOnline();
  await waitFor(() => expect(held).toHaveLength(1));
  await socketIsBack;

  await buyElsewhere(account, 'ETH-EUR', '0.1');
  await sees('Euro balance, €698.50');
  await act(async () => gate.open());
  await holdPrices({'ETH-EUR': '3100'});
  await expectTotal('€4,108.50');

  await tap('Buy');
  await screen.findByText('0.5% fee · €698.50 available');
  await tap('Close');
  for (const name of ['Holding', 'Withdraw', 'DeleteAccount']) {
    await visit(name, {asset: 'EUR'});
    await screen.findByText('€698.50');
  }
});

test('hidden balances leave no amount on Home', async () => {
  await openSignedIn({balances: {EUR: '400.00', BTC: '0.01'}});
  await expectTotal('€1,000.00');
  await tap('Hide balances');
  await expectTotal('••••');
  expect(screen.queryAllByText(/€|0\.01 BTC/)).toEqual([]);
});

test('pulling Home down asks for the balances and the chart again', async () => {
  await openSignedIn({balances: {EUR: '100.00'}});
  await screen.findByLabelText(/^Account value chart/);
  const gate = createGate();
  const calls = tapWire((path, pass) => gate.wait().then(pass));
  const control = () => screen.UNSAFE_getByType(RefreshControl);

  fireEvent(control(), 'refresh');
  await waitFor(() => {
    expect(control().props.refreshing).toBe(true);
    expect(calls.map(({path}) => path)).toEqual(
      expect.arrayContaining(['/portfolio', '/portfolio/history', '/tickers']),
    );
  });
  gate.open();
  await waitFor(() => expect(control().props.refreshing).toBe(false));
});

test('the value chart is still there after a start without a connection', async () => {
  await openSignedIn({balances: {EUR: '100.00'}});
  await waitFor(async () => {
    const stored = await AsyncStorage.getItem(`exchange/${USER_RECORD}`);
    expect(stored).toMatch(/"isLoaded":true.*"points"/);
  });
  await phone.goOffline();
  await reopenApp();
  await screen.findByText(/^Offline/);
  await screen.findByLabelText(/^Account value chart, 1D.* to €100\.00$/);
});

test('an empty account shows where its verification stands', async () => {
  await openSignedIn();
  await screen.findByText('Identity verified');
  await screen.findByText('No assets yet — add funds to start');
  for (const name of ['Sell', 'Convert', 'Withdraw'])
    expect(screen.getByRole('button', {name})).toBeDisabled();
  await openSignedIn({kycStatus: 'none'});
  await tap('Verify your identity');
  await screen.findByRole('heading', {name: 'Verification'});
});

describeGain();
describeList();
describeHolding();
