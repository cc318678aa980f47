import {ALL_SYMBOLS, isFiat} from '@exchange/core/assets';
import {formatAmount} from '@exchange/core/format';
import {
  netWithdrawal,
  withdrawalAmountProblem,
  withdrawalFee,
} from '@exchange/core/withdrawals';
import {
  AmountField,
  Button,
  Card,
  Notice,
  Stack,
  ValueRow,
} from '../../components';
import {AssetChoice} from '../../components/AssetChoice';
import {useMask} from '../../hooks/useMask';
import {space} from '../../styles';
import {AddressFields} from './AddressFields';
import {WalletChoice} from './WalletChoice';

export function WithdrawForm({form}) {
  const mask = useMask();
  const {asset, amount, available} = form;
  const hasNet = amount && !withdrawalAmountProblem(amount, asset);
  return (
    <>
      <AssetChoice
        symbols={ALL_SYMBOLS}
        value={asset}
        onChange={form.chooseAsset}
      />
      {isFiat(asset) ? (
        <WalletChoice form={form} />
      ) : (
        <AddressFields key={asset} form={form} />
      )}
      <AmountField
        control={form.control}
        name="amount"
        label="Amount"
        asset={asset}
        problem={form.amountProblem}
        onMax={form.takeAll}
      />
      <Card>
        <ValueRow
          label="Available"
          value={available ? mask(formatAmount(available, asset)) : '—'}
        />
        <ValueRow
          label="Fee"
          value={formatAmount(withdrawalFee(asset), asset)}
        />
        <ValueRow
          strong
          label="Recipient gets"
          value={
            hasNet ? formatAmount(netWithdrawal(amount, asset), asset) : '—'
          }
        />
      </Card>
    </>
  );
}

export function FormActions({form}) {
  return (
    <Stack gap={space.s}>
      {form.refusal && <Notice tone="error">{form.refusal}</Notice>}
      <Button
        label="Review withdrawal"
        disabled={form.offline || (isFiat(form.asset) && !form.wallet)}
        onPress={form.review}
      />
    </Stack>
  );
}
