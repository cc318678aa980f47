import {useSelector} from 'react-redux';
import {selectIsOffline} from '../../store/connection';
import {FIRST_RANGE} from '../../store/valueHistory';

// A range's start moves on with the clock, which no frame tells of.
const REFRESH_MS = 60_000;

/** A query about a range, whose `figures` are the stored ones while offline, or else null. */
export function useRangeQuery(useQuery, selectStored, {range, currency}) {
  const isOffline = useSelector(selectIsOffline);
  const stored = useSelector(selectStored);
  const query = useQuery(
    {range, currency},
    {pollingInterval: isOffline ? 0 : REFRESH_MS},
  );
  const figures =
    query.currentData ?? (isOffline && range === FIRST_RANGE ? stored : null);
  return {
    ...query,
    isOffline,
    figures: figures?.currency === currency ? figures : null,
  };
}
