import {assetOf, isFiat, pairOf} from '@exchange/core/assets';
import {useState} from 'react';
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
import {CostSheet} from '../../components/CostSheet';
import {HoldingSummary} from '../../components/HoldingCard';
import {LockedFunds} from '../../components/LockedFunds';
import {MarketRow} from '../../components/MarketRow';
import {Performance} from '../../components/Performance';
import {useRefresh} from '../../hooks/useRefresh';
import {selectBalance, selectHasPortfolio} from '../../store/portfolio';
import {selectDisplayCurrency} from '../../store/session';
import {showPair} from '../../utils/navigation';
import {Actions, ConvertRow, WithdrawRow} from './Actions';
import {EstimateNotice} from './EstimateNotice';
import {Movements} from './Movements';

export default function Holding({route}) {
  const asset = route.params.asset.toUpperCase();
  const isLoaded = useSelector(selectHasPortfolio);
  const refresh = useRefresh();
  const [deposit, askCostOf] = useState(null);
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
      {isLoaded ? (
        <Figures asset={asset} onCost={askCostOf} />
      ) : (
        <BalancesNotLoaded />
      )}
      <Movements asset={asset} onCost={askCostOf} />
      {deposit && (
        <CostSheet deposit={deposit} onClose={() => askCostOf(null)} />
      )}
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

function CoinFigures({asset, onCost}) {
  const currency = useSelector(selectDisplayCurrency);
  const wasEverHeld = useSelector(state =>
    Boolean(selectBalance(state, asset)),
  );
  const available = useAvailable(asset);
  return (
    <>
      <HoldingSummary asset={asset} isLink={false} />
      <EstimateNotice asset={asset} onCost={onCost} />
      <LockedFunds asset={asset} />
      {wasEverHeld && <Performance asset={asset} />}
      <Section>
        <View>
          <MarketRow pair={pairOf(asset, currency)} onPress={showPair} />
          <ValueRow label="Available" value={available} asset={asset} />
          {assetOf(asset).tradable && <ConvertRow asset={asset} />}
          {assetOf(asset).tradable && <WithdrawRow asset={asset} />}
        </View>
      </Section>
    </>
  );
}
