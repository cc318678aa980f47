import {screen, waitFor} from '@testing-library/react-native';
import {openApp, openSignedIn, phone, server} from './support';
import {fill, tap, visit} from './support/screen';

beforeAll(async () => {
  await server.api.post('/sandbox/rates', {GBP: '0.8'});
  await server.api.post('/sandbox/market', {
    mode: 'held',
    prices: {'BTC-EUR': '50000', 'BTC-GBP': '40000'},
  });
});

async function openAfterSale(options) {
  const account = await server.createUser({balances: {BTC: '1'}, ...options});
  const {token} = await account.api.post('/quotes', {
    pair: 'BTC-EUR',
    side: 'sell',
    amount: '0.1',
  });
  await account.api.post('/orders', {quoteToken: token});
  await openSignedIn(account);
  await visit('Tax');
}

test('the report follows a cost that is added and a change of method, and shares as a PDF', async () => {
  await openAfterSale({country: 'GB'});
  await tap(/^Sell 0.1 BTC, \+£3,980.00, .*Pool, Provisional, Needs cost$/);
  await screen.findByText('From the pool, at its average cost');
  await tap('Close');

  await tap('Add cost');
  await fill('Total cost', '20000');
  await fill('Date bought', '15/01/2020');
  await tap('Save cost');
  await screen.findByRole('button', {name: /^Sell 0.1 BTC, \+£1,980.00/});
  expect(screen.queryByText('Add cost')).toBeNull();

  await tap('Method: Share pooling');
  await tap(/^Oldest first/, 'radio');
  await screen.findByRole('button', {name: /^Sell 0.1 BTC, \+€.*Over a year$/});

  await tap('Download PDF');
  await screen.findByText(/^Exported tax-report-\d{4}\.pdf$/);
  await waitFor(() =>
    expect(phone.sharedFiles[0]?.text).toMatch(/^%PDF.*%%EOF\n$/s),
  );
});

test('a year without disposals says so, and has nothing to download', async () => {
  await openSignedIn();
  await visit('Tax');
  await screen.findByText(/^No disposals in \d{4}$/);
  expect(screen.getByRole('button', {name: 'Download PDF'})).toBeDisabled();
});

test('a download that is refused says why', async () => {
  await openSignedIn();
  await visit('Statement');
  const message = 'We can’t make that file just now.';
  await server.api.post('/sandbox/faults', {
    route: 'GET /statement.xlsx',
    fault: 'refuse',
    message,
  });
  await tap('Export XLSX');
  await screen.findByText(message);
  expect(phone.shareSheetsShown).toBe(0);
});

test('a visitor opens the sample portfolio, and sees a sale’s gain before confirming it', async () => {
  await openApp();
  await tap('See a sample portfolio');
  await tap('Sell');
  await tap('25%');
  await tap('Confirm amount');
  await screen.findByText(/^(Gain|Loss) for tax$/);
  await screen.findByText(
    /^Oldest first, after fees\. From .* more will have been held for over a year/,
  );
});
