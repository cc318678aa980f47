import {METHOD_NAMES} from '@exchange/core/pricing';
import {NO_PAYOUT_WALLET} from '@exchange/core/withdrawals';
import {
  Button,
  Card,
  ErrorState,
  Loading,
  Notice,
  Segmented,
  ValueRow,
} from '../../components';
import {goTo} from '../../utils/navigation';

/** Cash goes back only to an e-wallet that the user has paid from. */
export function WalletChoice({form: {asset, wallets, wallet, chooseMethod}}) {
  if (!wallets.data) {
    return (
      <Card>
        {wallets.error ? (
          <ErrorState error={wallets.error} onRetry={wallets.refetch} />
        ) : (
          <Loading style={{paddingVertical: 0}} />
        )}
      </Card>
    );
  }
  if (!wallet) {
    return (
      <>
        <Notice title="No e-wallet yet">{NO_PAYOUT_WALLET.message}</Notice>
        <Button
          kind="tinted"
          label="Deposit from an e-wallet"
          onPress={() => goTo('Deposit', {asset})}
        />
      </>
    );
  }
  return (
    <>
      {wallets.data.length > 1 && (
        <Segmented
          label="E-wallet"
          options={wallets.data.map(({method}) => ({
            value: method,
            label: METHOD_NAMES[method],
          }))}
          value={wallet.method}
          onChange={chooseMethod}
        />
      )}
      <Card>
        <ValueRow
          label={`${METHOD_NAMES[wallet.method]} wallet`}
          value={wallet.email}
        />
      </Card>
    </>
  );
}
