import {emailSpellings} from '@exchange/core/email';
import {roundAmount} from '@exchange/core/money';
import {validate as isUuid} from 'uuid';
import {notFound} from '../platform/errors.js';
import {object, text} from '../platform/schemas.js';
import {forStaff} from '../platform/staffRoute.js';

/** Customers write in by e-mail, and the other staff routes want their id. */
export function addCustomerLookup(app, {db}) {
  app.get(
    '/ops/customer',
    forStaff('A customer and their balances, by e-mail address or id', {
      querystring: object({who: text(300)}),
    }),
    async ({query: {who}}) => {
      const customer = await db.one(
        `SELECT id, email, country, kyc_status, frozen, created_at, deleted_at
         FROM users WHERE id = $1 OR email = ANY($2::text[])
         ORDER BY array_position($2::text[], email) LIMIT 1`,
        [isUuid(who) ? who : null, emailSpellings(who)],
      );
      if (!customer) throw notFound('customer');
      const rows = await db.query(
        'SELECT * FROM balances WHERE user_id = $1 ORDER BY asset',
        [customer.id],
      );
      const balances = rows.map(({asset, available, locked}) => ({
        asset,
        available: roundAmount(available, asset),
        locked: roundAmount(locked, asset),
      }));
      return {...customer, balances};
    },
  );
}
