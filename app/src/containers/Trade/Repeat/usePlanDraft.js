import {pairOf} from '@exchange/core/assets';
import {planCountProblem, planProblem} from '@exchange/core/plans';
import {shallowEqual} from 'react-redux';
import {usePlans} from '../../../store/upcoming';
import {deviceTimeZone} from '../../../utils/dates';
import {estimate, shownText} from '../estimate';
import {useFacts} from '../useDraft';
import {useLocalNow} from './NextBuys';
import {SUGGESTED, scheduleOf, startOf} from './schedule';

/** A repeating buy's draft, with its `terms` once they can be placed. Its cash can come later. */
export function usePlanDraft(draft) {
  const {asset, currency, original} = draft;
  const {price, available, limits, obstacle, change} = useFacts(draft);
  const now = useLocalNow();
  const count = usePlans().length;

  const schedule =
    draft.schedule ?? (original ? scheduleOf(original) : SUGGESTED);
  const timing = {
    every: schedule.every,
    startAt:
      original && !draft.schedule ? original.startAt : startOf(schedule, now),
    timeZone: original?.timeZone ?? deviceTimeZone(),
  };
  const outcome = estimate(draft, {payMethod: 'balance', price, limits});
  const plan = outcome.priced && {
    pair: pairOf(asset, currency),
    ...outcome.wanted,
    ...timing,
  };
  const problem = plan ? planProblem(plan, price, limits) : outcome.problem;

  return {
    ...draft,
    ...outcome,
    available,
    schedule,
    timing,
    problem,
    obstacle: obstacle ?? (original ? undefined : planCountProblem(count)),
    text: shownText(draft, outcome),
    terms: problem ? undefined : plan,
    change,
    // A plan whose schedule is put back as it was keeps its weeks.
    chooseSchedule: chosen =>
      change({
        schedule:
          original && shallowEqual(chosen, scheduleOf(original))
            ? null
            : chosen,
      }),
  };
}
