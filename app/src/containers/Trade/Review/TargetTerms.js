import {splitPair} from '@exchange/core/assets';
import {formatRate} from '@exchange/core/format';
import {TRADING_FEE_RATE} from '@exchange/core/pricing';
import {fundsSetAside, priceAtTarget} from '@exchange/core/targets';
import {Receipt, Text, ValueRow} from '../../../components';
import {formatUnhidden} from '../../../utils/amounts';
import {TARGET_LABELS, formatTarget, targetsOf} from '../../../utils/targets';
import {Headline} from '../Quote/Headline';
import {PromiseNote, StopWarning} from './notes';
import {CostNote, Profit} from './Profit';

function AtTarget({terms, name, price}) {
  const {pair, side} = terms;
  const {asset, currency} = splitPair(pair);
  const trade = priceAtTarget(terms, price);
  const received =
    side === 'buy'
      ? formatUnhidden(trade.amount, asset)
      : formatUnhidden(trade.total, currency);
  return (
    <Receipt label="You get about" total={received}>
      <ValueRow
        label={TARGET_LABELS[side][name]}
        value={formatTarget(price, currency)}
      />
      <ValueRow
        label={`Trading fee (${formatRate(TRADING_FEE_RATE)})`}
        value={formatUnhidden(trade.fee, currency)}
      />
      {side === 'sell' && (
        <Profit pair={pair} sale={trade} label="Against your cost" />
      )}
    </Receipt>
  );
}

export function TargetTerms({terms}) {
  const {pair, side, replaces} = terms;
  const funds = fundsSetAside(terms);
  return (
    <>
      <Headline
        label={side === 'buy' ? 'You spend' : 'You sell'}
        asset={splitPair(pair).asset}
        amount={funds.amount}
        unit={funds.asset}
      />
      <PromiseNote order={terms} />
      {targetsOf(terms).map(target => (
        <AtTarget key={target.name} terms={terms} {...target} />
      ))}
      {side === 'sell' && <CostNote pair={pair} />}
      <StopWarning order={terms} />
      <Text variant="small" color="muted">
        {replaces && 'This takes the place of your open order. '}
        It fills while you are away, and you can change or cancel it until then.
      </Text>
    </>
  );
}
