import {ALL_SYMBOLS, CURRENCIES, isFiat} from '@exchange/core/assets';
import {Decimal} from '@exchange/core/money';
import {
  describeHold,
  describeKept,
  describePause,
} from '@exchange/core/withdrawalLimits';
import {
  EMAIL_UNCONFIRMED,
  withdrawalAmountProblem,
} from '@exchange/core/withdrawals';
import {useSelector} from 'react-redux';
import {AmountField, Card, Notice, Text} from '../../components';
import {AssetChoice} from '../../components/AssetChoice';
import {UnconfirmedEmail} from '../../components/UnconfirmedEmail';
import {LockedFunds} from '../../components/LockedFunds';
import {usePrint} from '../../hooks/usePrint';
import {selectBalances} from '../../store/portfolio';
import {AddressFields} from './AddressFields';
import {CashDestination} from './CashDestination';
import {Net, SumRow} from './Summary';

function HoldNotice({limits, available}) {
  const print = usePrint();
  const isInTheWay = Decimal(limits.hold.free).lt(available ?? 0);
  return (
    <Notice icon="clock-outline" title="Card money is on hold">
      {print.sentence((isInTheWay ? describeHold : describeKept)(limits))}
    </Notice>
  );
}

export function WithdrawForm({form}) {
  const print = usePrint();
  const balances = useSelector(selectBalances);
  const {asset, amount, available, held, limits} = form;
  const hasNet = amount && !withdrawalAmountProblem(amount, asset);
  const detailOf = symbol =>
    held.includes(symbol)
      ? `${print.amount(balances[symbol].available, symbol)} available`
      : symbol;
  return (
    <>
      {form.needsEmail && (
        <>
          <Text>{EMAIL_UNCONFIRMED.message}</Text>
          <UnconfirmedEmail />
        </>
      )}
      {limits?.pausedUntil && (
        <Notice tone="warning" title="Withdrawals are on hold">
          {describePause(limits)}
        </Notice>
      )}
      <AssetChoice
        symbols={[...new Set([...CURRENCIES, ...held, ...ALL_SYMBOLS])]}
        detailOf={detailOf}
        value={asset}
        onChange={form.chooseAsset}
      />
      {isFiat(asset) ? (
        <CashDestination asset={asset} cash={form.cash} />
      ) : (
        <AddressFields key={asset} form={form} />
      )}
      {limits?.hold && !limits.pausedUntil && (
        <HoldNotice {...{limits, available}} />
      )}
      <AmountField
        {...form.field('amount')}
        label="Amount"
        asset={asset}
        problem={value => {
          const problem = form.problemWith(value);
          return problem && print.sentence(problem.message);
        }}
        onMax={available && form.takeAll}
      />
      <LockedFunds asset={asset} />
      <Card>
        <SumRow label="Available" value={available} asset={asset} />
        <Net asset={asset} amount={hasNet ? amount : undefined} />
      </Card>
    </>
  );
}
