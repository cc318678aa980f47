export async function saveFile({name, type, bytes}) {
  const href = URL.createObjectURL(new Blob([bytes], {type}));
  Object.assign(document.createElement('a'), {href, download: name}).click();
  URL.revokeObjectURL(href);
  return true;
}

export const saveTextFile = ({text, ...file}) =>
  saveFile({...file, bytes: text});
