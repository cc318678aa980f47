import {normaliseEmail} from '@exchange/core/accounts';
import {dropSession, openSession, request, revokeSession} from '../utils/api';
import {removeUserRecords} from '../utils/storage/records';
import {api} from './api';
import {defineSlice} from './defineSlice';
import {frameReceived, signedIn, signedOut} from './events';

const SANDBOX_CASH = {EUR: '10000.00', GBP: '2500.00'};

export const sessionSlice = defineSlice({
  name: 'session',
  initialState: {user: null, isStarted: false, refusal: null},
  cached: ['user'],
  shared: ['isStarted'],
  reducers: {
    started(state) {
      state.isStarted = true;
    },
    userUpdated(state, {payload: user}) {
      if (state.user?.id === user.id) state.user = user;
    },
    /** Carries the reason why this account may not move money, or null. */
    refusalShown(state, {payload: message}) {
      state.refusal = message;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(signedIn, (state, {payload: user}) => {
        state.user = user;
      })
      .addCase(frameReceived('user'), (state, {payload: {user}}) => {
        if (state.user?.id === user.id) state.user = user;
      }),
});

export const {started, userUpdated, refusalShown} = sessionSlice.actions;

export const selectUser = state => state.session.user;
export const selectIsSignedIn = state => state.session.user !== null;
export const selectIsStarted = state => state.session.isStarted;
export const selectRefusal = state => state.session.refusal;
export const selectDisplayCurrency = state =>
  state.session.user?.displayCurrency ?? 'EUR';

const enter = (url, data) => async dispatch =>
  dispatch(signedIn(await openSession(url, data)));

export const signUp = ({email, password, country}) =>
  enter('/auth/signup', {email: normaliseEmail(email), password, country});

export const signIn = ({email, password}) =>
  enter('/auth/login', {email: normaliseEmail(email), password});

export const trySandbox = () =>
  enter('/sandbox/users', {balances: SANDBOX_CASH});

export const fetchUser = () => async dispatch =>
  dispatch(userUpdated(await request({url: '/me'})));

export const updateUser = changes => async dispatch =>
  dispatch(
    userUpdated(await request({url: '/me', method: 'PATCH', data: changes})),
  );

/** Wipes the user from this device: tokens, state and everything stored. */
export const forgetSession = () => async dispatch => {
  const dropped = dropSession();
  dispatch(signedOut());
  dispatch(api.util.resetApiState());
  await Promise.all([dropped, removeUserRecords()]);
};

/** Works offline too: the device forgets the user whatever the server says. */
export const signOut = () => dispatch =>
  Promise.allSettled([revokeSession(), dispatch(forgetSession())]);
