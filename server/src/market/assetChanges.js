import {roundFiat} from '@exchange/core/money';
import {invalid} from '../platform/errors.js';
import {BOOLEAN, DECIMAL, assertAmount} from '../platform/schemas.js';

export const ASSET_CHANGES = {
  enabled: BOOLEAN,
  bandPct: {...DECIMAL, type: ['number', 'string']},
  maxOrder: DECIMAL,
  maxPosition: DECIMAL,
};
const WIDEST_BAND_PCT = 50;

function readAssetChange(symbol, field, value) {
  if (symbol === 'GBP' && field !== 'maxPosition') {
    throw invalid('Pounds have only a largest position.', field);
  }
  if (field === 'enabled') return value;
  if (field === 'bandPct') {
    if (value > 0 && value <= WIDEST_BAND_PCT) return Number(value);
    throw invalid(`Give a band above 0 and up to ${WIDEST_BAND_PCT}%.`, field);
  }
  assertAmount({asset: 'EUR', amount: value}, field);
  return roundFiat(value);
}

/** The changes in a request's body, as they are stored. */
export function readAssetChanges(symbol, body) {
  const fields = Object.keys(ASSET_CHANGES);
  const given = fields.filter(field => field in body);
  if (given.length === 0) throw invalid(`Give any of ${fields.join(', ')}.`);
  return Object.fromEntries(
    given.map(field => [field, readAssetChange(symbol, field, body[field])]),
  );
}
