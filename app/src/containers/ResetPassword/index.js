import {MIN_PASSWORD_LENGTH, passwordProblem} from '@exchange/core/accounts';
import {useSelector} from 'react-redux';
import {Button, Empty, FormField, Notice, Screen} from '../../components';
import {useServerForm} from '../../hooks/useServerForm';
import {useResetPasswordMutation} from '../../store/account';
import {selectIsSignedIn} from '../../store/session';
import {goTo} from '../../utils/navigation';

export default function ResetPassword({route}) {
  const isSignedIn = useSelector(selectIsSignedIn);
  const [resetPassword, {isSuccess}] = useResetPasswordMutation();
  const {control, submit, isSubmitting, failure} = useServerForm(
    {password: ''},
    ({password}) =>
      resetPassword({token: route.params?.token ?? '', password}).unwrap(),
  );

  if (isSuccess) {
    return (
      <Screen title="Reset password">
        <Empty
          icon="lock-check-outline"
          title="Your password has changed"
          detail="Every device that was signed in to that account must sign in again."
          action={{
            label: 'Continue',
            onPress: () => goTo(isSignedIn ? 'Home' : 'SignIn'),
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title="Reset password"
      footer={
        <Button label="Save password" loading={isSubmitting} onPress={submit} />
      }>
      <FormField
        control={control}
        name="password"
        label="New password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters`}
        problem={passwordProblem}
        secure
        autoComplete="new-password"
        onSubmitEditing={submit}
      />
      {failure && (
        <Notice
          tone="error"
          action={
            isSignedIn
              ? undefined
              : {label: 'Get a new link', onPress: () => goTo('ForgotPassword')}
          }>
          {failure}
        </Notice>
      )}
    </Screen>
  );
}
