import {useMemo} from 'react';
import {useAlertsInfiniteQuery} from '../store/alerts';

/** The user's alerts as far as they are loaded. The first page starts with all the active ones. */
export function useAlerts(options) {
  const {data, ...query} = useAlertsInfiniteQuery(undefined, options);
  const alerts = useMemo(() => data?.pages.flatMap(({items}) => items), [data]);
  return {alerts, ...query};
}
