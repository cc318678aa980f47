import {assetOf} from '@exchange/core/assets';
import {Notice} from '../../components';

const WISHES = new Map([
  ['buy', name => `buy ${name}`],
  ['sell', name => `sell ${name}`],
  ['alert', name => `set an alert for ${name}`],
  ['favourite', name => `keep ${name} in your favourites`],
]);

/** Why a visitor who did not ask for this screen is looking at it. */
export function Reason({to, asset}) {
  const wish = WISHES.get(to);
  const name = assetOf(asset)?.name;
  if (!wish || !name) return null;
  return <Notice>{`You need an account to ${wish(name)}.`}</Notice>;
}
