import {cardLimitProblem} from '@exchange/core/cardLimit';
import {fieldText} from '@exchange/core/format';
import {depositProblem} from '@exchange/core/limits';
import {roundFiat} from '@exchange/core/money';
import {parseAmount} from '@exchange/core/parseAmount';
import {PROVIDER_METHODS} from '@exchange/core/pricing';
import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useDispatch, useSelector} from 'react-redux';
import {useAccountGate} from '../../hooks/useAccountGate';
import {useSavedRequest} from '../../hooks/useSavedRequest';
import {useServerForm} from '../../hooks/useServerForm';
import {entryArrived} from '../../store/history';
import {useCardAllowanceQuery} from '../../store/payments';
import {preferencesChanged, selectPreferences} from '../../store/preferences';
import {selectDisplayCurrency} from '../../store/session';

/** The fiat deposit form, from what is typed to the deposit that the server opened. */
export function useFiatForm({given, onOpened}) {
  const dispatch = useDispatch();
  const displayCurrency = useSelector(selectDisplayCurrency);
  const lastMethod = useSelector(
    state => selectPreferences(state).depositMethod,
  );
  const {data: allowance} = useCardAllowanceQuery();
  const [currency, setCurrency] = useState(given.currency ?? displayCurrency);
  const [method, setMethod] = useState(
    PROVIDER_METHODS.includes(given.method)
      ? given.method
      : (lastMethod ?? PROVIDER_METHODS[0]),
  );
  const {guard} = useAccountGate();
  const request = useSavedRequest('deposit');
  const form = useServerForm(
    {amount: fieldText(given.amount ?? '')},
    guard(send),
  );
  const amount = parseAmount(
    useWatch({control: form.control, name: 'amount'}),
    currency,
  ).value;

  function problemWith(value) {
    const isCapped = method === 'card';
    const problem =
      depositProblem({asset: currency, amount: value}) ??
      (isCapped ? cardLimitProblem(value, allowance, currency) : undefined);
    return problem?.message;
  }

  function show(deposit) {
    dispatch(entryArrived('deposits', deposit));
    dispatch(preferencesChanged({depositMethod: deposit.method}));
    onOpened(deposit);
  }

  async function send() {
    const body = {asset: currency, amount: roundFiat(amount), method};
    show(await request.send({url: '/deposits', body}));
  }

  /** What was wrong with the amount depended on the old choice. */
  const choosing = set => choice => {
    set(choice);
    form.clearErrors();
  };

  return {
    ...form,
    amount,
    currency,
    method,
    cardRemaining: allowance?.remaining[currency],
    isSubmitting: form.isSubmitting || request.sending,
    unanswered: request.unanswered?.body,
    problemWith,
    chooseCurrency: choosing(setCurrency),
    chooseMethod: choosing(setMethod),
    chooseAmount: choosing(value => form.setValue('amount', value)),
    resend: choosing(() => request.resend().then(show, form.showRefusal)),
    discard: choosing(request.discard),
  };
}
