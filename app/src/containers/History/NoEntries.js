import {Empty} from '../../components';
import {useAccountGate} from '../../hooks/useAccountGate';
import {useOpenTrade} from '../../hooks/useOpenTrade';
import {useOpenOrders} from '../../store/upcoming';
import {goTo} from '../../utils/navigation';

export function NoEntries({kind, asset, onShowAll}) {
  const {offline, guard} = useAccountGate();
  const openTrade = useOpenTrade();
  const hasOpenOrders = useOpenOrders(asset).length > 0 && kind === 'orders';

  if (asset && !hasOpenOrders) {
    return (
      <Empty
        icon="magnify"
        title={`No ${asset} ${kind}`}
        action={{label: 'Show all assets', kind: 'tinted', onPress: onShowAll}}
      />
    );
  }

  const {action, ...words} = {
    orders: {
      icon: 'swap-horizontal',
      ...(hasOpenOrders && {title: 'Nothing here yet'}),
      detail: 'Everything you buy and sell will be listed here.',
      action: {label: 'Buy crypto', onPress: () => openTrade({side: 'buy'})},
    },
    deposits: {
      icon: 'tray-arrow-down',
      detail: 'Add cash by card or e-wallet, or send coins in.',
      action: {label: 'Deposit', onPress: guard(() => goTo('Deposit'))},
    },
    withdrawals: {
      icon: 'tray-arrow-up',
      detail: 'Cash and coins that you send out will be listed here.',
    },
  }[kind];
  return (
    <Empty
      title={`No ${kind} yet`}
      action={action && {...action, disabled: offline}}
      {...words}
    />
  );
}
