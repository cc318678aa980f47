import {Notice} from '.';
import {useResendConfirmationMutation} from '../store/account';

export function UnconfirmedEmail() {
  const [resend, {isSuccess, isLoading, error}] =
    useResendConfirmationMutation();

  if (isSuccess) {
    return (
      <Notice tone="success" title="We sent you a new link">
        Open it to confirm your e-mail address.
      </Notice>
    );
  }
  return (
    <Notice
      tone={error ? 'error' : 'info'}
      title="Confirm your e-mail address"
      action={
        isLoading ? undefined : {label: 'Send again', onPress: () => resend()}
      }>
      {error?.message ??
        'Until you open the link that we sent, you cannot reset a forgotten password.'}
    </Notice>
  );
}
