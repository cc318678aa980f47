import {isFiat} from '@exchange/core/assets';
import {formatAmount} from '@exchange/core/format';
import {useEffect, useState} from 'react';
import {useForm} from 'react-hook-form';
import {useSelector} from 'react-redux';
import {
  Button,
  FormField,
  Notice,
  Sheet,
  Stack,
  SwitchRow,
  Text,
} from '../../components';
import {selectIsOffline} from '../../store/connection';
import {
  approveWithBiometrics,
  biometricState,
  enrolBiometricKey,
} from '../../store/withdrawals';
import {space} from '../../styles';
import {Summary} from './Summary';

/** Until the answer comes, and if it fails, the password is the way to confirm. */
function useBiometrics() {
  const [state, setState] = useState({});
  useEffect(() => {
    biometricState().then(setState, () => setState({}));
  }, []);
  return [state, setState];
}

export function ConfirmSheet({draft, onSend, onClose}) {
  const offline = useSelector(selectIsOffline);
  const [{sensor, isEnrolled}, setBiometrics] = useBiometrics();
  const [wantsSensor, setWantsSensor] = useState(false);
  const [isBusy, setIsBusy] = useState(false);
  const [failure, setFailure] = useState();
  const {control, handleSubmit, setError} = useForm({
    defaultValues: {password: ''},
  });
  const action = `Withdraw ${formatAmount(draft.amount, draft.asset)}`;

  async function whileBusy(work) {
    setIsBusy(true);
    setFailure(undefined);
    await work();
    setIsBusy(false);
  }

  const confirmByPassword = handleSubmit(({password}) =>
    whileBusy(async () => {
      try {
        if (wantsSensor) await enrolBiometricKey(password);
        await onSend(draft, {password});
      } catch ({code, message}) {
        if (code === 'confirmation_failed') setError('password', {message});
        else setFailure(message);
      }
    }),
  );

  const confirmBySensor = () =>
    whileBusy(async () => {
      try {
        const approval = await approveWithBiometrics(draft, action);
        if (approval) await onSend(draft, approval);
      } catch {
        // A newly added finger or face, for one, makes the phone drop its key.
        setBiometrics({sensor, isEnrolled: false});
        setFailure(`${sensor} did not work. Confirm with your password.`);
      }
    });

  const footer = (
    <Stack gap={space.s}>
      {failure && <Notice tone="error">{failure}</Notice>}
      {isEnrolled && (
        <Button
          icon="fingerprint"
          label={`Confirm with ${sensor}`}
          disabled={offline || isBusy}
          onPress={confirmBySensor}
        />
      )}
      <Button
        kind={isEnrolled ? 'tinted' : 'primary'}
        label={action}
        loading={isBusy}
        disabled={offline}
        onPress={confirmByPassword}
      />
    </Stack>
  );

  return (
    <Sheet
      visible
      tall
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
      <FormField
        secure
        control={control}
        name="password"
        label="Password"
        autoComplete="current-password"
        problem={text => (text ? undefined : 'Enter your password')}
        onSubmitEditing={confirmByPassword}
      />
      {sensor && !isEnrolled && (
        <SwitchRow
          title={`Use ${sensor} next time`}
          value={wantsSensor}
          onChange={setWantsSensor}
        />
      )}
    </Sheet>
  );
}
