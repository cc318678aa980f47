import {Decimal} from '@exchange/core/money';
import {
  act,
  screen,
  userEvent,
  waitFor,
  within,
} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {readRecords} from '../src/utils/storage/records';
import {describeChart} from './prices/chartCases';
import {openApp, openSignedIn, phone, reopenApp, server} from './support';
import {fill, ready, tap, visit} from './support/screen';
import {depositElsewhere, holdPrices} from './support/trading';

// The real component, with a note of each price that it renders.
const mockRendered = [];
jest.mock('../src/components/MarketRow/FlashingPrice', () => {
  const real = jest.requireActual('../src/components/MarketRow/FlashingPrice');
  return {
    FlashingPrice(props) {
      mockRendered.push(props.price);
      return <real.FlashingPrice {...props} />;
    },
  };
});

const row = pair => within(screen.getByTestId(`market-${pair}`));
const listedPairs = () =>
  screen.queryAllByTestId(/^market-/).map(({props}) => props.testID.slice(7));

async function openMarkets(options = {balances: {BTC: '0.1'}}) {
  const account = await openSignedIn(options);
  await tap('Markets', 'tab');
  await screen.findByText('Most traded');
  await screen.findByText('€60,000.00');
  return account;
}

beforeEach(() =>
  holdPrices({'BTC-EUR': '60000', 'BTC-GBP': '51600', 'ECA-EUR': '0.00001234'}),
);

test('Markets searches, switches currency and keeps favourites on the account', async () => {
  const {api} = await openMarkets();
  expect(row('ECA-EUR').getByText('€0.00001234')).toBeOnTheScreen();
  expect(row('EOS-EUR').getByText('Hold only')).toBeOnTheScreen();

  await userEvent.paste(screen.getByPlaceholderText(/Search/), ' BITCOIN ');
  await waitFor(() =>
    expect(listedPairs().sort()).toEqual(['BCH-EUR', 'BTC-EUR']),
  );
  await tap('GBP', 'radio');
  await screen.findByText('£51,600.00');

  await tap('Add Bitcoin to favourites');
  await tap('Favourites', 'radio');
  await waitFor(() => expect(listedPairs()).toEqual(['BTC-GBP']));
  await waitFor(async () =>
    expect((await api.get('/me')).favourites).toEqual(['BTC']),
  );
});

test('Markets lists the most traded first, and gives each period’s change live', async () => {
  await openMarkets();
  const {items} = await server.api.get('/statistics');
  // The sandbox's three largest volumes are far apart. Others may change places.
  expect(listedPairs().slice(0, 3)).toEqual(['BTC-EUR', 'ETH-EUR', 'XRP-EUR']);

  const {open7d} = items.find(({pair}) => pair === 'BTC-EUR');
  await holdPrices({'BTC-EUR': Decimal(open7d).times(3).toFixed()});
  await screen.findByRole('button', {name: /^Bitcoin, \+[\d.]+% in 24 hours/});
  await tap('7d', 'radio');
  await tap('Gainers', 'radio');
  await row('BTC-EUR').findByText('+200.00%');
});

/** Moves one price, and resolves with the prices that rendered. */
async function renderedByATick() {
  const before = (await server.api.get('/tickers')).items;
  mockRendered.length = 0;
  await holdPrices({'BTC-EUR': '60100'});
  await row('BTC-EUR').findByText('€60,100.00');
  // Every five minutes the 24 hours move on, and with them each row's change.
  const rendered = new Set(mockRendered);
  for (const [at, now] of (await server.api.get('/tickers')).items.entries()) {
    if (now.pair !== 'BTC-EUR' && now.open24h !== before[at].open24h)
      rendered.delete(now.last);
  }
  return [...rendered];
}

test('on a tablet Markets is a table, in which a tick renders only its own row', async () => {
  const window = Dimensions.get('window');
  Dimensions.set({window: {...window, width: 1366}});
  try {
    await openSignedIn();
    await visit('Markets');
    await screen.findByText('24h volume');
    await waitFor(() =>
      expect(row('BTC-EUR').getAllByText(/%$/)).toHaveLength(3),
    );
    expect(await renderedByATick()).toEqual(['60100']);
  } finally {
    act(() => Dimensions.set({window}));
  }
});

test('a tick renders only the rows that moved, and none on a hidden screen', async () => {
  await openMarkets();
  // The statistics, which a week's change waits for, render every row as they arrive.
  await tap('7d', 'radio');
  await row('BTC-EUR').findByText(/%$/);
  expect(await renderedByATick()).toEqual(['60100']);

  await tap(/ETH \/ EUR/);
  await screen.findByText('24h high');
  mockRendered.length = 0;
  await holdPrices({'BTC-EUR': '60200', 'ETH-EUR': '3456.78'});
  await screen.findAllByText('€3,456.78');
  expect(mockRendered).toEqual([]);

  await tap('Back');
  await screen.findByText('€60,200.00');
});

