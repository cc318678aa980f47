import {useCallback, useLayoutEffect, useRef} from 'react';

/** A function that keeps its identity and calls the latest `handler`, for memoised children. */
export function useStableCallback(handler) {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((...values) => latest.current(...values), []);
}
