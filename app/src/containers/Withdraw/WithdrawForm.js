import {ALL_SYMBOLS, isFiat} from '@exchange/core/assets';
import {formatAmount} from '@exchange/core/format';
import {withdrawalAmountProblem} from '@exchange/core/withdrawals';
import {useSelector} from 'react-redux';
import {AmountField, Card, ValueRow} from '../../components';
import {AssetChoice} from '../../components/AssetChoice';
import {useMask} from '../../hooks/useMask';
import {selectBalances} from '../../store/portfolio';
import {formatShortAmount} from '../../utils/amounts';
import {AddressFields} from './AddressFields';
import {Net} from './Summary';
import {WalletChoice} from './WalletChoice';

export function WithdrawForm({form}) {
  const mask = useMask();
  const balances = useSelector(selectBalances);
  const {asset, amount, available, held} = form;
  const hasNet = amount && !withdrawalAmountProblem(amount, asset);
  const detailOf = symbol =>
    held.includes(symbol)
      ? `${mask(formatShortAmount(balances[symbol].available, symbol))} available`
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
          value={available ? mask(formatAmount(available, asset)) : '—'}
        />
        <Net asset={asset} amount={hasNet ? amount : undefined} />
      </Card>
    </>
  );
}
