import {IconDisc, ListRow} from '../../components';
import {SecurityRow} from '../../components/SecurityRow';
import {useBiometricApproval} from '../../hooks/useBiometricApproval';
import {enrolBiometricKey} from '../../store/withdrawals';

export function BiometricApproval() {
  const [{sensor, isEnrolled}, setState] = useBiometricApproval();
  if (!sensor) return null;
  const title = `Withdraw with ${sensor}`;

  async function enrol(approval) {
    await enrolBiometricKey(approval);
    setState({sensor, isEnrolled: true});
  }

  return isEnrolled ? (
    <ListRow left={<IconDisc name="fingerprint" />} title={title} right="On" />
  ) : (
    <SecurityRow
      icon="fingerprint"
      title={title}
      explanation="It takes the place of your password when you withdraw on this phone, until you sign out."
      button={{label: `Use ${sensor}`}}
      onSend={enrol}
    />
  );
}
