import {NOT_VERIFIED, tradingProblem} from '@exchange/core/accounts';
import {useDispatch, useSelector} from 'react-redux';
import {selectIsCutOff} from '../store/market';
import {refusalShown, selectUser} from '../store/session';
import {goTo} from '../utils/navigation';

/**
 * For buttons that move money. Disable them when `offline`, and wrap their
 * handlers in `guard`, which leads those who may not go on to what they can do.
 */
export function useAccountGate() {
  const dispatch = useDispatch();
  const user = useSelector(selectUser);
  const offline = useSelector(selectIsCutOff);

  const guard =
    handler =>
    (...args) => {
      const problem = tradingProblem(user);
      if (!problem) return handler(...args);
      if (problem === NOT_VERIFIED) {
        return goTo('Verification', {to: 'trade'});
      }
      return dispatch(refusalShown(problem.message));
    };

  return {offline, guard};
}
