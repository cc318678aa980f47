import {createCalendar, dayText} from '@exchange/core/tax/calendar';
import {MATCH_RULES} from '@exchange/core/tax/methods';
import {csvOf} from '../files.js';

const COLUMNS = [
  'date',
  'time',
  'asset',
  'amount',
  'currency',
  'proceeds',
  'cost',
  'fee_in_cost',
  'gain',
  'provisional',
  'needs_cost',
  'matched_with',
  'reference',
];

const wordsFor = ({rule, amount, cost, acquiredOn, isOverAYear}) =>
  [
    `${MATCH_RULES[rule]}: ${amount} for ${cost}`,
    acquiredOn && `on ${acquiredOn}`,
    isOverAYear && '(over a year)',
  ]
    .filter(Boolean)
    .join(' ');

const yesOrNo = isSo => (isSo ? 'yes' : 'no');

/** A line for each disposal, so that the columns sum to the report's totals. */
export function taxReportCsv({method, timeZone, currency}, batches) {
  const {dayOf} = createCalendar(method, timeZone);
  const lineOf = disposal => [
    dayText(dayOf(disposal.time)),
    disposal.time,
    disposal.asset,
    disposal.amount,
    currency,
    disposal.proceeds,
    disposal.cost,
    disposal.fee,
    disposal.gain,
    yesOrNo(disposal.isProvisional),
    yesOrNo(disposal.needsCost),
    disposal.matches.map(wordsFor).join('; '),
    disposal.reference,
  ];
  return csvOf({columns: COLUMNS, batches, linesOf: each => [lineOf(each)]});
}
