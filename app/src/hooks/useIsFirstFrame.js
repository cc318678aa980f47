import {useDeferredValue} from 'react';

/** True for the first render only, so that what lies below the fold can follow it. */
export const useIsFirstFrame = () => useDeferredValue(false, true);
