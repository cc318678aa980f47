import {on, once} from 'node:events';
import {WebSocket} from 'ws';
import {startServer} from '../support/server.js';

const PATIENCE_MS = 30_000;

/** A socket whose frames are read in order. With a token, it is signed in first. */
export async function connect(url, token) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/live`);
  const messages = on(socket, 'message', {
    signal: AbortSignal.timeout(PATIENCE_MS),
  });
  const closed = once(socket, 'close').then(([code]) => code);
  await once(socket, 'open');
  const send = frame => socket.send(JSON.stringify(frame));

  /** Skips to the next frame of this type that `isWanted`. */
  async function next(type, isWanted = () => true) {
    while (true) {
      const frame = JSON.parse((await messages.next()).value[0]);
      if (frame.type === type && isWanted(frame)) return frame;
    }
  }

  if (token) {
    send({type: 'auth', token});
    await next('authenticated');
  }
  return {send, next, closed};
}

/** A test server, with shorthands for its market. */
export async function startMarket() {
  const server = await startServer();
  const {api: visitor, ops, url} = server;
  const {clock} = server.parts;
  return {
    ...server,
    visitor,
    now: clock.now,
    advance: clock.advance,
    connect: token => connect(url, token),
    set: body => visitor.post('/sandbox/market', body),
    jump: advanceMs => visitor.post('/sandbox/clock', {advanceMs}),
    async candles(pair, interval, limit = 400, before) {
      const query = new URLSearchParams({
        pair,
        interval,
        limit,
        ...(before && {before}),
      });
      return (await visitor.get(`/candles?${query}`)).items;
    },
    ticker: async wanted =>
      (await visitor.get('/tickers')).items.find(({pair}) => pair === wanted),
    tick(pair, price, more) {
      // No two ticks share a time, so none passes for a repeat.
      clock.advance(1);
      const ts = new Date(clock.now()).toISOString();
      return ops.post('/ops/prices', {ticks: [{pair, price, ts, ...more}]});
    },
  };
}
