import {Button, Notice, Outcome, Screen, Text} from '../../components';
import {OutboxButton} from '../../components/OutboxButton';
import {useAllowEmailChangeMutation} from '../../store/account';
import {goTo} from '../../utils/navigation';
import {WrongAccount} from './WrongAccount';

const TITLE = 'Change e-mail';

/** It waits for a press: a thief with the password could have had this link sent. */
export default function AllowChange({route}) {
  const token = route.params?.token ?? '';
  const [allow, {data, error, isLoading}] = useAllowEmailChangeMutation();

  if (error?.code === 'wrong_account') {
    return (
      <WrongAccount
        title={TITLE}
        path="change-email"
        token={token}
        message={error.message}
      />
    );
  }
  if (data) {
    return (
      <Screen title={TITLE} footer={<OutboxButton to={data.newEmail} />}>
        <Outcome
          mood="waiting"
          title="One more link"
          detail={`Open the one that we sent to ${data.newEmail}. Until then your account keeps its address.`}
        />
      </Screen>
    );
  }
  const footer = (
    <>
      {error && <Notice tone="error">{error.message}</Notice>}
      <Button
        label="Allow the change"
        loading={isLoading}
        onPress={() => allow(token)}
      />
      <Button
        kind="tinted"
        label="Go to Security"
        onPress={() => goTo('Security')}
      />
    </>
  );
  return (
    <Screen title={TITLE} footer={footer}>
      <Text variant="headline" heading>
        Did you ask for this?
      </Text>
      <Text>
        Whoever reads the new address, which our e-mail names, will be able to
        reset your password and confirm withdrawals.
      </Text>
      <Notice tone="warning">
        If it was not you, someone has your password. Change it under Security.
      </Notice>
    </Screen>
  );
}
