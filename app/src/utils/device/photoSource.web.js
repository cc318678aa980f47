import {base64} from '@scure/base';

function chooseFile({source, facing}) {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*',
  });
  if (source === 'camera')
    input.setAttribute('capture', facing === 'front' ? 'user' : 'environment');
  return new Promise(resolve => {
    input.onchange = () => resolve(input.files[0]);
    input.oncancel = () => resolve();
    input.click();
  });
}

export async function pickPhoto(options) {
  const file = await chooseFile(options);
  if (!file) return {status: 'cancelled'};

  const image = new Image();
  image.src = URL.createObjectURL(file);
  await image.decode().catch(() => {
    throw new Error(
      'This browser cannot open that file. Choose a JPEG or PNG photo.',
    );
  });
  return {
    status: 'picked',
    photo: {
      uri: image.src,
      width: image.naturalWidth,
      height: image.naturalHeight,
    },
  };
}

// On the web the editor's `uri` is bare base64, and its `path` is the address of the picture.
export const croppedFile = ({path, base64: data, name, type}) => ({
  uri: path,
  upload: new File([base64.decode(data)], name, {type}),
});
