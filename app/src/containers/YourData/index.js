import {useState} from 'react';
import {Notice, Screen, Text} from '../../components';
import {LegalLink} from '../../components/Legal/LegalLink';
import {SubmitButton} from '../../components/SubmitButton';
import {useServerForm} from '../../hooks/useServerForm';
import {longRequest} from '../../utils/api';
import {saveTextFile} from '../../utils/device/files';

const FILE_NAME = 'my-data.json';

async function download() {
  const data = await longRequest({
    url: '/me/data',
    stalledMessage: 'The download stopped. Try again.',
  });
  const text = JSON.stringify(data, null, 2);
  return saveTextFile({name: FILE_NAME, type: 'application/json', text});
}

export default function YourData() {
  const [isSaved, setIsSaved] = useState(false);
  const form = useServerForm({}, async () => {
    setIsSaved(false);
    setIsSaved(await download());
  });

  const footer = (
    <>
      {isSaved && <Notice tone="success" title={`Saved ${FILE_NAME}`} />}
      <SubmitButton form={form} icon="download" label="Download my data" />
    </>
  );

  return (
    <Screen title="Your data" footer={footer}>
      <Text>
        One file with what we keep about you: your profile and identity details,
        your devices, every order, payment and withdrawal, your alerts and your
        messages to us.
      </Text>
      <Text color="muted">
        It holds no password or code, but it does hold your name and address, so
        keep it somewhere safe.
      </Text>
      <Text color="muted">
        Your identity photos are left out, so that nobody who gets into your
        account can take them. Ask Support for a copy.
      </Text>
      <LegalLink name="privacy" />
    </Screen>
  );
}
