import {randomUUID} from 'node:crypto';
import {Image, Modal, Platform} from 'react-native';
import {phone} from '../phone';
import {fileSystem, pathOf} from './files';

// Where each library writes. Neither deletes its file while the app runs.
const {picked, cropped} = Platform.select({
  ios: {
    picked: fileSystem.TemporaryDirectoryPath,
    cropped: `${fileSystem.CachesDirectoryPath}/ReactNative_cropped_image_/`,
  },
  android: {
    picked: `${fileSystem.CachesDirectoryPath}/rn_image_picker_lib_temp_`,
    cropped: `${fileSystem.ExternalCachesDirectoryPath}/ReactNative_cropped_image_`,
  },
});

function store(prefix, bytes) {
  const path = `${prefix}${randomUUID()}.jpg`;
  phone.files.set(path, bytes);
  return `file://${path}`;
}

async function open(uri) {
  const bytes =
    phone.files.get(pathOf(uri)) ??
    Buffer.from(await (await fetch(uri)).arrayBuffer());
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
  const uri = store(picked, bytes);
  return {assets: [{uri, ...(await Image.getSize(uri))}]};
}

export const imagePicker = {
  launchCamera: pick,
  launchImageLibrary() {
    phone.isGalleryClosing = Platform.OS === 'ios';
    return pick();
  },
};

// iOS's gallery answers before it has closed, and a modal presented meanwhile never shows.
const drawModal = Modal.prototype.render;
Modal.prototype.render = function () {
  return phone.isGalleryClosing ? null : drawModal.call(this);
};

export const imageEditor = {
  async cropImage(uri, {offset, size, displaySize, quality}) {
    const bytes = await (
      await open(uri)
    )
      .extract({left: offset.x, top: offset.y, ...size})
      .resize(displaySize.width, displaySize.height)
      .jpeg({quality: quality * 100})
      .toBuffer();
    return {
      uri: store(cropped, bytes),
      name: 'cropped.jpg',
      type: 'image/jpeg',
    };
  },
};
