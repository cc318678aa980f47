import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {readCandleCsv} from '../../src/operations/cli/input/candleCsv.js';

const NOW_MS = Date.parse('2027-02-01T00:00:00Z');
const TS = '2027-01-13T09:00:00.000Z';

describe('a candle file', () => {
  const HEADER = 'time,open,high,low,close,volume';
  const ROW = '60000.5,61000,59000.25,60500,1.234';
  const read = (text, given) =>
    readCandleCsv(text, {pair: 'BTC-EUR', interval: '1h', ...given}, NOW_MS);
  const expected = {
    pair: 'BTC-EUR',
    interval: '1h',
    openTime: TS,
    open: '60000.5',
    high: '61000',
    low: '59000.25',
    close: '60500',
    volume: '1.234',
  };

  for (const [name, text] of Object.entries({
    'as documented': `${HEADER}\n${TS},60000.5,61000,59000.25,60500,1.234\n`,
    'from a German spreadsheet': `Kurse\r\n\r\nDate;Open;High;Low;Close;Volume\r\n;;;;;\r\n13.01.2027 09:00;60.000,50;61.000;59.000,25;60.500;1,234\r\n`,
    'from an American one': `${HEADER}\n1/13/27 9:00 AM,"€60,000.50","61,000","59,000.25",6.05E+04,1.234`,
    'with tabs and Unix times': `Symbol\tOpen Time\tClose\tLow\tHigh\tOpen\tVolume (BTC)\nbtc/eur\t1799830800000\t60500\t59000.25\t61000\t60000.5\t1.234`,
    'with the date and the time apart': `Date,Time,Open,High,Low,Close,Vol\n2027.01.13,09:00,60000.5,61000,59000.25,60500,1.234`,
    'with the volume in cash too': `date,open,high,low,close,Volume EUR,Volume BTC\n${TS},60000.5,61000,59000.25,60500,74657,1.234`,
    'with a time zone': `${HEADER}\n13 Jan 2027 10:00 +01:00,60000.5,61000,59000.25,60500,1.234`,
    'with a price for the close, and a shortened volume': `"Date","Price","Open","High","Low","Vol.","Change %"\n"Jan 13, 2027 09:00","60,500.0","60,000.5","61,000.0","59,000.25","0.001234K","0.83%"`,
    'with three header rows': `Price,Close,High,Low,Open,Volume\nTicker,BTC-EUR,BTC-EUR,BTC-EUR,BTC-EUR,BTC-EUR\nDatetime,,,,,\n2027-01-13 09:00:00+00:00,60500,61000,59000.25,60000.5,1.234`,
    'with an hour alone, and a symbol alone': `https://example.com\nDate,Symbol,Open,High,Low,Close,Volume BTC\n2027-01-13 09-AM,BTC,${ROW}`,
    'with several times': `timeClose;timeHigh;timeOpen;open;high;low;close;volume;timestamp\n2027-01-13T09:59:59.999Z;2027-01-13T09:12:00Z;${TS};${ROW.replaceAll(',', ';')};2027-01-13T09:59:59.999Z`,
    'dated by its last second': `${HEADER}\n2027-01-13 09:59:59,${ROW}`,
    'with no header': `1799830800000,${ROW},1799834399999,74657,12,0.6,36000,0`,
  })) {
    test(`is read ${name}`, () => {
      const {candles, problems} = read(text);
      assert.deepEqual([candles, problems], [[expected], []]);
    });
  }

  test('has each bad row refused with its line and reason', () => {
    const rows = [
      [`${TS},5,6,4,5,1`],
      [`${TS},5,6,4,5,1`, /repeats the candle on line 2/],
      ['2027-01-13T10:00Z,5,4,3,5,1', /high, 4, is below/],
      ['2027-01-13T11:00Z,5,6,-4,5,1', /low: "-4"/],
      ['2027-01-13T12:30Z,5,6,4,5,1', /not the start of a 1h candle/],
      ['2027-02-30T00:00Z,5,6,4,5,1', /is not a time/],
      ['2028-01-01T00:00Z,5,6,4,5,1', /in the future/],
      ['2027-01-13T14:00Z,5,5,6,5,4,5,1', /has 8 cells/],
    ];
    const {problems} = read([HEADER, ...rows.map(([row]) => row)].join('\n'));
    assert.deepEqual(
      problems.map(({line}) => line),
      [3, 4, 5, 6, 7, 8, 9],
    );
    problems.forEach(({line, reason}) =>
      assert.match(reason, rows[line - 2][1]),
    );
  });

  test('is not guessed at where it has two readings', () => {
    const text = 'time;open;high;low;close\n02/01/2027;1,234;1,234;1,234;1,234';
    assert.match(read(text).problems[0].reason, /--date-order/);
    assert.match(
      read(text, {dateOrder: 'dmy'}).problems[0].reason,
      /--decimal-mark/,
    );
    const [candle] = read(text, {dateOrder: 'dmy', decimalMark: ','}).candles;
    assert.deepEqual(
      [candle.openTime, candle.open],
      ['2027-01-02T00:00:00.000Z', '1.234'],
    );
  });

  test('is refused where a heading names another unit', () => {
    const reasonWith = header =>
      read(`${header}\n${TS},5,6,4,5,1`).problems[0].reason;
    assert.match(
      reasonWith(HEADER.replace('open', 'Open (USD)')),
      /in USD, not EUR/,
    );
    assert.match(reasonWith(`${HEADER}_eur`), /in EUR, not BTC/);
  });

  test('has days without prices skipped, and counted', () => {
    const {candles, remarks} = read(
      `Date,Open,High,Low,Close,Adj Close,Volume\n2027-01-11,null,null,null,null,null,null\n2027-01-12,,,,,,0\n2027-01-13 01-PM,5,6,4,5,4.5,1.25K`,
    );
    assert.deepEqual(remarks.skipped, [2, 3]);
    assert.deepEqual(
      candles.map(({openTime, close, volume}) => [openTime, close, volume]),
      [['2027-01-13T13:00:00.000Z', '5', '1250']],
    );
  });

  test('has its range widened by a hair, but only under a header', () => {
    const row = `${TS},60100,60200,60000.01,60000,0`;
    const {candles, remarks} = read(`${HEADER}\n${row}`);
    assert.deepEqual([candles[0].low, remarks], ['60000', {widened: [2]}]);
    assert.match(read(row).problems[0].reason, /low, 60000.01, is above/);
  });

  test('never has cash stored as coins in silence', () => {
    const inCash = `${HEADER}\n${TS},60000,60000,60000,60000,30123456789`;
    assert.match(
      read(inCash).problems[0].reason,
      /too many BTC.*--volume cash/,
    );
    const volumeOf = (text, volume) => read(text, {volume}).candles[0].volume;
    assert.equal(volumeOf(inCash, 'cash'), '502057.61315');
    assert.equal(volumeOf(inCash, 'none'), '0');

    const unnamed = `${HEADER}\n${TS},${ROW}`;
    assert.deepEqual(read(unnamed).remarks, {assumedCoins: [2]});
    assert.deepEqual(read(unnamed, {volume: 'coins'}).remarks, {});

    const {candles, remarks} = read(
      `date,open,high,low,close,Volume BTC,Volume EUR\n${TS},60000.5,61000,59000.25,60500,74657,1.234`,
    );
    assert.deepEqual([candles, remarks], [[expected], {swapped: [2]}]);
  });

  test('is refused where it shows another pair than the one given', () => {
    for (const [text, reason] of [
      [`symbol,${HEADER}\nETH,${TS},${ROW}`, /--pair ETH-EUR/],
      [`symbol,${HEADER}\n,${TS},${ROW}`, /not one of our pairs/],
      [`${HEADER},Volume USD\n${TS},${ROW},74657`, /prices are in USD/],
      [
        `Ticker,BTC-USD,BTC-USD,BTC-USD,BTC-USD\nPrice,Open,High,Low,Close\nDate,,,,\n${TS},5,6,4,5`,
        /"BTC-USD" is not one/,
      ],
    ]) {
      assert.match(read(text).problems[0].reason, reason);
    }
  });

  test('asks which column is which, and takes headings or numbers', () => {
    const german = `Datum,Eröffn.,Hoch,Tief,Zuletzt,Vol.\n${TS},${ROW}`;
    assert.throws(() => read(german), /No header row names.*--columns/);
    for (const [text, columns] of [
      [german, 'time=datum,open=Eröffn.,high=3,low=4,close=Zuletzt'],
      [
        '1799830800,59000.25,61000,60000.5,60500,1.234',
        'time=1,low=2,high=3,open=4,close=5,volume=6',
      ],
      [
        `2027.01.13,09:00,${ROW}`,
        'time=1,timeOfDay=2,open=3,high=4,low=5,close=6,volume=7',
      ],
    ]) {
      assert.deepEqual(read(text, {columns}).candles, [expected]);
    }
    assert.throws(() => read(`${HEADER},close`), /5 and 7 are both "close"/);
    assert.throws(() => read(HEADER, {columns: 'shut=1'}), /cannot use/);
    assert.throws(() => read(HEADER, {columns: 'volume=x'}), /no column "x"/);
    assert.throws(() => read(HEADER, {pair: undefined}), /pass --pair/);
  });
});
