import {CRYPTO_SYMBOLS} from '@exchange/core/assets';
import {Decimal, roundAmount} from '@exchange/core/money';
import {v7 as newId} from 'uuid';

const LEAST_OFFLINE_SHARE = '0.95';

function lineOf(asset, owed, {cold = '0', hot = '0', countedAt = null} = {}) {
  const held = Decimal(cold).plus(hot);
  const missing = Decimal.max(Decimal(owed).minus(held), 0);
  const flags = [];
  if (missing.gt(0)) flags.push('shortfall');
  if (held.times(LEAST_OFFLINE_SHARE).gt(cold))
    flags.push('too_little_offline');
  return {
    asset,
    owed: roundAmount(owed, asset),
    cold: roundAmount(cold, asset),
    hot: roundAmount(hot, asset),
    shortfall: roundAmount(missing, asset),
    offlinePercent: held.isZero()
      ? null
      : Decimal(cold).times(100).div(held).toFixed(2),
    countedAt,
    flags,
  };
}

/** Sets what customers are owed against the coins that staff have counted. */
export function createReserves({db, clock, ledger}) {
  async function report() {
    const debts = await ledger.totalsOwed(db);
    const counts = await db.query(
      'SELECT DISTINCT ON (asset) asset, cold, hot, counted_at FROM reserve_counts ORDER BY asset, id DESC',
    );
    const items = CRYPTO_SYMBOLS.map(asset => {
      const isThis = row => row.asset === asset;
      return lineOf(
        asset,
        debts.find(isThis)?.owed ?? '0',
        counts.find(isThis),
      );
    });
    return {ok: items.every(({flags}) => flags.length === 0), items};
  }

  async function record({asset, cold, hot}) {
    await db.query(
      'INSERT INTO reserve_counts (id, asset, cold, hot, counted_at) VALUES ($1, $2, $3, $4, $5)',
      [newId(), asset, cold, hot, new Date(clock.now())],
    );
    return (await report()).items.find(line => line.asset === asset);
  }

  return {report, record};
}
