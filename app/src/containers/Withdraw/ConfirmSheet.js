import {isFiat} from '@exchange/core/assets';
import {useState} from 'react';
import {Controller} from 'react-hook-form';
import {useSelector} from 'react-redux';
import {Button, Sheet, Stack, SwitchRow, Text} from '../../components';
import {ApprovalFields, NO_APPROVAL} from '../../components/ApprovalFields';
import {SubmitButton} from '../../components/SubmitButton';
import {useBiometricApproval} from '../../hooks/useBiometricApproval';
import {useServerForm} from '../../hooks/useServerForm';
import {selectHasSecondFactor} from '../../store/session';
import {
  approveWithBiometrics,
  enrolBiometricKey,
} from '../../store/withdrawals';
import {space} from '../../styles';
import {formatUnhidden} from '../../utils/amounts';
import {ApiError} from '../../utils/api';
import {Summary} from './Summary';

const BLANK = {...NO_APPROVAL, wantsSensor: false};

/** A newly added finger or face, for one, makes the phone drop its key. */
const isKeyFailure = error =>
  !(error instanceof ApiError) || error.code === 'confirmation_failed';

export function ConfirmSheet({draft, onSend, onClose}) {
  const [{sensor, isEnrolled}, setBiometrics] = useBiometricApproval();
  const needsCode = useSelector(selectHasSecondFactor);
  const [isSensing, setIsSensing] = useState(false);
  const action = `Withdraw ${formatUnhidden(draft.amount, draft.asset)}`;

  const form = useServerForm(BLANK, async ({wantsSensor, ...approval}) => {
    try {
      if (wantsSensor) await enrolBiometricKey(approval);
      await onSend(approval);
    } catch (error) {
      if (error.code === 'confirmation_failed') error.field = 'password';
      throw error;
    }
  });
  const isBusy = isSensing || form.isSubmitting;

  async function confirmBySensor() {
    form.clearErrors();
    if (needsCode && !(await form.trigger('code', {shouldFocus: true}))) return;
    setIsSensing(true);
    try {
      const approval = await approveWithBiometrics(draft, action);
      if (approval) await onSend({...approval, code: form.getValues('code')});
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
      <ApprovalFields form={form} />
      {/* One code cannot both enrol and withdraw, so then Security offers this. */}
      {sensor && !isEnrolled && !needsCode && (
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
