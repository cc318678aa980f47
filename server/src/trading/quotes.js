import {splitPair} from '@exchange/core/assets';
import {
  INSUFFICIENT_BALANCE,
  QUOTE_LIFETIME_MS,
  fundsNeeded,
  orderProblem,
} from '@exchange/core/limits';
import {priceTrade} from '@exchange/core/pricing';
import {v7 as newId} from 'uuid';
import {batched} from '../platform/database/batched.js';
import {
  conflict,
  invalid,
  notFound,
  unprocessable,
} from '../platform/errors.js';
import {assertAmount} from '../platform/schemas.js';
import {inEuros} from './inEuros.js';
import {createQuoteTokens} from './quoteTokens.js';

const FUNDS_SUFFICE = `
  SELECT (
    SELECT available >= (need->>'amount')::numeric FROM balances
    WHERE user_id = (need->>'userId')::uuid AND asset = need->>'asset'
  ) AS suffice
  FROM jsonb_array_elements($1::text::jsonb) WITH ORDINALITY AS needs(need, place)
  ORDER BY place`;

export const quoteExpired = () =>
  conflict('quote_expired', 'This price has expired. Get a new quote.');

const amountFieldOf = ({amount}) =>
  amount === undefined ? 'fiatAmount' : 'amount';

function assertWellFormed(request) {
  const {pair, side, payMethod, amount, fiatAmount} = request;
  if ((amount === undefined) === (fiatAmount === undefined)) {
    throw invalid('Give either amount or fiatAmount.', 'amount');
  }
  const field = amountFieldOf(request);
  const {asset, currency} = splitPair(pair);
  const unit = field === 'amount' ? asset : currency;
  assertAmount({asset: unit, amount: request[field]}, field);
  if (side === 'sell' && payMethod !== 'balance') {
    throw invalid('A sale is paid into your cash balance.', 'payMethod');
  }
}

export function createQuotes({db, clock, secrets, market, payments}) {
  const tokens = createQuoteTokens(secrets.key('quotes'));

  const readFunds = batched(needs =>
    db.query(FUNDS_SUFFICE, [JSON.stringify(needs)]),
  );

  async function fundsProblem(userId, trade) {
    const needed = fundsNeeded(trade);
    if (!needed) return undefined;
    const {suffice} = await readFunds({userId, ...needed});
    return suffice ? undefined : INSUFFICIENT_BALANCE;
  }

  /** Reserves nothing: funds and the card cap are checked again by the order. */
  async function create(userId, request) {
    assertWellFormed(request);
    const {pair, side, payMethod, amount, fiatAmount} = request;
    const {asset, currency} = splitPair(pair);
    market.assertTradable(asset);
    const expiresAt = new Date(clock.now() + QUOTE_LIFETIME_MS).toISOString();
    const price = market.freshPrice(pair);
    const quote = {
      id: newId(),
      userId,
      pair,
      side,
      payMethod,
      expiresAt,
      ...priceTrade({pair, side, payMethod, price, amount, fiatAmount}),
    };

    const problem = orderProblem(quote) ?? (await fundsProblem(userId, quote));
    if (problem) throw unprocessable(problem, amountFieldOf(request));
    if (payMethod === 'card') {
      await payments.cardCap.check(db, {userId, amount: quote.total, currency});
    }

    Object.assign(quote, inEuros(quote, currency, market.rate()?.GBP));
    return {
      token: tokens.sign(quote),
      expiresInMs: QUOTE_LIFETIME_MS,
      ...quote,
    };
  }

  /** The quote in a token, expired or not. */
  function read(userId, token) {
    const quote = tokens.read(token);
    if (quote.userId !== userId) throw notFound('quote');
    return quote;
  }

  return {create, read};
}
