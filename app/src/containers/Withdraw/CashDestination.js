import {METHOD_NAMES} from '@exchange/core/pricing';
import {NO_PAYOUT_WALLET} from '@exchange/core/withdrawals';
import {useState} from 'react';
import {
  Button,
  Card,
  ChoiceCard,
  ErrorState,
  IconDisc,
  Loading,
  Notice,
  Picker,
} from '../../components';
import {usePrint} from '../../hooks/usePrint';
import {goTo} from '../../utils/navigation';

/** Cash goes back only to an e-wallet or a card that the user has paid from. */
export function CashDestination({asset, cash}) {
  const print = usePrint();
  const [isPicking, setPicking] = useState(false);
  const {places, place, choose, error, retry} = cash;

  if (!places) {
    return (
      <Card>
        {error ? (
          <ErrorState error={error} onRetry={retry} />
        ) : (
          <Loading style={{paddingVertical: 0}} />
        )}
      </Card>
    );
  }

  const optionOf = ({key, method, wallet, refundable}) => ({
    value: key,
    label: wallet ? `${METHOD_NAMES[method]} wallet` : 'Back to your card',
    detail: wallet ?? `A refund of up to ${print.amount(refundable, asset)}`,
    left: <IconDisc name={wallet ? 'wallet-outline' : 'credit-card-outline'} />,
  });
  const shown = place && optionOf(place);
  return (
    <>
      {shown ? (
        <ChoiceCard
          left={shown.left}
          title={shown.label}
          detail={shown.detail}
          onPress={places.length > 1 ? () => setPicking(true) : undefined}
        />
      ) : (
        <Notice title="No e-wallet yet">{NO_PAYOUT_WALLET.message}</Notice>
      )}
      {!places.some(({wallet}) => wallet) && (
        <Button
          kind={shown ? 'text' : 'tinted'}
          label="Deposit from an e-wallet"
          onPress={() => goTo('Deposit', {asset})}
        />
      )}
      <Picker
        visible={isPicking}
        title="Send it to"
        options={places.map(optionOf)}
        value={place?.key}
        onSelect={key => choose(places.find(each => each.key === key))}
        onClose={() => setPicking(false)}
      />
    </>
  );
}
