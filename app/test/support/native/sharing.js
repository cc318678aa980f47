import {phone} from '../phone';

export const clipboard = {
  getString: async () => phone.clipboard,
  setString(text) {
    phone.clipboard = text;
  },
};

export const share = {
  async open({url, filename}) {
    phone.sharedFiles.push({
      name: filename,
      text: Buffer.from(url.split(',')[1], 'base64').toString(),
    });
  },
};
