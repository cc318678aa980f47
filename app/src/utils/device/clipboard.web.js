export const copyText = text => navigator.clipboard.writeText(text);
export const pasteText = () => navigator.clipboard.readText();
