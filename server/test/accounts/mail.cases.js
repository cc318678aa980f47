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
  });
