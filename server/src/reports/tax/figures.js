import {CRYPTO_SYMBOLS, splitPair} from '@exchange/core/assets';
import {INSUFFICIENT_BALANCE, QUOTE_LIFETIME_MS} from '@exchange/core/limits';
import {Decimal} from '@exchange/core/money';
import {isTimeZone} from '@exchange/core/schedule';
import {createCalendar, dayText} from '@exchange/core/tax/calendar';
import {
  TAX_METHODS,
  defaultTaxMethod,
  taxYearOf,
} from '@exchange/core/tax/methods';
import {createTaxReport} from '@exchange/core/tax/report';
import {createSalePreview} from '@exchange/core/tax/salePreview';
import {invalid, unprocessable} from '../../platform/errors.js';
import {inBothCurrencies} from '../../trading/valuation.js';
import {BATCH_SIZE} from '../pacing.js';

function rulesFor(
  {country},
  {method = defaultTaxMethod(country), timeZone = 'UTC'},
) {
  if (!isTimeZone(timeZone))
    throw invalid('Give a time zone such as Europe/Berlin.', 'timeZone');
  return {method, timeZone: TAX_METHODS[method].timeZone ?? timeZone};
}

/** The tax years in which an account has existed. */
function yearsOf({createdAt}, {method, timeZone}, nowMs) {
  const {dayOf} = createCalendar(method, timeZone);
  const yearAt = time => taxYearOf(method, dayText(dayOf(time)));
  return {firstYear: yearAt(createdAt), currentYear: yearAt(nowMs)};
}

/** Runs core's tax rules over the history of a request's user. */
export function createFigures({db, clock, market, trading, portfolio, paced}) {
  const movementsFor = (request, wanted) =>
    paced(
      request,
      portfolio.movementsOf(db, request.user.id, {
        ...wanted,
        batchSize: BATCH_SIZE,
      }),
    );

  async function reportFor(request) {
    const {user, query} = request;
    const rules = rulesFor(user, query);
    const years = yearsOf(user, rules, clock.now());
    const terms = {...rules, ...years, year: query.year ?? years.currentYear};
    const report = createTaxReport({...terms, nowMs: clock.now()});
    const to = new Date(report.untilMs).toISOString();
    for await (const batch of movementsFor(request, {
      assets: CRYPTO_SYMBOLS,
      to,
    }))
      report.add(batch);
    const {disposals, ...totals} = report.finish();
    const summary = {...terms, ...totals, disposalCount: disposals.length};
    return {summary, disposals};
  }

  /** As things stood when the quote was made. */
  async function previewFor(request) {
    const {user, body} = request;
    const quote = trading.quotes.read(user.id, body.quoteToken);
    if (quote.side !== 'sell')
      throw invalid(
        'Only a sale or a conversion realises a gain.',
        'quoteToken',
      );
    const values = inBothCurrencies(quote, market.rate());
    const {asset} = splitPair(quote.pair);
    const preview = createSalePreview(rulesFor(user, body));
    const time = Date.parse(quote.expiresAt) - QUOTE_LIFETIME_MS;
    const to = new Date(time + 1).toISOString();
    let last;
    for await (const batch of movementsFor(request, {assets: [asset], to})) {
      preview.add(batch);
      last = batch.at(-1);
    }
    if (Decimal(last?.balance ?? 0).lt(quote.amount))
      throw unprocessable(INSUFFICIENT_BALANCE);
    return preview.finish({
      time,
      asset,
      amount: quote.amount,
      value: {EUR: values.totalEur, GBP: values.totalGbp},
      fee: {EUR: values.feeEur, GBP: values.feeGbp},
    });
  }

  return {reportFor, previewFor};
}
