import {assetOf} from '@exchange/core/assets';
import {useDispatch, useSelector} from 'react-redux';
import {changeUser, selectFavourites} from '../store/userChanges';
import {selectIsSignedIn} from '../store/session';
import {askToSignUp} from '../utils/navigation';

/** What a favourite star needs. A visitor is asked to sign up. */
export function useFavourite(asset) {
  const dispatch = useDispatch();
  const isSignedIn = useSelector(selectIsSignedIn);
  const isFavourite = useSelector(state =>
    selectFavourites(state).includes(asset),
  );
  const {name} = assetOf(asset);
  return {
    isFavourite,
    icon: isFavourite ? 'star' : 'star-outline',
    label: isFavourite
      ? `Remove ${name} from favourites`
      : `Add ${name} to favourites`,
    toggle: () =>
      isSignedIn
        ? dispatch(
            changeUser({field: 'favourites', name: asset, value: !isFavourite}),
          )
        : askToSignUp('favourite', asset),
  };
}
