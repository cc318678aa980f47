import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {Notice} from '../../../components';
import {reviewOpened} from '../../../store/trade';
import {Choices} from '../Form/Choices';
import {FormLayout} from '../Form/FormLayout';
import {amountField, usePad} from '../Form/usePad';
import {PromiseNote, StopWarning} from '../Review/notes';
import {useWayOut} from '../useWayOut';
import {AmountCard} from './AmountCard';
import {BuyTarget} from './BuyTarget';
import {Costs} from './Costs';
import {EndDate} from './EndDate';
import {SellTargets} from './SellTargets';
import {useTargetDraft} from './useTargetDraft';

/** An order that waits for a price. */
export default function Target({trade, docked}) {
  const dispatch = useDispatch();
  const form = useTargetDraft(trade.draft);
  const {side, targets, terms, obstacle, problem, original} = form;
  const pad = usePad(
    {amount: amountField(form), ...form.priceFields},
    {first: form.text && !docked ? null : 'amount', docked},
  );
  const [places, setPlaces] = useState({});
  const wayOut = useWayOut(obstacle ?? problem, trade);
  const canReview = Boolean(terms) && !obstacle;
  const review = () => canReview && dispatch(reviewOpened(terms));

  const cardOf = name => ({
    isEditing: pad.editing === name,
    onLayout: ({nativeEvent: {layout}}) =>
      setPlaces(known => ({...known, [name]: layout})),
  });
  const inputOf = name => ({...pad.field(name), onSubmitEditing: review});
  const parts = {form, cardOf, inputOf};

  // A price that is still being typed passes through the market on its way.
  const isMet = targets.some(
    target =>
      target.problem?.code === 'already_met' &&
      !(pad.keys && pad.editing === target.name),
  );
  const tradeNow = isMet &&
    !original && {
      label: side === 'buy' ? 'Buy now instead' : 'Sell now instead',
      kind: 'tinted',
      onPress: () => form.change({mode: 'now'}),
    };
  const action = wayOut ||
    tradeNow || {label: 'Review order', onPress: review, disabled: !canReview};

  return (
    <FormLayout
      lowersPad
      {...{pad, action}}
      keepInView={(pad.keys && places[pad.editing]) ?? null}>
      <Choices draft={trade.draft} />
      {obstacle && <Notice tone="error">{obstacle.message}</Notice>}
      <AmountCard {...parts} />
      {side === 'buy' ? (
        targets.map(target => (
          <BuyTarget
            key={targets.length === 1 ? 'only' : target.name}
            hasChart={!docked && targets.length === 1}
            {...{target, ...parts}}
          />
        ))
      ) : (
        <SellTargets {...parts} />
      )}
      <EndDate
        value={form.expiresAt}
        onChange={expiresAt => form.change({expiresAt})}
      />
      {terms && docked && side === 'buy' && <Costs form={form} />}
      {terms && <PromiseNote order={terms} />}
      <StopWarning order={{side, ...form.texts}} />
    </FormLayout>
  );
}
