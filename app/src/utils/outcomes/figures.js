import {splitPair} from '@exchange/core/assets';

export const UNCHARGED = {
  instead: {label: 'Nothing was charged'},
  isRepeatable: true,
};

/** The cash of an order, or the amount of a transfer. */
export const sumOf = ({amount, asset, pair, total}) =>
  pair
    ? {value: total, asset: splitPair(pair).currency}
    : {value: amount, asset};
