import {isFiat} from '@exchange/core/assets';
import {formatAmount} from '@exchange/core/format';
import {METHOD_NAMES} from '@exchange/core/pricing';
import {netWithdrawal, withdrawalFee} from '@exchange/core/withdrawals';
import {Card, Divider, Stack, Text, ValueRow} from '../../components';
import {space} from '../../styles';

/** A withdrawal, or the draft of one. The address is shown whole, to be checked. */
export function Summary({
  of: {asset, amount, address, memo, method},
  children,
}) {
  return (
    <Card>
      <Stack gap={space.xxs}>
        <Text variant="small" color="muted">
          {isFiat(asset) ? 'To' : 'To address'}
        </Text>
        <Text weight="semibold" selectable>
          {isFiat(asset) ? `Your ${METHOD_NAMES[method]} wallet` : address}
        </Text>
      </Stack>
      {memo && <ValueRow label="Memo / tag" value={memo} />}
      <Divider />
      <ValueRow label="Amount" value={formatAmount(amount, asset)} />
      <ValueRow label="Fee" value={formatAmount(withdrawalFee(asset), asset)} />
      <ValueRow
        strong
        label="Recipient gets"
        value={formatAmount(netWithdrawal(amount, asset), asset)}
      />
      {children}
    </Card>
  );
}
