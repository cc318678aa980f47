import {isFiat} from '@exchange/core/assets';
import {memo} from 'react';
import {View} from 'react-native';
import {
  assetColor,
  discColor,
  makeStyles,
  radius,
  size as sizes,
  space,
  useTheme,
} from '../styles';
import {CoinGlyph} from './CoinGlyph';
import {hasGlyph} from './coinStencils';
import {Gradient} from './Gradient';
import {Disc, IconDisc} from './Icon';
import {Text} from './Text';

const CURRENCY_ICONS = {EUR: 'currency-eur', GBP: 'currency-gbp'};

/** An asset's disc; `inverted` is the white one for coloured cards. */
export const AssetIcon = memo(function AssetIcon({
  asset,
  size = sizes.disc,
  inverted,
}) {
  const {colors} = useTheme();
  if (isFiat(asset))
    return <IconDisc name={CURRENCY_ICONS[asset]} size={size} />;
  const ink = inverted ? assetColor(asset) : colors.white;
  return (
    <Disc size={size} fill={inverted ? colors.white : discColor(asset)}>
      {hasGlyph(asset) ? (
        <CoinGlyph asset={asset} size={size} color={ink} />
      ) : (
        <Text
          weight="bold"
          allowFontScaling={false}
          style={{color: ink, fontSize: size * 0.36, lineHeight: size}}>
          {asset}
        </Text>
      )}
    </Disc>
  );
});

const Backdrop = memo(function Backdrop({asset, watermark}) {
  const styles = useStyles();
  const {colors} = useTheme();
  return (
    <>
      <Gradient diagonal color={colors.shade} opacity={0.15} />
      {watermark && hasGlyph(asset) && (
        <View aria-hidden style={styles.watermark}>
          <CoinGlyph asset={asset} size={132} color={colors.shade} />
        </View>
      )}
    </>
  );
});

/** A card in the asset's colour. Its text should be white. */
export function AssetCard({
  asset,
  watermark = true,
  style,
  children,
  ...props
}) {
  const styles = useStyles();
  return (
    <View
      style={[styles.card, {backgroundColor: assetColor(asset)}, style]}
      {...props}>
      <Backdrop asset={asset} watermark={watermark} />
      {children}
    </View>
  );
}

const useStyles = makeStyles(() => ({
  card: {padding: space.l, borderRadius: radius.card, overflow: 'hidden'},
  watermark: {position: 'absolute', right: -26, bottom: -32, opacity: 0.13},
}));
