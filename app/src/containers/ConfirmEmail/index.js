import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {Button, ErrorState, Loading, Outcome, Screen} from '../../components';
import {UnconfirmedEmail} from '../../components/UnconfirmedEmail';
import {useConfirmEmailMutation} from '../../store/account';
import {selectUser, userUpdated} from '../../store/session';
import {GO_HOME, WrongAccount} from './WrongAccount';

const CUT_SHORT = {
  status: 400,
  message: 'Part of it is missing. Open it from the e-mail again.',
};

function Failure({error, onRetry}) {
  const {email, emailConfirmed} = useSelector(selectUser);
  if (error.status !== 400) return <ErrorState {...{error, onRetry}} />;
  return (
    <>
      <Outcome
        mood="over"
        title="This link does not work"
        detail={
          emailConfirmed
            ? `Your address, ${email}, is already confirmed. To change it, go to Security.`
            : error.message
        }
      />
      <UnconfirmedEmail />
    </>
  );
}

/** Needs a sign-in, which shows that the address and the account have one owner. */
export default function ConfirmEmail({route}) {
  const dispatch = useDispatch();
  const token = route.params?.token;
  const [confirmEmail, {data: user, error, isSuccess}] =
    useConfirmEmailMutation();

  // Only the server knows whose link this is, so a confirmed user asks too.
  useEffect(() => {
    if (token) confirmEmail(token);
  }, [confirmEmail, token]);

  useEffect(() => {
    if (user) dispatch(userUpdated(user));
  }, [dispatch, user]);

  if (error?.code === 'wrong_account') {
    return (
      <WrongAccount
        title="Confirm e-mail"
        path="confirm-email"
        token={token}
        message={error.message}
      />
    );
  }
  if (isSuccess) {
    return (
      <Screen title="Confirm e-mail" footer={<Button {...GO_HOME} />}>
        <Outcome
          mood="good"
          title="Your e-mail address is confirmed"
          detail={`You can now reset your password through ${user.email}.`}
        />
      </Screen>
    );
  }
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
