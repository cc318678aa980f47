import assert from 'node:assert/strict';
import {beforeEach, describe, test} from 'node:test';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '@exchange/core/durations';

const PAIR = 'LTC-EUR';

export const describeAlertKinds = current =>
  describe('an alert', () => {
    let market, ann;
    beforeEach(async () => {
      market = current();
      await moveTo('100');
      await pass(DAY_MS);
      ann = await market.createUser();
    });

    const settle = () => market.parts.queue.runDue();
    async function moveTo(price) {
      await market.set({mode: 'silent', prices: {[PAIR]: price}});
      await settle();
    }
    function pass(ms) {
      market.advance(ms);
      return settle();
    }
    const create = terms => ann.api.post('/alerts', {pair: PAIR, ...terms});
    // Read from the outbox, since an access token does not outlive these jumps.
    const letters = async () =>
      (await market.visitor.get(`/sandbox/mail?to=${ann.user.email}`)).items
        .filter(({subject}) => subject.startsWith('Price alert'))
        .reverse();
    const told = async () =>
      (await letters()).map(({text}) => text.split('\n')[1]);

    test('on a move fires at that distance from the price of one window ago', async () => {
      const move = {movePct: 5, within: '1h'};
      const made = await create({...move, direction: 'either'});
      assert.deepEqual([made.price, made.movePct], [null, 5]);
      await create({...move, direction: 'above'});

      await moveTo('104.99');
      await moveTo('96');
      await pass(HOUR_MS + MINUTE_MS);
      await moveTo('91.21');
      assert.deepEqual(await told(), []);
      await moveTo('91.2');
      await moveTo('80');
      await moveTo('100.8');
      assert.deepEqual(await told(), [
        'Litecoin fell 5.00% in 1 hour, to €91.20.',
        'Litecoin rose 5.00% in 1 hour, to €100.80.',
      ]);
    });

    test('on a move over a day sees a drift that no hour shows, and repeats once a window', async () => {
      await create({movePct: '5', within: '1h', direction: 'above'});
      await create({
        movePct: 5,
        within: '24h',
        direction: 'above',
        repeat: true,
      });
      for (const price of ['103', '106', '109', '112']) {
        await moveTo(price);
        await pass(2 * HOUR_MS);
      }
      await pass(17 * HOUR_MS);
      await moveTo('113');
      assert.equal((await told()).length, 1);
      await pass(2 * HOUR_MS);
      await moveTo('115');
      assert.deepEqual(await told(), [
        'Litecoin rose 6.00% in 24 hours, to €106.00.',
        'Litecoin rose 8.49% in 24 hours, to €115.00.',
      ]);
    });

    test('that repeats fires again only after both an hour and a return of 1%', async () => {
      await create({direction: 'above', price: '200', repeat: true});
      await moveTo('201');
      const [alert] = (await ann.api.get('/alerts')).items;
      assert.deepEqual([alert.active, alert.triggeredPrice], [true, '201']);

      await moveTo('198');
      await pass(59 * MINUTE_MS);
      await moveTo('202');
      await pass(MINUTE_MS);
      await moveTo('203');

      await pass(2 * HOUR_MS);
      await moveTo('198.01');
      await moveTo('204');
      await moveTo('198');
      await moveTo('205');
      assert.deepEqual(
        await told(),
        [201, 203, 205].map(price => `Litecoin reached €${price}.00.`),
      );
    });

    test('that is switched off or deleted while it rests stays quiet', async () => {
      const terms = {
        movePct: 1,
        within: '1h',
        direction: 'either',
        repeat: true,
      };
      const [one, other] = [await create(terms), await create(terms)];
      await moveTo('110');
      await ann.api.patch(`/alerts/${one.id}`, {active: false});
      await ann.api.delete(`/alerts/${other.id}`);
      await pass(2 * HOUR_MS);
      await moveTo('150');
      assert.equal((await letters()).length, 1);
    });

    test('is on a price or on a move, and can be changed from one to the other', async () => {
      const up = {direction: 'above', within: '1h'};
      for (const [terms, field] of [
        [{direction: 'above'}, 'price'],
        [{direction: 'either', price: '1'}, 'direction'],
        [{...up, movePct: 5, price: '1'}, 'price'],
        [{direction: 'above', movePct: 5}, 'within'],
        ...[undefined, 0, -5, 100, 1.234, 'five'].map(movePct => [
          {...up, movePct},
          'movePct',
        ]),
      ])
        await assert.rejects(
          create(terms),
          new RegExp(`400.*"field":"${field}"`),
        );

      const {id} = await create({direction: 'above', price: '101'});
      const edit = changes => ann.api.patch(`/alerts/${id}`, changes);
      assert.equal((await edit({movePct: 10, within: '24h'})).price, null);
      await moveTo('102');
      assert.equal((await edit({price: '103.0'})).within, null);
      await moveTo('103');
      assert.deepEqual(await told(), ['Litecoin reached €103.00.']);
    });

    test('shares one letter with the others of its tick, unless it is not to be mailed', async () => {
      const met = {direction: 'above', price: '0.01'};
      await create(met);
      await create({movePct: 1, within: '1h', direction: 'above'});
      await create({...met, pair: 'ADA-EUR'});
      await create({...met, pair: 'ETH-EUR', email: false});
      const prices = {[PAIR]: '102', 'ADA-EUR': '1', 'ETH-EUR': '3000'};
      await market.set({mode: 'silent', prices});
      await settle();
      const [{subject, text}, ...others] = await letters();
      assert.deepEqual(
        [subject, others],
        ['Price alerts: Litecoin and Cardano', []],
      );
      assert.match(text, /LTC up 1% in 1 hour/);
      assert.equal((await ann.api.get('/notifications')).unreadCount, 4);
    });

    async function fireOne() {
      await create({direction: 'above', price: '1'});
      await moveTo('100');
    }

    test('sends no letter to an unconfirmed address, or with either switch off', async () => {
      for (const notifications of [
        {email: false},
        {email: true, alert: false},
      ]) {
        await ann.api.patch('/me', {notifications});
        await fireOne();
      }
      assert.deepEqual(await letters(), []);
      ann = await market.createUser({emailConfirmed: false});
      await fireOne();
      assert.deepEqual(await letters(), []);
    });

    test('has a link that unsubscribes when posted to, and not when opened', async () => {
      await fireOne();
      const link = (await letters())[0].text.split('\n').at(-1);
      const isOn = async () => (await ann.api.get('/me')).notifications.email;
      const post = (url, body) => fetch(url, {method: 'POST', body});

      const opened = await fetch(link, {redirect: 'manual'});
      assert.match(
        opened.headers.get('location'),
        /^\/app\/unsubscribe\?token=/,
      );
      const bob = await market.createUser();
      for (const wrong of [
        link.slice(0, -1),
        link.replace(ann.user.id, bob.user.id),
      ])
        assert.equal((await post(wrong)).status, 400);
      assert.equal(await isOn(), true);

      for (const form of [new URLSearchParams(), new FormData()]) {
        form.set('List-Unsubscribe', 'One-Click');
        assert.equal((await post(link, form)).status, 204);
      }
      assert.equal(await isOn(), false);
    });
  });
