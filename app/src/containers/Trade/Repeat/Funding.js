import {formatRate} from '@exchange/core/format';
import {Decimal} from '@exchange/core/money';
import {TRADING_FEE_RATE} from '@exchange/core/pricing';
import {useSelector} from 'react-redux';
import {AssetIcon, ChoiceCard, Notice, Text} from '../../../components';
import {usePrint} from '../../../hooks/usePrint';
import {useSetAside} from '../../../hooks/useSetAside';
import {selectAvailable} from '../../../store/portfolio';
import {cashName} from '../PayMethod';

/** What pays for a plan, and what happens when that runs short. */
export function Funding({currency, fiatAmount = '0'}) {
  const print = usePrint();
  const cash = useSelector(state => selectAvailable(state, currency));
  const terms = [
    `${formatRate(TRADING_FEE_RATE)} fee`,
    cash && `${print.amount(cash, currency)} available`,
    useSetAside(currency),
  ];
  return (
    <>
      <ChoiceCard
        left={<AssetIcon asset={currency} />}
        title={`Paid from your ${cashName(currency)}`}
        detail={terms.filter(Boolean).join(' · ')}
      />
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
