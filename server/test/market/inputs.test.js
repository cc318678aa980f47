import assert from 'node:assert/strict';
import {Readable} from 'node:stream';
import {describe, test} from 'node:test';
import {readCandleCsv} from '../../src/operations/cli/input/candleCsv.js';
import {readTickLine} from '../../src/operations/cli/input/tickLines.js';
import {pipeTicks} from '../../src/operations/cli/pipeTicks.js';

const NOW_MS = Date.parse('2027-02-01T00:00:00Z');
const TS = '2027-01-13T09:00:00.000Z';

describe('a candle file', () => {
  const HEADER = 'time,open,high,low,close,volume';
  const read = (text, given) =>
    readCandleCsv(
      Buffer.from(text),
      {pair: 'BTC-EUR', interval: '1h', ...given},
      NOW_MS,
    );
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
    'from a German spreadsheet': `\ufeffKurse\r\n\r\nDate;Open;High;Low;Close;Volume\r\n;;;;;\r\n13.01.2027 09:00;60.000,50;61.000;59.000,25;60.500;1,234\r\n`,
    'from an American one': `${HEADER}\n1/13/27 9:00 AM,"€60,000.50","61,000","59,000.25",6.05E+04,1.234`,
    'with tabs and Unix times': `Symbol\tOpen Time\tClose\tLow\tHigh\tOpen\tVolume (BTC)\nbtc/eur\t1799830800000\t60500\t59000.25\t61000\t60000.5\t1.234`,
    'with the date and the time apart': `Date,Time,Open,High,Low,Close,Vol\n2027.01.13,09:00,60000.5,61000,59000.25,60500,1.234`,
    'with the volume in cash too': `date,open,high,low,close,Volume EUR,Volume BTC\n${TS},60000.5,61000,59000.25,60500,74657,1.234`,
    'with a time zone': `${HEADER}\n13 Jan 2027 10:00 +01:00,60000.5,61000,59000.25,60500,1.234`,
  })) {
    test(`is read ${name}`, () => {
      assert.deepEqual(read(text), {candles: [expected], problems: []});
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

  test('must name its columns', () => {
    assert.throws(() => read(`${TS},5,6,4,5,1`), /No header row/);
    assert.throws(() => read(HEADER, {pair: undefined}), /pass --pair/);
  });
});

describe('a piped feed', () => {
  const line = (price, pair = 'BTC-EUR') =>
    JSON.stringify({pair, price, ts: TS});

  test('keeps every digit of a JSON number', () => {
    const {value} = readTickLine(
      '{"pair":"ecaeur","price":0.123456789012345678,"volume":1.5e-7,"ts":1799830800}',
    );
    assert.deepEqual(value, {
      pair: 'ECA-EUR',
      price: '0.123456789012345678',
      volume: '0.00000015',
      ts: TS,
    });
  });

  test('keeps the source’s own time, whatever it is called', () => {
    for (const name of ['timestamp', 'Time']) {
      const text = JSON.stringify({Pair: 'BTC-EUR', Price: 1, [name]: TS});
      assert.equal(readTickLine(text).value.ts, TS);
    }
  });

  test('carries on past bad lines, naming each', async () => {
    const sent = [];
    const warnings = [];
    const lines = [
      line('1'),
      '',
      'null',
      '{oops',
      line('0'),
      line('1', 'BTC-USD'),
      line('2'),
      line('3'),
    ];
    const counts = await pipeTicks(Readable.from(lines.join('\r\n')), {
      send(ticks) {
        sent.push(...ticks.map(({price}) => price));
        const refused = [{index: 1, reason: 'Too old'}];
        return {accepted: 2, ignored: 0, held: 0, refused};
      },
      warn: problem => warnings.push(problem),
    });
    assert.deepEqual(sent, ['1', '2', '3']);
    assert.deepEqual(
      warnings.map(({line}) => line),
      [3, 4, 5, 6, 7],
    );
    assert.deepEqual([counts.accepted, counts.refused], [2, 5]);
  });

  test('outlives a server that is down, but not a wrong token', async () => {
    const failingWith = status =>
      pipeTicks(Readable.from(line('1')), {
        send: () => Promise.reject(Object.assign(new Error('No'), {status})),
        warn() {},
      });
    assert.equal((await failingWith(503)).undelivered, 1);
    await assert.rejects(failingWith(401), /No/);
  });
});
