import {splitPair} from '@exchange/core/assets';
import {formatPrice, formatVolume} from '@exchange/core/format';
import {View} from 'react-native';
import {Row, Text} from '../../components';
import {space} from '../../styles';

export function DayStats({pair, ticker}) {
  const {asset, currency} = splitPair(pair);
  const stats = [
    ['24h high', ticker && formatPrice(ticker.high24h, currency)],
    ['24h low', ticker && formatPrice(ticker.low24h, currency)],
    ['24h volume', ticker && formatVolume(ticker.volume24h, asset)],
  ];
  return (
    <Row justify="space-between" gap={space.m} wrap>
      {stats.map(([label, value = '–']) => (
        <View key={label} accessible>
          <Text variant="small" color="muted">
            {label}
          </Text>
          <Text weight="semibold">{value}</Text>
        </View>
      ))}
    </Row>
  );
}
