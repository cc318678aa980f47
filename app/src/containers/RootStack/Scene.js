// Phones take a covered screen out of reach themselves.
export {Fragment as Scene} from 'react';

export const DETACHES_COVERED_SCREENS = true;
