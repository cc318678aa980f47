import {assetOf} from '@exchange/core/assets';
import {Decimal} from '@exchange/core/money';
import {useSelector} from 'react-redux';
import {Button, IconDisc, ListRow, Row} from '../../components';
import {useAccountGate} from '../../hooks/useAccountGate';
import {useOpenTrade} from '../../hooks/useOpenTrade';
import {selectIsEnabled} from '../../store/market';
import {selectBalance} from '../../store/portfolio';
import {goTo} from '../../utils/navigation';

const useHasNone = asset =>
  useSelector(state =>
    Decimal(selectBalance(state, asset)?.available ?? 0).isZero(),
  );

export function ConvertRow({asset}) {
  const {offline} = useAccountGate();
  const openTrade = useOpenTrade();
  if (useHasNone(asset) || offline) return null;
  return (
    <ListRow
      chevron
      left={<IconDisc name="swap-horizontal" />}
      title={`Convert ${asset}`}
      detail="To another coin, with one fee"
      onPress={() => openTrade({mode: 'convert', asset})}
    />
  );
}

/** For a coin that can be traded, whose footer has no room for a fourth button. */
export function WithdrawRow({asset}) {
  const {offline, guard} = useAccountGate();
  if (useHasNone(asset) || offline) return null;
  return (
    <ListRow
      chevron
      left={<IconDisc name="tray-arrow-up" />}
      title={`Withdraw ${asset}`}
      detail="To a wallet of your own"
      onPress={guard(() => goTo('Withdraw', {asset}))}
    />
  );
}

/** Deposit, Sell and Buy; Withdraw instead for what cannot be traded. */
export function Actions({asset}) {
  const {offline, guard} = useAccountGate();
  const openTrade = useOpenTrade();
  const isEnabled = useSelector(state => selectIsEnabled(state, asset));
  const hasNone = useHasNone(asset);
  const trades = [
    {
      label: 'Sell',
      kind: 'tinted',
      disabled: !isEnabled || hasNone,
      onPress: () => openTrade({side: 'sell', asset}),
    },
    {
      label: 'Buy',
      disabled: !isEnabled,
      onPress: () => openTrade({side: 'buy', asset}),
    },
  ];
  const move = screen => ({
    label: screen,
    kind: 'tinted',
    onPress: guard(() => goTo(screen, {asset})),
  });
  const buttons = assetOf(asset).tradable
    ? [move('Deposit'), ...trades]
    : [{...move('Withdraw'), disabled: hasNone}, move('Deposit')];
  return (
    <Row wrap>
      {buttons.map(button => (
        <Button
          key={button.label}
          grow
          {...button}
          disabled={offline || button.disabled}
        />
      ))}
    </Row>
  );
}
