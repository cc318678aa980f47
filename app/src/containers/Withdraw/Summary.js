import {isFiat} from '@exchange/core/assets';
import {formatAmount} from '@exchange/core/format';
import {METHOD_NAMES} from '@exchange/core/pricing';
import {netWithdrawal, withdrawalFee} from '@exchange/core/withdrawals';
import {View} from 'react-native';
import {Card, Divider, Stack, Text, ValueRow} from '../../components';
import {space} from '../../styles';

/** The fee, and what is left of `amount` after it. */
export const Net = ({asset, amount}) => (
  <>
    <ValueRow label="Fee" value={formatAmount(withdrawalFee(asset), asset)} />
    <ValueRow
      strong
      label={isFiat(asset) ? 'You get' : 'Recipient gets'}
      value={amount ? formatAmount(netWithdrawal(amount, asset), asset) : '—'}
    />
  </>
);

/** A withdrawal, or the draft of one. The address is shown whole, to be checked. */
export function Summary({
  of: {asset, amount, address, memo, method},
  children,
}) {
  return (
    <Card>
      <Stack gap={space.s}>
        <Stack gap={space.xxs}>
          <Text variant="small" color="muted">
            {isFiat(asset) ? 'To' : 'To address'}
          </Text>
          <Text weight="semibold" selectable>
            {isFiat(asset) ? `Your ${METHOD_NAMES[method]} wallet` : address}
          </Text>
          {memo && <ValueRow label="Memo / tag" value={memo} />}
        </Stack>
        <Divider />
        <View>
          <ValueRow label="Amount" value={formatAmount(amount, asset)} />
          <Net asset={asset} amount={amount} />
          {children}
        </View>
      </Stack>
    </Card>
  );
}