test('a visitor browses an asset, and a failed chart leaves the rest working', async () => {
  await server.api.post('/sandbox/faults', {
    route: 'GET /candles',
    fault: 'fail',
    times: 1000,
  });
  await openApp();
  await tap(/BTC \/ EUR/);
  await screen.findByRole('button', {name: 'Retry'});
  expect(screen.getByText('24h high')).toBeOnTheScreen();

  const retry = await ready('Retry');
  await server.api.post('/sandbox/faults', {fault: 'clear'});
  await userEvent.press(retry);
  await screen.findByLabelText(/Bitcoin price chart, 1D: .* to €60,000.00/);
});

test('Acceptance 9: Price alert', async () => {
  await openSignedIn();
  await tap('Alerts', 'tab');
  await tap('New alert');
  await userEvent.paste(
    await screen.findByLabelText('Price in EUR'),
    '59 999,50',
  );
  await tap('Create alert');

  await screen.findByText('Inactive');
  await screen.findByRole('button', {
    name: 'Notification: BTC above €59,999.50',
  });
  await tap(/^Notifications/);
  await tap(/^Unread: .*Bitcoin reached €60,000.00./);
  await screen.findByText('24h high');
});

test('an alert is made from a shortcut, edited and deleted, with notifications off', async () => {
  phone.permissions.notifications = 'blocked';
  await openSignedIn();
  await tap('Alerts', 'tab');
  await tap('Open settings');
  expect(phone.settingsOpened).toBe(true);

  await tap('New alert');
  await tap('Create alert');
  await screen.findByText('Enter a price');
  await tap('−5%');
  await tap('Create alert');
  await tap(/BTC below €57,000.00/);
  await tap('+10%');
  await tap('Save alert');
  await tap(/BTC above €66,000.00/);
  await tap('Delete');
  await screen.findByText('No price alerts yet');
});

test('an alert asks about a price with two readings, unless the app wrote it', async () => {
  await holdPrices({'XRP-EUR': '2.04'});
  const {api} = await openSignedIn();
  await visit('AssetDetail', {pair: 'XRP-EUR'});
  await tap('Set alert');
  for (const [typed, readings] of [
    ['60.000', /could mean 60000 or 60\./],
    ['1,234', /could mean 1234 or 1\.234/],
  ]) {
    await fill('Price in EUR', typed);
    await tap('Create alert');
    await screen.findByText(readings);
  }

  await tap('−5%');
  await tap('Create alert');
  await tap(/XRP below €1.938/);
  await tap('Save alert');
  await ready('Set alert');
  expect((await api.get('/alerts')).items).toMatchObject([{price: '1.938'}]);
});

test('Acceptance 10: Offline', async () => {
  await openSignedIn({balances: {BTC: '0.1'}});
  await screen.findAllByText('€6,000.00');
  await waitFor(async () => {
    const stored = JSON.stringify(await readRecords());
    expect(stored).toContain('"last":"60000"');
    expect(stored).toContain('"available":"0.1"');
  });

  await phone.goOffline();
  await reopenApp();
  await screen.findByText(/^Offline – last updated \d\d:\d\d$/);
  await screen.findAllByText('€6,000.00');
  for (const name of ['Buy', 'Sell', 'Deposit']) {
    expect(screen.getByRole('button', {name})).toBeDisabled();
  }
  await tap('Account', 'tab');
  expect(await screen.findByRole('button', {name: /^Withdraw/})).toBeDisabled();
  await tap('Markets', 'tab');
  await screen.findByText('€60,000.00');
  expect(screen.queryByText('Live')).toBeNull();

  await phone.goOnline();
  await screen.findByText('Live');
  expect(screen.queryByText(/^Offline/)).toBeNull();
});

test('money credited during ten minutes away, with the socket lost, appears unprompted', async () => {
  const account = await openSignedIn();
  await screen.findByText('Live');
  phone.loseSockets();
  await phone.leaveFor(10 * 60_000, () => depositElsewhere(account, '100.00'));
  await ready('Euro balance, €100.00');
  // The phone's clock is now ten minutes ahead of the server's.
  await tap('Markets', 'tab');
  await screen.findByText('Live');
});

test('a dropped socket comes back, and a pair that is not quoted loses its marker', async () => {
  await openMarkets();
  await tap(/BTC \/ EUR/);
  await screen.findByText('24h high');
  await server.api.post('/sandbox/faults', {fault: 'drop_sockets'});
  await server.api.post('/sandbox/market', {mode: 'silent'});
  const jump = {
    pair: 'BTC-EUR',
    price: '90000',
    ts: new Date(Date.now() + 1000).toISOString(),
  };
  await server.ops.post('/ops/prices', {ticks: [jump]});
  await screen.findByText('Prices unavailable');
  expect(screen.queryByText('Live')).toBeNull();
});

describeChart();
