import {pairOf, splitPair} from '@exchange/core/assets';
import {isConversion} from '@exchange/core/conversions';
import {amountHeld} from '@exchange/core/portfolio';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {AssetCard, AssetIcon, Row, Text} from '../../../components';
import {Freshness} from '../../../components/Freshness';
import {useFreshBalance} from '../../../hooks/useFreshBalance';
import {usePrint} from '../../../hooks/usePrint';
import {selectTicker} from '../../../store/market';
import {selectDisplayCurrency} from '../../../store/session';
import {space} from '../../../styles';

/** The holding after the order, at the live price. */
export function NowHeld({order}) {
  const {asset: first, currency: second} = splitPair(order.pair);
  const displayCurrency = useSelector(selectDisplayCurrency);
  const [asset, currency] = isConversion(order.pair)
    ? [second, displayCurrency]
    : [first, second];
  const print = usePrint();
  const balance = useFreshBalance(asset);
  const pair = pairOf(asset, currency);
  const price = useSelector(state => selectTicker(state, pair)?.last);
  const held = balance && amountHeld(balance);
  return (
    <AssetCard asset={asset} watermark={false}>
      <Row gap={space.m}>
        <AssetIcon asset={asset} inverted />
        <Row wrap justify="space-between" style={{flex: 1, rowGap: 0}}>
          <View style={{flexShrink: 1}}>
            <Text variant="small" color="white">
              You now hold
            </Text>
            <Text weight="semibold" color="white">
              {held ? print.amount(held, asset) : 'Checking…'}
            </Text>
          </View>
          {held && price && (
            <View>
              <Text variant="section" color="white" align="right">
                {print.amount(held.times(price), currency)}
              </Text>
              <Freshness pairs={[pair]} color="white" />
            </View>
          )}
        </Row>
      </Row>
    </AssetCard>
  );
}
