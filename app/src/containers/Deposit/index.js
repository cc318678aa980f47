import {isFiat} from '@exchange/core/assets';
import {useState} from 'react';
import {HeaderButton, HeaderTabs, Screen} from '../../components';
import {goTo} from '../../utils/navigation';
import CryptoTab from './CryptoTab';
import {DepositStatus} from './DepositStatus';
import {FiatActions, FiatForm} from './FiatForm';
import {useFiatForm} from './useFiatForm';

const TABS = [
  {value: 'fiat', label: 'Fiat'},
  {value: 'crypto', label: 'Crypto'},
];

export default function Deposit({navigation, route}) {
  const {id, asset} = route.params ?? {};
  const coin = asset && !isFiat(asset) ? asset : undefined;
  const [tab, setTab] = useState(
    route.params?.tab ?? (coin ? 'crypto' : 'fiat'),
  );
  const [isPaying, setIsPaying] = useState(false);

  const show = depositId => navigation.setParams({id: depositId});
  const form = useFiatForm({
    currency: isFiat(asset) ? asset : undefined,
    onOpened(deposit) {
      show(deposit.id);
      setIsPaying(Boolean(deposit.payment));
    },
  });

  if (id) {
    return (
      <DepositStatus
        id={id}
        isPaying={isPaying}
        onPayingChange={setIsPaying}
        onNewDeposit={() => show(undefined)}
      />
    );
  }

  const isCash = tab !== 'crypto';
  return (
    <Screen
      title="Deposit"
      actions={
        <HeaderButton
          icon="help-circle-outline"
          label="Help"
          onPress={() => goTo('Support')}
        />
      }
      header={
        <HeaderTabs
          label="Kind of deposit"
          options={TABS}
          value={tab}
          onChange={setTab}
        />
      }
      scroll={isCash}
      padded={isCash}
      footer={isCash && <FiatActions form={form} />}>
      {isCash ? (
        <FiatForm form={form} onShow={show} />
      ) : (
        <CryptoTab initialAsset={coin} />
      )}
    </Screen>
  );
}
