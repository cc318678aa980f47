import {fieldText} from '@exchange/core/format';

const MOST_WHOLE_DIGITS = 13;

export const DELETE_KEY = 'delete';

/** The text after a key of the pad. A key that would spoil the number does nothing. */
export function afterKey(text, key, decimals) {
  if (key === DELETE_KEY) return text.slice(0, -1);
  const [whole, fraction] = text.split(/[.,]/);
  if (key === '.')
    return fraction === undefined ? fieldText(`${whole || 0}.`) : text;
  if (text === '0') return key;
  const isFull =
    fraction === undefined
      ? whole.length >= MOST_WHOLE_DIGITS
      : fraction.length >= decimals;
  return isFull ? text : text + key;
}

/**
 * The text after an edit in the field. Typing is left as it is; a pasted amount
 * is rewritten plainly, so that the user sees how it was read.
 */
export function afterEdit(text, edited, {parse, spell = fieldText}) {
  const isPaste = edited.length - text.length > 1 || /[€£a-z]/i.test(edited);
  const value = isPaste && parse(edited).value;
  return value ? spell(value) : edited;
}
