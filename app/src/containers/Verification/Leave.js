import {assetOf, splitPair} from '@exchange/core/assets';
import {useNavigationState} from '@react-navigation/native';
import {Button} from '../../components';
import {goBack, goTo} from '../../utils/navigation';

function assetBeneath({routes}) {
  const {name, params} = routes.at(-2) ?? {};
  if (name !== 'AssetDetail') return undefined;
  const {asset} = splitPair(params.pair.toUpperCase());
  return assetOf(asset);
}

/** Leads back to the asset that the user was about to trade, or else to Home. */
export function Leave(props) {
  const asset = useNavigationState(assetBeneath);
  return asset ? (
    <Button {...props} label={`Back to ${asset.name}`} onPress={goBack} />
  ) : (
    <Button {...props} label="Go to Home" onPress={() => goTo('Home')} />
  );
}
