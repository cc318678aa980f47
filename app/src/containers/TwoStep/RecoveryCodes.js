import {useState} from 'react';
import {
  Button,
  Card,
  CopyButton,
  Notice,
  Row,
  Screen,
  Text,
} from '../../components';
import {space, useTextScale} from '../../styles';
import {saveTextFile} from '../../utils/device/files';

// Room for the widest letters, so that the columns line up.
const CODE_WIDTH = 150;

export function RecoveryCodes({codes, onDone}) {
  const [hasFailed, setFailed] = useState(false);
  const minWidth = CODE_WIDTH * useTextScale();
  const text = `${codes.join('\n')}\n`;

  const save = () =>
    saveTextFile({name: 'recovery-codes.txt', type: 'text/plain', text}).then(
      () => setFailed(false),
      () => setFailed(true),
    );

  return (
    <Screen
      title="Two-step verification"
      footer={<Button label="I have saved them" onPress={onDone} />}>
      <Text variant="headline" heading>
        Save your recovery codes
      </Text>
      <Text color="muted">
        If you lose your authenticator, each takes the place of one code. Keep
        them apart from your phone. They are shown only now.
      </Text>
      <Card>
        <Row wrap justify="space-around" gap={space.s}>
          {codes.map(code => (
            <Text
              key={code}
              selectable
              weight="semibold"
              align="center"
              style={{minWidth}}>
              {code}
            </Text>
          ))}
        </Row>
      </Card>
      <Row>
        <Button
          kind="tinted"
          icon="download"
          label="Save as a file"
          grow
          onPress={save}
        />
        <CopyButton value={text} label="Copy the codes" />
      </Row>
      {hasFailed && (
        <Notice tone="error">
          The file was not saved. Copy the codes instead.
        </Notice>
      )}
    </Screen>
  );
}
