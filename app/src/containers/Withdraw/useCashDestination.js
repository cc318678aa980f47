import {isFiat} from '@exchange/core/assets';
import {Decimal} from '@exchange/core/money';
import {useState} from 'react';
import {usePayoutWalletsQuery} from '../../store/withdrawals';

const keyOf = ({method, wallet = ''}) => `${method} ${wallet}`;

function placesOf(wallets, {refundable}) {
  const places = wallets.map(({method, email}) => ({method, wallet: email}));
  if (Decimal(refundable).gt(0)) places.push({method: 'card', refundable});
  return places.map(place => ({...place, key: keyOf(place)}));
}

/** The `places` that cash can go to, once they are known, and the `place` that is chosen. */
export function useCashDestination(asset, limits) {
  const wallets = usePayoutWalletsQuery(undefined, {skip: !isFiat(asset)});
  const [key, setKey] = useState();
  const places =
    isFiat(asset) && wallets.data && limits.currentData
      ? placesOf(wallets.data, limits.currentData)
      : undefined;
  return {
    places,
    place: places?.find(each => each.key === key) ?? places?.[0],
    choose: place => setKey(keyOf(place)),
    error: wallets.error ?? limits.error,
    retry: () => [wallets, limits].forEach(query => query.refetch()),
  };
}
