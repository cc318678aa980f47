import {splitPair} from '@exchange/core/assets';
import {Decimal} from '@exchange/core/money';
import {TAX_METHODS} from '@exchange/core/tax/methods';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {Text, ValueRow} from '../../../components';
import {usePrint} from '../../../hooks/usePrint';
import {selectTaxMethod} from '../../../store/preferences';
import {useSaleGainQuery} from '../../../store/tax';
import {formatCalendarDay} from '../../../utils/dates';

function notesOn(preview, asset, print) {
  const {
    method,
    currency,
    gainHeldOverAYear = '0',
    nextOverAYear: next,
  } = preview;
  return [
    `${TAX_METHODS[method].name}, after fees.`,
    !Decimal(gainHeldOverAYear).isZero() &&
      `${print.amount(gainHeldOverAYear, currency, {signed: true})} of it is on coins held for over a year.`,
    next &&
      `From ${formatCalendarDay(next.day)}, ${print.amount(next.amount, asset)} more will have been held for over a year.`,
    preview.isProvisional && `Buying ${asset} within 30 days would change it.`,
    preview.needsCost &&
      'Deposited coins count as free until you add their cost.',
    'Not tax advice.',
  ];
}

/** What a quoted sale or conversion would add to the tax report. The quote never waits for it. */
export function SaleGain({quote}) {
  const print = usePrint();
  const method = useSelector(selectTaxMethod);
  const {data: preview, isError} = useSaleGainQuery({
    quoteToken: quote.token,
    method,
  });
  if (!preview || isError) return null;
  const {gain, currency} = preview;
  const isLoss = Decimal(gain).isNegative();
  return (
    <View>
      <ValueRow
        label={isLoss ? 'Loss for tax' : 'Gain for tax'}
        value={print.amount(gain, currency, {signed: true})}
        color={isLoss ? 'loss' : 'gain'}
      />
      <Text variant="small" color="muted">
        {notesOn(preview, splitPair(quote.pair).asset, print)
          .filter(Boolean)
          .join(' ')}
      </Text>
    </View>
  );
}
