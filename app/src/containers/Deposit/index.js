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

export default function Deposit({navigation, route: {params = {}}}) {
  const [isPaying, setIsPaying] = useState(false);
  if (params.id) {
    return (
      <DepositStatus
        id={params.id}
        isPaying={isPaying}
        onPayingChange={setIsPaying}
      />
    );
  }
  // "Try again" gives an amount, with which the form starts afresh.
  return (
    <NewDeposit
      key={params.amount}
      {...{navigation, params}}
      onPayingChange={setIsPaying}
    />
  );
}

function NewDeposit({navigation, params, onPayingChange}) {
  const {asset, amount, method} = params;
  const coin = CRYPTO_SYMBOLS.find(symbol => symbol === asset);
  const isCash = (params.tab ?? (coin ? 'crypto' : 'fiat')) !== 'crypto';

  const show = id => navigation.setParams({id});
  const form = useFiatForm({
    given: isFiat(asset) ? {currency: asset, amount, method} : {},
    onOpened(deposit) {
      show(deposit.id);
      onPayingChange(Boolean(deposit.payment));
    },
  });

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
