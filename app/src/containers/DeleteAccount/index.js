import {ACCOUNT_FROZEN} from '@exchange/core/accounts';
import {Decimal} from '@exchange/core/money';
import {useSelector} from 'react-redux';
import {Button, Notice, Screen} from '../../components';
import {LockedFunds} from '../../components/LockedFunds';
import {selectBalances} from '../../store/portfolio';
import {selectUser} from '../../store/session';
import {goTo} from '../../utils/navigation';
import {Confirm} from './Confirm';
import {WithdrawFirst} from './WithdrawFirst';

const Frozen = () => (
  <Screen
    title="Delete account"
    footer={
      <Button
        label="Contact support"
        onPress={() => goTo('Support', {tab: 'messages'})}
      />
    }>
    <Notice tone="error" title="A frozen account cannot be deleted">
      {ACCOUNT_FROZEN.message}
    </Notice>
  </Screen>
);

const StillLocked = () => (
  <Screen title="Delete account">
    <Notice tone="warning" title="Your money is still in use">
      You can delete your account as soon as nothing is locked.
    </Notice>
    <LockedFunds />
  </Screen>
);

/** The server has the last word. This only saves asking for a password in vain. */
export default function DeleteAccount() {
  const {frozen} = useSelector(selectUser);
  const balances = Object.values(useSelector(selectBalances));
  const spendable = balances.filter(({available}) => Decimal(available).gt(0));
  if (frozen) return <Frozen />;
  if (spendable.length > 0) return <WithdrawFirst spendable={spendable} />;
  if (balances.some(({locked}) => Decimal(locked).gt(0))) {
    return <StillLocked />;
  }
  return <Confirm />;
}
