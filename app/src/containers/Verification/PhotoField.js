import {PHOTOS} from '@exchange/core/identity';
import {useState} from 'react';
import {useController} from 'react-hook-form';
import {Image, View} from 'react-native';
import {
  Button,
  Card,
  IconButton,
  IconDisc,
  Notice,
  Row,
  Stack,
  Text,
} from '../../components';
import {makeStyles, radius} from '../../styles';
import {discardPhotos, pickPhoto} from '../../utils/device/photos';
import {openSettings} from '../../utils/device/settings';

const SUBJECTS = {
  document: {
    title: 'Passport or ID card',
    noun: 'document',
    advice: 'The whole photo page or the front of the card, without glare',
    icon: 'card-account-details-outline',
  },
  documentBack: {
    title: 'Back of the ID card',
    noun: 'card back',
    advice: 'Not needed for a passport',
    icon: 'card-text-outline',
  },
  selfie: {
    title: 'Selfie',
    noun: 'selfie',
    advice: 'Only you, facing the camera in good light',
    icon: 'face-recognition',
    facing: 'front',
  },
};

export function PhotoField({control, name, inputRef, onPicked}) {
  const styles = useStyles();
  const {title, noun, advice, icon, facing} = SUBJECTS[name];
  const {
    field: {ref, value: photo, onChange},
    fieldState,
  } = useController({
    control,
    name,
    rules: {required: PHOTOS[name].missing},
  });
  const [outcome, setOutcome] = useState({});
  const problem = outcome.error ?? fieldState.error?.message;

  async function pick(source) {
    const result = await pickPhoto({source, facing}).catch(({message}) => ({
      error: message,
    }));
    setOutcome(result);
    if (result.status === 'picked') onPicked(result.photo);
  }

  function remove() {
    discardPhotos(photo);
    onChange(null);
  }

  return (
    <Card
      ref={card => {
        ref(card);
        inputRef(card);
      }}
      tabIndex={-1}>
      <Stack>
        <Row>
          {photo ? (
            <Image
              source={{uri: photo.uri}}
              style={styles.thumbnail}
              accessible
              accessibilityLabel={`Your ${noun}`}
            />
          ) : (
            <IconDisc name={icon} />
          )}
          <View style={styles.words}>
            <Text weight="semibold">{title}</Text>
            <Text variant="small" color="muted">
              {photo ? 'Added' : advice}
            </Text>
          </View>
          {photo && (
            <IconButton
              icon="close"
              label={`Remove ${noun}`}
              onPress={remove}
            />
          )}
        </Row>
        {outcome.status === 'denied' && (
          <Notice
            tone="warning"
            title="Camera access is off"
            action={{label: 'Open settings', onPress: openSettings}}>
            Allow the camera in settings to take this photo, or choose one from
            your gallery.
          </Notice>
        )}
        {problem && <Notice tone="error" title={problem} />}
        {!photo && (
          <Row wrap>
            <Button
              grow
              kind="tinted"
              icon="camera-outline"
              label="Camera"
              aria-label={`Camera for ${noun}`}
              onPress={() => pick('camera')}
            />
            <Button
              grow
              kind="tinted"
              icon="image-outline"
              label="Gallery"
              aria-label={`Gallery for ${noun}`}
              onPress={() => pick('gallery')}
            />
          </Row>
        )}
      </Stack>
    </Card>
  );
}

const useStyles = makeStyles(({colors}) => ({
  thumbnail: {
    width: 80,
    height: 56,
    borderRadius: radius.tag,
    backgroundColor: colors.well,
  },
  words: {flex: 1},
}));
