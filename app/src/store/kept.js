// The queries that are followed for as long as a user is signed in, and stored
// for a start without a connection. Each has its `endpoint`, the `name` of its
// part of the user's record, and `toRecord` and `fromRecord` to fill and read it.
import {learned} from './api';
import {keptNotifications} from './notifications';
import {keptPortfolio} from './portfolio';
import {keptUser} from './session';

const KEPT = [keptUser, keptPortfolio, keptNotifications].map(kept => ({
  ...kept,
  select: kept.endpoint.select(),
}));

/** The subscriptions last until signing out empties the cache. */
export const followKept = () => dispatch => {
  for (const {endpoint} of KEPT) {
    dispatch(endpoint.initiate(undefined, {forceRefetch: true}));
  }
};

export const restoreKept = record => dispatch => {
  for (const {name, endpoint, fromRecord} of KEPT) {
    const data = fromRecord({...record[name]});
    if (data) dispatch(learned(endpoint.name, data));
  }
};

/** The record with the kept queries' data added to it. */
export function withKept(record, state) {
  const parts = KEPT.map(({name, select, toRecord}) => {
    const {data} = select(state);
    return [name, {...record[name], ...(data && toRecord(data))}];
  });
  return {...record, ...Object.fromEntries(parts)};
}
