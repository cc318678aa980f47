import {Button, Empty, Notice, Outcome, Screen} from '../../components';
import {useUnsubscribeMutation} from '../../store/alerts';
import {goToStart} from '../../utils/navigation';

const STILL_SENT =
  'You will still get those about your account’s security and your withdrawals.';

/** Where a letter's link leads. It waits for a tap, since mail scanners open links too. */
export default function Unsubscribe({route}) {
  const [unsubscribe, {isLoading, isSuccess, error}] = useUnsubscribeMutation();

  if (isSuccess) {
    return (
      <Screen
        title="E-mails"
        footer={<Button label="Done" onPress={goToStart} />}>
        <Outcome
          mood="good"
          title="You are unsubscribed"
          detail="Alerts and orders still reach your inbox in the app. You can switch e-mails back on in Settings."
        />
      </Screen>
    );
  }

  const footer = (
    <>
      {error && <Notice tone="error">{error.message}</Notice>}
      <Button
        label="Unsubscribe"
        loading={isLoading}
        onPress={() => unsubscribe(route.params?.token ?? '')}
      />
    </>
  );
  return (
    <Screen title="E-mails" footer={footer}>
      <Empty
        icon="email-off-outline"
        title="Stop e-mails about alerts, orders and repeating buys?"
        detail={STILL_SENT}
      />
    </Screen>
  );
}
