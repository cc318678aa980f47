import {parseDay} from '@exchange/core/days';
import {screen} from '@testing-library/react-native';
import {format} from 'date-fns';
import fc from 'fast-check';
import {
  DATE_STYLES,
  chooseDateStyle,
  formatCalendarDay,
  formatDate,
} from '../src/utils/dates';
import {openSignedIn, phone, reopenApp} from './support';
import {tap, visit} from './support/screen';
import {depositElsewhere, holdPrices} from './support/trading';

beforeEach(() => holdPrices());

test('a phone in Berlin writes sums and dates its way, the server’s too, and still hides them', async () => {
  phone.locale = 'de-DE';
  const account = await openSignedIn({balances: {ADA: '1234.5'}});
  await depositElsewhere(account, '2000.50');
  await screen.findAllByText(/1\.234,5 ADA/);

  await visit('Inbox');
  await screen.findAllByText(/2\.000,50\s€/);
  await screen.findAllByText(new RegExp(format(Date.now(), 'dd.MM.yyyy')));

  await visit('Withdraw', {asset: 'ADA'});
  await tap('Max');
  await screen.findByDisplayValue('1234,5');

  await visit('Home');
  await tap('Hide balances');
  await visit('Inbox');
  await screen.findAllByText(/••••/);
  expect(screen.queryAllByText(/000,50/)).toEqual([]);
});

test('a chosen style replaces the device’s on open screens, and after a restart', async () => {
  await openSignedIn({balances: {ADA: '1234.5'}});
  await screen.findAllByText(/1,234\.5 ADA/);
  await visit('Settings');
  await tap('Numbers: As on this device: €1,234.56');
  await tap(/1’234\.56/, 'radio');
  await visit('Home');
  await screen.findAllByText(/1’234\.5 ADA/);
  await reopenApp();
  await screen.findAllByText(/1’234\.5 ADA/);
});

test('whatever date a style prints, a field reads back', () => {
  const moments = fc.date({
    min: new Date(1900, 0),
    max: new Date(2100, 0),
    noInvalidDate: true,
  });
  const styles = fc.constantFrom(...Object.keys(DATE_STYLES));
  fc.assert(
    fc.property(styles, moments, (style, moment) => {
      chooseDateStyle(style);
      const day = format(moment, 'yyyy-MM-dd');
      expect(parseDay(formatDate(moment))).toBe(day);
      expect(parseDay(formatCalendarDay(day))).toBe(day);
    }),
    {seed: 20270110, numRuns: 400},
  );
});
