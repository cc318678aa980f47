import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {Button, ErrorState, Loading, Outcome, Screen} from '../../components';
import {UnconfirmedEmail} from '../../components/UnconfirmedEmail';
import {useConfirmEmailMutation} from '../../store/account';
import {selectUser, userUpdated} from '../../store/session';
import {goTo} from '../../utils/navigation';

const CUT_SHORT = {
  status: 400,
  message: 'Part of it is missing. Open it from the e-mail again.',
};

function Failure({error, onRetry}) {
  if (error.status !== 400) return <ErrorState {...{error, onRetry}} />;
  return (
    <>
      <Outcome
        mood="over"
        title="This link does not work"
        detail={error.message}
      />
      <UnconfirmedEmail />
    </>
  );
}

/** Needs a sign-in, which shows that the address and the account have one owner. */
export default function ConfirmEmail({route}) {
  const dispatch = useDispatch();
  const token = route.params?.token;
  const {email, emailConfirmed} = useSelector(selectUser);
  const [confirmEmail, {data: confirmedUser, error}] =
    useConfirmEmailMutation();

  useEffect(() => {
    if (token && !emailConfirmed) confirmEmail(token);
  }, [confirmEmail, emailConfirmed, token]);

  useEffect(() => {
    if (confirmedUser) dispatch(userUpdated(confirmedUser));
  }, [confirmedUser, dispatch]);

  if (!emailConfirmed) {
    return (
      <Screen title="Confirm e-mail">
        {error || !token ? (
          <Failure
            error={error ?? CUT_SHORT}
            onRetry={() => confirmEmail(token)}
          />
        ) : (
          <Loading label="Confirming" />
        )}
      </Screen>
    );
  }
  return (
    <Screen
      title="Confirm e-mail"
      footer={<Button label="Go to Home" onPress={() => goTo('Home')} />}>
      <Outcome
        mood="good"
        title="Your e-mail address is confirmed"
        detail={`You can now reset your password through ${email}.`}
      />
    </Screen>
  );
}
