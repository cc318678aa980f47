// The photo picker, the editor and the share sheet leave their files to the app.
import {
  CachesDirectoryPath,
  ExternalCachesDirectoryPath,
  TemporaryDirectoryPath,
  readDir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';

export const SHARED_FOLDER = `${CachesDirectoryPath}/Download`;

const CROPPED = /^ReactNative_cropped_image_/;

/** Each folder that gets photos, with the names that the libraries give them. */
const PHOTO_PLACES = Platform.select({
  ios: [
    [TemporaryDirectoryPath, /\.(jpg|png|gif)$/],
    [CachesDirectoryPath, CROPPED],
  ],
  android: [
    [CachesDirectoryPath, /^rn_image_picker_lib_temp_/],
    [CachesDirectoryPath, CROPPED],
    [ExternalCachesDirectoryPath, CROPPED],
  ],
});

/** Never rejects: a file may be gone already, and one that stays is left to the next sweep. */
export const deleteFiles = paths =>
  Promise.allSettled(paths.map(path => unlink(path)));

async function deletePhotosIn([folder, pattern]) {
  const files = (await readDir(folder)).filter(({name}) => pattern.test(name));
  await deleteFiles(files.map(({path}) => path));
}

/** Sweeps up every photo and shared file, such as those of an app that was killed. */
export const deleteTemporaryFiles = () =>
  Promise.allSettled([
    deleteFiles([SHARED_FOLDER]),
    ...PHOTO_PLACES.map(deletePhotosIn),
  ]);
