import {splitPair} from '@exchange/core/assets';
import {isConversion} from '@exchange/core/conversions';
import {Decimal, roundPrice} from '@exchange/core/money';
import {pairsWith} from './orders.js';

export const MOST_TRADES = 1000;
const PRICE_DIGITS = 10;

const COLUMNS =
  'id, pair, side, amount, avg_price, total, total_eur, filled_at';

/** A conversion is a sale of one coin and a purchase of the other, priced in euros. */
function tradeOf(asset, {id, pair, filledAt, ...order}) {
  const {asset: first, currency} = splitPair(pair);
  if (!isConversion(pair)) {
    const {side, amount, avgPrice: price} = order;
    return {id, side, amount, price, currency, filledAt};
  }
  const [side, amount] =
    first === asset ? ['sell', order.amount] : ['buy', order.total];
  const price = roundPrice(
    Decimal(order.totalEur)
      .div(amount)
      .precision(PRICE_DIGITS, Decimal.ROUND_HALF_UP),
  );
  return {id, side, amount, price, currency: 'EUR', filledAt};
}

/** What the user's newest filled orders did to one coin, in the order in which they filled. */
export async function listTrades(db, userId, asset) {
  const orders = await db.query(
    `SELECT ${COLUMNS} FROM (
       SELECT ${COLUMNS} FROM unnest($2::text[]) AS wanted, LATERAL (
         SELECT ${COLUMNS} FROM orders WHERE user_id = $1 AND pair = wanted AND status = 'filled'
         ORDER BY id DESC LIMIT $3) AS of_pair
       ORDER BY id DESC LIMIT $3) AS newest
     ORDER BY filled_at, id`,
    [userId, pairsWith(asset), MOST_TRADES],
  );
  return orders.map(order => tradeOf(asset, order));
}
