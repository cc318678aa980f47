import {isMet} from '@exchange/core/alerts';
import {CRYPTO_SYMBOLS, splitPair} from '@exchange/core/assets';
import {formatPrice} from '@exchange/core/format';
import {
  Button,
  Chip,
  FormField,
  PickerField,
  Row,
  Segmented,
  Sheet,
  Stack,
  Text,
  assetOptions,
} from '..';
import {useAlertForm} from './useAlertForm';
import {Freshness} from '../Freshness';
import {SubmitButton} from '../SubmitButton';
import {useVisibleSelector} from '../../hooks/useVisibleSelector';
import {selectIsLive, selectTicker} from '../../store/market';
import {space} from '../../styles';

const ASSET_OPTIONS = assetOptions(CRYPTO_SYMBOLS);
const DIRECTIONS = [
  {value: 'above', label: 'Above'},
  {value: 'below', label: 'Below'},
];
const SHORTCUTS = [
  {percent: -10, label: '−10%'},
  {percent: -5, label: '−5%'},
  {percent: 5, label: '+5%'},
  {percent: 10, label: '+10%'},
];

function saveLabel({id, active}) {
  if (!id) return 'Create alert';
  return active ? 'Save alert' : 'Re-arm alert';
}

/** Edits `alert`, or makes a new one if it is only `{pair}`. Mounting opens it. */
export function AlertSheet({alert, onClose}) {
  const form = useAlertForm(alert, onClose);
  const {asset, currency} = splitPair(form.pair);
  return (
    <Sheet
      visible
      title={alert.id ? 'Edit alert' : 'New alert'}
      onClose={onClose}
      locked={form.isSubmitting || form.isDeleting}
      footer={
        <Stack gap={space.s}>
          <SubmitButton form={form} label={saveLabel(alert)} />
          {alert.id && (
            <Button
              label="Delete"
              kind="danger"
              loading={form.isDeleting}
              disabled={form.isOffline}
              onPress={form.remove}
            />
          )}
        </Stack>
      }>
      <Stack gap={space.m}>
        <PickerField
          label="Asset"
          options={ASSET_OPTIONS}
          value={asset}
          onChange={form.chooseAsset}
          searchable
        />
        <Segmented
          label="Tell me when the price is"
          options={DIRECTIONS}
          value={form.direction}
          onChange={form.chooseDirection}
        />
        <FormField
          {...form.field('price')}
          label={`Price in ${currency}`}
          problem={form.priceProblem}
          inputMode="decimal"
          autoComplete="off"
        />
        <AroundThePrice form={form} currency={currency} />
      </Stack>
    </Sheet>
  );
}

/** The parts that follow the live price. */
function AroundThePrice({form, currency}) {
  const {pair, direction, price} = form;
  const last = useVisibleSelector(state => selectTicker(state, pair)?.last);
  const isLive = useVisibleSelector(state => selectIsLive(state, pair));
  if (!last) return null;
  return (
    <>
      <Row justify="space-between" wrap>
        {SHORTCUTS.map(({percent, label}) => (
          <Chip
            key={percent}
            label={label}
            onPress={() => form.chooseMove(last, percent)}
          />
        ))}
      </Row>
      <Text variant="small" color="muted">
        {`${isLive ? 'The price is now' : 'The last price was'} ${formatPrice(last, currency)}.`}
        {isLive &&
          price &&
          isMet({direction, price}, last) &&
          ` That is already ${direction} yours, so the alert will fire straight away.`}
      </Text>
      <Freshness pairs={[pair]} />
    </>
  );
}
