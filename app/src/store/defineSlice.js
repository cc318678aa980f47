import {createSlice} from '@reduxjs/toolkit';
import {DEVICE_RECORD, USER_RECORD} from '../utils/storage/records';
import {signedOut, storageRead} from './events';

const pick = (state, fields) =>
  Object.fromEntries(
    fields.filter(field => field in state).map(field => [field, state[field]]),
  );

/**
 * `createSlice`, with two more options. The `cached` fields are stored on the
 * device and come back at start-up. The `shared` fields belong to no user and
 * survive a sign-out, which resets every other field.
 */
export function defineSlice({cached = [], shared = [], ...options}) {
  const slice = createSlice(options);
  const fieldsByRecord = {
    [DEVICE_RECORD]: cached.filter(field => shared.includes(field)),
    [USER_RECORD]: cached.filter(field => !shared.includes(field)),
  };
  const partFor = (record, state) => pick(state, fieldsByRecord[record]);
  const storedIn = (record, records) =>
    partFor(record, {...records[record]?.[slice.name]});

  function reducer(state, action) {
    const next = slice.reducer(state, action);
    if (signedOut.match(action)) {
      return {...slice.getInitialState(), ...pick(next, shared)};
    }
    if (storageRead.match(action)) {
      return {
        ...next,
        ...storedIn(DEVICE_RECORD, action.payload),
        ...storedIn(USER_RECORD, action.payload),
      };
    }
    return next;
  }

  return {...slice, reducer, partFor};
}
