import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {askForCamera} from './cameraPermission';

const NO_CAMERA =
  'This device has no camera. Choose a photo from the gallery instead.';

// The size limit keeps a 50-megapixel photo from exhausting memory when it is cropped.
const OPTIONS = {
  mediaType: 'photo',
  maxWidth: 3000,
  maxHeight: 3000,
  assetRepresentationMode: 'compatible',
};

function outcomeOf({didCancel, errorCode, assets}) {
  if (didCancel) return {status: 'cancelled'};
  if (errorCode === 'permission') return {status: 'denied'};
  if (errorCode === 'camera_unavailable') throw new Error(NO_CAMERA);
  if (errorCode)
    throw new Error('That photo could not be opened. Try another.');
  const [{uri, width, height}] = assets;
  return {status: 'picked', photo: {uri, width, height}};
}

/** Resolves with `{status: 'picked', photo}`, `{status: 'cancelled'}` or `{status: 'denied'}`. */
export async function pickPhoto({source, facing = 'back'}) {
  // The system's own picker needs no permission.
  if (source === 'gallery') return outcomeOf(await launchImageLibrary(OPTIONS));

  const permission = await askForCamera();
  if (permission === 'unavailable') throw new Error(NO_CAMERA);
  if (permission === 'denied') return {status: 'denied'};
  return outcomeOf(await launchCamera({...OPTIONS, cameraType: facing}));
}

export const croppedFile = ({uri, name, type}) => ({
  uri,
  upload: {uri, name, type},
});
