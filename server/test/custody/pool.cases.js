import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createAddressPool} from '../../src/custody/addressPool.js';

const LITECOIN = 'LaMT348PWRnrqeeWArpwQPbuanpXDZGEUz';

export function poolCases(server) {
  test('the last address goes to one customer, and the others are told', async () => {
    // As in live mode, nothing refills this one.
    const pool = createAddressPool(server.parts);
    await pool.load('LTC', [LITECOIN]);
    const customers = await Promise.all(
      [1, 2, 3].map(() => server.createUser()),
    );
    const replies = await Promise.allSettled(
      customers.map(({user}) => pool.addressFor(user.id, 'LTC')),
    );
    assert.deepEqual(
      replies.map(({value, reason}) => value?.address ?? reason.code).sort(),
      [LITECOIN, 'deposits_unavailable', 'deposits_unavailable'],
    );
  });

  test('the kept counts equal a count of the addresses', async () => {
    const {items} = await server.ops.get('/ops/addresses');
    assert.deepEqual(
      items.filter(({loaded}) => loaded > 0),
      await server.parts.db.query(
        `SELECT asset, count(*) AS loaded, count(*) FILTER (WHERE user_id IS NULL) AS available
         FROM pool_addresses, unnest(assets) AS asset GROUP BY asset ORDER BY asset`,
      ),
    );
  });
}
