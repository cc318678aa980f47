import assert from 'node:assert/strict';
import {text} from 'node:stream/consumers';
import {describe, test} from 'node:test';
import {sendingThrough} from './smtp.js';
import {MINUTE_MS, server} from './support.js';

export const describeMail = () =>
  describe('mail', () => {
    test('that the SMTP server refuses is sent later, once', async t => {
      const received = [];
      let refusal = new Error('Try later');
      const send = await sendingThrough(t, {
        onMailFrom: (address, session, done) => done(refusal),
        async onData(stream, session, done) {
          received.push(await text(stream));
          done();
        },
      });
      const {db, clock, mail} = server.parts;
      await db.query('DELETE FROM mail');
      await mail.queue(db, {
        to: 'ada@example.com',
        subject: 'Hello',
        text: 'Hello',
      });
      await send();
      assert.equal(received.length, 0);
      refusal = undefined;
      clock.advance(6 * MINUTE_MS);
      await Promise.all([send(), send()]);
      clock.advance(6 * MINUTE_MS);
      await send();
      assert.equal(received.length, 1);
      assert.match(received[0], /^To: ada@example.com/m);
    });

    test('to an address that does not exist is dropped, and no refusal holds up the rest', async t => {
      const refusals = {
        'unknown@example.com': [550, '5.1.1 No such user'],
        'full@example.com': [452, '4.2.2 Mailbox full'],
        'relayed@example.com': [554, '5.7.1 Relay access denied'],
      };
      const accepted = [];
      const send = await sendingThrough(t, {
        onRcptTo({address}, session, done) {
          const [responseCode, message] = refusals[address] ?? [];
          if (!message) accepted.push(address);
          done(message && Object.assign(new Error(message), {responseCode}));
        },
      });
      const {db, clock, mail} = server.parts;
      await db.query('DELETE FROM mail');
      for (const to of [...Object.keys(refusals), 'ada@example.com']) {
        await mail.queue(db, {to, subject: 'Hello', text: 'Hello'});
        clock.advance(1);
      }
      await send();
      assert.deepEqual(accepted, ['ada@example.com']);
      assert.deepEqual(
        await db.query('SELECT recipient FROM mail ORDER BY id'),
        [{recipient: 'full@example.com'}, {recipient: 'relayed@example.com'}],
      );
    });
  });
