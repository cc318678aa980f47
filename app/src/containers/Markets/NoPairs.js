import {Empty} from '../../components';
import {PERIODS} from './choices';

/** Why a list is empty. */
export function NoPairs({search, filter, period, onClear}) {
  if (search.trim()) {
    return (
      <Empty
        icon="magnify"
        title="No asset matches"
        detail="Try a name such as Bitcoin, or a symbol such as BTC."
        action={onClear && {label: 'Clear', kind: 'tinted', onPress: onClear}}
      />
    );
  }
  if (filter === 'favourites') {
    return (
      <Empty
        icon="star-outline"
        title="No favourites yet"
        detail="Star an asset to keep it here."
      />
    );
  }
  const [icon, verb] =
    filter === 'gainers'
      ? ['trending-up', 'risen']
      : ['trending-down', 'fallen'];
  return (
    <Empty
      icon={icon}
      title={`Nothing has ${verb} in the last ${PERIODS[period]}`}
    />
  );
}
