import {formatRate} from '@exchange/core/format';
import {METHOD_NAMES, PAY_METHODS, feeRate} from '@exchange/core/pricing';
import {useState} from 'react';
import {AssetIcon, ChoiceCard, IconDisc, Picker} from '../../components';
import {usePrint} from '../../hooks/usePrint';
import {useSetAside} from '../../hooks/useSetAside';
import {formatUnhidden} from '../../utils/amounts';

const CASH_NAMES = {EUR: 'euro', GBP: 'pound'};

export const cashName = currency => `${CASH_NAMES[currency]} balance`;

/** How a purchase is paid, to follow "Pay" or "Paid". */
export function methodPhrase(method, currency) {
  if (method === 'balance') return `from ${cashName(currency)}`;
  return method === 'card' ? 'by card' : `with ${METHOD_NAMES[method]}`;
}

const iconOf = (method, currency) =>
  method === 'balance' ? (
    <AssetIcon asset={currency} />
  ) : (
    <IconDisc
      name={method === 'card' ? 'credit-card-outline' : 'wallet-outline'}
    />
  );

/** The way a purchase is paid, with each other way's fee and limit a tap away. */
export function PayMethod({form, value, detail, dense, onChange}) {
  const {currency, available, cardAllowance} = form;
  const cardLeft = cardAllowance?.remaining[currency];
  const print = usePrint();
  const setAside = useSetAside(currency);
  const [isChoosing, setChoosing] = useState(false);

  function termsOf(method) {
    const room = {
      balance: available && `${print.amount(available, currency)} available`,
      card: cardLeft && `${formatUnhidden(cardLeft, currency)} left today`,
    };
    const fee = `${formatRate(feeRate('buy', method))} fee`;
    return room[method] ? `${fee} · ${room[method]}` : fee;
  }

  const options = PAY_METHODS.map(method => ({
    value: method,
    label: METHOD_NAMES[method],
    detail:
      method === 'balance' && setAside
        ? `${termsOf(method)} · ${setAside}`
        : termsOf(method),
    left: iconOf(method, currency),
  }));

  return (
    <>
      <ChoiceCard
        left={!dense && iconOf(value, currency)}
        title={`Pay ${methodPhrase(value, currency)}`}
        detail={detail ?? termsOf(value)}
        dense={dense}
        onPress={() => setChoosing(true)}
      />
      <Picker
        visible={isChoosing}
        title="Payment method"
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setChoosing(false)}
      />
    </>
  );
}
