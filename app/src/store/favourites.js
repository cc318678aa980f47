import {ApiError} from '../utils/api';
import {defineSlice} from './defineSlice';
import {selectUser, updateUser} from './session';

const NONE = [];

/** The account holds the favourites. This holds them while they are being saved. */
export const favouritesSlice = defineSlice({
  name: 'favourites',
  initialState: {unsaved: null, error: null},
  reducers: {
    chosen: (state, {payload: unsaved}) => ({unsaved, error: null}),
    settled: (state, {payload: error = null}) => ({unsaved: null, error}),
  },
});

const {chosen, settled} = favouritesSlice.actions;

const selectUnsaved = state => state.favourites.unsaved;

export const selectFavourites = state =>
  selectUnsaved(state) ?? selectUser(state)?.favourites ?? NONE;
export const selectFavouritesError = state => state.favourites.error;

/** The star changes at once. Saves go one at a time, so the last tap wins. */
export const toggleFavourite = asset => async (dispatch, getState) => {
  const isSaving = selectUnsaved(getState()) !== null;
  const before = selectFavourites(getState());
  const others = before.filter(symbol => symbol !== asset);
  dispatch(chosen(before.includes(asset) ? others : [...others, asset]));
  if (isSaving) return;
  try {
    let favourites;
    while (favourites !== selectUnsaved(getState())) {
      favourites = selectUnsaved(getState());
      await dispatch(updateUser({favourites}));
    }
    dispatch(settled());
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    if (selectUnsaved(getState())) dispatch(settled(error.message));
  }
};
