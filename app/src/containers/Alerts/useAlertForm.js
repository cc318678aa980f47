import {priceAfterMove} from '@exchange/core/alerts';
import {pairOf, splitPair} from '@exchange/core/assets';
import {parsePrice} from '@exchange/core/parseAmount';
import {useForm, useWatch} from 'react-hook-form';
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
  const {control, handleSubmit, setValue, clearErrors} = useForm({
    defaultValues: {
      pair: alert.pair,
      direction: alert.direction ?? 'above',
      price: alert.price ?? '',
    },
  });
  const {pair, direction, price} = useWatch({control});
  const [create, creation] = useCreateAlertMutation();
  const [update, change] = useUpdateAlertMutation();
  const [remove, removal] = useDeleteAlertMutation();

  const finish = ({error}) => error || onDone();
  const save = async values => {
    const fields = {...values, price: readPrice(values.price, currency).value};
    finish(
      await (alert.id
        ? update({id: alert.id, ...fields, active: true})
        : create(fields)),
    );
  };

  return {
    control,
    pair,
    direction,
    price: readPrice(price, currency).value,
    priceProblem: text =>
      text.trim() === '' ? 'Enter a price' : readPrice(text, currency).error,
    error: creation.error ?? change.error ?? removal.error,
    isSaving: creation.isLoading || change.isLoading,
    isDeleting: removal.isLoading,
    chooseAsset(asset) {
      // Another asset's price would mean nothing for this one.
      if (asset !== splitPair(pair).asset) setValue('price', '');
      setValue('pair', pairOf(asset, currency));
    },
    chooseDirection: next => setValue('direction', next),
    chooseMove(last, percent) {
      setValue('direction', percent > 0 ? 'above' : 'below');
      setValue('price', priceAfterMove(last, percent));
      clearErrors('price');
    },
    save: handleSubmit(save),
    remove: async () => finish(await remove(alert.id)),
  };
}
