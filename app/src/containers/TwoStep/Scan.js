import {inGroups} from '@exchange/core/secondFactor';
import {useDispatch} from 'react-redux';
import {Button, CopyButton, Row, Screen, Text} from '../../components';
import {AuthenticatorField} from '../../components/CodeField';
import {QrCode} from '../../components/QrCode';
import {SubmitButton} from '../../components/SubmitButton';
import {useServerForm} from '../../hooks/useServerForm';
import {confirmSecondFactor} from '../../store/security';

export function Scan({secret, uri, onConfirmed, onRestart}) {
  const dispatch = useDispatch();
  const form = useServerForm({code: ''}, values =>
    dispatch(confirmSecondFactor(values)).then(onConfirmed),
  );
  return (
    <Screen
      title="Two-step verification"
      footer={<SubmitButton form={form} label="Turn on" />}>
      <Text>Scan this with your authenticator app.</Text>
      <QrCode value={uri} label="QR code for your authenticator app" />
      <Text>Or give it this key:</Text>
      <Row>
        <Text selectable weight="semibold" style={{flex: 1}}>
          {inGroups(secret, ' ')}
        </Text>
        <CopyButton value={secret} label="Copy the key" />
      </Row>
      <AuthenticatorField {...form.field('code')} />
      {form.failure && (
        <Button kind="text" label="Start again" onPress={onRestart} />
      )}
    </Screen>
  );
}
