import {isFiat} from '@exchange/core/assets';
import {METHOD_NAMES} from '@exchange/core/pricing';
import {netWithdrawal, withdrawalFee} from '@exchange/core/withdrawals';
import {View} from 'react-native';
import {Card, Divider, Stack, Text, ValueRow} from '../../components';
import {space} from '../../styles';

/** The fee, and what is left of `amount` after it. */
export const Net = ({asset, amount, unhidden = true}) => (
  <>
    <ValueRow label="Fee" value={withdrawalFee(asset)} asset={asset} unhidden />
    <ValueRow
      strong
      label={isFiat(asset) ? 'You get' : 'Recipient gets'}
      value={amount ? netWithdrawal(amount, asset) : '—'}
      asset={amount && asset}
      unhidden={unhidden}
    />
  </>
);

/** A withdrawal, or the draft of one. The address is shown whole, to be checked. */
export function Summary({
  of: {id, asset, amount, address, memo, method},
  children,
}) {
  // A draft has to be read before it is confirmed.
  const unhidden = !id;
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
          <ValueRow label="Amount" value={amount} {...{asset, unhidden}} />
          <Net {...{asset, amount, unhidden}} />
          {children}
        </View>
      </Stack>
    </Card>
  );
}
