import {isFiat} from '@exchange/core/assets';
import {useEffect, useState} from 'react';
import {Controller} from 'react-hook-form';
import {Button, Sheet, Stack, SwitchRow, Text} from '../../components';
import {PasswordField} from '../../components/PasswordField';
import {SubmitButton} from '../../components/SubmitButton';
import {useServerForm} from '../../hooks/useServerForm';
import {
  approveWithBiometrics,
  biometricState,
  enrolBiometricKey,
} from '../../store/withdrawals';
import {space} from '../../styles';
import {formatUnhidden} from '../../utils/amounts';
import {ApiError} from '../../utils/api';
import {Summary} from './Summary';

const BLANK = {password: '', wantsSensor: false};

/** Until the answer comes, and if it fails, the password is the way to confirm. */
function useBiometrics() {
  const [state, setState] = useState({});
  useEffect(() => {
    biometricState().then(setState, () => setState({}));
  }, []);
  return [state, setState];
}

/** A newly added finger or face, for one, makes the phone drop its key. */
const isKeyFailure = error =>
  !(error instanceof ApiError) || error.code === 'confirmation_failed';

export function ConfirmSheet({draft, onSend, onClose}) {
  const [{sensor, isEnrolled}, setBiometrics] = useBiometrics();
  const [isSensing, setIsSensing] = useState(false);
  const action = `Withdraw ${formatUnhidden(draft.amount, draft.asset)}`;

  const form = useServerForm(BLANK, async ({password, wantsSensor}) => {
    try {
      if (wantsSensor) await enrolBiometricKey(password);
      await onSend({password});
    } catch (error) {
      if (error.code === 'confirmation_failed') error.field = 'password';
      throw error;
    }
  });
  const isBusy = isSensing || form.isSubmitting;

  async function confirmBySensor() {
    setIsSensing(true);
    form.clearErrors();
    try {
      const approval = await approveWithBiometrics(draft, action);
      if (approval) await onSend(approval);
    } catch (error) {
      if (isKeyFailure(error)) {
        setBiometrics({sensor, isEnrolled: false});
        form.showRefusal({
          message: `${sensor} did not work. Confirm with your password.`,
        });
      } else {
        form.showRefusal(error);
      }
    }
    setIsSensing(false);
  }

  const footer = (
    <Stack gap={space.s}>
      {isEnrolled && (
        <Button
          icon="fingerprint"
          label={`Confirm with ${sensor}`}
          disabled={form.isOffline || isBusy}
          onPress={confirmBySensor}
        />
      )}
      <SubmitButton
        form={form}
        kind={isEnrolled ? 'tinted' : 'primary'}
        label={action}
        loading={isBusy}
      />
    </Stack>
  );

  return (
    <Sheet
      title="Confirm withdrawal"
      locked={isBusy}
      footer={footer}
      onClose={onClose}>
      <Summary of={draft} />
      {!isFiat(draft.asset) && (
        <Text variant="small" color="muted">
          Coins cannot be called back once they are sent.
        </Text>
      )}
      <PasswordField {...form.field('password')} />
      {sensor && !isEnrolled && (
        <Controller
          control={form.control}
          name="wantsSensor"
          render={({field: {value, onChange}}) => (
            <SwitchRow
              title={`Use ${sensor} next time`}
              {...{value, onChange}}
            />
          )}
        />
      )}
    </Sheet>
  );
}
