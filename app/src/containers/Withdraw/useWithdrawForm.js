import {parseAddress} from '@exchange/core/addresses';
import {ALL_SYMBOLS, isFiat} from '@exchange/core/assets';
import {fieldText} from '@exchange/core/format';
import {Decimal, roundAmount} from '@exchange/core/money';
import {parseAmount} from '@exchange/core/parseAmount';
import {
  largestWithdrawal,
  withdrawalLimitProblem,
} from '@exchange/core/withdrawalLimits';
import {
  grossWithdrawal,
  readDestination,
  readMemo,
  withdrawalAmountProblem,
} from '@exchange/core/withdrawals';
import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {shallowEqual, useSelector} from 'react-redux';
import {useAccountGate} from '../../hooks/useAccountGate';
import {useServerForm} from '../../hooks/useServerForm';
import {selectAvailable} from '../../store/portfolio';
import {selectUser} from '../../store/session';
import {useWithdrawalLimitsQuery} from '../../store/withdrawals';
import {useCashDestination} from './useCashDestination';

/**
 * `recipient` is the last whole address that was entered: the one that the memo is for.
 * `asked` is the amount that its payment link put in the field.
 */
const BLANK = {address: '', recipient: '', memo: '', amount: '', asked: ''};

const selectHeld = state =>
  ALL_SYMBOLS.filter(asset =>
    Decimal(selectAvailable(state, asset) ?? 0).gt(0),
  );

function coinDestination(asset, values) {
  const {address, memo} = readDestination({asset, ...values});
  return {address, ...(memo && {memo})};
}

/** From what is typed to a draft: the request that the user is asked to confirm. */
export function useWithdrawForm(wanted, onDraft) {
  const held = useSelector(selectHeld, shallowEqual);
  const [chosen, setChosen] = useState(ALL_SYMBOLS.find(one => one === wanted));
  const asset = chosen ?? held[0] ?? ALL_SYMBOLS[0];
  const available = useSelector(state => selectAvailable(state, asset));
  const limitsQuery = useWithdrawalLimitsQuery(asset);
  const limits = limitsQuery.currentData;
  const cash = useCashDestination(asset, limitsQuery);
  const {method, wallet} = cash.place ?? {};
  const needsEmail = useSelector(
    state => selectUser(state)?.emailConfirmed === false,
  );
  const isReady = !needsEmail && (!isFiat(asset) || Boolean(method));

  const {guard} = useAccountGate();
  const form = useServerForm(BLANK, guard(review));
  const {control, getValues, setValue, reset} = form;
  const {value: amount} = parseAmount(
    useWatch({control, name: 'amount'}),
    asset,
  );
  const fill = (name, text) => setValue(name, text, {shouldValidate: true});

  const problemWith = value =>
    withdrawalLimitProblem({amount: value, method, available}, limits) ??
    withdrawalAmountProblem(value, asset);

  function memoProblem(typed) {
    const {memo: embedded} = parseAddress(getValues('address'), asset);
    return readMemo({asset, typed, embedded}).problem?.message;
  }

  /** Spreads an address or a payment link over the fields. A link asks for the net amount. */
  function takeAddress(text) {
    const {error, address, memo, amount: net} = parseAddress(text, asset);
    fill('address', address ?? text);
    if (error) return;
    const earlier = getValues('recipient');
    setValue('recipient', address);
    if (memo) fill('memo', memo);
    else if (earlier && earlier !== address) setValue('memo', '');
    if (text === earlier) return;
    const asked = net ? fieldText(grossWithdrawal(net, asset)) : '';
    if (asked) fill('amount', asked);
    else if (getValues('amount') === getValues('asked')) setValue('amount', '');
    setValue('asked', asked);
  }

  function takeSaved({address, memo}) {
    takeAddress(address);
    if (memo) fill('memo', memo);
  }

  function review(values) {
    if (!isReady) return;
    const destination = isFiat(asset)
      ? {method, wallet}
      : coinDestination(asset, values);
    setChosen(asset);
    onDraft({asset, amount: roundAmount(amount, asset), ...destination});
  }

  return {
    ...form,
    held,
    asset,
    amount,
    available,
    limits,
    cash,
    needsEmail,
    isReady,
    // What can leave moves with the prices.
    refreshLimits: limitsQuery.refetch,
    problemWith,
    memoProblem,
    takeAddress,
    takeSaved,
    takeAll: () =>
      fill(
        'amount',
        fieldText(largestWithdrawal({asset, method, available}, limits)),
      ),
    chooseAsset(symbol) {
      if (symbol === asset) return;
      setChosen(symbol);
      reset(BLANK);
    },
    restore({asset: symbol, method: kind, wallet: email, ...fields}) {
      setChosen(symbol);
      cash.choose({method: kind, wallet: email});
      reset({...BLANK, ...fields, recipient: fields.address});
    },
  };
}
