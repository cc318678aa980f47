import {parseDay} from '@exchange/core/days';
import {useState} from 'react';
import {Image} from 'react-native';
import {SERVER_URL} from '../../../env';
import {Button, Card, Chips, Notice, Stack, Text} from '../../components';
import {cropPhoto, discardPhotos} from '../../utils/device/photos';

const SAMPLE_DETAILS = {
  legalName: 'Erik Specimen',
  dob: '12/08/1984',
  addressLine: '1 Example Street',
  city: 'Utopia',
  postcode: 'UT1 0PA',
};

const SELFIES = [
  {value: 'match', label: 'Same person'},
  {value: 'unclear', label: 'Unclear'},
  {value: 'stranger', label: 'Stranger'},
];

async function fetchSpecimen(path) {
  const uri = `${SERVER_URL}/sandbox/specimens/${path}`;
  const size = await new Promise((resolve, reject) =>
    Image.getSize(uri, (width, height) => resolve({width, height}), reject),
  );
  return cropPhoto({uri, ...size});
}

/** Drawn photos for the details typed so far, which face the same check as real ones. */
export function Specimens({form: {getValues, setValue, trigger}}) {
  const [kind, setKind] = useState('match');
  const [progress, setProgress] = useState('idle');
  const fill = (name, value) => setValue(name, value, {shouldValidate: true});

  async function attach() {
    for (const [name, sample] of Object.entries(SAMPLE_DETAILS)) {
      if (getValues(name).trim() === '') fill(name, sample);
    }
    if (!(await trigger(['legalName', 'dob'], {shouldFocus: true}))) return;
    const {legalName, dob} = getValues();
    setProgress('loading');
    try {
      const [document, selfie] = await Promise.all([
        fetchSpecimen(
          `document?legalName=${encodeURIComponent(legalName)}&dob=${parseDay(dob)}`,
        ),
        fetchSpecimen(`selfie?kind=${kind}`),
      ]);
      discardPhotos(...getValues(['document', 'selfie']));
      fill('document', document);
      fill('selfie', selfie);
      setProgress('idle');
    } catch {
      setProgress('failed');
    }
  }

  return (
    <Card>
      <Stack>
        <Text variant="small" color="muted">
          Choose who is in the selfie, and we will draw a passport for the
          details above. Blank ones are filled in.
        </Text>
        <Chips
          label="Who is in the selfie"
          options={SELFIES}
          value={kind}
          onChange={setKind}
        />
        {progress === 'failed' && (
          <Notice
            tone="error"
            title="The specimens could not be loaded. Try again."
          />
        )}
        <Button
          kind="tinted"
          icon="flask-outline"
          label="Use specimen documents"
          loading={progress === 'loading'}
          onPress={attach}
        />
      </Stack>
    </Card>
  );
}
