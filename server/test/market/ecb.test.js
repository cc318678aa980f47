import assert from 'node:assert/strict';
import {once} from 'node:events';
import {readFile} from 'node:fs/promises';
import {createServer} from 'node:http';
import path from 'node:path';
import {describe, test} from 'node:test';
import {createRateRefresher, parseEcbRates} from '../../src/market/ecb.js';

describe('an ECB file', () => {
  const {TEST_DATA_DIR} = process.env;
  const skip = !TEST_DATA_DIR && 'TEST_DATA_DIR is not set';
  const parseSample = async name =>
    parseEcbRates(
      await readFile(path.join(TEST_DATA_DIR, 'ecb', name), 'utf8'),
    );

  const file = (rate, date = '2027-01-05') =>
    `<Envelope><Cube><Cube time="${date}"><Cube currency="GBP" rate="${rate}"/></Cube></Cube></Envelope>`;

  test('of one day is read', {skip}, async () => {
    assert.deepEqual(await parseSample('eurofxref-daily-2026-05-28.xml'), [
      {date: '2026-05-28', GBP: '0.86665'},
    ]);
  });

  test('of ninety days is read', {skip}, async () => {
    const rates = await parseSample('eurofxref-hist-90d-2018-06-11.xml');
    assert.equal(rates.length, 61);
    assert.deepEqual(rates[0], {date: '2018-06-11', GBP: '0.8818'});
  });

  test('is refused if it is cut short, a web page or without the pound', () => {
    assert.equal(parseEcbRates(file('0.8600'))[0].GBP, '0.8600');
    for (const text of [
      file('0.86').slice(0, -20),
      '<html>Down</html>',
      file('N/A'),
      file('0'),
    ]) {
      assert.throws(() => parseEcbRates(text));
    }
  });

  test('is fetched hourly, and again at once after a failure or a date yet to come', async t => {
    const replies = [
      [503, ''],
      [200, file('0.5', '2072-01-05')],
      [200, file('0.86')],
      [200, file('0.87')],
    ];
    const ecb = createServer((request, response) => {
      const [status, body] = replies.shift();
      response.writeHead(status, {connection: 'close'}).end(body);
    });
    await once(ecb.listen(0, '127.0.0.1'), 'listening');
    t.after(() => ecb.close());
    let nowMs = Date.parse('2027-01-05T15:00:00Z');
    const stored = [];
    const refresh = createRateRefresher({
      url: `http://127.0.0.1:${ecb.address().port}`,
      clock: {now: () => nowMs},
      storeRates: ([{GBP}]) => stored.push(GBP),
    });

    await assert.rejects(refresh(), /answered 503/);
    await assert.rejects(refresh(), /rate for 2072/);
    await refresh();
    await refresh();
    assert.deepEqual(stored, ['0.86']);
    nowMs += 3_600_000;
    await refresh();
    assert.deepEqual(stored, ['0.86', '0.87']);
  });
});
