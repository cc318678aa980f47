import {roundAmount} from '@exchange/core/money';
import {validate as isUuid} from 'uuid';
import {findUser, findUserByEmail} from '../accounts/users.js';
import {notFound} from '../platform/errors.js';
import {
  BOOLEAN,
  INSTANT,
  STRING,
  UUID,
  listOf,
  nullable,
  object,
  replies,
  text,
} from '../platform/schemas.js';
import {forSupport} from '../platform/staffRoute.js';

const CUSTOMER = object({
  id: UUID,
  email: nullable(STRING),
  emailConfirmed: BOOLEAN,
  country: STRING,
  kycStatus: STRING,
  identityReviewed: BOOLEAN,
  frozen: BOOLEAN,
  createdAt: INSTANT,
  deletedAt: nullable(INSTANT),
  balances: listOf(object({asset: STRING, available: STRING, locked: STRING})),
});

/** Customers write in by e-mail, and the other staff routes want their id. */
export function addCustomerLookup(app, {db, ledger}) {
  app.get(
    '/ops/customer',
    forSupport(
      'A customer and their balances, by e-mail address or id',
      {
        querystring: object({who: text(300)}),
        response: replies(CUSTOMER),
      },
      {isSensitive: true},
    ),
    async ({query: {who}}) => {
      const customer = await (isUuid(who) ? findUser : findUserByEmail)(
        db,
        who,
      );
      if (!customer) throw notFound('customer');
      const rows = await ledger.balancesOf(db, customer.id);
      const balances = rows.map(({asset, available, locked}) => ({
        asset,
        available: roundAmount(available, asset),
        locked: roundAmount(locked, asset),
      }));
      return {...customer, balances};
    },
  );
}
