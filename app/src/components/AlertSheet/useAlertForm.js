import {priceAfterMove} from '@exchange/core/alerts';
import {pairOf, splitPair} from '@exchange/core/assets';
import {parsePrice, unambiguous} from '@exchange/core/parseAmount';
import {useWatch} from 'react-hook-form';
import {useServerForm} from '../../hooks/useServerForm';
import {
  useCreateAlertMutation,
  useDeleteAlertMutation,
  useUpdateAlertMutation,
} from '../../store/alerts';

export function useAlertForm(alert, onDone) {
  const {currency} = splitPair(alert.pair);
  const [create] = useCreateAlertMutation();
  const [update] = useUpdateAlertMutation();
  const [remove, {isLoading: isDeleting}] = useDeleteAlertMutation();

  const form = useServerForm(
    {
      pair: alert.pair,
      direction: alert.direction ?? 'above',
      price: unambiguous(alert.price ?? ''),
    },
    async values => {
      const fields = {
        ...values,
        price: parsePrice(values.price, currency).value,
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
    price: parsePrice(price, currency).value,
    priceProblem: text =>
      text.trim() === '' ? 'Enter a price' : parsePrice(text, currency).error,
    isDeleting,
    chooseAsset(asset) {
      // Another asset's price would mean nothing for this one.
      if (asset !== splitPair(pair).asset) setValue('price', '');
      setValue('pair', pairOf(asset, currency));
    },
    chooseDirection: next => setValue('direction', next),
    chooseMove(last, percent) {
      setValue('direction', percent > 0 ? 'above' : 'below');
      setValue('price', unambiguous(priceAfterMove(last, percent)), {
        shouldValidate: true,
      });
    },
    remove: () => remove(alert.id).unwrap().then(onDone, form.showRefusal),
  };
}
