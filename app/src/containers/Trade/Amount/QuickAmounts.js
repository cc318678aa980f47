import {FIAT} from '@exchange/core/assets';
import {formatRate} from '@exchange/core/format';
import {Decimal, roundDown} from '@exchange/core/money';
import {shallowEqual} from 'react-redux';
import {Chip, Row} from '../../../components';

const SUMS = ['50', '100', '250', '500'];
const SHARES = ['0.25', '0.5', '0.75'];

function choicesOf({side, asset, currency, payMethod, available = '0'}) {
  const isEmpty = Decimal(available).isZero();
  if (side === 'sell') {
    const shares = SHARES.map(share => ({
      label: formatRate(share),
      pinned: {amount: roundDown(Decimal(available).times(share), asset)},
      disabled: isEmpty,
    }));
    return [
      ...shares,
      {label: 'Max', pinned: {amount: available}, disabled: isEmpty},
    ];
  }
  const sums = SUMS.map(sum => ({
    label: FIAT[currency].sign + sum,
    pinned: {fiatAmount: sum},
  }));
  if (payMethod !== 'balance') return sums;
  return [
    ...sums.slice(0, -1),
    {label: 'Max', pinned: {fiatAmount: available}, disabled: isEmpty},
  ];
}

/** Round sums for a purchase, shares of the holding for a sale, and Max. */
export function QuickAmounts({form}) {
  return (
    <Row wrap style={{rowGap: 0}}>
      {choicesOf(form).map(({label, pinned, disabled}) => (
        <Chip
          key={label}
          quiet
          label={label}
          disabled={disabled}
          selected={shallowEqual(pinned, form.wanted)}
          onPress={() => form.change({pinned, text: ''})}
          style={{flexGrow: 1}}
        />
      ))}
    </Row>
  );
}
