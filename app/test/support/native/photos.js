import {Image} from 'react-native';
import {phone} from '../phone';

function store(bytes) {
  const uri = `file:///photos/${phone.files.size}.jpg`;
  phone.files.set(uri, bytes);
  return uri;
}

async function open(uri) {
  const bytes =
    phone.files.get(uri) ?? Buffer.from(await (await fetch(uri)).arrayBuffer());
  return global.sharp(bytes);
}

Image.getSize = async (uri, onSize) => {
  const {width, height} = await (await open(uri)).metadata();
  onSize?.(width, height);
  return {width, height};
};

async function pick() {
  const bytes = phone.photos.shift();
  if (!bytes) return {didCancel: true};
  const uri = store(bytes);
  return {assets: [{uri, ...(await Image.getSize(uri))}]};
}

export const imagePicker = {launchCamera: pick, launchImageLibrary: pick};

export const imageEditor = {
  async cropImage(uri, {offset, size, displaySize, quality}) {
    const bytes = await (
      await open(uri)
    )
      .extract({left: offset.x, top: offset.y, ...size})
      .resize(displaySize.width, displaySize.height)
      .jpeg({quality: quality * 100})
      .toBuffer();
    return {uri: store(bytes), name: 'cropped.jpg', type: 'image/jpeg'};
  },
};
