// What real sockets cannot be made to do on cue: fall behind, or outlast a token.
import assert from 'node:assert/strict';
import {beforeEach, test} from 'node:test';
import {createClients} from '../../src/live/clients.js';
import {createPriceBroadcast} from '../../src/live/priceBroadcast.js';
import {createStreams} from '../../src/live/streams.js';

let clients, nowMs, tickers, prices;
const clock = {now: () => nowMs};

function connect() {
  const socket = {
    bufferedAmount: 0,
    sent: [],
    send: bytes => socket.sent.push(bytes),
    terminate: () => (socket.isClosed = true),
    close: () => (socket.isClosed = true),
  };
  const client = clients.add(socket);
  const frames = () => socket.sent.splice(0).map(bytes => JSON.parse(bytes));
  return {client, socket, frames};
}

const pairsIn = frames => frames.map(({rows}) => rows.map(([pair]) => pair));

beforeEach(t => {
  t.mock.timers.enable({apis: ['setTimeout']});
  nowMs = 0;
  clients = createClients();
  tickers = ['BTC-EUR', 'ETH-EUR'].map(pair => ({
    pair,
    last: '1',
    stale: false,
  }));
  const market = {
    tickers: () => structuredClone(tickers),
    rate() {},
    maxOrders() {},
    switches: () => ({}),
  };
  prices = createPriceBroadcast({clients, market, clock});
  prices.sendNews();
  t.mock.timers.tick(1000);
});

test('everyone gets the same bytes, and a burst of ticks becomes two frames', t => {
  const [first, second] = [connect(), connect()];
  for (const last of ['2', '3', '4']) {
    tickers[0].last = last;
    prices.sendNews();
  }
  t.mock.timers.tick(1000);
  assert.equal(first.socket.sent[0], second.socket.sent[0]);
  assert.deepEqual(
    first.frames().map(({rows}) => rows),
    [[['BTC-EUR', '2', null]], [['BTC-EUR', '4', null]]],
  );
});

test('a slow reader is skipped, and gets every price once it has caught up', t => {
  const [slow, quick] = [connect(), connect()];
  slow.socket.bufferedAmount = 100_000;
  tickers[0].last = '2';
  prices.sendNews();
  assert.deepEqual(slow.frames(), []);

  t.mock.timers.tick(1000);
  slow.socket.bufferedAmount = 0;
  tickers[1].last = '2';
  prices.sendNews();
  assert.deepEqual(pairsIn(slow.frames()), [['BTC-EUR', 'ETH-EUR']]);
  assert.deepEqual(pairsIn(quick.frames()), [['BTC-EUR'], ['ETH-EUR']]);
});

const streamsUntil = expiresAtMs =>
  createStreams({
    clients,
    clock,
    verifyToken: userId => ({userId, expiresAtMs}),
  });

test('a stream is warned before its token runs out, and ends when it does', async () => {
  const streams = streamsUntil(60_000);
  const {client, frames} = connect();
  await streams.authenticate(client, 'ann');
  streams.checkExpiry();
  nowMs = 45_000;
  streams.checkExpiry();
  streams.deliver('ann', {type: 'order'});
  nowMs = 60_000;
  streams.deliver('ann', {type: 'balances'});
  assert.deepEqual(
    frames().map(({type}) => type),
    ['authenticated', 'expiring', 'order', 'unauthenticated'],
  );
});

test('a user’s oldest socket makes room, and one far behind is dropped', async () => {
  const streams = streamsUntil(Infinity);
  const own = Array.from({length: 21}, connect);
  for (const {client} of own) await streams.authenticate(client, 'ann');
  own[5].socket.bufferedAmount = 2 ** 21;
  streams.deliver('ann', {type: 'order'});
  const closed = own.flatMap(({socket}, index) =>
    socket.isClosed ? [index] : [],
  );
  assert.deepEqual(closed, [0, 5]);
});
