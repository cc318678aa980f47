// What the commands share. Output is JSON, so that scripts can read it and
// customers' text cannot drive a terminal.
import {ALL_SYMBOLS, decimalsOf} from '@exchange/core/assets';
import {parseDecimal} from '@exchange/core/parseAmount';
import {Argument, Option} from 'commander';
import {callOps} from './client.js';

export const print = result => console.log(JSON.stringify(result, null, 2));

/** A path whose values stay inside their own segments: path`/ops/kyc/${id}`. */
export const path = (strings, ...values) =>
  String.raw(strings, ...values.map(encodeURIComponent));

export const withQuery = (route, query) =>
  `${route}?${new URLSearchParams(query)}`;

export const send = async (...request) => print(await callOps(...request));

/** Prints every page of a list, as one array. */
export async function list(route, filters) {
  const items = [];
  let cursor;
  do {
    const query = {...filters, ...(cursor && {cursor})};
    const page = await callOps('GET', withQuery(route, query));
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  print(items);
}

/** Prints a report, and fails unless it is `ok`, so that a scheduler can watch it. */
export async function check(route) {
  const report = await callOps('GET', route);
  print(report);
  if (!report.ok) process.exitCode = 1;
}

export const statusOption = statuses =>
  new Option('--status <status>', 'which ones to list')
    .choices(statuses)
    .default(statuses[0]);

/** Chain explorers print decimal points, so "1.234" reads as printed. */
export function amountOf(text, asset, {allowZero} = {}) {
  const {value, error} = parseDecimal(text, {
    unit: asset,
    decimals: decimalsOf(asset),
    decimalMark: text.includes('.') ? '.' : undefined,
    allowZero,
  });
  if (error)
    throw new Error(`"${text}" is not an amount of ${asset}: ${error}`);
  return value;
}

export function assetArgument(symbols = ALL_SYMBOLS) {
  const argument = new Argument('<asset>', 'its symbol').choices(symbols);
  const choose = argument.parseArg;
  return argument.argParser(text => choose(text.toUpperCase()));
}
