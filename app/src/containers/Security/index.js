import {useSelector} from 'react-redux';
import {IconDisc, ListRow, Screen, Section} from '../../components';
import {selectUser} from '../../store/session';
import {goTo} from '../../utils/navigation';
import {BiometricApproval} from './BiometricApproval';
import {Devices} from './Devices';
import {EmailRow} from './EmailRow';
import {PasswordRow} from './PasswordRow';

export default function Security() {
  const {hasSecondFactor} = useSelector(selectUser);
  return (
    <Screen title="Security" cards>
      <Section title="Signing in">
        <ListRow
          chevron
          left={<IconDisc name="two-factor-authentication" />}
          title="Two-step verification"
          detail="A code from an authenticator app"
          right={hasSecondFactor ? 'On' : 'Off'}
          onPress={() => goTo('TwoStep')}
        />
        <PasswordRow />
        <EmailRow />
        <BiometricApproval />
      </Section>
      <Devices />
    </Screen>
  );
}
