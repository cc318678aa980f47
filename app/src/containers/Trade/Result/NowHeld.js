import {pairOf} from '@exchange/core/assets';
import {Decimal} from '@exchange/core/money';
import {amountHeld} from '@exchange/core/portfolio';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {AssetCard, AssetIcon, Row, Text} from '../../../components';
import {usePrint} from '../../../hooks/usePrint';
import {selectTicker} from '../../../store/market';
import {selectBalance} from '../../../store/portfolio';
import {space} from '../../../styles';

/** The holding after the order, at the live price. */
export function NowHeld({asset, currency}) {
  const print = usePrint();
  const balance = useSelector(state => selectBalance(state, asset));
  const price = useSelector(
    state => selectTicker(state, pairOf(asset, currency))?.last,
  );
  const held = balance ? amountHeld(balance) : Decimal(0);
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
              {print.amount(held, asset)}
            </Text>
          </View>
          <Text variant="section" color="white">
            {price && print.amount(held.times(price), currency)}
          </Text>
        </Row>
      </Row>
    </AssetCard>
  );
}
