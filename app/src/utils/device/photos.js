import ImageEditor from '@react-native-community/image-editor';
import {croppedFile} from './photoSource';
import {deleteFiles} from './temporaryFiles';

export {pickPhoto} from './photoSource';

// Enough to read a passport's small print, and well under a megabyte.
const LONGEST_SIDE = 2000;
const JPEG_QUALITY = 0.85;

/** Deletes the files of picked or cropped photos. */
export const discardPhotos = (...photos) =>
  deleteFiles(photos.filter(Boolean).map(({uri}) => uri));

/** Crops to `area` (in the photo's pixels) and compresses. `upload` goes into a FormData as it is. */
export async function cropPhoto(photo, area = {x: 0, y: 0, ...photo}) {
  const scale = Math.min(1, LONGEST_SIDE / Math.max(area.width, area.height));
  const displaySize = {
    width: Math.round(area.width * scale),
    height: Math.round(area.height * scale),
  };
  const result = await ImageEditor.cropImage(photo.uri, {
    offset: {x: Math.floor(area.x), y: Math.floor(area.y)},
    size: {width: Math.floor(area.width), height: Math.floor(area.height)},
    displaySize,
    format: 'jpeg',
    quality: JPEG_QUALITY,
  });
  return {...displaySize, ...croppedFile(result)};
}
