import {assetOf} from '@exchange/core/assets';
import {returnOn} from '@exchange/core/performance';
import {amountHeld} from '@exchange/core/portfolio';
import {UNKNOWN} from '../../hooks/useValuation';

/**
 * What a card or a row shows of a valued coin. Each is text or a number, so that a
 * tick redraws only the holding that it moved.
 */
export function figuresOf(coin, {print, show, showSigned}) {
  const {asset, performance, ticker} = coin;
  const profit = returnOn([performance]);
  const value = coin.value === null ? 'No price' : show(coin.value);
  const amount = print.amount(amountHeld(coin), asset);
  return {
    asset,
    label: `${assetOf(asset).name} holding, ${value}, ${amount}`,
    value,
    amount,
    dayPct: ticker?.change24hPct,
    profit: profit ? showSigned(profit.amount) : UNKNOWN,
    profitPct: profit?.percent,
    direction: Math.sign(profit?.amount ?? 0),
    isEstimate: coin.costIsEstimate,
  };
}
