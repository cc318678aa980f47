import {formatAmount} from '@exchange/core/format';
import {View} from 'react-native';
import {AssetCard, Text} from '../../../components';
import {makeStyles, space, type} from '../../../styles';
import {useFittedSize} from '../useFittedSize';

export function Headline({side, asset, amount}) {
  const styles = useStyles();
  const [digits] = formatAmount(amount, asset).split(' ');
  const {fontSize, onLayout} = useFittedSize(
    digits.length + asset.length,
    type.total.fontSize,
  );
  return (
    <AssetCard asset={asset} style={styles.card}>
      <Text variant="label" color="white">
        {side === 'buy' ? 'You get' : 'You sell'}
      </Text>
      <View onLayout={onLayout}>
        <Text
          variant="total"
          color="white"
          allowFontScaling={false}
          style={{fontSize}}>
          {digits}
          <Text
            variant="title"
            color="white"
            allowFontScaling={false}
            style={{fontSize: fontSize * 0.56}}>
            {` ${asset}`}
          </Text>
        </Text>
      </View>
    </AssetCard>
  );
}

const useStyles = makeStyles(() => ({
  card: {
    flexGrow: 1,
    maxHeight: 128,
    justifyContent: 'center',
    paddingVertical: space.m,
  },
}));
