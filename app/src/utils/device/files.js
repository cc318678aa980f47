import {mkdir, writeFile} from '@dr.pogodin/react-native-fs';
import {base64} from '@scure/base';
import {Platform} from 'react-native';
import Share from 'react-native-share';
import {SHARED_FOLDER, deleteFiles} from './temporaryFiles';

/** Offers the file to the share sheet, to be saved or sent. False if the user dismisses that. */
export async function saveFile({name, type, bytes}) {
  const path = `${SHARED_FOLDER}/${name}`;
  await deleteFiles([SHARED_FOLDER]);
  await mkdir(SHARED_FOLDER);
  await writeFile(path, base64.encode(bytes), 'base64');
  const {success} = await Share.open({
    url: `file://${path}`,
    type,
    failOnCancel: false,
  });
  // Android answers as soon as an app is chosen, before that app has read the file.
  const isStillNeeded = success && Platform.OS === 'android';
  if (!isStillNeeded) await deleteFiles([SHARED_FOLDER]);
  return success;
}

export const saveTextFile = ({text, ...file}) =>
  saveFile({...file, bytes: new TextEncoder().encode(text)});
