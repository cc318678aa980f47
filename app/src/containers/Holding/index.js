import {assetOf, isFiat, pairOf} from '@exchange/core/assets';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {
  Amount,
  AssetCard,
  Empty,
  Figure,
  Screen,
  Section,
  Text,
  ValueRow,
} from '../../components';
import {BalancesNotLoaded} from '../../components/BalancesNotLoaded';
import {HoldingSummary} from '../../components/HoldingCard';
import {LockedFunds} from '../../components/LockedFunds';
import {MarketRow} from '../../components/MarketRow';
import {Performance} from '../../components/Performance';
import {useRefresh} from '../../hooks/useRefresh';
import {selectBalance, selectHasPortfolio} from '../../store/portfolio';
import {selectDisplayCurrency} from '../../store/session';
import {showPair} from '../../utils/navigation';
import {Actions, ConvertRow, WithdrawRow} from './Actions';
import {Activity} from './Activity';

export default function Holding({route}) {
  const asset = route.params.asset.toUpperCase();
  const isLoaded = useSelector(selectHasPortfolio);
  const refresh = useRefresh();
  if (!assetOf(asset)) {
    return (
      <Screen title="Holdings">
        <Empty
          icon="magnify"
          title="There is no such asset"
          detail="Go back to see what you hold."
        />
      </Screen>
    );
  }
  const Figures = isFiat(asset) ? CashFigures : CoinFigures;
  return (
    <Screen
      title={assetOf(asset).name}
      eye
      cards
      {...refresh}
      footer={<Actions asset={asset} />}>
      {isLoaded ? <Figures asset={asset} /> : <BalancesNotLoaded />}
      <Activity asset={asset} />
    </Screen>
  );
}

const useAvailable = asset =>
  useSelector(state => selectBalance(state, asset)?.available ?? '0');

function CashFigures({asset}) {
  const available = useAvailable(asset);
  return (
    <>
      <AssetCard asset={asset}>
        <Text variant="label" color="white">
          Available
        </Text>
        <Amount value={available} asset={asset}>
          {text => <Figure variant="total" color="white" text={text} />}
        </Amount>
      </AssetCard>
      <LockedFunds asset={asset} />
    </>
  );
}

function CoinFigures({asset}) {
  const currency = useSelector(selectDisplayCurrency);
  const wasEverHeld = useSelector(state =>
    Boolean(selectBalance(state, asset)),
  );
  const available = useAvailable(asset);
  return (
    <>
      <HoldingSummary asset={asset} isLink={false} />
      <LockedFunds asset={asset} />
      <Section>
        <View>
          <MarketRow pair={pairOf(asset, currency)} onPress={showPair} />
          <ValueRow label="Available" value={available} asset={asset} />
          {assetOf(asset).tradable && <ConvertRow asset={asset} />}
          {assetOf(asset).tradable && <WithdrawRow asset={asset} />}
        </View>
      </Section>
      {wasEverHeld && <Performance asset={asset} />}
    </>
  );
}
