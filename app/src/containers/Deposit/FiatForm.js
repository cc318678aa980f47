import {formatRounded} from '@exchange/core/format';
import {CARD_HOLD_NOTE} from '@exchange/core/cardHold';
import {METHOD_NAMES} from '@exchange/core/pricing';
import {
  AmountField,
  Button,
  Chips,
  CurrencyChoice,
  Notice,
  Text,
} from '../../components';
import {SubmitButton} from '../../components/SubmitButton';
import {usePrint} from '../../hooks/usePrint';
import {useUnpaidDepositsQuery} from '../../store/deposits';
import {formatUnhidden} from '../../utils/amounts';
import {MethodChoice} from './MethodChoice';

const QUICK_AMOUNTS = ['50', '100', '250', '500'];

const describe = ({amount, asset, method}, print) =>
  `${print.amount(amount, asset)} by ${method === 'card' ? 'card' : METHOD_NAMES[method]}`;

export function FiatForm({form, onShow}) {
  const {data: unpaid = []} = useUnpaidDepositsQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  const print = usePrint();
  const {currency, unanswered} = form;

  if (unanswered) {
    return (
      <Notice
        tone="warning"
        title={`Your deposit of ${describe(unanswered, print)} got no answer`}>
        You have not been charged. Try again to pick it up where it stopped.
      </Notice>
    );
  }
  return (
    <>
      {unpaid.map(deposit => (
        <Notice
          key={deposit.id}
          icon="clock-outline"
          action={{label: 'View', onPress: () => onShow(deposit.id)}}>
          {`${describe(deposit, print)} is pending`}
        </Notice>
      ))}
      <CurrencyChoice value={currency} onChange={form.chooseCurrency} />
      <AmountField
        {...form.field('amount')}
        label="Amount"
        asset={currency}
        problem={form.problemWith}
      />
      <Chips
        label="Quick amounts"
        options={QUICK_AMOUNTS.map(value => ({
          value,
          label: formatRounded(value, currency),
        }))}
        value={form.amount}
        onChange={form.chooseAmount}
      />
      <MethodChoice
        value={form.method}
        onChange={form.chooseMethod}
        cardRemaining={
          form.cardRemaining && formatUnhidden(form.cardRemaining, currency)
        }
      />
      <Text variant="small" color="muted">
        Deposits have no fee. Your balance updates once the payment is
        confirmed.
        {form.method === 'card' && ` ${CARD_HOLD_NOTE}`}
      </Text>
    </>
  );
}

export function FiatActions({form}) {
  const {amount, currency} = form;
  if (!form.unanswered) {
    return (
      <SubmitButton
        form={form}
        label={
          amount ? `Deposit ${formatUnhidden(amount, currency)}` : 'Continue'
        }
      />
    );
  }
  return (
    <>
      <SubmitButton form={form} label="Try again" onPress={form.resend} />
      <Button kind="tinted" label="Start over" onPress={form.discard} />
    </>
  );
}
