import assert from 'node:assert/strict';
import {text} from 'node:stream/consumers';
import {describe, test} from 'node:test';
import {eventually} from '../../../testing/eventually.js';
import {sendingThrough} from './smtp.js';
import {MINUTE_MS, mailTo, server} from './support.js';

async function pass(minutes) {
  server.parts.clock.advance(minutes * MINUTE_MS);
  await server.parts.queue.runDue();
}

const isUnsent = async email => (await mailTo({user: {email}})).length > 0;

export const describeMail = () =>
  describe('mail', () => {
    test('that the SMTP server refuses is sent later, once', async t => {
      const received = [];
      let refusal = new Error('Try later');
      const post = await sendingThrough(t, {
        onMailFrom: (address, session, done) => done(refusal),
        async onData(stream, session, done) {
          received.push(await text(stream));
          done();
        },
      });
      await post('later@example.com');
      await pass(0);
      assert.equal(received.length, 0);
      refusal = undefined;
      await pass(6);
      await pass(6);
      assert.equal(received.length, 1);
      assert.match(received[0], /^To: later@example.com/m);
    });

    test('that can be unsubscribed from says so in its headers', async t => {
      let received;
      const post = await sendingThrough(t, {
        async onData(stream, session, done) {
          received = await text(stream);
          done();
        },
      });
      const unsubscribeUrl = `https://example.com/unsubscribe?token=${'a'.repeat(80)}`;
      await post({to: 'reader@example.com', unsubscribeUrl});
      await pass(0);
      assert.deepEqual(received.match(/^List-.*/gm), [
        `List-Unsubscribe: <${unsubscribeUrl}>`,
        'List-Unsubscribe-Post: List-Unsubscribe=One-Click',
      ]);
    });

    test('to an address that does not exist is dropped, and no refusal holds up the rest', async t => {
      const refusals = {
        'unknown@example.com': [550, '5.1.1 No such user'],
        'full@example.com': [452, '4.2.2 Mailbox full'],
        'relayed@example.com': [554, '5.7.1 Relay access denied'],
      };
      const accepted = [];
      const post = await sendingThrough(t, {
        onRcptTo({address}, session, done) {
          const [responseCode, message] = refusals[address] ?? [];
          if (!message) accepted.push(address);
          done(message && Object.assign(new Error(message), {responseCode}));
        },
      });
      const addresses = [...Object.keys(refusals), 'fine@example.com'];
      await post(...addresses);
      await pass(0);
      assert.deepEqual(accepted, ['fine@example.com']);
      assert.deepEqual(await Promise.all(addresses.map(isUnsent)), [
        false,
        true,
        true,
        false,
      ]);
    });

    test('on which the SMTP server hangs is given up on and sent later, and holds up no other', async t => {
      let isHanging = true;
      const post = await sendingThrough(
        t,
        {
          onRcptTo({address}, session, done) {
            if (!isHanging || address !== 'stuck@example.com') done();
          },
        },
        '?socketTimeout=1500',
      );
      await post('stuck@example.com', 'behind@example.com');
      await eventually(async () =>
        assert.equal(await isUnsent('behind@example.com'), false),
      );
      await pass(0);
      assert.equal(await isUnsent('stuck@example.com'), true);
      isHanging = false;
      await pass(6);
      assert.equal(await isUnsent('stuck@example.com'), false);
    });
  });
