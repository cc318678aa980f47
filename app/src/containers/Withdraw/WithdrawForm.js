import {ALL_SYMBOLS, isFiat} from '@exchange/core/assets';
import {withdrawalAmountProblem} from '@exchange/core/withdrawals';
import {useSelector} from 'react-redux';
import {AmountField, Card, ValueRow} from '../../components';
import {AssetChoice} from '../../components/AssetChoice';
import {usePrint} from '../../hooks/usePrint';
import {selectBalances} from '../../store/portfolio';
import {AddressFields} from './AddressFields';
import {Net} from './Summary';
import {WalletChoice} from './WalletChoice';

export function WithdrawForm({form}) {
  const print = usePrint();
  const balances = useSelector(selectBalances);
  const {asset, amount, available, held} = form;
  const hasNet = amount && !withdrawalAmountProblem(amount, asset);
  const detailOf = symbol =>
    held.includes(symbol)
      ? `${print.amount(balances[symbol].available, symbol)} available`
      : symbol;
  return (
    <>
      <AssetChoice
        symbols={[...new Set([...held, ...ALL_SYMBOLS])]}
        detailOf={detailOf}
        value={asset}
        onChange={form.chooseAsset}
      />
      {isFiat(asset) ? (
        <WalletChoice form={form} />
      ) : (
        <AddressFields key={asset} form={form} />
      )}
      <AmountField
        {...form.field('amount')}
        label="Amount"
        asset={asset}
        problem={form.amountProblem}
        onMax={available && form.takeAll}
      />
      <Card>
        <ValueRow
          label="Available"
          value={available ?? '—'}
          asset={available && asset}
        />
        <Net asset={asset} amount={hasNet ? amount : undefined} />
      </Card>
    </>
  );
}
