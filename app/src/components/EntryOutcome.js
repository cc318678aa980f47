import {usePrint} from '../hooks/usePrint';
import {outcomeOf} from '../utils/outcomes';
import {Outcome} from './Outcome';

/** The verdict on an order, a deposit or a withdrawal. */
export function EntryOutcome({kind, item, detail}) {
  const print = usePrint();
  const {mood, title, reason} = outcomeOf(kind, item);
  return (
    <Outcome
      {...{mood, title, detail}}
      reason={reason && print.sentence(reason)}
    />
  );
}
