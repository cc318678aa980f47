import {priceAfterMove} from '@exchange/core/alerts';
import {pairOf, splitPair} from '@exchange/core/assets';
import {parsePrice} from '@exchange/core/parseAmount';
import {useWatch} from 'react-hook-form';
import {useServerForm} from '../../hooks/useServerForm';
import {
  useCreateAlertMutation,
  useDeleteAlertMutation,
  useUpdateAlertMutation,
} from '../../store/alerts';

/** The app prints decimal points, so "1.942" reads as it was printed. */
const readPrice = (text, currency) =>
  parsePrice(text, currency, {
    decimalMark: text.includes('.') ? '.' : undefined,
  });

export function useAlertForm(alert, onDone) {
  const {currency} = splitPair(alert.pair);
  const [create] = useCreateAlertMutation();
  const [update] = useUpdateAlertMutation();
  const [remove, {isLoading: isDeleting}] = useDeleteAlertMutation();

  const form = useServerForm(
    {
      pair: alert.pair,
      direction: alert.direction ?? 'above',
      price: alert.price ?? '',
    },
    async values => {
      const fields = {
        ...values,
        price: readPrice(values.price, currency).value,
      };
      await (
        alert.id
          ? update({id: alert.id, ...fields, active: true})
          : create(fields)
      ).unwrap();
      onDone();
    },
  );
  const {control, setValue} = form;
  const {pair, direction, price} = useWatch({control});

  return {
    ...form,
    pair,
    direction,
    price: readPrice(price, currency).value,
    priceProblem: text =>
      text.trim() === '' ? 'Enter a price' : readPrice(text, currency).error,
    isDeleting,
    chooseAsset(asset) {
      // Another asset's price would mean nothing for this one.
      if (asset !== splitPair(pair).asset) setValue('price', '');
      setValue('pair', pairOf(asset, currency));
    },
    chooseDirection: next => setValue('direction', next),
    chooseMove(last, percent) {
      setValue('direction', percent > 0 ? 'above' : 'below');
      setValue('price', priceAfterMove(last, percent), {shouldValidate: true});
    },
    remove: () => remove(alert.id).unwrap().then(onDone, form.showRefusal),
  };
}
