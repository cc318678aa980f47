import {isFiat} from '@exchange/core/assets';
import {isRemainder} from '@exchange/core/limits';
import {View} from 'react-native';
import {AssetIcon, Button, ListRow, Notice, Screen} from '../../components';
import {LockedFunds} from '../../components/LockedFunds';
import {useAccountGate} from '../../hooks/useAccountGate';
import {usePrint} from '../../hooks/usePrint';
import {goTo} from '../../utils/navigation';
import {Remainders} from './Remainders';

export function WithdrawFirst({spendable}) {
  const print = usePrint();
  const {offline, guard} = useAccountGate();
  const remainders = spendable.filter(
    ({asset, available}) => isFiat(asset) && isRemainder(available),
  );
  const footer = (
    <>
      <Button
        label="Withdraw"
        disabled={offline}
        onPress={guard(() => goTo('Withdraw', {asset: spendable[0].asset}))}
      />
      {spendable.some(({asset}) => !isFiat(asset)) && (
        <Button
          kind="tinted"
          label="Convert small balances"
          disabled={offline}
          onPress={guard(() => goTo('SmallBalances'))}
        />
      )}
    </>
  );

  return (
    <Screen title="Delete account" footer={footer}>
      <Notice tone="error" title="Withdraw your funds first">
        An account can be deleted only when every balance is zero.
      </Notice>
      <View>
        {spendable.map(({asset, available}) => (
          <ListRow
            key={asset}
            left={<AssetIcon asset={asset} />}
            title={asset}
            right={print.amount(available, asset)}
          />
        ))}
      </View>
      <LockedFunds />
      {remainders.length > 0 && <Remainders balances={remainders} />}
    </Screen>
  );
}
