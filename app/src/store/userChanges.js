// A change to the user's preferences shows at once and is sent alone, so it
// undoes nothing that another switch or another device has done meanwhile.
import {createSelector} from '@reduxjs/toolkit';
import {ApiError, request} from '../utils/api';
import {changed} from './api';
import {defineSlice} from './defineSlice';
import {connectionRestored} from './events';
import {selectUser, userUpdated} from './session';

const patch = data => ({url: '/me', method: 'PATCH', data});

/** A change is `{field, name?, value}`: each field's way to read, make and send one. */
const FIELDS = {
  displayCurrency: {
    read: currency => currency,
    write: (currency, {value}) => value,
    call: ({value}) => patch({displayCurrency: value}),
  },
  notifications: {
    read: (isOn, {name}) => isOn[name],
    write: (isOn, {name, value}) => ({...isOn, [name]: value}),
    call: ({name, value}) => patch({notifications: {[name]: value}}),
  },
  favourites: {
    read: (assets, {name}) => assets.includes(name),
    write: (assets, {name, value}) =>
      assets.filter(asset => asset !== name).concat(value ? name : []),
    call: ({name, value}) => ({
      url: `/me/favourites/${name}`,
      method: value ? 'PUT' : 'DELETE',
    }),
  },
};

const keyOf = ({field, name = ''}) => `${field}/${name}`;

const withChange = (user, change) => ({
  ...user,
  [change.field]: FIELDS[change.field].write(user[change.field], change),
});

const isInForce = (user, change) =>
  FIELDS[change.field].read(user[change.field], change) === change.value;

export const userChangesSlice = defineSlice({
  name: 'userChanges',
  initialState: {unsaved: {}, failed: {}},
  reducers: {
    chosen(state, {payload: change}) {
      state.unsaved[keyOf(change)] = change;
      delete state.failed[change.field];
    },
    settled(state, {payload: {change, message}}) {
      delete state.unsaved[keyOf(change)];
      if (message) state.failed[change.field] = {change, message};
    },
  },
  extraReducers: builder =>
    builder.addCase(connectionRestored, state => {
      state.failed = {};
    }),
});

const {chosen, settled} = userChangesSlice.actions;

const selectUnsaved = state => state.userChanges.unsaved;

/** The user as it will be once every change is saved. */
export const selectChangedUser = createSelector(
  [selectUser, selectUnsaved],
  (user, unsaved) => user && Object.values(unsaved).reduce(withChange, user),
);

const NONE = [];

export const selectFavourites = state =>
  selectChangedUser(state)?.favourites ?? NONE;

/** `{change, message}`, unless it turns out that only the reply was lost. */
export function selectFailedChange(state, field) {
  const failure = state.userChanges.failed[field];
  if (failure && !isInForce(selectUser(state), failure.change)) return failure;
}

/** Changes to one switch are sent in turn, so the last tap wins. */
export const changeUser = change => async (dispatch, getState) => {
  const latest = () => selectUnsaved(getState())[keyOf(change)];
  const isSaving = Boolean(latest());
  dispatch(chosen(change));
  if (isSaving) return;
  try {
    let sent;
    while (sent !== latest()) {
      sent = latest();
      await request(FIELDS[sent.field].call(sent));
      // The reply's other fields may be older than what is known by now.
      dispatch(userUpdated(withChange(selectUser(getState()), sent)));
    }
    dispatch(settled({change}));
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    if (latest()) dispatch(settled({change: latest(), message: error.message}));
  }
  dispatch(changed('user'));
};
