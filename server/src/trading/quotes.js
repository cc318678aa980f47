import {pairOf, splitPair} from '@exchange/core/assets';
import {
  conversionProblem,
  conversionRate,
  isConversion,
  priceConversion,
} from '@exchange/core/conversions';
import {
  INSUFFICIENT_BALANCE,
  QUOTE_LIFETIME_MS,
  fundsNeeded,
  orderProblem,
} from '@exchange/core/limits';
import {Decimal, roundFiat} from '@exchange/core/money';
import {priceTrade} from '@exchange/core/pricing';
import {v7 as newId} from 'uuid';
import {invalid, notFound, unprocessable} from '../platform/errors.js';
import {assertAmount} from '../platform/schemas.js';
import {createQuoteTokens} from './quoteTokens.js';
import {limitsFor} from './valuation.js';

const amountFieldOf = ({amount}) =>
  amount === undefined ? 'fiatAmount' : 'amount';

/** A conversion is asked for by its coins, and is a sale from there on. */
function withPair(request) {
  const {from, to} = request;
  if (!from && !to) return request;
  if (request.pair) throw invalid('Give a pair, or from and to.', 'pair');
  if (from === to) throw invalid('Choose two different coins.', 'to');
  if (!request.amount) throw invalid('Give the amount to convert.', 'amount');
  return {...request, pair: pairOf(from, to), side: 'sell'};
}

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
    throw invalid('A sale is paid into your balance.', 'payMethod');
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

  const euroPricesOf = pair =>
    pair.split('-').map(coin => market.freshPrice(pairOf(coin, 'EUR')));

  /** What a quote for this pair would carry as its price now. */
  const marketPrice = pair =>
    isConversion(pair)
      ? conversionRate(...euroPricesOf(pair))
      : market.freshPrice(pair);

  function priceCoins({pair, amount}) {
    const [from, to] = pair.split('-');
    const [fromPrice, toPrice] = euroPricesOf(pair);
    const trade = priceConversion({from, to, amount, fromPrice, toPrice});
    const maxOrderEurOf = coin => market.limitsOf(coin).maxOrder;
    return {trade, problem: conversionProblem(trade, maxOrderEurOf)};
  }

  function priceCash(request, available) {
    const {pair, side, payMethod, amount, fiatAmount} = request;
    const price = market.freshPrice(pair);
    const trade = priceTrade({
      pair,
      side,
      payMethod,
      amount,
      fiatAmount,
      price,
      available,
    });
    const limits = limitsFor(market, pair);
    return {trade, problem: orderProblem({pair, payMethod, ...trade}, limits)};
  }

  /** Reserves nothing: funds and limits are checked again by the order. */
  async function create(user, body) {
    const request = withPair(body);
    assertWellFormed(request);
    const {pair, side, payMethod} = request;
    const fiatAmount = request.fiatAmount && roundFiat(request.fiatAmount);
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
    const price = isConversion(pair) ? priceCoins : priceCash;
    const {trade, problem} = price(request, available);
    const expiresAt = new Date(clock.now() + QUOTE_LIFETIME_MS).toISOString();
    const terms = {userId, pair, side, payMethod, fiatAmount, expiresAt};
    const quote = {id: newId(), ...terms, ...trade};

    const isShort =
      available && Decimal(available).lt(fundsNeeded(quote).amount);
    if (problem || isShort)
      throw unprocessable(
        problem ?? INSUFFICIENT_BALANCE,
        amountFieldOf(request),
      );
    const values = await admit(db, quote, user);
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

  return {create, read, marketPrice};
}
