import {IconButton} from '..';
import {useFavourite} from '../../hooks/useFavourite';

export function Star({asset, style}) {
  const {isFavourite, icon, label, toggle} = useFavourite(asset);
  return (
    <IconButton
      {...{icon, label, style}}
      color={isFavourite ? 'star' : 'muted'}
      onPress={toggle}
    />
  );
}
