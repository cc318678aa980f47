import {PAIRS, assetOf, splitPair} from '@exchange/core/assets';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {Empty, HeaderButton, Screen, Stack} from '../../components';
import {FavouritesError} from '../../components/FavouritesError';
import {HoldingSummary} from '../../components/HoldingCard';
import {Upcoming} from '../../components/Upcoming';
import {useFavourite} from '../../hooks/useFavourite';
import {selectIsSignedIn} from '../../store/session';
import {space} from '../../styles';
import {Actions} from './Actions';
import {PairAlerts} from './PairAlerts';
import {PriceOverview} from './PriceOverview';

export default function AssetDetail({route}) {
  const pair = route.params.pair.toUpperCase();
  const isSignedIn = useSelector(selectIsSignedIn);
  if (!PAIRS.includes(pair)) {
    return (
      <Screen title="Markets">
        <Empty
          icon="magnify"
          title="There is no such market"
          detail="Go back to see the assets that we list."
        />
      </Screen>
    );
  }
  const {asset} = splitPair(pair);
  return (
    <Screen
      title={assetOf(asset).name}
      actions={<Star asset={asset} />}
      footer={<Actions pair={pair} />}
      padded={false}>
      <Stack gap={space.l} style={styles.page}>
        <PriceOverview key={pair} pair={pair} />
        {isSignedIn && (
          <Stack gap={space.l} style={styles.inset}>
            <FavouritesError />
            <HoldingSummary asset={asset} />
            <Upcoming asset={asset} />
            <PairAlerts pair={pair} />
          </Stack>
        )}
      </Stack>
    </Screen>
  );
}

function Star({asset}) {
  const {isFavourite, icon, label, toggle} = useFavourite(asset);
  return (
    <HeaderButton
      icon={icon}
      label={label}
      color={isFavourite ? 'barWarning' : undefined}
      onPress={toggle}
    />
  );
}

const styles = StyleSheet.create({
  page: {paddingVertical: space.l},
  inset: {paddingHorizontal: space.l},
});
