import {CRYPTO_SYMBOLS, isFiat} from '@exchange/core/assets';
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
  const coin = CRYPTO_SYMBOLS.find(symbol => symbol === asset);
  const isCash = (route.params?.tab ?? (coin ? 'crypto' : 'fiat')) !== 'crypto';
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
          value={isCash ? 'fiat' : 'crypto'}
          onChange={tab => navigation.setParams({tab})}
        />
      }
      scroll={isCash}
      padded={isCash}
      footer={isCash && <FiatActions form={form} />}>
      {isCash ? (
        <FiatForm form={form} onShow={show} />
      ) : (
        <CryptoTab
          asset={coin}
          onChange={next => navigation.setParams({asset: next})}
        />
      )}
    </Screen>
  );
}
