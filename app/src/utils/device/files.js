import {base64} from '@scure/base';
import {Platform} from 'react-native';
import Share from 'react-native-share';

/** Offers the file to the share sheet, from which it can be saved or sent. */
export async function saveTextFile({name, type, text}) {
  await Share.open({
    url: `data:${type};base64,${base64.encode(new TextEncoder().encode(text))}`,
    type,
    // Android adds the type's extension itself.
    filename: Platform.OS === 'android' ? name.replace(/\.\w+$/, '') : name,
    useInternalStorage: true,
    failOnCancel: false,
  });
}
