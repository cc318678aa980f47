import {randomUUID} from 'node:crypto';
import {EventEmitter} from 'node:events';
import {PRESENCE_EVERY_MS, createPresence} from './presence.js';

const CHANNEL = 'exchange_events';
const GATHER_MS = 10;
// PostgreSQL refuses a notification of 8,000 bytes or more.
const PIECES = /.{1,7800}/g;
const RECONNECTED = Symbol('reconnected');

/**
 * Carries events to this process at once, and to the others on the database
 * within a few milliseconds. Events can be lost, so `onReconnect` listeners reload.
 */
export async function createBus({db, jobs, log}) {
  const events = new EventEmitter();
  const origin = randomUUID();
  const unfinished = new Map();
  const presence = createPresence();
  let waiting = [];
  let sending = Promise.resolve();

  const guarded = listener => async message => {
    try {
      await listener(message);
    } catch (err) {
      log.error({err}, 'An event listener failed');
    }
  };

  function receive(payload) {
    const [sender, remaining, piece] = payload.split(' ');
    presence.heard(sender === origin);
    if (sender === origin) return;
    const text = (unfinished.get(sender) ?? '') + piece;
    if (remaining !== '0') return void unfinished.set(sender, text);
    unfinished.delete(sender);
    for (const [topic, message] of JSON.parse(Buffer.from(text, 'base64'))) {
      events.emit(topic, message);
    }
  }

  async function send() {
    if (waiting.length === 0) return;
    const pieces = Buffer.from(JSON.stringify(waiting))
      .toString('base64')
      .match(PIECES);
    waiting = [];
    await db.query(
      'select pg_notify($1, piece) from unnest($2::text[]) piece',
      [
        CHANNEL,
        pieces.map(
          (piece, index) => `${origin} ${pieces.length - 1 - index} ${piece}`,
        ),
      ],
    );
  }

  function flush() {
    sending = sending
      .then(send)
      .catch(err => log.error({err}, 'Events were not passed on'));
    return sending;
  }

  function sayPresent() {
    waiting.push(['present']);
    return flush();
  }

  if (db.isShared) {
    await db.listen(CHANNEL, guarded(receive), () => {
      unfinished.clear();
      // Another process may have started meanwhile.
      presence.heard(false);
      events.emit(RECONNECTED);
    });
    await sayPresent();
    jobs.every('say present', PRESENCE_EVERY_MS, sayPresent);
  }

  return {
    publish(topic, message) {
      events.emit(topic, message);
      const hasCompany = db.isShared && !presence.isAlone();
      if (hasCompany && waiting.push([topic, message]) === 1)
        setTimeout(flush, GATHER_MS);
    },
    subscribe: (topic, listener) => events.on(topic, guarded(listener)),
    onReconnect: listener => events.on(RECONNECTED, guarded(listener)),
    flush,
  };
}
