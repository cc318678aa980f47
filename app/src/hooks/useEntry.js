import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {changed} from '../store/api';
import {selectEntry, useHistoryEntryQuery} from '../store/history';
import {outcomeOf} from '../utils/outcomes';

const ASK_EVERY_MS = 2000;

/**
 * The query of one order, deposit or withdrawal. While it awaits payment it is
 * also polled: a socket can die without a sign, and its user is watching.
 */
export function useEntry(kind, id, options) {
  const dispatch = useDispatch();
  const isPayable = useSelector(state => {
    const item = selectEntry(state, kind, id);
    return Boolean(item && outcomeOf(kind, item).isPayable);
  });
  useEffect(() => {
    if (!isPayable) return undefined;
    return () => dispatch(changed('order', 'deposit', 'balances'));
  }, [dispatch, isPayable]);
  return useHistoryEntryQuery(
    {kind, id},
    {...options, pollingInterval: isPayable ? ASK_EVERY_MS : 0},
  );
}
