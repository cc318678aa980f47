import {amountHeld} from '@exchange/core/portfolio';
import {View} from 'react-native';
import {AssetIcon, Button, ListRow, Notice, Screen} from '../../components';
import {useAccountGate} from '../../hooks/useAccountGate';
import {usePrint} from '../../hooks/usePrint';
import {goTo} from '../../utils/navigation';

export function WithdrawFirst({held}) {
  const print = usePrint();
  const {offline, guard} = useAccountGate();
  const footer = (
    <>
      <Button
        label="Withdraw"
        disabled={offline}
        onPress={guard(() => goTo('Withdraw', {asset: held[0].asset}))}
      />
      <Button
        kind="tinted"
        label="Convert small balances"
        disabled={offline}
        onPress={guard(() => goTo('SmallBalances'))}
      />
    </>
  );

  return (
    <Screen title="Delete account" footer={footer}>
      <Notice tone="error" title="Withdraw your funds first">
        An account can be deleted only when every balance is zero.
      </Notice>
      <View>
        {held.map(({asset, ...balance}) => (
          <ListRow
            key={asset}
            left={<AssetIcon asset={asset} />}
            title={asset}
            right={print.amount(amountHeld(balance), asset)}
          />
        ))}
      </View>
    </Screen>
  );
}
