import {StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';
import {Text} from '../../../components';
import {useStableCallback} from '../../../hooks/useStableCallback';
import {reviewOpened} from '../../../store/trade';
import {formatUnhidden} from '../../../utils/amounts';
import {Choices} from '../Form/Choices';
import {Complaint, isMistake} from '../Form/Complaint';
import {FigureInput} from '../../../components/FigureInput';
import {FormLayout} from '../Form/FormLayout';
import {QuickAmounts} from '../Form/QuickAmounts';
import {amountField, usePad} from '../Form/usePad';
import {useWayOut} from '../useWayOut';
import {Funding} from './Funding';
import {NextBuys} from './NextBuys';
import {ScheduleChoice} from './ScheduleChoice';
import {usePlanDraft} from './usePlanDraft';

/** A buy that happens again and again. */
export default function Repeat({trade, docked}) {
  const dispatch = useDispatch();
  const form = usePlanDraft(trade.draft);
  const {asset, currency, priced, terms, obstacle, problem} = form;
  const pad = usePad(
    {amount: amountField(form)},
    {first: form.text && !docked ? null : 'amount', docked},
  );
  const refusal = obstacle ?? problem;
  const canReview = Boolean(terms) && !obstacle;
  const review = () => canReview && dispatch(reviewOpened(terms));
  const action = useWayOut(refusal, trade) ?? {
    label: 'Review repeating buy',
    onPress: review,
    disabled: !canReview,
  };
  const changeSchedule = useStableCallback(schedule => {
    pad.close();
    form.chooseSchedule(schedule);
  });

  return (
    <FormLayout lowersPad {...{pad, action}}>
      <Choices draft={trade.draft} />
      <View style={styles.amount}>
        <FigureInput
          centred
          variant="amount"
          label={`Amount in ${currency}`}
          symbol={currency}
          isWrong={isMistake(problem)}
          onSubmitEditing={review}
          {...pad.field('amount')}
        />
        {refusal ? (
          <Complaint message={refusal.message} />
        ) : (
          <Text color="muted" align="center">
            {priced
              ? `About ${formatUnhidden(priced.amount, asset)} at today’s price`
              : 'How much would you like to buy each time?'}
          </Text>
        )}
      </View>
      {(pad.editing || !form.text) && <QuickAmounts form={form} />}
      <ScheduleChoice {...form.schedule} onChange={changeSchedule} />
      <NextBuys plan={form.timing} />
      <Funding currency={currency} fiatAmount={terms?.fiatAmount} />
    </FormLayout>
  );
}

const styles = StyleSheet.create({
  amount: {flexGrow: 1, justifyContent: 'center'},
});
