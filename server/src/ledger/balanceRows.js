import {roundAmount, roundFiat, roundPrice} from '@exchange/core/money';

/** A row of `balances` as the API gives it. Cost, profit and fees are in euros. */
export const balanceOf = row => ({
  userId: row.userId,
  asset: row.asset,
  available: roundAmount(row.available, row.asset),
  locked: roundAmount(row.locked, row.asset),
  version: row.version,
  averageCost: row.averageCost === null ? null : roundPrice(row.averageCost),
  realisedProfit: roundFiat(row.realisedProfit),
  feesPaid: roundFiat(row.feesPaid),
  updatedAt: new Date(row.updatedAt),
});

export const balancesFrame = rows => ({
  type: 'balances',
  balances: rows.map(balanceOf),
});
