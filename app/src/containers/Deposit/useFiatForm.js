import {cardLimitProblem} from '@exchange/core/cardLimit';
import {depositProblem} from '@exchange/core/limits';
import {roundFiat} from '@exchange/core/money';
import {parseAmount} from '@exchange/core/parseAmount';
import {PROVIDER_METHODS} from '@exchange/core/pricing';
import {useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useDispatch, useSelector} from 'react-redux';
import {useAccountGate} from '../../hooks/useAccountGate';
import {useSavedRequest} from '../../hooks/useSavedRequest';
import {depositOpened} from '../../store/deposits';
import {useCardAllowanceQuery} from '../../store/payments';
import {preferencesChanged, selectPreferences} from '../../store/preferences';
import {selectDisplayCurrency} from '../../store/session';

/** The fiat deposit form, from what is typed to the deposit that the server opened. */
export function useFiatForm({currency: wanted, onOpened}) {
  const dispatch = useDispatch();
  const displayCurrency = useSelector(selectDisplayCurrency);
  const lastMethod = useSelector(
    state => selectPreferences(state).depositMethod,
  );
  const [currency, setCurrency] = useState(wanted ?? displayCurrency);
  const [method, setMethod] = useState(lastMethod ?? PROVIDER_METHODS[0]);
  const [error, setError] = useState();
  const {control, handleSubmit, setValue, clearErrors} = useForm({
    defaultValues: {amount: ''},
  });
  const amount = parseAmount(
    useWatch({control, name: 'amount'}),
    currency,
  ).value;
  const cardRemaining = useCardAllowanceQuery().data?.remaining[currency];
  const {offline, guard} = useAccountGate();
  const request = useSavedRequest('deposit');

  function problemWith(value) {
    const isCapped = method === 'card' && cardRemaining !== undefined;
    const problem =
      depositProblem({asset: currency, amount: value}) ??
      (isCapped ? cardLimitProblem(value, cardRemaining, currency) : undefined);
    return problem?.message;
  }

  async function open(send) {
    setError(undefined);
    try {
      const deposit = await send();
      dispatch(depositOpened(deposit));
      dispatch(preferencesChanged({depositMethod: deposit.method}));
      onOpened(deposit);
    } catch (failure) {
      setError(failure.message);
    }
  }

  const send = () =>
    request.send({
      url: '/deposits',
      body: {asset: currency, amount: roundFiat(amount), method},
    });

  /** What was wrong with the amount depended on the old choice. */
  const choosing = set => choice => {
    set(choice);
    clearErrors();
    setError(undefined);
  };

  return {
    control,
    amount,
    currency,
    method,
    cardRemaining,
    error,
    offline,
    sending: request.sending,
    unanswered: request.unanswered?.body,
    problemWith,
    chooseCurrency: choosing(setCurrency),
    chooseMethod: choosing(setMethod),
    chooseAmount: choosing(value => setValue('amount', value)),
    submit: guard(handleSubmit(() => open(send))),
    resend: () => open(request.resend),
    discard: choosing(request.discard),
  };
}
