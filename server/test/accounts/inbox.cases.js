import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {call, server, signUp} from './support.js';

export const describeInbox = () =>
  describe('the inbox', () => {
    test('keeps everything, and a toggle stops only the banner', async () => {
      const as = await signUp();
      const {db, notifications} = server.parts;
      await call('PATCH /me', {as, body: {notifications: {alert: false}}});
      const user = await call('PATCH /me', {
        as,
        body: {favourites: ['BTC'], kycStatus: 'verified'},
      });
      assert.deepEqual([user.favourites, user.kycStatus], [['BTC'], 'none']);
      for (const type of ['order', 'alert']) {
        await db.transaction(tx =>
          notifications.notify(tx, user.id, {
            kind: `${type}.message`,
            facts: {title: type, body: type},
          }),
        );
      }
      const {items} = await call('GET /notifications', {as});
      assert.deepEqual(
        items.map(({type, push}) => [type, push]),
        [
          ['alert', false],
          ['order', true],
        ],
      );
      const read = async body =>
        (await call('POST /notifications/read', {as, body})).unreadCount;
      assert.equal(await read({ids: [items[0].id]}), 1);
      assert.equal(await read({}), 0);
    });
  });
