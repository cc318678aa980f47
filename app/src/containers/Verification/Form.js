import {DETAIL_RULES, PHOTOS} from '@exchange/core/identity';
import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {Notice, Screen, Text} from '../../components';
import {SubmitButton} from '../../components/SubmitButton';
import {UnconfirmedEmail} from '../../components/UnconfirmedEmail';
import {useServerForm} from '../../hooks/useServerForm';
import {selectIsSandbox} from '../../store/connection';
import {selectSubmission, submitVerification} from '../../store/verification';
import {discardPhotos} from '../../utils/device/photos';
import {Cropper} from './Cropper';
import {DetailFields} from './DetailFields';
import {PhotoField} from './PhotoField';
import {Specimens} from './Specimens';

const PHOTO_NAMES = Object.keys(PHOTOS);

/** A second try starts from the details of the first, but needs new photos. */
const valuesAfter = earlier =>
  Object.fromEntries([
    ...Object.keys(DETAIL_RULES).map(name => [name, earlier?.[name] ?? '']),
    ...PHOTO_NAMES.map(name => [name, null]),
  ]);

export function Form({notice, onSent}) {
  const dispatch = useDispatch();
  const isSandbox = useSelector(selectIsSandbox);
  const [cropping, setCropping] = useState(null);
  const form = useServerForm(
    valuesAfter(useSelector(selectSubmission)),
    async values => {
      await dispatch(submitVerification(values));
      discardPhotos(...PHOTO_NAMES.map(name => values[name]));
      onSent();
    },
    {draft: 'verification'},
  );

  function closeCropper() {
    discardPhotos(cropping.photo);
    setCropping(null);
  }

  // A phone scrolls to a text field that is wrong, but not to a photo.
  const wrong = Object.keys(form.formState.errors);
  const onlyPhotosAreWrong =
    wrong.length > 0 && wrong.every(name => name in PHOTOS);
  const footer = (
    <>
      {onlyPhotosAreWrong && <Notice tone="error">Check your photos.</Notice>}
      <SubmitButton form={form} label="Submit for verification" />
    </>
  );

  return (
    <Screen title="Verification" footer={footer}>
      {notice}
      <UnconfirmedEmail />
      <Text color="muted">
        {isSandbox
          ? 'This is a sandbox, so keep your real details to yourself. Make some up, or go straight to the specimen documents below.'
          : 'We check who you are once, before you trade. Have your passport or ID card at hand. It usually takes about a minute.'}
      </Text>
      <Text variant="section" heading>
        Your details
      </Text>
      <DetailFields form={form} />
      <Text variant="section" heading>
        Your photos
      </Text>
      {isSandbox && <Specimens form={form} />}
      {PHOTO_NAMES.map(name => (
        <PhotoField
          key={name}
          {...form.field(name)}
          onPicked={photo => setCropping({name, photo})}
        />
      ))}
      <Text variant="small" color="muted">
        Photos are stored encrypted, and used only to verify you.
      </Text>
      {cropping && (
        <Cropper
          photo={cropping.photo}
          onClose={closeCropper}
          onCropped={photo => {
            form.setValue(cropping.name, photo, {shouldValidate: true});
            closeCropper();
          }}
        />
      )}
    </Screen>
  );
}
