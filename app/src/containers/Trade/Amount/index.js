import {formatRate} from '@exchange/core/format';
import {TRADING_FEE_RATE} from '@exchange/core/pricing';
import {memo, useEffect, useRef} from 'react';
import {View, useWindowDimensions} from 'react-native';
import {useDispatch} from 'react-redux';
import {
  AssetIcon,
  Button,
  ChoiceCard,
  Row,
  Segmented,
} from '../../../components';
import {useStableCallback} from '../../../hooks/useStableCallback';
import {requestQuote} from '../../../store/trade';
import {makeStyles, space, useTextScale} from '../../../styles';
import {afterKey} from '../amountText';
import {unitSymbol} from '../estimate';
import {PayMethod, cashName} from '../PayMethod';
import {StepLayout} from '../StepLayout';
import {useDraft} from '../useDraft';
import {useWayOut} from '../useWayOut';
import {AmountEntry} from './AmountEntry';
import {Feedback, unitPrice} from './Feedback';
import {NumberPad} from './NumberPad';
import {PairChoice} from './PairChoice';
import {QuickAmounts} from './QuickAmounts';

const SIDES = [
  {value: 'buy', label: 'Buy'},
  {value: 'sell', label: 'Sell'},
];

const TOO_SMALL = ['below_minimum', 'small_balance'];

const SIDES_WIDTH = 160;
/** On a lower screen a fixed pad would leave no room for the amount. */
const ROOM_FOR_FIXED_PAD = 520;
/** On a lower one the quick amounts scroll, so that the payment method need not. */
const ROOM_FOR_EVERYTHING = 660;

const SideChoice = memo(function SideChoice({side, onChange}) {
  const maxWidth = SIDES_WIDTH * useTextScale();
  return (
    <Segmented
      label="Buy or sell"
      options={SIDES}
      value={side}
      onChange={chosen => onChange({side: chosen})}
      style={{flexGrow: 1, maxWidth}}
    />
  );
});

export function Amount({trade, docked}) {
  const {draft, asking, error} = trade;
  const styles = useStyles();
  const dispatch = useDispatch();
  const input = useRef(null);
  const {height} = useWindowDimensions();
  const isPadFixed = height >= ROOM_FOR_FIXED_PAD;
  const form = useDraft(draft);
  const {side, asset, currency, unit, text, body, problem, obstacle} = form;
  const isTight = side === 'buy' && !docked && height < ROOM_FOR_EVERYTHING;
  const change = useStableCallback(form.change);
  const canConfirm = Boolean(body) && !problem && !obstacle;
  // Every amount starts out too small, which is no mistake yet.
  const isWrong = Boolean(problem) && !TOO_SMALL.includes(problem.code);
  const refusal = obstacle ?? problem ?? error;
  const wayOut = useWayOut(refusal, trade, form.cardAllowance);

  useEffect(() => input.current.focus(), [side, asset, unit, draft.pinned]);

  const type = typed => change({text: typed, pinned: null});
  const confirm = () => canConfirm && dispatch(requestQuote(body));

  const clear = useStableCallback(() => type(''));
  const pressKey = useStableCallback(key => {
    type(afterKey(text, key, unitSymbol(form)));
    input.current.focus();
  });

  const pad = !docked && <NumberPad onKey={pressKey} onClear={clear} />;
  const footer = (
    <>
      {isPadFixed && pad}
      {wayOut ? (
        <Button {...wayOut} />
      ) : (
        <Button
          label={error && !(error.status < 500) ? 'Retry' : 'Confirm amount'}
          onPress={confirm}
          disabled={!canConfirm}
          loading={asking !== null}
        />
      )}
    </>
  );

  return (
    <StepLayout footer={footer}>
      <Row justify="space-between" wrap>
        <SideChoice side={side} onChange={change} />
        <PairChoice {...{asset, currency}} onChange={change} />
      </Row>
      <View style={styles.amount}>
        <AmountEntry
          {...{form, isWrong}}
          hasPad={!docked}
          inputRef={input}
          onChangeText={type}
          onSubmit={confirm}
        />
        <Feedback form={form} refusal={refusal} isBrief={isTight} />
      </View>
      {!isTight && <QuickAmounts form={form} />}
      {side === 'buy' ? (
        <PayMethod
          form={form}
          value={form.payMethod}
          onChange={form.chooseMethod}
          dense={isTight}
        />
      ) : (
        <ChoiceCard
          left={<AssetIcon asset={currency} />}
          title={`Paid into your ${cashName(currency)}`}
          detail={`${formatRate(TRADING_FEE_RATE)} fee · ${unitPrice(form)}`}
        />
      )}
      {isTight && <QuickAmounts form={form} />}
      {!isPadFixed && pad}
    </StepLayout>
  );
}

const useStyles = makeStyles(() => ({
  amount: {flexGrow: 1, justifyContent: 'center', marginVertical: -space.xs},
}));
