import {useDispatch} from 'react-redux';
import {confirmReview} from '../../../store/trade';
import {ConfirmLayout, RiskBanner} from '../ConfirmLayout';
import {PlanTerms} from './PlanTerms';
import {TargetTerms} from './TargetTerms';

const KINDS = {
  target: {Terms: TargetTerms, label: 'Place order'},
  plan: {Terms: PlanTerms, label: 'Start repeating buy'},
};

/** The second step of an order at a price, or of a plan: what will happen, and when. */
export default function Review({trade, isPlacing, docked}) {
  const dispatch = useDispatch();
  const {draft, terms} = trade;
  const {Terms, label} = KINDS[draft.mode];
  return (
    <ConfirmLayout
      {...{trade, isPlacing, docked}}
      label={draft.original ? 'Save changes' : label}
      onConfirm={() => dispatch(confirmReview())}>
      <Terms terms={terms} />
      <RiskBanner />
    </ConfirmLayout>
  );
}
