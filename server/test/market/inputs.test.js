import assert from 'node:assert/strict';
import {Readable} from 'node:stream';
import {describe, test} from 'node:test';
import {readTickLine} from '../../src/operations/cli/input/tickLines.js';
import {pipeTicks} from '../../src/operations/cli/pipeTicks.js';

const TS = '2027-01-13T09:00:00.000Z';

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
