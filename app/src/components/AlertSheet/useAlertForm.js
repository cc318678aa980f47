import {
  MOVE_DECIMALS,
  moveProblem,
  priceAfterMove,
} from '@exchange/core/alerts';
import {pairOf, splitPair} from '@exchange/core/assets';
import {fieldText} from '@exchange/core/format';
import {
  parseDecimal,
  parsePrice,
  unambiguous,
} from '@exchange/core/parseAmount';
import {useWatch} from 'react-hook-form';
import {useServerForm} from '../../hooks/useServerForm';
import {
  useCreateAlertMutation,
  useDeleteAlertMutation,
  useUpdateAlertMutation,
} from '../../store/alerts';

/** Each kind keeps its own direction, so that a look at the other loses nothing. */
const valuesOf = ({
  pair,
  price,
  movePct,
  direction,
  within,
  repeat,
  email,
}) => ({
  pair,
  kind: movePct ? 'move' : 'price',
  price: unambiguous(price ?? ''),
  side: (!movePct && direction) || 'above',
  movePct: fieldText(String(movePct ?? 5)),
  way: movePct ? direction : 'either',
  within: within ?? '24h',
  repeat: repeat ?? false,
  email: email ?? true,
});

const readPrice = (text, {pair}) =>
  text.trim() === ''
    ? {error: 'Enter a price'}
    : parsePrice(text, splitPair(pair).currency);

function readMove(text) {
  if (text.trim() === '') return {error: 'Enter a percentage'};
  const {value, error} = parseDecimal(text.replace('%', ''), {
    unit: '%',
    decimals: MOVE_DECIMALS,
  });
  const problem = error ?? moveProblem(value);
  return problem ? {error: problem} : {value: Number(value)};
}

/** The alert as the server takes it. Its price or move is undefined while it cannot be read. */
function termsOf(values) {
  const {pair, kind, side, way, within, repeat, email} = values;
  const trigger =
    kind === 'price'
      ? {direction: side, price: readPrice(values.price, values).value}
      : {direction: way, within, movePct: readMove(values.movePct).value};
  return {pair, repeat, email, ...trigger};
}

export function useAlertForm(alert, onDone) {
  const [create] = useCreateAlertMutation();
  const [update] = useUpdateAlertMutation();
  const [remove, {isLoading: isDeleting}] = useDeleteAlertMutation();

  const form = useServerForm(valuesOf(alert), async values => {
    const terms = termsOf(values);
    await (
      alert.id ? update({id: alert.id, ...terms, active: true}) : create(terms)
    ).unwrap();
    onDone();
  });
  const {control, setValue} = form;
  const values = useWatch({control});
  const fill = (name, text) => setValue(name, text, {shouldValidate: true});

  return {
    ...form,
    values,
    terms: termsOf(values),
    isDeleting,
    priceProblem: (text, all) =>
      all.kind === 'price' ? readPrice(text, all).error : undefined,
    moveProblem: (text, all) =>
      all.kind === 'move' ? readMove(text).error : undefined,
    choose: name => value => setValue(name, value),
    choosePair(changes) {
      const {asset, currency} = {...splitPair(values.pair), ...changes};
      // Another pair's price would mean nothing for this one.
      if (pairOf(asset, currency) !== values.pair) setValue('price', '');
      setValue('pair', pairOf(asset, currency));
    },
    choosePriceAt(last, percent) {
      setValue('side', percent > 0 ? 'above' : 'below');
      fill('price', unambiguous(priceAfterMove(last, percent)));
    },
    chooseMove: percent => fill('movePct', String(percent)),
    remove: () => remove(alert.id).unwrap().then(onDone, form.showRefusal),
  };
}
