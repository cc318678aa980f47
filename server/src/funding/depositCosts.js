import {CURRENCIES, isFiat} from '@exchange/core/assets';
import {acquiredProblem} from '@exchange/core/cost';
import {fromEur, roundFiat, toEur} from '@exchange/core/money';
import {assertActive, lockUser} from '../accounts/users.js';
import {conflict, invalid, noRateYet, notFound} from '../platform/errors.js';
import {ID_PARAMS} from '../platform/paging.js';
import {TIME, object, replies} from '../platform/schemas.js';
import {DEPOSIT, DEPOSIT_COLUMNS, depositOf} from './depositRows.js';

const DAY = {type: 'string', format: 'date'};

export const ENTER_COST = {
  summary: 'Say what deposited coins cost, and when they were bought',
  params: ID_PARAMS,
  body: object({
    cost: {type: 'string', pattern: String.raw`^(0|[1-9]\d{0,11})(\.\d\d?)?$`},
    currency: {enum: CURRENCIES},
    acquiredAt: {anyOf: [DAY, TIME]},
  }),
  response: replies(DEPOSIT),
};

/** A bare day counts as its noon in UTC, which is that same day all over Europe. */
function momentOf(acquiredAt, arrivedAt) {
  const isDay = !acquiredAt.includes(':');
  const moment = new Date(
    isDay
      ? `${acquiredAt}T12:00Z`
      : acquiredAt.replace(/[+-]\d\d$/, offset => `${offset}:00`),
  );
  const problem = acquiredProblem(moment, arrivedAt);
  if (problem) throw invalid(problem, 'acquiredAt');
  return moment;
}

export function createDepositCosts({db, market, tellUser}) {
  async function arrivalOf(tx, userId, id) {
    const deposit = await tx.one(
      'SELECT asset, completed_at FROM deposits WHERE user_id = $1 AND id = $2',
      [userId, id],
    );
    if (!deposit) throw notFound('deposit');
    if (isFiat(deposit.asset) || !deposit.completedAt)
      throw conflict(
        'takes_no_cost',
        'Only coins that have arrived can be given a cost.',
      );
    return deposit.completedAt;
  }

  /** The other currency is at the ECB rate of the purchase. */
  const enterCost = (userId, id, {cost, currency, acquiredAt}) =>
    db.transaction(async tx => {
      assertActive(await lockUser(tx, userId));
      const moment = momentOf(acquiredAt, await arrivalOf(tx, userId, id));
      const [rate] = await market.ratesAt([moment], tx);
      if (!rate) throw noRateYet();
      const euros = toEur(cost, currency, rate);
      const pounds = currency === 'GBP' ? cost : fromEur(euros, 'GBP', rate);
      const deposit = depositOf(
        await tx.one(
          `UPDATE deposits SET cost_currency = $3, cost_eur = $4, cost_gbp = $5, acquired_at = $6,
             cost_version = coalesce(cost_version, 0) + 1
           WHERE user_id = $1 AND id = $2 RETURNING ${DEPOSIT_COLUMNS}`,
          [userId, id, currency, roundFiat(euros), roundFiat(pounds), moment],
        ),
      );
      tellUser(tx, userId, {type: 'deposit', deposit});
      return deposit;
    });

  return {
    enterCost,

    /** A Map from those of these deposits that have a cost to `{cost: {EUR, GBP}, costCurrency, acquiredAt}`. */
    async enteredCostsOf(source, userId, ids) {
      const rows = await source.query(
        `SELECT id, cost_eur, cost_gbp, cost_currency, acquired_at FROM deposits
         WHERE user_id = $1 AND id = ANY($2::uuid[]) AND cost_version IS NOT NULL`,
        [userId, ids],
      );
      return new Map(
        rows.map(({id, costEur, costGbp, ...rest}) => [
          id,
          {cost: {EUR: costEur, GBP: costGbp}, ...rest},
        ]),
      );
    },

    /** Rises whenever the user enters or changes a cost. */
    async costsVersionOf(source, userId) {
      const {version} = await source.one(
        `SELECT coalesce(sum(cost_version), 0)::integer AS version FROM deposits
         WHERE user_id = $1 AND cost_version IS NOT NULL`,
        [userId],
      );
      return version;
    },
  };
}
