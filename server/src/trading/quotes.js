import {splitPair} from '@exchange/core/assets';
import {
  INSUFFICIENT_BALANCE,
  QUOTE_LIFETIME_MS,
  fundsNeeded,
  orderProblem,
} from '@exchange/core/limits';
import {Decimal} from '@exchange/core/money';
import {priceTrade} from '@exchange/core/pricing';
import {v7 as newId} from 'uuid';
import {invalid, notFound, unprocessable} from '../platform/errors.js';
import {assertAmount} from '../platform/schemas.js';
import {createQuoteTokens} from './quoteTokens.js';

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

export function createQuotes({
  db,
  clock,
  secrets,
  market,
  ledger,
  payments,
  admit,
}) {
  const tokens = createQuoteTokens(secrets.key('quotes'));

  /** Reserves nothing: funds and limits are checked again by the order. */
  async function create(user, request) {
    assertWellFormed(request);
    const {pair, side, payMethod, amount, fiatAmount} = request;
    const {asset, currency} = splitPair(pair);
    const userId = user.id;
    const available =
      payMethod === 'balance'
        ? await ledger.availableOf({
            userId,
            asset: side === 'buy' ? currency : asset,
          })
        : undefined;

    market.assertTradable(asset);
    const price = market.freshPrice(pair);
    const terms = {pair, side, payMethod, fiatAmount};
    const quote = {
      id: newId(),
      userId,
      expiresAt: new Date(clock.now() + QUOTE_LIFETIME_MS).toISOString(),
      ...terms,
      ...priceTrade({...terms, price, amount, available}),
    };

    const problem =
      orderProblem(quote, {
        maxOrderEur: market.limitsOf(asset).maxOrder,
        gbpRate: market.rate()?.GBP,
      }) ??
      (available && Decimal(available).lt(fundsNeeded(quote).amount)
        ? INSUFFICIENT_BALANCE
        : undefined);
    if (problem) throw unprocessable(problem, amountFieldOf(request));
    const {values} = await admit(db, quote, user);
    if (payMethod === 'card') {
      await payments.cardCap.check(db, {userId, amount: quote.total, currency});
    }

    const token = tokens.sign(quote);
    return {token, expiresInMs: QUOTE_LIFETIME_MS, ...quote, ...values};
  }

  /** The quote in a token, expired or not. */
  function read(userId, token) {
    const quote = tokens.read(token);
    if (quote.userId !== userId) throw notFound('quote');
    return quote;
  }

  return {create, read};
}
