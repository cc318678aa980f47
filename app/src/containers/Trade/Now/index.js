import {formatRate} from '@exchange/core/format';
import {TRADING_FEE_RATE} from '@exchange/core/pricing';
import {useEffect} from 'react';
import {StyleSheet, View, useWindowDimensions} from 'react-native';
import {AssetIcon, ChoiceCard} from '../../../components';
import {space} from '../../../styles';
import {MarketChoice, ModeChoice} from '../Form/Choices';
import {isMistake} from '../Form/Complaint';
import {FormLayout} from '../Form/FormLayout';
import {QuickAmounts} from '../Form/QuickAmounts';
import {amountField, usePad} from '../Form/usePad';
import {useQuoteAction} from '../Form/useQuoteAction';
import {PayMethod, cashName} from '../PayMethod';
import {useDraft} from '../useDraft';
import {AmountEntry} from './AmountEntry';
import {Feedback, unitPrice} from './Feedback';

/** On a lower screen the quick amounts scroll, so that the payment method need not. */
const ROOM_FOR_EVERYTHING = 760;
/** On a lower one the other ways to trade scroll too. */
const ROOM_FOR_MODES = 620;

export function Now({trade, docked}) {
  const {height} = useWindowDimensions();
  const form = useDraft(trade.draft);
  const {side, mode, asset, currency, unit, pinned} = form;
  const isTight = side === 'buy' && !docked && height < ROOM_FOR_EVERYTHING;
  const areModesLast = !docked && height < ROOM_FOR_MODES;
  const {refusal, action, confirm} = useQuoteAction(trade, form);
  const pad = usePad({amount: amountField(form)}, {first: 'amount', docked});
  const {focus} = pad;
  useEffect(() => {
    focus();
  }, [focus, side, asset, unit, pinned]);

  const modes = <ModeChoice {...{side, mode}} />;
  return (
    <FormLayout {...{pad, action}}>
      <MarketChoice {...{side, asset, currency}} />
      {!areModesLast && modes}
      <View style={styles.amount}>
        <AmountEntry
          form={form}
          isWrong={isMistake(form.problem)}
          onSubmitEditing={confirm}
          {...pad.field('amount')}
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
      {areModesLast && modes}
    </FormLayout>
  );
}

const styles = StyleSheet.create({
  amount: {flexGrow: 1, justifyContent: 'center', marginVertical: -space.xs},
});
