import {formatAmount, formatFiat} from '@exchange/core/format';
import {
  MATCH_RULES,
  TAX_METHODS,
  taxYearName,
} from '@exchange/core/tax/methods';
import {STYLES, createPages} from './pdfPages.js';

const TITLES = ['Date', 'Sold, and matched with', 'Proceeds', 'Cost', 'Gain'];

// A PDF's built-in fonts have Western European letters only, and no true minus.
const isPrintable = text => /^[ -~\u00a0-\u00ff]*$/.test(text);
const withDash = text => text.replace('−', '–');

function writeSummary(pages, report, {cash, dayOf}) {
  const {email, method, timeZone, from, to, madeAt} = report;
  const lastDay = dayOf(Date.parse(to) - 1);
  for (const fact of [
    ['Account', isPrintable(email) ? email : report.userId],
    ['Period', `${dayOf(from)} to ${lastDay} (${timeZone})`],
    ['Method', TAX_METHODS[method].name],
    ['Made on', dayOf(madeAt)],
  ]) {
    pages.line(fact);
  }
  pages.skip(12);
  pages.line(['Summary'], STYLES.section);
  const total = (label, figure, style) =>
    pages.line([label, '', '', '', figure], style);
  total('Disposals', String(report.disposalCount));
  total('Proceeds', cash(report.proceeds));
  total('Costs, fees included', cash(report.costs));
  total('Gains', cash(report.gains));
  total('Losses', cash(report.losses));
  pages.rule();
  total('Net gain', cash(report.net), STYLES.strong);
  if (report.netHeldOverAYear)
    total(
      'Of which on coins held for over a year',
      cash(report.netHeldOverAYear),
    );
  pages.skip(6);
  report.notes.forEach(pages.paragraph);
}

function writeDisposal(pages, disposal, {cash, dayOf}) {
  const {time, asset, amount, proceeds, cost, gain, fee} = disposal;
  const detail = (words, figure) =>
    pages.line(['', words, '', figure], STYLES.small);
  pages.makeRoom(STYLES.strong.height + 3 * STYLES.small.height);
  pages.line(
    [
      dayOf(time),
      formatAmount(amount, asset),
      ...[proceeds, cost, gain].map(cash),
    ],
    STYLES.strong,
  );
  for (const match of disposal.matches) {
    const words = [
      `${MATCH_RULES[match.rule]}: ${formatAmount(match.amount, asset)}`,
      match.acquiredOn && `acquired ${dayOf(match.acquiredOn, 'UTC')}`,
      match.isOverAYear && 'over a year',
    ];
    detail(words.filter(Boolean).join(', '), cash(match.cost));
  }
  detail('Fee on the sale', cash(fee));
  if (disposal.isProvisional) detail('Provisional');
  if (disposal.needsCost)
    detail('Includes deposited coins that have no cost yet');
  pages.rule();
}

function printersFor({currency, timeZone}) {
  const formats = {};
  const formatIn = zone =>
    (formats[zone] ??= new Intl.DateTimeFormat('en-GB', {
      dateStyle: 'medium',
      timeZone: zone,
    }));
  return {
    cash: sum => withDash(formatFiat(sum, currency)),
    dayOf: (time, zone = timeZone) => formatIn(zone).format(new Date(time)),
  };
}

export async function writeTaxReport(report, batches, stream) {
  const title = `Tax report ${taxYearName(report.method, report.year)}`;
  const pages = createPages(stream, title);
  const print = printersFor(report);
  pages.line([title], STYLES.title);
  writeSummary(pages, report, print);

  function writeTitles() {
    pages.line(TITLES, STYLES.small);
    pages.rule();
  }

  if (report.disposalCount > 0) {
    pages.skip(14);
    pages.line(['Disposals'], STYLES.section);
    writeTitles();
    pages.startEachWith(writeTitles);
  }
  for await (const disposals of batches)
    for (const disposal of disposals) writeDisposal(pages, disposal, print);
  pages.end();
}
