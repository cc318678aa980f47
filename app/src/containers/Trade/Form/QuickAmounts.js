import {formatRate, formatRounded} from '@exchange/core/format';
import {Decimal, roundDown} from '@exchange/core/money';
import {shallowEqual} from 'react-redux';
import {Chip, Row} from '../../../components';
import {MAX} from '../../../store/trade';

const SUMS = ['50', '100', '250', '500'];
const SHARES = ['0.25', '0.5', '0.75'];

function choicesOf({mode, side, asset, currency, payMethod, available = '0'}) {
  const disabled = Decimal(available).isZero();
  // Naming the method keeps an empty balance in another currency from passing Max to the card.
  const max = {
    label: 'Max',
    pinned: MAX,
    ...(mode === 'now' && {payMethod: 'balance'}),
    disabled,
  };
  if (side === 'sell') {
    const shares = SHARES.map(share => ({
      label: formatRate(share),
      pinned: {amount: roundDown(Decimal(available).times(share), asset)},
      disabled,
    }));
    return [...shares, {label: 'Max', pinned: MAX, disabled}];
  }
  const sums = SUMS.map(sum => ({
    label: formatRounded(sum, currency),
    pinned: {fiatAmount: sum},
  }));
  const hasMax = payMethod === 'balance' && mode !== 'plan';
  return hasMax ? [...sums.slice(0, -1), max] : sums;
}

/** Round sums for a purchase, shares of the holding for a sale, and Max. */
export function QuickAmounts({form}) {
  return (
    <Row wrap style={{rowGap: 0}}>
      {choicesOf(form).map(({label, disabled, ...choice}) => (
        <Chip
          key={label}
          quiet
          label={label}
          disabled={disabled}
          selected={shallowEqual(choice.pinned, form.pinned ?? form.wanted)}
          onPress={() => form.change({...choice, text: ''})}
          style={{flexGrow: 1}}
        />
      ))}
    </Row>
  );
}
