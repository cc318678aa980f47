import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {Empty, ErrorState, Loading, Screen} from '../../components';
import {useConfirmEmailMutation} from '../../store/account';
import {selectIsSignedIn, selectUser, userUpdated} from '../../store/session';
import {goTo} from '../../utils/navigation';

function Confirmation({token}) {
  const dispatch = useDispatch();
  const {email, emailConfirmed} = useSelector(selectUser);
  const [confirmEmail, {data: confirmedUser, error}] =
    useConfirmEmailMutation();

  useEffect(() => {
    if (!emailConfirmed) confirmEmail(token);
  }, [confirmEmail, emailConfirmed, token]);

  useEffect(() => {
    if (confirmedUser) dispatch(userUpdated(confirmedUser));
  }, [confirmedUser, dispatch]);

  if (emailConfirmed) {
    return (
      <Empty
        icon="email-check-outline"
        title="Your e-mail address is confirmed"
        detail={`You can now reset your password through ${email}.`}
        action={{label: 'Go to Home', onPress: () => goTo('Home')}}
      />
    );
  }
  if (!error) return <Loading label="Confirming" />;
  return (
    <ErrorState
      title="We could not confirm your address"
      error={error}
      onRetry={() => confirmEmail(token)}
    />
  );
}

export default function ConfirmEmail({route}) {
  const isSignedIn = useSelector(selectIsSignedIn);
  return (
    <Screen title="Confirm e-mail">
      {isSignedIn ? (
        <Confirmation token={route.params?.token ?? ''} />
      ) : (
        <Empty
          icon="email-lock-outline"
          title="Sign in to confirm your address"
          detail="This shows that the address and the account belong to the same person."
          action={{label: 'Sign in', onPress: () => goTo('SignIn')}}
        />
      )}
    </Screen>
  );
}
