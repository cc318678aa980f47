import {TRADABLE_ASSETS, pairOf} from '@exchange/core/assets';
import {formatPrice} from '@exchange/core/format';
import {Decimal} from '@exchange/core/money';
import {memo, useState} from 'react';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {
  AssetIcon,
  CurrencyChoice,
  Icon,
  Picker,
  Text,
  Touchable,
  assetOptions,
} from '.';
import {Freshness} from './Freshness';
import {usePrint} from '../hooks/usePrint';
import {selectTicker} from '../store/market';
import {selectAvailable} from '../store/portfolio';
import {makeStyles, radius, size, space} from '../styles';

function Price({asset, currency}) {
  const pair = pairOf(asset, currency);
  const price = useSelector(state => selectTicker(state, pair)?.last);
  return (
    <View>
      <Text weight="semibold" align="right">
        {price && formatPrice(price, currency)}
      </Text>
      <Freshness pairs={[pair]} />
    </View>
  );
}

function Held({asset}) {
  const print = usePrint();
  const held = useSelector(state => selectAvailable(state, asset)) ?? '0';
  return (
    <Text variant="small" color="muted">
      {Decimal(held).isZero()
        ? asset
        : `${print.amount(held, asset)} available`}
    </Text>
  );
}

/** The coin and the currency. With a `name`, such as "From", it chooses only the coin. */
export const PairChoice = memo(function PairChoice({
  name,
  assets = TRADABLE_ASSETS,
  asset,
  currency,
  onChange,
}) {
  const styles = useStyles();
  const [isOpen, setOpen] = useState(false);
  const options = assetOptions(assets.map(({symbol}) => symbol)).map(
    option => ({
      ...option,
      detail: <Held asset={option.value} />,
      right: <Price asset={option.value} currency={currency} />,
    }),
  );
  const shown = name ? asset : `${asset} / ${currency}`;
  return (
    <>
      <Touchable
        label={`${name ? `${name} ` : ''}${shown}, change`}
        onPress={() => setOpen(true)}
        style={[styles.pill, name === 'To' && styles.onWell]}>
        <AssetIcon asset={asset} size={30} />
        <Text weight="semibold">{shown}</Text>
        <Icon name="chevron-down" size={20} />
      </Touchable>
      <Picker
        visible={isOpen}
        searchable
        title="Choose an asset"
        options={options}
        value={asset}
        onSelect={symbol => onChange({asset: symbol})}
        onClose={() => setOpen(false)}>
        {!name && (
          <CurrencyChoice
            value={currency}
            onChange={symbol => onChange({currency: symbol})}
          />
        )}
      </Picker>
    </>
  );
});

const useStyles = makeStyles(({colors}) => ({
  pill: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.s,
    borderRadius: radius.pill,
    backgroundColor: colors.well,
  },
  onWell: {backgroundColor: colors.card},
}));
