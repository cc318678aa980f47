import {ASSETS, splitPair} from '@exchange/core/assets';
import {formatPrice} from '@exchange/core/format';
import {StyleSheet, View} from 'react-native';
import {Button, Row, Segmented, Sheet, Stack, Text} from '..';
import {useVisibleSelector} from '../../hooks/useVisibleSelector';
import {selectIsLive, selectTicker} from '../../store/market';
import {space} from '../../styles';
import {Freshness} from '../Freshness';
import {PairChoice} from '../PairChoice';
import {SubmitButton} from '../SubmitButton';
import {Options} from './Options';
import {Summary} from './Summary';
import {MoveTrigger, PriceTrigger} from './Trigger';
import {useAlertForm} from './useAlertForm';

const KINDS = [
  {value: 'price', label: 'Reaches a price'},
  {value: 'move', label: 'Moves by %'},
];

function saveLabel({id, active}) {
  if (!id) return 'Create alert';
  return active ? 'Save alert' : 'Re-arm alert';
}

/** Edits `alert`, or without an `id` makes one from `{pair, price?, direction?}`. Mounting opens it. */
export function AlertSheet({alert, onClose}) {
  const form = useAlertForm(alert, onClose);
  const {pair, kind} = form.values;
  return (
    <Sheet
      visible
      tall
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
      <Stack gap={space.s}>
        <Row justify="space-between" wrap>
          <PairChoice
            assets={ASSETS}
            {...splitPair(pair)}
            onChange={form.choosePair}
          />
          <LastPrice pair={pair} />
        </Row>
        <Segmented
          label="Kind of alert"
          options={KINDS}
          value={kind}
          onChange={form.choose('kind')}
        />
        {kind === 'price' ? (
          <PriceTrigger form={form} />
        ) : (
          <MoveTrigger form={form} />
        )}
        <Options form={form} />
        <Summary terms={form.terms} />
      </Stack>
    </Sheet>
  );
}

function LastPrice({pair}) {
  const last = useVisibleSelector(state => selectTicker(state, pair)?.last);
  const isLive = useVisibleSelector(state => selectIsLive(state, pair));
  return (
    <View style={styles.price}>
      {last && (
        <Text weight="semibold">
          {formatPrice(last, splitPair(pair).currency)}
        </Text>
      )}
      <Freshness heading={isLive} pairs={[pair]} />
    </View>
  );
}

const styles = StyleSheet.create({price: {alignItems: 'flex-end'}});
