import {PAIRS, assetOf, splitPair} from '@exchange/core/assets';
import {useState} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {useSelector} from 'react-redux';
import {
  Empty,
  HeaderButton,
  Row,
  Screen,
  Section,
  Stack,
} from '../../components';
import {FavouritesError} from '../../components/FavouritesError';
import {HoldingSummary} from '../../components/HoldingCard';
import {Upcoming} from '../../components/Upcoming';
import {useFavourite} from '../../hooks/useFavourite';
import {selectIsSignedIn} from '../../store/session';
import {space, useIsWide, useTextScale} from '../../styles';
import {About} from './About';
import {Actions} from './Actions';
import {BarPrice} from './BarPrice';
import {PairAlerts} from './PairAlerts';
import {PriceOverview} from './PriceOverview';
import {Statistics} from './Statistics';

// prettier-ignore
const DAY_AND_YEAR = [
  '24h high', '24h low', '24h volume',
  '1Y high', '1Y low', '24h change',
];
const YEAR = ['1Y high', '1Y low', '1Y change'];
const PRICE_BOTTOM = 80;
const ROOM_FOR_BAR_PRICE = 370;

export default function AssetDetail({route}) {
  const pair = route.params.pair.toUpperCase();
  if (PAIRS.includes(pair)) return <Asset key={pair} pair={pair} />;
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

function Asset({pair}) {
  const {asset} = splitPair(pair);
  const isSignedIn = useSelector(selectIsSignedIn);
  const isWide = useIsWide();
  const [isScrolled, setIsScrolled] = useState(false);
  const hasRoom =
    useWindowDimensions().width / useTextScale() >= ROOM_FOR_BAR_PRICE;
  const actions = <Actions pair={pair} />;
  const position = isSignedIn && <HoldingSummary asset={asset} />;
  const waiting = isSignedIn && (
    <>
      <Upcoming asset={asset} />
      <PairAlerts pair={pair} />
    </>
  );

  return (
    <Screen
      cards
      title={assetOf(asset).name}
      actions={
        <>
          {isScrolled && hasRoom && !isWide && <BarPrice pair={pair} />}
          <Star asset={asset} />
        </>
      }
      footer={!isWide && actions}
      onScroll={({nativeEvent}) =>
        setIsScrolled(nativeEvent.contentOffset.y > PRICE_BOTTOM)
      }>
      {isSignedIn && <FavouritesError />}
      <Section>
        <PriceOverview pair={pair} actions={actions} />
      </Section>
      {isWide ? (
        <Row wrap gap={space.l} align="flex-start">
          <Stack gap={space.l} style={styles.column}>
            {position}
            <About asset={asset} />
          </Stack>
          <Stack gap={space.l} style={styles.column}>
            {waiting}
            <Section title="Past year">
              <Statistics pair={pair} names={YEAR} />
            </Section>
          </Stack>
        </Row>
      ) : (
        <Stack gap={space.l}>
          <Statistics pair={pair} names={DAY_AND_YEAR} />
          {position}
          {waiting}
          <About asset={asset} />
        </Stack>
      )}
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
  column: {flexGrow: 1, flexShrink: 1, flexBasis: 360},
});
