import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {eventually} from '../../../testing/eventually.js';
import {renderDocument} from '../../src/reports/documents/index.js';
import {server} from '../portfolio/support.js';
import {fetchAs} from './support.js';

export const describeLimits = () =>
  describe('long work', () => {
    test('is limited for each user, and a download that is given up frees its place', async () => {
      const account = await server.createUser();
      const leaving = new AbortController();
      const replies = Array.from({length: 3}, () =>
        fetchAs(account, '/statement.xlsx', leaving),
      );
      assert.equal((await Promise.race(replies)).status, 429);
      leaving.abort();
      await Promise.allSettled(replies);
      await eventually(async () => {
        const reply = await fetchAs(account, '/statement.csv');
        await reply.text();
        assert.equal(reply.status, 200);
      });
    });

    test('a document whose rows cannot be read breaks off, and does not end as if whole', async () => {
      async function* failing() {
        yield [];
        throw new Error('The database has gone');
      }
      const heading = {currency: 'EUR', opening: []};
      await assert.rejects(
        renderDocument('statement', heading, failing()).toArray(),
        /has gone/,
      );
    });
  });
