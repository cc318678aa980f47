import {isFiat, pairOf} from '@exchange/core/assets';
import {Decimal} from '@exchange/core/money';
import {METHOD_NAMES} from '@exchange/core/pricing';
import {netWithdrawal, withdrawalFee} from '@exchange/core/withdrawals';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {Card, Divider, Stack, Text, ValueRow} from '../../components';
import {usePrint} from '../../hooks/usePrint';
import {selectIsStale, selectTicker} from '../../store/market';
import {selectDisplayCurrency} from '../../store/session';
import {space} from '../../styles';
import {formatUnhidden} from '../../utils/amounts';

const UNDER_ITS_ROW = {marginTop: -space.xs, marginBottom: space.xs};

/** Nothing for cash, nor without a fresh price. */
function Worth({value, asset, unhidden}) {
  const print = usePrint();
  const currency = useSelector(selectDisplayCurrency);
  const pair = pairOf(asset, currency);
  const price = useSelector(state =>
    selectIsStale(state, pair) ? undefined : selectTicker(state, pair)?.last,
  );
  if (!price) return null;
  const format = unhidden ? formatUnhidden : print.amount;
  return (
    <Text variant="small" color="muted" align="right" style={UNDER_ITS_ROW}>
      {`About ${format(Decimal(value).times(price), currency)}`}
    </Text>
  );
}

/** An amount, if it is known, with what it is worth now unless it `isPast`. */
export const SumRow = ({value, asset, unhidden, isPast, ...row}) => (
  <View>
    <ValueRow
      {...row}
      value={value ?? '—'}
      asset={value && asset}
      unhidden={unhidden}
    />
    {value && !isPast && <Worth {...{value, asset, unhidden}} />}
  </View>
);

/** The fee, and what is left of `amount` after it. */
export const Net = ({asset, amount, isPast, unhidden = true}) => (
  <>
    <SumRow
      unhidden
      label="Fee"
      value={withdrawalFee(asset)}
      {...{asset, isPast}}
    />
    <SumRow
      strong
      label={isFiat(asset) ? 'You get' : 'Recipient gets'}
      value={amount && netWithdrawal(amount, asset)}
      {...{asset, unhidden, isPast}}
    />
  </>
);

function destinationOf({asset, method, address, wallet}) {
  if (!isFiat(asset)) return {label: 'To address', name: address};
  if (method === 'card') return {label: 'To', name: 'Your card, as a refund'};
  return {
    label: `To your ${METHOD_NAMES[method]} wallet`,
    name: wallet ?? address,
  };
}

/** A withdrawal, or the draft of one. The address is shown whole, to be checked. */
export function Summary({of: withdrawal, children}) {
  const {id, asset, amount, memo, status, decidedAt} = withdrawal;
  const {label, name} = destinationOf(withdrawal);
  // A draft has to be read before it is confirmed.
  const shown = {asset, unhidden: !id, isPast: Boolean(decidedAt)};
  return (
    <Card>
      <Stack gap={space.s}>
        <Stack gap={space.xxs}>
          <Text variant="small" color="muted">
            {label}
          </Text>
          <Text weight="semibold" selectable>
            {name}
          </Text>
          {memo && <ValueRow label="Memo / tag" value={memo} />}
        </Stack>
        <Divider />
        <View>
          {status === 'rejected' ? (
            <SumRow
              label="Returned to your balance"
              value={amount}
              {...shown}
            />
          ) : (
            <>
              <SumRow label="Amount" value={amount} {...shown} />
              <Net amount={amount} {...shown} />
            </>
          )}
          {children}
        </View>
      </Stack>
    </Card>
  );
}
