import {phone} from '../phone';

function store(bytes) {
  const uri = `file:///photos/${phone.files.size}.jpg`;
  phone.files.set(uri, bytes);
  return uri;
}

async function pick() {
  const bytes = phone.photos.shift();
  if (!bytes) return {didCancel: true};
  const {width, height} = await global.sharp(bytes).metadata();
  return {assets: [{uri: store(bytes), width, height}]};
}

export const imagePicker = {launchCamera: pick, launchImageLibrary: pick};

export const imageEditor = {
  async cropImage(uri, {offset, size, displaySize, quality}) {
    const bytes = await global
      .sharp(phone.files.get(uri))
      .extract({left: offset.x, top: offset.y, ...size})
      .resize(displaySize.width, displaySize.height)
      .jpeg({quality: quality * 100})
      .toBuffer();
    return {uri: store(bytes), name: 'cropped.jpg', type: 'image/jpeg'};
  },
};
