// Each cell follows its own figure, so a tick redraws nothing else.
import {assetOf, splitPair} from '@exchange/core/assets';
import {formatVolume} from '@exchange/core/format';
import {amountHeld, inCurrency} from '@exchange/core/portfolio';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {AssetIcon, Tag, Text, Touchable} from '..';
import {useOpenTrade} from '../../hooks/useOpenTrade';
import {usePrint} from '../../hooks/usePrint';
import {useVisibleSelector} from '../../hooks/useVisibleSelector';
import {selectIsCutOff, selectIsStale, selectTicker} from '../../store/market';
import {selectBalance} from '../../store/portfolio';
import {selectValuation} from '../../store/valuation';
import {makeStyles, radius, size, space} from '../../styles';
import {changeOver, volumeOf} from '../../utils/listPairs';
import {showPair} from '../../utils/navigation';
import {Freshness} from '../Freshness';
import {Blank, Change} from '../MarketRow/Change';
import {FlashingPrice} from '../MarketRow/FlashingPrice';
import {Star} from '../MarketRow/Star';
import {Trend} from '../MarketRow/Trend';

const ICON_SIZE = 30;

const useTicker = (pair, figureOf) =>
  useVisibleSelector(state => figureOf(selectTicker(state, pair)));

export const StarCell = ({pair}) => <Star asset={splitPair(pair).asset} />;

export function NameCell({pair}) {
  const styles = useStyles();
  const {symbol, name} = assetOf(splitPair(pair).asset);
  return (
    <Touchable onPress={() => showPair(pair)} style={styles.name}>
      <AssetIcon asset={symbol} size={ICON_SIZE} />
      <Text weight="semibold" style={styles.words}>
        {name}
        {name !== symbol && (
          <Text variant="small" color="muted">{`  ${symbol}`}</Text>
        )}
      </Text>
    </Touchable>
  );
}

export function PriceCell({pair}) {
  const last = useTicker(pair, ticker => ticker?.last);
  const isStale = useVisibleSelector(state => selectIsStale(state, pair));
  if (!last) return <Blank />;
  const {currency} = splitPair(pair);
  return (
    <>
      <FlashingPrice price={last} currency={currency} isMuted={isStale} />
      {isStale && <Freshness pairs={[pair]} />}
    </>
  );
}

export const ChangeCell = ({pair, statistics, period}) => (
  <Change
    percent={useTicker(pair, ticker => changeOver(period, ticker, statistics))}
  />
);

export function TrendCell({pair, statistics, period, lineWidth}) {
  const isDown = useTicker(
    pair,
    ticker => changeOver(period, ticker, statistics) < 0,
  );
  return <Trend {...{pair, period, isDown}} width={lineWidth} />;
}

export function VolumeCell({pair, statistics}) {
  const volume = useTicker(pair, ticker => volumeOf(ticker, statistics));
  if (!volume) return <Blank />;
  return <Text>{formatVolume(volume, splitPair(pair).currency)}</Text>;
}

/** The same value as on Home. */
function selectHeldValue(state, {asset, currency}) {
  const {coins, gbpRate, currency: valuedIn} = selectValuation(state);
  const coin = coins.find(held => held.asset === asset);
  if (currency === valuedIn) return coin?.value;
  return coin && inCurrency(coin.valueEur, currency, gbpRate);
}

export function HeldCell({pair}) {
  const print = usePrint();
  const {asset, currency} = splitPair(pair);
  const balance = useSelector(state => selectBalance(state, asset));
  const value = useVisibleSelector(state =>
    selectHeldValue(state, {asset, currency}),
  );
  if (!balance || amountHeld(balance).isZero()) return <Blank />;
  return (
    <>
      {value && <Text variant="label">{print.amount(value, currency)}</Text>}
      <Text variant="caption" weight="regular" color="muted" align="right">
        {print.amount(amountHeld(balance), asset)}
      </Text>
    </>
  );
}

export function BuyCell({pair}) {
  const styles = useStyles();
  const openTrade = useOpenTrade();
  const isCutOff = useSelector(selectIsCutOff);
  const {asset, currency} = splitPair(pair);
  const {name, tradable} = assetOf(asset);
  if (!tradable) return <Tag label="Hold only" />;
  return (
    <Touchable
      label={`Buy ${name}`}
      disabled={isCutOff}
      onPress={() => openTrade({side: 'buy', asset, currency})}
      style={styles.target}>
      <View style={[styles.buy, isCutOff && styles.disabled]}>
        <Text variant="label" color={isCutOff ? 'disabled' : 'link'}>
          Buy
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({colors}) => ({
  name: {
    minHeight: size.target,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    borderRadius: radius.tag,
  },
  words: {flexShrink: 1},
  target: {
    minHeight: size.target,
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  buy: {
    minHeight: size.chip,
    justifyContent: 'center',
    paddingHorizontal: space.gutter,
    borderRadius: radius.pill,
    backgroundColor: colors.tint,
  },
  disabled: {backgroundColor: colors.disabledFill},
}));
