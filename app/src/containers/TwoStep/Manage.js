import {useDispatch} from 'react-redux';
import {Notice, Screen, Section} from '../../components';
import {SecurityRow} from '../../components/SecurityRow';
import {
  renewRecoveryCodes,
  turnOffSecondFactor,
  useSecondFactorQuery,
} from '../../store/security';

export function Manage({onRenewed}) {
  const dispatch = useDispatch();
  const {data} = useSecondFactorQuery();
  return (
    <Screen title="Two-step verification" cards>
      <Notice tone="success" title="Two-step verification is on">
        Signing in, withdrawing and security changes need a code.
      </Notice>
      <Section title="Your authenticator">
        <SecurityRow
          icon="key-outline"
          title="New recovery codes"
          detail={data && `You have ${data.recoveryCodesLeft} left`}
          explanation="The ones that you have will stop working."
          button={{label: 'Get new codes'}}
          onSend={values =>
            dispatch(renewRecoveryCodes(values)).then(onRenewed)
          }
        />
        <SecurityRow
          icon="shield-off-outline"
          title="Turn off"
          detail="To move to another app, turn it off and on again"
          explanation="Your password alone will then be enough to sign in."
          button={{kind: 'danger', label: 'Turn off two-step verification'}}
          onSend={values => dispatch(turnOffSecondFactor(values))}
        />
      </Section>
    </Screen>
  );
}
