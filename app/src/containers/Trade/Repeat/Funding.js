import {formatRate} from '@exchange/core/format';
import {Decimal} from '@exchange/core/money';
import {TRADING_FEE_RATE} from '@exchange/core/pricing';
import {useSelector} from 'react-redux';
import {AssetIcon, ChoiceCard, Notice, Text} from '../../../components';
import {usePrint} from '../../../hooks/usePrint';
import {selectAvailable} from '../../../store/portfolio';
import {SetAsideNote} from '../Form/SetAsideNote';
import {cashName} from '../PayMethod';

/** What pays for a plan, and what happens when that runs short. */
export function Funding({currency, fiatAmount = '0'}) {
  const print = usePrint();
  const cash = useSelector(state => selectAvailable(state, currency));
  const fee = `${formatRate(TRADING_FEE_RATE)} fee`;
  return (
    <>
      <ChoiceCard
        left={<AssetIcon asset={currency} />}
        title={`Paid from your ${cashName(currency)}`}
        detail={
          cash ? `${fee} · ${print.amount(cash, currency)} available` : fee
        }
      />
      <SetAsideNote asset={currency} />
      {cash && Decimal(cash).lt(fiatAmount) ? (
        <Notice tone="warning">
          That is too little for the first buy. Deposit before then, or we skip
          it and tell you.
        </Notice>
      ) : (
        <Text variant="small" color="muted">
          If your cash is short, we skip that buy and tell you. You can pause or
          end it at any time.
        </Text>
      )}
    </>
  );
}
