import {MOST_TRADED} from '../../utils/listPairs';

export const FILTERS = [
  {value: 'all', label: 'All'},
  {value: 'favourites', label: 'Favourites', icon: 'star'},
  {value: 'gainers', label: 'Gainers'},
  {value: 'losers', label: 'Losers'},
];

export const PERIODS = {'1h': 'hour', '24h': '24 hours', '7d': '7 days'};

/** The order of a filter until the user chooses one. */
export const sortFor = (filter, period) =>
  ({
    gainers: {by: period, isRising: false},
    losers: {by: period, isRising: true},
  })[filter] ?? MOST_TRADED;
