import {useSelector} from 'react-redux';
import {selectFavouritesError} from '../store/favourites';
import {Notice} from './Notice';

/** Explains a star that has gone back because it could not be saved. */
export function FavouritesError() {
  const error = useSelector(selectFavouritesError);
  if (!error) return null;
  return (
    <Notice tone="error" title="Your favourites were not saved.">
      {error}
    </Notice>
  );
}
