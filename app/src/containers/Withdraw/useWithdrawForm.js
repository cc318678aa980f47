import {parseAddress} from '@exchange/core/addresses';
import {ALL_SYMBOLS, isFiat} from '@exchange/core/assets';
import {INSUFFICIENT_BALANCE} from '@exchange/core/limits';
import {Decimal, roundAmount} from '@exchange/core/money';
import {parseAmount} from '@exchange/core/parseAmount';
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
import {usePayoutWalletsQuery} from '../../store/withdrawals';

/** `recipient` is the last whole address that was entered: the one that the memo is for. */
const BLANK = {address: '', recipient: '', memo: '', amount: ''};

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
  const wallets = usePayoutWalletsQuery(undefined, {skip: !isFiat(asset)});
  const [method, setMethod] = useState();
  const wallet =
    wallets.data?.find(one => one.method === method) ?? wallets.data?.[0];
  const lacksWallet = isFiat(asset) && !wallet;

  const {guard} = useAccountGate();
  const form = useServerForm(BLANK, guard(review));
  const {control, getValues, setValue, reset} = form;
  const {value: amount} = parseAmount(
    useWatch({control, name: 'amount'}),
    asset,
  );
  const fill = (name, text) => setValue(name, text, {shouldValidate: true});

  function amountProblem(value) {
    if (available && Decimal(value).gt(available)) {
      return INSUFFICIENT_BALANCE.message;
    }
    return withdrawalAmountProblem(value, asset)?.message;
  }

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
    if (net) fill('amount', grossWithdrawal(net, asset));
  }

  function review(values) {
    if (lacksWallet) return;
    const destination = isFiat(asset)
      ? {method: wallet.method}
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
    wallets,
    wallet,
    lacksWallet,
    amountProblem,
    memoProblem,
    takeAddress,
    chooseMethod: setMethod,
    takeAll: () => fill('amount', roundAmount(available ?? 0, asset)),
    chooseAsset(symbol) {
      if (symbol === asset) return;
      setChosen(symbol);
      reset(BLANK);
    },
    restore({asset: symbol, method: kind, ...fields}) {
      setChosen(symbol);
      setMethod(kind);
      reset({...BLANK, ...fields, recipient: fields.address});
    },
  };
}
