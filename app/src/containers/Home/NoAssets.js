import {MIN_ORDER_TOTAL} from '@exchange/core/limits';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {AssetCard, AssetIcon, Empty, Section} from '../../components';
import {useAccountGate} from '../../hooks/useAccountGate';
import {selectDisplayCurrency} from '../../store/session';
import {makeStyles, radius, space} from '../../styles';
import {formatUnhidden} from '../../utils/amounts';
import {goTo} from '../../utils/navigation';

const FAN = [
  [
    'ETH',
    {transform: [{translateX: -62}, {translateY: 10}, {rotate: '-11deg'}]},
  ],
  [
    'ADA',
    {
      transform: [{translateX: 62}, {translateY: 10}, {rotate: '11deg'}],
      alignItems: 'flex-end',
    },
  ],
  ['BTC', null],
];

function CardFan() {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.fan}>
      {FAN.map(([asset, place]) => (
        <AssetCard
          key={asset}
          asset={asset}
          watermark={false}
          style={[styles.card, place]}>
          <AssetIcon asset={asset} size={22} inverted />
          <View style={styles.line} />
        </AssetCard>
      ))}
    </View>
  );
}

export function NoAssets() {
  const {offline, guard} = useAccountGate();
  const least = formatUnhidden(
    MIN_ORDER_TOTAL,
    useSelector(selectDisplayCurrency),
  );
  return (
    <Section>
      <Empty
        picture={<CardFan />}
        title="No assets yet — add funds to start"
        detail={`Deposit by card, Skrill, Neteller or crypto, or buy straight away with a card from ${least}.`}
        action={{
          label: 'Deposit',
          icon: 'tray-arrow-down',
          disabled: offline,
          onPress: guard(() => goTo('Deposit')),
        }}
      />
    </Section>
  );
}

const useStyles = makeStyles(({colors}) => ({
  fan: {width: 116, height: 100},
  card: {
    position: 'absolute',
    width: 116,
    height: 74,
    justifyContent: 'space-between',
    padding: space.s,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radius.field,
  },
  line: {
    width: 56,
    height: 8,
    opacity: 0.7,
    borderRadius: radius.pill,
    backgroundColor: colors.white,
  },
}));
