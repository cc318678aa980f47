import {posix} from 'node:path';
import {setImmediate} from 'node:timers/promises';
import {Platform} from 'react-native';
import {phone} from '../phone';
import {pathOf} from './files';

export const clipboard = {
  getString: async () => phone.clipboard,
  setString(text) {
    phone.clipboard = text;
  },
};

function receive(path) {
  const text = phone.files.get(path)?.toString();
  phone.sharedFiles.push({name: posix.basename(path), text});
}

export const share = {
  async open({url, failOnCancel = true}) {
    phone.shareSheetsShown += 1;
    if (phone.shareSheet === 'dismiss') {
      if (failOnCancel) throw new Error('User did not share');
      return {success: false, dismissedAction: true};
    }
    // Android answers when an app is chosen, and iOS when that app has finished.
    const received = setImmediate().then(() => receive(pathOf(url)));
    if (Platform.OS === 'ios') await received;
    return {success: true};
  },
};
