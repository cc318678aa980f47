import {UnsavedChange} from './UnsavedChange';

export const FavouritesError = () => (
  <UnsavedChange field="favourites" title="Your favourites were not saved." />
);
