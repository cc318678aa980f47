import {useState} from 'react';
import {useSelector} from 'react-redux';
import {Button, Card, Notice, Row, Stack, Text} from '..';
import {useResendConfirmationMutation} from '../../store/account';
import {selectIsOffline} from '../../store/connection';
import {selectUser} from '../../store/session';
import {space} from '../../styles';
import {CorrectionSheet} from './CorrectionSheet';

/** Asks for the confirmation until it is made, and lets a mistyped address be corrected. */
export function UnconfirmedEmail() {
  const {email, emailConfirmed} = useSelector(selectUser);
  if (emailConfirmed) return null;
  return <Request key={email} email={email} />;
}

function Request({email}) {
  const isOffline = useSelector(selectIsOffline);
  const [isCorrecting, setCorrecting] = useState(false);
  const [resend, {isSuccess, isLoading, error}] =
    useResendConfirmationMutation();
  return (
    <Card>
      <Stack gap={space.s}>
        <Text weight="semibold">Confirm your e-mail address</Text>
        <Text variant="small" color="muted">
          {`Open the link that we sent to ${email}. Until then you cannot withdraw, or reset a forgotten password.`}
        </Text>
        {isSuccess && <Notice tone="success" title="We sent you a new link" />}
        {error && <Notice tone="error">{error.message}</Notice>}
        <Row wrap gap={0} justify="flex-end">
          <Button
            kind="text"
            label="Send again"
            loading={isLoading}
            disabled={isOffline}
            onPress={resend}
          />
          <Button
            kind="text"
            label="Change address"
            disabled={isOffline}
            onPress={() => setCorrecting(true)}
          />
        </Row>
      </Stack>
      {isCorrecting && (
        <CorrectionSheet email={email} onClose={() => setCorrecting(false)} />
      )}
    </Card>
  );
}
