import {useMemo} from 'react';
import {useAlertsInfiniteQuery} from '../store/alerts';

/** The user's alerts as far as they are loaded, the active ones first. */
export function useAlerts() {
  const {data, ...query} = useAlertsInfiniteQuery();
  const alerts = useMemo(
    () =>
      data?.pages
        .flatMap(({items}) => items)
        .sort((a, b) => b.active - a.active),
    [data],
  );
  return {alerts, ...query};
}
